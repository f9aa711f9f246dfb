from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from vitrin.approvals.models import Approval, Decision
from vitrin.content.models import ContentItem
from vitrin.content.summaries import build_notification_params
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import register_task
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.scope import build_overseer_condition

REMINDER_PERIOD = timedelta(hours=2)
MAX_REMINDERS_PER_RUN = 500


@register_task("approvals.remind_reviewers", interval=timedelta(minutes=1))
def remind_reviewers() -> None:
    now = get_current_time()
    rows = db.session.execute(
        select(Approval, ContentItem)
        .join(ContentItem, ContentItem.id == Approval.subject_id)
        .where(
            Approval.decision == Decision.PENDING,
            ~Approval.is_reminded,
            ContentItem.scheduled_at.between(now, now + REMINDER_PERIOD),
        )
        .options(joinedload(ContentItem.dealer, innerjoin=True))
        .order_by(Approval.due_at)
        .limit(MAX_REMINDERS_PER_RUN)
        .with_for_update(of=Approval, skip_locked=True, key_share=True)
    ).all()
    for approval, item in rows:
        approval.is_reminded = True
        notify_users(
            build_overseer_condition(item.dealer),
            NotificationCode.CONTENT_DUE_SOON,
            item.id,
            build_notification_params(item),
        )
