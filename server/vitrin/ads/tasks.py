from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from vitrin.ads import sync
from vitrin.ads.lease import get_lease_duration
from vitrin.ads.lifecycle import SYNC_TASK
from vitrin.ads.models import AdCampaign
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import Queue, enqueue_after_commit, register_task
from vitrin.core.redis_client import get_redis
from vitrin.core.settings import get_settings

DISPATCH_BATCH_SIZE = 200


def mark_dispatched(ad_id: UUID, lease_number: int) -> bool:
    """Return False if a recent message for the ad has not been claimed by a worker yet.

    A claim increments `lease_number`. The key expires, so that a lost message is sent again.
    """
    settings = get_settings()
    key = f"{settings.redis_prefix}:dispatched-ad:{ad_id}:{lease_number}"
    return bool(get_redis(settings.redis_url).set(key, 1, nx=True, px=get_lease_duration()))


@register_task("ads.dispatch_due_ads", interval=timedelta(seconds=5), queue=Queue.DISPATCH)
def dispatch_due_ads() -> None:
    due_ads = db.session.execute(
        select(AdCampaign.id, AdCampaign.lease_number)
        .where(AdCampaign.next_attempt_at <= get_current_time())
        .order_by(AdCampaign.next_attempt_at)
        .limit(DISPATCH_BATCH_SIZE)
    ).all()
    for ad_id, lease_number in due_ads:
        # Repeating a backlog on every run would fill the queue and evict the other tasks' messages.
        if mark_dispatched(ad_id, lease_number):
            enqueue_after_commit(SYNC_TASK, ad_id)


@register_task(SYNC_TASK)
def sync_ad(ad_id: UUID) -> None:
    sync.sync_ad(ad_id)
