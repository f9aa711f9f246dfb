"""Walks openapi.json, so that a new route is covered without a new test."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.access.operations import OPERATIONS
from tests.access.tenants import create_tenant
from tests.factories.organizations import create_organization, create_region
from vitrin.core.database import Base, db

OWNER_NAME = "Gizli Bayi"
PUBLIC_OPERATIONS = {"createChallenge", "verifyChallenge", "getHealth"}
PROTECTED_OPERATIONS = [entry for entry in OPERATIONS if entry.name not in PUBLIC_OPERATIONS]
# The outsider's position and role, and the owner's records that it is entitled to.
OUTSIDERS = {
    "another_dealer": ("same_region", "dealer", {"organization", "region", "rule", "suspension"}),
    "another_region": ("same_organization", "manager", {"organization", "rule"}),
    "foreign_dealer": ("other_organization", "dealer", set()),
    "foreign_admin": ("other_organization", "admin", set()),
}
# The id is only the seed of per-region ids, so it names no record.
SEED_FIELDS = {("suspendPublishing", "id")}
# A bulk decision reports its refusals per item. Another user's Meta login counts as expired.
REFUSAL_STATUS_BY_OPERATION = {"decideApprovals": 200, "selectSocialAccounts": 409}
# Routes that return a file, a page or a redirect. Their features test their access rules.
UNDOCUMENTED_ENDPOINTS = {
    "imports.download_import_template",
    "media.download_media_file",
    "media.get_robots_rules",
    "meta_callbacks.forward_login_result",
    "meta_callbacks.get_deletion_status",
    "meta_callbacks.handle_data_deletion",
    "meta_callbacks.handle_deauthorization",
    "passkeys.get_android_association",
    "passkeys.get_apple_association",
    "reports.download_report_export",
}


@pytest.fixture
def owner(region):
    return create_tenant(region, OWNER_NAME)


@pytest.fixture(params=OUTSIDERS)
def outsider(request, owner, region):
    position, role, shared_kinds = OUTSIDERS[request.param]
    if position != "same_region":
        organization = (
            region.organization if position == "same_organization" else create_organization()
        )
        region = create_region(organization, name="Ege")
    tenant = create_tenant(region, "Başka Bayi")
    private_ids = {kind: value for kind, value in owner.ids.items() if kind not in shared_kinds}
    return tenant.users[role], tenant.ids, private_ids


def dump_database():
    selects = (f"SELECT CAST(entry AS text) FROM {name} entry" for name in Base.metadata.tables)
    return set(db.session.scalars(text(" UNION ALL ".join(selects))))


def find_unexpected_statuses(client, expected_status):
    statuses = {
        entry.name: client.open(**entry.build_request(lambda _: uuid4())).status_code
        for entry in PROTECTED_OPERATIONS
    }
    return {name: status for name, status in statuses.items() if status != expected_status}


def build_request(operation, own_ids, foreign_field=None, foreign_id=None):
    def choose_id(field):
        if field == foreign_field:
            return foreign_id
        return uuid4() if field == "id" else own_ids[operation.get_record_kind(field)]

    request = operation.build_request(choose_id, lambda field: field == foreign_field)
    if foreign_field == "regionIds" and "role" in request["json"]:
        request["json"]["role"] = "hq_manager"
    return request


def send_foreign_ids(client, own_ids, private_ids):
    """Send each operation once per id field, with the owner's id in that field alone."""
    return {
        (operation.name, field): client.open(**build_request(operation, own_ids, field, foreign_id))
        for operation in PROTECTED_OPERATIONS
        for field in operation.list_id_fields()
        if (operation.name, field) not in SEED_FIELDS
        if (foreign_id := private_ids.get(operation.get_record_kind(field)))
    }


def test_anonymous_request_returns_401(anonymous_client):
    assert find_unexpected_statuses(anonymous_client, 401) == {}


def test_request_of_deactivated_user_returns_401(admin_client, admin):
    admin.active = False

    assert find_unexpected_statuses(admin_client, 401) == {}


def test_foreign_id_returns_403(sign_in, outsider):
    user, own_ids, private_ids = outsider

    responses = send_foreign_ids(sign_in(user), own_ids, private_ids)

    unexpected = [
        f"{name} {field}: {response.status_code} {response.text[:200]}"
        for (name, field), response in responses.items()
        if response.status_code not in (403, REFUSAL_STATUS_BY_OPERATION.get(name))
    ]
    assert not unexpected, "\n".join(unexpected)


def test_foreign_id_changes_no_row(sign_in, outsider):
    user, own_ids, private_ids = outsider
    client = sign_in(user)
    rows_before = dump_database()

    send_foreign_ids(client, own_ids, private_ids)

    assert dump_database() ^ rows_before == set()


def test_no_read_returns_records_of_the_owner(sign_in, outsider):
    user, own_ids, private_ids = outsider
    client = sign_in(user)
    markers = [OWNER_NAME, *map(str, private_ids.values())]
    leaks = []

    for operation in (entry for entry in PROTECTED_OPERATIONS if entry.method == "GET"):
        body = client.open(**build_request(operation, own_ids)).text
        leaks += [(operation.name, marker) for marker in markers if marker in body]

    assert leaks == []


def test_export_file_of_another_user_returns_403(sign_in, outsider):
    user, _, private_ids = outsider

    assert sign_in(user).get(f"/reports/exports/{private_ids['export']}/file").status_code == 403


def test_every_route_is_documented_or_listed(app):
    documented = {(entry.method, entry.path.count("/"), entry.name.lower()) for entry in OPERATIONS}

    undocumented = {
        rule.endpoint
        for rule in app.url_map.iter_rules()
        if not any(
            (method, rule.rule.count("/"), rule.endpoint.partition(".")[2].replace("_", ""))
            in documented
            for method in rule.methods
        )
    }

    assert undocumented == UNDOCUMENTED_ENDPOINTS
