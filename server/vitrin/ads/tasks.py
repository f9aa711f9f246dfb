from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from vitrin.ads import sync
from vitrin.ads.lifecycle import SYNC_TASK
from vitrin.ads.models import AdCampaign
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import Queue, enqueue_after_commit, register_task

DISPATCH_BATCH_SIZE = 200


@register_task("ads.dispatch_due_ads", interval=timedelta(seconds=5), queue=Queue.DISPATCH)
def dispatch_due_ads() -> None:
    due_ids = db.session.scalars(
        select(AdCampaign.id)
        .where(AdCampaign.next_attempt_at <= get_current_time())
        .order_by(AdCampaign.next_attempt_at)
        .limit(DISPATCH_BATCH_SIZE)
    ).all()
    for ad_id in due_ids:
        enqueue_after_commit(SYNC_TASK, ad_id)


@register_task(SYNC_TASK)
def sync_ad(ad_id: UUID) -> None:
    sync.sync_ad(ad_id)
