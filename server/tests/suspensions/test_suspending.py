from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.organizations import create_dealer, create_dealer_user, create_region
from vitrin.audit.models import AuditEntry
from vitrin.core.database import db
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.models import Notification

REASON = "Ulusal yas"


def suspend_publishing(client, *regions, **overrides):
    region_ids = [region.id for region in regions] or None
    body = {"id": uuid4(), "regionIds": region_ids, "reason": REASON} | overrides
    return client.post("/suspensions", json=body)


def list_active(client):
    return client.get("/suspensions/active").json["items"]


def resume_publishing(client, suspension):
    return client.post(f"/suspensions/{suspension['id']}/resume")


def list_notified_ids(code):
    return db.session.scalars(select(Notification.user_id).where(Notification.code == code)).all()


@pytest.fixture
def other_region(organization):
    return create_region(organization, name="Ege")


def test_dealer_sees_the_reason(admin_client, dealer_client):
    suspend_publishing(admin_client)

    [suspension] = list_active(dealer_client)

    assert (suspension["reason"], suspension["canResume"]) == (REASON, False)


def test_suspension_of_another_region_is_not_listed(
    admin_client, dealer_client, manager_client, other_region
):
    suspend_publishing(admin_client, other_region)

    assert list_active(dealer_client) == list_active(manager_client) == []


def test_suspension_does_not_reach_another_organization(admin_client, sign_in, foreign_dealer):
    foreign_user = create_dealer_user(foreign_dealer)

    suspend_publishing(admin_client)

    assert list_active(sign_in(foreign_user)) == []
    assert list_notified_ids(NotificationCode.PUBLISHING_SUSPENDED) == []


def test_manager_cannot_suspend_the_organization(manager_client):
    assert suspend_publishing(manager_client).status_code == 403


def test_manager_cannot_suspend_a_region_out_of_scope(manager_client, region, other_region):
    assert suspend_publishing(manager_client, region, other_region).status_code == 403
    assert list_active(manager_client) == []


def test_dealer_cannot_suspend(dealer_client, region):
    assert suspend_publishing(dealer_client, region).status_code == 403


def test_blank_reason_returns_422(admin_client):
    response = suspend_publishing(admin_client, reason="  ")

    assert [error["field"] for error in response.json["fieldErrors"]] == ["reason"]


def test_repeated_request_creates_one_suspension_per_region(admin_client, region, other_region):
    request_id = uuid4()
    suspend_publishing(admin_client, region, other_region, id=request_id)

    response = suspend_publishing(admin_client, region, other_region, id=request_id)

    assert response.status_code == 204
    assert len(list_active(admin_client)) == 2


def test_suspending_a_suspended_region_returns_409(admin_client, manager_client, region):
    suspend_publishing(admin_client, region)

    assert suspend_publishing(manager_client, region).json["code"] == "already_suspended"


def test_manager_cannot_resume_the_organization(admin_client, manager_client):
    suspend_publishing(admin_client)

    assert resume_publishing(manager_client, list_active(manager_client)[0]).status_code == 403


def test_manager_cannot_resume_a_region_out_of_scope(admin_client, manager_client, other_region):
    suspend_publishing(admin_client, other_region)

    assert resume_publishing(manager_client, list_active(admin_client)[0]).status_code == 403


def test_dealer_stays_suspended_while_another_suspension_applies(
    admin_client, manager_client, dealer_client, region
):
    suspend_publishing(manager_client, region, reason="Sel")
    suspend_publishing(admin_client)

    resume_publishing(admin_client, list_active(admin_client)[0])

    assert [entry["reason"] for entry in list_active(dealer_client)] == ["Sel"]
    assert list_notified_ids(NotificationCode.PUBLISHING_RESUMED) == []


def test_suspension_notifies_covered_dealers_and_overseers(
    manager_client, admin, dealer_user, region, other_region
):
    create_dealer_user(create_dealer(other_region))

    suspend_publishing(manager_client, region)

    notified_ids = list_notified_ids(NotificationCode.PUBLISHING_SUSPENDED)
    assert sorted(notified_ids) == sorted([admin.id, dealer_user.id])


def test_repeated_resume_notifies_once(admin_client, dealer_user):
    suspend_publishing(admin_client)
    [suspension] = list_active(admin_client)

    resume_publishing(admin_client, suspension)
    resume_publishing(admin_client, suspension)

    assert list_notified_ids(NotificationCode.PUBLISHING_RESUMED) == [dealer_user.id]


def test_resumed_suspension_moves_to_the_history(manager_client, region):
    suspend_publishing(manager_client, region)

    resume_publishing(manager_client, list_active(manager_client)[0])

    [entry] = manager_client.get("/suspensions/past").json["items"]
    assert (entry["region"]["name"], list_active(manager_client)) == ("Marmara", [])


def test_both_actions_are_audited(manager_client, region):
    suspend_publishing(manager_client, region)
    resume_publishing(manager_client, list_active(manager_client)[0])

    entries = db.session.scalars(select(AuditEntry).order_by(AuditEntry.created_at))

    assert [(entry.action, entry.subject_name, entry.changes) for entry in entries] == [
        ("publishing_suspended", "Marmara", {"reason": [None, REASON]}),
        ("publishing_resumed", "Marmara", {"reason": [REASON, None]}),
    ]
