"""One pass of the worker over one ad. Any pass can be repeated, or interrupted at any point."""

from datetime import timedelta
from uuid import UUID

import structlog

from vitrin.ads.access import AdAccess, load_access
from vitrin.ads.budget import calculate_end_time
from vitrin.ads.convergence import converge_budget, converge_status, record_status
from vitrin.ads.creation import CreationCancelledError, create_objects
from vitrin.ads.lease import AdLease, claim_ad
from vitrin.ads.lifecycle import close_ad, drop_elapsed_days, fail_ad, notify_dealer
from vitrin.ads.models import (
    CLOSED_STATES,
    RUNNING_STATES,
    WAITING_STATES,
    AdCampaign,
    AdProblemCode,
    AdState,
)
from vitrin.ads.results import pull_delivery_status, pull_leads, pull_results
from vitrin.ads.review import list_text_errors
from vitrin.ads.suspension import apply_suspension
from vitrin.core.clock import get_current_time, get_local_date, get_next_month
from vitrin.core.database import db
from vitrin.core.leases import LeaseLostError
from vitrin.core.resources import Resource
from vitrin.meta.ad_campaigns import NO_PAYMENT_METHOD_SUBCODE
from vitrin.meta.errors import TOKEN_ERROR_KINDS, MetaError, MetaErrorKind
from vitrin.meta.graph import get_meta_timeout
from vitrin.meta.lead_forms import LEAD_TERMS_SUBCODE
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.social_accounts.status import record_token_error
from vitrin.suspensions.status import is_dealer_suspended

logger = structlog.get_logger()

PULL_INTERVAL = timedelta(minutes=15)
POLL_INTERVAL = timedelta(seconds=10)
# Meta revises figures, and a person can submit a lead form after the ad has stopped.
LATE_PULL_INTERVAL, LATE_PULL_PERIOD = timedelta(days=1), timedelta(days=3)
# A closed ad whose final spend cannot be read is settled this long after its last month. Within
# that month, a release would let the dealer spend the same budget twice.
SETTLEMENT_TIMEOUT = timedelta(days=7)
MAX_CREATION_FAILURE_COUNT = 10
VIDEO_PROCESSING_TIMEOUT = timedelta(minutes=60)


def sync_ad(ad_id: UUID) -> None:
    lease = claim_ad(ad_id)
    if lease is None:
        return
    try:
        lease.release(attempt_sync(lease))
    except LeaseLostError:
        db.session.rollback()
        logger.warning("ad_lease_lost", ad_id=str(ad_id))


def attempt_sync(lease: AdLease) -> timedelta | None:
    """Return the delay until the next pass, or None if the ad needs no other."""
    try:
        return run_pass(lease)
    except CreationCancelledError:
        return POLL_INTERVAL
    except MetaError as error:
        record_token_error(lease.dealer, error)
        db.session.commit()
        return record_failure(lease, classify_failure(error), error)
    except LeaseLostError:
        raise
    except Exception:
        # Counts as a failure, so that a missing file or a malformed reply cannot loop forever.
        db.session.rollback()
        logger.exception("ad_sync_crashed", ad_id=str(lease.ad.id))
        return record_failure(lease, AdProblemCode.META_UNAVAILABLE)


def run_pass(lease: AdLease) -> timedelta | None:
    with lease.lock_ad() as ad:
        is_suspended = is_dealer_suspended(ad.dealer_id)
        apply_calendar(ad)
        if apply_suspension(ad, is_suspended):
            emit_dealer_change(ad.dealer, Resource.ADS)
        if ad.state == AdState.SUBMITTING and ad.launched_at is None:
            prepare_launch(ad)
        is_creating = ad.state == AdState.SUBMITTING and not is_suspended
        if ad.launched_at is None and not is_creating:
            return PULL_INTERVAL if ad.state in WAITING_STATES else None
        access = load_access(ad.dealer)
    if not isinstance(access, AdAccess):
        return record_failure(lease, AdProblemCode.RECONNECT_REQUIRED)
    call_meta(lease, access, is_creating=is_creating)
    with lease.lock_ad() as ad:
        if ad.sync_error_code:
            emit_dealer_change(ad.dealer, Resource.ADS, Resource.SUSPENSIONS)
        ad.sync_failure_count = 0
        ad.sync_error_code = ad.sync_error_message = None
        delay = calculate_sync_delay(ad, is_suspended)
    return delay and max(delay, timedelta(seconds=access.user_client.backoff_seconds or 0))


