import json
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.factories.media import create_video
from tests.factories.records import save_record
from vitrin.brand_rules.models import BrandRule
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.media.storage import get_media_path
from vitrin.meta.facebook_publishing import FacebookPhotoPublisher
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.models import Notification
from vitrin.publishing.failures import FailureCode
from vitrin.social_accounts.models import AccountStatus, Platform
from vitrin.suspensions.models import Suspension


def suspend_organization(organization_id):
    return save_record(Suspension, {"organization_id": organization_id, "reason": "Yas"}, {})


def set_account_status(accounts, status):
    for account in accounts.values():
        account.status = status


def get_failure_codes(item):
    return {publication.failure_code for publication in item.publications}


def test_item_59_minutes_overdue_is_published(schedule_item, run_dispatch):
    item = schedule_item(delay=timedelta(minutes=-59))

    run_dispatch()

    assert item.state == ContentState.PUBLISHED


def test_item_61_minutes_overdue_fails_without_a_call(schedule_item, run_dispatch, fake_meta):
    item = schedule_item(delay=timedelta(minutes=-61))

    run_dispatch()

    assert (get_failure_codes(item), fake_meta.calls) == ({FailureCode.OVERDUE}, [])


def test_word_banned_after_approval_fails_the_item(schedule_item, run_dispatch, organization):
    item = schedule_item(caption="Büyük İNDİRİM başladı")
    rule = {"organization_id": organization.id, "text": "Fiyat", "banned_words": ["indirim"]}
    save_record(BrandRule, rule, {})

    run_dispatch()

    assert get_failure_codes(item) == {FailureCode.BANNED_WORDS}
    assert item.publications[0].failure_message == "indirim"


def test_suspended_item_stays_scheduled(schedule_item, run_dispatch, organization, fake_meta):
    item = schedule_item()
    suspend_organization(organization.id)

    run_dispatch()

    assert (item.state, fake_meta.calls) == (ContentState.SCHEDULED, [])


def test_suspension_of_another_organization_has_no_effect(
    schedule_item, run_dispatch, foreign_dealer
):
    item = schedule_item()
    suspend_organization(foreign_dealer.organization_id)

    run_dispatch()

    assert item.state == ContentState.PUBLISHED


def test_item_suspended_for_an_hour_is_not_published_on_resume(
    schedule_item, run_dispatch, organization, clock, fake_meta
):
    item = schedule_item()
    suspension = suspend_organization(organization.id)
    clock.shift(timedelta(minutes=61))
    run_dispatch()
    suspension.resumed_at = get_current_time()

    run_dispatch()

    assert (get_failure_codes(item), fake_meta.calls) == ({FailureCode.SUSPENDED}, [])


def test_suspension_during_the_upload_prevents_the_final_request(
    schedule_item, run_publisher, organization, monkeypatch, count_calls
):
    item = schedule_item(platforms=[Platform.FACEBOOK])
    organization_id = organization.id
    prepare_upload = FacebookPhotoPublisher.prepare_upload

    def suspend_and_prepare(publisher):
        suspend_organization(organization_id)
        return prepare_upload(publisher)

    monkeypatch.setattr(FacebookPhotoPublisher, "prepare_upload", suspend_and_prepare)

    run_publisher()

    assert (count_calls("photos"), count_calls("feed")) == (1, 0)
    assert get_failure_codes(item) == {FailureCode.SUSPENDED}


def test_revoked_token_gives_one_reconnect_notification(
    schedule_item, run_dispatch, accounts, fake_meta
):
    schedule_item()
    fake_meta.invalid_tokens[accounts[Platform.FACEBOOK].access_token] = 460

    run_dispatch()

    codes = db.session.scalars(select(Notification.code)).all()
    assert codes == [NotificationCode.RECONNECT_REQUIRED]


def test_reconnecting_within_the_hour_publishes_the_item(
    schedule_item, run_dispatch, accounts, clock
):
    item = schedule_item()
    set_account_status(accounts, AccountStatus.EXPIRED)
    run_dispatch()
    clock.shift(timedelta(minutes=30))
    set_account_status(accounts, AccountStatus.CONNECTED)

    run_dispatch()

    assert item.state == ContentState.PUBLISHED


def test_token_expired_for_an_hour_fails_the_item(schedule_item, run_dispatch, accounts, clock):
    item = schedule_item()
    set_account_status(accounts, AccountStatus.EXPIRED)
    clock.shift(timedelta(minutes=61))

    run_dispatch()

    assert get_failure_codes(item) == {FailureCode.ACCOUNT_NOT_CONNECTED}


def test_rate_limit_waits_for_the_time_that_meta_names(schedule_item, run_dispatch, add_fault):
    item = schedule_item(platforms=[Platform.FACEBOOK])
    usage = {"101": [{"call_count": 100, "estimated_time_to_regain_access": 7}]}
    add_fault(error={"code": 80001}, headers={"X-Business-Use-Case-Usage": json.dumps(usage)})

    run_dispatch()

    delay = item.publications[0].next_attempt_at - get_current_time()
    assert delay.total_seconds() == pytest.approx(420, abs=30)


def test_rate_limited_final_request_is_sent_again(
    schedule_item, run_publisher, add_fault, list_posts
):
    schedule_item(platforms=[Platform.FACEBOOK])
    add_fault(edge="feed", error={"code": 32}, remaining_count=8)

    run_publisher()

    assert len(list_posts(Platform.FACEBOOK)) == 1


@pytest.mark.parametrize(
    ("fault", "expected_code"),
    [
        ({"error": {"code": 4}}, FailureCode.RATE_LIMITED),
        ({"status_code": 503}, FailureCode.META_UNAVAILABLE),
    ],
)
def test_persistent_error_ends_in_a_failure(
    schedule_item, run_publisher, add_fault, fault, expected_code
):
    item = schedule_item()
    add_fault(remaining_count=None, **fault)

    run_publisher()

    assert get_failure_codes(item) == {expected_code}


def test_missing_file_ends_in_a_failure(dealer, schedule_item, run_publisher):
    item = schedule_item([create_video(dealer)], platforms=[Platform.FACEBOOK])
    get_media_path(item.media[0]).unlink()

    run_publisher()

    assert item.state == ContentState.FAILED
