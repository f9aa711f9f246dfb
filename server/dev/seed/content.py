"""Seeds a content item in any state, with the history, approval and publications it implies."""

from datetime import datetime, timedelta
from itertools import pairwise
from typing import Any
from uuid import uuid4

from dev.fake_meta.state import build_instagram_id
from dev.seed.network import get_page_id
from vitrin.approvals.models import Approval, ApprovalSubjectType, Decision
from vitrin.content.models import (
    ContentEvent,
    ContentFormat,
    ContentItem,
    ContentMedia,
    ContentState,
)
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.schemas import Schema
from vitrin.media.models import Media
from vitrin.organizations.models import Dealer, User
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform

REVIEW_STATES = [ContentState.PENDING, ContentState.APPROVED]
STARTED_STATES = (ContentState.PUBLISHING, ContentState.PUBLISHED, ContentState.FAILED)


class ContentSeed(Schema):
    state: ContentState = ContentState.DRAFT
    format: ContentFormat = ContentFormat.POST
    platforms: list[Platform] = list(Platform)  # noqa: RUF012 (Pydantic copies defaults)
    caption: str = "Yeni SUV showroomda"
    # None leaves a draft undated, and makes any other item a "publish now" item.
    scheduled_at: datetime | None = None
    # For an unchanged post from headquarters, which skips the review.
    is_preapproved: bool = False
    rejection_comment: str = "Lütfen görselde güncel logoyu kullanın."
    # For a failed item. The other platforms are published.
    failed_platforms: list[Platform] = [Platform.INSTAGRAM]  # noqa: RUF012
    failure_code: FailureCode = FailureCode.META_REFUSED
    failure_message: str | None = "Instagram could not download the photo."


def list_state_path(state: ContentState, requires_approval: bool) -> list[ContentState]:
    if state == ContentState.DRAFT:
        return [state]
    if state == ContentState.REJECTED:
        return [ContentState.DRAFT, ContentState.PENDING, state]
    review = REVIEW_STATES if requires_approval or state in REVIEW_STATES else []
    path = [ContentState.DRAFT, *review, ContentState.SCHEDULED, ContentState.PUBLISHING]
    return path[: path.index(state) + 1] if state in path else [*path, state]


def build_publication(item: ContentItem, platform: Platform, seed: ContentSeed) -> Publication:
    publication = Publication(
        platform=platform, created_at=item.scheduled_at, due_at=item.scheduled_at
    )
    if seed.state == ContentState.FAILED and platform in seed.failed_platforms:
        publication.state = PublicationState.FAILED
        publication.failure_code = seed.failure_code
        publication.failure_message = seed.failure_message
        if seed.failure_code == FailureCode.COULD_NOT_CONFIRM:
            publication.sent_at, publication.failure_message = item.scheduled_at, None
    elif seed.state != ContentState.PUBLISHING:
        page_id, number = get_page_id(item.dealer), item.id.int % 10**12
        publication.state = PublicationState.PUBLISHED
        publication.published_at = item.scheduled_at
        if platform == Platform.FACEBOOK:
            publication.external_post_id = f"{page_id}_{number}"
            publication.permalink = f"https://www.facebook.com/{page_id}/posts/{number}"
        else:
            publication.external_post_id = f"{build_instagram_id(page_id)[:5]}{number}"
            publication.permalink = f"https://www.instagram.com/p/{item.id.hex[:11]}/"
    return publication


def build_history(
    item: ContentItem, seed: ContentSeed, path: list[ContentState], reviewer: User
) -> list[ContentEvent | Approval]:
    submitted_at = item.created_at + timedelta(minutes=12)
    decided_at = submitted_at + timedelta(minutes=97)
    if seed.state == ContentState.APPROVED and item.scheduled_at:
        decided_at = min(item.scheduled_at + timedelta(minutes=20), get_current_time())
    decision: dict[str, Any] = {"created_at": decided_at, "actor_id": reviewer.id}
    submission: dict[str, Any] = {"created_at": submitted_at, "actor_id": item.author_id}
    has_review = ContentState.PENDING in path
    comment = seed.rejection_comment if seed.state == ContentState.REJECTED else None
    values_by_state = {
        ContentState.PENDING: submission,
        ContentState.APPROVED: decision,
        ContentState.REJECTED: decision | {"comment": comment},
        ContentState.SCHEDULED: {"created_at": decided_at} if has_review else submission,
    }
    records: list[ContentEvent | Approval] = [
        ContentEvent(
            content_item_id=item.id,
            previous_state=previous_state,
            state=state,
            version=version,
            **values_by_state.get(state, {"created_at": item.scheduled_at}),
        )
        for version, (previous_state, state) in enumerate(pairwise(path), start=2)
    ]
    if has_review:
        approval = Approval(
            dealer_id=item.dealer_id,
            subject_type=ApprovalSubjectType.CONTENT,
            subject_id=item.id,
            created_at=submitted_at,
            due_at=item.scheduled_at or submitted_at,
        )
        if seed.state != ContentState.PENDING:
            approval.decision = Decision.REJECTED if comment else Decision.APPROVED
            approval.reviewer_id, approval.decided_at = reviewer.id, decided_at
            approval.comment = comment
        records.append(approval)
    return records


def seed_content_items(
    dealer: Dealer, author: User, reviewer: User, seeds: list[tuple[ContentSeed, list[Media]]]
) -> list[ContentItem]:
    now = get_current_time()
    items = []
    history: list[ContentEvent | Approval] = []
    for index, (seed, media) in enumerate(seeds):
        path = list_state_path(seed.state, dealer.requires_approval and not seed.is_preapproved)
        is_scheduled = ContentState.SCHEDULED in path
        scheduled_at = seed.scheduled_at or (now if is_scheduled else None)
        created_at = min(scheduled_at or now, now) - timedelta(hours=3, minutes=index * 23 % 240)
        item = ContentItem(
            id=uuid4(),
            dealer=dealer,
            dealer_id=dealer.id,
            author_id=author.id,
            format=seed.format,
            platforms=sorted(seed.platforms),
            caption=seed.caption,
            media_links=[ContentMedia(media=file) for file in media],
            state=seed.state,
            version=len(path),
            publish_now=seed.scheduled_at is None and seed.state != ContentState.DRAFT,
            scheduled_at=scheduled_at,
            published_at=scheduled_at if seed.state == ContentState.PUBLISHED else None,
            created_at=created_at,
            updated_at=created_at,
        )
        if seed.state in STARTED_STATES:
            item.publications = [build_publication(item, name, seed) for name in item.platforms]
        db.session.add(item)
        items.append(item)
        history += build_history(item, seed, path, reviewer)
    db.session.flush()
    db.session.add_all(history)
    return items
