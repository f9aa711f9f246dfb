from uuid import UUID

from sqlalchemy import func, select, update

from vitrin.core.database import db
from vitrin.core.pagination import paginate
from vitrin.core.resources import Resource
from vitrin.notifications.models import Notification, NotificationType
from vitrin.notifications.schemas import (
    InboxNotification,
    InboxPageQuery,
    InboxQuery,
    NotificationPage,
    NotificationPreferences,
    PreferenceUpdate,
)
from vitrin.notifications.scope import build_inbox_condition
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import User
from vitrin.organizations.scope import get_in_scope

# The admin of a large network can have 100,000 unread notifications.
MAX_UNREAD_COUNT = 100


def list_notifications(user: User, query: InboxPageQuery) -> NotificationPage:
    sort_keys = [Notification.created_at, Notification.id]
    statement = select(Notification).where(build_inbox_condition(user, query))
    items, next_cursor = paginate(statement, query, sort_keys, descending=True)
    return NotificationPage(
        items=[InboxNotification.model_validate(item) for item in items], next_cursor=next_cursor
    )


def count_unread(user: User, query: InboxQuery) -> int:
    unread = (
        select(Notification.id)
        .where(build_inbox_condition(user, query), ~Notification.read)
        .limit(MAX_UNREAD_COUNT)
    )
    return db.session.scalars(select(func.count()).select_from(unread.subquery())).one()


def set_read(user: User, notification_id: UUID, read: bool) -> None:
    statement = select(Notification).where(Notification.user_id == user.id)
    get_in_scope(Notification, notification_id, statement).read = read
    emit_change(User.id == user.id, Resource.NOTIFICATIONS)


def mark_all_read(user: User, query: InboxQuery) -> None:
    db.session.execute(
        update(Notification)
        .where(build_inbox_condition(user, query), ~Notification.read)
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
