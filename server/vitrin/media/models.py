from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrin.core.database import Entity


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"


class Media(Entity):
    """An immutable file. All measurements come from the stored file, as it is displayed."""

    __tablename__ = "media"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    # Null for media that headquarters uploaded.
    dealer_id: Mapped[UUID | None] = mapped_column(ForeignKey("dealers.id"), index=True)
    kind: Mapped[MediaKind]
    width: Mapped[int]
    height: Mapped[int]
    duration_seconds: Mapped[float | None]
    frame_rate: Mapped[float | None]
    size_bytes: Mapped[int]
