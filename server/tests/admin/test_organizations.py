from uuid import uuid4

import pytest
from sqlalchemy import func, select

from vitrin.core.database import db
from vitrin.organizations.models import Organization, Role, User

CLI_ARGUMENTS = ["create-organization", "--name", "Ege Motor", "--admin-name", "Ayşe Ak"]


def build_body(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Ege Motor",
        "currency": "eur",
        "timezone": "Europe/Berlin",
        "defaultLanguage": "en",
        "adminName": "Ayşe Ak",
        "adminEmail": "ayse@example.com",
    } | overrides


def find_user(email):
    return db.session.scalar(select(User).where(User.email == email))


def test_cli_creates_the_first_admin_in_an_empty_database(app):
    app.test_cli_runner().invoke(args=[*CLI_ARGUMENTS, "--admin-email", " Ayse@Example.com"])

    admin = find_user("ayse@example.com")
    assert (admin.role, admin.organization.name) == (Role.HQ_ADMIN, "Ege Motor")


def test_cli_names_the_invalid_option(app):
    result = app.test_cli_runner().invoke(args=[*CLI_ARGUMENTS, "--admin-email", "ayse"])

    assert result.exit_code == 2
    assert "--admin-email" in result.output


def test_cli_refuses_an_email_in_use(app, admin):
    result = app.test_cli_runner().invoke(args=[*CLI_ARGUMENTS, "--admin-email", admin.email])

    assert "a user has this email" in result.output


def test_new_organization_invites_its_admin(admin_client, run_tasks, mailbox):
    admin_client.post("/organizations", json=build_body())
    run_tasks()

    assert [(mail.recipient, mail.subject) for mail in mailbox] == [
        ("ayse@example.com", "Ege Motor has invited you to Vitrin")
    ]


def test_creator_gains_no_access_to_the_new_organization(admin_client):
    admin_client.post("/organizations", json=build_body())

    assert admin_client.get(f"/users/{find_user('ayse@example.com').id}").status_code == 403


def test_repeated_request_creates_one_organization(admin_client):
    body = build_body()

    status_codes = [admin_client.post("/organizations", json=body).status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert db.session.scalar(select(func.count()).where(Organization.currency == "EUR")) == 1


def test_id_of_another_organization_returns_403(admin_client, foreign_dealer):
    body = build_body(id=str(foreign_dealer.organization_id))

    assert admin_client.post("/organizations", json=body).status_code == 403


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [("currency", "TL", "invalid_currency"), ("timezone", "Mars/Base", "invalid_timezone")],
)
def test_invalid_setting_returns_a_field_error(admin_client, field, value, code):
    response = admin_client.post("/organizations", json=build_body(**{field: value}))

    assert response.json["fieldErrors"] == [{"field": field, "code": code, "params": {}}]


def test_overview_counts_only_the_own_organization(admin_client, dealer_user):
    overview = admin_client.get("/organizations/current").json

    assert [overview[key] for key in ("regionCount", "dealerCount", "userCount")] == [1, 1, 2]


def test_timezone_search_uses_the_users_language(admin_client):
    admin_client.patch("/me", json={"language": "tr"})

    response = admin_client.get("/timezones?search=baku")

    assert response.json["items"] == [{"id": "Asia/Baku", "city": "Bakü", "utcOffset": "UTC+04:00"}]


def test_timezone_search_lists_a_city_once(admin_client):
    response = admin_client.get("/timezones?search=istanbul")

    assert [item["id"] for item in response.json["items"]] == ["Europe/Istanbul"]


def test_timezone_cursor_continues_the_list(admin_client):
    first_page = admin_client.get("/timezones?limit=1").json

    next_page = admin_client.get(f"/timezones?limit=1&cursor={first_page['nextCursor']}").json

    assert [first_page["items"][0]["id"], next_page["items"][0]["id"]] == [
        "Africa/Abidjan",
        "Africa/Accra",
    ]


def test_every_admin_route_refuses_a_manager(app, manager_client):
    blueprints = ("admin.", "imports.", "audit.")
    rules = [rule for rule in app.url_map.iter_rules() if rule.endpoint.startswith(blueprints)]

    status_codes = {
        manager_client.open(
            rule.build(dict.fromkeys(rule.arguments, uuid4()))[1], method=method
        ).status_code
        for rule in rules
        for method in rule.methods - {"OPTIONS"}
    }

    assert status_codes == {403}
