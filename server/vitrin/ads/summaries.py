"""An ad as the API returns it."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import joinedload
from sqlalchemy.sql.base import ExecutableOption

from vitrin.ads.budget import round_amount
from vitrin.ads.models import (
    OPEN_STATES,
    AdCampaign,
    AdObjective,
    AdPauseReason,
    AdProblemCode,
    AdState,
)
from vitrin.content.summaries import extract_title
from vitrin.core.clock import get_local_date
from vitrin.core.schemas import Money, Schema
from vitrin.media.schemas import MediaFile, build_media_file
from vitrin.organizations.schemas import DealerSummary

# Meta does not review a disapproved ad again, and the text of an ad cannot be edited.
PERMANENT_PROBLEMS = (AdProblemCode.DISAPPROVED, AdProblemCode.EXPIRED, AdProblemCode.BANNED_WORDS)


class AdProblem(Schema):
    code: AdProblemCode
    message: str | None


class AdFields(Schema):
    id: UUID
    version: int
    dealer: DealerSummary
    content_item_id: UUID | None
    text: str
    objective: AdObjective
    destination_url: str | None
    privacy_policy_url: str | None
    is_financing_offer: bool
    radius_km: int
    age_min: int
    age_max: int
    start_date: date
    end_date: date
    daily_budget: Money
    total_budget: Money
    # Set while an increase awaits approval.
    requested_daily_budget: Money | None
    requested_total_budget: Money | None
    state: AdState
    pause_reason: AdPauseReason | None
    is_in_meta_review: bool
    spend: Money
    reach: int | None
    impressions: int | None
    engagements: int | None
    clicks: int | None
    lead_count: int
    results_updated_at: datetime | None


class Ad(AdFields):
    # Empty when the ad has no text.
    title: str
    media: MediaFile
    problem: AdProblem | None
    cost_per_lead: Money | None
    # Paused or ended here, and not yet at Meta.
    is_stopping: bool
    # Ended, with its unspent budget still reserved.
    is_settling: bool
    can_retry: bool


def build_ad_load_options() -> tuple[ExecutableOption, ...]:
    """Loader options with which `build_ad` runs no query."""
    return (
        joinedload(AdCampaign.dealer, innerjoin=True),
        joinedload(AdCampaign.media, innerjoin=True),
    )


def can_retry(ad: AdCampaign) -> bool:
    return (
        ad.state == AdState.FAILED
        and ad.problem_code not in PERMANENT_PROBLEMS
        and ad.spend == 0
        and ad.end_date >= get_local_date(ad.dealer.timezone)
    )


def build_problem(ad: AdCampaign) -> AdProblem | None:
    is_sync_blocked = ad.sync_error_code != AdProblemCode.META_UNAVAILABLE
    if ad.sync_error_code and is_sync_blocked and ad.settled_at is None:
        return AdProblem(code=ad.sync_error_code, message=ad.sync_error_message)
    if ad.problem_code:
        return AdProblem(code=ad.problem_code, message=ad.problem_message)
    return None


def build_ad(ad: AdCampaign) -> Ad:
    should_deliver = ad.state in (AdState.SUBMITTING, AdState.ACTIVE)
    return Ad(
        **dict(AdFields.model_validate(ad)),
        title=extract_title(ad.text),
        media=build_media_file(ad.media),
        problem=build_problem(ad),
        cost_per_lead=round_amount(ad.spend / ad.lead_count) if ad.lead_count else None,
        is_stopping=not should_deliver and ad.confirmed_active is not False,
        is_settling=ad.state not in OPEN_STATES and ad.settled_at is None,
        can_retry=can_retry(ad),
    )
