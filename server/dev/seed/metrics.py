from collections.abc import Iterable, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.meta.insights import INSIGHT_TIMEZONE
from vitrin.metrics.models import METRIC_NAMES, AccountPull, SubjectType
from vitrin.metrics.schedule import ACCOUNT_INTERVAL, SHORTEST_INTERVAL
from vitrin.metrics.snapshots import SnapshotValues
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.models import SocialAccount

SNAPSHOT_AGE = timedelta(minutes=4)


def list_accounts(dealers: Sequence[Dealer]) -> Sequence[SocialAccount]:
    dealer_ids = [dealer.id for dealer in dealers]
    return db.session.scalars(
        select(SocialAccount).where(SocialAccount.dealer_id.in_(dealer_ids))
    ).all()


def skip_backfill(dealers: Sequence[Dealer]) -> None:
    """Mark the accounts as just pulled, so that the worker leaves seeded figures alone."""
    now = get_current_time()
    db.session.add_all(
        AccountPull(
            account=account,
            external_id=account.external_id,
            pulled_through=get_local_date(INSIGHT_TIMEZONE),
            insights_due_at=now + ACCOUNT_INTERVAL,
            next_attempt_at=now + SHORTEST_INTERVAL,
        )
        for account in list_accounts(dealers)
    )


def copy_snapshots(rows: Iterable[tuple[UUID, SubjectType, SnapshotValues]]) -> None:
    """Insert (dealer id, subject type, values) rows with COPY. The caller refreshes rollups."""
    db.session.flush()
    pulled_at = get_current_time() - SNAPSHOT_AGE
    connection: Any = db.session.connection().connection.driver_connection
    columns = f"dealer_id, subject_type, pulled_at, subject_id, date, {', '.join(METRIC_NAMES)}"
    with connection.cursor().copy(f"COPY metric_snapshots ({columns}) FROM STDIN") as copy:
        for dealer_id, subject_type, values in rows:
            copy.write_row((dealer_id, subject_type.value, pulled_at, *vars(values).values()))
