"""The report that the screen, the PDF and the workbook all show."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import chain, repeat
from typing import Any

from sqlalchemy import ARRAY, Date, Select, func, literal, select

from vitrin.core.database import db
from vitrin.core.pagination import PageQuery
from vitrin.metrics.models import METRIC_NAMES, DailyRollup, RegionRollup
from vitrin.metrics.sums import build_metric_sums
from vitrin.organizations.models import Dealer
from vitrin.reports.engagement import calculate_change
from vitrin.reports.periods import (
    Bucket,
    Period,
    ends_within_bucket,
    get_previous_period,
    list_buckets,
    split_period,
)
from vitrin.reports.schemas import Report, ReportChanges, ReportPeriod, ReportPoint, ReportTotals
from vitrin.reports.selection import Selection
from vitrin.reports.top_posts import list_top_posts

DEFAULT_TOP_POST_COUNT = 5


@dataclass(frozen=True)
class Series:
    buckets: dict[Period, ReportTotals]
    totals: ReportTotals
    pulled_at: datetime | None


def sum_rows(rows: Sequence[Any]) -> ReportTotals:
    """A metric that is null in every row stays null."""
    sums = {}
    for name in METRIC_NAMES:
        values = [value for row in rows if (value := getattr(row, name)) is not None]
        sums[name] = sum(values) if values else None
    return ReportTotals.model_validate(sums)


def select_daily_rollups(selection: Selection) -> Select[Any]:
    if not selection.is_consolidated:
        return select(DailyRollup).join(Dealer).where(selection.dealer_condition)
    # A consolidated selection always consists of whole regions.
    region_ids = select(Dealer.region_id).where(selection.dealer_condition)
    return select(RegionRollup).where(RegionRollup.region_id.in_(region_ids))


def load_series(selection: Selection, period: Period, bucket: Bucket) -> Series:
    rollups = select_daily_rollups(selection).subquery()
    parts = split_period(period, bucket)
    start_dates = literal([part.start_date for part in parts], ARRAY(Date))
    part_number = func.width_bucket(rollups.c.date, start_dates).label("part_number")
    rows = db.session.execute(
        select(part_number, *build_metric_sums(rollups.c))
        .where(rollups.c.date.between(period.start_date, period.end_date))
        .group_by(part_number)
    ).all()
    totals_by_part = {parts[row.part_number - 1]: ReportTotals.model_validate(row) for row in rows}
    return Series(
        buckets=dict.fromkeys(parts, ReportTotals()) | totals_by_part,
        totals=sum_rows(rows),
        pulled_at=max((row.pulled_at for row in rows), default=None),
    )


def compare_totals(current: ReportTotals, previous: ReportTotals) -> ReportChanges:
    rate, previous_rate = current.engagement_rate, previous.engagement_rate
    return ReportChanges(
        reach=calculate_change(current.reach, previous.reach),
        engagement_rate=None if rate is None or previous_rate is None else rate - previous_rate,
        spend=calculate_change(current.spend, previous.spend),
    )


def build_report(
    selection: Selection, bucket: Bucket | None, top_post_count: int = DEFAULT_TOP_POST_COUNT
) -> Report:
    available_buckets = list_buckets(selection.period)
    if bucket is None or bucket not in available_buckets:
        bucket = available_buckets[0]
    previous_period = get_previous_period(selection.period)
    current = load_series(selection, selection.period, bucket)
    previous = load_series(selection, previous_period, bucket)
    # Months differ in length, so the previous period can have one week more or less.
    previous_buckets = chain(previous.buckets.values(), repeat(ReportTotals()))
    top_posts = list_top_posts(selection, PageQuery(limit=top_post_count)).items
    return Report(
        scope_name=selection.name,
        period=ReportPeriod.model_validate(selection.period),
        previous_period=ReportPeriod.model_validate(previous_period),
        has_activity=bool(top_posts) or any(value for _, value in current.totals),
        totals=current.totals,
        previous_totals=previous.totals,
        changes=compare_totals(current.totals, previous.totals),
        bucket=bucket,
        available_buckets=available_buckets,
        points=[
            ReportPoint(**vars(part), current=totals, previous=next(previous_buckets))
            for part, totals in current.buckets.items()
        ],
        ends_with_partial_bucket=ends_within_bucket(selection.period, bucket),
        top_posts=top_posts,
        pulled_at=current.pulled_at,
    )
