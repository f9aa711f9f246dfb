from datetime import timedelta
from uuid import uuid4

from tests.factories.records import save_record
from vitrin.core.clock import get_current_time
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import get_notification_type
from vitrin.notifications.models import Notification


def create_notification(user, code=NotificationCode.CONTENT_APPROVED, age_minutes=0, **overrides):
    defaults = {
        "user_id": user.id,
        "code": code,
        "type": get_notification_type(code),
        "subject_id": uuid4(),
        "params": {"title": "Yeni SUV", "dealerName": "Kadıköy Otomotiv"},
        "created_at": get_current_time() - timedelta(minutes=age_minutes),
    }
    return save_record(Notification, defaults, overrides)
