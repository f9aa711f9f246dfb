from vitrin.auth.email_codes import redeem_sign_in_code, send_sign_in_code
from vitrin.auth.schemas import Challenge, ChallengeRequest, SignInResult, VerifyRequest
from vitrin.auth.sessions import start_session
from vitrin.core.errors import FieldError, ValidationFailedError
from vitrin.core.rate_limits import limiter
from vitrin.core.settings import get_settings
from vitrin.organizations.service import build_profile
from vitrin.passkeys.ceremonies import authenticate_passkey, build_authentication_options


def require_field(name: str, value: str | None) -> str:
    if value is None:
        raise ValidationFailedError(FieldError(field=name, code="required"))
    return value


def create_challenge(request: ChallengeRequest) -> Challenge:
    if request.method == "passkey":
        return Challenge(passkey_options=build_authentication_options())
    email = require_field("email", request.email)
    with limiter.limit(get_settings().sign_in_account_rate_limit, key_func=lambda: email):
        send_sign_in_code(email)
    return Challenge()


def verify_challenge(request: VerifyRequest) -> SignInResult:
    if request.passkey is not None:
        user = authenticate_passkey(request.passkey)
    else:
        email, code = require_field("email", request.email), require_field("code", request.code)
        user = redeem_sign_in_code(email, code)
    return SignInResult(token=start_session(user), profile=build_profile(user))
