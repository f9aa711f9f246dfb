import datetime as dt
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.resources import Resource
from vitrin.metrics.models import METRIC_NAMES, MetricSnapshot, SubjectType
from vitrin.metrics.rollups import refresh_content_totals, refresh_rollups
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import Dealer, User
from vitrin.publishing.models import Publication
from vitrin.social_accounts.models import Platform


@dataclass(frozen=True)
class SnapshotValues:
    subject_id: UUID
    date: dt.date
    reach: int | None = None
    impressions: int | None = None
    engagements: int | None = None
    clicks: int | None = None
    spend: Decimal | None = None


def build_snapshot(subject_id: UUID, date: dt.date, counts: Mapping[str, int]) -> SnapshotValues:
    return SnapshotValues(
        subject_id,
        date,
        reach=counts.get("reach"),
        impressions=counts.get("impressions"),
        engagements=counts.get("engagements"),
        clicks=counts.get("clicks"),
    )


def build_account_subject_id(dealer_id: UUID, platform: Platform) -> UUID:
    """The id outlives the account record, so the backfill after a reconnect adds no day twice."""
    return uuid5(dealer_id, platform.value)


def record_snapshots(
    dealer: Dealer, subject_type: SubjectType, snapshots: Iterable[SnapshotValues]
) -> None:
    """Store `snapshots`, replacing those of the same subject and date. Locks the dealer row."""
    unique_snapshots = {(entry.subject_id, entry.date): entry for entry in snapshots}.values()
    if not unique_snapshots:
        return
    # Without the lock, two transactions would each sum the rows without the other's change.
    db.session.execute(
        select(Dealer.id).where(Dealer.id == dealer.id).with_for_update(key_share=True)
    )
    shared = {"dealer_id": dealer.id, "subject_type": subject_type, "pulled_at": get_current_time()}
    statement = insert(MetricSnapshot)
    changes = {name: statement.excluded[name] for name in (*METRIC_NAMES, "pulled_at")}
    db.session.connection().execute(
        statement.on_conflict_do_update(index_elements=["subject_id", "date"], set_=changes),
        [vars(entry) | shared for entry in unique_snapshots],
    )
    if subject_type == SubjectType.CONTENT:
        publication_ids = {entry.subject_id for entry in unique_snapshots}
        refresh_content_totals(
            select(Publication.content_item_id).where(Publication.id.in_(publication_ids))
        )
    else:
        dates = [entry.date for entry in unique_snapshots]
        refresh_rollups([dealer.id], min(dates), max(dates))
    # Headquarters refreshes on a timer: a network's pulls would refetch its screens constantly.
    emit_change(User.dealer_id == dealer.id, Resource.METRICS)
