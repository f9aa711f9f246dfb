from flask import Blueprint

from vitrin.auth import service
from vitrin.auth.endpoint import endpoint, get_current_session
from vitrin.auth.schemas import Challenge, ChallengeRequest, SignInResult, VerifyRequest
from vitrin.core.database import db
from vitrin.core.rate_limits import limiter
from vitrin.core.resources import Resource
from vitrin.core.settings import get_settings

blueprint = Blueprint("auth", __name__, url_prefix="/auth")

limit_by_address = limiter.limit(lambda: get_settings().sign_in_address_rate_limit)


@blueprint.post("/challenge")
@limit_by_address
@endpoint(Resource.PROFILE, public=True)
def create_challenge(json: ChallengeRequest) -> Challenge:
    return service.create_challenge(json)


@blueprint.post("/verify")
@limit_by_address
@endpoint(Resource.PROFILE, public=True)
def verify_challenge(json: VerifyRequest) -> SignInResult:
    return service.verify_challenge(json)


@blueprint.post("/signout")
@endpoint(Resource.PROFILE)
def sign_out() -> None:
    db.session.delete(get_current_session())
