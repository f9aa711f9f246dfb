"""Headquarters' review of a new ad or of a budget increase."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from vitrin.ads.budget import calculate_total_budget
from vitrin.ads.lifecycle import (
    build_ad_params,
    change_state,
    clear_budget_request,
    close_ad,
    drop_elapsed_days,
    notify_dealer,
    record_change,
    set_problem,
)
from vitrin.ads.models import AdCampaign, AdProblemCode, AdState
from vitrin.ads.summaries import Ad, build_ad, build_ad_load_options
from vitrin.approvals.models import ApprovalSubjectType, Decision
from vitrin.approvals.queue import request_approval
from vitrin.brand_rules.service import list_banned_words
from vitrin.content.validation import raise_field_errors, validate_brand_rules
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, FieldError
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.models import Dealer
from vitrin.organizations.scope import build_overseer_condition


def load_ad_summaries(ad_ids: Collection[UUID]) -> dict[UUID, Ad]:
    """The caller has checked the scope of `ad_ids`."""
    statement = select(AdCampaign).where(AdCampaign.id.in_(ad_ids))
    ads = db.session.scalars(statement.options(*build_ad_load_options()))
    return {ad.id: build_ad(ad) for ad in ads}


def list_text_errors(dealer: Dealer, text: str) -> list[FieldError]:
    return validate_brand_rules(text, list_banned_words(dealer.organization_id), "text")


def request_review(ad: AdCampaign) -> None:
    request_approval(ad.dealer, ApprovalSubjectType.AD, ad.id, get_current_time())
    notify_users(
        build_overseer_condition(ad.dealer),
        NotificationCode.AD_SUBMITTED,
        ad.id,
        build_ad_params(ad),
    )


def apply_decision(ad: AdCampaign, decision: Decision, comment: str | None = None) -> None:
    """Apply `decision` to the ad and notify its dealer.

    The caller holds the ad's row lock, has checked its version and has set the approval's
    decision. It also writes the audit entry.
    """
    if ad.state != AdState.PENDING and ad.requested_total_budget is None:
        raise ConflictError("invalid_state", {"state": ad.state})
    if decision == Decision.APPROVED:
        approve_ad(ad)
        notify_dealer(ad, NotificationCode.AD_APPROVED)
    else:
        reject_ad(ad, comment)
        notify_dealer(ad, NotificationCode.AD_REJECTED, {"comment": comment or ""})


def calculate_revised_total(ad: AdCampaign, daily_budget: Decimal) -> Decimal:
    today = get_local_date(ad.dealer.timezone)
    if today > ad.end_date:
        raise ConflictError("ad_expired")
    return ad.spend + calculate_total_budget(daily_budget, today, ad.end_date)


def approve_ad(ad: AdCampaign) -> None:
    raise_field_errors(list_text_errors(ad.dealer, ad.text))
    if get_local_date(ad.dealer.timezone) > ad.end_date:
        raise ConflictError("ad_expired")
    if ad.requested_daily_budget is None or ad.requested_total_budget is None:
        drop_elapsed_days(ad)
        change_state(ad, AdState.SUBMITTING)
        return
    ad.daily_budget = ad.requested_daily_budget
    # Only the requested total was checked against the cap.
    ad.total_budget = min(ad.requested_total_budget, calculate_revised_total(ad, ad.daily_budget))
    clear_budget_request(ad)
    record_change(ad)


def reject_ad(ad: AdCampaign, comment: str | None) -> None:
    if ad.state == AdState.PENDING:
        close_ad(ad, AdState.DRAFT, AdProblemCode.REJECTED, comment)
    else:
        clear_budget_request(ad)
        set_problem(ad, AdProblemCode.INCREASE_REJECTED, comment)
        record_change(ad)
