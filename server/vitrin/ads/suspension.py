"""Pauses the ads of suspended dealers, and restarts the ones that a suspension paused."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import contains_eager

from vitrin.ads.lifecycle import lock_ads, request_sync
from vitrin.ads.models import AdCampaign, AdPauseReason, AdProblemCode, AdState
from vitrin.content.summaries import extract_title
from vitrin.core.database import db
from vitrin.core.resources import Resource
from vitrin.core.schemas import Schema
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import Dealer, User
from vitrin.suspensions.models import build_suspended_condition


class AdPauseFailure(Schema):
    ad_id: UUID
    title: str
    dealer_name: str
    code: AdProblemCode
    message: str | None


class AdPauseProgress(Schema):
    total_count: int
    # Confirmed by Meta.
    paused_count: int
    # The worker keeps retrying these.
    failures: list[AdPauseFailure]


def apply_suspension(ad: AdCampaign, is_suspended: bool) -> bool:
    """Return whether the state changed. The caller emits the change and requests a sync."""
    if is_suspended and ad.state == AdState.ACTIVE:
        ad.state, ad.pause_reason = AdState.PAUSED, AdPauseReason.SUSPENSION
    elif not is_suspended and ad.pause_reason == AdPauseReason.SUSPENSION:
        ad.state, ad.pause_reason = AdState.ACTIVE, None
    else:
        return False
    ad.version += 1
    return True


def sync_suspended_ads(organization_id: UUID) -> None:
    """Call after adding or resuming a suspension, in the same transaction."""
    in_organization = Dealer.organization_id == organization_id
    suspended_ids = set(
        db.session.scalars(select(Dealer.id).where(in_organization, build_suspended_condition()))
    )
    is_affected = or_(
        AdCampaign.state.in_([AdState.SUBMITTING, AdState.ACTIVE]),
        AdCampaign.pause_reason == AdPauseReason.SUSPENSION,
    )
    for ad in lock_ads(in_organization, AdCampaign.settled_at.is_(None), is_affected):
        if apply_suspension(ad, ad.dealer_id in suspended_ids) or ad.state == AdState.SUBMITTING:
            request_sync(ad)
    # One event for the network, since an event per ad would refetch each screen as many times.
    emit_change(User.organization_id == organization_id, Resource.ADS)


def get_pause_progress(dealer_condition: ColumnElement[bool]) -> AdPauseProgress:
    """Count the ads that a suspension pauses among the dealers that match `dealer_condition`."""
    is_counted = or_(
        AdCampaign.pause_reason == AdPauseReason.SUSPENSION,
        and_(AdCampaign.confirmed_active.is_not(False), build_suspended_condition()),
    )
    ads = db.session.scalars(
        select(AdCampaign)
        .join(Dealer)
        .where(dealer_condition, AdCampaign.settled_at.is_(None), is_counted)
        .options(contains_eager(AdCampaign.dealer))
        .order_by(Dealer.name, AdCampaign.id)
    ).all()
    unconfirmed_ads = [ad for ad in ads if ad.confirmed_active is not False]
    return AdPauseProgress(
        total_count=len(ads),
        paused_count=len(ads) - len(unconfirmed_ads),
        failures=[
            AdPauseFailure(
                ad_id=ad.id,
                title=extract_title(ad.text),
                dealer_name=ad.dealer.name,
                code=ad.sync_error_code,
                message=ad.sync_error_message,
            )
            for ad in unconfirmed_ads
            if ad.sync_error_code
        ],
    )
