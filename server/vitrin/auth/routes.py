from flask import Blueprint

from vitrin.auth.email_codes import redeem_sign_in_code, send_sign_in_code
from vitrin.auth.endpoint import endpoint, get_current_session
from vitrin.auth.schemas import ChallengeRequest, SignInResult, VerifyRequest
from vitrin.auth.sessions import start_session
from vitrin.core.database import db
from vitrin.core.rate_limits import limiter
from vitrin.core.resources import Resource
from vitrin.core.settings import get_settings
from vitrin.organizations.service import build_profile

blueprint = Blueprint("auth", __name__, url_prefix="/auth")

limit_by_address = limiter.limit(lambda: get_settings().sign_in_address_rate_limit)


@blueprint.post("/challenge")
@limit_by_address
@endpoint(Resource.PROFILE, public=True)
def create_challenge(json: ChallengeRequest) -> None:
    with limiter.limit(get_settings().sign_in_account_rate_limit, key_func=lambda: json.email):
        send_sign_in_code(json.email)


@blueprint.post("/verify")
@limit_by_address
@endpoint(Resource.PROFILE, public=True)
def verify_challenge(json: VerifyRequest) -> SignInResult:
    user = redeem_sign_in_code(json.email, json.code)
    return SignInResult(token=start_session(user), profile=build_profile(user))


@blueprint.post("/signout")
@endpoint(Resource.PROFILE)
def sign_out() -> None:
    db.session.delete(get_current_session())
