from collections.abc import Collection
from datetime import date, timedelta
from statistics import median
from uuid import UUID

from sqlalchemy import select

from vitrin.content.models import ContentFormat, ContentItem
from vitrin.content.summaries import build_notification_params
from vitrin.core.database import db
from vitrin.metrics.models import ContentTotal
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.models import Dealer, User

BASELINE_PERIOD = timedelta(days=30)
MAX_POST_AGE = timedelta(days=7)
MIN_BASELINE_POST_COUNT = 3
HIGH_REACH_FACTOR = 2


def notify_high_reach(dealer: Dealer, content_item_ids: Collection[UUID], today: date) -> None:
    """Tell the dealer, once per item, that it reached twice the median of the other posts."""
    totals = db.session.execute(
        select(ContentItem, ContentTotal.reach, ContentTotal.published_date)
        .join(ContentTotal)
        .where(
            ContentTotal.dealer_id == dealer.id,
            ContentTotal.published_date > today - BASELINE_PERIOD,
            ContentTotal.reach.is_not(None),
            # Stories reach far fewer people and would make most posts look exceptional.
            ContentItem.format != ContentFormat.STORY,
        )
    ).all()
    if len(totals) <= MIN_BASELINE_POST_COUNT:
        return
    for item, reach, published_date in totals:
        if item.id not in content_item_ids or published_date < today - MAX_POST_AGE:
            continue
        baseline = median(other.reach for other in totals if other.ContentItem is not item)
        if reach and reach >= HIGH_REACH_FACTOR * baseline > 0:
            notify_users(
                User.dealer_id == dealer.id,
                NotificationCode.CONTENT_HIGH_REACH,
                item.id,
                build_notification_params(item) | {"reach": reach},
                deduplication_key=str(item.id),
            )
