"""Stores a brand post and hands it to its audience, in a fixed number of statements."""

from datetime import datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import insert, select

from vitrin.brand_posts.eligibility import DealerVersion
from vitrin.brand_posts.events import emit_brand_post_change
from vitrin.brand_posts.models import BrandPost, BrandPostMedia, Recipient
from vitrin.brand_posts.planning import build_plan
from vitrin.brand_posts.schemas import BrandPostCreation
from vitrin.content.models import ContentEvent, ContentItem, ContentMedia, ContentState
from vitrin.content.scheduling import resolve_local_time
from vitrin.content.validation import raise_field_errors
from vitrin.core.bulk import insert_rows
from vitrin.core.database import db
from vitrin.core.errors import ForbiddenError
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.models import User

# A draft has version 1, and scheduling it increments the version.
SCHEDULED_VERSION = 2


def send_brand_post(user: User, creation: BrandPostCreation) -> None:
    """Do nothing if `user` has already sent `creation.id`."""
    # The lock makes a repeated request wait for the first one.
    db.session.get(User, user.id, with_for_update={"key_share": True})
    if existing_post := db.session.get(BrandPost, creation.id):
        if existing_post.author_id != user.id:
            raise ForbiddenError
        return
    plan = build_plan(user, creation, lock=True)
    raise_field_errors(plan.errors)
    post, eligible_versions = plan.post, plan.eligible_versions
    post.id, post.title = creation.id, creation.title
    post.ends_at = calculate_end(post, {version.dealer.timezone for version in eligible_versions})
    db.session.add(post)
    db.session.flush()

    item_ids = schedule_items(post, post.local_time, eligible_versions) if post.local_time else {}
    insert_recipients(post, plan.versions, item_ids)
    notify_users(
        User.dealer_id.in_([version.dealer.id for version in eligible_versions]),
        NotificationCode.BRAND_POST_SCHEDULED if item_ids else NotificationCode.BRAND_POST_OFFERED,
        post.id,
        {"title": post.title},
    )
    emit_brand_post_change(post, [version.dealer.id for version in plan.versions])


def calculate_end(post: BrandPost, timezone_names: set[str]) -> datetime | None:
    if post.local_time:
        return max(resolve_local_time(post.local_time, name) for name in timezone_names)
    if post.expires_on:
        next_day = post.expires_on + timedelta(days=1)
        return max(datetime.combine(next_day, time(), ZoneInfo(name)) for name in timezone_names)
    return None


def schedule_items(
    post: BrandPost, local_time: datetime, versions: list[DealerVersion]
) -> dict[UUID, UUID]:
    """Create a scheduled content item per dealer. Returns the item ids by dealer id."""
    item_ids = {version.dealer.id: uuid4() for version in versions}
    items = [
        {
            "id": item_ids[version.dealer.id],
            "dealer_id": version.dealer.id,
            "author_id": post.author_id,
            "brand_post_id": post.id,
            "format": post.format,
            "platforms": version.platforms,
            "caption": version.caption,
            "scheduled_at": resolve_local_time(local_time, version.dealer.timezone),
            "state": ContentState.SCHEDULED,
            "version": SCHEDULED_VERSION,
        }
        for version in versions
    ]
    event = {
        "previous_state": ContentState.DRAFT,
        "state": ContentState.SCHEDULED,
        "version": SCHEDULED_VERSION,
        "actor_id": post.author_id,
    }
    media_links = (
        select(ContentItem.id, BrandPostMedia.position, BrandPostMedia.media_id)
        .join(BrandPostMedia, BrandPostMedia.brand_post_id == ContentItem.brand_post_id)
        .where(ContentItem.brand_post_id == post.id)
    )
    insert_rows(ContentItem, items)
    insert_rows(
        ContentEvent, [event | {"id": uuid4(), "content_item_id": item["id"]} for item in items]
    )
    db.session.execute(
        insert(ContentMedia).from_select(["content_item_id", "position", "media_id"], media_links)
    )
    return item_ids


def insert_recipients(
    post: BrandPost, versions: list[DealerVersion], item_ids: dict[UUID, UUID]
) -> None:
    rows = [
        {
            "brand_post_id": post.id,
            "dealer_id": version.dealer.id,
            "content_item_id": item_ids.get(version.dealer.id),
            "original_caption": version.caption if version.dealer.id in item_ids else None,
            # A dealer that is blocked now can still take an offer later.
            "blocker": version.blocker.model_dump() if version.blocker and item_ids else None,
        }
        for version in versions
    ]
    insert_rows(Recipient, rows)
