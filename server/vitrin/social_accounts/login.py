"""The Meta login, from the dialog's address to the accounts that the user can select."""

import secrets
from collections.abc import Mapping
from datetime import datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID

import structlog
from pydantic import BaseModel
from sqlalchemy import delete, update

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, ServiceUnavailableError
from vitrin.core.settings import get_settings
from vitrin.meta import login as meta_login
from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.organizations.models import Dealer, User
from vitrin.social_accounts.models import MetaLogin
from vitrin.social_accounts.permissions import (
    REQUESTED_PERMISSIONS,
    MetaFeature,
    list_missing_permissions,
    list_unavailable_features,
)
from vitrin.social_accounts.schemas import MetaCodeRequest, StartedMetaLogin

logger = structlog.get_logger()

LOGIN_LIFETIME = timedelta(minutes=30)
FORWARDED_PARAMETERS = ("code", "state", "error")


class LoginGrant(BaseModel):
    """What a login gives access to. It contains tokens and must stay on the server."""

    meta_user_id: str
    user_token: str
    expires_at: datetime | None
    missing_permissions: list[str]
    pages: list[meta_login.ManagedPage]
    ad_accounts: list[meta_login.ManagedAdAccount]


def build_redirect_uri() -> str:
    return f"{get_settings().public_url}/meta/callback"


def build_return_url() -> str:
    return f"{get_settings().app_scheme}://meta-login"


def build_forwarding_url(parameters: Mapping[str, str]) -> str:
    """Meta cannot redirect to a custom scheme, so the server's callback forwards to the app."""
    forwarded = {name: parameters[name] for name in FORWARDED_PARAMETERS if name in parameters}
    return f"{build_return_url()}?{urlencode(forwarded)}"


def start_login(user: User, dealer: Dealer) -> StartedMetaLogin:
    state = secrets.token_urlsafe()
    expires_at = get_current_time() + LOGIN_LIFETIME
    db.session.execute(delete(MetaLogin).filter_by(user_id=user.id))
    db.session.add(
        MetaLogin(user_id=user.id, dealer_id=dealer.id, state=state, expires_at=expires_at)
    )
    return StartedMetaLogin(
        authorization_url=meta_login.build_dialog_url(
            build_redirect_uri(), state, REQUESTED_PERMISSIONS
        ),
        return_url=build_return_url(),
        state=state,
    )


def redeem_code(user: User, request: MetaCodeRequest) -> tuple[UUID, LoginGrant]:
    """Consume the state, exchange the code, and return the login's id with its grant."""
    login_id = db.session.scalar(
        update(MetaLogin)
        .filter_by(state=request.state, user_id=user.id)
        .where(MetaLogin.expires_at > get_current_time())
        .values(state=None)
        .returning(MetaLogin.id)
    )
    if login_id is None:
        raise ConflictError("meta_login_expired")
    db.session.commit()
    try:
        grant = fetch_grant(request.code)
    except MetaError as error:
        logger.warning("meta_login_failed", code=error.code, subcode=error.subcode)
        if error.kind in (MetaErrorKind.UNCERTAIN, MetaErrorKind.RATE_LIMIT):
            raise ServiceUnavailableError("meta_login_unavailable") from error
        raise ConflictError("meta_login_refused", {"message": error.message}) from error
    db.session.execute(
        update(MetaLogin)
        .filter_by(id=login_id)
        .values(meta_user_id=grant.meta_user_id, grant_json=grant.model_dump_json())
    )
    return login_id, grant


def fetch_grant(code: str) -> LoginGrant:
    user_token = meta_login.exchange_code(code, build_redirect_uri())
    inspection = meta_login.inspect_token(user_token)
    if not inspection.is_valid or inspection.user_id is None:
        raise ConflictError("meta_login_expired")
    missing_permissions = list_missing_permissions(inspection.permissions)
    can_advertise = MetaFeature.ADS not in list_unavailable_features(missing_permissions)
    return LoginGrant(
        meta_user_id=inspection.user_id,
        user_token=user_token,
        expires_at=inspection.expires_at,
        missing_permissions=missing_permissions,
        pages=meta_login.fetch_pages(user_token),
        ad_accounts=meta_login.fetch_ad_accounts(user_token) if can_advertise else [],
    )


def consume_grant(user: User, dealer: Dealer, login_id: UUID) -> LoginGrant:
    """Delete the login and return its grant. A rollback keeps it for another selection."""
    grant_json = db.session.scalar(
        delete(MetaLogin)
        .filter_by(id=login_id, user_id=user.id, dealer_id=dealer.id)
        .where(MetaLogin.expires_at > get_current_time())
        .returning(MetaLogin.grant_json)
    )
    if grant_json is None:
        raise ConflictError("meta_login_expired")
    return LoginGrant.model_validate_json(grant_json)
