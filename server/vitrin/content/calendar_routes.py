from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.content.calendar import (
    CalendarItemPage,
    CalendarItemQuery,
    CalendarOverview,
    CalendarQuery,
    build_calendar_item_page,
    build_calendar_overview,
)
from vitrin.core.resources import Resource

blueprint = Blueprint("calendar", __name__, url_prefix="/calendar")


@blueprint.get("")
@endpoint(Resource.CONTENT, Resource.ORGANIZATION)
def get_calendar(query: CalendarQuery) -> CalendarOverview:
    return build_calendar_overview(get_current_user(), query)


@blueprint.get("/items")
@endpoint(Resource.CONTENT, Resource.ORGANIZATION)
def list_calendar_items(query: CalendarItemQuery) -> CalendarItemPage:
    return build_calendar_item_page(get_current_user(), query)
