from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from vitrin.auth.models import AuthSession
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import UnauthorizedError
from vitrin.core.settings import get_settings
from vitrin.organizations.models import User

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def start_session(user: User) -> str:
    """Return a bearer token. Its role and scope claims are informational; access reads the user."""
    session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    claims = {
        "sub": user.auth_subject,
        "sid": str(session.id),
        "exp": session.expires_at,
        "role": user.role,
        "dealerId": user.dealer_id and str(user.dealer_id),
        "regionIds": [str(region.id) for region in user.regions],
    }
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def select_valid_sessions() -> Select[AuthSession]:
    return (
        select(AuthSession)
        .join(AuthSession.user)
        .where(User.active, AuthSession.expires_at > get_current_time())
    )


def authenticate_token(token: str) -> AuthSession:
    try:
        claims = jwt.decode(token, load_signing_key(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    session = db.session.scalar(
        select_valid_sessions()
        .where(AuthSession.id == UUID(claims["sid"]), User.auth_subject == claims["sub"])
        .options(contains_eager(AuthSession.user))
    )
    if session is None:
        raise UnauthorizedError
    return session
