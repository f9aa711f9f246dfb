"""Adds subjects to the approval queue and removes them. Callers hold the subject's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update

from vitrin.approvals.models import Approval, ApprovalSubjectType, Decision
from vitrin.core.database import db
from vitrin.organizations.models import Dealer


def request_approval(
    dealer: Dealer, subject_type: ApprovalSubjectType, subject_id: UUID, due_at: datetime
) -> Approval:
    cancel_approval(subject_id)
    approval = Approval(
        dealer=dealer, subject_type=subject_type, subject_id=subject_id, due_at=due_at
    )
    db.session.add(approval)
    return approval


def cancel_approval(subject_id: UUID) -> None:
    db.session.execute(
        delete(Approval).where(
            Approval.subject_id == subject_id, Approval.decision == Decision.PENDING
        )
    )


def move_approval(subject_id: UUID, due_at: datetime) -> None:
    """Change the due time in place, so that a reviewer who saw the old version gets a conflict."""
    db.session.execute(
        update(Approval)
        .where(Approval.subject_id == subject_id, Approval.decision == Decision.PENDING)
        .values(due_at=due_at, is_reminded=Approval.is_reminded & (Approval.due_at == due_at))
    )
