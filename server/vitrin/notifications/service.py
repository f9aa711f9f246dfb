from uuid import UUID

from sqlalchemy import Select, func, select, update

from vitrin.core.database import db
from vitrin.core.pagination import PageQuery, paginate
from vitrin.core.resources import Resource
from vitrin.notifications.models import Notification, NotificationType
from vitrin.notifications.schemas import (
    InboxNotification,
    NotificationPage,
    NotificationPreferences,
    PreferenceUpdate,
)
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import User
from vitrin.organizations.scope import get_in_scope


def select_notifications(user: User) -> Select[Notification]:
    return select(Notification).where(Notification.user_id == user.id)


def list_notifications(user: User, query: PageQuery) -> NotificationPage:
    sort_keys = [Notification.created_at, Notification.id]
    items, next_cursor = paginate(select_notifications(user), query, sort_keys, descending=True)
    return NotificationPage(
        items=[InboxNotification.model_validate(item) for item in items], next_cursor=next_cursor
    )


def count_unread(user: User) -> int:
    statement = select(func.count()).where(Notification.user_id == user.id, ~Notification.read)
    return db.session.scalars(statement).one()


def set_read(user: User, notification_id: UUID, read: bool) -> None:
    get_in_scope(Notification, notification_id, select_notifications(user)).read = read
    emit_change(User.id == user.id, Resource.NOTIFICATIONS)


def mark_all_read(user: User) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, ~Notification.read)
        .values(read=True)
    )
    emit_change(User.id == user.id, Resource.NOTIFICATIONS)


def get_preferences(user: User) -> NotificationPreferences:
    return NotificationPreferences.model_validate(
        {kind.value: kind not in user.muted_notification_types for kind in NotificationType}
    )


def update_preference(user: User, change: PreferenceUpdate) -> None:
    db.session.refresh(user, with_for_update={"key_share": True})
    other_types = [kind for kind in user.muted_notification_types if kind != change.type]
    user.muted_notification_types = other_types if change.enabled else [*other_types, change.type]
