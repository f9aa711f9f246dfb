from functools import cache
from zoneinfo import ZoneInfo

from babel.dates import get_timezone_location

from vitrin.admin.fields import get_timezone_names
from vitrin.admin.schemas import AdminListQuery, TimezoneOption, TimezonePage
from vitrin.core.clock import get_current_time
from vitrin.core.search import fold_text
from vitrin.organizations.models import Language


@cache
def list_timezone_cities(language: Language) -> list[tuple[str, str]]:
    """Return each timezone name with its city in `language`, ordered by name."""
    return [
        (name, get_timezone_location(name, language.value, return_city=True))
        for name in sorted(get_timezone_names())
    ]


def format_utc_offset(timezone_name: str) -> str:
    offset = f"{get_current_time().astimezone(ZoneInfo(timezone_name)):%z}"
    return f"UTC{offset[:3]}:{offset[3:]}"


def search_timezones(language: Language, query: AdminListQuery) -> TimezonePage:
    """The cursor is the last timezone name of the previous page."""
    matches = [
        (name, city)
        for name, city in list_timezone_cities(language)
        if name > (query.cursor or "")
        and fold_text(query.search) in fold_text(f"{name.replace('_', ' ')} {city}")
    ]
    items = [
        TimezoneOption(id=name, city=city, utc_offset=format_utc_offset(name))
        for name, city in matches[: query.limit]
    ]
    return TimezonePage(
        items=items, next_cursor=items[-1].id if len(matches) > query.limit else None
    )
