"""The recurring check that finds expired and revoked tokens before a post needs them."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.resources import Resource
from vitrin.meta.errors import MetaError
from vitrin.meta.login import TokenInspection, inspect_token
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import User
from vitrin.social_accounts.models import AccountStatus, MetaConnection, SocialAccount
from vitrin.social_accounts.permissions import list_missing_permissions
from vitrin.social_accounts.status import (
    EXPIRY_WARNING_PERIOD,
    count_days_until,
    invalidate_connection,
)

logger = structlog.get_logger()

TOKEN_CHECK_INTERVAL = timedelta(hours=6)


def check_connection(connection_id: UUID) -> None:
    """If Meta does not answer, the check is repeated when the row's lease ends."""
    connection = db.session.get(MetaConnection, connection_id)
    if connection is None:
        return
    connected_at = connection.connected_at
    page_tokens = set(
        db.session.scalars(
            select(SocialAccount.access_token).filter_by(dealer_id=connection.dealer_id)
        )
    )
    db.session.commit()
    try:
        inspections = [inspect_token(token) for token in (connection.user_token, *page_tokens)]
    except MetaError as error:
        logger.warning("token_check_failed", code=error.code, subcode=error.subcode)
        return
    # A reconnect during the calls has replaced the tokens that were inspected.
    is_unchanged = db.session.scalar(
        select(MetaConnection.id)
        .filter_by(id=connection_id, connected_at=connected_at)
        .with_for_update()
    )
    if is_unchanged:
        apply_inspections(connection, inspections)


def apply_inspections(connection: MetaConnection, inspections: list[TokenInspection]) -> None:
    """The first inspection is the user token's."""
    now = get_current_time()
    dealer = connection.dealer
    if invalid := next((entry for entry in inspections if not entry.is_valid), None):
        status = AccountStatus.EXPIRED if invalid.is_expired else AccountStatus.REVOKED
        invalidate_connection(dealer, status)
        return

    expires_at = inspections[0].expires_at
    connection.token_expires_at = expires_at
    connection.missing_permissions = list_missing_permissions(inspections[0].permissions)
    if db.session.is_modified(connection):
        db.session.execute(
            update(SocialAccount).filter_by(dealer_id=dealer.id).values(token_expires_at=expires_at)
        )
        emit_dealer_change(dealer, Resource.SOCIAL_ACCOUNTS)
    connection.next_attempt_at = now + TOKEN_CHECK_INTERVAL
    if expires_at is None or expires_at > now + EXPIRY_WARNING_PERIOD:
        return
    # A token stays valid after its data access has lapsed, but Instagram calls then fail.
    if expires_at <= now:
        invalidate_connection(dealer, AccountStatus.EXPIRED)
        return
    connection.next_attempt_at = min(connection.next_attempt_at, expires_at)
    notify_users(
        User.dealer_id == dealer.id,
        NotificationCode.ACCOUNT_EXPIRING,
        dealer.id,
        {"dealerName": dealer.name, "dayCount": count_days_until(expires_at)},
        deduplication_key=connection.connected_at.isoformat(),
    )
