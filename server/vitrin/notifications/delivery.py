from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from vitrin.core.database import db
from vitrin.core.schemas import Params
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.models import Notification, NotificationType
from vitrin.notifications.schemas import NotificationEvent
from vitrin.notifications.sockets import emit_to_users
from vitrin.organizations.models import User

APPROVAL_CODES = {
    NotificationCode.CONTENT_SUBMITTED,
    NotificationCode.CONTENT_DUE_SOON,
    NotificationCode.CONTENT_APPROVED,
    NotificationCode.CONTENT_APPROVED_LATE,
    NotificationCode.CONTENT_REJECTED,
    NotificationCode.AD_SUBMITTED,
    NotificationCode.AD_APPROVED,
    NotificationCode.AD_REJECTED,
}
PERFORMANCE_CODES = {
    NotificationCode.CONTENT_HIGH_REACH,
    NotificationCode.AD_HALF_SPENT,
    NotificationCode.AD_FULLY_SPENT,
    NotificationCode.CAP_NEARLY_REACHED,
    NotificationCode.LEAD_RECEIVED,
}


def get_notification_type(code: NotificationCode) -> NotificationType:
    if code in APPROVAL_CODES:
        return NotificationType.APPROVAL
    if code in PERFORMANCE_CODES:
        return NotificationType.PERFORMANCE
    return NotificationType.PUBLISHING


def notify_users(
    recipients: ColumnElement[bool],
    code: NotificationCode,
    subject_id: UUID,
    params: Params,
    *,
    deduplication_key: str | None = None,
) -> None:
    """Notify the active users that match `recipients` and have not muted the code's type.

    A user receives at most one notification per `code` and `deduplication_key`.
    """
    event = NotificationEvent(
        type=get_notification_type(code), code=code, subject_id=subject_id, params=params
    )
    is_enabled = User.muted_notification_types.all_() != event.type.value
    values = dict(event) | {
        "deduplication_key": deduplication_key and f"{code}:{deduplication_key}"
    }
    # INSERT ... SELECT has the same few parameters for one recipient as for a whole network.
    columns = Notification.__table__.columns
    rows = select(
        func.gen_random_uuid(),
        User.id,
        *(literal(value, columns[name].type) for name, value in values.items()),
    ).where(recipients, User.active, is_enabled)
    notified_ids = db.session.scalars(
        insert(Notification)
        .from_select(["id", "user_id", *values], rows)
        .on_conflict_do_nothing()
        .returning(Notification.user_id)
    ).all()
    if notified_ids:
        emit_to_users(User.id.in_(notified_ids), "notification", event)
