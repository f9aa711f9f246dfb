from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from vitrin.core.database import Entity


class BrandRule(Entity):
    __tablename__ = "brand_rules"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    text: Mapped[str]
    banned_words: Mapped[list[str]] = mapped_column(ARRAY(Text))
    version: Mapped[int] = mapped_column(default=1)
