from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrin.core.database import Entity


class Distribution(StrEnum):
    OFFER = "offer"
    SCHEDULE = "schedule"


class BrandPost(Entity):
    __tablename__ = "brand_posts"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    distribution: Mapped[Distribution]
