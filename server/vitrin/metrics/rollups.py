"""Recomputes derived tables from snapshots, so that a revised value replaces the previous one."""

from collections.abc import Collection
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnCollection, Date, Label, Select, cast, func, select, true
from sqlalchemy.dialects.postgresql import insert

from vitrin.content.models import ContentItem
from vitrin.core.database import db
from vitrin.metrics.models import (
    METRIC_NAMES,
    ContentTotal,
    DailyRollup,
    MetricRecord,
    MetricSnapshot,
    MonthlyRollup,
    SubjectType,
)
from vitrin.organizations.models import Dealer
from vitrin.publishing.models import Publication

# Account metrics already include ads and posts, so each value has exactly one source.
SOURCE_BY_METRIC = {
    "reach": SubjectType.ACCOUNT,
    "impressions": SubjectType.ACCOUNT,
    "engagements": SubjectType.ACCOUNT,
    "clicks": SubjectType.AD,
    "spend": SubjectType.AD,
}


def get_next_month(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1)


def build_metric_sums(columns: ColumnCollection[str, Any]) -> list[Label[Any]]:
    """Aggregate the columns of a `MetricRecord` under their own names."""
    # PostgreSQL sums bigint as numeric.
    counts = [
        cast(func.sum(columns[name]), BigInteger).label(name)
        for name in METRIC_NAMES
        if name != "spend"
    ]
    return [
        *counts,
        func.sum(columns.spend).label("spend"),
        func.max(columns.pulled_at).label("pulled_at"),
    ]


def build_snapshot_sums() -> list[Label[Any]]:
    return [
        func.sum(getattr(MetricSnapshot, name))
        .filter(MetricSnapshot.subject_type == source)
        .label(name)
        for name, source in SOURCE_BY_METRIC.items()
    ]


def replace_rows(model: type[MetricRecord], rows: Select[*tuple[Any, ...]]) -> None:
    names = list(rows.selected_columns.keys())
    key_names = [column.name for column in model.__table__.primary_key]
    statement = insert(model).from_select(names, rows)
    changes = {name: statement.excluded[name] for name in names if name not in key_names}
    db.session.execute(statement.on_conflict_do_update(index_elements=key_names, set_=changes))


def refresh_rollups(dealer_ids: Collection[UUID], start_date: date, end_date: date) -> None:
    days = (
        select(
            MetricSnapshot.dealer_id,
            MetricSnapshot.date,
            *build_snapshot_sums(),
            func.max(MetricSnapshot.pulled_at).label("pulled_at"),
        )
        .where(
            MetricSnapshot.dealer_id.in_(dealer_ids),
            MetricSnapshot.date.between(start_date, end_date),
            MetricSnapshot.subject_type != SubjectType.CONTENT,
        )
        .group_by(MetricSnapshot.date, MetricSnapshot.dealer_id)
    )
    replace_rows(DailyRollup, days)
    month = cast(func.date_trunc("month", DailyRollup.date), Date)
    months = (
        select(
            DailyRollup.dealer_id, month.label("date"), *build_metric_sums(DailyRollup.__table__.c)
        )
        .where(
            DailyRollup.dealer_id.in_(dealer_ids),
            DailyRollup.date >= start_date.replace(day=1),
            DailyRollup.date < get_next_month(end_date),
        )
        .group_by(month, DailyRollup.dealer_id)
    )
    replace_rows(MonthlyRollup, months)


def select_newest_snapshot() -> Select[MetricSnapshot]:
    """The newest snapshot of the enclosing query's `Publication`, for a lateral join."""
    return (
        select(MetricSnapshot)
        .where(MetricSnapshot.subject_id == Publication.id)
        .order_by(MetricSnapshot.date.desc())
        .limit(1)
    )


def refresh_content_totals(content_item_ids: Select[UUID]) -> None:
    newest = select_newest_snapshot().lateral()
    published_at = func.coalesce(func.min(Publication.published_at), ContentItem.created_at)
    totals = (
        select(
            ContentItem.id.label("content_item_id"),
            Dealer.id.label("dealer_id"),
            cast(func.timezone(Dealer.timezone, published_at), Date).label("published_date"),
            *build_metric_sums(newest.c),
        )
        .select_from(Publication)
        .join(ContentItem)
        .join(Dealer)
        .join(newest, true())
        .where(ContentItem.id.in_(content_item_ids.correlate(None)))
        .group_by(ContentItem.id, Dealer.id)
    )
    replace_rows(ContentTotal, totals)
