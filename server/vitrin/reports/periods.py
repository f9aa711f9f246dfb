"""Date ranges of a report, their comparison periods and their chart buckets."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from itertools import count

from vitrin.core.clock import ONE_DAY, get_next_month
from vitrin.core.errors import FieldError, ValidationFailedError

MAX_MONTH_COUNT = 24
# A longer period is charted and compared by month.
MAX_DAILY_DAY_COUNT = 92
WEEKLY_DAY_COUNTS = range(14, 185)


class RangePreset(StrEnum):
    LAST_7_DAYS = "7d"
    LAST_30_DAYS = "30d"
    LAST_12_MONTHS = "12m"


class Bucket(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class Period:
    """Both dates are inclusive."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1


def add_months(day: date, month_count: int) -> date:
    """A day that the target month lacks becomes its last day."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    month_start = date(year, month_index + 1, 1)
    return min(month_start + timedelta(days=day.day - 1), get_next_month(month_start) - ONE_DAY)


def resolve_preset(preset: RangePreset, today: date) -> Period:
    start_dates = {
        RangePreset.LAST_7_DAYS: today - timedelta(days=6),
        RangePreset.LAST_30_DAYS: today - timedelta(days=29),
        RangePreset.LAST_12_MONTHS: add_months(today.replace(day=1), -11),
    }
    return Period(start_dates[preset], today)


def build_custom_period(start_date: date | None, end_date: date | None) -> Period:
    if start_date is None or end_date is None:
        field = "startDate" if start_date is None else "endDate"
        raise ValidationFailedError(FieldError(field=field, code="required"))
    if end_date < start_date:
        raise ValidationFailedError(FieldError(field="endDate", code="report_range_reversed"))
    if end_date >= add_months(start_date, MAX_MONTH_COUNT):
        raise ValidationFailedError(
            FieldError(
                field="endDate", code="report_range_too_long", params={"limit": MAX_MONTH_COUNT}
            )
        )
    return Period(start_date, end_date)


def get_previous_period(period: Period) -> Period:
    """The same number of days just before; for a long period, the same dates months earlier."""
    if period.day_count <= MAX_DAILY_DAY_COUNT:
        length = timedelta(days=period.day_count)
        return Period(period.start_date - length, period.end_date - length)
    month_count = next(
        candidate
        for candidate in count(1)
        if add_months(period.end_date, -candidate) < period.start_date
    )
    end_date = add_months(period.end_date, -month_count)
    if (period.end_date + ONE_DAY).day == 1:
        end_date = min(get_next_month(end_date), period.start_date) - ONE_DAY
    return Period(add_months(period.start_date, -month_count), end_date)


def list_buckets(period: Period) -> list[Bucket]:
    """The buckets that give a readable chart of `period`, the default first."""
    default = Bucket.DAY if period.day_count <= MAX_DAILY_DAY_COUNT else Bucket.MONTH
    return [default, Bucket.WEEK] if period.day_count in WEEKLY_DAY_COUNTS else [default]


def split_period(period: Period, bucket: Bucket) -> list[Period]:
    """Weeks count from the start of the period. Months are calendar months."""
    parts = []
    start_date = period.start_date
    while start_date <= period.end_date:
        next_start_date = {
            Bucket.DAY: start_date + ONE_DAY,
            Bucket.WEEK: start_date + timedelta(weeks=1),
            Bucket.MONTH: get_next_month(start_date),
        }[bucket]
        parts.append(Period(start_date, min(next_start_date - ONE_DAY, period.end_date)))
        start_date = next_start_date
    return parts


def ends_within_bucket(period: Period, bucket: Bucket) -> bool:
    """Whether the day after `period` belongs to its last bucket."""
    extended_period = Period(period.start_date, period.end_date + ONE_DAY)
    return split_period(extended_period, bucket)[-1].day_count > 1
