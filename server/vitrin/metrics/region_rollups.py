"""Keeps `RegionRollup` equal to the daily rollups of each region's current dealers."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, event, func, insert, select
from sqlalchemy.orm import Session

from vitrin.core.database import db
from vitrin.metrics.models import DailyRollup, RegionRollup
from vitrin.metrics.sums import build_metric_sums
from vitrin.organizations.models import Dealer

STALE_RANGES_KEY = "stale_region_ranges"


def invalidate_region_rollups(
    region_id: UUID, start_date: date = date.min, end_date: date = date.max
) -> None:
    """Recompute these dates of the region when the current transaction commits."""
    ranges = db.session.info.setdefault(STALE_RANGES_KEY, {})
    stale_start, stale_end = ranges.get(region_id, (start_date, end_date))
    ranges[region_id] = (min(start_date, stale_start), max(end_date, stale_end))


@event.listens_for(Session, "before_commit")
def refresh_stale_regions(session: Session) -> None:
    """Region locks are a transaction's last locks, in sorted order, so they cannot deadlock."""
    if session.in_nested_transaction():
        return
    for region_id, dates in sorted(session.info.pop(STALE_RANGES_KEY, {}).items()):
        session.flush()
        # Without the lock, two transactions would each sum the rows without the other's change.
        session.execute(select(func.pg_advisory_xact_lock(region_id.int % 2**63)))
        replace_region_rows(session, region_id, *dates)


def replace_region_rows(
    session: Session, region_id: UUID, start_date: date, end_date: date
) -> None:
    session.execute(
        delete(RegionRollup).where(
            RegionRollup.region_id == region_id, RegionRollup.date.between(start_date, end_date)
        )
    )
    rows = (
        select(Dealer.region_id, DailyRollup.date, *build_metric_sums(DailyRollup.__table__.c))
        .join_from(DailyRollup, Dealer)
        .where(Dealer.region_id == region_id, DailyRollup.date.between(start_date, end_date))
        .group_by(Dealer.region_id, DailyRollup.date)
    )
    session.execute(insert(RegionRollup).from_select(list(rows.selected_columns.keys()), rows))
