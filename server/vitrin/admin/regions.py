from uuid import UUID

from sqlalchemy import delete, func, select

from vitrin.admin.changes import (
    apply_changes,
    check_name_available,
    check_rename_allowed,
    emit_access_change,
    emit_admin_change,
    has_rows,
    lock_organization,
)
from vitrin.admin.schemas import (
    AdminListQuery,
    AdminRegion,
    AdminRegionPage,
    RegionCreation,
    RegionUpdate,
)
from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, NotFoundError, check_version
from vitrin.core.pagination import paginate
from vitrin.core.search import build_search_condition
from vitrin.organizations.models import Dealer, Region, User, user_regions
from vitrin.organizations.scope import get_region
from vitrin.organizations.service import select_current_regions
from vitrin.suspensions.models import Suspension


def get_current_region(actor: User, region_id: UUID) -> Region:
    region = get_region(actor, region_id)
    if region.archived_at:
        raise NotFoundError
    return region


def describe_regions(regions: list[Region]) -> list[AdminRegion]:
    rows = db.session.execute(
        select(Dealer.region_id, func.count())
        .where(Dealer.region_id.in_(region.id for region in regions), Dealer.archived_at.is_(None))
        .group_by(Dealer.region_id)
    )
    dealer_counts = {row[0]: row[1] for row in rows}
    return [
        AdminRegion(
            id=region.id,
            name=region.name,
            version=region.version,
            dealer_count=dealer_counts.get(region.id, 0),
        )
        for region in regions
    ]


def describe_region(region: Region) -> AdminRegion:
    return describe_regions([region])[0]


def list_regions(actor: User, query: AdminListQuery) -> AdminRegionPage:
    matches_search = build_search_condition(Region.name, query.search)
    statement = select_current_regions(actor).where(matches_search)
    regions, next_cursor = paginate(statement, query, [Region.name, Region.id])
    return AdminRegionPage(items=describe_regions(regions), next_cursor=next_cursor)


def create_region(actor: User, creation: RegionCreation) -> Region:
    lock_organization(actor)
    if has_rows(Region.id == creation.id):
        return get_current_region(actor, creation.id)
    check_name_available(actor, Region, creation.name)
    region = Region(id=creation.id, organization_id=actor.organization_id, name=creation.name)
    db.session.add(region)
    record_audit_entry(actor, AuditAction.REGION_CREATED, region.id, region.name)
    emit_admin_change(actor)
    return region


def update_region(actor: User, region_id: UUID, update: RegionUpdate) -> Region:
    lock_organization(actor)
    region = get_current_region(actor, region_id)
    check_version(region.version, update.version)
    check_rename_allowed(actor, region, update.name)
    apply_changes(actor, AuditAction.REGION_UPDATED, region, {"name": update.name})
    emit_admin_change(actor)
    return region


def delete_region(actor: User, region_id: UUID) -> None:
    """A region that archived dealers refer to is archived too, so past reports keep its name."""
    lock_organization(actor)
    region = get_current_region(actor, region_id)
    if dealer_count := describe_region(region).dealer_count:
        raise ConflictError("region_has_dealers", {"dealerCount": dealer_count})
    emit_access_change(User.regions.contains(region))
    db.session.execute(delete(user_regions).where(user_regions.c.region_id == region.id))
    db.session.execute(delete(Suspension).where(Suspension.region_id == region.id))
    if has_rows(Dealer.region_id == region.id):
        region.archived_at = get_current_time()
    else:
        db.session.delete(region)
    record_audit_entry(actor, AuditAction.REGION_DELETED, region.id, region.name)
    emit_admin_change(actor)
