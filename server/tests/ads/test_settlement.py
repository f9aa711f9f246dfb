"""Budget that Meta may have spent stays reserved, and budget that it cannot spend does not."""

import pytest

from dev.fake_meta.faults import Fault
from vitrin.ads.commitments import get_commitment
from vitrin.ads.lifecycle import has_open_ads
from vitrin.ads.models import AdState
from vitrin.core.clock import get_current_time


@pytest.fixture
def unreachable_ad(launch_ad, sync_ads, fake_meta):
    """An ad of 200 that ran on 10 and 11 January while Meta could not be reached."""
    ad = launch_ad(day_count=2)
    fake_meta.faults.append(Fault(status_code=503, remaining_count=None))
    sync_ads(days=1)
    sync_ads(days=1)
    return ad


def test_unread_spend_stays_committed_for_the_whole_month(advertiser, unreachable_ad, sync_ads):
    sync_ads(days=19)

    assert get_commitment(advertiser).committed == 200


def test_unread_spend_is_recorded_when_meta_is_reachable_again(unreachable_ad, sync_ads, fake_meta):
    sync_ads(days=10)
    sync_ads(days=9)

    fake_meta.faults.clear()
    sync_ads(days=1)

    assert (unreachable_ad.spend, unreachable_ad.settled_at) == (200, get_current_time())


def test_unreachable_ad_is_settled_a_week_after_its_last_month(unreachable_ad, sync_ads):
    sync_ads(days=27)

    assert unreachable_ad.state == AdState.COMPLETED
    assert unreachable_ad.settled_at == get_current_time()


@pytest.mark.parametrize(
    ("meta_status", "expected_is_open"), [("DELETED", False), ("ACTIVE", True)]
)
def test_refused_pause_stops_an_ad_only_if_meta_has_deleted_it(
    meta_status, expected_is_open, advertiser, launch_ad, sync_ads, dealer_client, fake_meta
):
    ad = launch_ad()
    fake_meta.objects[ad.external_campaign_id].fields["status"] = meta_status
    fake_meta.faults.append(Fault(method="POST", error={"code": 100}, remaining_count=None))

    dealer_client.post(f"/ads/{ad.id}/end")
    sync_ads()

    assert has_open_ads(advertiser) is expected_is_open
