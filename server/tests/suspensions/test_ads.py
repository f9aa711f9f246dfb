from uuid import uuid4

import pytest

from tests.factories.ads import create_ad
from tests.factories.organizations import create_dealer, create_region
from vitrin.ads.models import AdState


@pytest.fixture
def suspend_organization(admin_client):
    def post_suspension():
        admin_client.post("/suspensions", json={"id": uuid4(), "regionIds": None, "reason": "Sel"})
        return admin_client.get("/suspensions/active").json["items"][0]["id"]

    return post_suspension


def test_suspension_pauses_a_running_ad(suspend_organization, dealer):
    ad = create_ad(dealer)

    suspend_organization()

    assert ad.state == AdState.PAUSED


def test_resume_restarts_only_the_ads_that_it_paused(admin_client, suspend_organization, dealer):
    ads = [create_ad(dealer), create_ad(dealer, state=AdState.PAUSED)]

    admin_client.post(f"/suspensions/{suspend_organization()}/resume")

    assert [ad.state for ad in ads] == [AdState.ACTIVE, AdState.PAUSED]


def test_ad_stays_paused_under_a_regional_suspension(admin_client, suspend_organization, dealer):
    ad = create_ad(dealer)
    request = {"id": uuid4(), "regionIds": [dealer.region_id], "reason": "Sel"}
    admin_client.post("/suspensions", json=request)

    admin_client.post(f"/suspensions/{suspend_organization()}/resume")

    assert ad.state == AdState.PAUSED


def test_progress_counts_only_ads_in_scope(manager_client, suspend_organization, dealer):
    create_ad(dealer)
    create_ad(create_dealer(create_region(dealer.organization, name="Ege")))
    suspend_organization()

    progress = manager_client.get("/suspensions/ad-progress").json

    assert (progress["pausedCount"], progress["totalCount"]) == (0, 1)
