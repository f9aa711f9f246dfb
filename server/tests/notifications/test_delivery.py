from uuid import uuid4

import pytest
from sqlalchemy import select

from vitrin.auth.models import AuthSession
from vitrin.core.database import db
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.notifications.models import Notification
from vitrin.notifications.sockets import accept_connection
from vitrin.organizations.models import User


def send_notification(user, **options):
    notify_users(User.id == user.id, NotificationCode.CONTENT_APPROVED, uuid4(), {}, **options)
    db.session.commit()


def list_recipient_ids():
    return db.session.scalars(select(Notification.user_id)).all()


def test_event_goes_only_to_sessions_of_the_recipient(
    dealer_client, manager_client, dealer_user, read_socket_events
):
    session_id = db.session.scalar(select(AuthSession.id).filter_by(user_id=dealer_user.id))

    send_notification(dealer_user)

    assert [event["room"] for event in read_socket_events()] == [[str(session_id)]]


def test_no_event_is_sent_after_sign_out(dealer_client, dealer_user, read_socket_events):
    dealer_client.post("/auth/signout")

    send_notification(dealer_user)

    assert read_socket_events() == []


@pytest.mark.parametrize("auth", [None, "token", {}, {"token": "not-a-token"}])
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert accept_connection(auth) is False


def test_muted_type_creates_no_notification(dealer_user):
    dealer_user.muted_notification_types = ["approval", "performance"]

    send_notification(dealer_user)

    assert list_recipient_ids() == []


def test_deduplication_key_notifies_once(dealer_user):
    send_notification(dealer_user, deduplication_key="first")
    send_notification(dealer_user, deduplication_key="first")

    assert list_recipient_ids() == [dealer_user.id]
