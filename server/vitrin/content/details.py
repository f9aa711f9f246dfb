"""The full form of a content item, and the list query."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from vitrin.approvals.models import Approval, Decision
from vitrin.brand_rules.matching import BannedWordMatch, find_banned_words
from vitrin.brand_rules.service import list_banned_words
from vitrin.content.actions import ContentAction, find_replacement, list_actions
from vitrin.content.models import ContentEvent, ContentItem, ContentState
from vitrin.content.schemas import ContentPage, ContentQuery
from vitrin.content.submission import is_approval_required
from vitrin.content.summaries import (
    ContentSummary,
    build_content_summary,
    build_summary_load_options,
)
from vitrin.content.values import list_dealer_accounts
from vitrin.core.database import db
from vitrin.core.pagination import paginate
from vitrin.core.schemas import Schema, ZonedTime, build_zoned_time
from vitrin.media.schemas import MediaFile, build_media_file
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import build_dealer_scope
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform


class ContentAccount(Schema):
    platform: Platform
    display_name: str


class ContentPublication(Schema):
    platform: Platform
    state: PublicationState
    external_post_id: str | None
    permalink: str | None
    published_time: ZonedTime | None
    failure_code: FailureCode | None
    failure_message: str | None
    # The duplicate that publishes on this platform instead.
    replacement_id: UUID | None


class ContentHistoryEntry(Schema):
    id: UUID
    previous_state: ContentState
    state: ContentState
    time: ZonedTime
    actor_name: str | None
    comment: str | None


class ContentDetail(ContentSummary):
    caption: str
    media: list[MediaFile]
    # Empty once the item is published.
    banned_words: list[BannedWordMatch]
    accounts: list[ContentAccount]
    publications: list[ContentPublication]
    # Newest first.
    history: list[ContentHistoryEntry]
    # Empty for a headquarters user.
    actions: list[ContentAction]
    requires_approval: bool
    pending_approval_id: UUID | None
    author_name: str | None
    created_time: ZonedTime
    updated_at: datetime


def build_publication(item: ContentItem, publication: Publication) -> ContentPublication:
    published_at = publication.published_at
    is_failed = publication.state == PublicationState.FAILED
    replacement = find_replacement(item, publication.platform) if is_failed else None
    return ContentPublication(
        platform=publication.platform,
        state=publication.state,
        external_post_id=publication.external_post_id,
        permalink=publication.permalink,
        published_time=published_at and build_zoned_time(published_at, item.dealer.timezone),
        failure_code=publication.failure_code,
        failure_message=publication.failure_message,
        replacement_id=replacement.id if replacement else None,
    )


def list_history(item: ContentItem) -> list[ContentHistoryEntry]:
    events = db.session.scalars(
        select(ContentEvent)
        .where(ContentEvent.content_item_id == item.id)
        .order_by(ContentEvent.version.desc())
        .options(joinedload(ContentEvent.actor))
    )
    return [
        ContentHistoryEntry(
            id=event.id,
            previous_state=event.previous_state,
            state=event.state,
            time=build_zoned_time(event.created_at, item.dealer.timezone),
            actor_name=event.actor.name if event.actor else None,
            comment=event.comment,
        )
        for event in events
    ]


def build_content_detail(user: User, item: ContentItem) -> ContentDetail:
    db.session.flush()
    dealer = item.dealer
    is_published = item.state == ContentState.PUBLISHED
    banned_words = [] if is_published else list_banned_words(dealer.organization_id)
    pending_approval = select(Approval.id).where(
        Approval.subject_id == item.id, Approval.decision == Decision.PENDING
    )
    return ContentDetail(
        **dict(build_content_summary(item)),
        caption=item.caption,
        media=[build_media_file(media) for media in item.media],
        banned_words=find_banned_words(item.caption, banned_words),
        accounts=[
            ContentAccount.model_validate(account)
            for account in list_dealer_accounts(dealer.id)
            if account.platform in item.platforms
        ],
        publications=[build_publication(item, entry) for entry in item.publications],
        history=list_history(item),
        actions=list_actions(item) if user.dealer_id == dealer.id else [],
        requires_approval=is_approval_required(item),
        pending_approval_id=db.session.scalar(pending_approval),
        author_name=item.author.name if item.author else None,
        created_time=build_zoned_time(item.created_at, dealer.timezone),
        updated_at=item.updated_at,
    )


def list_content(user: User, query: ContentQuery) -> ContentPage:
    statement = (
        select(ContentItem)
        .join(Dealer)
        .where(build_dealer_scope(user, query))
        .options(*build_summary_load_options())
    )
    if query.states:
        statement = statement.where(ContentItem.state.in_(query.states))
    if query.format:
        statement = statement.where(ContentItem.format == query.format)
    if query.undated is not None:
        is_undated = ContentItem.scheduled_at.is_(None)
        statement = statement.where(is_undated if query.undated else ~is_undated)
    items, next_cursor = paginate(
        statement, query, [ContentItem.created_at, ContentItem.id], descending=True
    )
    return ContentPage(
        items=[build_content_summary(item) for item in items], next_cursor=next_cursor
    )
