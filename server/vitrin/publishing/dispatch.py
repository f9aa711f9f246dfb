"""Starts the content items that are due, and wakes up workers for the due publications."""

from datetime import timedelta

from sqlalchemy import any_, exists, func, or_, select
from sqlalchemy.orm import contains_eager, selectinload

from vitrin.content.models import ContentItem, ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import Queue, enqueue_after_commit
from vitrin.core.resources import Resource
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import build_overseer_condition
from vitrin.publishing.lifecycle import start_publishing
from vitrin.publishing.models import Publication
from vitrin.social_accounts.models import AccountStatus, SocialAccount
from vitrin.suspensions.models import build_suspended_condition

PUBLISH_TASK = "publishing.publish_due"
MAX_DELAY = timedelta(minutes=60)
BATCH_SIZE = 100
# A woken worker thread continues until nothing is due, so a burst needs few messages.
# They must not expire: a busy worker would then receive only expired ones.
MAX_WAKE_UP_COUNT = 64


def claim_due_items() -> list[ContentItem]:
    """A blocked item stays scheduled, and can still be withdrawn, until it is overdue."""
    now = get_current_time()
    has_connected_account = exists().where(
        SocialAccount.dealer_id == ContentItem.dealer_id,
        SocialAccount.platform == any_(ContentItem.platforms),
        SocialAccount.status == AccountStatus.CONNECTED,
    )
    statement = (
        select(ContentItem)
        .join(ContentItem.dealer)
        .where(
            ContentItem.state == ContentState.SCHEDULED,
            ContentItem.scheduled_at <= now,
            or_(
                has_connected_account & ~build_suspended_condition(),
                ContentItem.scheduled_at < now - MAX_DELAY,
            ),
        )
        .order_by(ContentItem.scheduled_at)
        .limit(BATCH_SIZE)
        .options(contains_eager(ContentItem.dealer), selectinload(ContentItem.publications))
        .with_for_update(of=ContentItem, skip_locked=True, key_share=True)
    )
    return list(db.session.scalars(statement))


def emit_content_change(dealers: list[Dealer]) -> None:
    dealer_by_region = {dealer.region_id: dealer for dealer in dealers}
    recipients = or_(
        User.dealer_id.in_(dealer.id for dealer in dealers),
        *map(build_overseer_condition, dealer_by_region.values()),
    )
    emit_change(recipients, Resource.CONTENT)


def wake_up_workers() -> None:
    due_publications = (
        select(Publication.id)
        .where(Publication.next_attempt_at <= get_current_time())
        .limit(MAX_WAKE_UP_COUNT)
        .subquery()
    )
    due_count = db.session.scalars(select(func.count()).select_from(due_publications)).one()
    for _ in range(due_count):
        enqueue_after_commit(PUBLISH_TASK, queue=Queue.PUBLISHING)


def dispatch_due_content() -> None:
    while True:
        items = claim_due_items()
        for item in items:
            start_publishing(item, item.platforms, item.scheduled_at or get_current_time())
        if items:
            emit_content_change([item.dealer for item in items])
        wake_up_workers()
        db.session.commit()
        if len(items) < BATCH_SIZE:
            return
