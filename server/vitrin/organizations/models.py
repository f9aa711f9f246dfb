from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Column, ForeignKey, String, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.database import Base, Entity, TurkishText


class Language(StrEnum):
    TURKISH = "tr"
    ENGLISH = "en"


class Role(StrEnum):
    DEALER = "dealer"
    HQ_MANAGER = "hq_manager"
    HQ_ADMIN = "hq_admin"


HQ_ROLES = (Role.HQ_MANAGER, Role.HQ_ADMIN)


class Sector(StrEnum):
    AUTOMOTIVE = "automotive"
    RETAIL = "retail"


class Organization(Entity):
    __tablename__ = "organizations"

    name: Mapped[str] = mapped_column(TurkishText)
    default_language: Mapped[Language]
    currency: Mapped[str] = mapped_column(String(3))
    # Defines "today" and "this week" on headquarters screens, and is the default for new dealers.
    timezone: Mapped[str] = mapped_column(default="Europe/Istanbul")


class Region(Entity):
    __tablename__ = "regions"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    name: Mapped[str] = mapped_column(TurkishText)
    # A deleted region that archived dealers refer to. It appears only in past reports.
    archived_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=1)

    organization: Mapped[Organization] = relationship()


class Dealer(Entity):
    __tablename__ = "dealers"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    region_id: Mapped[UUID] = mapped_column(ForeignKey("regions.id"), index=True)
    name: Mapped[str] = mapped_column(TurkishText)
    sector: Mapped[Sector]
    latitude: Mapped[float]
    longitude: Mapped[float]
    timezone: Mapped[str]
    requires_approval: Mapped[bool]
    monthly_ad_cap: Mapped[Decimal]
    city: Mapped[str | None] = mapped_column(TurkishText)
    phone: Mapped[str | None]
    website: Mapped[str | None]
    # An archived dealer stays in past reports and appears nowhere else.
    archived_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=1)

    organization: Mapped[Organization] = relationship()
    region: Mapped[Region] = relationship()


user_regions = Table(
    "user_regions",
    Base.metadata,
    Column("user_id", ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
    Column("region_id", ForeignKey("regions.id", ondelete="CASCADE"), primary_key=True, index=True),
)


def generate_auth_subject() -> str:
    return uuid4().hex


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(role = 'dealer') = (dealer_id IS NOT NULL)", "dealer_role"),
    )

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    # Subject of bearer tokens and user handle of passkeys.
    auth_subject: Mapped[str] = mapped_column(unique=True, default=generate_auth_subject)
    # Trimmed and in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(TurkishText)
    role: Mapped[Role]
    dealer_id: Mapped[UUID | None] = mapped_column(ForeignKey("dealers.id"), index=True)
    language: Mapped[Language]
    active: Mapped[bool] = mapped_column(default=True)
    # NotificationType values that the user has switched off.
    muted_notification_types: Mapped[list[str]] = mapped_column(ARRAY(String), default=list)
    version: Mapped[int] = mapped_column(default=1)

    organization: Mapped[Organization] = relationship()
    dealer: Mapped[Dealer | None] = relationship()
    regions: Mapped[list[Region]] = relationship(secondary=user_regions, order_by=Region.name)
