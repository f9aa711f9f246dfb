from sqlalchemy import Select, or_, select
from sqlalchemy.orm import joinedload

from vitrin.core.database import db
from vitrin.core.pagination import PageQuery, paginate
from vitrin.organizations.models import Region, Role, User
from vitrin.organizations.schemas import RegionSummary
from vitrin.organizations.scope import ScopeQuery, build_region_scope, get_dealer, get_region
from vitrin.suspensions.models import Suspension
from vitrin.suspensions.schemas import ActiveSuspensions, SuspensionPage, SuspensionSummary


def select_visible_suspensions(user: User, query: ScopeQuery) -> Select[Suspension]:
    """The organization-wide suspensions, and those of the regions in scope."""
    if query.region_id:
        region_condition = Region.id == get_region(user, query.region_id).id
    elif dealer_id := query.dealer_id or user.dealer_id:
        region_condition = Region.id == get_dealer(user, dealer_id).region_id
    else:
        region_condition = build_region_scope(user)
    return select(Suspension).where(
        Suspension.organization_id == user.organization_id,
        or_(
            Suspension.region_id.is_(None),
            Suspension.region_id.in_(select(Region.id).where(region_condition)),
        ),
    )


def can_resume(user: User, suspension: Suspension) -> bool:
    """`suspension` must be visible to `user`."""
    if suspension.region_id is None:
        return user.role == Role.HQ_ADMIN
    return user.role != Role.DEALER


def build_summary(user: User, suspension: Suspension) -> SuspensionSummary:
    return SuspensionSummary(
        id=suspension.id,
        region=suspension.region and RegionSummary.model_validate(suspension.region),
        reason=suspension.reason,
        author_name=suspension.author.name if suspension.author else None,
        created_at=suspension.created_at,
        resumed_at=suspension.resumed_at,
        can_resume=suspension.resumed_at is None and can_resume(user, suspension),
    )


def list_active_suspensions(user: User, query: ScopeQuery) -> ActiveSuspensions:
    """The organization-wide suspension comes first, then the newest."""
    suspensions = db.session.scalars(
        select_visible_suspensions(user, query)
        .where(Suspension.resumed_at.is_(None))
        .options(joinedload(Suspension.region), joinedload(Suspension.author))
        .order_by(Suspension.region_id.is_not(None), Suspension.created_at.desc())
    )
    return ActiveSuspensions(items=[build_summary(user, entry) for entry in suspensions])


def list_past_suspensions(user: User, query: PageQuery) -> SuspensionPage:
    statement = (
        select_visible_suspensions(user, ScopeQuery())
        .where(Suspension.resumed_at.is_not(None))
        .options(joinedload(Suspension.region), joinedload(Suspension.author))
    )
    suspensions, next_cursor = paginate(
        statement, query, [Suspension.created_at, Suspension.id], descending=True
    )
    return SuspensionPage(
        items=[build_summary(user, entry) for entry in suspensions], next_cursor=next_cursor
    )
