from uuid import UUID

from flask import Blueprint, Response, jsonify

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.passkeys import ceremonies, relying_party, service
from vitrin.passkeys.schemas import (
    PasskeyCreationOptions,
    PasskeyList,
    PasskeyRegistration,
    PasskeySummary,
)

blueprint = Blueprint("passkeys", __name__)


@blueprint.get("/me/passkeys")
@endpoint(Resource.PROFILE)
def list_passkeys() -> PasskeyList:
    return PasskeyList.model_validate({"items": service.list_passkeys(get_current_user())})


@blueprint.post("/me/passkeys/options")
@endpoint(Resource.PROFILE)
def create_passkey_options() -> PasskeyCreationOptions:
    return PasskeyCreationOptions(options=ceremonies.build_registration_options(get_current_user()))


@blueprint.post("/me/passkeys")
@endpoint(Resource.PROFILE)
def register_passkey(json: PasskeyRegistration) -> PasskeySummary:
    passkey = ceremonies.register_passkey(get_current_user(), json.passkey, json.name)
    return PasskeySummary.model_validate(passkey)


@blueprint.delete("/me/passkeys/<uuid:passkey_id>")
@endpoint(Resource.PROFILE)
def delete_passkey(passkey_id: UUID) -> None:
    service.delete_passkey(get_current_user(), passkey_id)


@blueprint.get("/.well-known/apple-app-site-association")
def get_apple_association() -> Response:
    return jsonify(relying_party.build_apple_association())


@blueprint.get("/.well-known/assetlinks.json")
def get_android_association() -> Response:
    return jsonify(relying_party.build_android_association())
