from datetime import timedelta

import pytest
import time_machine
from pydantic import SecretStr
from sqlalchemy import select

from tests.factories.meta_login import log_in, select_accounts
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.settings import get_settings
from vitrin.notifications.models import Notification
from vitrin.social_accounts.models import MetaConnection, SocialAccount


@pytest.fixture
def connection(dealer_client):
    """A connection whose token is valid for 60 days."""
    select_accounts(dealer_client, log_in(dealer_client))
    return db.session.scalars(select(MetaConnection)).one()


@pytest.fixture
def check_on_day(run_tasks):
    def run_check(day_index):
        with time_machine.travel(get_current_time() + timedelta(days=day_index)):
            run_tasks("social_accounts.dispatch_token_checks")

    return run_check


def list_notifications():
    return db.session.execute(select(Notification.code, Notification.params)).all()


def test_valid_token_sends_no_notification(connection, check_on_day):
    check_on_day(52)

    assert (connection.status, list_notifications()) == ("connected", [])


def test_warning_is_sent_once_seven_days_before_expiry(connection, check_on_day):
    check_on_day(53)
    check_on_day(54)

    params = {"dealerName": "Kadıköy Otomotiv", "dayCount": 7}
    assert list_notifications() == [("account_expiring", params)]


def test_token_past_its_expiry_time_is_expired(connection, check_on_day):
    check_on_day(61)

    assert connection.status == "expired"


def test_password_change_with_40_days_left_asks_once_to_reconnect(
    connection, fake_meta, check_on_day
):
    fake_meta.invalid_tokens[connection.user_token] = 460

    check_on_day(20)
    check_on_day(21)

    assert connection.status == "revoked"
    assert [code for code, _ in list_notifications()] == ["reconnect_required"]


def test_lost_page_role_revokes_the_connection(connection, fake_meta, check_on_day):
    fake_meta.invalid_tokens[db.session.scalar(select(SocialAccount.access_token))] = 492

    check_on_day(1)

    assert connection.status == "revoked"


def test_permission_removed_after_the_login_is_recorded(connection, fake_meta, check_on_day):
    fake_meta.find_objects("login")[0].fields["permissions"].remove("leads_retrieval")

    check_on_day(1)

    assert connection.missing_permissions == ["leads_retrieval"]


def test_wrong_app_secret_revokes_no_connection(connection, check_on_day, monkeypatch):
    monkeypatch.setattr(get_settings(), "meta_app_secret", SecretStr("another-secret"))

    check_on_day(1)

    assert connection.status == "connected"
