from datetime import datetime
from uuid import UUID

from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import Params, Schema
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.models import NotificationType


class NotificationEvent(Schema):
    type: NotificationType
    code: NotificationCode
    subject_id: UUID
    params: Params


class InboxNotification(NotificationEvent):
    id: UUID
    read: bool
    created_at: datetime


class InboxQuery(Schema):
    region_id: UUID | None = None


class InboxPageQuery(InboxQuery, PageQuery):
    pass


class NotificationPage(Schema):
    items: list[InboxNotification]
    next_cursor: str | None


class UnreadCount(Schema):
    count: int


class NotificationUpdate(Schema):
    read: bool


class NotificationPreferences(Schema):
    approval: bool
    publishing: bool
    performance: bool


class PreferenceUpdate(Schema):
    type: NotificationType
    enabled: bool
