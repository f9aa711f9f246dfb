from typing import Any, Literal

from pydantic import Field

from vitrin.core.schemas import Email, Schema
from vitrin.organizations.schemas import Profile


class ChallengeRequest(Schema):
    method: Literal["email", "passkey"] = "email"
    email: Email | None = None


class Challenge(Schema):
    # WebAuthn's PublicKeyCredentialRequestOptionsJSON. Null when a code was emailed.
    passkey_options: dict[str, Any] | None = None


class VerifyRequest(Schema):
    """Either `email` and `code`, or `passkey` (WebAuthn's AuthenticationResponseJSON)."""

    email: Email | None = None
    code: str | None = Field(default=None, pattern=r"^[0-9]{6}$")
    passkey: dict[str, Any] | None = None


class SignInResult(Schema):
    token: str
    profile: Profile
