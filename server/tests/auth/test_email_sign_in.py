import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from vitrin.auth.models import SignInCode
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.organizations.models import Language


@pytest.fixture
def request_code(anonymous_client, dealer_user, mailbox):
    def send_challenge():
        anonymous_client.post("/auth/challenge", json={"email": dealer_user.email})
        return re.search(r"\d{6}", mailbox[-1].body).group()

    return send_challenge


@pytest.fixture
def verify_code(anonymous_client, dealer_user):
    return lambda code: anonymous_client.post(
        "/auth/verify", json={"email": dealer_user.email, "code": code}
    )


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_unknown_account_returns_404(anonymous_client):
    response = anonymous_client.post("/auth/challenge", json={"email": "nobody@example.com"})

    assert (response.status_code, response.json["code"]) == (404, "account_not_found")


def test_emailed_code_returns_token_for_the_user(request_code, verify_code, app, dealer_user):
    token = verify_code(request_code()).json["token"]

    response = app.test_client().get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == dealer_user.email


def test_email_ignores_case_and_surrounding_whitespace(anonymous_client, dealer_user, mailbox):
    anonymous_client.post("/auth/challenge", json={"email": f" {dealer_user.email.upper()} "})

    assert [mail.recipient for mail in mailbox] == [dealer_user.email]


def test_mail_uses_the_language_of_the_user(request_code, dealer_user, mailbox):
    dealer_user.language = Language.TURKISH

    request_code()

    assert mailbox[0].subject == "Vitrin giriş kodunuz"


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert db.session.scalar(select(SignInCode.code_hash)) != code


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json["fieldErrors"][0]["code"] == "code_expired"


def test_code_expires_after_ten_minutes(request_code, verify_code, time_machine):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    assert verify_code(code).json["fieldErrors"][0]["code"] == "code_expired"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(build_incorrect_code(code))

    assert verify_code(code).status_code == expected_status


def test_sixth_challenge_for_one_account_returns_429(anonymous_client, request_code, dealer_user):
    for _ in range(5):
        request_code()

    response = anonymous_client.post("/auth/challenge", json={"email": dealer_user.email})

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_challenges_are_rate_limited_per_address(anonymous_client):
    statuses = [
        anonymous_client.post("/auth/challenge", json={"email": f"{index}@example.com"}).status_code
        for index in range(61)
    ]

    assert statuses[-2:] == [404, 429]
