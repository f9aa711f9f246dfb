import pytest

from vitrin.content.models import ContentFormat, ContentState
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.progress import Progress
from vitrin.social_accounts.models import Platform

FACEBOOK, INSTAGRAM = Platform.FACEBOOK, Platform.INSTAGRAM
SPAM_ERROR = {"code": 4, "error_subcode": 2207051, "message": "Action is blocked"}


@pytest.mark.parametrize(("platform", "edge"), [(FACEBOOK, "feed"), (INSTAGRAM, "media_publish")])
def test_worker_killed_after_the_final_request_causes_no_second_one(
    schedule_item, run_dispatch, run_publisher, monkeypatch, list_posts, count_calls, platform, edge
):
    item = schedule_item(platforms=[platform])

    def exit_process(*_):
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(Progress, "record_success", exit_process)
        with pytest.raises(SystemExit):
            run_dispatch()

    run_publisher()

    assert count_calls(edge) == 1
    assert item.publications[0].external_post_id == list_posts(platform)[0].id


def test_live_post_is_found_after_a_spam_error_that_hides_the_container_status(
    schedule_item, run_dispatch, run_publisher, add_fault, fake_meta, list_posts
):
    item = schedule_item(platforms=[INSTAGRAM])
    add_fault(edge="media_publish", after_effect=True, error=SPAM_ERROR)
    run_dispatch()
    fake_meta.find_objects("instagram_container")[0].fields["status_code"] = "FINISHED"

    run_publisher()

    [post] = list_posts(INSTAGRAM)
    assert item.publications[0].external_post_id == post.id


def test_retry_after_a_spam_error_adopts_the_live_post(
    schedule_item, run_publisher, add_fault, fake_meta, list_posts, retry_item
):
    item = schedule_item(platforms=[INSTAGRAM])
    add_fault(edge="media_publish", after_effect=True, error=SPAM_ERROR)
    add_fault(method="GET", edge="media", status_code=500, remaining_count=None)
    run_publisher()
    assert item.state == ContentState.FAILED
    fake_meta.faults.clear()

    retry_item(item)
    run_publisher()

    [post] = list_posts(INSTAGRAM)
    assert item.publications[0].external_post_id == post.id


def test_spam_error_without_a_visible_post_is_not_resent(
    schedule_item, run_publisher, add_fault, count_calls
):
    item = schedule_item(platforms=[INSTAGRAM])
    add_fault(edge="media_publish", error=SPAM_ERROR)

    run_publisher()

    assert count_calls("media_publish") == 1
    assert item.publications[0].failure_code == FailureCode.COULD_NOT_CONFIRM
    assert item.publications[0].failure_message == "Action is blocked"


def test_container_that_meta_shows_as_unpublished_is_sent_again(
    schedule_item, run_publisher, add_fault, list_posts
):
    item = schedule_item(platforms=[INSTAGRAM])
    add_fault(edge="media_publish", status_code=503)

    run_publisher()

    assert (len(list_posts(INSTAGRAM)), item.state) == (1, ContentState.PUBLISHED)


def test_facebook_photo_missing_from_the_list_is_not_resent(
    schedule_item, run_publisher, add_fault, count_calls
):
    item = schedule_item(platforms=[FACEBOOK])
    add_fault(edge="feed", status_code=503)

    run_publisher()

    assert count_calls("feed") == 1
    assert item.publications[0].failure_code == FailureCode.COULD_NOT_CONFIRM


def test_post_of_another_publication_is_not_adopted(schedule_item, run_publisher, add_fault):
    schedule_item(platforms=[FACEBOOK])
    run_publisher()
    duplicate = schedule_item(platforms=[FACEBOOK])
    add_fault(edge="feed", status_code=503)

    run_publisher()

    assert duplicate.publications[0].failure_code == FailureCode.COULD_NOT_CONFIRM


def test_post_that_either_of_two_publications_could_own_is_not_adopted(
    schedule_item, run_publisher, add_fault
):
    items = [schedule_item(platforms=[FACEBOOK]) for _ in range(2)]
    add_fault(edge="feed", status_code=503)
    add_fault(edge="feed", status_code=503, after_effect=True)

    run_publisher()

    assert [item.publications[0].external_post_id for item in items] == [None, None]


def test_older_post_with_the_same_caption_is_not_adopted(
    schedule_item, run_publisher, add_fault, fake_meta, accounts
):
    item = schedule_item(platforms=[FACEBOOK])
    page_id = accounts[FACEBOOK].external_id
    fake_meta.add_object("facebook_post", page_id, {"message": item.caption}).created_at -= 600
    add_fault(edge="feed", status_code=503)

    run_publisher()

    assert item.publications[0].failure_code == FailureCode.COULD_NOT_CONFIRM


def test_story_posted_by_hand_is_not_adopted(
    schedule_item, run_publisher, add_fault, fake_meta, accounts
):
    item = schedule_item(platforms=[INSTAGRAM], format=ContentFormat.STORY)
    fake_meta.add_object("instagram_media", accounts[INSTAGRAM].external_id, {"format": "story"})
    add_fault(edge="media_publish", status_code=503)

    run_publisher()

    assert item.publications[0].failure_code == FailureCode.COULD_NOT_CONFIRM


def test_published_container_counts_as_live_when_its_post_is_ambiguous(
    schedule_item, run_publisher, add_fault, fake_meta, accounts
):
    item = schedule_item(platforms=[INSTAGRAM], format=ContentFormat.STORY)
    fake_meta.add_object("instagram_media", accounts[INSTAGRAM].external_id, {"format": "story"})
    add_fault(edge="media_publish", status_code=503, after_effect=True)

    run_publisher()

    assert (item.state, item.publications[0].external_post_id) == (ContentState.PUBLISHED, None)
