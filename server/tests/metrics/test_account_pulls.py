import json
from datetime import date

from sqlalchemy import func, select

from dev.fake_meta.audience import generate_account_day
from dev.fake_meta.faults import Fault
from tests.factories.organizations import create_dealer
from tests.factories.social_accounts import create_social_account
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import celery
from vitrin.metrics.models import DailyRollup
from vitrin.social_accounts.models import AccountStatus, Platform

TODAY = date(2027, 1, 12)
YESTERDAY = date(2027, 1, 11)


def count_days(dealer):
    return db.session.scalar(select(func.count()).where(DailyRollup.dealer_id == dealer.id))


def get_day(dealer, day):
    return db.session.get(DailyRollup, (dealer.id, day))


def test_new_page_is_backfilled_for_two_years(dealer, page, run_pulls):
    run_pulls()

    assert count_days(dealer) == 730


def test_new_instagram_account_is_backfilled_for_90_days(dealer, instagram_account, run_pulls):
    run_pulls()

    assert count_days(dealer) == 90


def test_page_value_is_stored_under_the_measured_day(dealer, page, run_pulls):
    run_pulls()

    expected = generate_account_day(page.external_id, YESTERDAY)
    assert get_day(dealer, YESTERDAY).reach == expected["reach"]


def test_day_pulled_twice_holds_the_revised_value(dealer, page, run_pulls):
    run_pulls()

    run_pulls(days=1)

    assert get_day(dealer, TODAY).reach == generate_account_day(page.external_id, TODAY)["reach"]


def test_rejected_metric_is_null_and_the_others_update(dealer, page, fake_meta, run_pulls):
    fake_meta.add_object("removed_metric", "insights", {"name": "page_media_view"})

    run_pulls()

    day = get_day(dealer, YESTERDAY)
    expected = generate_account_day(page.external_id, YESTERDAY)
    assert (day.reach, day.engagements) == (expected["reach"], expected["engagements"])
    assert day.impressions is None


def test_account_is_read_once_an_hour(page, fake_meta, run_pulls):
    run_pulls()
    fake_meta.calls.clear()

    for _ in range(8):
        run_pulls(minutes=15)

    assert len(fake_meta.calls) == 2


def test_changed_external_id_replaces_the_history(dealer, page, run_pulls):
    run_pulls()
    page.external_id = "10777"

    run_pulls()

    old_day = date(2026, 2, 1)
    assert get_day(dealer, old_day).reach == generate_account_day("10777", old_day)["reach"]


def test_reconnected_account_counts_no_day_twice(dealer, page, run_pulls):
    run_pulls()
    expected_reach = get_day(dealer, YESTERDAY).reach
    db.session.delete(page)
    db.session.commit()
    create_social_account(dealer, Platform.FACEBOOK)

    run_pulls()

    assert get_day(dealer, YESTERDAY).reach == expected_reach


def test_backfill_resumes_at_a_failed_window(dealer, page, fake_meta, run_pulls):
    fake_meta.faults.append(Fault(skip_count=3, error={"code": 2}))
    run_pulls()
    assert count_days(dealer) < 730

    run_pulls(minutes=15)

    assert count_days(dealer) == 730


def test_rate_limit_of_one_dealer_delays_no_other(region, page, fake_meta, run_pulls):
    other_dealer = create_dealer(region, name="Gebze Plaza")
    create_social_account(other_dealer, Platform.FACEBOOK)
    fake_meta.faults.append(
        Fault(node_id=page.external_id, remaining_count=None, error={"code": 80001})
    )

    run_pulls()

    assert (count_days(page.dealer), count_days(other_dealer)) == (0, 730)


def test_usage_header_stops_calls_until_access_returns(instagram_account, fake_meta, run_pulls):
    usage = {"17": [{"call_count": 100, "estimated_time_to_regain_access": 50}]}
    headers = {"X-Business-Use-Case-Usage": json.dumps(usage)}
    fake_meta.faults.append(Fault(error={"code": 80002}, headers=headers))

    run_pulls()
    run_pulls(minutes=45)
    call_count_during_backoff = len(fake_meta.calls)
    run_pulls(minutes=5)

    assert call_count_during_backoff == 50
    assert count_days(instagram_account.dealer) == 90


def test_token_error_marks_the_account(page, fake_meta, run_pulls):
    fake_meta.invalid_tokens[page.access_token] = 463

    run_pulls()

    assert page.status == AccountStatus.EXPIRED


def test_archived_dealer_is_not_pulled(dealer, page, fake_meta, run_pulls):
    dealer.archived_at = get_current_time()

    run_pulls()

    assert fake_meta.calls == []


def test_lost_task_runs_again_after_its_lease(dealer, page, queued_tasks, run_pulls):
    celery.tasks["metrics.dispatch_pulls"]()
    queued_tasks.clear()
    run_pulls(minutes=5)
    assert count_days(dealer) == 0

    run_pulls(minutes=5)

    assert count_days(dealer) == 730
