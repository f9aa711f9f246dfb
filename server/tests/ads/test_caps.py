from datetime import UTC, date, datetime
from decimal import Decimal

import time_machine

from tests.factories.ads import create_ad
from tests.factories.organizations import create_dealer, create_region
from vitrin.ads.commitments import get_commitment
from vitrin.ads.models import AdState


def put_caps(client, amount, dealers):
    dealer_ids = dealers and [str(dealer.id) for dealer in dealers]
    return client.put("/budget-caps", json={"amount": amount, "dealerIds": dealer_ids})


def test_budget_shows_spent_reserved_and_left(dealer, dealer_client):
    create_ad(dealer, spend=Decimal(300))
    create_ad(dealer, spend=Decimal(200), state=AdState.COMPLETED)

    budget = dealer_client.get("/ads/budget").json

    assert (budget["spent"], budget["reserved"], budget["left"]) == ("500.00", "700.00", "3800.00")


def test_headquarters_budget_sums_only_dealers_in_scope(dealer, region, manager_client):
    create_dealer(region, monthly_ad_cap=Decimal(1000))
    create_dealer(create_region(region.organization))

    assert manager_client.get("/ads/budget").json["cap"] == "6000.00"


def test_month_follows_the_dealer_timezone(dealer):
    with time_machine.travel(datetime(2027, 1, 31, 21, 30, tzinfo=UTC)):
        assert get_commitment(dealer).month == date(2027, 2, 1)


def test_unspent_budget_is_reserved_in_every_month_that_the_ad_overlaps(dealer):
    create_ad(dealer, start_date=date(2027, 1, 28), end_date=date(2027, 2, 1), spend=Decimal(400))

    committed = [get_commitment(dealer, date(2027, month, 1)).committed for month in (1, 2, 3)]

    assert committed == [1000, 600, 0]


def test_cap_change_records_actor_and_previous_value(dealer, manager, manager_client):
    put_caps(manager_client, "7500.50", [dealer])

    [change] = manager_client.get(f"/budget-caps/{dealer.id}/changes").json["items"]

    assert (change["previousCap"], change["cap"]) == ("5000.00", "7500.50")
    assert change["actorName"] == manager.name


def test_cap_change_without_ids_reaches_every_dealer_in_scope(dealer, region, manager_client):
    dealers = [dealer, create_dealer(region), create_dealer(create_region(region.organization))]

    put_caps(manager_client, "9000", None)

    assert [entry.monthly_ad_cap for entry in dealers] == [9000, 9000, 5000]


def test_cap_change_with_a_foreign_dealer_changes_nothing(dealer, foreign_dealer, admin_client):
    response = put_caps(admin_client, "9000", [dealer, foreign_dealer])

    assert (response.status_code, dealer.monthly_ad_cap) == (403, 5000)


def test_dealer_cannot_change_its_cap(dealer, dealer_client):
    assert put_caps(dealer_client, "9000", [dealer]).status_code == 403


def test_cap_below_the_committed_amount_flags_the_dealer_and_stops_no_ad(dealer, manager_client):
    ad = create_ad(dealer)

    put_caps(manager_client, "500", [dealer])

    [row] = manager_client.get("/budget-caps").json["items"]
    assert (row["isOverCap"], row["left"], ad.state) == (True, "0.00", AdState.ACTIVE)
