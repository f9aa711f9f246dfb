"""Budget arithmetic. Dates are inclusive and in the dealer's timezone."""

from datetime import date, datetime, time, timedelta
from decimal import ROUND_HALF_UP, Decimal
from zoneinfo import ZoneInfo

CENT = Decimal("0.01")
MIN_DAILY_BUDGET = Decimal(50)
MAX_DAY_COUNT = 90


def round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def count_days(start_date: date, end_date: date) -> int:
    return (end_date - start_date).days + 1


def calculate_end_date(start_date: date, day_count: int) -> date:
    return start_date + timedelta(days=day_count - 1)


def calculate_total_budget(daily_budget: Decimal, start_date: date, end_date: date) -> Decimal:
    if end_date < start_date:
        raise ValueError(f"end_date {end_date} is before start_date {start_date}")
    return round_amount(daily_budget * count_days(start_date, end_date))


def calculate_end_time(end_date: date, timezone_name: str) -> datetime:
    """Return the last second of `end_date`, after which Meta spends nothing."""
    return datetime.combine(end_date, time(23, 59, 59), ZoneInfo(timezone_name))


def list_months(start_date: date, end_date: date) -> list[date]:
    """Return the first day of each month that the range overlaps."""
    days = (start_date + timedelta(days=index) for index in range(count_days(start_date, end_date)))
    return sorted({day.replace(day=1) for day in days})
