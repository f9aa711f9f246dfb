"""What users do with existing ads."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from vitrin.ads.access import AdAccess, load_access
from vitrin.ads.commitments import notify_if_near_cap
from vitrin.ads.lifecycle import (
    change_state,
    clear_budget_request,
    drop_elapsed_days,
    notify_dealer,
    record_change,
    require_state,
    set_problem,
)
from vitrin.ads.models import (
    CLOSED_STATES,
    RUNNING_STATES,
    WAITING_STATES,
    AdCampaign,
    AdPauseReason,
    AdProblemCode,
    AdState,
)
from vitrin.ads.quotes import calculate_available_budget, list_cap_errors, quote_budget_change
from vitrin.ads.review import list_text_errors, request_review
from vitrin.ads.schemas import AdBudgetUpdate, AdGroup, AdPage, AdQuery
from vitrin.ads.submission import require_no_blocker
from vitrin.ads.summaries import build_ad, build_ad_load_options, can_retry
from vitrin.approvals.queue import cancel_approval
from vitrin.content.validation import raise_field_errors
from vitrin.core.errors import ConflictError, check_version
from vitrin.core.pagination import paginate
from vitrin.notifications.codes import NotificationCode
from vitrin.organizations.models import Dealer, Role, User
from vitrin.organizations.scope import build_dealer_scope, get_dealer_record, get_own_dealer

STATES_BY_GROUP = {
    AdGroup.RUNNING: RUNNING_STATES,
    AdGroup.PENDING: WAITING_STATES,
    AdGroup.ENDED: CLOSED_STATES,
}


def list_ads(user: User, query: AdQuery) -> AdPage:
    statement = select(AdCampaign).join(Dealer).where(build_dealer_scope(user, query))
    if query.group:
        statement = statement.where(AdCampaign.state.in_(STATES_BY_GROUP[query.group]))
    ads, next_cursor = paginate(
        statement.options(*build_ad_load_options()),
        query,
        [AdCampaign.created_at, AdCampaign.id],
        descending=True,
    )
    return AdPage(items=[build_ad(ad) for ad in ads], next_cursor=next_cursor)


def lock_ad(user: User, ad_id: UUID) -> AdCampaign:
    return get_dealer_record(user, AdCampaign, ad_id, lock=True)


def lock_dealer_and_ad(user: User, ad_id: UUID) -> AdCampaign:
    """For a change that can reserve more of the cap."""
    get_own_dealer(user, lock=True)
    return lock_ad(user, ad_id)


def pause_ad(user: User, ad: AdCampaign) -> None:
    if user.role == Role.DEALER:
        require_state(ad, AdState.ACTIVE)
        change_state(ad, AdState.PAUSED, AdPauseReason.DEALER)
        return
    # Taking over another pause keeps the dealer, or the end of a suspension, from resuming.
    require_state(ad, *RUNNING_STATES)
    if ad.pause_reason != AdPauseReason.HEADQUARTERS:
        change_state(ad, AdState.PAUSED, AdPauseReason.HEADQUARTERS)
        notify_dealer(ad, NotificationCode.AD_PAUSED_BY_HEADQUARTERS)


def resume_ad(user: User, ad: AdCampaign) -> None:
    require_state(ad, AdState.PAUSED)
    require_no_blocker(ad.dealer)
    if user.role == Role.DEALER and ad.pause_reason == AdPauseReason.HEADQUARTERS:
        raise ConflictError("ad_paused_by_headquarters")
    if user.role != Role.DEALER and ad.pause_reason == AdPauseReason.DEALER:
        raise ConflictError("ad_paused_by_dealer")
    change_state(ad, AdState.ACTIVE)


def update_budget(ad: AdCampaign, update: AdBudgetUpdate) -> None:
    check_version(ad.version, update.version)
    require_state(ad, *RUNNING_STATES)
    quote = quote_budget_change(ad, update.daily_budget)
    raise_field_errors(quote.field_errors)
    if ad.problem_code in (AdProblemCode.BUDGET_REFUSED, AdProblemCode.INCREASE_REJECTED):
        set_problem(ad, None)
    if quote.requires_approval:
        ad.requested_daily_budget = update.daily_budget
        ad.requested_total_budget = quote.total_budget
        request_review(ad)
    else:
        cancel_approval(ad.id)
        clear_budget_request(ad)
        ad.daily_budget = update.daily_budget
        ad.total_budget = quote.total_budget
    record_change(ad)
    notify_if_near_cap(ad.dealer)


def retry_ad(ad: AdCampaign) -> None:
    """Reserve the budget again and continue with the objects that Meta already has."""
    if not can_retry(ad):
        raise ConflictError("invalid_state", {"state": ad.state})
    require_no_blocker(ad.dealer)
    if ad.settled_at is not None:
        # The campaign is paused, and is activated only after Meta confirms the current total.
        ad.provider_budget = Decimal(0)
        ad.launched_at = None
        forget_objects_of_previous_account(ad)
    drop_elapsed_days(ad)
    available = calculate_available_budget(ad.dealer, ad.start_date, ad.end_date, ad)
    cap_errors = list_cap_errors(max(ad.total_budget, ad.provider_budget), available)
    raise_field_errors(list_text_errors(ad.dealer, ad.text) + cap_errors)
    ad.stopped_at = ad.settled_at = None
    ad.sync_failure_count = 0
    ad.sync_error_code = ad.sync_error_message = None
    if ad.external_creative_id is None:
        # The failure may have been the video's processing, which only a new upload repeats.
        ad.external_video_id = ad.video_processing_since = None
    set_problem(ad, None)
    change_state(ad, AdState.SUBMITTING)
    notify_if_near_cap(ad.dealer)


def forget_objects_of_previous_account(ad: AdCampaign) -> None:
    """Objects cannot move to the ad account that the dealer has selected since the failure."""
    access = load_access(ad.dealer)
    if isinstance(access, AdAccess) and access.account_id != ad.external_account_id:
        ad.external_account_id = ad.external_campaign_id = ad.external_ad_set_id = None
        ad.external_lead_form_id = ad.external_creative_id = ad.external_ad_id = None
        ad.confirmed_budget = None
