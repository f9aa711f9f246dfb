from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.notifications import service
from vitrin.notifications.schemas import (
    InboxPageQuery,
    InboxQuery,
    NotificationPage,
    NotificationPreferences,
    NotificationUpdate,
    PreferenceUpdate,
    UnreadCount,
)

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@endpoint(Resource.NOTIFICATIONS)
def list_notifications(query: InboxPageQuery) -> NotificationPage:
    return service.list_notifications(get_current_user(), query)


@blueprint.get("/notifications/unread-count")
@endpoint(Resource.NOTIFICATIONS)
def get_unread_count(query: InboxQuery) -> UnreadCount:
    return UnreadCount(count=service.count_unread(get_current_user(), query))


@blueprint.patch("/notifications/<uuid:notification_id>")
@endpoint(Resource.NOTIFICATIONS)
def update_notification(notification_id: UUID, json: NotificationUpdate) -> None:
    service.set_read(get_current_user(), notification_id, json.read)


@blueprint.post("/notifications/read-all")
@endpoint(Resource.NOTIFICATIONS)
def mark_all_notifications_read(query: InboxQuery) -> None:
    service.mark_all_read(get_current_user(), query)


@blueprint.get("/me/notification-preferences")
@endpoint(Resource.PROFILE)
def get_notification_preferences() -> NotificationPreferences:
    return service.get_preferences(get_current_user())


@blueprint.patch("/me/notification-preferences")
@endpoint(Resource.PROFILE)
def update_notification_preference(json: PreferenceUpdate) -> NotificationPreferences:
    user = get_current_user()
    service.update_preference(user, json)
    return service.get_preferences(user)
