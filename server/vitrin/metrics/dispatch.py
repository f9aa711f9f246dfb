from datetime import timedelta

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import enqueue_after_commit
from vitrin.core.leases import claim_due_records
from vitrin.metrics.models import AccountPull
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.models import AccountStatus, SocialAccount

LEASE_DURATION = timedelta(minutes=10)
# Keeps a backlog of pulls from delaying the exports that share the queue.
MAX_PULLS_PER_DISPATCH = 100


def discover_accounts() -> None:
    """Start the backfill of each account that is new, or that now names another Meta account."""
    now = literal(get_current_time())
    accounts = (
        select(func.gen_random_uuid(), now, now, SocialAccount.id, SocialAccount.external_id)
        .outerjoin(AccountPull)
        .where(AccountPull.external_id.is_distinct_from(SocialAccount.external_id))
    )
    statement = insert(AccountPull).from_select(
        ["id", "created_at", "next_attempt_at", "social_account_id", "external_id"], accounts
    )
    restart = {
        "external_id": statement.excluded.external_id,
        "next_attempt_at": statement.excluded.next_attempt_at,
        "pulled_through": None,
        "insights_due_at": None,
        # Rejects the result of a running pull of the previous account.
        "lease_number": AccountPull.lease_number + 1,
    }
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["social_account_id"], set_=restart)
    )


def enqueue_due_pulls() -> None:
    """Each account is a task of its own, so one dealer's failure or backoff delays no other."""
    readable_account_ids = (
        select(SocialAccount.id)
        .join(Dealer)
        .where(SocialAccount.status == AccountStatus.CONNECTED, Dealer.archived_at.is_(None))
    )
    is_readable = AccountPull.social_account_id.in_(readable_account_ids)
    for pull in claim_due_records(
        AccountPull, LEASE_DURATION, is_readable, limit=MAX_PULLS_PER_DISPATCH
    ):
        enqueue_after_commit("metrics.pull_account", pull.id, pull.lease_number)
