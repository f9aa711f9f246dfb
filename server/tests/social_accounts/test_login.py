from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import timedelta
from threading import Barrier, BrokenBarrierError

import pytest
import time_machine
from sqlalchemy import select, text

from dev.fake_meta.faults import Fault
from tests.factories.ads import create_ad
from tests.factories.meta_login import authorize_login, log_in, select_accounts
from tests.factories.organizations import create_dealer, create_dealer_user
from tests.factories.social_accounts import connect_accounts
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.social_accounts import selection
from vitrin.social_accounts.models import AccountStatus, MetaConnection
from vitrin.social_accounts.status import invalidate_connection

CODE_PATH = "/social-accounts/login/code"


def find_id(options, name):
    return next(option["id"] for option in options if option["name"] == name)


def test_login_connects_the_page_its_instagram_account_and_the_ad_account(dealer_client):
    body = select_accounts(dealer_client, log_in(dealer_client)).json

    assert [account["displayName"] for account in body["accounts"]] == ["Ilgaz Oto", "ilgazoto"]
    assert (body["adAccount"]["name"], body["daysUntilExpiry"]) == ("Ilgaz Oto", 60)


def test_stored_user_token_is_the_long_lived_one(dealer_client):
    select_accounts(dealer_client, log_in(dealer_client))

    assert db.session.scalar(select(MetaConnection.user_token)).startswith("user-token-")


def test_responses_contain_no_token(dealer_client):
    options = log_in(dealer_client)

    assert "-token-" not in str(options) + select_accounts(dealer_client, options).text


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT grant_json FROM meta_logins",
        "SELECT user_token FROM meta_connections",
        "SELECT access_token FROM social_accounts",
    ],
)
def test_tokens_are_encrypted_at_rest(dealer, dealer_client, statement):
    connect_accounts(dealer)
    log_in(dealer_client)

    assert b"-token-" not in db.session.scalar(text(statement))


def test_all_of_310_pages_are_offered_although_the_first_response_is_empty(dealer_client):
    options = log_in(dealer_client, page_count=310)

    last_page_id = find_id(options["pages"], "Ilgaz Oto Şube 309")
    assert len(options["pages"]) == 310
    assert select_accounts(dealer_client, options, pageId=last_page_id).status_code == 200


def test_declined_permission_names_the_unavailable_feature(dealer_client):
    options = log_in(dealer_client, declined_permissions=["instagram_content_publish"])

    body = select_accounts(dealer_client, options).json

    assert options["unavailableFeatures"] == body["unavailableFeatures"] == ["instagram_publishing"]


def test_declined_ads_permission_still_offers_the_pages(dealer_client):
    options = log_in(dealer_client, declined_permissions=["ads_read"])

    assert (len(options["pages"]), options["adAccounts"]) == (3, [])


def test_state_is_single_use(dealer_client):
    result = authorize_login(dealer_client)
    dealer_client.post(CODE_PATH, json=result)

    assert dealer_client.post(CODE_PATH, json=result).json["code"] == "meta_login_expired"


def test_state_is_bound_to_its_user(dealer, dealer_client, sign_in):
    result = authorize_login(dealer_client)

    response = sign_in(create_dealer_user(dealer)).post(CODE_PATH, json=result)

    assert response.json["code"] == "meta_login_expired"


def test_selection_expires_after_30_minutes(dealer_client):
    options = log_in(dealer_client)

    with time_machine.travel(get_current_time() + timedelta(minutes=31)):
        assert select_accounts(dealer_client, options).json["code"] == "meta_login_expired"


def test_refused_code_returns_metas_message(dealer_client):
    response = dealer_client.post(
        CODE_PATH, json=authorize_login(dealer_client) | {"code": "unknown"}
    )

    assert response.json["params"] == {"message": "Invalid verification code format."}


def test_meta_outage_returns_503(dealer_client, fake_meta):
    fake_meta.faults.append(Fault(edge="accounts"))

    assert dealer_client.post(CODE_PATH, json=authorize_login(dealer_client)).status_code == 503


