from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, and_, exists, or_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.database import Entity
from vitrin.organizations.models import Dealer, Region, User


class Suspension(Entity):
    __tablename__ = "suspensions"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    # Null suspends the whole organization.
    region_id: Mapped[UUID | None] = mapped_column(ForeignKey("regions.id", ondelete="CASCADE"))
    reason: Mapped[str]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    resumed_at: Mapped[datetime | None]

    region: Mapped[Region | None] = relationship()
    author: Mapped[User | None] = relationship()


def build_coverage_condition() -> ColumnElement[bool]:
    """Join condition between `Dealer` and the suspensions that are in force for it."""
    return and_(
        Suspension.organization_id == Dealer.organization_id,
        or_(Suspension.region_id.is_(None), Suspension.region_id == Dealer.region_id),
        Suspension.resumed_at.is_(None),
    )


def build_suspended_condition() -> ColumnElement[bool]:
    """Condition on `Dealer`."""
    return exists().where(build_coverage_condition()).correlate(Dealer)
