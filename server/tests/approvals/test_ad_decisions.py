import pytest
from sqlalchemy import select

from tests.factories.ads import create_ad
from vitrin.ads.models import AdState
from vitrin.ads.review import request_review
from vitrin.audit.models import AuditEntry
from vitrin.core.database import db


@pytest.fixture
def ad_entry(manager_client, dealer, submit_item):
    submit_item()
    request_review(create_ad(dealer, state=AdState.PENDING))
    [entry] = manager_client.get("/approvals?subjectType=ad").json["items"]
    return entry


def send_decision(client, entry, **body):
    return client.patch(
        f"/approvals/{entry['id']}", json={"version": entry["ad"]["version"]} | body
    )


@pytest.mark.usefixtures("ad_entry")
def test_ads_and_content_are_counted_separately(manager_client):
    assert manager_client.get("/approvals/counts").json == {"content": 1, "ad": 1}


def test_approval_submits_the_ad(manager_client, ad_entry):
    response = send_decision(manager_client, ad_entry, decision="approved")

    assert response.json["ad"]["state"] == "submitting"
    assert db.session.scalar(select(AuditEntry.action)) == "ad_approved"


def test_rejection_keeps_the_comment(manager_client, ad_entry):
    send_decision(manager_client, ad_entry, decision="rejected", comment="Bütçe yüksek.")

    [entry] = manager_client.get("/approvals?decided=true").json["items"]
    assert (entry["decision"], entry["comment"]) == ("rejected", "Bütçe yüksek.")


def test_stale_ad_version_returns_409(manager_client, ad_entry):
    assert (
        send_decision(manager_client, ad_entry, decision="approved", version=9).status_code == 409
    )
