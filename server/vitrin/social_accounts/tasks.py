from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import Queue, enqueue_after_commit, register_task
from vitrin.core.leases import claim_due_records
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.models import AccountStatus, MetaConnection, MetaLogin
from vitrin.social_accounts.token_checks import check_connection

CHECK_LEASE = timedelta(minutes=30)
DISPATCH_LIMIT = 200


@register_task(
    "social_accounts.dispatch_token_checks", interval=timedelta(minutes=1), queue=Queue.DISPATCH
)
def dispatch_token_checks() -> None:
    for connection in claim_due_records(
        MetaConnection,
        CHECK_LEASE,
        MetaConnection.status == AccountStatus.CONNECTED,
        MetaConnection.dealer.has(Dealer.archived_at.is_(None)),
        limit=DISPATCH_LIMIT,
    ):
        enqueue_after_commit("social_accounts.check_tokens", connection.id)


@register_task("social_accounts.check_tokens")
def check_tokens(connection_id: UUID) -> None:
    check_connection(connection_id)


@register_task("social_accounts.delete_expired_logins", interval=timedelta(minutes=10))
def delete_expired_logins() -> None:
    db.session.execute(delete(MetaLogin).where(MetaLogin.expires_at <= get_current_time()))
