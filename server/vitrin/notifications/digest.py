"""Emails the notifications that a closed app did not receive."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ServiceUnavailableError
from vitrin.core.mail import send_mail
from vitrin.notifications import digest_texts
from vitrin.notifications.models import Notification
from vitrin.organizations.models import Language, User

UNREAD_DELAY = timedelta(minutes=10)
MAX_AGE = timedelta(days=2)
MAX_LINE_COUNT = 20


def select_due_notifications() -> Select[Notification]:
    now = get_current_time()
    return (
        select(Notification)
        .join(User)
        .where(
            ~Notification.read,
            Notification.emailed_at.is_(None),
            Notification.created_at.between(now - MAX_AGE, now - UNREAD_DELAY),
            Notification.code.in_(digest_texts.HEADLINE_PAIRS),
            User.active,
            User.muted_notification_types.all_() != Notification.type,
        )
    )


def list_due_user_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select_due_notifications().with_only_columns(User.id).distinct()
    ).all()


def format_line(notification: Notification, language: Language) -> str:
    values = (notification.params.get(name) for name in ("dealerName", "title", "comment"))
    details = " · ".join(" ".join(value.split()) for value in values if value)
    return f"- {digest_texts.get_headline(notification.code, language)}: {details}"


def format_body(notifications: Sequence[Notification], language: Language) -> str:
    lines = [format_line(notification, language) for notification in notifications[:MAX_LINE_COUNT]]
    if (overflow_count := len(notifications) - MAX_LINE_COUNT) > 0:
        lines.append(digest_texts.OVERFLOW_LINES[language].format(count=overflow_count))
    return "\n".join([*lines, "", digest_texts.FOOTERS[language]])


def commit_emailed_at(notifications: Sequence[Notification], emailed_at: datetime | None) -> None:
    for notification in notifications:
        notification.emailed_at = emailed_at
    db.session.commit()


def send_digest(user_id: UUID) -> None:
    """Commit the claim first, so that a slow SMTP server blocks no change to the inbox."""
    notifications = db.session.scalars(
        select_due_notifications()
        .where(User.id == user_id)
        .order_by(Notification.created_at.desc())
        .with_for_update(of=Notification, skip_locked=True)
    ).all()
    if not notifications:
        return
    user = db.session.get_one(User, user_id)
    body = format_body(notifications, user.language)
    commit_emailed_at(notifications, get_current_time())
    try:
        send_mail(user.email, digest_texts.SUBJECTS[user.language], body)
    except ServiceUnavailableError:
        commit_emailed_at(notifications, None)
        raise
