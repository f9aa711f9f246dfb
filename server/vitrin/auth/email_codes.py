import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from vitrin.auth.models import SignInCode
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import FieldError, NotFoundError, ValidationFailedError
from vitrin.core.mail import send_mail
from vitrin.core.signing import compute_signature, verify_signature
from vitrin.organizations.models import Language, User

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
SIGNATURE_PURPOSE = "sign-in-code"

MAIL_TEXTS = {
    Language.ENGLISH: (
        "Your Vitrin sign-in code",
        "Your sign-in code is {code}.\n\nIt works once and for 10 minutes. "
        "If you did not ask for it, you can ignore this email.",
    ),
    Language.TURKISH: (
        "Vitrin giriş kodunuz",
        "Giriş kodunuz: {code}\n\nKod tek kullanımlıktır ve 10 dakika geçerlidir. "
        "Bu isteği siz yapmadıysanız bu e-postayı dikkate almayın.",
    ),
}


def lock_active_user(email: str) -> User:
    """The row lock serializes concurrent challenges and attempts for one account."""
    user = db.session.scalar(
        select(User).where(User.email == email, User.active).with_for_update(key_share=True)
    )
    if user is None:
        raise NotFoundError("account_not_found")
    return user


def send_sign_in_code(email: str) -> None:
    user = lock_active_user(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.execute(delete(SignInCode).where(SignInCode.user_id == user.id))
    db.session.add(
        SignInCode(
            user_id=user.id,
            code_hash=compute_signature(SIGNATURE_PURPOSE, f"{user.id}:{code}"),
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    db.session.commit()
    subject, body = MAIL_TEXTS[user.language]
    send_mail(user.email, subject, body.format(code=code))


def redeem_sign_in_code(email: str, code: str) -> User:
    user = lock_active_user(email)
    stored_code = db.session.scalar(
        select(SignInCode).where(
            SignInCode.user_id == user.id,
            SignInCode.expires_at > get_current_time(),
            SignInCode.failed_attempt_count < MAX_ATTEMPT_COUNT,
        )
    )
    if stored_code is None:
        raise ValidationFailedError(FieldError(field="code", code="code_expired"))
    if not verify_signature(SIGNATURE_PURPOSE, f"{user.id}:{code}", stored_code.code_hash):
        stored_code.failed_attempt_count += 1
        # The exception rolls the request back, and the attempt must still count.
        db.session.commit()
        raise ValidationFailedError(FieldError(field="code", code="code_incorrect"))
    db.session.delete(stored_code)
    return user
