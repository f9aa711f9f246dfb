"""The headquarters panel. Its totals and its rows read one subquery, so they always agree."""

from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ColumnElement, Subquery, and_, cast, func, select
from sqlalchemy.orm import Bundle

from vitrin.ads.commitments import NEAR_CAP_FRACTION, select_commitments
from vitrin.approvals.models import Approval, Decision
from vitrin.content.models import ContentItem
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.core.pagination import paginate
from vitrin.core.search import build_search_condition
from vitrin.dashboards.home import get_reach_range
from vitrin.dashboards.schemas import (
    PanelDealer,
    PanelDealerPage,
    PanelDealerQuery,
    PanelFilter,
    PanelSort,
    PanelTotals,
)
from vitrin.metrics.queries import select_dealer_totals
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope
from vitrin.social_accounts.models import MetaConnection
from vitrin.social_accounts.status import ConnectionStatus, build_connection_status

INACTIVITY_PERIOD = timedelta(days=7)
WORKING_STATUSES = (ConnectionStatus.CONNECTED.value, ConnectionStatus.EXPIRING.value)


def select_recent_posts(timezone_name: str) -> Subquery:
    """One row per dealer that has published within INACTIVITY_PERIOD, which covers this week."""
    today = get_local_date(timezone_name)
    monday = today - timedelta(days=today.weekday())
    week_start = datetime.combine(monday, time.min, ZoneInfo(timezone_name))
    week_count = func.count().filter(ContentItem.published_at >= week_start)
    return (
        select(ContentItem.dealer_id, week_count.label("week_count"))
        .where(ContentItem.published_at >= get_current_time() - INACTIVITY_PERIOD)
        .group_by(ContentItem.dealer_id)
        .subquery()
    )


def select_panel_rows(user: User, query: ScopeQuery) -> Subquery:
    timezone_name = user.organization.timezone
    posts = select_recent_posts(timezone_name)
    metrics = select_dealer_totals(*get_reach_range(get_local_date(timezone_name))).subquery()
    approvals = (
        select(Approval.dealer_id, func.count().label("pending_count"))
        .where(Approval.decision == Decision.PENDING)
        .group_by(Approval.dealer_id)
        .subquery()
    )
    commitments = select_commitments()
    budget = commitments.selected_columns
    is_near_cap = and_(budget.committed > 0, budget.committed >= budget.cap * NEAR_CAP_FRACTION)
    return (
        commitments.add_columns(
            Dealer.id,
            Dealer.name,
            build_connection_status().label("connection_status"),
            func.coalesce(posts.c.week_count, 0).label("week_post_count"),
            posts.c.dealer_id.is_(None).label("is_inactive"),
            cast(metrics.c.reach, BigInteger).label("reach"),
            metrics.c.pulled_at,
            func.coalesce(approvals.c.pending_count, 0).label("pending_count"),
            is_near_cap.label("is_near_cap"),
        )
        .outerjoin(MetaConnection, MetaConnection.dealer_id == Dealer.id)
        .outerjoin(posts, posts.c.dealer_id == Dealer.id)
        .outerjoin(metrics, metrics.c.dealer_id == Dealer.id)
        .outerjoin(approvals, approvals.c.dealer_id == Dealer.id)
        .where(build_dealer_scope(user, query))
        .subquery()
    )


def build_filter_conditions(rows: Subquery) -> dict[PanelFilter, ColumnElement[bool]]:
    return {
        PanelFilter.DISCONNECTED: rows.c.connection_status.not_in(WORKING_STATUSES),
        PanelFilter.INACTIVE: rows.c.is_inactive,
        PanelFilter.NEAR_CAP: rows.c.is_near_cap,
    }


def build_sort_keys(rows: Subquery, sort: PanelSort) -> list[ColumnElement[Any]]:
    """Figures are negated, so that they descend while tied dealers ascend by name."""
    figure_keys: dict[PanelSort, list[ColumnElement[Any]]] = {
        PanelSort.NAME: [],
        PanelSort.REACH: [func.coalesce(rows.c.reach, -1) * -1],
        PanelSort.POSTS: [rows.c.week_post_count * -1],
        PanelSort.SPEND: [rows.c.spent * -1],
        PanelSort.PENDING: [rows.c.pending_count * -1],
    }
    return [*figure_keys[sort], rows.c.name, rows.c.id]


def build_panel_totals(user: User, query: ScopeQuery) -> PanelTotals:
    rows = select_panel_rows(user, query)
    statement = select(
        func.count().label("dealer_count"),
        func.sum(rows.c.reach).label("reach"),
        func.coalesce(func.sum(rows.c.spent), 0).label("spent"),
        func.coalesce(func.sum(rows.c.pending_count), 0).label("pending_count"),
        func.max(rows.c.pulled_at).label("pulled_at"),
        *(
            func.count().filter(condition).label(f"{name}_count")
            for name, condition in build_filter_conditions(rows).items()
        ),
    )
    return PanelTotals.model_validate(db.session.execute(statement).one())


def build_panel_dealer_page(user: User, query: PanelDealerQuery) -> PanelDealerPage:
    rows = select_panel_rows(user, query)
    statement = select(Bundle[Any]("dealer", *rows.c))
    if query.search:
        statement = statement.where(build_search_condition(rows.c.name, query.search))
    if query.filter:
        statement = statement.where(build_filter_conditions(rows)[query.filter])
    dealers, next_cursor = paginate(statement, query, build_sort_keys(rows, query.sort))
    return PanelDealerPage(
        items=[PanelDealer.model_validate(dealer) for dealer in dealers], next_cursor=next_cursor
    )
