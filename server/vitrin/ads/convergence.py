"""Brings the campaign's status and budget at Meta to the state that the row holds."""

from vitrin.ads.budget import count_days, round_amount
from vitrin.ads.lease import AdLease
from vitrin.ads.lifecycle import change_state, notify_dealer, record_change, set_problem
from vitrin.ads.models import CLOSED_STATES, AdCampaign, AdProblemCode, AdState
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.resources import Resource
from vitrin.meta import ad_campaigns
from vitrin.meta.ad_results import DeliveryStatus, read_delivery_status
from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.meta.graph import GraphClient
from vitrin.meta.money import from_minor_units, to_minor_units
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.suspensions.status import is_dealer_suspended


def should_deliver(ad: AdCampaign) -> bool:
    is_ready = ad.external_ad_id is not None and ad.confirmed_budget == ad.total_budget
    is_due = ad.state == AdState.ACTIVE or (ad.state == AdState.SUBMITTING and is_ready)
    return is_due and not is_dealer_suspended(ad.dealer_id)


def record_status(ad: AdCampaign, is_active: bool) -> None:
    ad.confirmed_active = is_active
    if is_active and ad.state == AdState.SUBMITTING:
        ad.is_in_meta_review = True
        change_state(ad, AdState.ACTIVE)
    if not is_active and ad.state in CLOSED_STATES and ad.stopped_at is None:
        ad.stopped_at = get_current_time()


def is_removed_at_meta(ad: AdCampaign, client: GraphClient) -> bool:
    if ad.external_ad_id is None:
        return False
    status, _ = read_delivery_status(client, ad.external_ad_id)
    return status == DeliveryStatus.REMOVED


def converge_status(lease: AdLease, client: GraphClient, *, can_activate: bool) -> None:
    with lease.lock_ad() as ad:
        is_active = should_deliver(ad)
        if ad.external_campaign_id is None or (is_active and not can_activate):
            return
        if ad.confirmed_active == is_active:
            record_status(ad, is_active)
            return
        campaign_id = ad.external_campaign_id
        ad.confirmed_active = None
        if is_active:
            ad.launched_at = ad.launched_at or get_current_time()
            ad.provider_budget = max(ad.provider_budget, ad.total_budget)
    try:
        ad_campaigns.update_status(client, campaign_id, is_active=is_active)
    except MetaError as error:
        # Meta refuses every edit of a deleted campaign, which needs no pause.
        if is_active or error.kind != MetaErrorKind.REFUSED or not is_removed_at_meta(ad, client):
            raise
    with lease.lock_ad() as ad:
        record_status(ad, is_active)
        emit_dealer_change(ad.dealer, Resource.ADS, Resource.SUSPENSIONS)


def converge_budget(lease: AdLease, client: GraphClient) -> None:
    with lease.lock_ad() as ad:
        total_budget, ad_set_id = ad.total_budget, ad.external_ad_set_id
        if ad_set_id is None or ad.state in CLOSED_STATES or ad.confirmed_budget == total_budget:
            return
        ad.confirmed_budget = None
        ad.provider_budget = max(ad.provider_budget, total_budget)
    currency = lease.organization.currency
    try:
        ad_campaigns.update_budget(client, ad_set_id, to_minor_units(total_budget, currency))
    except MetaError as error:
        if error.kind != MetaErrorKind.REFUSED or ad.state == AdState.SUBMITTING:
            raise
        actual_budget = from_minor_units(ad_campaigns.read_budget(client, ad_set_id), currency)
        with lease.lock_ad() as ad:
            ad.confirmed_budget = ad.provider_budget = actual_budget
            if ad.total_budget == total_budget:
                restore_budget(ad, error.message)
        return
    with lease.lock_ad() as ad:
        ad.confirmed_budget = ad.provider_budget = total_budget
        emit_dealer_change(ad.dealer, Resource.ADS)


def restore_budget(ad: AdCampaign, message: str) -> None:
    """Show the budget that Meta kept. It was still reserved, so the cap needs no check."""
    day_count = max(count_days(get_local_date(ad.dealer.timezone), ad.end_date), 1)
    ad.total_budget = ad.provider_budget
    ad.daily_budget = round_amount((max(ad.total_budget, ad.spend) - ad.spend) / day_count)
    set_problem(ad, AdProblemCode.BUDGET_REFUSED, message)
    record_change(ad)
    notify_dealer(ad, NotificationCode.AD_NEEDS_ATTENTION)
