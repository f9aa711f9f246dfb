import pytest

from dev.fake_meta import facebook_video_edges
from tests.factories.media import create_image, create_video
from vitrin.content.models import ContentFormat, ContentState
from vitrin.publishing.failures import FailureCode
from vitrin.social_accounts.models import Platform

FACEBOOK, INSTAGRAM = Platform.FACEBOOK, Platform.INSTAGRAM
POST, STORY, REEL = ContentFormat.POST, ContentFormat.STORY, ContentFormat.REEL


@pytest.mark.parametrize(
    ("platform", "content_format", "factories", "expected_format"),
    [
        (FACEBOOK, POST, [create_image], "post"),
        (FACEBOOK, POST, [create_image] * 3, "post"),
        (FACEBOOK, POST, [create_video], "post"),
        (FACEBOOK, STORY, [create_image], "story"),
        (FACEBOOK, STORY, [create_video], "story"),
        (FACEBOOK, REEL, [create_video], "reel"),
        (INSTAGRAM, POST, [create_image], "post"),
        (INSTAGRAM, POST, [create_image] * 3, "post"),
        (INSTAGRAM, POST, [create_image, create_video], "post"),
        (INSTAGRAM, POST, [create_video], "reel"),
        (INSTAGRAM, STORY, [create_image], "story"),
        (INSTAGRAM, STORY, [create_video], "story"),
        (INSTAGRAM, REEL, [create_video], "reel"),
    ],
)
@pytest.mark.parametrize("is_response_dropped", [False, True])
def test_format_is_published_once_with_its_id(
    dealer,
    schedule_item,
    run_publisher,
    list_posts,
    add_fault,
    platform,
    content_format,
    factories,
    expected_format,
    is_response_dropped,
):
    media = [create_media(dealer) for create_media in factories]
    item = schedule_item(media, format=content_format, platforms=[platform])
    # A video's final request follows start, and for a feed video one transfer, on the same edge.
    skip_counts = {"video_reels": 1, "video_stories": 1, "videos": 2}
    if is_response_dropped:
        for edge in ("feed", "photo_stories", "media_publish", *skip_counts):
            add_fault(edge=edge, skip_count=skip_counts.get(edge, 0), after_effect=True)

    run_publisher()

    [post] = list_posts(platform)
    assert post.fields["format"] == expected_format
    assert item.state == ContentState.PUBLISHED
    assert item.publications[0].external_post_id == post.id
    assert item.publications[0].permalink.startswith(f"https://www.{platform}.com/")


@pytest.mark.parametrize("platform", Platform)
def test_photos_keep_their_order(dealer, schedule_item, run_publisher, list_posts, platform):
    media = [create_image(dealer) for _ in range(3)]
    schedule_item(media, platforms=[platform])

    run_publisher()

    urls = list_posts(platform)[0].fields["media_urls"]
    assert [url.split("/")[4] for url in urls] == [str(entry.id) for entry in media]


def test_caption_arrives_unchanged(schedule_item, run_publisher, list_posts):
    caption = "🚗 Şişli'de %0 faiz & takas\n#yeni +90"
    schedule_item(caption=caption)

    run_publisher()

    assert list_posts(FACEBOOK)[0].fields["message"] == caption
    assert list_posts(INSTAGRAM)[0].fields["caption"] == caption


def test_feed_video_is_uploaded_in_chunks(
    dealer, schedule_item, run_publisher, count_calls, monkeypatch
):
    monkeypatch.setattr(facebook_video_edges, "CHUNK_SIZE_BYTES", 1000)
    item = schedule_item([create_video(dealer)], platforms=[FACEBOOK])

    run_publisher()

    assert count_calls("videos") > 3
    assert item.state == ContentState.PUBLISHED


def test_refused_image_fails_with_the_message_from_meta(dealer, schedule_item, run_publisher):
    item = schedule_item([create_image(dealer, width=360, height=640)], platforms=[INSTAGRAM])

    run_publisher()

    assert item.state == ContentState.FAILED
    assert item.publications[0].failure_code == FailureCode.META_REFUSED
    assert item.publications[0].failure_message == "The aspect ratio is not supported."


@pytest.mark.parametrize("platform", Platform)
def test_video_that_fails_processing_is_refused(dealer, schedule_item, run_publisher, platform):
    video = create_video(dealer, duration_seconds=1)
    item = schedule_item([video], format=REEL, platforms=[platform])

    run_publisher()

    assert item.publications[0].failure_code == FailureCode.META_REFUSED


def test_video_processing_does_not_block_the_worker(dealer, schedule_item, run_dispatch):
    item = schedule_item([create_video(dealer)], format=REEL, platforms=[INSTAGRAM])

    run_dispatch()

    assert item.state == ContentState.PUBLISHING
    assert item.publications[0].upload["object_id"] is not None


def test_slow_container_with_unreadable_permalink_is_published_once(
    dealer, schedule_item, run_dispatch, run_publisher, fake_meta, add_fault, list_posts
):
    item = schedule_item([create_video(dealer)], format=REEL, platforms=[INSTAGRAM])
    run_dispatch()
    [container] = fake_meta.find_objects("instagram_container")
    container.fields["processing_read_count"] = 4
    add_fault(method="GET", edge="", skip_count=5, status_code=500)

    run_publisher()

    [post] = list_posts(INSTAGRAM)
    assert (item.publications[0].external_post_id, item.publications[0].permalink) == (
        post.id,
        None,
    )


def test_container_that_never_finishes_fails_after_an_hour(
    dealer, schedule_item, run_dispatch, run_publisher, fake_meta
):
    item = schedule_item([create_video(dealer)], format=REEL, platforms=[INSTAGRAM])
    run_dispatch()
    fake_meta.find_objects("instagram_container")[0].fields["processing_read_count"] = 10**6

    run_publisher()

    assert item.publications[0].failure_code == FailureCode.PROCESSING_TIMEOUT


@pytest.mark.parametrize(("platform", "edge"), [(FACEBOOK, "photos"), (INSTAGRAM, "media")])
def test_refusal_of_the_second_photo_publishes_nothing(
    dealer, schedule_item, run_publisher, add_fault, list_posts, platform, edge
):
    item = schedule_item([create_image(dealer) for _ in range(3)], platforms=[platform])
    add_fault(edge=edge, skip_count=1, error={"code": 324, "message": "Invalid image"})

    run_publisher()

    assert list_posts(platform) == []
    assert item.state == ContentState.FAILED


def test_interrupted_upload_resumes_at_the_failed_photo(
    dealer, schedule_item, run_publisher, add_fault, count_calls, list_posts
):
    schedule_item([create_image(dealer) for _ in range(3)], platforms=[FACEBOOK])
    add_fault(edge="photos", skip_count=1, status_code=503)

    run_publisher()

    assert count_calls("photos") == 4
    assert len(list_posts(FACEBOOK)[0].fields["media_urls"]) == 3
