from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, and_, or_, select, true

from vitrin.ads.suspension import sync_suspended_ads
from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, ForbiddenError
from vitrin.core.resources import Resource
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import Dealer, Organization, Region, Role, User
from vitrin.organizations.scope import ScopeQuery, get_in_scope, get_region
from vitrin.suspensions.models import Suspension, build_suspended_condition
from vitrin.suspensions.queries import can_resume, select_visible_suspensions
from vitrin.suspensions.schemas import SuspensionRequest


def suspend_publishing(actor: User, request: SuspensionRequest) -> None:
    """Create one suspension per region, so that each region can be resumed separately."""
    if request.region_ids is None and actor.role != Role.HQ_ADMIN:
        raise ForbiddenError
    regions = [get_region(actor, region_id) for region_id in set(request.region_ids or [])]
    lock_organization(actor)
    targets: list[Region | None] = [*regions] or [None]
    for region in targets:
        suspension_id = uuid5(request.id, str(region.id if region else actor.organization_id))
        if db.session.get(Suspension, suspension_id) is None:
            start_suspension(actor, suspension_id, region, request.reason)
    apply_suspensions(actor.organization_id)


def start_suspension(actor: User, suspension_id: UUID, region: Region | None, reason: str) -> None:
    active_id = db.session.scalar(
        select(Suspension.id).where(
            Suspension.organization_id == actor.organization_id,
            Suspension.region == region,
            Suspension.resumed_at.is_(None),
        )
    )
    if active_id is not None:
        raise ConflictError("already_suspended", {"name": (region or actor.organization).name})
    suspension = Suspension(
        id=suspension_id,
        organization_id=actor.organization_id,
        region=region,
        reason=reason,
        author=actor,
    )
    db.session.add(suspension)
    db.session.flush()
    audit_suspension(actor, AuditAction.PUBLISHING_SUSPENDED, suspension, (None, reason))
    notify_affected_users(actor, NotificationCode.PUBLISHING_SUSPENDED, suspension, true())


def resume_publishing(actor: User, suspension_id: UUID) -> None:
    lock_organization(actor)
    statement = select_visible_suspensions(actor, ScopeQuery())
    suspension = get_in_scope(Suspension, suspension_id, statement)
    if not can_resume(actor, suspension):
        raise ForbiddenError
    if suspension.resumed_at is not None:
        return
    suspension.resumed_at = get_current_time()
    db.session.flush()
    audit_suspension(actor, AuditAction.PUBLISHING_RESUMED, suspension, (suspension.reason, None))
    # Publishing has not resumed for a dealer that another suspension still covers.
    notify_affected_users(
        actor, NotificationCode.PUBLISHING_RESUMED, suspension, ~build_suspended_condition()
    )
    apply_suspensions(actor.organization_id)


def lock_organization(actor: User) -> None:
    """Serialize the suspension changes of one organization."""
    db.session.get(Organization, actor.organization_id, with_for_update={"key_share": True})


def apply_suspensions(organization_id: UUID) -> None:
    sync_suspended_ads(organization_id)
    emit_change(
        User.organization_id == organization_id, Resource.SUSPENSIONS, Resource.ADS, Resource.AUDIT
    )


def audit_suspension(
    actor: User,
    action: AuditAction,
    suspension: Suspension,
    reason_change: tuple[str | None, str | None],
) -> None:
    subject = suspension.region or actor.organization
    record_audit_entry(actor, action, subject.id, subject.name, {"reason": reason_change})


def notify_affected_users(
    actor: User,
    code: NotificationCode,
    suspension: Suspension,
    dealer_condition: ColumnElement[bool],
) -> None:
    """Notify the covered dealers that match `dealer_condition`, and their overseers."""
    dealers = select(Dealer.id).where(
        Dealer.organization_id == suspension.organization_id,
        Dealer.archived_at.is_(None),
        dealer_condition,
    )
    if suspension.region_id is not None:
        dealers = dealers.where(Dealer.region_id == suspension.region_id)
    recipients = or_(
        User.dealer_id.in_(dealers),
        User.regions.any(Region.id.in_(dealers.with_only_columns(Dealer.region_id))),
        and_(User.role == Role.HQ_ADMIN, dealers.exists()),
    )
    notify_users(
        and_(User.organization_id == actor.organization_id, User.id != actor.id, recipients),
        code,
        suspension.id,
        {"reason": suspension.reason},
    )
