"""How much of a dealer's monthly cap is spent, reserved by open ads, and left."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, cast, func, literal, select, true

from vitrin.ads.models import AdCampaign, AdMonthlySpend
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import build_overseer_condition

NEAR_CAP_FRACTION = Decimal("0.9")
# Meta dates spend in the ad account's timezone, in which a month can end later.
MONTH_END_MARGIN = timedelta(days=1)


@dataclass(frozen=True)
class Commitment:
    month: date
    cap: Decimal
    spent: Decimal
    reserved: Decimal
    committed: Decimal
    # Zero when a lowered cap is below the committed amount.
    left: Decimal


def truncate_to_month(value: ColumnElement[date]) -> ColumnElement[date]:
    return cast(func.date_trunc("month", value), Date)


def select_commitments(
    month: date | None = None, *, excluded_ad_id: UUID | None = None
) -> Select[UUID, date, Decimal, Decimal, Decimal, Decimal, Decimal]:
    """Select `dealer_id` and the fields of `Commitment` from `Dealer`. Add a condition on it.

    `month` defaults to each dealer's current month. `excluded_ad_id` reserves nothing, and
    no ad reserves anything in a month that has ended.
    """
    month_start = truncate_to_month(
        literal(month) if month else func.timezone(Dealer.timezone, get_current_time())
    )
    first_open_month = truncate_to_month(
        func.timezone(Dealer.timezone, get_current_time() - MONTH_END_MARGIN)
    )
    budget_limit = func.greatest(
        AdCampaign.total_budget, AdCampaign.requested_total_budget, AdCampaign.provider_budget
    )
    unspent = func.greatest(budget_limit - AdCampaign.spend, 0)
    spent = (
        select(func.coalesce(func.sum(AdMonthlySpend.amount), 0).label("amount"))
        .where(AdMonthlySpend.dealer_id == Dealer.id, AdMonthlySpend.month == month_start)
        .correlate(Dealer)
        .lateral()
    )
    reserved = (
        select(func.coalesce(func.sum(unspent), 0).label("amount"))
        .where(
            AdCampaign.dealer_id == Dealer.id,
            AdCampaign.settled_at.is_(None),
            AdCampaign.id.is_distinct_from(excluded_ad_id),
            truncate_to_month(AdCampaign.start_date.expression) <= month_start,
            AdCampaign.end_date >= month_start,
            month_start >= first_open_month if month else true(),
        )
        .correlate(Dealer)
        .lateral()
    )
    committed = spent.c.amount + reserved.c.amount
    return (
        select(
            Dealer.id.label("dealer_id"),
            month_start.label("month"),
            Dealer.monthly_ad_cap.label("cap"),
            spent.c.amount.label("spent"),
            reserved.c.amount.label("reserved"),
            committed.label("committed"),
            func.greatest(Dealer.monthly_ad_cap - committed, 0).label("left"),
        )
        .select_from(Dealer)
        .join(spent, true())
        .join(reserved, true())
    )


def get_commitment(
    dealer: Dealer, month: date | None = None, *, excluded_ad_id: UUID | None = None
) -> Commitment:
    statement = select_commitments(month, excluded_ad_id=excluded_ad_id)
    return Commitment(*db.session.execute(statement.where(Dealer.id == dealer.id)).one()[1:])


def notify_if_near_cap(dealer: Dealer) -> None:
    commitment = get_commitment(dealer, get_local_date(dealer.timezone))
    if commitment.committed > 0 and commitment.committed >= commitment.cap * NEAR_CAP_FRACTION:
        notify_users(
            (User.dealer_id == dealer.id) | build_overseer_condition(dealer),
            NotificationCode.CAP_NEARLY_REACHED,
            dealer.id,
            {
                "dealerName": dealer.name,
                "committed": f"{commitment.committed:.2f}",
                "cap": f"{commitment.cap:.2f}",
            },
            deduplication_key=f"{dealer.id}:{commitment.month}",
        )
