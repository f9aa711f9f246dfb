from dataclasses import dataclass

from sqlalchemy import ColumnElement

from vitrin.core.clock import get_local_date
from vitrin.organizations.models import Dealer, Role, User
from vitrin.organizations.scope import build_dealer_scope, get_dealer, get_region
from vitrin.reports.periods import Period, build_custom_period, resolve_preset
from vitrin.reports.schemas import ReportFilter


@dataclass(frozen=True)
class Selection:
    """The dealers and dates that every part of one report covers."""

    name: str
    dealer_condition: ColumnElement[bool]
    is_consolidated: bool
    period: Period


def resolve_selection(user: User, query: ReportFilter) -> Selection:
    dealer = get_dealer(user, query.dealer_id) if query.dealer_id else user.dealer
    if query.start_date or query.end_date:
        period = build_custom_period(query.start_date, query.end_date)
    else:
        today = get_local_date((dealer or user.organization).timezone)
        period = resolve_preset(query.preset, today)
    return Selection(
        name=get_scope_name(user, query, dealer),
        dealer_condition=build_dealer_scope(user, query, include_archived=True),
        is_consolidated=dealer is None,
        period=period,
    )


def get_scope_name(user: User, query: ReportFilter, dealer: Dealer | None) -> str:
    if dealer is not None:
        return dealer.name
    if query.region_id:
        return get_region(user, query.region_id).name
    if user.role == Role.HQ_MANAGER and user.regions:
        return ", ".join(region.name for region in user.regions)
    return user.organization.name
