"""The domain that passkeys belong to, and the apps that may use them."""

from typing import Any
from urllib.parse import urlsplit

from webauthn.helpers import bytes_to_base64url

from vitrin.core.settings import get_settings


def get_relying_party_id() -> str:
    settings = get_settings()
    return urlsplit(settings.passkey_origin or settings.public_url).hostname or ""


def list_allowed_origins() -> list[str]:
    """iOS reports the domain's origin. Android reports the hash of the signing certificate."""
    settings = get_settings()
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [settings.passkey_origin or f"https://{get_relying_party_id()}", *android_origins]


def build_apple_association() -> dict[str, Any]:
    app_id = get_settings().ios_app_id
    return {"webcredentials": {"apps": [app_id] if app_id else []}}


def build_android_association() -> list[dict[str, Any]]:
    settings = get_settings()
    if settings.android_package is None:
        return []
    permissions = ("handle_all_urls", "get_login_creds")
    return [
        {
            "relation": [f"delegate_permission/common.{permission}" for permission in permissions],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
