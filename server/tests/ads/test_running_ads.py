from sqlalchemy import func, select

from dev.fake_meta.faults import Fault
from tests.factories.ads import create_ad, decide_ad
from tests.factories.meta_ads import get_campaign_status, get_meta_budget
from vitrin.ads.commitments import get_commitment
from vitrin.ads.lifecycle import end_dealer_ads, has_open_ads
from vitrin.ads.models import AdProblemCode, AdState
from vitrin.approvals.models import Decision
from vitrin.core.database import db
from vitrin.metrics.models import MetricSnapshot
from vitrin.notifications.models import Notification


def count_notifications(code):
    return db.session.scalar(select(func.count()).where(Notification.code == code))


def test_pause_and_resume_reach_meta(launch_ad, sync_ads, dealer_client, fake_meta):
    ad, statuses = launch_ad(), []

    for action in ("pause", "resume"):
        dealer_client.post(f"/ads/{ad.id}/{action}")
        sync_ads()
        statuses.append(get_campaign_status(fake_meta, ad))

    assert statuses == ["PAUSED", "ACTIVE"]


def test_dealer_cannot_resume_an_ad_that_headquarters_paused(
    launch_ad, dealer_client, manager_client
):
    ad = launch_ad()
    manager_client.post(f"/ads/{ad.id}/pause")

    response = dealer_client.post(f"/ads/{ad.id}/resume")

    assert (response.status_code, response.json["code"]) == (409, "ad_paused_by_headquarters")


def test_paused_ad_that_meta_reports_active_is_paused_again(
    launch_ad, sync_ads, dealer_client, fake_meta
):
    ad = launch_ad()
    dealer_client.post(f"/ads/{ad.id}/pause")
    sync_ads()
    fake_meta.objects[ad.external_campaign_id].fields["status"] = "ACTIVE"

    sync_ads(minutes=15)
    sync_ads(minutes=1)

    assert get_campaign_status(fake_meta, ad) == "PAUSED"


def test_results_are_stored_once_per_day(launch_ad, sync_ads):
    ad = launch_ad()

    sync_ads(days=2)
    sync_ads(minutes=15)

    totals = select(func.count(), func.sum(MetricSnapshot.spend)).select_from(MetricSnapshot)
    assert tuple(db.session.execute(totals).one()) == (3, ad.spend)
    assert ad.spend > 200
    assert ad.reach > ad.clicks > 0


def test_ended_ad_releases_its_budget_after_the_final_spend(
    advertiser, launch_ad, sync_ads, dealer_client
):
    ad = launch_ad()
    sync_ads(days=2)

    dealer_client.post(f"/ads/{ad.id}/end")
    sync_ads()
    assert get_commitment(advertiser).committed == 1000
    sync_ads(minutes=30)

    assert 0 < get_commitment(advertiser).committed == ad.spend < 300


def test_ended_ad_stays_reserved_while_meta_cannot_be_reached(
    advertiser, launch_ad, sync_ads, fake_meta
):
    launch_ad()
    fake_meta.faults.append(Fault(status_code=503, remaining_count=None))

    end_dealer_ads(advertiser)
    sync_ads()
    sync_ads(hours=5)

    assert (get_commitment(advertiser).committed, has_open_ads(advertiser)) == (1000, True)


def test_ad_completes_after_its_end_date_and_then_needs_no_sync(launch_ad, sync_ads):
    ad = launch_ad(day_count=2)

    for hours in (48, 1, 96):
        sync_ads(hours=hours)

    assert (ad.state, ad.spend, ad.next_attempt_at) == (AdState.COMPLETED, 200, None)


def test_pending_ad_expires_after_its_end_date(advertiser, submit_ad, sync_ads):
    advertiser.requires_approval = True
    ad = submit_ad(day_count=1)

    sync_ads(days=1)

    assert (ad.problem_code, get_commitment(advertiser).committed) == (AdProblemCode.EXPIRED, 0)


def test_rejection_releases_the_budget(advertiser, submit_ad):
    advertiser.requires_approval = True

    decide_ad(submit_ad(), Decision.REJECTED)

    assert get_commitment(advertiser).committed == 0


def test_late_approval_keeps_the_daily_budget(advertiser, submit_ad, sync_ads, fake_meta):
    advertiser.requires_approval = True
    ad = submit_ad()
    sync_ads(days=2)

    decide_ad(ad, Decision.APPROVED)
    sync_ads()

    assert (ad.state, get_meta_budget(fake_meta, ad)) == (AdState.ACTIVE, 800)


def test_each_performance_notification_is_sent_once(launch_ad, sync_ads):
    launch_ad(dailyBudget="460")

    for _ in range(12):
        sync_ads(days=1)

    codes = ("ad_started", "ad_half_spent", "ad_fully_spent", "cap_nearly_reached")
    assert [count_notifications(code) for code in codes] == [1, 1, 1, 1]


def test_list_shows_one_group_within_the_scope(dealer, foreign_dealer, manager_client):
    running_ad = create_ad(dealer)
    create_ad(dealer, state=AdState.PENDING)
    create_ad(foreign_dealer)

    items = manager_client.get("/ads?group=running").json["items"]

    assert [item["id"] for item in items] == [str(running_ad.id)]
