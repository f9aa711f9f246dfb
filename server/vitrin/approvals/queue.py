"""Adds subjects to the approval queue and removes them. Callers hold the subject's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete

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
