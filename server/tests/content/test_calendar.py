from datetime import UTC, datetime

import pytest

from tests.factories.content import create_content_item
from tests.factories.organizations import create_dealer, create_region
from vitrin.content import calendar
from vitrin.content.models import ContentState

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
JANUARY_12 = {"startDate": "2027-01-12", "endDate": "2027-01-12"}


def create_dated_item(dealer, day=12, hour=9, **overrides):
    scheduled_at = datetime(2027, 1, day, hour, tzinfo=UTC)
    return create_content_item(dealer, media=[], scheduled_at=scheduled_at, **overrides)


def test_days_count_items_by_state(dealer, dealer_client):
    for state in (ContentState.SCHEDULED, ContentState.SCHEDULED, ContentState.PENDING):
        create_dated_item(dealer, state=state)

    days = dealer_client.get("/calendar", query_string=JANUARY).json["days"]

    states = [{"state": "pending", "count": 1}, {"state": "scheduled", "count": 2}]
    assert days == [{"date": "2027-01-12", "states": states}]


def test_one_instant_falls_on_each_dealers_own_day(region, dealer, manager_client):
    create_dated_item(dealer, hour=22)
    create_dated_item(create_dealer(region, timezone="America/New_York"), hour=22)

    days = manager_client.get("/calendar", query_string=JANUARY).json["days"]

    assert [day["date"] for day in days] == ["2027-01-12", "2027-01-13"]


def test_day_list_pages_through_the_local_day_in_time_order(dealer, dealer_client):
    late_item = create_dated_item(dealer, hour=20)
    early_item = create_dated_item(dealer, day=11, hour=21)
    create_dated_item(dealer, hour=21)

    first = dealer_client.get("/calendar/items", query_string=JANUARY_12 | {"limit": 1}).json
    cursor = {"cursor": first["nextCursor"]}
    second = dealer_client.get("/calendar/items", query_string=JANUARY_12 | cursor).json

    ids = [item["id"] for item in first["items"] + second["items"]]
    assert ids == [str(early_item.id), str(late_item.id)]


def test_manager_sees_only_their_regions(organization, dealer, foreign_dealer, manager_client):
    item = create_dated_item(dealer)
    create_dated_item(create_dealer(create_region(organization, name="Ege")))
    create_dated_item(foreign_dealer)

    items = manager_client.get("/calendar", query_string=JANUARY).json["items"]

    assert [entry["id"] for entry in items] == [str(item.id)]


def test_large_range_has_markers_without_items(dealer, dealer_client, monkeypatch):
    monkeypatch.setattr(calendar, "MAX_EMBEDDED_ITEM_COUNT", 1)
    create_dated_item(dealer, day=12)
    create_dated_item(dealer, day=13)

    body = dealer_client.get("/calendar", query_string=JANUARY).json

    assert (len(body["days"]), body["items"]) == (2, None)


@pytest.mark.parametrize("end_date", ["2026-12-31", "2027-02-12", "9999-12-31"])
def test_reversed_or_long_range_returns_422(dealer_client, end_date):
    response = dealer_client.get("/calendar", query_string=JANUARY | {"endDate": end_date})

    assert response.status_code == 422
