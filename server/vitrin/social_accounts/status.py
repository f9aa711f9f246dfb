"""The health of a dealer's Meta connection."""

import math
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, case, select, update

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.resources import Resource
from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import Dealer, User
from vitrin.social_accounts.models import AccountStatus, MetaConnection, SocialAccount

EXPIRY_WARNING_PERIOD = timedelta(days=7)
STATUS_BY_ERROR_KIND = {
    MetaErrorKind.TOKEN_EXPIRED: AccountStatus.EXPIRED,
    MetaErrorKind.TOKEN_REVOKED: AccountStatus.REVOKED,
}


class ConnectionStatus(StrEnum):
    CONNECTED = "connected"
    EXPIRING = "expiring"
    EXPIRED = "expired"
    REVOKED = "revoked"
    NOT_CONNECTED = "not_connected"


def build_connection_status() -> ColumnElement[str]:
    """The ConnectionStatus of a `Dealer` that is outer-joined to `MetaConnection`."""
    now = get_current_time()
    expires_at = MetaConnection.token_expires_at
    return case(
        (MetaConnection.id.is_(None), ConnectionStatus.NOT_CONNECTED.value),
        (MetaConnection.status == AccountStatus.REVOKED, ConnectionStatus.REVOKED.value),
        (MetaConnection.status == AccountStatus.EXPIRED, ConnectionStatus.EXPIRED.value),
        (expires_at <= now, ConnectionStatus.EXPIRED.value),
        (expires_at <= now + EXPIRY_WARNING_PERIOD, ConnectionStatus.EXPIRING.value),
        else_=ConnectionStatus.CONNECTED.value,
    )


def count_days_until(instant: datetime) -> int:
    """Round up, so that a token that is still valid has at least one day left."""
    return max(math.ceil((instant - get_current_time()) / timedelta(days=1)), 0)


def list_tokens(dealer: Dealer) -> list[str]:
    return [
        *db.session.scalars(select(MetaConnection.user_token).filter_by(dealer_id=dealer.id)),
        *db.session.scalars(select(SocialAccount.access_token).filter_by(dealer_id=dealer.id)),
    ]


def record_token_error(dealer: Dealer, error: MetaError) -> None:
    """Invalidate the dealer's connection if `error` is a token error. Other kinds are ignored."""
    if error.kind not in STATUS_BY_ERROR_KIND:
        return
    # A call that started before a reconnect says nothing about the new tokens.
    if error.access_token is None or error.access_token in list_tokens(dealer):
        invalidate_connection(dealer, STATUS_BY_ERROR_KIND[error.kind])


def invalidate_connection(dealer: Dealer, status: AccountStatus) -> None:
    """Set `status` on all of the dealer's accounts, since one login issued all their tokens.

    Only the call that changes a row notifies, so concurrent failures give one notification.
    """
    db.session.execute(
        update(MetaConnection)
        .filter_by(dealer_id=dealer.id, status=AccountStatus.CONNECTED)
        .values(status=status)
    )
    platforms = db.session.scalars(
        update(SocialAccount)
        .filter_by(dealer_id=dealer.id, status=AccountStatus.CONNECTED)
        .values(status=status)
        .returning(SocialAccount.platform)
    ).all()
    if not platforms:
        return
    notify_users(
        User.dealer_id == dealer.id,
        NotificationCode.RECONNECT_REQUIRED,
        dealer.id,
        {"dealerName": dealer.name, "platforms": ",".join(sorted(platforms))},
    )
    emit_dealer_change(dealer, Resource.SOCIAL_ACCOUNTS)
