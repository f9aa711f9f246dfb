from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_local_time(instant: datetime, timezone_name: str) -> datetime:
    """Return the naive wall-clock time of `instant` in `timezone_name`, in whole seconds."""
    return instant.astimezone(ZoneInfo(timezone_name)).replace(tzinfo=None, microsecond=0)


def get_local_date(timezone_name: str) -> date:
    return to_local_time(get_current_time(), timezone_name).date()


def get_next_month(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1)


def get_utc_offset_minutes(timezone_name: str) -> int:
    offset = get_current_time().astimezone(ZoneInfo(timezone_name)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
