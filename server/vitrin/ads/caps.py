"""Monthly caps: changes, their history, and their use across dealers."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select

from vitrin.ads.commitments import select_commitments
from vitrin.audit.models import AuditAction, AuditEntry
from vitrin.audit.recording import Changes, record_audit_entry
from vitrin.core.clock import get_local_date
from vitrin.core.database import db
from vitrin.core.errors import ForbiddenError
from vitrin.core.pagination import PageQuery, paginate
from vitrin.core.resources import Resource
from vitrin.core.schemas import Money, MoneyInput, Schema
from vitrin.core.search import build_search_condition
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import HQ_ROLES, Dealer, User
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope, get_dealer

CAP_FIELD = "monthlyAdCap"
MAX_DEALER_COUNT = 2000


class AdBudget(Schema):
    """Sums over the dealers in scope, each for its current month."""

    month: date
    cap: Money
    spent: Money
    reserved: Money
    left: Money
    dealer_count: int
    over_cap_dealer_count: int


class DealerCapQuery(ScopeQuery, PageQuery):
    search: str = Field(default="", max_length=120)


class DealerCap(Schema):
    id: UUID
    name: str
    cap: Money
    spent: Money
    reserved: Money
    committed: Money
    left: Money
    is_over_cap: bool


class DealerCapPage(Schema):
    items: list[DealerCap]
    next_cursor: str | None


class CapUpdate(Schema):
    amount: MoneyInput
    # Null selects every dealer in the user's scope, or in `region_id`.
    dealer_ids: list[UUID] | None = Field(min_length=1, max_length=MAX_DEALER_COUNT)
    region_id: UUID | None = None


class CapUpdateResult(Schema):
    dealer_count: int


class CapChange(Schema):
    id: UUID
    created_at: datetime
    actor_name: str
    previous_cap: Money
    cap: Money


class CapChangePage(Schema):
    items: list[CapChange]
    next_cursor: str | None


def describe_cap_change(previous_cap: Decimal, cap: Decimal) -> Changes:
    return {CAP_FIELD: (f"{previous_cap:.2f}", f"{cap:.2f}")}


def change_cap(actor: User, dealer: Dealer, amount: Decimal) -> None:
    """The caller holds the dealer's row lock, increments its version and emits `Resource.ADS`."""
    if amount != dealer.monthly_ad_cap:
        changes = describe_cap_change(dealer.monthly_ad_cap, amount)
        record_audit_entry(actor, AuditAction.CAP_CHANGED, dealer.id, dealer.name, changes)
        dealer.monthly_ad_cap = amount


def update_caps(actor: User, update: CapUpdate) -> CapUpdateResult:
    condition = build_dealer_scope(actor, ScopeQuery(region_id=update.region_id))
    if update.dealer_ids is not None:
        condition &= Dealer.id.in_(update.dealer_ids)
    dealers = db.session.scalars(
        select(Dealer)
        .where(condition)
        .order_by(Dealer.id)
        .with_for_update(of=Dealer, key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    if update.dealer_ids is not None and len(dealers) < len(set(update.dealer_ids)):
        raise ForbiddenError
    for dealer in dealers:
        change_cap(actor, dealer, update.amount)
        dealer.version += 1
    is_affected = User.role.in_(HQ_ROLES) | User.dealer_id.in_([dealer.id for dealer in dealers])
    emit_change(
        (User.organization_id == actor.organization_id) & is_affected,
        Resource.ADS,
        Resource.ORGANIZATION,
        Resource.AUDIT,
    )
    return CapUpdateResult(dealer_count=len(dealers))


def get_budget(user: User, query: ScopeQuery) -> AdBudget:
    rows = select_commitments().where(build_dealer_scope(user, query)).subquery()
    totals = db.session.execute(
        select(
            func.coalesce(func.min(rows.c.month), get_local_date(user.organization.timezone)).label(
                "month"
            ),
            *(
                func.coalesce(func.sum(rows.c[name]), 0).label(name)
                for name in ("cap", "spent", "reserved", "left")
            ),
            func.count().label("dealer_count"),
            func.count().filter(rows.c.committed > rows.c.cap).label("over_cap_dealer_count"),
        )
    ).one()
    return AdBudget.model_validate(totals)


def list_dealer_caps(user: User, query: DealerCapQuery) -> DealerCapPage:
    statement = select(Dealer).where(
        build_dealer_scope(user, query), build_search_condition(Dealer.name, query.search)
    )
    dealers, next_cursor = paginate(statement, query, [Dealer.name, Dealer.id])
    rows = db.session.execute(
        select_commitments()
        .add_columns(Dealer.id, Dealer.name)
        .where(Dealer.id.in_([dealer.id for dealer in dealers]))
        .order_by(Dealer.name, Dealer.id)
    ).mappings()
    items = [
        DealerCap.model_validate({**row, "is_over_cap": row["committed"] > row["cap"]})
        for row in rows
    ]
    return DealerCapPage(items=items, next_cursor=next_cursor)


def list_cap_changes(user: User, dealer_id: UUID, query: PageQuery) -> CapChangePage:
    statement = select(AuditEntry).where(
        AuditEntry.subject_id == get_dealer(user, dealer_id).id,
        AuditEntry.action == AuditAction.CAP_CHANGED,
    )
    entries, next_cursor = paginate(
        statement, query, [AuditEntry.created_at, AuditEntry.id], descending=True
    )
    items = [
        CapChange(
            id=entry.id,
            created_at=entry.created_at,
            actor_name=entry.actor_name,
            previous_cap=entry.changes[CAP_FIELD][0],
            cap=entry.changes[CAP_FIELD][1],
        )
        for entry in entries
    ]
    return CapChangePage(items=items, next_cursor=next_cursor)
