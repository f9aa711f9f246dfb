from datetime import timedelta

import pytest

from dev.fake_meta import facebook_video_edges
from tests.factories.media import create_video
from tests.factories.organizations import create_dealer_user
from tests.factories.records import save_record
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.publishing.failures import FailureCode
from vitrin.social_accounts.models import AccountStatus, Platform
from vitrin.suspensions.models import Suspension

FACEBOOK, INSTAGRAM = Platform.FACEBOOK, Platform.INSTAGRAM


@pytest.fixture
def failed_item(schedule_item, run_publisher, add_fault):
    """Live on Facebook and refused by Instagram."""
    item = schedule_item()
    add_fault(edge="media", error={"code": 368, "message": "Blocked"})
    run_publisher()
    return item


@pytest.fixture
def unconfirmed_item(schedule_item, run_publisher, add_fault):
    item = schedule_item(platforms=[FACEBOOK])
    add_fault(edge="feed", status_code=503)
    run_publisher()
    return item


@pytest.fixture
def resolve_item(dealer_client):
    return lambda item, resolution, platform=FACEBOOK: dealer_client.post(
        f"/content/{item.id}/resolve",
        json={"version": item.version, "platform": platform, "resolution": resolution},
    )


def test_retry_does_not_call_the_platform_that_succeeded(
    failed_item, retry_item, run_publisher, count_calls
):
    retry_item(failed_item)
    run_publisher()

    assert failed_item.state == ContentState.PUBLISHED
    assert (count_calls("photos"), count_calls("feed"), count_calls("media_publish")) == (1, 1, 1)


def test_retry_publishes_an_overdue_item(schedule_item, run_publisher, retry_item):
    item = schedule_item(delay=timedelta(hours=-5))
    run_publisher()

    retry_item(item)
    run_publisher()

    assert [event.state for event in item.events][-3:] == ["failed", "publishing", "published"]


def test_second_retry_returns_409(failed_item, retry_item):
    retry_item(failed_item)

    response = retry_item(failed_item)

    assert (response.status_code, response.json["code"]) == (409, "invalid_state")


def test_retry_with_a_stale_version_returns_409(failed_item, dealer_client):
    response = dealer_client.post(f"/content/{failed_item.id}/retry", json={"version": 1})

    assert response.json["code"] == "stale_version"


def test_retry_by_another_organization_returns_403(failed_item, sign_in, foreign_dealer):
    client = sign_in(create_dealer_user(foreign_dealer))

    response = client.post(
        f"/content/{failed_item.id}/retry", json={"version": failed_item.version}
    )

    assert response.status_code == 403


def test_retry_during_a_suspension_returns_409(failed_item, retry_item, organization):
    save_record(Suspension, {"organization_id": organization.id, "reason": "Yas"}, {})

    assert retry_item(failed_item).json["code"] == "publishing_suspended"


def test_retry_with_an_expired_token_returns_409(failed_item, retry_item, accounts):
    accounts[INSTAGRAM].status = AccountStatus.EXPIRED

    assert retry_item(failed_item).json["code"] == "reconnect_required"


def test_retry_does_not_resend_an_unconfirmed_post(
    unconfirmed_item, retry_item, run_publisher, count_calls
):
    retry_item(unconfirmed_item)
    run_publisher()

    assert count_calls("feed") == 1
    assert unconfirmed_item.publications[0].failure_code == FailureCode.COULD_NOT_CONFIRM


def test_resolving_as_live_publishes_the_item_without_a_call(
    unconfirmed_item, resolve_item, run_publisher, count_calls
):
    resolve_item(unconfirmed_item, "live")
    run_publisher()

    assert (unconfirmed_item.state, count_calls("feed")) == (ContentState.PUBLISHED, 1)


def test_publish_again_sends_the_post(unconfirmed_item, resolve_item, run_publisher, list_posts):
    resolve_item(unconfirmed_item, "publish_again")
    run_publisher()

    assert (unconfirmed_item.state, len(list_posts(FACEBOOK))) == (ContentState.PUBLISHED, 1)


def test_publish_again_adopts_a_post_that_has_appeared(
    unconfirmed_item, resolve_item, run_publisher, fake_meta, accounts, count_calls
):
    fields = {"message": unconfirmed_item.caption}
    fake_meta.add_object("facebook_post", accounts[FACEBOOK].external_id, fields)

    resolve_item(unconfirmed_item, "publish_again")
    run_publisher()

    assert (unconfirmed_item.state, count_calls("feed")) == (ContentState.PUBLISHED, 1)


def test_publish_again_permits_only_one_request(
    unconfirmed_item, resolve_item, run_publisher, add_fault, count_calls
):
    add_fault(edge="feed", status_code=503)

    resolve_item(unconfirmed_item, "publish_again")
    run_publisher()

    assert (unconfirmed_item.state, count_calls("feed")) == (ContentState.FAILED, 2)


def test_resolving_a_refused_publication_returns_409(failed_item, resolve_item):
    assert resolve_item(failed_item, "live", INSTAGRAM).status_code == 409


def test_publish_again_waits_for_a_video_that_meta_is_still_processing(
    dealer, schedule_item, run_publisher, resolve_item, fake_meta, monkeypatch
):
    monkeypatch.setattr(facebook_video_edges, "PROCESSING_READ_COUNT", 10**6)
    item = schedule_item([create_video(dealer)], platforms=[FACEBOOK])
    run_publisher()

    resolve_item(item, "publish_again")
    run_publisher()

    assert len(fake_meta.find_objects("facebook_video")) == 1


def test_retry_does_not_reuse_an_earlier_choice_to_publish_again(
    unconfirmed_item, resolve_item, retry_item, run_publisher, add_fault, fake_meta, count_calls
):
    add_fault(edge="published_posts", status_code=500, remaining_count=None)
    resolve_item(unconfirmed_item, "publish_again")
    run_publisher()
    fake_meta.faults.clear()

    retry_item(unconfirmed_item)
    run_publisher()

    assert count_calls("feed") == 1


def test_resolution_by_headquarters_returns_403(unconfirmed_item, manager_client):
    body = {"version": unconfirmed_item.version, "platform": FACEBOOK, "resolution": "live"}

    response = manager_client.post(f"/content/{unconfirmed_item.id}/resolve", json=body)

    assert response.status_code == 403


def test_retry_for_an_archived_dealer_returns_403(failed_item, dealer, retry_item):
    dealer.archived_at = get_current_time()

    assert retry_item(failed_item).status_code == 403
