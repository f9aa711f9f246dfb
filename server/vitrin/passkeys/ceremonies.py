"""WebAuthn registration and authentication."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from webauthn import helpers
from webauthn.helpers import structs
from webauthn.helpers.exceptions import WebAuthnException

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import FieldError, NotFoundError, ValidationFailedError
from vitrin.organizations.models import User
from vitrin.passkeys.models import Passkey, PasskeyChallenge
from vitrin.passkeys.relying_party import get_relying_party_id, list_allowed_origins

CHALLENGE_LIFETIME = timedelta(minutes=5)
CHALLENGE_BYTES = 32


def create_challenge(user_id: UUID | None) -> bytes:
    challenge = secrets.token_bytes(CHALLENGE_BYTES)
    expires_at = get_current_time() + CHALLENGE_LIFETIME
    db.session.add(PasskeyChallenge(challenge=challenge, user_id=user_id, expires_at=expires_at))
    return challenge


def consume_challenge(client_data_json: bytes, user_id: UUID | None) -> bytes:
    challenge = helpers.parse_client_data_json(client_data_json).challenge
    deleted_id = db.session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.challenge == challenge,
            PasskeyChallenge.user_id == user_id,
            PasskeyChallenge.expires_at > get_current_time(),
        )
        .returning(PasskeyChallenge.id)
    )
    # A failed verification uses the challenge up too.
    db.session.commit()
    if deleted_id is None:
        raise ValueError("challenge is unknown, used or expired")
    return challenge


@contextmanager
def refuse_invalid_credential() -> Iterator[None]:
    try:
        yield
    except (WebAuthnException, ValueError, IntegrityError) as error:
        raise ValidationFailedError(FieldError(field="passkey", code="passkey_invalid")) from error


def build_registration_options(user: User) -> dict[str, Any]:
    credential_ids = db.session.scalars(select(Passkey.credential_id).filter_by(user_id=user.id))
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name="Vitrin",
        user_id=user.auth_subject.encode(),
        user_name=user.email,
        user_display_name=user.name,
        challenge=create_challenge(user.id),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=entry) for entry in credential_ids
        ],
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            authenticator_attachment=structs.AuthenticatorAttachment.PLATFORM,
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
    )
    return helpers.options_to_json_dict(options)


def register_passkey(user: User, credential_json: dict[str, Any], name: str) -> Passkey:
    with refuse_invalid_credential():
        credential = helpers.parse_registration_credential_json(credential_json)
        verified = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=consume_challenge(credential.response.client_data_json, user.id),
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_allowed_origins(),
            require_user_verification=True,
        )
        passkey = Passkey(
            user_id=user.id,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            name=name,
        )
        db.session.add(passkey)
        db.session.flush()
    return passkey


def build_authentication_options() -> dict[str, Any]:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(),
        challenge=create_challenge(None),
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )
    return helpers.options_to_json_dict(options)


def authenticate_passkey(credential_json: dict[str, Any]) -> User:
    with refuse_invalid_credential():
        credential = helpers.parse_authentication_credential_json(credential_json)
        challenge = consume_challenge(credential.response.client_data_json, None)
        passkey = db.session.scalar(
            select(Passkey).filter_by(credential_id=credential.raw_id).with_for_update()
        )
        if passkey is None:
            raise NotFoundError("passkey_not_found")
        if credential.response.user_handle != passkey.user.auth_subject.encode():
            raise ValueError("userHandle does not match the owner of the credential")
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_allowed_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    if not passkey.user.active:
        raise NotFoundError("account_not_found")
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_current_time()
    return passkey.user
