from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.clock import get_current_time
from vitrin.core.database import Entity
from vitrin.core.encryption import EncryptedText
from vitrin.core.leases import LeasedEntity
from vitrin.organizations.models import Dealer


class Platform(StrEnum):
    FACEBOOK = "facebook"
    INSTAGRAM = "instagram"


class AccountStatus(StrEnum):
    CONNECTED = "connected"
    EXPIRED = "expired"
    REVOKED = "revoked"


class SocialAccount(Entity):
    __tablename__ = "social_accounts"
    __table_args__ = (UniqueConstraint("dealer_id", "platform"),)

    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id", ondelete="CASCADE"))
    platform: Mapped[Platform]
    external_id: Mapped[str]
    # The Page name, or the Instagram username without "@".
    display_name: Mapped[str]
    # The Page token serves both platforms.
    access_token: Mapped[str] = mapped_column(EncryptedText)
    token_expires_at: Mapped[datetime | None]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.CONNECTED)

    dealer: Mapped[Dealer] = relationship()


class MetaConnection(LeasedEntity):
    """The Facebook user who connected a dealer, and the ad account that they selected.

    `next_attempt_at` is the time of the next token check.
    """

    __tablename__ = "meta_connections"

    dealer_id: Mapped[UUID] = mapped_column(
        ForeignKey("dealers.id", ondelete="CASCADE"), unique=True
    )
    meta_user_id: Mapped[str] = mapped_column(index=True)
    # The Marketing API requires the user token.
    user_token: Mapped[str] = mapped_column(EncryptedText)
    token_expires_at: Mapped[datetime | None]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.CONNECTED)
    # Without the "act_" prefix.
    ad_account_id: Mapped[str | None]
    ad_account_name: Mapped[str | None]
    ad_account_timezone: Mapped[str | None]
    missing_permissions: Mapped[list[str]] = mapped_column(ARRAY(String), default=list)
    connected_at: Mapped[datetime] = mapped_column(default=get_current_time)

    dealer: Mapped[Dealer] = relationship()


class MetaLogin(Entity):
    """A login in progress, from the dialog to the selection of accounts."""

    __tablename__ = "meta_logins"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("dealers.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]
    # The OAuth state. Null once it has been redeemed.
    state: Mapped[str | None] = mapped_column(unique=True)
    # The remaining columns are set by the code exchange.
    meta_user_id: Mapped[str | None]
    # A LoginGrant as JSON, which contains the user token and the Page tokens.
    grant_json: Mapped[str | None] = mapped_column(EncryptedText)
