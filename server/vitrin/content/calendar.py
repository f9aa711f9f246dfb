"""Content by day. An item belongs to the day of its scheduled time in its dealer's timezone."""

import datetime as dt
from collections import defaultdict
from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement, Date, DateTime, Select, and_, cast, func, select

from vitrin.content.models import ContentItem, ContentState
from vitrin.content.summaries import (
    ContentSummary,
    build_content_summary,
    build_summary_load_options,
)
from vitrin.core.database import db
from vitrin.core.errors import FieldError, ValidationFailedError
from vitrin.core.pagination import PageQuery, paginate
from vitrin.core.schemas import Schema
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope

# The six weeks of a month view.
MAX_RANGE_DAYS = 42
MAX_EMBEDDED_ITEM_COUNT = 150
MAX_UTC_OFFSET = dt.timedelta(hours=14)

CalendarDate = Annotated[dt.date, Field(ge=dt.date(2000, 1, 1), le=dt.date(2200, 1, 1))]

scheduled_local_time = func.timezone(Dealer.timezone, ContentItem.scheduled_at, type_=DateTime)
scheduled_local_date = cast(scheduled_local_time, Date)


class CalendarQuery(ScopeQuery):
    start_date: CalendarDate
    end_date: CalendarDate


class CalendarItemQuery(CalendarQuery, PageQuery):
    pass


class CalendarStateCount(Schema):
    state: ContentState
    count: int


class CalendarDay(Schema):
    date: dt.date
    states: list[CalendarStateCount]


class CalendarOverview(Schema):
    days: list[CalendarDay]
    # All items of the range, so that each day opens offline. Null if there are too many.
    items: list[ContentSummary] | None


class CalendarItemPage(Schema):
    items: list[ContentSummary]
    next_cursor: str | None


def build_date_condition(start_date: dt.date, end_date: dt.date) -> ColumnElement[bool]:
    """Condition on `ContentItem` joined to `Dealer`. The UTC bounds let it use an index."""
    earliest = dt.datetime.combine(start_date, dt.time.min, dt.UTC) - MAX_UTC_OFFSET
    latest = dt.datetime.combine(end_date, dt.time.max, dt.UTC) + MAX_UTC_OFFSET
    return and_(
        ContentItem.scheduled_at.between(earliest, latest),
        scheduled_local_date.between(start_date, end_date),
    )


def select_range_items(user: User, query: CalendarQuery) -> Select[ContentItem]:
    if not 0 <= (query.end_date - query.start_date).days < MAX_RANGE_DAYS:
        raise ValidationFailedError(FieldError(field="endDate", code="invalid"))
    return (
        select(ContentItem)
        .join(Dealer)
        .where(
            build_dealer_scope(user, query), build_date_condition(query.start_date, query.end_date)
        )
    )


def build_calendar_overview(user: User, query: CalendarQuery) -> CalendarOverview:
    statement = select_range_items(user, query)
    rows = db.session.execute(
        statement.with_only_columns(scheduled_local_date, ContentItem.state, func.count())
        .group_by(scheduled_local_date, ContentItem.state)
        .order_by(scheduled_local_date, ContentItem.state)
    ).all()
    states_by_date = defaultdict(list)
    for date, state, count in rows:
        states_by_date[date].append(CalendarStateCount(state=state, count=count))
    days = [CalendarDay(date=date, states=states) for date, states in states_by_date.items()]
    if sum(count for _, _, count in rows) > MAX_EMBEDDED_ITEM_COUNT:
        return CalendarOverview(days=days, items=None)
    items = db.session.scalars(
        statement.options(*build_summary_load_options()).order_by(
            scheduled_local_time, ContentItem.id
        )
    )
    return CalendarOverview(days=days, items=[build_content_summary(item) for item in items])


def build_calendar_item_page(user: User, query: CalendarItemQuery) -> CalendarItemPage:
    statement = select_range_items(user, query).options(*build_summary_load_options())
    items, next_cursor = paginate(statement, query, [scheduled_local_time, ContentItem.id])
    return CalendarItemPage(
        items=[build_content_summary(item) for item in items], next_cursor=next_cursor
    )
