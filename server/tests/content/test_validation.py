from types import SimpleNamespace

import pytest

from tests.factories.brand_rules import create_brand_rule
from tests.factories.content_requests import build_content_body
from vitrin.content.limits import BYTES_PER_MEGABYTE
from vitrin.content.media_validation import validate_media
from vitrin.content.validation import validate_caption
from vitrin.media.models import MediaKind

FACEBOOK, INSTAGRAM, BOTH = ["facebook"], ["instagram"], ["facebook", "instagram"]


def build_image(width=1080, height=1080, megabytes=1):
    size_bytes = megabytes * BYTES_PER_MEGABYTE
    return SimpleNamespace(kind=MediaKind.IMAGE, width=width, height=height, size_bytes=size_bytes)


def build_video(seconds=30, width=1080, height=1920, frame_rate=30, megabytes=5):
    video = build_image(width, height, megabytes)
    video.kind, video.duration_seconds, video.frame_rate = MediaKind.VIDEO, seconds, frame_rate
    return video


@pytest.mark.parametrize(
    ("content_format", "platforms", "media"),
    [
        ("post", BOTH, [build_image(megabytes=8)] * 10),
        ("post", BOTH, [build_image(1080, 1350), build_image(1910, 1000)]),
        ("post", FACEBOOK, [build_image(1080, 1920)]),
        ("post", BOTH, [build_video(seconds=120)]),
        ("post", INSTAGRAM, [build_image(), build_video(height=1080)]),
        ("story", BOTH, [build_image(1080, 1920)]),
        ("story", BOTH, [build_video(seconds=60)]),
        ("reel", BOTH, [build_video(seconds=3, width=540, height=960, frame_rate=23.976)]),
        ("reel", BOTH, [build_video(seconds=90, width=1088, frame_rate=60, megabytes=100)]),
        ("reel", INSTAGRAM, [build_video(width=1920, height=1080)]),
    ],
)
def test_media_within_the_limits_is_valid(content_format, platforms, media):
    assert validate_media(content_format, platforms, media) == []


@pytest.mark.parametrize(
    ("content_format", "platforms", "media", "expected_code"),
    [
        ("post", BOTH, [], "media_required"),
        ("post", BOTH, [build_image()] * 11, "post_too_many_media"),
        ("post", BOTH, [build_image(megabytes=8.01)], "media_size_exceeded"),
        ("post", BOTH, [build_image(1080, 1920)], "instagram_feed_ratio"),
        ("post", BOTH, [build_image(2000, 1000)], "instagram_feed_ratio"),
        ("post", FACEBOOK, [build_image(), build_video()], "facebook_single_video"),
        ("post", FACEBOOK, [build_video(), build_video()], "facebook_single_video"),
        ("post", INSTAGRAM, [build_image(), build_video()], "instagram_feed_ratio"),
        ("post", INSTAGRAM, [build_image(), build_video(61, height=1080)], "post_video_too_long"),
        ("post", INSTAGRAM, [build_video(seconds=901)], "post_video_too_long"),
        ("story", BOTH, [build_image(), build_image()], "story_single_media"),
        ("story", BOTH, [build_video(seconds=60.5)], "story_too_long"),
        ("reel", BOTH, [build_image()], "reel_requires_video"),
        ("reel", BOTH, [build_video(), build_video()], "reel_requires_video"),
        ("reel", BOTH, [build_video(seconds=2.9)], "video_too_short"),
        ("reel", BOTH, [build_video(seconds=90, megabytes=101)], "media_size_exceeded"),
        ("reel", BOTH, [build_video(width=1920, height=1080)], "facebook_video_ratio"),
        ("reel", BOTH, [build_video(width=360, height=640)], "facebook_video_resolution"),
        ("reel", FACEBOOK, [build_video(frame_rate=23)], "video_frame_rate"),
        ("reel", INSTAGRAM, [build_video(frame_rate=120)], "video_frame_rate"),
        ("reel", BOTH, [build_video(width=2160, height=3840)], "instagram_video_width"),
        ("reel", BOTH, [build_video(seconds=10, megabytes=40)], "instagram_video_bitrate"),
    ],
)
def test_media_beyond_a_limit_is_refused(content_format, platforms, media, expected_code):
    errors = validate_media(content_format, platforms, media)

    assert [error.code for error in errors] == [expected_code]


def test_long_reel_names_the_file_and_the_limit():
    [error] = validate_media("reel", BOTH, [build_video(seconds=120)])

    assert (error.field, error.code) == ("mediaIds.0", "reel_too_long")
    assert error.params == {"limit": 90, "seconds": 120}


@pytest.mark.parametrize(
    ("platforms", "caption", "expected_codes"),
    [
        (BOTH, "a" * 2198 + "🚗", []),
        (BOTH, "a" * 2199 + "🚗", ["caption_too_long"]),
        (BOTH, "#şık " * 30, []),
        (BOTH, "#şık" * 31, ["too_many_hashtags"]),
        (FACEBOOK, "#şık " * 31, []),
        (BOTH, "@bayi " * 20 + "satis@example.com", []),
        (BOTH, "@bayi " * 21, ["too_many_mentions"]),
    ],
    ids=lambda value: value[:12] if isinstance(value, str) else None,
)
def test_caption_limits(platforms, caption, expected_codes):
    assert [error.code for error in validate_caption("post", platforms, caption)] == expected_codes


def test_validate_counts_utf16_code_units(dealer_client, dealer):
    body = build_content_body(dealer, caption="a" * 2199 + "🚗")

    assert dealer_client.post("/content/validate", json=body).json["captionLength"] == 2201


def test_validate_returns_the_banned_word_spans(dealer_client, dealer):
    create_brand_rule(dealer.organization_id, "indirim")
    body = build_content_body(dealer, caption="🚗 İNDİRİM")

    response = dealer_client.post("/content/validate", json=body)

    assert response.json["bannedWords"] == [{"bannedWord": "indirim", "start": 3, "end": 10}]
