from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.factories.brand_rules import create_brand_rule
from tests.factories.content import create_content_item
from tests.factories.content_requests import (
    create_draft,
    format_local_time,
    list_field_errors,
    patch_content,
    post_action,
    submit_content,
)
from tests.factories.organizations import create_manager, create_region
from tests.factories.social_accounts import connect_accounts
from vitrin.approvals.models import Approval
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.service import withdraw_dealer_content
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.notifications.models import Notification
from vitrin.social_accounts.models import AccountStatus, Platform


@pytest.fixture(autouse=True)
def accounts(dealer):
    return connect_accounts(dealer)


@pytest.fixture
def scheduled_item(dealer_client, dealer):
    scheduled_at = (get_current_time() + timedelta(days=1)).replace(microsecond=0)
    item = create_content_item(dealer, state=ContentState.SCHEDULED, scheduled_at=scheduled_at)
    return dealer_client.get(f"/content/{item.id}").json


def test_submit_with_the_approval_rule_is_pending(dealer_client, dealer):
    item = submit_content(dealer_client, dealer)

    assert item["state"] == "pending"
    assert item["pendingApprovalId"] == str(db.session.scalars(select(Approval.id)).one())


def test_submit_notifies_only_the_dealers_overseers(dealer_client, dealer, manager, organization):
    create_manager(create_region(organization, name="Ege"))

    submit_content(dealer_client, dealer)

    notification = db.session.scalars(select(Notification)).one()
    assert (notification.user_id, notification.code) == (manager.id, "content_submitted")


def test_submit_without_the_approval_rule_is_scheduled(dealer_client, dealer):
    dealer.requires_approval = False

    item = submit_content(dealer_client, dealer)

    assert (item["state"], item["pendingApprovalId"]) == ("scheduled", None)


def test_publish_now_without_the_approval_rule_is_due_at_once(dealer_client, dealer):
    dealer.requires_approval = False
    start = get_current_time()

    submit_content(dealer_client, dealer, publishNow=True)

    assert start <= db.session.scalar(select(ContentItem.scheduled_at)) <= get_current_time()


def test_submit_of_an_empty_draft_names_every_missing_field(dealer_client, dealer):
    draft = create_draft(dealer_client, dealer, platforms=[], mediaIds=[], scheduledLocalTime=None)

    response = post_action(dealer_client, draft, "submit")

    assert response.status_code == 422
    assert list_field_errors(response) == [
        ("mediaIds", "media_required"),
        ("platforms", "platform_required"),
        ("scheduledLocalTime", "schedule_required"),
    ]


def test_submit_with_a_banned_word_names_it(dealer_client, dealer):
    create_brand_rule(dealer.organization_id, "ucuz*")
    draft = create_draft(dealer_client, dealer, caption="🚗 Ucuzluk başladı")

    response = post_action(dealer_client, draft, "submit")

    assert response.json["fieldErrors"] == [
        {"field": "caption", "code": "banned_words", "params": {"words": "Ucuzluk"}}
    ]


def test_submit_ignores_rules_of_another_organization(dealer_client, dealer, foreign_dealer):
    create_brand_rule(foreign_dealer.organization_id, "bedava")

    assert submit_content(dealer_client, dealer, caption="Bedava kahve")["state"] == "pending"


def test_submit_to_an_expired_account_returns_422(dealer_client, dealer, accounts):
    accounts[Platform.INSTAGRAM].status = AccountStatus.EXPIRED

    response = post_action(dealer_client, create_draft(dealer_client, dealer), "submit")

    assert response.json["fieldErrors"] == [
        {"field": "platforms", "code": "platform_disconnected", "params": {"platform": "Instagram"}}
    ]


def test_submit_to_a_missing_account_returns_422(dealer_client, dealer, accounts):
    db.session.delete(accounts[Platform.FACEBOOK])

    response = post_action(dealer_client, create_draft(dealer_client, dealer), "submit")

    assert list_field_errors(response) == [("platforms", "platform_not_connected")]


def test_second_submit_returns_409(dealer_client, dealer):
    item = submit_content(dealer_client, dealer)

    assert post_action(dealer_client, item, "submit").status_code == 409


def test_invalid_edit_of_a_scheduled_item_changes_nothing(dealer_client, scheduled_item):
    response = patch_content(dealer_client, scheduled_item, mediaIds=[])

    assert response.status_code == 422
    assert dealer_client.get(f"/content/{scheduled_item['id']}").json == scheduled_item


def test_edit_returns_a_scheduled_item_to_approval(dealer_client, scheduled_item):
    assert patch_content(dealer_client, scheduled_item, caption="Yeni").json["state"] == "pending"


def test_edit_without_changes_keeps_the_approval(dealer_client, scheduled_item):
    response = patch_content(dealer_client, scheduled_item, caption=scheduled_item["caption"])

    assert response.json["state"] == "scheduled"


def test_edit_without_the_approval_rule_stays_scheduled(dealer_client, dealer, scheduled_item):
    dealer.requires_approval = False

    updated = patch_content(dealer_client, scheduled_item, caption="Yeni").json

    assert (updated["state"], updated["version"]) == ("scheduled", scheduled_item["version"] + 1)


def test_edit_after_the_approval_rule_is_removed_leaves_the_queue(dealer_client, dealer):
    item = submit_content(dealer_client, dealer)
    dealer.requires_approval = False

    updated = patch_content(dealer_client, item, caption="Yeni").json

    assert (updated["state"], updated["pendingApprovalId"]) == ("scheduled", None)


def test_reschedule_returns_a_scheduled_item_to_approval(dealer_client, dealer, scheduled_item):
    local_time = format_local_time(dealer, days=3)

    moved = post_action(dealer_client, scheduled_item, "reschedule", scheduledLocalTime=local_time)

    assert (moved.json["state"], moved.json["scheduledTime"]["localTime"]) == (
        "pending",
        local_time,
    )


def test_reschedule_of_a_pending_item_moves_its_due_time(dealer_client, dealer):
    item = submit_content(dealer_client, dealer)

    post_action(
        dealer_client, item, "reschedule", scheduledLocalTime=format_local_time(dealer, days=3)
    )

    due_at = db.session.scalars(select(Approval.due_at)).one()
    assert due_at == db.session.scalar(select(ContentItem.scheduled_at))


def test_withdraw_leaves_the_queue(dealer_client, dealer):
    withdrawn = post_action(dealer_client, submit_content(dealer_client, dealer), "withdraw").json

    assert (withdrawn["state"], withdrawn["pendingApprovalId"]) == ("draft", None)


def test_publish_now_cannot_skip_the_review(dealer_client, dealer):
    item = submit_content(dealer_client, dealer)

    assert post_action(dealer_client, item, "publish-now").status_code == 409


def test_withdraw_dealer_content_affects_only_submitted_items(dealer, admin):
    items = {state: create_content_item(dealer, media=[], state=state) for state in ContentState}

    withdraw_dealer_content(dealer, admin)

    changed_states = {state: item.state for state, item in items.items() if item.state != state}
    assert changed_states == {"pending": "draft", "approved": "draft", "scheduled": "draft"}
