from typing import Any

from sqlalchemy import Integer, Numeric, Subquery, cast, false, func, null, or_, select
from sqlalchemy.orm import Bundle

from vitrin.core.database import db
from vitrin.core.pagination import paginate
from vitrin.metrics.queries import select_dealer_totals
from vitrin.metrics.sums import build_metric_sums
from vitrin.organizations.models import Dealer, Region
from vitrin.reports.schemas import (
    RankingEntry,
    RankingGroup,
    RankingPage,
    RankingQuery,
    ReportMetric,
    ReportTotals,
)
from vitrin.reports.selection import Selection


def select_groups(selection: Selection, group: RankingGroup) -> Subquery:
    all_totals = select_dealer_totals(selection.period.start_date, selection.period.end_date)
    dealer_ids = select(Dealer.id).where(selection.dealer_condition)
    totals = all_totals.where(all_totals.selected_columns.dealer_id.in_(dealer_ids)).subquery()
    statement = (
        select(func.count().label("dealer_count"), *build_metric_sums(totals.c))
        .select_from(Dealer)
        .join(Region)
        .outerjoin(totals, totals.c.dealer_id == Dealer.id)
        .where(
            selection.dealer_condition,
            # An archived dealer appears only in periods in which it has figures.
            or_(Dealer.archived_at.is_(None), totals.c.dealer_id.is_not(None)),
        )
        .group_by(Region.id)
    )
    if group == RankingGroup.REGION:
        return statement.add_columns(
            Region.id, Region.name, null().label("region_name"), false().label("is_archived")
        ).subquery()
    return (
        statement.add_columns(
            Dealer.id,
            Dealer.name,
            Region.name.label("region_name"),
            Dealer.archived_at.is_not(None).label("is_archived"),
        )
        .group_by(Dealer.id)
        .subquery()
    )


def select_ranking(selection: Selection, group: RankingGroup, metric: ReportMetric) -> Subquery:
    groups = select_groups(selection, group)
    sort_keys = {
        ReportMetric.REACH: groups.c.reach,
        ReportMetric.ENGAGEMENT_RATE: (
            cast(groups.c.engagements, Numeric) / func.nullif(groups.c.reach, 0)
        ),
        ReportMetric.SPEND: groups.c.spend,
    }
    order = (sort_keys[metric].desc().nulls_last(), groups.c.name, groups.c.id)
    rank = func.row_number(type_=Integer).over(order_by=order)
    return select(groups, rank.label("rank")).subquery()


def build_entry(row: Any) -> RankingEntry:
    return RankingEntry.model_validate(row._asdict() | {"totals": ReportTotals.model_validate(row)})


def get_ranking_page(selection: Selection, query: RankingQuery) -> RankingPage:
    ranking = select_ranking(selection, query.group_by, query.sort_by)
    entry: Bundle[Any] = Bundle("entry", *ranking.c)
    rows, next_cursor = paginate(select(entry), query, [ranking.c.rank])
    return RankingPage(items=[build_entry(row) for row in rows], next_cursor=next_cursor)


def list_full_ranking(selection: Selection, group: RankingGroup) -> list[RankingEntry]:
    ranking = select_ranking(selection, group, ReportMetric.REACH)
    rows = db.session.execute(select(ranking).order_by(ranking.c.rank))
    return [build_entry(row) for row in rows]
