import re

from sqlalchemy import text

from dev.fake_meta.faults import Fault
from dev.settings import META_APP_SECRET
from tests.access.operations import OPERATIONS
from tests.access.tenants import create_tenant
from tests.factories.ads import create_ad
from tests.factories.brand_posts import create_connected_dealer
from tests.factories.content import create_content_item
from tests.factories.meta_login import authorize_login, log_in, select_accounts
from vitrin.ads.models import AdState
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db

META_SECRET_PATTERN = re.compile(f"page-token-|user-token-|{META_APP_SECRET}")


def test_no_response_contains_a_meta_token(region, sign_in):
    tenant = create_tenant(region, "Kadıköy Otomotiv")
    clients = [sign_in(user) for user in tenant.users.values()]

    bodies = [
        client.open(
            **entry.build_request(
                lambda field, entry=entry: tenant.ids[entry.get_record_kind(field)]
            )
        ).text
        for entry in OPERATIONS
        for client in clients
        if entry.method == "GET"
    ]

    assert META_SECRET_PATTERN.findall("".join(bodies)) == []


def test_meta_tokens_are_encrypted_at_rest(dealer_client):
    select_accounts(dealer_client, log_in(dealer_client))

    tokens = db.session.scalars(text("SELECT access_token FROM social_accounts")).all()

    assert [b"token" in token for token in tokens] == [False, False]


def test_failed_meta_login_reveals_no_secret(dealer_client, fake_meta, capsys):
    redirect = authorize_login(dealer_client)
    fake_meta.faults.append(Fault(remaining_count=None))

    response = dealer_client.post("/social-accounts/login/code", json=redirect)

    output = capsys.readouterr().out + response.text
    assert "/social-accounts/login/code" in output
    assert (META_SECRET_PATTERN.findall(output), redirect["code"] in output) == ([], False)


def test_failed_worker_calls_reveal_no_secret(region, run_tasks, fake_meta, capsys):
    dealer = create_connected_dealer(region)
    now = get_current_time()
    create_content_item(dealer, state=ContentState.SCHEDULED, scheduled_at=now)
    create_ad(dealer, state=AdState.SUBMITTING, next_attempt_at=now)
    fake_meta.faults.append(Fault(remaining_count=None))

    run_tasks("publishing.dispatch", "ads.dispatch_due_ads")

    log = capsys.readouterr().out
    assert ("meta_call_failed" in log, "ad_sync_failed" in log) == (True, True)
    assert META_SECRET_PATTERN.findall(log) == []


def test_sign_in_logs_neither_code_nor_token(anonymous_client, dealer_user, mailbox, capsys):
    anonymous_client.post("/auth/challenge", json={"email": dealer_user.email})
    code = re.search(r"\d{6}", mailbox[0].body).group()

    result = anonymous_client.post("/auth/verify", json={"email": dealer_user.email, "code": code})

    log = capsys.readouterr().out
    assert "/auth/verify" in log
    assert (code in log, result.json["token"] in log) == (False, False)
