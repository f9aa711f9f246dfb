from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests.factories.brand_rules import create_brand_rule
from tests.factories.content_requests import list_field_errors, patch_content, post_action
from tests.factories.organizations import create_manager, create_region
from vitrin.audit.models import AuditEntry
from vitrin.content.models import ContentItem
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.notifications.models import Notification


def send_decision(client, item, decision="approved", **body):
    body |= {"version": item["version"], "decision": decision}
    return client.patch(f"/approvals/{item['pendingApprovalId']}", json=body)


def decide_many(client, items, decision="approved"):
    references = [
        {"approvalId": item["pendingApprovalId"], "version": item["version"]} for item in items
    ]
    return client.post("/approvals/decisions", json={"items": references, "decision": decision})


def reload_item(client, item):
    return client.get(f"/content/{item['id']}").json


def list_notifications(user):
    return db.session.scalars(select(Notification).where(Notification.user_id == user.id)).all()


def test_approval_schedules_the_item(manager_client, submit_item):
    item = submit_item()

    send_decision(manager_client, item)

    history = reload_item(manager_client, item)["history"]
    assert [entry["state"] for entry in history] == ["scheduled", "approved", "pending"]


def test_approval_notifies_the_dealer(manager_client, submit_item, dealer_user):
    send_decision(manager_client, submit_item())

    assert [entry.code for entry in list_notifications(dealer_user)] == ["content_approved"]


def test_publish_now_item_is_due_on_approval(manager_client, submit_item):
    item = submit_item(publishNow=True)
    start = get_current_time()

    send_decision(manager_client, item)

    assert start <= db.session.scalar(select(ContentItem.scheduled_at)) <= get_current_time()


def test_late_approval_waits_for_the_dealer(manager_client, submit_item, dealer_user):
    item = submit_item()

    with time_machine.travel(timedelta(hours=25)):
        response = send_decision(manager_client, item)

    assert response.json["content"]["state"] == "approved"
    assert [entry.code for entry in list_notifications(dealer_user)] == ["content_approved_late"]


def test_publish_now_after_a_late_approval_needs_no_review(
    manager_client, dealer_client, submit_item
):
    item = submit_item()

    with time_machine.travel(timedelta(hours=25)):
        approved = send_decision(manager_client, item).json["content"]
        response = post_action(dealer_client, approved, "publish-now")

    assert (response.json["state"], response.json["publishNow"]) == ("scheduled", True)


@pytest.mark.parametrize("comment", ["", " \n "])
def test_reject_without_comment_returns_422(manager_client, submit_item, comment):
    response = send_decision(manager_client, submit_item(), "rejected", comment=comment)

    assert list_field_errors(response) == [("comment", "comment_required")]


def test_rejection_gives_the_dealer_the_comment(manager_client, submit_item, dealer_user):
    item = submit_item()

    send_decision(manager_client, item, "rejected", comment="Yeni logoyu kullanın.")

    [notification] = list_notifications(dealer_user)
    assert notification.params["comment"] == "Yeni logoyu kullanın."
    assert reload_item(manager_client, item)["history"][0]["comment"] == "Yeni logoyu kullanın."


def test_edit_returns_a_rejected_item_to_draft(manager_client, dealer_client, submit_item):
    rejected = send_decision(manager_client, submit_item(), "rejected", comment="Logo").json[
        "content"
    ]

    assert patch_content(dealer_client, rejected, caption="Yeni").json["state"] == "draft"


def test_decision_is_audited(manager_client, submit_item, manager):
    send_decision(manager_client, submit_item(), "rejected", comment="Logo")

    entry = db.session.scalars(select(AuditEntry)).one()
    assert (entry.actor_id, entry.action) == (manager.id, "content_rejected")


def test_decision_on_an_edited_item_returns_409(manager_client, dealer_client, submit_item):
    item = submit_item()
    patch_content(dealer_client, item, caption="İncelenmemiş metin")

    response = send_decision(manager_client, item)

    assert (response.status_code, response.json["code"]) == (409, "stale_version")


def test_second_reviewer_gets_409(manager_client, admin_client, submit_item):
    item = submit_item()
    send_decision(manager_client, item)

    response = send_decision(admin_client, item, "rejected", comment="Logo")

    assert (response.status_code, response.json["code"]) == (409, "already_decided")


def test_concurrent_reviewers_decide_once(app, manager_client, admin_client, submit_item):
    item = submit_item()

    def approve_item(client):
        with app.app_context():
            return send_decision(client, item).status_code

    with ThreadPoolExecutor() as executor:
        status_codes = sorted(executor.map(approve_item, [manager_client, admin_client]))

    assert status_codes == [200, 409]


def test_word_banned_after_submission_blocks_approval(manager_client, submit_item, organization):
    item = submit_item(caption="Bedava kahve")
    create_brand_rule(organization.id, "bedava")

    response = send_decision(manager_client, item)

    assert list_field_errors(response) == [("caption", "banned_words")]
    assert reload_item(manager_client, item)["pendingApprovalId"] == item["pendingApprovalId"]


def test_dealer_cannot_approve(dealer_client, submit_item):
    assert send_decision(dealer_client, submit_item()).status_code == 403


def test_manager_of_another_region_cannot_approve(sign_in, submit_item, organization):
    client = sign_in(create_manager(create_region(organization, name="Ege")))

    assert send_decision(client, submit_item()).status_code == 403


def test_bulk_decision_has_a_result_per_item(
    manager_client, dealer_client, submit_item, organization
):
    items = [submit_item(caption=caption) for caption in ("Bedava", "SUV", "Hibrit", "Takas")]
    create_brand_rule(organization.id, "bedava")
    patch_content(dealer_client, items[2], caption="Yeni")

    results = decide_many(manager_client, items).json["results"]

    error_codes = [result["error"] and result["error"]["code"] for result in results]
    assert error_codes == ["validation_failed", None, "stale_version", None]
    states = [reload_item(manager_client, item)["state"] for item in items]
    assert states == ["pending", "scheduled", "pending", "scheduled"]


def test_bulk_rejection_without_comment_returns_422(manager_client, submit_item):
    assert decide_many(manager_client, [submit_item()], "rejected").status_code == 422
