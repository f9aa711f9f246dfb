"""The short form of a content item, for list rows and notifications."""

import textwrap
from uuid import UUID

from sqlalchemy.orm import joinedload, selectinload
from sqlalchemy.sql.base import ExecutableOption

from vitrin.content.models import ContentFormat, ContentItem, ContentState
from vitrin.core.schemas import Params, Schema, ZonedTime, build_zoned_time
from vitrin.media.storage import build_thumbnail_url
from vitrin.organizations.schemas import DealerSummary
from vitrin.social_accounts.models import Platform

MAX_TITLE_LENGTH = 80


class ContentSummary(Schema):
    id: UUID
    version: int
    dealer: DealerSummary
    format: ContentFormat
    platforms: list[Platform]
    state: ContentState
    # Empty when the item has no caption.
    title: str
    thumbnail_url: str | None
    publish_now: bool
    scheduled_time: ZonedTime | None
    brand_post_id: UUID | None


def extract_title(caption: str) -> str:
    """Return the caption's first line, cut at a word boundary."""
    lines = textwrap.wrap(caption.strip().partition("\n")[0], MAX_TITLE_LENGTH)
    if len(lines) > 1:
        return f"{lines[0]}…"
    return "".join(lines)


def build_summary_load_options() -> tuple[ExecutableOption, ...]:
    """Loader options with which `build_content_summary` runs no query."""
    return joinedload(ContentItem.dealer, innerjoin=True), selectinload(ContentItem.media_links)


def build_content_summary(item: ContentItem) -> ContentSummary:
    return ContentSummary(
        id=item.id,
        version=item.version,
        dealer=DealerSummary.model_validate(item.dealer),
        format=item.format,
        platforms=item.platforms,
        state=item.state,
        title=extract_title(item.caption),
        thumbnail_url=build_thumbnail_url(item.media[0]) if item.media else None,
        publish_now=item.publish_now,
        scheduled_time=item.scheduled_at
        and build_zoned_time(item.scheduled_at, item.dealer.timezone),
        brand_post_id=item.brand_post_id,
    )


def build_notification_params(item: ContentItem) -> Params:
    return {
        "title": extract_title(item.caption),
        "format": item.format,
        "dealerName": item.dealer.name,
    }
