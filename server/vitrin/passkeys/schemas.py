from datetime import datetime
from typing import Any
from uuid import UUID

from vitrin.core.schemas import Name, Schema


class PasskeyCreationOptions(Schema):
    # WebAuthn's PublicKeyCredentialCreationOptionsJSON.
    options: dict[str, Any]


class PasskeyRegistration(Schema):
    name: Name
    # WebAuthn's RegistrationResponseJSON.
    passkey: dict[str, Any]


class PasskeySummary(Schema):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None


class PasskeyList(Schema):
    items: list[PasskeySummary]
