from datetime import UTC, datetime

import pytest

from tests.factories.ads import decide_ad
from tests.factories.meta_ads import get_meta_budget, sum_meta_spend_by_month
from vitrin.ads.commitments import get_commitment
from vitrin.ads.models import AdProblemCode
from vitrin.approvals.models import Decision


def patch_budget(client, ad, daily_budget):
    return client.patch(f"/ads/{ad.id}", json={"version": ad.version, "dailyBudget": daily_budget})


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

    decide_ad(ad, Decision(decision))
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


# The ad account's timezone can still be in January on 1 February.
@pytest.mark.parametrize(("february_day", "expected_status_code"), [(1, 422), (2, 200)])
def test_increase_need_not_fit_a_month_that_has_ended(
    february_day, expected_status_code, ad_clock, launch_ad, sync_ads, dealer_user, sign_in
):
    ad = launch_ad(day_count=25, dailyBudget="200")
    ad_clock.move_to(datetime(2027, 2, february_day, 9, tzinfo=UTC))
    sync_ads()

    body = {"version": ad.version, "dailyBudget": "500"}
    response = sign_in(dealer_user).patch(f"/ads/{ad.id}", json=body)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("account_timezone", ["Pacific/Honolulu", "Pacific/Auckland"])
def test_largest_increase_after_a_month_end_exceeds_neither_months_cap(
    account_timezone, ad_clock, launch_ad, sync_ads, dealer_client, configure_ad_account, fake_meta
):
    configure_ad_account(timezone=account_timezone)
    ad = launch_ad(day_count=25, dailyBudget="200")
    # Midnight on 2 February in Istanbul.
    ad_clock.move_to(datetime(2027, 2, 1, 21, tzinfo=UTC))
    sync_ads()
    quote = dealer_client.get(f"/ads/{ad.id}/budget-quote?dailyBudget=9000").json

    patch_budget(dealer_client, ad, quote["largestBudget"]["dailyBudget"])
    sync_ads()
    sync_ads(days=3)

    spend = sum_meta_spend_by_month(fake_meta)
    assert spend["2027-01"] < spend["2027-02"] <= ad.dealer.monthly_ad_cap * 100
