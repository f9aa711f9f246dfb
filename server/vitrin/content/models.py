from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, text
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.clock import get_current_time
from vitrin.core.database import Base, Entity, build_enum_type
from vitrin.media.models import Media
from vitrin.organizations.models import Dealer, User
from vitrin.social_accounts.models import Platform

if TYPE_CHECKING:
    from vitrin.publishing.models import Publication


class ContentFormat(StrEnum):
    POST = "post"
    STORY = "story"
    REEL = "reel"


class ContentState(StrEnum):
    DRAFT = "draft"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SCHEDULED = "scheduled"
    PUBLISHING = "publishing"
    PUBLISHED = "published"
    FAILED = "failed"


class ContentMedia(Base):
    __tablename__ = "content_media"

    content_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)


class ContentEvent(Entity):
    """One entry in an item's state history."""

    __tablename__ = "content_events"

    content_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), index=True
    )
    previous_state: Mapped[ContentState]
    state: Mapped[ContentState]
    # The item's version after the transition, which also orders the history.
    version: Mapped[int]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    comment: Mapped[str | None]

    actor: Mapped[User | None] = relationship()


class ContentItem(Entity):
    __tablename__ = "content_items"
    __table_args__ = (
        Index(None, "dealer_id", "scheduled_at"),
        Index(None, "published_at", "dealer_id"),
        Index(None, "dealer_id", "state", "created_at"),
        Index(None, "created_at", "id"),
        Index("ix_content_items_due", "scheduled_at", postgresql_where=text("state = 'scheduled'")),
    )

    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Set when the item originates from a headquarters post.
    brand_post_id: Mapped[UUID | None] = mapped_column(ForeignKey("brand_posts.id"), index=True)
    # Set on the duplicate of a failed item, which takes over its unpublished platforms.
    replaced_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("content_items.id", ondelete="SET NULL"), index=True
    )
    format: Mapped[ContentFormat]
    platforms: Mapped[list[Platform]] = mapped_column(ARRAY(build_enum_type(Platform)))
    caption: Mapped[str]
    # With publish_now, scheduled_at is null until the item is scheduled, and then that instant.
    publish_now: Mapped[bool] = mapped_column(default=False)
    scheduled_at: Mapped[datetime | None] = mapped_column(index=True)
    published_at: Mapped[datetime | None]
    state: Mapped[ContentState] = mapped_column(default=ContentState.DRAFT)
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    dealer: Mapped[Dealer] = relationship()
    author: Mapped[User | None] = relationship()
    media_links: Mapped[list[ContentMedia]] = relationship(
        order_by=ContentMedia.position,
        collection_class=ordering_list("position"),
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    events: Mapped[list[ContentEvent]] = relationship(order_by=ContentEvent.version, viewonly=True)
    replacements: Mapped[list["ContentItem"]] = relationship(viewonly=True)
    publications: Mapped[list["Publication"]] = relationship(
        back_populates="content_item",
        order_by="Publication.platform",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )

    @property
    def media(self) -> list[Media]:
        return [link.media for link in self.media_links]
