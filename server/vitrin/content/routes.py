from flask import Blueprint
from sqlalchemy import select

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.content.models import ContentItem
from vitrin.content.summaries import (
    ContentSummary,
    build_content_summary,
    build_summary_load_options,
)
from vitrin.core.pagination import PageQuery, paginate
from vitrin.core.resources import Resource
from vitrin.core.schemas import Schema
from vitrin.organizations.models import Dealer
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope

blueprint = Blueprint("content", __name__)


class ContentQuery(ScopeQuery, PageQuery):
    pass


class ContentPage(Schema):
    items: list[ContentSummary]
    next_cursor: str | None


@blueprint.get("/content")
@endpoint(Resource.CONTENT)
def list_content(query: ContentQuery) -> ContentPage:
    statement = (
        select(ContentItem)
        .join(Dealer)
        .where(build_dealer_scope(get_current_user(), query))
        .options(*build_summary_load_options())
    )
    items, next_cursor = paginate(
        statement, query, [ContentItem.created_at, ContentItem.id], descending=True
    )
    return ContentPage(
        items=[build_content_summary(item) for item in items], next_cursor=next_cursor
    )
