from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from vitrin.ads.models import AdObjective
from vitrin.ads.summaries import Ad
from vitrin.content.limits import LIMITS
from vitrin.core.errors import FieldError
from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import Money, MoneyInput, Schema, VersionRequest
from vitrin.media.schemas import MediaFile
from vitrin.organizations.scope import ScopeQuery

MIN_RADIUS_KM, MAX_RADIUS_KM = 1, 80
MIN_AGE, MAX_AGE = 18, 65

Age = Annotated[int, Field(ge=MIN_AGE, le=MAX_AGE)]
AdText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=LIMITS.max_caption_length)
]
UrlText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)]


class AdGroup(StrEnum):
    RUNNING = "running"
    PENDING = "pending"
    ENDED = "ended"


class AdQuery(ScopeQuery, PageQuery):
    group: AdGroup | None = None


class AdPage(Schema):
    items: list[Ad]
    next_cursor: str | None


class AdAudience(Schema):
    objective: AdObjective
    radius_km: int = Field(ge=MIN_RADIUS_KM, le=MAX_RADIUS_KM)
    age_min: Age
    age_max: Age


class AudienceEstimate(Schema):
    """The bounds are null when Meta has no estimate."""

    lower_bound: int | None = None
    upper_bound: int | None = None


class AdDraft(AdAudience):
    """The settings of a new ad, which starts today."""

    # Either a published post, or new media with its text.
    content_item_id: UUID | None = None
    text: AdText = ""
    destination_url: UrlText = ""
    privacy_policy_url: UrlText = ""
    is_financing_offer: bool = False
    daily_budget: MoneyInput
    end_date: date


class AdCreation(AdDraft):
    id: UUID
    media_id: UUID | None = None


class AdBudgetChoice(Schema):
    daily_budget: Money
    end_date: date


class AdQuote(Schema):
    start_date: date
    day_count: int
    total_budget: Money
    # Of the cap, with this ad, in the month that has the least left.
    left_after: Money
    requires_approval: bool
    field_errors: list[FieldError]
    # Set when the total exceeds the cap and a smaller one would fit.
    largest_budget: AdBudgetChoice | None
    destination_url: str | None = None
    privacy_policy_url: str | None = None


class DailyBudgetRequest(Schema):
    daily_budget: MoneyInput


class AdBudgetUpdate(DailyBudgetRequest, VersionRequest):
    pass


class PromotablePost(Schema):
    id: UUID
    title: str
    text: str
    media: MediaFile


class PromotablePostPage(Schema):
    items: list[PromotablePost]
    next_cursor: str | None


class AdBlocker(StrEnum):
    NOT_CONNECTED = "ad_account_missing"
    RECONNECT_REQUIRED = "ad_account_disconnected"
    SUSPENDED = "ads_suspended"


class AdLimits(Schema):
    min_radius_km: int = MIN_RADIUS_KM
    max_radius_km: int = MAX_RADIUS_KM
    min_financing_radius_km: int
    min_age: int = MIN_AGE
    max_age: int = MAX_AGE
    min_daily_budget: Money
    today: date
    last_end_date: date


class QuickAdQuery(Schema):
    content_id: UUID | None = None
    # An earlier ad to copy, in place of the dealer's last one.
    source_ad_id: UUID | None = None


class QuickAdSetup(Schema):
    blocker: AdBlocker | None
    limits: AdLimits
    post: PromotablePost | None
    # The media and text of a copied ad that promoted no post.
    media: MediaFile | None
    text: str
    objective: AdObjective
    radius_km: int
    age_min: int
    age_max: int
    destination_url: str
    privacy_policy_url: str
    is_financing_offer: bool
    daily_budget: Money
    end_date: date
