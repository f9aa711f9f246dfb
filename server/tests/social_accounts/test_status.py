from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.factories.content import create_content_item
from tests.factories.social_accounts import connect_accounts, create_meta_connection
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.meta.errors import parse_error
from vitrin.notifications.models import Notification
from vitrin.social_accounts.status import record_token_error

PASSWORD_CHANGED_ERROR = parse_error({"code": 190, "error_subcode": 460}, 400)


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [
        ({"code": 190, "error_subcode": 460}, "revoked"),
        ({"code": 190, "error_subcode": 463}, "expired"),
        ({"code": 4}, "connected"),
    ],
)
def test_meta_error_sets_the_status_of_every_account(dealer, dealer_client, error, expected_status):
    connect_accounts(dealer)

    record_token_error(dealer, parse_error(error, 400))

    body = dealer_client.get("/social-accounts").json
    assert {body["status"], *(account["status"] for account in body["accounts"])} == {
        expected_status
    }


def test_repeated_token_errors_notify_once(dealer, dealer_user):
    connect_accounts(dealer)

    record_token_error(dealer, PASSWORD_CHANGED_ERROR)
    record_token_error(dealer, PASSWORD_CHANGED_ERROR)

    notification = db.session.scalars(select(Notification)).one()
    assert (notification.user_id, notification.code) == (dealer_user.id, "reconnect_required")


def test_token_error_keeps_future_items_scheduled(dealer):
    connect_accounts(dealer)
    scheduled_at = get_current_time() + timedelta(days=3)
    item = create_content_item(dealer, state=ContentState.SCHEDULED, scheduled_at=scheduled_at)

    record_token_error(dealer, PASSWORD_CHANGED_ERROR)

    db.session.refresh(item)
    assert (item.state, item.scheduled_at) == (ContentState.SCHEDULED, scheduled_at)


@pytest.mark.parametrize(
    ("day_count", "expected_status"), [(8, "connected"), (7, "expiring"), (0, "expired")]
)
def test_status_follows_the_expiry_time(dealer, dealer_client, day_count, expected_status):
    create_meta_connection(dealer, token_expires_at=get_current_time() + timedelta(days=day_count))

    body = dealer_client.get("/social-accounts").json

    assert (body["status"], body["daysUntilExpiry"]) == (expected_status, day_count)


def test_manager_reads_the_status_of_a_dealer_without_accounts(dealer, manager_client):
    response = manager_client.get(f"/social-accounts?dealerId={dealer.id}")

    assert response.json["status"] == "not_connected"


def test_accounts_of_a_foreign_dealer_return_403(foreign_dealer, admin_client):
    assert admin_client.get(f"/social-accounts?dealerId={foreign_dealer.id}").status_code == 403
