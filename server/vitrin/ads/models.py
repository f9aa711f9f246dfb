from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.content.models import ContentItem
from vitrin.core.database import Base
from vitrin.core.leases import LeasedEntity
from vitrin.media.models import Media
from vitrin.organizations.models import Dealer


class AdObjective(StrEnum):
    TRAFFIC = "traffic"
    ENGAGEMENT = "engagement"
    LEADS = "leads"


class AdState(StrEnum):
    # Rejected by headquarters, or withdrawn before a decision.
    DRAFT = "draft"
    PENDING = "pending"
    SUBMITTING = "submitting"
    ACTIVE = "active"
    PAUSED = "paused"
    COMPLETED = "completed"
    FAILED = "failed"


RUNNING_STATES = (AdState.ACTIVE, AdState.PAUSED)
WAITING_STATES = (AdState.PENDING, AdState.SUBMITTING)
OPEN_STATES = WAITING_STATES + RUNNING_STATES
CLOSED_STATES = (AdState.DRAFT, AdState.COMPLETED, AdState.FAILED)


class AdPauseReason(StrEnum):
    DEALER = "dealer"
    HEADQUARTERS = "headquarters"
    SUSPENSION = "suspension"


class AdProblemCode(StrEnum):
    REJECTED = "rejected"
    INCREASE_REJECTED = "increase_rejected"
    EXPIRED = "expired"
    BANNED_WORDS = "banned_words"
    RECONNECT_REQUIRED = "reconnect_required"
    LEAD_TERMS_REQUIRED = "lead_terms_required"
    PAYMENT_METHOD_REQUIRED = "payment_method_required"
    DISAPPROVED = "disapproved"
    DELIVERY_ISSUE = "delivery_issue"
    PAUSED_AT_META = "paused_at_meta"
    BUDGET_REFUSED = "budget_refused"
    PROCESSING_TIMEOUT = "processing_timeout"
    META_REFUSED = "meta_refused"
    META_UNAVAILABLE = "meta_unavailable"


class AdCampaign(LeasedEntity):
    """`state` and `total_budget` are the desired state, to which the worker converges Meta."""

    __tablename__ = "ad_campaigns"
    __table_args__ = (
        Index(None, "dealer_id", "created_at"),
        Index(None, "created_at", "id"),
        Index(
            "ix_ad_campaigns_unsettled", "dealer_id", postgresql_where=text("settled_at IS NULL")
        ),
    )

    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    content_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("content_items.id", ondelete="SET NULL"), index=True
    )
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)
    text: Mapped[str]
    objective: Mapped[AdObjective]
    destination_url: Mapped[str | None]
    privacy_policy_url: Mapped[str | None]
    is_financing_offer: Mapped[bool] = mapped_column(default=False)
    radius_km: Mapped[int]
    age_min: Mapped[int]
    age_max: Mapped[int]
    # Inclusive, in the dealer's timezone.
    start_date: Mapped[date]
    end_date: Mapped[date]
    daily_budget: Mapped[Decimal]
    total_budget: Mapped[Decimal]
    # An increase that awaits approval.
    requested_daily_budget: Mapped[Decimal | None]
    requested_total_budget: Mapped[Decimal | None]
    state: Mapped[AdState]
    pause_reason: Mapped[AdPauseReason | None]
    problem_code: Mapped[AdProblemCode | None]
    # Meta's explanation or the reviewer's comment.
    problem_message: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=1)

    external_account_id: Mapped[str | None]
    external_campaign_id: Mapped[str | None]
    external_ad_set_id: Mapped[str | None]
    external_video_id: Mapped[str | None]
    external_lead_form_id: Mapped[str | None]
    external_creative_id: Mapped[str | None]
    external_ad_id: Mapped[str | None]
    # When Meta first reported `external_video_id` as still processing.
    video_processing_since: Mapped[datetime | None]
    is_in_meta_review: Mapped[bool] = mapped_column(default=False)
    # What Meta has confirmed. Null from the start of a write until its confirmation.
    confirmed_active: Mapped[bool | None] = mapped_column(default=False)
    confirmed_budget: Mapped[Decimal | None]
    # The highest lifetime budget that Meta may hold.
    provider_budget: Mapped[Decimal] = mapped_column(default=Decimal(0))
    # Set before the first activation is sent. Until then, Meta cannot spend.
    launched_at: Mapped[datetime | None]
    # When a closed ad was known to have stopped at Meta.
    stopped_at: Mapped[datetime | None]
    # When the final spend was known and the unspent budget was released.
    settled_at: Mapped[datetime | None]

    # While a worker holds the lease, a change waits in `is_sync_requested`, so that two writes
    # to one campaign are never in flight together.
    is_syncing: Mapped[bool] = mapped_column(default=False)
    is_sync_requested: Mapped[bool] = mapped_column(default=False)
    sync_failure_count: Mapped[int] = mapped_column(default=0)
    sync_error_code: Mapped[AdProblemCode | None]
    sync_error_message: Mapped[str | None]

    spend: Mapped[Decimal] = mapped_column(default=Decimal(0))
    # Unique over the whole campaign, unlike a sum of daily snapshots.
    reach: Mapped[int | None]
    impressions: Mapped[int | None]
    engagements: Mapped[int | None]
    clicks: Mapped[int | None]
    # Includes leads that were deleted after the retention period.
    lead_count: Mapped[int] = mapped_column(default=0)
    results_updated_at: Mapped[datetime | None]

    dealer: Mapped[Dealer] = relationship()
    content_item: Mapped[ContentItem | None] = relationship()
    media: Mapped[Media] = relationship()


class AdMonthlySpend(Base):
    __tablename__ = "ad_monthly_spend"
    __table_args__ = (Index(None, "dealer_id", "month"),)

    ad_id: Mapped[UUID] = mapped_column(
        ForeignKey("ad_campaigns.id", ondelete="CASCADE"), primary_key=True
    )
    # The first day of the month.
    month: Mapped[date] = mapped_column(primary_key=True)
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id"))
    amount: Mapped[Decimal]
