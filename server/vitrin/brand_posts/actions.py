"""What headquarters does to all of a brand post's dealers in scope at once."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from vitrin.approvals.models import Approval
from vitrin.brand_posts.events import emit_brand_post_change
from vitrin.brand_posts.exemption import has_original_content
from vitrin.brand_posts.models import BrandPost, Recipient
from vitrin.brand_posts.results import get_brand_post
from vitrin.brand_posts.schemas import BrandPostRetryResult
from vitrin.content.actions import list_possibly_live_platforms
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.submission import return_to_draft
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ApiError
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope
from vitrin.publishing.cancellation import cancel_publications
from vitrin.publishing.retry import retry_content


def lock_open_recipients(
    user: User, post: BrandPost, query: ScopeQuery
) -> list[tuple[Recipient, ContentItem | None]]:
    """Lock the dealers in scope for which `post` is not cancelled, and then their items."""
    dealers = db.session.scalars(
        select(Dealer)
        .join(Recipient)
        .where(Recipient.brand_post_id == post.id, build_dealer_scope(user, query))
        .order_by(Dealer.id)
        .with_for_update(of=Dealer, key_share=True)
    ).all()
    recipients = db.session.scalars(
        select(Recipient).where(
            Recipient.brand_post_id == post.id,
            Recipient.dealer_id.in_([dealer.id for dealer in dealers]),
            Recipient.cancelled_at.is_(None),
            Recipient.blocker.is_(None),
        )
    ).all()
    items = db.session.scalars(
        select(ContentItem)
        .where(ContentItem.id.in_([recipient.content_item_id for recipient in recipients]))
        .options(
            selectinload(ContentItem.dealer),
            selectinload(ContentItem.media_links),
            selectinload(ContentItem.publications),
            selectinload(ContentItem.replacements),
        )
        .order_by(ContentItem.id)
        .with_for_update(key_share=True)
    )
    item_by_dealer_id = {item.dealer_id: item for item in items}
    return [(recipient, item_by_dealer_id.get(recipient.dealer_id)) for recipient in recipients]


def retry_failures(user: User, post_id: UUID, query: ScopeQuery) -> BrandPostRetryResult:
    post = get_brand_post(user, post_id)
    failed_items = [
        item
        for _, item in lock_open_recipients(user, post, query)
        if item and item.state == ContentState.FAILED
    ]
    retried_count = 0
    for item in failed_items:
        with suppress(ApiError):
            retry_content(item, user)
            retried_count += 1
    emit_brand_post_change(post, [item.dealer_id for item in failed_items])
    return BrandPostRetryResult(
        retried_count=retried_count, skipped_count=len(failed_items) - retried_count
    )


def cancel_unpublished(user: User, post_id: UUID, query: ScopeQuery) -> None:
    """Delete the unedited items. An edited item is the dealer's work and becomes its own draft."""
    post = get_brand_post(user, post_id)
    recipients = lock_open_recipients(user, post, query)
    unedited_ids, started_ids = [], []
    for recipient, item in recipients:
        if item and item.state == ContentState.PUBLISHED:
            continue
        recipient.cancelled_at = get_current_time()
        if item is None:
            continue
        if list_possibly_live_platforms(item):
            started_ids.append(item.id)
        elif has_original_content(recipient, item):
            unedited_ids.append(item.id)
        else:
            detach_item(recipient, item, user)
    cancel_publications(started_ids)
    db.session.execute(delete(Approval).where(Approval.subject_id.in_(unedited_ids)))
    db.session.execute(delete(ContentItem).where(ContentItem.id.in_(unedited_ids)))
    emit_brand_post_change(post, [recipient.dealer_id for recipient, _ in recipients])


def detach_item(recipient: Recipient, item: ContentItem, actor: User) -> None:
    if item.state != ContentState.DRAFT:
        return_to_draft(item, actor)
    item.brand_post_id = None
    recipient.content_item_id = None
