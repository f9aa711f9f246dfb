from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vitrin.content.summaries import ContentSummary
from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import Money, Schema
from vitrin.metrics.schemas import EngagementMetrics, Percentage
from vitrin.organizations.scope import ScopeQuery
from vitrin.reports.models import ExportFormat, ExportStatus
from vitrin.reports.periods import Bucket, RangePreset

ReportDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]


class RankingGroup(StrEnum):
    REGION = "region"
    DEALER = "dealer"


class ReportMetric(StrEnum):
    REACH = "reach"
    ENGAGEMENT_RATE = "engagementRate"
    SPEND = "spend"


class ReportFilter(ScopeQuery):
    """`startDate` and `endDate` are inclusive, and replace `preset` when given."""

    preset: RangePreset = RangePreset.LAST_30_DAYS
    start_date: ReportDate | None = None
    end_date: ReportDate | None = None


class ReportQuery(ReportFilter):
    # A bucket that does not suit the period is replaced by the default one.
    bucket: Bucket | None = None


class TopPostQuery(ReportFilter, PageQuery):
    pass


class RankingQuery(ReportFilter, PageQuery):
    group_by: RankingGroup = RankingGroup.DEALER
    sort_by: ReportMetric = ReportMetric.REACH


class ReportPeriod(Schema):
    start_date: date
    end_date: date


class ReportTotals(EngagementMetrics):
    spend: Money | None = None


class ReportChanges(Schema):
    """Against the previous period: in percent, and in percentage points for the rate."""

    reach: Percentage | None
    engagement_rate: Percentage | None
    spend: Percentage | None


class ReportPoint(ReportPeriod):
    current: ReportTotals
    previous: ReportTotals


class TopPost(Schema):
    id: UUID
    content: ContentSummary
    published_date: date
    metrics: EngagementMetrics


class Report(Schema):
    scope_name: str
    period: ReportPeriod
    previous_period: ReportPeriod
    has_activity: bool
    totals: ReportTotals
    previous_totals: ReportTotals
    changes: ReportChanges
    bucket: Bucket
    available_buckets: list[Bucket]
    points: list[ReportPoint]
    ends_with_partial_bucket: bool
    top_posts: list[TopPost]
    # The time of the newest snapshot in the period.
    pulled_at: datetime | None


class TopPostPage(Schema):
    items: list[TopPost]
    next_cursor: str | None


class RankingEntry(Schema):
    id: UUID
    rank: int
    name: str
    # Null for a region.
    region_name: str | None
    dealer_count: int
    is_archived: bool
    totals: ReportTotals


class RankingPage(Schema):
    items: list[RankingEntry]
    next_cursor: str | None


class ExportRequest(Schema):
    id: UUID
    format: ExportFormat
    report: ReportQuery


class ExportDetail(Schema):
    id: UUID
    format: ExportFormat
    status: ExportStatus
    progress_percentage: int
    file_name: str
    # Relative to the API, and requires the requester's bearer token. Null until ready.
    file_url: str | None
    expires_at: datetime
