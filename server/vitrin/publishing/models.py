from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.content.models import ContentItem
from vitrin.core.database import Entity
from vitrin.social_accounts.models import Platform


class PublicationState(StrEnum):
    PUBLISHING = "publishing"
    PUBLISHED = "published"
    FAILED = "failed"


class Publication(Entity):
    """One content item on one platform. Created when the item starts publishing."""

    __tablename__ = "publications"
    __table_args__ = (UniqueConstraint("content_item_id", "platform"),)

    content_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE")
    )
    platform: Mapped[Platform]
    state: Mapped[PublicationState] = mapped_column(default=PublicationState.PUBLISHING)
    external_post_id: Mapped[str | None]
    permalink: Mapped[str | None]
    published_at: Mapped[datetime | None]
    failure_code: Mapped[str | None]
    # Meta's own explanation, where it gave one.
    failure_message: Mapped[str | None]

    content_item: Mapped[ContentItem] = relationship(back_populates="publications")
