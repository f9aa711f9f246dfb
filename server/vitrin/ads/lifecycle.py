"""State changes that requests and the worker share. Callers hold the ad's row lock."""

from sqlalchemy import ColumnElement, exists, select

from vitrin.ads.budget import calculate_total_budget
from vitrin.ads.models import OPEN_STATES, AdCampaign, AdPauseReason, AdProblemCode, AdState
from vitrin.approvals.queue import cancel_approval
from vitrin.content.summaries import extract_title
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.core.errors import ConflictError
from vitrin.core.jobs import enqueue_after_commit
from vitrin.core.resources import Resource
from vitrin.core.schemas import Params
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import Dealer, User

SYNC_TASK = "ads.sync_ad"


def lock_ads(*conditions: ColumnElement[bool]) -> list[AdCampaign]:
    statement = (
        select(AdCampaign)
        .join(Dealer)
        .where(*conditions)
        .order_by(AdCampaign.id)
        .with_for_update(of=AdCampaign, key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def require_state(ad: AdCampaign, *states: AdState) -> None:
    if ad.state not in states:
        raise ConflictError("invalid_state", {"state": ad.state})


def request_sync(ad: AdCampaign) -> None:
    # The backoff after a failed creation gives an unanswered call the time to take effect.
    is_backing_off = ad.state == AdState.SUBMITTING and ad.sync_failure_count
    if ad.is_syncing:
        ad.is_sync_requested = True
    elif not is_backing_off:
        ad.next_attempt_at = get_current_time()
        enqueue_after_commit(SYNC_TASK, ad.id)


def record_change(ad: AdCampaign) -> None:
    """Publish a change of the desired state to the worker and to open screens."""
    ad.version += 1
    request_sync(ad)
    emit_dealer_change(ad.dealer, Resource.ADS, Resource.APPROVALS)


def change_state(ad: AdCampaign, state: AdState, pause_reason: AdPauseReason | None = None) -> None:
    ad.state = state
    ad.pause_reason = pause_reason
    record_change(ad)


def set_problem(ad: AdCampaign, code: AdProblemCode | None, message: str | None = None) -> None:
    ad.problem_code = code
    ad.problem_message = message


def clear_budget_request(ad: AdCampaign) -> None:
    ad.requested_daily_budget = None
    ad.requested_total_budget = None


def drop_elapsed_days(ad: AdCampaign) -> None:
    """An ad that starts late keeps its daily budget, so its total shrinks."""
    today = get_local_date(ad.dealer.timezone)
    if ad.start_date < today <= ad.end_date:
        ad.start_date = today
        ad.total_budget = calculate_total_budget(ad.daily_budget, today, ad.end_date)


def close_ad(
    ad: AdCampaign, state: AdState, code: AdProblemCode | None = None, message: str | None = None
) -> None:
    """A launched ad keeps its reservation until the worker has stopped it and read its spend."""
    cancel_approval(ad.id)
    clear_budget_request(ad)
    set_problem(ad, code, message)
    ad.is_in_meta_review = False
    if ad.launched_at is None:
        ad.stopped_at = ad.settled_at = get_current_time()
    change_state(ad, state)


def fail_ad(ad: AdCampaign, code: AdProblemCode, message: str | None = None) -> None:
    close_ad(ad, AdState.FAILED, code, message)
    notify_dealer(ad, NotificationCode.AD_FAILED)


def end_ad(ad: AdCampaign) -> None:
    require_state(ad, *OPEN_STATES)
    close_ad(ad, AdState.COMPLETED if ad.launched_at else AdState.DRAFT)


def end_dealer_ads(dealer: Dealer) -> None:
    """The worker needs the dealer's Meta connection until `has_open_ads` returns False."""
    for ad in lock_ads(Dealer.id == dealer.id, AdCampaign.state.in_(OPEN_STATES)):
        end_ad(ad)


def has_open_ads(dealer: Dealer) -> bool:
    """Whether an ad is waiting, running, or ended without Meta's confirmation."""
    condition = exists().where(AdCampaign.dealer_id == dealer.id, AdCampaign.stopped_at.is_(None))
    return bool(db.session.scalar(select(condition)))


def build_ad_params(ad: AdCampaign) -> Params:
    return {"title": extract_title(ad.text), "dealerName": ad.dealer.name}


def notify_dealer(
    ad: AdCampaign,
    code: NotificationCode,
    params: Params | None = None,
    *,
    deduplication_key: str | None = None,
) -> None:
    notify_users(
        User.dealer_id == ad.dealer_id,
        code,
        ad.id,
        build_ad_params(ad) | (params or {}),
        deduplication_key=deduplication_key,
    )
