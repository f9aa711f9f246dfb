from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert

from vitrin.content.models import ContentFormat, ContentItem
from vitrin.core.clock import to_local_time
from vitrin.core.database import db
from vitrin.meta import insights
from vitrin.meta.errors import MetaError
from vitrin.meta.graph import GraphClient
from vitrin.metrics.high_reach import notify_high_reach
from vitrin.metrics.models import PostPull, SubjectType
from vitrin.metrics.schedule import POST_LIFETIME, calculate_next_post_pull
from vitrin.metrics.snapshots import build_snapshot, record_snapshots
from vitrin.organizations.models import Dealer
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform, SocialAccount

POST_READERS = {
    Platform.FACEBOOK: insights.read_facebook_posts,
    Platform.INSTAGRAM: insights.read_instagram_posts,
}


@dataclass(frozen=True)
class DuePost:
    publication_id: UUID
    content_item_id: UUID
    external_id: str
    published_at: datetime
    is_story: bool


def list_due_posts(account: SocialAccount, now: datetime) -> list[DuePost]:
    rows = db.session.execute(
        select(
            Publication.id,
            Publication.content_item_id,
            Publication.external_post_id,
            Publication.published_at,
            ContentItem.format == ContentFormat.STORY,
        )
        .join(ContentItem)
        .outerjoin(PostPull)
        .where(
            ContentItem.dealer_id == account.dealer_id,
            ContentItem.scheduled_at > now - POST_LIFETIME,
            Publication.platform == account.platform,
            Publication.state == PublicationState.PUBLISHED,
            Publication.external_post_id.is_not(None),
            Publication.published_at.is_not(None),
            # The token cannot read the posts of a previously connected account.
            or_(
                Publication.external_account_id.is_(None),
                Publication.external_account_id == account.external_id,
            ),
            or_(PostPull.publication_id.is_(None), PostPull.next_pull_at <= now),
        )
        .order_by(Publication.published_at.desc())
    )
    return [DuePost(*row) for row in rows]  # type: ignore[arg-type]


def read_posts(
    client: GraphClient, platform: Platform, posts: list[DuePost]
) -> dict[DuePost, insights.Insights]:
    """Omits a post that failed temporarily, which stays due. A deleted post has no values."""
    post_ids = [post.external_id for post in posts if not post.is_story]
    story_ids = [post.external_id for post in posts if post.is_story]
    results = POST_READERS[platform](client, post_ids, story_ids)
    values_by_post = {}
    for post in posts:
        result = results[post.external_id]
        if not isinstance(result, MetaError):
            values_by_post[post] = result
        elif not insights.is_retryable(result):
            values_by_post[post] = {}
    return values_by_post


def store_post_results(
    dealer: Dealer, results: dict[DuePost, insights.Insights], now: datetime
) -> None:
    if not results:
        return
    today = to_local_time(now, dealer.timezone).date()
    snapshots = [
        build_snapshot(post.publication_id, today, values)
        for post, values in results.items()
        if values
    ]
    record_snapshots(dealer, SubjectType.CONTENT, snapshots)
    statement = insert(PostPull).values(
        [
            (
                post.publication_id,
                calculate_next_post_pull(post.published_at, now, is_story=post.is_story),
            )
            for post in results
        ]
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["publication_id"],
            set_={"next_pull_at": statement.excluded.next_pull_at},
        )
    )
    notify_high_reach(dealer, {post.content_item_id for post in results}, today)
