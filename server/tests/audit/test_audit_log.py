from uuid import uuid4

from tests.factories.organizations import create_admin
from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.audit.service import ACTION_PREFIXES


def list_subjects(client, **query):
    response = client.get("/audit-entries", query_string=query)
    return [entry["subjectName"] for entry in response.json["items"]]


def test_entries_are_newest_first(admin_client):
    for name in ("Ege", "Akdeniz"):
        admin_client.post("/regions", json={"id": str(uuid4()), "name": name})

    assert list_subjects(admin_client) == ["Akdeniz", "Ege"]


def test_entry_has_the_values_before_and_after(admin_client, region):
    admin_client.patch(f"/regions/{region.id}", json={"name": "Trakya", "version": 1})

    [entry] = admin_client.get("/audit-entries").json["items"]

    assert (entry["previousValues"], entry["values"]) == ({"name": "Marmara"}, {"name": "Trakya"})


def test_save_without_a_change_writes_no_entry(admin_client, region):
    admin_client.patch(f"/regions/{region.id}", json={"name": "Marmara", "version": 1})

    assert list_subjects(admin_client) == []


def test_search_and_category_narrow_the_log(admin_client, admin):
    record_audit_entry(admin, AuditAction.AD_APPROVED, uuid4(), "İzmir kampanyası")
    record_audit_entry(admin, AuditAction.AD_APPROVED, uuid4(), "Kış bakımı")
    record_audit_entry(admin, AuditAction.DEALER_CREATED, uuid4(), "İzmir Oto")

    assert list_subjects(admin_client, search="izmir", category="approvals") == ["İzmir kampanyası"]


def test_entry_outlives_its_actor(admin_client, manager):
    record_audit_entry(manager, AuditAction.CONTENT_APPROVED, uuid4(), "Yeni SUV")

    admin_client.delete(f"/users/{manager.id}")

    assert list_subjects(admin_client, category="approvals") == ["Yeni SUV"]


def test_entries_of_another_organization_are_hidden(admin_client, foreign_dealer):
    foreign_admin = create_admin(foreign_dealer.organization)
    record_audit_entry(foreign_admin, AuditAction.DEALER_CREATED, uuid4(), "Rakip Oto")

    assert list_subjects(admin_client) == []


def test_every_action_has_a_category():
    prefixes = sum(ACTION_PREFIXES.values(), ())

    assert [action for action in AuditAction if not action.startswith(prefixes)] == []
