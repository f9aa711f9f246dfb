"""Adoption and results as headquarters sees them. Every figure covers the user's scope only."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select
from sqlalchemy.orm import selectinload

from vitrin.brand_posts.models import BrandPost, Recipient
from vitrin.brand_posts.schemas import (
    AdoptionCounts,
    AdoptionStatus,
    BrandPostDetail,
    BrandPostHeader,
    BrandPostPage,
    BrandPostQuery,
    BrandPostSummary,
    DealerFailure,
    DealerResult,
    DealerResultPage,
    DealerResultQuery,
)
from vitrin.content.models import ContentItem, ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.pagination import paginate
from vitrin.media.schemas import build_media_file
from vitrin.media.storage import build_thumbnail_url
from vitrin.metrics.models import ContentTotal
from vitrin.metrics.schemas import EngagementMetrics
from vitrin.metrics.sums import build_metric_sums
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope, get_in_scope
from vitrin.publishing.models import Publication, PublicationState

ADOPTION_STATUS = case(
    (ContentItem.state == ContentState.PUBLISHED, AdoptionStatus.PUBLISHED.value),
    (Recipient.cancelled_at.is_not(None), AdoptionStatus.CANCELLED.value),
    (Recipient.blocker.is_not(None), AdoptionStatus.SKIPPED.value),
    (ContentItem.state == ContentState.FAILED, AdoptionStatus.FAILED.value),
    (
        ContentItem.state.in_([ContentState.SCHEDULED, ContentState.PUBLISHING]),
        AdoptionStatus.SCHEDULED.value,
    ),
    (
        ContentItem.state.in_([ContentState.PENDING, ContentState.APPROVED]),
        AdoptionStatus.PENDING.value,
    ),
    else_=AdoptionStatus.UNUSED.value,
).label("status")


def select_recipients(dealer_scope: ColumnElement[bool]) -> Select[Recipient]:
    return (
        select(Recipient)
        .join(Recipient.dealer)
        .outerjoin(Recipient.content_item)
        .where(dealer_scope)
    )


def select_brand_posts(user: User, dealer_scope: ColumnElement[bool]) -> Select[BrandPost]:
    recipients = select(Recipient).join(Recipient.dealer).where(dealer_scope)
    return select(BrandPost).where(
        BrandPost.organization_id == user.organization_id,
        recipients.where(Recipient.brand_post_id == BrandPost.id).exists(),
    )


def get_brand_post(user: User, post_id: UUID) -> BrandPost:
    return get_in_scope(BrandPost, post_id, select_brand_posts(user, build_dealer_scope(user)))


def count_adoption(
    post_ids: Collection[UUID], dealer_scope: ColumnElement[bool]
) -> dict[UUID, AdoptionCounts]:
    rows = db.session.execute(
        select_recipients(dealer_scope)
        .with_only_columns(Recipient.brand_post_id, ADOPTION_STATUS, func.count())
        .where(Recipient.brand_post_id.in_(post_ids))
        .group_by(Recipient.brand_post_id, ADOPTION_STATUS)
    )
    counts: dict[UUID, AdoptionCounts] = defaultdict(AdoptionCounts)
    for post_id, status, count in rows:
        setattr(counts[post_id], status, count)
        counts[post_id].total += count
    return counts


def build_header_values(post: BrandPost) -> dict[str, Any]:
    thumbnail_url = build_thumbnail_url(post.media[0])
    names = BrandPostHeader.model_fields.keys() - {"thumbnail_url"}
    return {name: getattr(post, name) for name in names} | {"thumbnail_url": thumbnail_url}


def build_summary(post: BrandPost, counts: AdoptionCounts) -> BrandPostSummary:
    has_ended = post.ends_at is not None and post.ends_at <= get_current_time()
    return BrandPostSummary(**build_header_values(post), counts=counts, has_ended=has_ended)


def list_brand_posts(user: User, query: BrandPostQuery) -> BrandPostPage:
    scope = build_dealer_scope(user, query)
    posts, next_cursor = paginate(
        select_brand_posts(user, scope).options(selectinload(BrandPost.media_links)),
        query,
        [BrandPost.created_at, BrandPost.id],
        descending=True,
    )
    counts = count_adoption([post.id for post in posts], scope)
    return BrandPostPage(
        items=[build_summary(post, counts[post.id]) for post in posts], next_cursor=next_cursor
    )


def build_detail(user: User, post_id: UUID, query: ScopeQuery) -> BrandPostDetail:
    post = get_brand_post(user, post_id)
    scope = build_dealer_scope(user, query)
    summary = build_summary(post, count_adoption([post.id], scope)[post.id])
    totals = db.session.execute(
        select_recipients(scope)
        .join(ContentTotal, ContentTotal.content_item_id == Recipient.content_item_id)
        .with_only_columns(*build_metric_sums(ContentTotal.__table__.c))
        .where(Recipient.brand_post_id == post.id)
    ).one()
    counts = summary.counts
    open_offer_count = 0 if summary.has_ended else counts.unused
    return BrandPostDetail(
        **dict(summary),
        caption=post.caption,
        media=[build_media_file(media) for media in post.media],
        author_name=post.author.name if post.author else None,
        metrics=EngagementMetrics.model_validate(totals),
        can_cancel=counts.scheduled + counts.pending + counts.failed + open_offer_count > 0,
    )


def list_dealer_results(user: User, post_id: UUID, query: DealerResultQuery) -> DealerResultPage:
    recipients = select_recipients(build_dealer_scope(user, query)).where(
        Recipient.brand_post_id == get_brand_post(user, post_id).id
    )
    if query.status:
        recipients = recipients.where(ADOPTION_STATUS.in_([query.status.value]))
    page, next_cursor = paginate(recipients, query, [Dealer.name, Dealer.id])
    rows = db.session.execute(
        recipients.add_columns(Dealer.name, ADOPTION_STATUS, ContentTotal)
        .outerjoin(ContentTotal, ContentTotal.content_item_id == Recipient.content_item_id)
        .where(Dealer.id.in_([recipient.dealer_id for recipient in page]))
        .order_by(Dealer.name, Dealer.id)
    )
    failures = load_failures([recipient.content_item_id for recipient in page])
    items = []
    for recipient, name, status, total in rows:
        failure = failures.get(recipient.content_item_id)
        items.append(
            DealerResult(
                id=recipient.dealer_id,
                name=name,
                status=status,
                content_id=recipient.content_item_id,
                blocker=recipient.blocker,
                failure=DealerFailure.model_validate(failure) if failure else None,
                metrics=EngagementMetrics.model_validate(total or {}),
            )
        )
    return DealerResultPage(items=items, next_cursor=next_cursor)


def load_failures(item_ids: Collection[UUID | None]) -> dict[UUID | None, Publication]:
    publications = db.session.scalars(
        select(Publication).where(
            Publication.content_item_id.in_(item_ids), Publication.state == PublicationState.FAILED
        )
    )
    return {publication.content_item_id: publication for publication in publications}
