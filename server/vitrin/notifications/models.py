from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrin.core.database import Entity
from vitrin.notifications.codes import NotificationCode


class NotificationType(StrEnum):
    APPROVAL = "approval"
    PUBLISHING = "publishing"
    PERFORMANCE = "performance"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    code: Mapped[NotificationCode]
    # No foreign key: the code determines the table, and the subject may have been deleted.
    subject_id: Mapped[UUID]
    params: Mapped[dict[str, Any]]
    deduplication_key: Mapped[str | None]
    read: Mapped[bool] = mapped_column(default=False)
    emailed_at: Mapped[datetime | None]
