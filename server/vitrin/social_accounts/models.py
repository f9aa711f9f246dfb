from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.database import Entity
from vitrin.core.encryption import EncryptedText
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


class MetaConnection(Entity):
    """The Facebook user who connected a dealer, and the ad account that they selected."""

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

    dealer: Mapped[Dealer] = relationship()
