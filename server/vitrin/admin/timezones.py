from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel.dates import get_timezone_location

from vitrin.admin.schemas import AdminListQuery, TimezoneOption, TimezonePage
from vitrin.core.clock import get_current_time
from vitrin.core.search import fold_text
from vitrin.organizations.models import Language


def list_geographic_timezones() -> list[str]:
    """zone.tab omits aliases, such as Europe/Belfast, which would repeat a city."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    return [line.split("\t")[2] for line in lines if not line.startswith("#")]


@cache
def list_timezone_cities(language: Language) -> list[tuple[str, str]]:
    """Return each timezone name with its city in `language`, ordered by name."""
    return [
        (name, get_timezone_location(name, language.value, return_city=True))
        for name in sorted([*list_geographic_timezones(), "UTC"])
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
