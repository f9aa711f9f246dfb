from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.brand_rules import create_brand_rule
from tests.factories.content_requests import list_field_errors
from vitrin.audit.models import AuditEntry
from vitrin.brand_rules.service import list_banned_words
from vitrin.core.database import db


def build_body(**overrides):
    return {"id": str(uuid4()), "text": "Fiyat vermeyin.", "bannedWords": ["bedava"]} | overrides


def test_dealer_reads_only_the_rules_of_its_organization(dealer_client, dealer, foreign_dealer):
    rule = create_brand_rule(dealer.organization_id, "bedava")
    create_brand_rule(foreign_dealer.organization_id, "ucuz")

    items = dealer_client.get("/brand-rules").json["items"]

    assert [item["id"] for item in items] == [str(rule.id)]


def test_dealer_cannot_create_a_rule(dealer_client):
    assert dealer_client.post("/brand-rules", json=build_body()).status_code == 403


def test_words_are_trimmed_and_deduplicated(manager_client):
    body = build_body(bannedWords=[" garanti   kredi ", "garanti kredi", "ucuz*"])

    response = manager_client.post("/brand-rules", json=body)

    assert response.json["bannedWords"] == ["garanti kredi", "ucuz*"]


@pytest.mark.parametrize("word", ["*", "  ", "\u200b"])
def test_word_without_text_returns_422(manager_client, word):
    response = manager_client.post("/brand-rules", json=build_body(bannedWords=[word]))

    assert list_field_errors(response) == [("bannedWords.0", "invalid")]


def test_repeated_creation_is_audited_once(manager_client):
    body = build_body()

    responses = [manager_client.post("/brand-rules", json=body) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert db.session.scalars(select(AuditEntry.action)).all() == ["brand_rule_created"]


def test_update_audits_the_changed_fields(admin_client, organization):
    rule = create_brand_rule(organization.id, "bedava")
    body = {"version": 1, "text": rule.text, "bannedWords": ["ucuz"]}

    admin_client.patch(f"/brand-rules/{rule.id}", json=body)

    assert db.session.scalar(select(AuditEntry.changes)) == {"bannedWords": [["bedava"], ["ucuz"]]}


def test_update_with_a_stale_version_returns_409(manager_client, organization):
    path = f"/brand-rules/{create_brand_rule(organization.id).id}"

    responses = [manager_client.patch(path, json=build_body(version=1)) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 409]


def test_deleted_rule_no_longer_applies(manager_client, organization):
    manager_client.delete(f"/brand-rules/{create_brand_rule(organization.id, 'bedava').id}")

    assert list_banned_words(organization.id) == []
    assert db.session.scalar(select(AuditEntry.action)) == "brand_rule_deleted"


def test_rule_of_another_organization_returns_403(admin_client, foreign_dealer):
    rule_id = str(create_brand_rule(foreign_dealer.organization_id).id)

    responses = [
        admin_client.post("/brand-rules", json=build_body(id=rule_id)),
        admin_client.patch(f"/brand-rules/{rule_id}", json=build_body(version=1)),
        admin_client.delete(f"/brand-rules/{rule_id}"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]
