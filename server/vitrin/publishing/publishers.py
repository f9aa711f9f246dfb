"""Selects the Meta call sequence for a content item and a platform."""

from vitrin.content.models import ContentFormat, ContentItem
from vitrin.media.models import MediaKind
from vitrin.media.storage import build_media_url, get_media_path
from vitrin.meta.facebook_publishing import (
    FacebookPhotoPublisher,
    FacebookPhotoStoryPublisher,
    FacebookReelPublisher,
    FacebookVideoPublisher,
    FacebookVideoStoryPublisher,
)
from vitrin.meta.instagram_publishing import (
    InstagramCarouselPublisher,
    InstagramPostPublisher,
    InstagramStoryPublisher,
)
from vitrin.meta.publishing import Asset, Post, Publisher
from vitrin.social_accounts.models import Platform

FACEBOOK_PUBLISHERS: dict[tuple[ContentFormat, MediaKind], type[Publisher]] = {
    (ContentFormat.POST, MediaKind.IMAGE): FacebookPhotoPublisher,
    (ContentFormat.POST, MediaKind.VIDEO): FacebookVideoPublisher,
    (ContentFormat.STORY, MediaKind.IMAGE): FacebookPhotoStoryPublisher,
    (ContentFormat.STORY, MediaKind.VIDEO): FacebookVideoStoryPublisher,
    (ContentFormat.REEL, MediaKind.VIDEO): FacebookReelPublisher,
}


def select_publisher_class(item: ContentItem, platform: Platform) -> type[Publisher]:
    if platform == Platform.FACEBOOK:
        return FACEBOOK_PUBLISHERS[item.format, item.media[0].kind]
    if item.format == ContentFormat.STORY:
        return InstagramStoryPublisher
    return InstagramCarouselPublisher if len(item.media) > 1 else InstagramPostPublisher


def get_public_caption(item: ContentItem) -> str:
    return "" if item.format == ContentFormat.STORY else item.caption


def build_post(item: ContentItem, external_account_id: str) -> Post:
    assets = [
        Asset(build_media_url(media), get_media_path(media), media.kind == MediaKind.VIDEO)
        for media in item.media
    ]
    return Post(external_account_id, get_public_caption(item), assets)
