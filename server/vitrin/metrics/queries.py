"""Reads of the stored metrics. Callers apply the user's scope."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, true, union_all

from vitrin.core.database import db
from vitrin.metrics.models import ContentTotal, DailyRollup
from vitrin.metrics.rollups import select_newest_snapshot
from vitrin.metrics.schemas import ContentMetrics, EngagementMetrics, PlatformMetrics
from vitrin.metrics.sums import build_metric_sums
from vitrin.metrics.tiers import cover_range
from vitrin.publishing.models import Publication


@dataclass(frozen=True)
class DailyReach:
    # One value per day of the range. A day without data is None.
    values: list[int | None]
    total: int | None
    pulled_at: datetime | None


def select_dealer_totals(start_date: date, end_date: date) -> Select[*tuple[Any, ...]]:
    """Per dealer: dealer_id, reach, impressions, engagements, clicks, spend and pulled_at."""
    parts = [
        select(model).where(model.date.between(part_start, part_end))
        for model, part_start, part_end in cover_range(start_date, end_date)
    ]
    rows = union_all(*parts).subquery()
    return select(rows.c.dealer_id, *build_metric_sums(rows.c)).group_by(rows.c.dealer_id)


def load_daily_reach(dealer_id: UUID, start_date: date, end_date: date) -> DailyReach:
    rows = db.session.execute(
        select(DailyRollup.date, DailyRollup.reach, DailyRollup.pulled_at).where(
            DailyRollup.dealer_id == dealer_id,
            DailyRollup.date.between(start_date, end_date),
            DailyRollup.reach.is_not(None),
        )
    ).all()
    reach_by_date = {row.date: row.reach for row in rows}
    day_count = (end_date - start_date).days + 1
    return DailyReach(
        values=[reach_by_date.get(start_date + timedelta(days=i)) for i in range(day_count)],
        total=sum(reach_by_date.values()) if rows else None,
        pulled_at=max((row.pulled_at for row in rows), default=None),
    )


def load_content_metrics(content_item_id: UUID) -> ContentMetrics:
    newest = select_newest_snapshot().lateral()
    rows = db.session.execute(
        select(Publication.platform, newest)
        .join(newest, true())
        .where(Publication.content_item_id == content_item_id)
        .order_by(Publication.platform)
    )
    total = db.session.get(ContentTotal, content_item_id)
    return ContentMetrics(
        platforms=[PlatformMetrics.model_validate(row) for row in rows],
        total=EngagementMetrics.model_validate(total or {}),
        pulled_at=total.pulled_at if total else None,
    )
