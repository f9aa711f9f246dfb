from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, false, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.content.models import ContentItem
from vitrin.core.clock import get_current_time
from vitrin.core.leases import LeasedEntity
from vitrin.publishing.failures import FailureCode
from vitrin.social_accounts.models import Platform


class PublicationState(StrEnum):
    PUBLISHING = "publishing"
    PUBLISHED = "published"
    FAILED = "failed"


class ResendPolicy(StrEnum):
    """When a final request with an unknown result may be repeated."""

    # Only when Meta shows that the request had no effect.
    IF_NOT_PUBLISHED = "if_not_published"
    # Meta accepted the request, or answered with an error that can accompany a live post.
    NEVER = "never"
    # The user checked the account and chose to publish again.
    UNLESS_FOUND = "unless_found"


class Publication(LeasedEntity):
    """One content item on one platform. Created when the item starts publishing."""

    __tablename__ = "publications"
    __table_args__ = (UniqueConstraint("content_item_id", "platform"),)

    content_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE")
    )
    platform: Mapped[Platform]
    state: Mapped[PublicationState] = mapped_column(default=PublicationState.PUBLISHING)
    # Can be null for a published post that could not be identified, as can permalink.
    external_post_id: Mapped[str | None]
    permalink: Mapped[str | None]
    published_at: Mapped[datetime | None]
    failure_code: Mapped[FailureCode | None]
    # Meta's own explanation, where it gave one.
    failure_message: Mapped[str | None]

    # The scheduled time, or the time of the last Retry.
    due_at: Mapped[datetime] = mapped_column(default=get_current_time, server_default=func.now())
    # The Page or Instagram account that holds the upload.
    external_account_id: Mapped[str | None] = mapped_column(index=True)
    # A serialized meta.publishing.Upload.
    upload: Mapped[dict[str, Any]] = mapped_column(default=dict, server_default="{}")
    # Committed before the first final request. While it is set, the post may be live.
    sent_at: Mapped[datetime | None]
    resend_policy: Mapped[ResendPolicy] = mapped_column(
        server_default=ResendPolicy.IF_NOT_PUBLISHED.value, default=ResendPolicy.IF_NOT_PUBLISHED
    )
    # Headquarters cancelled the brand post. Reconciliation continues, but nothing more is sent.
    is_cancelled: Mapped[bool] = mapped_column(default=False, server_default=false())
    error_count: Mapped[int] = mapped_column(default=0, server_default="0")
    last_error_message: Mapped[str | None]
    # Why the last attempt was postponed.
    wait_reason: Mapped[FailureCode | None]

    content_item: Mapped[ContentItem] = relationship(back_populates="publications")
