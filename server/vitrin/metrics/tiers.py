"""The calendar units that have a rollup per dealer, and how they cover a date range."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from vitrin.core.clock import ONE_DAY
from vitrin.metrics.models import (
    DailyRollup,
    DealerRollup,
    MonthlyRollup,
    QuarterlyRollup,
    WeeklyRollup,
)


@dataclass(frozen=True)
class Tier:
    model: type[DealerRollup]
    # The field name for PostgreSQL's date_trunc, with which `get_start` must agree.
    unit: str
    get_start: Callable[[date], date]
    max_day_count: int

    def get_next_start(self, day: date) -> date:
        return self.get_start(self.get_start(day) + timedelta(days=self.max_day_count))


# From the longest unit to the shortest.
TIERS = (
    Tier(
        QuarterlyRollup, "quarter", lambda day: date(day.year, (day.month - 1) // 3 * 3 + 1, 1), 92
    ),
    Tier(MonthlyRollup, "month", lambda day: day.replace(day=1), 31),
    Tier(WeeklyRollup, "week", lambda day: day - timedelta(days=day.weekday()), 7),
)


def cover_range(
    start_date: date, end_date: date, tiers: Sequence[Tier] = TIERS
) -> Iterator[tuple[type[DealerRollup], date, date]]:
    """Split the inclusive range into parts that each consist of whole rows of one table."""
    if start_date > end_date:
        return
    if not tiers:
        yield DailyRollup, start_date, end_date
        return
    tier, *shorter_tiers = tiers
    inner_start = tier.get_next_start(start_date - ONE_DAY)
    inner_end = tier.get_start(end_date + ONE_DAY) - ONE_DAY
    if inner_start > inner_end:
        yield from cover_range(start_date, end_date, shorter_tiers)
        return
    yield from cover_range(start_date, inner_start - ONE_DAY, shorter_tiers)
    yield tier.model, inner_start, inner_end
    yield from cover_range(inner_end + ONE_DAY, end_date, shorter_tiers)
