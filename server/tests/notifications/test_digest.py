import pytest

from dev.ports import find_free_port
from tests.factories.notifications import create_notification
from vitrin.core.database import db
from vitrin.core.errors import ServiceUnavailableError
from vitrin.core.settings import get_settings
from vitrin.notifications import digest
from vitrin.notifications.codes import NotificationCode
from vitrin.organizations.models import Language

DIGEST_TASK = "notifications.dispatch_digests"


def test_unread_notifications_go_out_as_one_mail(dealer_user, run_tasks, mailbox):
    create_notification(dealer_user, age_minutes=12)
    create_notification(dealer_user, NotificationCode.CONTENT_FAILED, age_minutes=11)

    run_tasks(DIGEST_TASK)

    (mail,) = mailbox
    assert mail.body.splitlines()[:2] == [
        "- Could not be published: Kadıköy Otomotiv · Yeni SUV",
        "- Approved: Kadıköy Otomotiv · Yeni SUV",
    ]


def test_notification_is_emailed_once(dealer_user, run_tasks, mailbox):
    create_notification(dealer_user, age_minutes=11)

    run_tasks(DIGEST_TASK, DIGEST_TASK)

    assert len(mailbox) == 1


@pytest.mark.parametrize(
    "overrides",
    [
        {"age_minutes": 9},
        {"age_minutes": 11, "read": True},
        {"age_minutes": 11, "code": NotificationCode.CONTENT_PUBLISHED},
    ],
)
def test_recent_read_or_routine_notification_is_not_emailed(
    dealer_user, run_tasks, mailbox, overrides
):
    create_notification(dealer_user, **overrides)

    run_tasks(DIGEST_TASK)

    assert mailbox == []


def test_muted_type_is_not_emailed(dealer_user, run_tasks, mailbox):
    create_notification(dealer_user, age_minutes=11)
    dealer_user.muted_notification_types = ["approval"]

    run_tasks(DIGEST_TASK)

    assert mailbox == []


def test_digest_uses_the_language_of_the_user(dealer_user, run_tasks, mailbox):
    create_notification(dealer_user, age_minutes=11)
    dealer_user.language = Language.TURKISH

    run_tasks(DIGEST_TASK)

    assert mailbox[0].body.startswith("- Onaylandı")


def test_digest_is_sent_after_a_mail_outage(dealer_user, run_tasks, mailbox, monkeypatch):
    create_notification(dealer_user, age_minutes=11)
    monkeypatch.setattr(get_settings(), "mail_port", find_free_port())
    with pytest.raises(ServiceUnavailableError):
        run_tasks(DIGEST_TASK)
    monkeypatch.undo()

    run_tasks(DIGEST_TASK)

    assert len(mailbox) == 1


def test_no_transaction_is_open_during_the_smtp_call(dealer_user, run_tasks, monkeypatch):
    create_notification(dealer_user, age_minutes=11)
    transaction_states = []
    monkeypatch.setattr(
        digest, "send_mail", lambda *_: transaction_states.append(db.session().in_transaction())
    )

    run_tasks(DIGEST_TASK)

    assert transaction_states == [False]
