"""Routes that Meta and the login browser call. They are not part of the app's API."""

from flask import Blueprint, jsonify, redirect, request
from werkzeug import Response

from vitrin.core.database import db
from vitrin.core.errors import ForbiddenError, NotFoundError
from vitrin.core.settings import get_settings
from vitrin.meta.login import read_signed_user_id
from vitrin.social_accounts import removal
from vitrin.social_accounts.login import build_forwarding_url

DELETION_CONFIRMATION = (
    "Facebook hesabınızla ilgili erişim bilgileri ve hesap bağlantıları Vitrin'den silindi.\n"
    "The access tokens and account connections of your Facebook account were deleted from Vitrin.\n"
)

blueprint = Blueprint("meta_callbacks", __name__, url_prefix="/meta")


def get_signed_user_id() -> str:
    meta_user_id = read_signed_user_id(request.form.get("signed_request", ""))
    if meta_user_id is None:
        raise ForbiddenError
    return meta_user_id


@blueprint.get("/callback")
def forward_login_result() -> Response:
    response = redirect(build_forwarding_url(request.args))
    response.cache_control.no_store = True
    return response


@blueprint.post("/deauthorize")
def handle_deauthorization() -> Response:
    removal.revoke_meta_user(get_signed_user_id())
    db.session.commit()
    return Response()


@blueprint.post("/data-deletion")
def handle_data_deletion() -> Response:
    code = removal.delete_meta_user_data(get_signed_user_id())
    db.session.commit()
    url = f"{get_settings().public_url}/meta/data-deletion/{code}"
    return jsonify(url=url, confirmation_code=code)


@blueprint.get("/data-deletion/<code>")
def get_deletion_status(code: str) -> Response:
    if not removal.verify_confirmation_code(code):
        raise NotFoundError
    return Response(DELETION_CONFIRMATION, mimetype="text/plain")
