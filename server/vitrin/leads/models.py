from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vitrin.core.database import Entity


class Lead(Entity):
    """Personal data: only users of the ad's dealer may read it."""

    __tablename__ = "leads"
    __table_args__ = (UniqueConstraint("ad_id", "external_id"),)

    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id"), index=True)
    ad_id: Mapped[UUID] = mapped_column(ForeignKey("ad_campaigns.id", ondelete="CASCADE"))
    external_id: Mapped[str]
    submitted_at: Mapped[datetime] = mapped_column(index=True)
    full_name: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    contacted_at: Mapped[datetime | None]
