from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from vitrin.content.limits import LIMITS
from vitrin.core.clock import get_current_time, to_local_time
from vitrin.core.errors import FieldError

SCHEDULE_FIELD = "scheduledLocalTime"


class NonexistentLocalTimeError(ValueError):
    """The clocks skip this local time when daylight saving time starts."""


def resolve_local_time(local_time: datetime, timezone_name: str) -> datetime:
    """Return the UTC instant of a naive `local_time`. An ambiguous time is its first occurrence."""
    instant = local_time.replace(tzinfo=ZoneInfo(timezone_name), fold=0).astimezone(UTC)
    if to_local_time(instant, timezone_name) != local_time.replace(microsecond=0):
        raise NonexistentLocalTimeError(f"{local_time} does not exist in {timezone_name}")
    return instant


def validate_local_time(local_time: datetime | None, timezone_name: str) -> list[FieldError]:
    """Check that `local_time` is set, exists in `timezone_name` and is in the schedule window."""
    if local_time is None:
        return [FieldError(field=SCHEDULE_FIELD, code="schedule_required")]
    try:
        instant = resolve_local_time(local_time, timezone_name)
    except NonexistentLocalTimeError:
        return [FieldError(field=SCHEDULE_FIELD, code="nonexistent_local_time")]
    now = get_current_time()
    if instant - now < timedelta(minutes=LIMITS.min_schedule_minutes):
        code, limit = "schedule_too_soon", LIMITS.min_schedule_minutes
    elif local_time - to_local_time(now, timezone_name) > timedelta(days=LIMITS.max_schedule_days):
        code, limit = "schedule_too_late", LIMITS.max_schedule_days
    else:
        return []
    return [FieldError(field=SCHEDULE_FIELD, code=code, params={"limit": limit})]
