from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, or_

from vitrin.brand_posts.models import BrandPost
from vitrin.core.resources import Resource
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import HQ_ROLES, User


def emit_brand_post_change(post: BrandPost, dealer_ids: Collection[UUID]) -> None:
    """Send one event to headquarters and to `dealer_ids`, in place of one event per dealer."""
    emit_change(
        and_(
            User.organization_id == post.organization_id,
            or_(User.role.in_(HQ_ROLES), User.dealer_id.in_(dealer_ids)),
        ),
        Resource.BRAND_POSTS,
        Resource.CONTENT,
        Resource.APPROVALS,
    )