def apply_calendar(ad: AdCampaign) -> None:
    if get_current_time() <= calculate_end_time(ad.end_date, ad.dealer.timezone):
        return
    if ad.state in RUNNING_STATES:
        close_ad(ad, AdState.COMPLETED)
    elif ad.state in WAITING_STATES:
        fail_ad(ad, AdProblemCode.EXPIRED)
    if ad.sync_failure_count and ad.settled_at is None:
        # Meta cannot confirm a pause, but the ad set's end time has stopped the delivery.
        record_status(ad, is_active=False)
        if get_local_date(ad.dealer.timezone) >= get_next_month(ad.end_date) + SETTLEMENT_TIMEOUT:
            ad.settled_at = get_current_time()


def prepare_launch(ad: AdCampaign) -> None:
    drop_elapsed_days(ad)
    if errors := list_text_errors(ad.dealer, ad.text):
        fail_ad(ad, AdProblemCode.BANNED_WORDS, str(errors[0].params["words"]))


def call_meta(lease: AdLease, access: AdAccess, *, is_creating: bool) -> None:
    client = access.user_client
    # A pause goes first, so that no other call's failure delays it.
    converge_status(lease, client, can_activate=False)
    if is_creating and not create_objects(lease, access):
        check_processing_timeout(lease)
        return
    converge_budget(lease, client)
    converge_status(lease, client, can_activate=is_creating or lease.ad.state == AdState.ACTIVE)
    pull_delivery_status(lease, client)
    if lease.ad.launched_at and not is_awaiting_review(lease.ad):
        pull_results(lease, client)
        pull_leads(lease, access.page_client)


def check_processing_timeout(lease: AdLease) -> None:
    with lease.lock_ad() as ad:
        now = get_current_time()
        ad.video_processing_since = ad.video_processing_since or now
        is_overdue = now >= ad.video_processing_since + VIDEO_PROCESSING_TIMEOUT
        if is_overdue and ad.state == AdState.SUBMITTING:
            fail_ad(ad, AdProblemCode.PROCESSING_TIMEOUT)


def is_awaiting_review(ad: AdCampaign) -> bool:
    return ad.state == AdState.ACTIVE and ad.is_in_meta_review


def calculate_sync_delay(ad: AdCampaign, is_suspended: bool = False) -> timedelta | None:
    now = get_current_time()
    if ad.state in CLOSED_STATES and ad.settled_at:
        return LATE_PULL_INTERVAL if now < ad.settled_at + LATE_PULL_PERIOD else None
    if ad.state == AdState.SUBMITTING and not is_suspended:
        return POLL_INTERVAL
    if ad.confirmed_active is None:
        return get_meta_timeout()
    if is_awaiting_review(ad) and ad.launched_at:
        return min(max((now - ad.launched_at) / 2, POLL_INTERVAL), PULL_INTERVAL)
    return PULL_INTERVAL


def classify_failure(error: MetaError) -> AdProblemCode:
    if error.kind in TOKEN_ERROR_KINDS:
        return AdProblemCode.RECONNECT_REQUIRED
    if error.subcode == LEAD_TERMS_SUBCODE:
        return AdProblemCode.LEAD_TERMS_REQUIRED
    if error.subcode == NO_PAYMENT_METHOD_SUBCODE:
        return AdProblemCode.PAYMENT_METHOD_REQUIRED
    if error.kind in (MetaErrorKind.UNCERTAIN, MetaErrorKind.RATE_LIMIT):
        return AdProblemCode.META_UNAVAILABLE
    return AdProblemCode.META_REFUSED


def record_failure(
    lease: AdLease, code: AdProblemCode, error: MetaError | None = None
) -> timedelta | None:
    """Fail an ad that cannot be created. Any other ad keeps its state and is retried."""
    is_transient = code == AdProblemCode.META_UNAVAILABLE
    message = error.message if error and code == AdProblemCode.META_REFUSED else None
    logger.warning("ad_sync_failed", ad_id=str(lease.ad.id), code=code, error=str(error))
    with lease.lock_ad() as ad:
        if ad.settled_at:
            return calculate_sync_delay(ad)
        ad.sync_failure_count += 1
        is_exhausted = ad.sync_failure_count >= MAX_CREATION_FAILURE_COUNT
        if ad.state == AdState.SUBMITTING and (is_exhausted or not is_transient):
            fail_ad(ad, code, message)
        elif ad.sync_error_code != code:
            ad.sync_error_code, ad.sync_error_message = code, message
            emit_dealer_change(ad.dealer, Resource.ADS, Resource.SUSPENSIONS)
            if code == AdProblemCode.META_REFUSED:
                key = f"{ad.id}:{code}"
                notify_dealer(ad, NotificationCode.AD_NEEDS_ATTENTION, deduplication_key=key)
        # Starting at one timeout gives an unanswered write the time to appear in Meta's lists.
        backoff: timedelta = get_meta_timeout() * 2 ** min(ad.sync_failure_count - 1, 10)
    retry_after = timedelta(seconds=(error.retry_after_seconds if error else None) or 0)
    return max(min(backoff, PULL_INTERVAL), retry_after)
