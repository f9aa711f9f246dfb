from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import contains_eager

from vitrin.admin.changes import (
    apply_changes,
    check_name_available,
    check_rename_allowed,
    emit_access_change,
    emit_admin_change,
    has_rows,
    lock_organization,
    record_creation,
)
from vitrin.admin.fields import DealerFields
from vitrin.admin.models import DealerRemoval
from vitrin.admin.regions import get_current_region
from vitrin.admin.schemas import (
    AdminDealer,
    AdminDealerPage,
    AdminDealerQuery,
    DealerCreation,
    DealerInput,
    DealerUpdate,
)
from vitrin.ads.caps import change_cap
from vitrin.ads.suspension import sync_suspended_ads
from vitrin.audit.models import AuditAction
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, NotFoundError, check_version
from vitrin.core.pagination import paginate
from vitrin.core.resources import Resource
from vitrin.core.search import build_search_condition
from vitrin.metrics.region_rollups import invalidate_region_rollups
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import (
    ScopeQuery,
    build_dealer_scope,
    build_overseer_condition,
    get_dealer,
)


def get_current_dealer(actor: User, dealer_id: UUID, *, lock: bool = False) -> Dealer:
    dealer = get_dealer(actor, dealer_id, lock=lock)
    if dealer.archived_at:
        raise NotFoundError
    return dealer


def is_being_removed(dealer: Dealer) -> bool:
    return has_rows(DealerRemoval.dealer_id == dealer.id)


def describe_dealers(dealers: list[Dealer]) -> list[AdminDealer]:
    is_listed = DealerRemoval.dealer_id.in_(dealer.id for dealer in dealers)
    removed_ids = set(db.session.scalars(select(DealerRemoval.dealer_id).where(is_listed)))
    descriptions = [AdminDealer.model_validate(dealer) for dealer in dealers]
    for description in descriptions:
        description.is_being_removed = description.id in removed_ids
    return descriptions


def describe_dealer(dealer: Dealer) -> AdminDealer:
    return describe_dealers([dealer])[0]


def list_dealers(actor: User, query: AdminDealerQuery) -> AdminDealerPage:
    statement = (
        select(Dealer)
        .join(Dealer.region)
        .where(
            build_dealer_scope(actor, ScopeQuery(region_id=query.region_id)),
            or_(
                build_search_condition(Dealer.name, query.search),
                build_search_condition(Dealer.city, query.search),
            ),
        )
        .options(contains_eager(Dealer.region))
    )
    dealers, next_cursor = paginate(statement, query, [Dealer.name, Dealer.id])
    return AdminDealerPage(items=describe_dealers(dealers), next_cursor=next_cursor)


def resolve_dealer_values(actor: User, fields: DealerInput) -> dict[str, Any]:
    values = {name: getattr(fields, name) for name in DealerFields.model_fields}
    return {"region": get_current_region(actor, fields.region_id)} | values


def create_dealer(actor: User, creation: DealerCreation) -> Dealer:
    lock_organization(actor)
    if has_rows(Dealer.id == creation.id):
        return get_current_dealer(actor, creation.id)
    values = resolve_dealer_values(actor, creation)
    check_name_available(actor, Dealer, creation.name)
    dealer = Dealer(id=creation.id, organization_id=actor.organization_id, **values)
    db.session.add(dealer)
    record_creation(actor, AuditAction.DEALER_CREATED, dealer, values)
    emit_admin_change(actor)
    return dealer


def apply_dealer_changes(actor: User, dealer: Dealer, values: dict[str, Any]) -> None:
    """The caller holds the dealer's row lock. A cap change has an audit entry of its own."""
    other_values = dict(values)
    cap = other_values.pop("monthly_ad_cap")
    if cap != dealer.monthly_ad_cap:
        change_cap(actor, dealer, cap)
        dealer.version += 1
    previous_region = dealer.region
    apply_changes(actor, AuditAction.DEALER_UPDATED, dealer, other_values)
    if dealer.region != previous_region:
        invalidate_region_rollups(previous_region.id)
        invalidate_region_rollups(dealer.region.id)


def update_dealer(actor: User, dealer_id: UUID, update: DealerUpdate) -> Dealer:
    lock_organization(actor)
    dealer = get_current_dealer(actor, dealer_id, lock=True)
    if is_being_removed(dealer):
        raise ConflictError("dealer_removed")
    check_version(dealer.version, update.version)
    check_rename_allowed(actor, dealer, update.name)
    previous_overseers = build_overseer_condition(dealer)
    is_moving = dealer.region_id != update.region_id
    apply_dealer_changes(actor, dealer, resolve_dealer_values(actor, update))
    db.session.flush()
    if is_moving:
        sync_suspended_ads(actor.organization_id)
        emit_access_change(previous_overseers)
    emit_dealer_change(dealer, *Resource)
    emit_admin_change(actor)
    return dealer
