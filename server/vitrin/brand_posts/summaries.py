"""The one notification that tells headquarters how a brand post went."""

from sqlalchemy import and_, or_, select

from vitrin.brand_posts.models import BrandPost, Distribution
from vitrin.brand_posts.results import count_adoption
from vitrin.content.models import ContentItem, ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.schemas import Params
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.models import HQ_ROLES, User
from vitrin.organizations.scope import build_dealer_scope

BATCH_SIZE = 20


def summarize_finished_posts() -> None:
    """A scheduled post has finished when its items have, and an offer when it has also expired."""
    now = get_current_time()
    # An item that its dealer postponed does not delay the summary.
    unfinished_items = select(ContentItem).where(
        ContentItem.brand_post_id == BrandPost.id,
        or_(
            ContentItem.state == ContentState.PUBLISHING,
            and_(
                ContentItem.state == ContentState.SCHEDULED,
                ContentItem.scheduled_at <= BrandPost.ends_at,
            ),
        ),
    )
    started_items = select(ContentItem).where(
        ContentItem.brand_post_id == BrandPost.id, ContentItem.publications.any()
    )
    posts = db.session.scalars(
        select(BrandPost)
        .where(
            BrandPost.summarized_at.is_(None),
            BrandPost.ends_at.is_not(None),
            or_(
                BrandPost.ends_at <= now,
                and_(BrandPost.distribution == Distribution.SCHEDULE, started_items.exists()),
            ),
            ~unfinished_items.exists(),
        )
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for post in posts:
        post.summarized_at = now
        notify_headquarters(post)


def notify_headquarters(post: BrandPost) -> None:
    """Each user gets the counts of their own scope, unless nothing happened in it."""
    users = db.session.scalars(
        select(User).where(
            User.organization_id == post.organization_id, User.role.in_(HQ_ROLES), User.active
        )
    ).all()
    for user in users:
        counts = count_adoption([post.id], build_dealer_scope(user))[post.id]
        if counts.published or counts.failed:
            params: Params = {
                "title": post.title,
                "publishedCount": counts.published,
                "failedCount": counts.failed,
            }
            notify_users(User.id == user.id, NotificationCode.BRAND_POST_FINISHED, post.id, params)
