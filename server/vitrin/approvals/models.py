from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.database import Entity
from vitrin.organizations.models import Dealer, User


class ApprovalSubjectType(StrEnum):
    CONTENT = "content"
    AD = "ad"


class Decision(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Approval(Entity):
    __tablename__ = "approvals"
    __table_args__ = (
        Index(
            "uq_approvals_pending_subject",
            "subject_id",
            unique=True,
            postgresql_where=text("decision = 'pending'"),
        ),
        Index("ix_approvals_queue", "due_at", "id", postgresql_where=text("decision = 'pending'")),
        Index(None, "decided_at", "id"),
    )

    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id"), index=True)
    subject_type: Mapped[ApprovalSubjectType]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    # Orders the queue: the scheduled time, or the submission time if the subject starts at once.
    due_at: Mapped[datetime]
    decision: Mapped[Decision] = mapped_column(default=Decision.PENDING)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    comment: Mapped[str | None]
    decided_at: Mapped[datetime | None]
    is_reminded: Mapped[bool] = mapped_column(server_default=false())

    dealer: Mapped[Dealer] = relationship()
    reviewer: Mapped[User | None] = relationship()
