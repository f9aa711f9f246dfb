from vitrin.core.schemas import Schema

BYTES_PER_MEGABYTE = 1024 * 1024


class ContentLimits(Schema):
    max_caption_length: int = 2200
    max_hashtag_count: int = 30
    max_mention_count: int = 20
    max_post_media_count: int = 10
    max_image_bytes: int = 8 * BYTES_PER_MEGABYTE
    max_video_bytes: int = 100 * BYTES_PER_MEGABYTE
    min_video_seconds: int = 3
    max_reel_seconds: int = 90
    max_story_seconds: int = 60
    max_post_video_seconds: int = 15 * 60
    max_carousel_video_seconds: int = 60
    min_schedule_minutes: int = 10
    max_schedule_days: int = 75


LIMITS = ContentLimits()
