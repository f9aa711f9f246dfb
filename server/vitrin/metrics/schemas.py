from datetime import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import PlainSerializer, WithJsonSchema, computed_field

from vitrin.core.schemas import Schema
from vitrin.reports.engagement import calculate_engagement_rate
from vitrin.social_accounts.models import Platform

# 4.7 means 4.7%.
Percentage = Annotated[
    Decimal,
    PlainSerializer(float, return_type=float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]


class EngagementMetrics(Schema):
    reach: int | None = None
    impressions: int | None = None
    engagements: int | None = None
    clicks: int | None = None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def engagement_rate(self) -> Percentage | None:
        return calculate_engagement_rate(self.engagements, self.reach)


class PlatformMetrics(EngagementMetrics):
    platform: Platform
    pulled_at: datetime


class ContentMetrics(Schema):
    # A platform is absent until its first pull.
    platforms: list[PlatformMetrics]
    total: EngagementMetrics
    pulled_at: datetime | None
