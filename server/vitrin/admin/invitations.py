from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import and_, update

from vitrin.admin.models import Invitation, InvitationStatus
from vitrin.core.bulk import insert_rows
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ServiceUnavailableError
from vitrin.core.jobs import enqueue_after_commit
from vitrin.core.leases import claim_due_records
from vitrin.core.mail import send_mail
from vitrin.core.resources import Resource
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import Language, Role, User

SEND_TASK_NAME = "admin.send_invitations"
BATCH_SIZE = 100
LEASE_DURATION = timedelta(minutes=5)
# Doubles with each attempt, so the last one is about 17 hours after the first.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 11

MAIL_TEXTS = {
    Language.ENGLISH: (
        "{organization} has invited you to Vitrin",
        "Hello {name},\n\n"
        "You now have a Vitrin account for {workplace}. Vitrin is the app in which the dealers of "
        "{organization} publish to Instagram and Facebook and run their ads.\n\n"
        "1. Install Vitrin from the App Store or Google Play.\n"
        "2. Enter this email address: {email}\n"
        "3. Enter the code that we send you. You do not need a password.",
    ),
    Language.TURKISH: (
        "{organization} sizi Vitrin'e davet ediyor",
        "Merhaba {name},\n\n"
        "{workplace} için Vitrin hesabınız hazır. {organization} bayileri, Instagram ve Facebook "
        "paylaşımlarını ve reklamlarını Vitrin'den yönetiyor.\n\n"
        "1. Vitrin'i App Store veya Google Play'den indirin.\n"
        "2. Bu e-posta adresini girin: {email}\n"
        "3. Size göndereceğimiz kodu yazın. Şifreye gerek yok.",
    ),
}


def queue_invitations(user_ids: Sequence[UUID]) -> None:
    if user_ids:
        now = get_current_time()
        rows = [{"id": uuid4(), "user_id": user_id, "next_attempt_at": now} for user_id in user_ids]
        insert_rows(Invitation, rows)
        enqueue_after_commit(SEND_TASK_NAME)


def send_invitation(user: User) -> None:
    values = {
        "name": user.name,
        "email": user.email,
        "organization": user.organization.name,
        "workplace": (user.dealer or user.organization).name,
    }
    # No transaction stays open during the SMTP call.
    db.session.commit()
    subject, body = MAIL_TEXTS[user.language]
    send_mail(user.email, subject.format(**values), body.format(**values))


def attempt_invitation(invitation: Invitation) -> None:
    attempt_count = invitation.lease_number
    status, next_attempt_at = InvitationStatus.SENT, None
    try:
        send_invitation(invitation.user)
    except ServiceUnavailableError:
        status = InvitationStatus.FAILED
        if attempt_count < MAX_ATTEMPT_COUNT:
            status = InvitationStatus.PENDING
            next_attempt_at = get_current_time() + FIRST_RETRY_DELAY * 2 ** (attempt_count - 1)
    # A statement tolerates an invitation that was deleted during the SMTP call.
    db.session.execute(
        update(Invitation)
        .where(Invitation.id == invitation.id)
        .values(status=status, next_attempt_at=next_attempt_at)
    )
    db.session.commit()


def send_due_invitations() -> None:
    organization_ids = set()
    has_active_user = Invitation.user.has(User.active)
    for _ in range(BATCH_SIZE):
        invitations = claim_due_records(Invitation, LEASE_DURATION, has_active_user)
        if not invitations:
            break
        organization_ids.add(invitations[0].user.organization_id)
        attempt_invitation(invitations[0])
    else:
        enqueue_after_commit(SEND_TASK_NAME)
    admins = and_(User.organization_id.in_(organization_ids), User.role == Role.HQ_ADMIN)
    emit_change(admins, Resource.ORGANIZATION)
