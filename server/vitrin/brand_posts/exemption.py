"""Decides whether a content item is still exactly what headquarters supplied."""

from sqlalchemy import select

from vitrin.brand_posts.models import BrandPost, Distribution, Recipient
from vitrin.content.models import ContentItem
from vitrin.core.clock import get_current_time, get_local_date, to_local_time
from vitrin.core.database import db


def has_original_content(recipient: Recipient, item: ContentItem) -> bool:
    """Leaving out a platform is not an edit. Adding one is."""
    post = recipient.brand_post
    return (
        item.format == post.format
        and item.caption == recipient.original_caption
        and [media.id for media in item.media] == [media.id for media in post.media]
        and set(item.platforms) <= set(post.platforms)
    )


def has_permitted_time(post: BrandPost, item: ContentItem) -> bool:
    instant = None if item.publish_now else item.scheduled_at
    local_time = to_local_time(instant or get_current_time(), item.dealer.timezone)
    if post.distribution == Distribution.SCHEDULE:
        return local_time == post.local_time
    return post.expires_on is None or local_time.date() <= post.expires_on


def find_unedited_post(item: ContentItem) -> BrandPost | None:
    """Return the brand post whose content `item` still has, unless it was cancelled."""
    if item.brand_post_id is None:
        return None
    recipient = db.session.scalar(select(Recipient).where(Recipient.content_item_id == item.id))
    if recipient is None or recipient.cancelled_at or not has_original_content(recipient, item):
        return None
    return recipient.brand_post


def is_unchanged_brand_post(item: ContentItem) -> bool:
    """Headquarters has already approved such an item by sending it."""
    post = find_unedited_post(item)
    return post is not None and has_permitted_time(post, item)


def has_exemption_expired(item: ContentItem) -> bool:
    """Whether `item` was scheduled without a review as an offer that has expired since."""
    post = find_unedited_post(item)
    if post is None or post.expires_on is None or item.scheduled_at is None:
        return False
    scheduled_date = to_local_time(item.scheduled_at, item.dealer.timezone).date()
    return scheduled_date <= post.expires_on < get_local_date(item.dealer.timezone)