@pytest.mark.parametrize(
    ("field", "kind", "name", "expected_code"),
    [
        ("adAccountId", "adAccounts", "Ilgaz Oto İhracat", "ad_account_currency_mismatch"),
        ("adAccountId", "adAccounts", "Ilgaz Oto 2024", "ad_account_inactive"),
        ("pageId", "pages", "Ilgaz Oto Kariyer", "page_not_publishable"),
    ],
)
def test_unusable_option_is_a_field_error(dealer_client, field, kind, name, expected_code):
    options = log_in(dealer_client)

    response = select_accounts(dealer_client, options, **{field: find_id(options[kind], name)})

    [error] = response.json["fieldErrors"]
    assert (error["field"], error["code"]) == (field, expected_code)


def test_refused_selection_can_be_corrected(dealer_client):
    options = log_in(dealer_client)
    select_accounts(dealer_client, options, pageId="1")

    assert select_accounts(dealer_client, options).status_code == 200


def test_page_of_another_dealer_is_refused(region, dealer_client, sign_in):
    other_client = sign_in(create_dealer_user(create_dealer(region)))
    select_accounts(other_client, log_in(other_client))

    response = select_accounts(dealer_client, log_in(dealer_client))

    assert response.json["fieldErrors"][0]["code"] == "page_already_connected"


def test_two_dealers_selecting_one_page_at_once_give_one_connection(
    app, region, dealer_client, sign_in, monkeypatch
):
    clients = [dealer_client, sign_in(create_dealer_user(create_dealer(region)))]
    logins = [log_in(client) for client in clients]
    barrier, store_ad_account = Barrier(2), selection.store_ad_account

    def wait_and_store(*arguments):
        # Both requests get here only if both have found the Page unused.
        with suppress(BrokenBarrierError):
            barrier.wait(timeout=1)
        store_ad_account(*arguments)

    def select_in_thread(client, options):
        with app.app_context():
            return select_accounts(client, options).status_code

    monkeypatch.setattr(selection, "store_ad_account", wait_and_store)

    with ThreadPoolExecutor() as executor:
        assert sorted(executor.map(select_in_thread, clients, logins)) == [200, 422]


def test_reconnect_restores_the_same_account_rows(dealer, dealer_client):
    first = select_accounts(dealer_client, log_in(dealer_client)).json
    invalidate_connection(dealer, AccountStatus.REVOKED)

    second = select_accounts(dealer_client, log_in(dealer_client)).json

    assert [(account["id"], account["status"]) for account in second["accounts"]] == [
        (account["id"], "connected") for account in first["accounts"]
    ]


def test_page_without_instagram_removes_the_previous_instagram_account(dealer, dealer_client):
    connect_accounts(dealer)
    options = log_in(dealer_client)

    page_id = find_id(options["pages"], "Ilgaz Oto Servis")
    body = select_accounts(dealer_client, options, pageId=page_id).json

    assert [account["displayName"] for account in body["accounts"]] == ["Ilgaz Oto Servis"]


def test_ad_account_with_an_open_ad_cannot_be_switched(dealer, dealer_client):
    connect_accounts(dealer)
    create_ad(dealer)

    response = select_accounts(dealer_client, log_in(dealer_client))

    assert response.json["code"] == "ad_account_has_open_ads"


def test_reconnect_with_an_open_ad_keeps_its_ad_account(dealer, dealer_client):
    connect_accounts(dealer)
    create_ad(dealer)
    options = log_in(dealer_client)

    required_account = options["requiredAdAccount"]
    body = select_accounts(dealer_client, options, adAccountId=required_account["id"]).json

    assert body["adAccount"] == required_account


def test_callback_forwards_only_the_login_result_to_the_app(anonymous_client):
    response = anonymous_client.get("/meta/callback?code=a%26b&state=c&next=https://example.com")

    assert response.location == "vitrin://meta-login?code=a%26b&state=c"


def test_manager_cannot_start_a_login(manager_client):
    assert manager_client.post("/social-accounts/login").status_code == 403
