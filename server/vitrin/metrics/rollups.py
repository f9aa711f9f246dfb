"""Recomputes derived tables from snapshots, so that a revised value replaces the previous one."""

from collections.abc import Collection
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Select, cast, func, select, true
from sqlalchemy.dialects.postgresql import insert

from vitrin.content.models import ContentItem
from vitrin.core.database import db
from vitrin.metrics.models import (
    ContentTotal,
    DailyRollup,
    MetricRecord,
    MetricSnapshot,
    SubjectType,
)
from vitrin.metrics.region_rollups import invalidate_region_rollups
from vitrin.metrics.sums import build_metric_sums, build_snapshot_sums
from vitrin.metrics.tiers import TIERS, Tier
from vitrin.organizations.models import Dealer
from vitrin.publishing.models import Publication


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
    for tier in TIERS:
        refresh_tier(tier, dealer_ids, start_date, end_date)
    for region_id in db.session.scalars(select(Dealer.region_id).where(Dealer.id.in_(dealer_ids))):
        invalidate_region_rollups(region_id, start_date, end_date)


def refresh_tier(
    tier: Tier, dealer_ids: Collection[UUID], start_date: date, end_date: date
) -> None:
    unit_start = cast(func.date_trunc(tier.unit, DailyRollup.date), Date).label("date")
    rows = (
        select(DailyRollup.dealer_id, unit_start, *build_metric_sums(DailyRollup.__table__.c))
        .where(
            DailyRollup.dealer_id.in_(dealer_ids),
            DailyRollup.date >= tier.get_start(start_date),
            DailyRollup.date < tier.get_next_start(end_date),
        )
        .group_by(unit_start, DailyRollup.dealer_id)
    )
    replace_rows(tier.model, rows)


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
