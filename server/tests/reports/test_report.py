from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from tests.factories.metrics import (
    create_published_item,
    record_account_day,
    record_ad_day,
    record_post_metrics,
)
from tests.factories.organizations import create_dealer, create_region
from vitrin.core.clock import get_current_time

DAY = date(2026, 3, 14)
NOON = datetime(2026, 3, 14, 12, tzinfo=UTC)
MARCH = {"startDate": "2026-03-01", "endDate": "2026-03-31"}


def get_json(client, path="/reports", **query):
    return client.get(path, query_string=MARCH | query).json


def list_ranked_names(client, **query):
    return [entry["name"] for entry in get_json(client, "/reports/ranking", **query)["items"]]


def create_post(dealer, caption, published_at=NOON, **values):
    item = create_published_item(dealer, published_at, caption=caption)
    record_post_metrics(item.publications[0], **values)


def test_rate_is_computed_from_sums(dealer, dealer_client):
    record_account_day(dealer, DAY, reach=100, engagements=50)
    record_account_day(dealer, date(2026, 3, 15), reach=900, engagements=0)

    assert get_json(dealer_client)["totals"]["engagementRate"] == 5


def test_post_reach_is_not_added_to_the_totals(dealer, dealer_client):
    record_account_day(dealer, DAY, reach=100)
    create_post(dealer, "SUV", reach=70, day=DAY)

    assert get_json(dealer_client)["totals"]["reach"] == 100


def test_changes_compare_with_the_previous_period(dealer, dealer_client):
    for day, reach, spend in ((date(2026, 2, 10), 1000, 200), (DAY, 1250, 150)):
        record_account_day(dealer, day, reach=reach, engagements=50)
        record_ad_day(dealer, day, spend=Decimal(spend))

    assert get_json(dealer_client)["changes"] == {"reach": 25, "engagementRate": -1, "spend": -25}


def test_monthly_points_exclude_days_outside_the_range(dealer, dealer_client):
    for day in (date(2026, 1, 9), date(2026, 1, 10), DAY, date(2026, 5, 20), date(2026, 5, 21)):
        record_account_day(dealer, day, reach=10)

    report = get_json(dealer_client, startDate="2026-01-10", endDate="2026-05-20")

    assert [point["current"]["reach"] for point in report["points"]] == [10, None, 10, None, 10]


def test_weekly_points_group_seven_days(dealer, dealer_client):
    for day in (1, 7, 8):
        record_account_day(dealer, date(2026, 3, day), reach=10)

    points = get_json(dealer_client, bucket="week")["points"]

    assert [point["current"]["reach"] for point in points] == [20, 10, None, None, None]


def test_preset_ends_on_the_dealers_local_date(time_machine, sign_in, dealer_user):
    time_machine.move_to(datetime(2027, 1, 11, 22, tzinfo=UTC))

    period = sign_in(dealer_user).get("/reports?preset=7d").json["period"]

    assert period == {"startDate": "2027-01-06", "endDate": "2027-01-12"}


def test_period_without_data_has_no_activity(dealer_client):
    report = get_json(dealer_client)

    assert (report["hasActivity"], report["totals"]["reach"]) == (False, None)


@pytest.mark.parametrize(
    ("end_date", "expected_code"),
    [("2026-02-28", "report_range_reversed"), ("2028-03-01", "report_range_too_long")],
)
def test_invalid_range_is_a_field_error(dealer_client, end_date, expected_code):
    [error] = get_json(dealer_client, endDate=end_date)["fieldErrors"]

    assert (error["field"], error["code"]) == ("endDate", expected_code)


def test_range_of_exactly_24_months_is_accepted(dealer_client):
    assert len(get_json(dealer_client, endDate="2028-02-29")["points"]) == 24


def test_manager_totals_cover_only_their_region(dealer, foreign_dealer, manager_client):
    other_dealer = create_dealer(create_region(dealer.organization, name="Ege"))
    for owner in (dealer, create_dealer(dealer.region), other_dealer, foreign_dealer):
        record_account_day(owner, DAY, reach=100)

    assert get_json(manager_client)["totals"]["reach"] == 200


@pytest.mark.parametrize("path", ["/reports", "/reports/top-posts", "/reports/ranking"])
def test_dealer_outside_the_scope_returns_403(foreign_dealer, admin_client, path):
    assert get_json(admin_client, path, dealerId=foreign_dealer.id)["code"] == "forbidden"


def test_post_without_reach_has_no_rate(dealer, dealer_client):
    create_post(dealer, "SUV", reach=0, engagements=0)

    [post] = get_json(dealer_client)["topPosts"]

    assert (post["metrics"]["reach"], post["metrics"]["engagementRate"]) == (0, None)


def test_top_posts_page_through_the_period_by_reach(dealer, dealer_client):
    create_post(dealer, "Unknown", impressions=1)
    create_post(dealer, "Second", reach=10)
    create_post(dealer, "First", reach=20)
    create_post(dealer, "April in Istanbul", datetime(2026, 3, 31, 22, tzinfo=UTC), reach=99)

    first_page = get_json(dealer_client, "/reports/top-posts", limit=2)
    last_page = get_json(dealer_client, "/reports/top-posts", cursor=first_page["nextCursor"])

    titles = [post["content"]["title"] for post in first_page["items"] + last_page["items"]]
    assert titles == ["First", "Second", "Unknown"]


def test_archived_dealer_stays_in_periods_with_its_figures(region, admin_client):
    dealer = create_dealer(region, name="Eski Oto", archived_at=get_current_time())
    record_account_day(dealer, DAY, reach=100)

    assert get_json(admin_client)["totals"]["reach"] == 100
    assert list_ranked_names(admin_client) == ["Eski Oto"]
    assert list_ranked_names(admin_client, startDate="2026-03-20") == []


def test_region_ranking_adds_up_its_dealers(dealer, admin_client):
    for owner in (dealer, create_dealer(dealer.region)):
        record_account_day(owner, DAY, reach=100)

    [entry] = get_json(admin_client, "/reports/ranking", groupBy="region")["items"]

    assert (entry["name"], entry["dealerCount"], entry["totals"]["reach"]) == ("Marmara", 2, 200)


def test_ranking_by_rate_puts_dealers_without_reach_last(region, admin_client):
    for name, reach in (("Large", 1000), ("None", 0), ("Small", 100)):
        record_account_day(create_dealer(region, name=name), DAY, reach=reach, engagements=10)

    assert list_ranked_names(admin_client, sortBy="engagementRate") == ["Small", "Large", "None"]


def test_tied_dealers_page_in_turkish_order(region, admin_client):
    for name in ("Zonguldak", "İzmir", "Çorlu", "Ilgaz"):
        create_dealer(region, name=name)

    first_page = get_json(admin_client, "/reports/ranking", limit=2)

    assert [entry["name"] for entry in first_page["items"]] == ["Çorlu", "Ilgaz"]
    assert list_ranked_names(admin_client, cursor=first_page["nextCursor"]) == [
        "İzmir",
        "Zonguldak",
    ]
