"""Each cleanup task keeps a record until its lifetime ends, and deletes it then."""

from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.factories.notifications import create_notification
from vitrin.auth.models import AuthSession, SignInCode
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.notifications.models import Notification
from vitrin.passkeys.models import PasskeyChallenge
from vitrin.social_accounts.models import MetaLogin

MARGIN = timedelta(minutes=1)


@pytest.fixture
def expiring_records(dealer_client, dealer_user):
    dealer_client.post("/auth/challenge", json={"email": dealer_user.email})
    dealer_client.post("/auth/challenge", json={"method": "passkey"})
    dealer_client.post("/social-accounts/login")
    create_notification(dealer_user)


@pytest.mark.parametrize(
    ("task_name", "model", "lifetime"),
    [
        ("auth.delete_expired_credentials", SignInCode, timedelta(minutes=10)),
        ("auth.delete_expired_credentials", PasskeyChallenge, timedelta(minutes=5)),
        ("auth.delete_expired_credentials", AuthSession, timedelta(days=90)),
        ("social_accounts.delete_expired_logins", MetaLogin, timedelta(minutes=30)),
        ("notifications.delete_old", Notification, timedelta(days=365)),
    ],
)
def test_record_is_deleted_after_its_lifetime(
    task_name, model, lifetime, expiring_records, run_tasks, time_machine
):
    expires_at, counts = get_current_time() + lifetime, []

    for instant in (expires_at - MARGIN, expires_at + MARGIN):
        time_machine.move_to(instant)
        run_tasks(task_name)
        counts.append(db.session.scalar(select(func.count(model.id))))

    assert counts == [1, 0]
