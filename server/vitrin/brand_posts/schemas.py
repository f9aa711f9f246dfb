from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vitrin.brand_posts.models import Distribution
from vitrin.content.models import ContentFormat, ContentState
from vitrin.content.schemas import Caption, MediaIds, Platforms, ScheduledLocalTime
from vitrin.content.summaries import ContentSummary
from vitrin.core.errors import FieldError
from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import LocalTime, Name, Schema
from vitrin.media.schemas import MediaFile
from vitrin.metrics.schemas import EngagementMetrics
from vitrin.organizations.schemas import DealerSummary
from vitrin.organizations.scope import ScopeQuery
from vitrin.publishing.failures import FailureCode
from vitrin.social_accounts.models import Platform


class BrandPostFields(Schema):
    format: ContentFormat
    platforms: Platforms
    caption: Caption
    media_ids: MediaIds
    # The audience is the union of both lists.
    region_ids: list[UUID] = Field(max_length=500)
    dealer_ids: list[UUID] = Field(max_length=5000)
    distribution: Distribution
    # Ignored for an offer.
    scheduled_local_time: ScheduledLocalTime | None = None
    # Ignored for a scheduled post.
    expires_on: Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))] | None = None


class BrandPostCreation(BrandPostFields):
    id: UUID
    title: Name


class BrandPostPreviewRequest(BrandPostFields):
    # Defaults to the first dealer that can take the post.
    preview_dealer_id: UUID | None = None


class BlockedDealer(Schema):
    id: UUID
    name: str
    blocker: FieldError


class DealerPreview(Schema):
    dealer: DealerSummary
    # Null when the dealer lacks a variable.
    caption: str | None
    blocker: FieldError | None


class BrandPostPreview(Schema):
    field_errors: list[FieldError]
    eligible_count: int
    blocked_dealers: list[BlockedDealer]
    dealer_preview: DealerPreview | None


class AdoptionStatus(StrEnum):
    PUBLISHED = "published"
    SCHEDULED = "scheduled"
    # Edited by the dealer, and not yet reviewed or scheduled.
    PENDING = "pending"
    FAILED = "failed"
    UNUSED = "unused"
    # The dealer could not take a scheduled post.
    SKIPPED = "skipped"
    CANCELLED = "cancelled"


class AdoptionCounts(Schema):
    total: int = 0
    published: int = 0
    scheduled: int = 0
    pending: int = 0
    failed: int = 0
    unused: int = 0
    skipped: int = 0
    cancelled: int = 0


class BrandPostHeader(Schema):
    id: UUID
    title: str
    distribution: Distribution
    format: ContentFormat
    platforms: list[Platform]
    thumbnail_url: str
    local_time: LocalTime | None
    expires_on: date | None
    created_at: datetime


class BrandPostSummary(BrandPostHeader):
    counts: AdoptionCounts
    has_ended: bool


class BrandPostDetail(BrandPostSummary):
    caption: str
    media: list[MediaFile]
    author_name: str | None
    metrics: EngagementMetrics
    can_cancel: bool


class BrandPostQuery(ScopeQuery, PageQuery):
    # Each post's counts read one row per dealer.
    limit: int = Field(default=10, ge=1, le=100)


class BrandPostPage(Schema):
    items: list[BrandPostSummary]
    next_cursor: str | None


class DealerResultQuery(ScopeQuery, PageQuery):
    status: AdoptionStatus | None = None


class DealerFailure(Schema):
    platform: Platform
    failure_code: FailureCode | None
    failure_message: str | None


class DealerResult(Schema):
    # The dealer's id.
    id: UUID
    name: str
    status: AdoptionStatus
    content_id: UUID | None
    blocker: FieldError | None
    failure: DealerFailure | None
    metrics: EngagementMetrics


class DealerResultPage(Schema):
    items: list[DealerResult]
    next_cursor: str | None


class BrandPostRetryResult(Schema):
    retried_count: int
    # Failures of a suspended or disconnected dealer, and those that the dealer has duplicated.
    skipped_count: int


class OfferSummary(BrandPostHeader):
    # The state of the dealer's item, if it has one.
    content_state: ContentState | None
    # Why the dealer cannot take the offer now.
    blocker: FieldError | None


class OfferDetail(OfferSummary):
    caption: str | None
    media: list[MediaFile]
    content: ContentSummary | None
    # The dealer has no item, or only an unedited draft.
    is_unused: bool


class OfferQuery(PageQuery):
    # Only the offers that the dealer has not submitted yet.
    unused: bool = False


class OfferPage(Schema):
    items: list[OfferSummary]
    next_cursor: str | None


class OfferSubmission(Schema):
    # Null publishes now.
    scheduled_local_time: ScheduledLocalTime | None
