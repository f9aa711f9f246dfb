from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from vitrin.brand_rules.matching import BannedWordMatch
from vitrin.content.models import ContentFormat, ContentState
from vitrin.content.summaries import ContentSummary
from vitrin.core.errors import FieldError
from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import LocalTime, Schema, VersionRequest
from vitrin.organizations.scope import ScopeQuery
from vitrin.social_accounts.models import Platform


def normalize_local_time(local_time: datetime) -> datetime:
    if not 2000 <= local_time.year <= 2999:
        raise ValueError("local_time must be between the years 2000 and 2999")
    return local_time.replace(microsecond=0)


# These bounds exceed the content limits, because a draft may be invalid.
Caption = Annotated[str, Field(max_length=20_000)]
MediaIds = Annotated[list[UUID], Field(max_length=30)]
Platforms = Annotated[
    list[Platform], Field(max_length=10), AfterValidator(lambda values: sorted(set(values)))
]
ScheduledLocalTime = Annotated[LocalTime, AfterValidator(normalize_local_time)]


class ContentFields(Schema):
    format: ContentFormat
    platforms: Platforms
    caption: Caption
    media_ids: MediaIds
    publish_now: bool = False
    scheduled_local_time: ScheduledLocalTime | None = None


class ContentCreation(ContentFields):
    id: UUID


class ContentUpdate(VersionRequest):
    """An omitted field keeps its value. A null `scheduled_local_time` removes the date."""

    format: ContentFormat | None = None
    platforms: Platforms | None = None
    caption: Caption | None = None
    media_ids: MediaIds | None = None
    publish_now: bool | None = None
    scheduled_local_time: ScheduledLocalTime | None = None


class ContentRescheduling(VersionRequest):
    scheduled_local_time: ScheduledLocalTime


class ContentDuplication(Schema):
    # The id of the new draft.
    id: UUID


class ContentValidation(Schema):
    field_errors: list[FieldError]
    banned_words: list[BannedWordMatch]
    caption_length: int


class ContentQuery(ScopeQuery, PageQuery):
    states: list[ContentState] = Field(default_factory=list, max_length=len(ContentState))
    undated: bool | None = None
    format: ContentFormat | None = None


class ContentPage(Schema):
    items: list[ContentSummary]
    next_cursor: str | None
