from dev.fake_meta.faults import Fault
from tests.factories.meta_ads import get_campaign_status
from tests.factories.records import save_record
from vitrin.ads.models import AdState
from vitrin.ads.suspension import get_pause_progress, sync_suspended_ads
from vitrin.core.clock import get_current_time
from vitrin.organizations.models import Dealer
from vitrin.suspensions.models import Suspension


def suspend_organization(organization):
    suspension = save_record(Suspension, {"organization_id": organization.id, "reason": "Yas"}, {})
    sync_suspended_ads(organization.id)
    return suspension


def resume_publishing(suspension):
    suspension.resumed_at = get_current_time()
    sync_suspended_ads(suspension.organization_id)


def test_suspension_pauses_running_ads(organization, launch_ad, sync_ads, fake_meta):
    ad = launch_ad()

    suspend_organization(organization)
    sync_ads()

    progress = get_pause_progress(Dealer.organization_id == organization.id)
    assert (get_campaign_status(fake_meta, ad), progress.paused_count) == ("PAUSED", 1)


def test_failed_pause_appears_in_the_suspension_progress(
    organization, launch_ad, sync_ads, fake_meta
):
    ad = launch_ad()
    fake_meta.faults.append(Fault(method="POST", error={"code": 200, "message": "No access"}))

    suspend_organization(organization)
    sync_ads()

    [failure] = get_pause_progress(Dealer.organization_id == organization.id).failures
    assert (failure.ad_id, failure.message) == (ad.id, "No access")


def test_lifting_a_suspension_restarts_only_the_ads_that_it_paused(
    organization, launch_ad, sync_ads, dealer_client, fake_meta
):
    ads = [launch_ad(), launch_ad()]
    dealer_client.post(f"/ads/{ads[1].id}/pause")
    suspension = suspend_organization(organization)
    sync_ads()

    resume_publishing(suspension)
    sync_ads()

    assert [get_campaign_status(fake_meta, ad) for ad in ads] == ["ACTIVE", "PAUSED"]


def test_submitted_ad_waits_for_the_end_of_a_suspension(
    organization, submit_ad, sync_ads, fake_meta
):
    ad = submit_ad()
    suspension = suspend_organization(organization)
    sync_ads(hours=1)
    assert fake_meta.calls == []

    resume_publishing(suspension)
    sync_ads()

    assert ad.state == AdState.ACTIVE


def test_ad_cannot_be_resumed_during_a_suspension(organization, launch_ad, dealer_client):
    ad = launch_ad()
    suspend_organization(organization)

    assert dealer_client.post(f"/ads/{ad.id}/resume").json["code"] == "ads_suspended"
