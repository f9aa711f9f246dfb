"""The media limits of each format, and what each platform would refuse. Runs no query."""

import math
from collections.abc import Collection, Iterator, Sequence

from vitrin.content.limits import BYTES_PER_MEGABYTE, LIMITS
from vitrin.content.models import ContentFormat
from vitrin.core.errors import FieldError
from vitrin.core.schemas import Params
from vitrin.media.models import Media, MediaKind
from vitrin.social_accounts.models import Platform

MEDIA_FIELD = "mediaIds"
MIN_FEED_RATIO, MAX_FEED_RATIO = 4 / 5, 1.91
VERTICAL_RATIO = 9 / 16
# Encoders round dimensions to a multiple of 16: 1080 x 1920 may be stored as 1088 x 1920.
VERTICAL_RATIO_TOLERANCE = 0.01
MIN_VERTICAL_WIDTH, MIN_VERTICAL_HEIGHT = 540, 960
MAX_INSTAGRAM_VIDEO_WIDTH = 1920
MAX_INSTAGRAM_MEGABITS_PER_SECOND = 25
MIN_INSTAGRAM_FRAME_RATE, MIN_FACEBOOK_FRAME_RATE, MAX_FRAME_RATE = 23, 24, 60

# An error code with its params.
Violation = tuple[str, Params]


def validate_media(
    content_format: ContentFormat, platforms: Collection[Platform], media: Sequence[Media]
) -> list[FieldError]:
    """An error on "mediaIds" concerns the selection, and one on "mediaIds.N" the file at N."""
    errors = [
        FieldError(field=MEDIA_FIELD, code=code, params=params)
        for code, params in check_selection(content_format, platforms, media)
    ]
    is_carousel = len(media) > 1
    for index, file in enumerate(media):
        errors += [
            FieldError(field=f"{MEDIA_FIELD}.{index}", code=code, params=params)
            for code, params in check_file(content_format, platforms, file, is_carousel)
        ]
    return errors


def check_selection(
    content_format: ContentFormat, platforms: Collection[Platform], media: Sequence[Media]
) -> Iterator[Violation]:
    has_video = any(file.kind == MediaKind.VIDEO for file in media)
    if content_format == ContentFormat.REEL:
        if len(media) != 1 or not has_video:
            yield "reel_requires_video", {}
    elif not media:
        yield "media_required", {}
    elif content_format == ContentFormat.STORY:
        if len(media) > 1:
            yield "story_single_media", {}
    elif len(media) > LIMITS.max_post_media_count:
        yield "post_too_many_media", {"limit": LIMITS.max_post_media_count}
    elif Platform.FACEBOOK in platforms and has_video and len(media) > 1:
        yield "facebook_single_video", {}


def check_file(
    content_format: ContentFormat, platforms: Collection[Platform], file: Media, is_carousel: bool
) -> Iterator[Violation]:
    is_image = file.kind == MediaKind.IMAGE
    max_bytes = LIMITS.max_image_bytes if is_image else LIMITS.max_video_bytes
    if file.size_bytes > max_bytes:
        yield "media_size_exceeded", {"limit": max_bytes // BYTES_PER_MEGABYTE}

    targets_instagram = Platform.INSTAGRAM in platforms
    is_post = content_format == ContentFormat.POST
    # Instagram publishes a single feed video as a reel, which may have any ratio.
    has_feed_ratio = MIN_FEED_RATIO <= file.width / file.height <= MAX_FEED_RATIO
    if targets_instagram and is_post and (is_image or is_carousel) and not has_feed_ratio:
        yield "instagram_feed_ratio", {}
    if is_image:
        return

    is_facebook_vertical = Platform.FACEBOOK in platforms and not is_post
    if targets_instagram or not is_post:
        yield from check_duration(content_format, file, is_carousel)
    if targets_instagram:
        yield from check_instagram_video(file)
    if is_facebook_vertical:
        yield from check_facebook_vertical_video(file)
    if targets_instagram or is_facebook_vertical:
        minimum = MIN_FACEBOOK_FRAME_RATE if is_facebook_vertical else MIN_INSTAGRAM_FRAME_RATE
        # Rounding accepts the NTSC rate 23.976 and the jitter of phone recordings.
        if file.frame_rate is not None and not minimum <= round(file.frame_rate) <= MAX_FRAME_RATE:
            yield "video_frame_rate", {"minimum": minimum, "maximum": MAX_FRAME_RATE}


def check_duration(
    content_format: ContentFormat, video: Media, is_carousel: bool
) -> Iterator[Violation]:
    if content_format == ContentFormat.REEL:
        code, limit = "reel_too_long", LIMITS.max_reel_seconds
    elif content_format == ContentFormat.STORY:
        code, limit = "story_too_long", LIMITS.max_story_seconds
    elif is_carousel:
        code, limit = "post_video_too_long", LIMITS.max_carousel_video_seconds
    else:
        code, limit = "post_video_too_long", LIMITS.max_post_video_seconds
    seconds = video.duration_seconds or 0
    if seconds > limit:
        yield code, {"limit": limit, "seconds": math.ceil(seconds)}
    if seconds < LIMITS.min_video_seconds:
        yield "video_too_short", {"limit": LIMITS.min_video_seconds}


def check_instagram_video(video: Media) -> Iterator[Violation]:
    if video.width > MAX_INSTAGRAM_VIDEO_WIDTH:
        yield "instagram_video_width", {"limit": MAX_INSTAGRAM_VIDEO_WIDTH}
    megabits = video.size_bytes * 8 / 1_000_000
    seconds = video.duration_seconds
    if seconds and megabits / seconds > MAX_INSTAGRAM_MEGABITS_PER_SECOND:
        yield "instagram_video_bitrate", {"limit": MAX_INSTAGRAM_MEGABITS_PER_SECOND}


def check_facebook_vertical_video(video: Media) -> Iterator[Violation]:
    if abs(video.width / video.height - VERTICAL_RATIO) > VERTICAL_RATIO_TOLERANCE:
        yield "facebook_video_ratio", {}
    elif video.width < MIN_VERTICAL_WIDTH or video.height < MIN_VERTICAL_HEIGHT:
        yield (
            "facebook_video_resolution",
            {"width": MIN_VERTICAL_WIDTH, "height": MIN_VERTICAL_HEIGHT},
        )
