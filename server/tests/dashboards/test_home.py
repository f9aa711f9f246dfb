from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
import time_machine

from tests.factories.ads import create_ad
from tests.factories.content import create_content_item
from tests.factories.metrics import record_account_day
from vitrin.approvals.models import ApprovalSubjectType
from vitrin.approvals.queue import request_approval
from vitrin.content.models import ContentState

# Already 13 January in Istanbul.
NOW = datetime(2027, 1, 12, 22, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_time():
    with time_machine.travel(NOW):
        yield


@pytest.fixture
def get_home(dealer, dealer_client):
    return lambda: dealer_client.get(f"/dealers/{dealer.id}/home").json


def test_new_dealer_has_no_accounts_content_or_reach(get_home):
    home = get_home()

    assert home["accounts"]["status"] == "not_connected"
    assert (home["hasContent"], home["reach"]["total"]) == (False, None)


def test_reach_covers_seven_days_and_compares_with_the_previous_seven(dealer, get_home):
    for day, reach in ((6, 400), (7, 200), (13, 250)):
        record_account_day(dealer, date(2027, 1, day), reach=reach)

    reach = get_home()["reach"]

    assert reach["dailyValues"] == [200, None, None, None, None, None, 250]
    assert (reach["total"], reach["changePercentage"]) == (450, 12.5)


def test_budget_left_excludes_spent_and_reserved_amounts(dealer, get_home):
    create_ad(dealer, spend=Decimal(300))

    budget = get_home()["budget"]

    assert budget == {"cap": "5000.00", "spent": "300.00", "reserved": "700.00", "left": "4000.00"}


def test_today_is_the_dealers_local_day(dealer, get_home):
    for caption, day in (("Dün", 12), ("Bugün", 13)):
        scheduled_at = datetime(2027, 1, day, 9, tzinfo=UTC)
        create_content_item(
            dealer, caption=caption, state=ContentState.SCHEDULED, scheduled_at=scheduled_at
        )

    assert [item["title"] for item in get_home()["todayItems"]["items"]] == ["Bugün"]


def test_rejected_failed_and_late_approved_items_need_action(dealer, get_home):
    for state in ContentState:
        create_content_item(dealer, media=[], state=state)

    states = {item["state"] for item in get_home()["actionItems"]["items"]}

    assert states == {"rejected", "failed", "approved"}


def test_pending_count_includes_content_and_ads(dealer, get_home):
    request_approval(dealer, ApprovalSubjectType.CONTENT, create_content_item(dealer).id, NOW)
    request_approval(dealer, ApprovalSubjectType.AD, create_ad(dealer).id, NOW)

    assert get_home()["pendingCount"] == 2


def test_home_of_a_foreign_dealer_returns_403(foreign_dealer, admin_client):
    assert admin_client.get(f"/dealers/{foreign_dealer.id}/home").status_code == 403
