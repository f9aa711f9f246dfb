import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.database import Base
from vitrin.core.leases import LeasedEntity
from vitrin.social_accounts.models import SocialAccount

METRIC_NAMES = ("reach", "impressions", "engagements", "clicks", "spend")


class SubjectType(StrEnum):
    # The subject id comes from `build_account_subject_id`. Values cover one day.
    ACCOUNT = "account"
    # The subject is an ad campaign. Values cover one day.
    AD = "ad"
    # The subject is a publication. Values are cumulative since it was published.
    CONTENT = "content"


class MetricRecord(Base):
    """A null value means that Meta did not report it, which differs from 0."""

    __abstract__ = True

    reach: Mapped[int | None] = mapped_column(BigInteger)
    impressions: Mapped[int | None] = mapped_column(BigInteger)
    engagements: Mapped[int | None] = mapped_column(BigInteger)
    clicks: Mapped[int | None] = mapped_column(BigInteger)
    spend: Mapped[Decimal | None]
    pulled_at: Mapped[dt.datetime]


class MetricSnapshot(MetricRecord):
    """Write through `record_snapshots`, which keeps the tables below in agreement."""

    __tablename__ = "metric_snapshots"
    __table_args__ = (Index(None, "dealer_id", "date"),)

    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    subject_type: Mapped[SubjectType]
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id", ondelete="CASCADE"))


class DealerRollup(MetricRecord):
    """Reach, impressions and engagements of a dealer's accounts; clicks and spend of its ads."""

    __abstract__ = True

    dealer_id: Mapped[UUID] = mapped_column(
        ForeignKey("dealers.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    # The first day of the row's day, week, month or quarter.
    date: Mapped[dt.date] = mapped_column(primary_key=True, index=True, sort_order=-1)


class DailyRollup(DealerRollup):
    __tablename__ = "daily_rollups"


class WeeklyRollup(DealerRollup):
    __tablename__ = "weekly_rollups"


class MonthlyRollup(DealerRollup):
    __tablename__ = "monthly_rollups"


class QuarterlyRollup(DealerRollup):
    __tablename__ = "quarterly_rollups"


class RegionRollup(MetricRecord):
    """The sum of the daily rollups of the region's current dealers, archived ones included."""

    __tablename__ = "region_rollups"

    region_id: Mapped[UUID] = mapped_column(
        ForeignKey("regions.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True, sort_order=-1)


class ContentTotal(MetricRecord):
    """The sum of the newest snapshot of each of a content item's publications."""

    __tablename__ = "content_totals"
    __table_args__ = (
        Index(None, "dealer_id", "published_date"),
        Index("ix_content_totals_reach", text("coalesce(reach, -1)"), "content_item_id"),
    )

    content_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True
    )
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id", ondelete="CASCADE"))
    # In the dealer's timezone.
    published_date: Mapped[dt.date] = mapped_column(index=True)


class AccountPull(LeasedEntity):
    """The pull state of one social account. Its lease also covers the account's posts."""

    __tablename__ = "account_pulls"

    social_account_id: Mapped[UUID] = mapped_column(
        ForeignKey("social_accounts.id", ondelete="CASCADE"), unique=True
    )
    external_id: Mapped[str]
    # The last day that has been read without a gap. Null starts the backfill.
    pulled_through: Mapped[dt.date | None]
    # When the account's own insights are next read. Null means at once.
    insights_due_at: Mapped[dt.datetime | None]

    account: Mapped[SocialAccount] = relationship()


class PostPull(Base):
    """A publication without this row is due for its first pull."""

    __tablename__ = "post_pulls"

    publication_id: Mapped[UUID] = mapped_column(
        ForeignKey("publications.id", ondelete="CASCADE"), primary_key=True
    )
    # Null once the post needs no further pull.
    next_pull_at: Mapped[dt.datetime | None]
