"""Seeds dealers and scheduled content in bulk, for fault tests and benchmarks."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import func, select

from dev.seed.network import (
    REGION_NAMES,
    DealerSeed,
    SeededNetwork,
    generate_email_domain,
    seed_network,
)
from vitrin.content.models import ContentFormat, ContentItem, ContentMedia, ContentState
from vitrin.core.database import db
from vitrin.media.models import Media
from vitrin.organizations.models import Dealer, Language
from vitrin.social_accounts.models import Platform


def seed_connected_dealers(dealer_count: int) -> SeededNetwork:
    """The dealers need no approval."""
    seeds = [
        DealerSeed(
            name=f"Bayi{index} Otomotiv",
            region_index=index % len(REGION_NAMES),
            requires_approval=False,
        )
        for index in range(dealer_count)
    ]
    return seed_network(seeds, generate_email_domain(), Language.TURKISH)


def seed_scheduled_item(
    dealer: Dealer,
    media: list[Media],
    scheduled_at: datetime,
    content_format: ContentFormat = ContentFormat.POST,
) -> ContentItem:
    """The item targets both platforms, and its caption ends with its id."""
    item_id = uuid4()
    item = ContentItem(
        id=item_id,
        dealer_id=dealer.id,
        format=content_format,
        platforms=list(Platform),
        caption=f"Yeni model showroomda {item_id}",
        media_links=[ContentMedia(media=entry) for entry in media],
        state=ContentState.SCHEDULED,
        scheduled_at=scheduled_at,
    )
    db.session.add(item)
    return item


def count_unfinished_items(items: list[ContentItem]) -> int:
    count = db.session.scalars(
        select(func.count()).where(
            ContentItem.id.in_(item.id for item in items),
            ContentItem.state.in_((ContentState.SCHEDULED, ContentState.PUBLISHING)),
        )
    ).one()
    db.session.commit()
    return count
