"""Facebook Login: the dialog, the code exchange, token inspection and signed callbacks."""

import base64
import hmac
import json
from collections.abc import Sequence
from datetime import UTC, datetime
from urllib.parse import urlencode

from pydantic import BaseModel

from vitrin.core.settings import get_settings
from vitrin.meta.errors import EXPIRED_TOKEN_SUBCODE
from vitrin.meta.graph import GraphClient

PAGE_SIZE = 100
ACTIVE_AD_ACCOUNT_STATUS = 1


class TokenInspection(BaseModel):
    is_valid: bool
    is_expired: bool
    user_id: str | None
    expires_at: datetime | None
    permissions: list[str]


class InstagramAccount(BaseModel):
    id: str
    username: str


class ManagedPage(BaseModel):
    id: str
    name: str
    access_token: str | None = None
    tasks: list[str] = []
    instagram_business_account: InstagramAccount | None = None

    @property
    def can_publish(self) -> bool:
        return self.access_token is not None and "CREATE_CONTENT" in self.tasks


class ManagedAdAccount(BaseModel):
    account_id: str
    name: str
    currency: str
    timezone_name: str
    account_status: int

    @property
    def is_active(self) -> bool:
        return self.account_status == ACTIVE_AD_ACCOUNT_STATUS


def build_dialog_url(redirect_uri: str, state: str, permissions: Sequence[str]) -> str:
    settings = get_settings()
    parameters = {
        "client_id": settings.meta_app_id,
        "redirect_uri": redirect_uri,
        "state": state,
        "scope": ",".join(permissions),
        # Without it, the dialog omits the permissions that the user declined earlier.
        "auth_type": "rerequest",
    }
    base_url = f"{settings.meta_login_url}/{settings.meta_api_version}"
    return f"{base_url}/dialog/oauth?{urlencode(parameters)}"


def request_token(**parameters: str) -> str:
    settings = get_settings()
    reply = GraphClient(None).get(
        "oauth/access_token",
        client_id=settings.meta_app_id,
        client_secret=settings.meta_app_secret.get_secret_value(),
        **parameters,
    )
    return str(reply["access_token"])


def exchange_code(code: str, redirect_uri: str) -> str:
    """Return a long-lived user token. `redirect_uri` must equal the dialog's."""
    short_lived_token = request_token(code=code, redirect_uri=redirect_uri)
    return request_token(grant_type="fb_exchange_token", fb_exchange_token=short_lived_token)


def inspect_token(token: str) -> TokenInspection:
    """A MetaError from this call concerns the app's credentials or Meta itself, not `token`."""
    settings = get_settings()
    app_token = f"{settings.meta_app_id}|{settings.meta_app_secret.get_secret_value()}"
    data = GraphClient(app_token).get("debug_token", input_token=token)["data"]
    # 0 means that the token, or its data access, does not expire.
    timestamps = [data[key] for key in ("expires_at", "data_access_expires_at") if data.get(key)]
    return TokenInspection(
        is_valid=data["is_valid"],
        is_expired=data.get("error", {}).get("subcode") == EXPIRED_TOKEN_SUBCODE,
        user_id=data.get("user_id"),
        expires_at=datetime.fromtimestamp(min(timestamps), UTC) if timestamps else None,
        permissions=data.get("scopes", []),
    )


def fetch_pages(user_token: str) -> list[ManagedPage]:
    fields = "id,name,access_token,tasks,instagram_business_account{id,username}"
    entries = GraphClient(user_token).iterate_edge("me/accounts", fields=fields, limit=PAGE_SIZE)
    return [ManagedPage.model_validate(entry) for entry in entries]


def fetch_ad_accounts(user_token: str) -> list[ManagedAdAccount]:
    fields = "account_id,name,currency,timezone_name,account_status"
    entries = GraphClient(user_token).iterate_edge("me/adaccounts", fields=fields, limit=PAGE_SIZE)
    return [ManagedAdAccount.model_validate(entry) for entry in entries]


def read_signed_user_id(signed_request: str) -> str | None:
    """Return the user id in a callback's `signed_request`, or None if its signature is wrong."""
    signature, _, payload = signed_request.encode().partition(b".")
    app_secret = get_settings().meta_app_secret.get_secret_value().encode()
    expected_signature = base64.urlsafe_b64encode(hmac.digest(app_secret, payload, "sha256"))
    if not hmac.compare_digest(signature.rstrip(b"="), expected_signature.rstrip(b"=")):
        return None
    # Meta omits the padding, and the decoder ignores any excess.
    return str(json.loads(base64.urlsafe_b64decode(payload + b"=="))["user_id"])
