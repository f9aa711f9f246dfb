"""One pull of an account and its due posts: read from Meta, then store in one transaction."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.core.leases import LeaseLostError, update_leased_record
from vitrin.meta import insights
from vitrin.meta.errors import MetaError
from vitrin.meta.graph import GraphClient
from vitrin.metrics import schedule
from vitrin.metrics.models import AccountPull, SubjectType
from vitrin.metrics.post_pulls import list_due_posts, read_posts, store_post_results
from vitrin.metrics.snapshots import build_account_subject_id, build_snapshot, record_snapshots
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.models import Platform, SocialAccount
from vitrin.social_accounts.status import record_token_error

DAY_READERS = {
    Platform.FACEBOOK: insights.read_page_days,
    Platform.INSTAGRAM: insights.read_instagram_days,
}


@dataclass(frozen=True)
class AccountProgress:
    pulled_through: date | None
    insights_due_at: datetime | None


def pull_account(pull_id: UUID, lease_number: int) -> None:
    pull = db.session.get(AccountPull, pull_id)
    if pull is None or pull.lease_number != lease_number:
        return
    now = get_current_time()
    account, dealer = pull.account, pull.account.dealer
    posts = list_due_posts(account, now)
    client = GraphClient(account.access_token)
    db.session.commit()

    try:
        post_results = read_posts(client, account.platform, posts)
        windows = read_account_days(client, pull, now)
    except MetaError as error:
        record_error_of_current_token(account, client, error)
        return

    progress = calculate_progress(pull, windows, now)
    delay = max(schedule.SHORTEST_INTERVAL, timedelta(seconds=client.backoff_seconds or 0))
    # The dealer row comes first in the lock order.
    db.session.get(Dealer, dealer.id, with_for_update={"key_share": True})
    try:
        update_leased_record(pull, lease_number, next_attempt_at=now + delay, **vars(progress))
    except LeaseLostError:
        return
    store_account_days(account, windows)
    store_post_results(dealer, post_results, now)


def read_account_days(
    client: GraphClient, pull: AccountPull, now: datetime
) -> list[insights.InsightWindow]:
    if pull.insights_due_at is not None and pull.insights_due_at > now:
        return []
    start_date = pull.pulled_through - schedule.REVISION_PERIOD if pull.pulled_through else date.min
    today = get_local_date(insights.INSIGHT_TIMEZONE)
    return DAY_READERS[pull.account.platform](client, pull.external_id, start_date, today)


def calculate_progress(
    pull: AccountPull, windows: list[insights.InsightWindow], now: datetime
) -> AccountProgress:
    """Advance up to the first failed window, from which the next pull resumes."""
    if not windows:
        return AccountProgress(pull.pulled_through, pull.insights_due_at)
    pulled_through = pull.pulled_through
    for window in windows:
        if isinstance(window.days, MetaError):
            is_retryable = insights.is_retryable(window.days)
            due_at = now if is_retryable else now + schedule.REFUSED_ACCOUNT_INTERVAL
            return AccountProgress(pulled_through, due_at)
        pulled_through = max(window.end_date, pulled_through or date.min)
    return AccountProgress(pulled_through, now + schedule.ACCOUNT_INTERVAL)


def store_account_days(account: SocialAccount, windows: list[insights.InsightWindow]) -> None:
    subject_id = build_account_subject_id(account.dealer_id, account.platform)
    snapshots = [
        build_snapshot(subject_id, day, values)
        for window in windows
        if not isinstance(window.days, MetaError)
        for day, values in window.days.items()
        if values
    ]
    record_snapshots(account.dealer, SubjectType.ACCOUNT, snapshots)


def record_error_of_current_token(
    account: SocialAccount, client: GraphClient, error: MetaError
) -> None:
    """A reconnect during the pull has replaced the token that failed."""
    stored_token = db.session.scalar(select(SocialAccount.access_token).filter_by(id=account.id))
    if stored_token == client.access_token:
        record_token_error(account.dealer, error)
