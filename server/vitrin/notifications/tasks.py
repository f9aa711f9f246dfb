from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import enqueue_after_commit, register_task
from vitrin.notifications import digest
from vitrin.notifications.models import Notification

RETENTION = timedelta(days=365)


@register_task("notifications.dispatch_digests", interval=timedelta(minutes=5))
def dispatch_digests() -> None:
    for user_id in digest.list_due_user_ids():
        enqueue_after_commit("notifications.send_digest", user_id)


@register_task("notifications.send_digest")
def send_digest(user_id: UUID) -> None:
    digest.send_digest(user_id)


@register_task("notifications.delete_old", interval=timedelta(hours=6))
def delete_old_notifications() -> None:
    cutoff = get_current_time() - RETENTION
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff))
