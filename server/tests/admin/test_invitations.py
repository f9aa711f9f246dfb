from datetime import timedelta

import pytest
import time_machine

from dev.ports import find_free_port
from tests.factories.organizations import create_dealer_user
from vitrin.admin.invitations import (
    BATCH_SIZE,
    MAX_ATTEMPT_COUNT,
    SEND_TASK_NAME,
    queue_invitations,
)
from vitrin.core.clock import get_current_time
from vitrin.core.settings import get_settings
from vitrin.organizations.models import Language


@pytest.fixture
def mail_outage(app, monkeypatch):
    """Call `undo` on the result to end the outage."""
    monkeypatch.setattr(get_settings(), "mail_port", find_free_port())
    return monkeypatch


@pytest.mark.parametrize(
    ("language", "subject"),
    [
        (Language.TURKISH, "Anadolu Motor sizi Vitrin'e davet ediyor"),
        (Language.ENGLISH, "Anadolu Motor has invited you to Vitrin"),
    ],
)
def test_invitation_is_in_the_users_language(dealer, run_tasks, mailbox, language, subject):
    queue_invitations([create_dealer_user(dealer, language=language).id])

    run_tasks()

    assert [mail.subject for mail in mailbox] == [subject]


def test_each_invitation_is_sent_once_across_batches(dealer, run_tasks, mailbox):
    users = [create_dealer_user(dealer) for _ in range(BATCH_SIZE + 1)]
    queue_invitations([user.id for user in users])

    run_tasks(SEND_TASK_NAME)

    assert sorted(mail.recipient for mail in mailbox) == sorted(user.email for user in users)


def test_deactivated_user_is_not_invited(dealer, run_tasks, mailbox):
    queue_invitations([create_dealer_user(dealer, active=False).id])

    run_tasks()

    assert mailbox == []


def test_invitation_is_sent_after_an_outage(dealer_user, run_tasks, mailbox, mail_outage):
    queue_invitations([dealer_user.id])
    run_tasks()
    mail_outage.undo()

    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        run_tasks(SEND_TASK_NAME)

    assert [mail.recipient for mail in mailbox] == [dealer_user.email]


def test_invitation_fails_after_the_last_attempt(admin_client, dealer_user, run_tasks, mail_outage):
    queue_invitations([dealer_user.id])

    for day_count in range(MAX_ATTEMPT_COUNT):
        with time_machine.travel(get_current_time() + timedelta(days=day_count)):
            run_tasks(SEND_TASK_NAME)

    assert admin_client.get(f"/users/{dealer_user.id}").json["invitationStatus"] == "failed"


def test_admin_can_send_an_invitation_again(admin_client, dealer_user, run_tasks, mailbox):
    queue_invitations([dealer_user.id])
    run_tasks()

    admin_client.post(f"/users/{dealer_user.id}/invitation")
    run_tasks()

    assert [mail.recipient for mail in mailbox] == [dealer_user.email] * 2
