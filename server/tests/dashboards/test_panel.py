from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine
from sqlalchemy import event

from tests.factories.ads import create_ad
from tests.factories.metrics import create_published_item, record_account_day
from tests.factories.organizations import create_dealer, create_region
from tests.factories.social_accounts import create_meta_connection
from vitrin.approvals.models import ApprovalSubjectType
from vitrin.approvals.queue import request_approval
from vitrin.core.database import db
from vitrin.dashboards.schemas import PanelSort
from vitrin.social_accounts.models import AccountStatus

WEDNESDAY = datetime(2027, 1, 13, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_time():
    with time_machine.travel(WEDNESDAY):
        yield


def create_active_dealer(region, name, figure=1, status=AccountStatus.CONNECTED, **overrides):
    """Reach, spend, posts and pending approvals are all proportional to `figure`."""
    dealer = create_dealer(region, name=name, **overrides)
    create_meta_connection(dealer, status=status)
    record_account_day(dealer, WEDNESDAY.date(), reach=figure * 1000)
    create_ad(dealer, spend=Decimal("100.25") * figure)
    for _ in range(figure):
        item = create_published_item(dealer)
        request_approval(dealer, ApprovalSubjectType.CONTENT, item.id, WEDNESDAY)
    return dealer


def list_names(client, **query):
    """Follow the cursor with one dealer a page."""
    page = client.get("/panel/dealers", query_string=query | {"limit": 1}).json
    names = [dealer["name"] for dealer in page["items"]]
    if page["nextCursor"]:
        names += list_names(client, **query | {"cursor": page["nextCursor"]})
    return names


def count_queries(client, path):
    db.session.commit()
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    assert client.get(path).status_code == 200
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_totals_sum_only_the_managers_regions(organization, region, manager_client):
    create_active_dealer(region, "Kadıköy", 1)
    create_active_dealer(region, "Gebze", 2)
    create_active_dealer(create_region(organization, name="Ege"), "Bornova", 4)

    totals = manager_client.get("/panel/totals").json

    figures = [totals[name] for name in ("dealerCount", "reach", "spent", "pendingCount")]
    assert figures == [2, 3000, "300.75", 3]


def test_region_selector_narrows_an_admins_list(organization, dealer, admin_client):
    region = create_region(organization, name="Ege")
    create_dealer(region, name="Bornova")

    assert list_names(admin_client, regionId=region.id) == ["Bornova"]


def test_archived_dealer_is_not_listed(region, manager_client):
    create_dealer(region, archived_at=WEDNESDAY)

    assert list_names(manager_client) == []


def test_week_starts_on_monday_in_the_organizations_timezone(dealer, manager_client):
    monday_midnight = datetime(2027, 1, 10, 21, tzinfo=UTC)
    create_published_item(dealer, monday_midnight)
    create_published_item(dealer, monday_midnight - timedelta(minutes=1))

    assert manager_client.get("/panel/dealers").json["items"][0]["weekPostCount"] == 1


def test_names_sort_in_turkish_order(region, manager_client):
    for name in ("Zonguldak", "İzmir", "Ilgaz", "Çorlu"):
        create_dealer(region, name=name)

    assert list_names(manager_client) == ["Çorlu", "Ilgaz", "İzmir", "Zonguldak"]


def test_search_ignores_turkish_letters(region, dealer, manager_client):
    create_dealer(region, name="İzmir")

    assert list_names(manager_client, search="izmir") == ["İzmir"]


@pytest.mark.parametrize("sort", [sort for sort in PanelSort if sort != PanelSort.NAME])
def test_figures_sort_highest_first(region, manager_client, sort):
    create_dealer(region, name="Adana")
    for name, figure in (("Bursa", 1), ("Çorlu", 2), ("Denizli", 1)):
        create_active_dealer(region, name, figure)

    assert list_names(manager_client, sort=sort) == ["Çorlu", "Bursa", "Denizli", "Adana"]


@pytest.mark.parametrize(
    ("name", "count_key", "expected_names"),
    [
        ("disconnected", "disconnectedCount", ["Expired", "New"]),
        ("inactive", "inactiveCount", ["New"]),
        ("near_cap", "nearCapCount", ["Spending"]),
    ],
)
def test_filter_lists_the_dealers_that_it_counts(
    region, manager_client, name, count_key, expected_names
):
    create_active_dealer(region, "Healthy")
    create_active_dealer(region, "Expired", status=AccountStatus.EXPIRED)
    create_active_dealer(region, "Spending", monthly_ad_cap=Decimal(1100))
    create_published_item(create_dealer(region, name="New"), WEDNESDAY - timedelta(days=8))

    assert list_names(manager_client, filter=name) == expected_names
    assert manager_client.get("/panel/totals").json[count_key] == len(expected_names)


@pytest.mark.parametrize("path", ["/panel/totals", "/panel/dealers", "/dealers/{}/home"])
def test_query_count_does_not_grow_with_the_data(region, manager_client, path):
    dealer = create_active_dealer(region, "First")
    path = path.format(dealer.id)
    initial_count = count_queries(manager_client, path)

    for index in range(5):
        create_active_dealer(region, f"Dealer {index}")
        create_published_item(dealer)

    assert count_queries(manager_client, path) == initial_count


def test_dealer_user_cannot_open_the_panel(dealer_client):
    assert dealer_client.get("/panel/dealers").status_code == 403
