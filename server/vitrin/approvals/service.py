from uuid import UUID

from vitrin.ads.models import AdCampaign
from vitrin.ads.review import apply_decision
from vitrin.approvals.models import Approval, ApprovalSubjectType, Decision
from vitrin.approvals.schemas import (
    BulkDecisionRequest,
    BulkDecisionResult,
    DecisionFields,
    DecisionResult,
)
from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.content.models import ContentItem
from vitrin.content.review import approve_content, reject_content
from vitrin.content.summaries import extract_title
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import (
    ApiError,
    ConflictError,
    FieldError,
    ValidationFailedError,
    check_version,
)
from vitrin.core.resources import Resource
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import User
from vitrin.organizations.scope import get_dealer, get_dealer_record

AUDIT_ACTIONS = {
    (ApprovalSubjectType.CONTENT, Decision.APPROVED): AuditAction.CONTENT_APPROVED,
    (ApprovalSubjectType.CONTENT, Decision.REJECTED): AuditAction.CONTENT_REJECTED,
    (ApprovalSubjectType.AD, Decision.APPROVED): AuditAction.AD_APPROVED,
    (ApprovalSubjectType.AD, Decision.REJECTED): AuditAction.AD_REJECTED,
}


def check_comment(fields: DecisionFields) -> None:
    if fields.decision == Decision.REJECTED and not fields.comment:
        raise ValidationFailedError(FieldError(field="comment", code="comment_required"))


def lock_pending_approval(
    reviewer: User, approval_id: UUID
) -> tuple[Approval, ContentItem | AdCampaign]:
    """Lock the dealer, the subject and the approval, in that order."""
    approval = get_dealer_record(reviewer, Approval, approval_id)
    get_dealer(reviewer, approval.dealer_id, lock=True)
    subject: ContentItem | AdCampaign
    if approval.subject_type == ApprovalSubjectType.CONTENT:
        subject = get_dealer_record(reviewer, ContentItem, approval.subject_id, lock=True)
    else:
        subject = get_dealer_record(reviewer, AdCampaign, approval.subject_id, lock=True)
    approval = get_dealer_record(reviewer, Approval, approval_id, lock=True)
    if approval.decision != Decision.PENDING:
        raise ConflictError("already_decided", {"decision": approval.decision})
    return approval, subject


def decide_approval(
    reviewer: User, approval_id: UUID, version: int, fields: DecisionFields
) -> Approval:
    check_comment(fields)
    approval, subject = lock_pending_approval(reviewer, approval_id)
    check_version(subject.version, version)
    approval.decision = fields.decision
    approval.reviewer = reviewer
    approval.comment = fields.comment or None
    approval.decided_at = get_current_time()

    if isinstance(subject, AdCampaign):
        apply_decision(subject, approval.decision, approval.comment)
    elif approval.decision == Decision.APPROVED:
        approve_content(subject, reviewer, approval.comment)
    else:
        reject_content(subject, reviewer, fields.comment)

    is_ad = isinstance(subject, AdCampaign)
    record_decision(reviewer, approval, subject)
    emit_dealer_change(
        approval.dealer,
        Resource.APPROVALS,
        Resource.ADS if is_ad else Resource.CONTENT,
        Resource.AUDIT,
    )
    return approval


def record_decision(reviewer: User, approval: Approval, subject: ContentItem | AdCampaign) -> None:
    title = extract_title(subject.text if isinstance(subject, AdCampaign) else subject.caption)
    record_audit_entry(
        reviewer,
        AUDIT_ACTIONS[approval.subject_type, approval.decision],
        subject.id,
        f"{approval.dealer.name}: {title}" if title else approval.dealer.name,
        {"comment": (None, approval.comment)} if approval.comment else None,
    )


def decide_approvals(reviewer: User, request: BulkDecisionRequest) -> BulkDecisionResult:
    """Each item has its own transaction: a refusal affects no other, and no locks accumulate."""
    check_comment(request)
    results = []
    for reference in request.items:
        result = DecisionResult(approval_id=reference.approval_id, error=None)
        try:
            decide_approval(reviewer, reference.approval_id, reference.version, request)
            db.session.commit()
        except ApiError as error:
            db.session.rollback()
            result.error = error.response
        results.append(result)
    return BulkDecisionResult(results=results)
