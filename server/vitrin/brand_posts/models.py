from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.content.models import ContentFormat, ContentItem
from vitrin.core.database import Base, Entity, build_enum_type
from vitrin.media.models import Media
from vitrin.organizations.models import Dealer, User
from vitrin.social_accounts.models import Platform


class Distribution(StrEnum):
    OFFER = "offer"
    SCHEDULE = "schedule"


class BrandPostMedia(Base):
    __tablename__ = "brand_post_media"

    brand_post_id: Mapped[UUID] = mapped_column(
        ForeignKey("brand_posts.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)


class BrandPost(Entity):
    """Content that headquarters wrote for many dealers. The content is immutable."""

    __tablename__ = "brand_posts"
    __table_args__ = (
        Index(None, "organization_id", "created_at", "id"),
        Index(
            "ix_brand_posts_unsummarized", "ends_at", postgresql_where=text("summarized_at IS NULL")
        ),
    )

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    distribution: Mapped[Distribution]
    title: Mapped[str]
    format: Mapped[ContentFormat]
    platforms: Mapped[list[Platform]] = mapped_column(ARRAY(build_enum_type(Platform)))
    # A template with dealer variables.
    caption: Mapped[str]
    # Of a scheduled post: the wall-clock time in each dealer's timezone.
    local_time: Mapped[datetime | None] = mapped_column(DateTime(timezone=False))
    # Of an offer: the last day on which it can be published, in each dealer's timezone.
    expires_on: Mapped[date | None]
    # The scheduled time or the expiry in the last timezone to reach it.
    ends_at: Mapped[datetime | None]
    summarized_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship()
    media_links: Mapped[list[BrandPostMedia]] = relationship(
        order_by=BrandPostMedia.position,
        collection_class=ordering_list("position"),
        cascade="all, delete-orphan",
        passive_deletes=True,
    )

    @property
    def media(self) -> list[Media]:
        return [link.media for link in self.media_links]


class Recipient(Base):
    """One dealer in the audience of a brand post."""

    __tablename__ = "brand_post_recipients"

    brand_post_id: Mapped[UUID] = mapped_column(
        ForeignKey("brand_posts.id", ondelete="CASCADE"), primary_key=True
    )
    dealer_id: Mapped[UUID] = mapped_column(
        ForeignKey("dealers.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    content_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("content_items.id", ondelete="SET NULL"), unique=True
    )
    # The caption with which the content item was created. Edits are compared with it, so that a
    # later change to the dealer's details does not count as an edit.
    original_caption: Mapped[str | None]
    # The FieldError that prevented the dealer from taking the post when it was sent.
    blocker: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    cancelled_at: Mapped[datetime | None]

    brand_post: Mapped[BrandPost] = relationship()
    dealer: Mapped[Dealer] = relationship()
    content_item: Mapped[ContentItem | None] = relationship()
