from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
import requests
from sqlalchemy import func, select

from tests.factories.content import create_content_item
from tests.factories.organizations import create_admin, create_dealer_user, create_region
from vitrin.auth.models import AuthSession
from vitrin.auth.sessions import start_session
from vitrin.core.clock import get_current_time
from vitrin.core.database import Base, db
from vitrin.core.settings import get_settings
from vitrin.organizations.models import Role, User


def post_user(client, **overrides):
    body = {
        "id": str(uuid4()),
        "name": "Elif Şahin",
        "email": "elif@example.com",
        "language": "tr",
        "role": "hq_admin",
        "dealerId": None,
        "regionIds": [],
    }
    return client.post("/users", json=body | overrides)


def patch_user(client, user, **overrides):
    body = client.get(f"/users/{user.id}").json | {
        "dealerId": user.dealer_id and str(user.dealer_id),
        "regionIds": [str(region.id) for region in user.regions],
    }
    return client.patch(f"/users/{user.id}", json=body | overrides)


def test_users_are_found_by_their_dealers_name(admin_client, dealer):
    post_user(admin_client, role="dealer", dealerId=str(dealer.id))

    items = admin_client.get("/users?search=kadikoy").json["items"]

    assert [item["email"] for item in items] == ["elif@example.com"]


@pytest.mark.parametrize(("role", "field"), [("dealer", "dealerId"), ("hq_manager", "regionIds")])
def test_role_requires_its_scope(admin_client, role, field):
    [error] = post_user(admin_client, role=role).json["fieldErrors"]

    assert (error["field"], error["code"]) == (field, "required")


def test_scope_in_another_organization_returns_403(admin_client, foreign_dealer):
    responses = [
        post_user(admin_client, role="dealer", dealerId=str(foreign_dealer.id)),
        post_user(admin_client, role="hq_manager", regionIds=[str(foreign_dealer.region_id)]),
    ]

    assert [response.status_code for response in responses] == [403, 403]


def test_email_of_a_colleague_is_refused(admin_client, manager):
    response = post_user(admin_client, email=manager.email.upper())

    assert response.json["fieldErrors"][0]["code"] == "email_in_use"


def test_email_of_another_organization_is_refused_without_details(admin_client, foreign_dealer):
    response = post_user(admin_client, email=create_dealer_user(foreign_dealer).email)

    assert response.json["fieldErrors"] == [
        {"field": "email", "code": "email_unavailable", "params": {}}
    ]


def test_role_change_applies_to_the_next_request(admin_client, dealer_client, dealer_user):
    patch_user(admin_client, dealer_user, role="hq_admin")

    profile = dealer_client.get("/me").json

    assert (profile["role"], profile["dealer"]) == ("hq_admin", None)


def test_scope_change_applies_to_the_next_request(admin_client, manager_client, manager, dealer):
    other_region = create_region(dealer.organization, name="Ege")

    patch_user(admin_client, manager, regionIds=[str(other_region.id)])

    assert manager_client.get("/dealers/search").json["items"] == []


@pytest.mark.parametrize("change", [{"active": False}, {"role": "hq_admin"}])
def test_access_change_reaches_open_sockets(
    admin_client, dealer_client, dealer_user, read_socket_events, change
):
    session_id = db.session.scalar(select(AuthSession.id).filter_by(user_id=dealer_user.id))

    patch_user(admin_client, dealer_user, **change)

    events = [event for event in read_socket_events() if event["room"] == [str(session_id)]]
    assert "profile" in events[0]["data"][0]["resources"]


def test_reactivation_does_not_revive_a_token(admin_client, dealer_client, dealer_user):
    patch_user(admin_client, dealer_user, active=False)
    patch_user(admin_client, dealer_user, active=True)

    assert (dealer_user.active, dealer_client.get("/me").status_code) == (True, 401)


def test_user_of_an_archived_dealer_cannot_be_reactivated(admin_client, dealer):
    user = create_dealer_user(dealer, active=False)
    dealer.archived_at = get_current_time()

    response = patch_user(admin_client, user, active=True)

    assert response.json["fieldErrors"][0]["code"] == "dealer_removed"


def test_deleted_users_content_remains(admin_client, dealer, dealer_user):
    item = create_content_item(dealer, author=dealer_user)

    admin_client.delete(f"/users/{dealer_user.id}")

    assert item.author_id is None


def test_no_foreign_key_blocks_the_deletion_of_a_user():
    foreign_keys = [key for table in Base.metadata.tables.values() for key in table.foreign_keys]

    blocking_keys = [k for k in foreign_keys if k.references(User.__table__) and not k.ondelete]

    assert [str(key.parent) for key in blocking_keys] == []


@pytest.mark.parametrize("change", [{"active": False}, {"role": "dealer"}])
def test_last_active_admin_cannot_lose_access(admin_client, admin, organization, change):
    create_admin(organization, active=False)

    assert patch_user(admin_client, admin, **change).json["code"] == "last_admin"


def test_last_admin_cannot_be_deleted(admin_client, admin):
    assert admin_client.delete(f"/users/{admin.id}").json["code"] == "last_admin"


def test_admin_can_leave_while_another_remains(admin_client, admin, organization):
    create_admin(organization)

    assert admin_client.delete(f"/users/{admin.id}").status_code == 204


def test_admins_who_leave_at_once_leave_one(organization):
    admins = [create_admin(organization) for _ in range(6)]
    tokens = {
        f"{get_settings().public_url}/users/{user.id}": start_session(user) for user in admins
    }
    db.session.commit()

    def delete_own_account(url):
        return requests.delete(url, headers={"Authorization": f"Bearer {tokens[url]}"}, timeout=30)

    with ThreadPoolExecutor(len(tokens)) as executor:
        responses = list(executor.map(delete_own_account, tokens))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [409]
    assert db.session.scalar(select(func.count()).where(User.role == Role.HQ_ADMIN)) == 1
