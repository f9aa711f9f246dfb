"""Pulls an ad's review status, results and leads, and settles a closed ad."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import delete

from vitrin.ads.commitments import notify_if_near_cap
from vitrin.ads.lease import AdLease
from vitrin.ads.lifecycle import end_ad, fail_ad, notify_dealer, set_problem
from vitrin.ads.models import RUNNING_STATES, AdCampaign, AdMonthlySpend, AdProblemCode, AdState
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.core.resources import Resource
from vitrin.leads.service import store_leads
from vitrin.meta import ad_results, lead_forms
from vitrin.meta.ad_results import DailyResults, DeliveryStatus
from vitrin.meta.graph import GraphClient
from vitrin.metrics.models import SubjectType
from vitrin.metrics.snapshots import SnapshotValues, record_snapshots
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.sockets import emit_change, emit_dealer_change
from vitrin.organizations.models import User

# Meta's figures lag by up to 15 minutes.
SETTLEMENT_DELAY = timedelta(minutes=30)
# Meta usually leaves a few cents of a lifetime budget unspent.
FULLY_SPENT_FRACTION = Decimal("0.99")
PROBLEM_BY_STATUS = {
    DeliveryStatus.NO_PAYMENT_METHOD: AdProblemCode.PAYMENT_METHOD_REQUIRED,
    DeliveryStatus.WITH_ISSUES: AdProblemCode.DELIVERY_ISSUE,
}


def pull_delivery_status(lease: AdLease, client: GraphClient) -> None:
    ad = lease.ad
    if ad.state not in RUNNING_STATES or not ad.external_ad_id or not ad.external_account_id:
        return
    status, message = ad_results.read_delivery_status(client, ad.external_ad_id)
    # Without a payment method, an ad can be active and never deliver.
    is_idle = status == DeliveryStatus.DELIVERING and not ad.spend
    if is_idle and ad_results.is_payment_method_missing(client, ad.external_account_id):
        status = DeliveryStatus.NO_PAYMENT_METHOD
    with lease.lock_ad() as ad:
        if ad.state in RUNNING_STATES:
            previous_values = (ad.is_in_meta_review, ad.problem_code)
            apply_delivery_status(ad, status, message)
            if previous_values != (ad.is_in_meta_review, ad.problem_code):
                emit_dealer_change(ad.dealer, Resource.ADS)


def apply_delivery_status(ad: AdCampaign, status: DeliveryStatus, message: str | None) -> None:
    is_expected_to_deliver = (
        ad.state == AdState.ACTIVE and ad.confirmed_active and not ad.is_in_meta_review
    )
    if status == DeliveryStatus.DISAPPROVED:
        fail_ad(ad, AdProblemCode.DISAPPROVED, message)
    elif status == DeliveryStatus.REMOVED:
        ad.confirmed_active = False
        end_ad(ad)
    elif code := PROBLEM_BY_STATUS.get(status):
        ad.is_in_meta_review = False
        set_problem(ad, code, message)
        notify_dealer(ad, NotificationCode.AD_NEEDS_ATTENTION, deduplication_key=f"{ad.id}:{code}")
    elif status == DeliveryStatus.DELIVERING:
        record_delivery(ad)
    elif status == DeliveryStatus.PAUSED and is_expected_to_deliver:
        set_problem(ad, AdProblemCode.PAUSED_AT_META)


def record_delivery(ad: AdCampaign) -> None:
    if ad.state == AdState.PAUSED:
        # Activated outside Vitrin, or by a write that timed out. The next sync pauses it again.
        ad.confirmed_active = None
        return
    ad.is_in_meta_review = False
    if ad.problem_code in (*PROBLEM_BY_STATUS.values(), AdProblemCode.PAUSED_AT_META):
        set_problem(ad, None)
    notify_dealer(ad, NotificationCode.AD_STARTED, deduplication_key=str(ad.id))


def store_totals(ad: AdCampaign, days: Sequence[DailyResults], reach: int | None) -> None:
    amount_by_month: dict[date, Decimal] = defaultdict(Decimal)
    for day in days:
        # The ad account's timezone can put a day outside the dates that were reserved.
        reserved_date = min(max(day.date, ad.start_date), ad.end_date)
        amount_by_month[reserved_date.replace(day=1)] += day.spend
    db.session.execute(delete(AdMonthlySpend).filter_by(ad_id=ad.id))
    db.session.add_all(
        AdMonthlySpend(ad_id=ad.id, dealer_id=ad.dealer_id, month=month, amount=amount)
        for month, amount in amount_by_month.items()
    )
    ad.spend = sum(amount_by_month.values(), Decimal(0))
    ad.reach = reach
    ad.impressions = sum(day.impressions for day in days)
    ad.engagements = sum(day.engagements for day in days)
    ad.clicks = sum(day.clicks for day in days)


def notify_of_spend(ad: AdCampaign) -> None:
    params = {"spend": f"{ad.spend:.2f}", "totalBudget": f"{ad.total_budget:.2f}"}
    if ad.spend >= ad.total_budget * FULLY_SPENT_FRACTION:
        code = NotificationCode.AD_FULLY_SPENT
    elif ad.spend >= ad.total_budget / 2:
        code = NotificationCode.AD_HALF_SPENT
    else:
        return
    notify_dealer(ad, code, {**params}, deduplication_key=str(ad.id))


def pull_results(lease: AdLease, client: GraphClient) -> None:
    ad = lease.ad
    if ad.external_campaign_id is None:
        return
    pulled_at, margin = get_current_time(), timedelta(days=1)
    until = min(ad.end_date, get_local_date(lease.dealer.timezone)) + margin
    days, reach = ad_results.read_results(
        client, ad.external_campaign_id, ad.start_date - margin, until
    )
    # This locks the dealer, which comes before the ad in the lock order.
    snapshots = [SnapshotValues(subject_id=ad.id, **vars(day)) for day in days]
    record_snapshots(lease.dealer, SubjectType.AD, snapshots)
    with lease.lock_ad() as ad:
        # An empty reply means missing data, and must not release spend that is known.
        if days:
            store_totals(ad, days, reach)
        ad.results_updated_at = pulled_at
        if not ad.settled_at and ad.stopped_at and pulled_at >= ad.stopped_at + SETTLEMENT_DELAY:
            ad.settled_at = pulled_at
            emit_dealer_change(ad.dealer, Resource.ADS)
        else:
            # Headquarters refreshes on a timer: a network's pulls would refetch it constantly.
            emit_change(User.dealer_id == ad.dealer_id, Resource.ADS)
        notify_of_spend(ad)
        notify_if_near_cap(ad.dealer)


def pull_leads(lease: AdLease, page_client: GraphClient) -> None:
    if lease.ad.external_lead_form_id:
        leads = lead_forms.read_leads(page_client, lease.ad.external_lead_form_id)
        with lease.lock_ad() as ad:
            store_leads(ad, leads)
