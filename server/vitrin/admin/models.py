from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.database import Entity
from vitrin.core.leases import LeasedEntity
from vitrin.organizations.models import User


class InvitationStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class Invitation(LeasedEntity):
    __tablename__ = "invitations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.PENDING)

    user: Mapped[User] = relationship()


class DealerRemoval(Entity):
    """A deleted dealer that stays visible until Meta has confirmed the end of its ads."""

    __tablename__ = "dealer_removals"

    dealer_id: Mapped[UUID] = mapped_column(
        ForeignKey("dealers.id", ondelete="CASCADE"), unique=True
    )
