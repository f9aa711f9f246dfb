import base64
import hmac
import json

import pytest
from sqlalchemy import select

from dev.settings import META_APP_SECRET
from tests.factories.ads import create_ad
from tests.factories.social_accounts import connect_accounts, create_meta_connection
from vitrin.core.database import db
from vitrin.social_accounts.models import MetaConnection, SocialAccount


def encode_without_padding(data):
    return base64.urlsafe_b64encode(data).rstrip(b"=")


def build_signed_form(meta_user_id, secret=META_APP_SECRET):
    values = {"algorithm": "HMAC-SHA256", "issued_at": 1, "user_id": meta_user_id}
    payload = encode_without_padding(json.dumps(values).encode())
    signature = encode_without_padding(hmac.digest(secret.encode(), payload, "sha256"))
    return {"signed_request": f"{signature.decode()}.{payload.decode()}"}


@pytest.fixture
def meta_user_id(dealer):
    connect_accounts(dealer)
    return db.session.scalar(select(MetaConnection.meta_user_id))


def count_stored_tokens():
    return sum(
        len(db.session.scalars(select(model.id)).all()) for model in (MetaConnection, SocialAccount)
    )


def test_disconnect_deletes_the_tokens(meta_user_id, dealer_client):
    dealer_client.delete("/social-accounts")

    assert count_stored_tokens() == 0


def test_disconnect_with_an_open_ad_is_refused(dealer, meta_user_id, dealer_client):
    create_ad(dealer)

    response = dealer_client.delete("/social-accounts")

    assert (response.json["code"], count_stored_tokens()) == ("ad_account_has_open_ads", 3)


def test_deauthorization_revokes_only_that_users_connections(
    dealer, foreign_dealer, meta_user_id, anonymous_client
):
    create_meta_connection(foreign_dealer)

    anonymous_client.post("/meta/deauthorize", data=build_signed_form(meta_user_id))

    rows = db.session.execute(select(MetaConnection.dealer_id, MetaConnection.status)).all()
    assert dict(rows) == {dealer.id: "revoked", foreign_dealer.id: "connected"}


def test_data_deletion_deletes_the_tokens(meta_user_id, anonymous_client):
    anonymous_client.post("/meta/data-deletion", data=build_signed_form(meta_user_id))

    assert count_stored_tokens() == 0


def test_data_deletion_returns_the_address_of_its_confirmation(meta_user_id, anonymous_client):
    body = anonymous_client.post("/meta/data-deletion", data=build_signed_form(meta_user_id)).json

    assert body["url"].endswith(body["confirmation_code"])
    assert "were deleted" in anonymous_client.get(body["url"]).text


def test_unknown_confirmation_code_returns_404(anonymous_client):
    assert anonymous_client.get("/meta/data-deletion/unknown").status_code == 404


@pytest.mark.parametrize("path", ["/meta/deauthorize", "/meta/data-deletion"])
def test_callback_with_a_wrong_signature_changes_nothing(meta_user_id, anonymous_client, path):
    response = anonymous_client.post(path, data=build_signed_form(meta_user_id, "another-secret"))

    assert response.status_code == 403
    assert db.session.scalar(select(MetaConnection.status)) == "connected"
