from datetime import timedelta

from sqlalchemy import delete

from vitrin.auth.models import AuthSession, SignInCode
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import register_task
from vitrin.passkeys.models import PasskeyChallenge


@register_task("auth.delete_expired_credentials", interval=timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
