from decimal import Decimal

import pytest
from sqlalchemy import func, select

from dev.fake_meta.faults import Fault
from tests.factories.ads import create_ad
from tests.factories.records import save_record
from vitrin.ads.commitments import get_commitment
from vitrin.ads.lifecycle import end_dealer_ads, has_open_ads, lock_ads
from vitrin.ads.models import AdCampaign, AdProblemCode, AdState
from vitrin.ads.review import apply_decision
from vitrin.ads.suspension import get_pause_progress, sync_suspended_ads
from vitrin.approvals.models import Decision
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.metrics.models import MetricSnapshot
from vitrin.notifications.models import Notification
from vitrin.organizations.models import Dealer
from vitrin.suspensions.models import Suspension


def get_campaign_status(fake_meta, ad):
    return fake_meta.objects[ad.external_campaign_id].fields["status"]


def get_meta_budget(fake_meta, ad):
    return Decimal(fake_meta.objects[ad.external_ad_set_id].fields["lifetime_budget"]) / 100


def patch_budget(client, ad, daily_budget):
    return client.patch(f"/ads/{ad.id}", json={"version": ad.version, "dailyBudget": daily_budget})


def decide(ad, decision):
    apply_decision(lock_ads(AdCampaign.id == ad.id)[0], decision, "Bütçe yüksek.")
    db.session.commit()


def count_notifications(code):
    return db.session.scalar(select(func.count()).where(Notification.code == code))


def suspend(organization):
    suspension = save_record(Suspension, {"organization_id": organization.id, "reason": "Yas"}, {})
    sync_suspended_ads(organization.id)
    return suspension


def lift_suspension(suspension):
    suspension.resumed_at = get_current_time()
    sync_suspended_ads(suspension.organization_id)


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

    decide(submit_ad(), Decision.REJECTED)

    assert get_commitment(advertiser).committed == 0


def test_late_approval_keeps_the_daily_budget(advertiser, submit_ad, sync_ads, fake_meta):
    advertiser.requires_approval = True
    ad = submit_ad()
    sync_ads(days=2)

    decide(ad, Decision.APPROVED)
    sync_ads()

    assert (ad.state, get_meta_budget(fake_meta, ad)) == (AdState.ACTIVE, 800)


def test_new_total_is_the_spend_plus_the_remaining_days(
    launch_ad, sync_ads, dealer_client, fake_meta
):
    ad = launch_ad()
    sync_ads(days=2)

    patch_budget(dealer_client, ad, "200")
    sync_ads()

    assert get_meta_budget(fake_meta, ad) == ad.total_budget == ad.spend + 1600


def test_increase_over_the_cap_is_refused(launch_ad, dealer_client):
    response = patch_budget(dealer_client, launch_ad(), "600")

    assert response.json["fieldErrors"][0]["code"] == "monthly_cap_exceeded"


@pytest.mark.parametrize(("decision", "expected"), [("approved", 2000), ("rejected", 1000)])
def test_increase_is_reserved_and_waits_for_the_decision(
    decision, expected, advertiser, launch_ad, sync_ads, dealer_client, fake_meta
):
    ad = launch_ad()
    advertiser.requires_approval = True
    patch_budget(dealer_client, ad, "200")
    sync_ads()
    assert get_meta_budget(fake_meta, ad) == 1000
    assert round(get_commitment(advertiser).committed) == 2000

    decide(ad, Decision(decision))
    sync_ads()

    assert round(get_meta_budget(fake_meta, ad)) == expected
    assert round(get_commitment(advertiser).committed) == expected


def test_decrease_is_released_only_when_meta_has_it(advertiser, launch_ad, sync_ads, dealer_client):
    patch_budget(dealer_client, launch_ad(), "50")
    assert get_commitment(advertiser).committed == 1000

    sync_ads()

    assert round(get_commitment(advertiser).committed) == 500


def test_refused_decrease_restores_the_total(launch_ad, sync_ads, dealer_client):
    ad = launch_ad(dailyBudget="400")
    sync_ads(days=9)

    patch_budget(dealer_client, ad, "50")
    sync_ads()

    assert (ad.total_budget, ad.problem_code) == (4000, AdProblemCode.BUDGET_REFUSED)


def test_stale_budget_edit_is_a_conflict(launch_ad, dealer_client):
    response = dealer_client.patch(f"/ads/{launch_ad().id}", json={"version": 1, "dailyBudget": 60})

    assert response.json["code"] == "stale_version"


def test_each_performance_notification_is_sent_once(launch_ad, sync_ads):
    launch_ad(dailyBudget="460")

    for _ in range(12):
        sync_ads(days=1)

    codes = ("ad_started", "ad_half_spent", "ad_fully_spent", "cap_nearly_reached")
    assert [count_notifications(code) for code in codes] == [1, 1, 1, 1]


def test_suspension_pauses_running_ads(organization, launch_ad, sync_ads, fake_meta):
    ad = launch_ad()

    suspend(organization)
    sync_ads()

    progress = get_pause_progress(Dealer.organization_id == organization.id)
    assert (get_campaign_status(fake_meta, ad), progress.paused_count) == ("PAUSED", 1)


def test_failed_pause_appears_in_the_suspension_progress(
    organization, launch_ad, sync_ads, fake_meta
):
    ad = launch_ad()
    fake_meta.faults.append(Fault(method="POST", error={"code": 200, "message": "No access"}))

    suspend(organization)
    sync_ads()

    [failure] = get_pause_progress(Dealer.organization_id == organization.id).failures
    assert (failure.ad_id, failure.message) == (ad.id, "No access")


def test_lifting_a_suspension_restarts_only_the_ads_that_it_paused(
    organization, launch_ad, sync_ads, dealer_client, fake_meta
):
    ads = [launch_ad(), launch_ad()]
    dealer_client.post(f"/ads/{ads[1].id}/pause")
    suspension = suspend(organization)
    sync_ads()

    lift_suspension(suspension)
    sync_ads()

    assert [get_campaign_status(fake_meta, ad) for ad in ads] == ["ACTIVE", "PAUSED"]


def test_submitted_ad_waits_for_the_end_of_a_suspension(
    organization, submit_ad, sync_ads, fake_meta
):
    ad = submit_ad()
    suspension = suspend(organization)
    sync_ads(hours=1)
    assert fake_meta.calls == []

    lift_suspension(suspension)
    sync_ads()

    assert ad.state == AdState.ACTIVE


def test_ad_cannot_be_resumed_during_a_suspension(organization, launch_ad, dealer_client):
    ad = launch_ad()
    suspend(organization)

    assert dealer_client.post(f"/ads/{ad.id}/resume").json["code"] == "ads_suspended"


def test_list_shows_one_group_within_the_scope(dealer, foreign_dealer, manager_client):
    running_ad = create_ad(dealer)
    create_ad(dealer, state=AdState.PENDING)
    create_ad(foreign_dealer)

    items = manager_client.get("/ads?group=running").json["items"]

    assert [item["id"] for item in items] == [str(running_ad.id)]
