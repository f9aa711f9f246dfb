from datetime import timedelta

import pytest

from tests.passkeys.authenticator import USER_PRESENT, Authenticator
from vitrin.core.clock import get_current_time
from vitrin.core.settings import get_settings

FINGERPRINT = ":".join(["FF"] * 32)


@pytest.fixture
def authenticator(dealer_client):
    authenticator = Authenticator()
    options = dealer_client.post("/me/passkeys/options").json["options"]
    credential = authenticator.create_credential(options)
    dealer_client.post("/me/passkeys", json={"name": "iPhone", "passkey": credential})
    return authenticator


@pytest.fixture
def options(anonymous_client):
    return anonymous_client.post("/auth/challenge", json={"method": "passkey"}).json[
        "passkeyOptions"
    ]


@pytest.fixture
def verify_assertion(anonymous_client):
    return lambda assertion: anonymous_client.post("/auth/verify", json={"passkey": assertion})


@pytest.fixture
def android_settings(app, monkeypatch):
    monkeypatch.setattr(get_settings(), "android_package", "com.vitrin.app")
    monkeypatch.setattr(get_settings(), "android_certificate_fingerprints", [FINGERPRINT])


def test_assertion_signs_the_owner_in(authenticator, options, verify_assertion, dealer_user):
    response = verify_assertion(authenticator.sign_assertion(options))

    assert response.json["profile"]["email"] == dealer_user.email


def test_replayed_assertion_is_refused(authenticator, options, verify_assertion):
    assertion = authenticator.sign_assertion(options)
    verify_assertion(assertion)

    assert verify_assertion(assertion).status_code == 422


def test_assertion_from_another_origin_is_refused(authenticator, options, verify_assertion):
    assertion = authenticator.sign_assertion(options, origin="https://other.example.com")

    assert verify_assertion(assertion).status_code == 422


def test_assertion_without_user_verification_is_refused(authenticator, options, verify_assertion):
    assertion = authenticator.sign_assertion(options, flags=USER_PRESENT)

    assert verify_assertion(assertion).status_code == 422


def test_expired_challenge_is_refused(authenticator, options, verify_assertion, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=5))

    assert verify_assertion(authenticator.sign_assertion(options)).status_code == 422


def test_assertion_of_deactivated_user_is_refused(
    authenticator, options, verify_assertion, dealer_user
):
    dealer_user.active = False

    response = verify_assertion(authenticator.sign_assertion(options))

    assert (response.status_code, response.json["code"]) == (404, "account_not_found")


def test_removed_passkey_no_longer_signs_in(
    authenticator, options, verify_assertion, dealer_client
):
    (passkey,) = dealer_client.get("/me/passkeys").json["items"]
    dealer_client.delete(f"/me/passkeys/{passkey['id']}")

    response = verify_assertion(authenticator.sign_assertion(options))

    assert response.json["code"] == "passkey_not_found"


def test_registration_challenge_of_another_user_is_refused(dealer_client, manager_client):
    options = dealer_client.post("/me/passkeys/options").json["options"]
    credential = Authenticator().create_credential(options)

    response = manager_client.post("/me/passkeys", json={"name": "iPhone", "passkey": credential})

    assert response.status_code == 422


def test_malformed_assertion_returns_422(verify_assertion):
    assert verify_assertion({"id": 1}).status_code == 422


def test_android_origin_is_accepted(android_settings, authenticator, options, verify_assertion):
    origin = "android:apk-key-hash:" + "_" * 42 + "8"

    assert verify_assertion(authenticator.sign_assertion(options, origin)).status_code == 200


def test_android_association_names_the_certificate(android_settings, anonymous_client):
    (statement,) = anonymous_client.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT]


def test_apple_association_names_the_app(anonymous_client, monkeypatch):
    monkeypatch.setattr(get_settings(), "ios_app_id", "TEAM.com.vitrin.app")

    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json == {"webcredentials": {"apps": ["TEAM.com.vitrin.app"]}}
