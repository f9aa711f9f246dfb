"""An offer skips the review only until its last day, also when it is sent a second time."""

from datetime import timedelta

import pytest

from tests.factories.brand_posts import build_date, list_items, send_offer

FOUR_DAYS = timedelta(days=4)


@pytest.fixture
def publish_offer(admin_client, dealer_client, dealer, accounts, run_publisher):
    """Return a function that publishes an offer which expires in three days."""

    def submit_and_publish():
        expires_on = build_date(3).isoformat()
        offer_id = send_offer(admin_client, dealer, platforms=["facebook"], expiresOn=expires_on)
        dealer_client.post(f"/offers/{offer_id}/submit", json={"scheduledLocalTime": None})
        run_publisher()
        return list_items(dealer)[0]

    return submit_and_publish


@pytest.fixture
def refused_item(clock, add_fault, publish_offer):
    add_fault(edge="feed", error={"code": 368})
    return publish_offer()


def test_retry_before_the_expiry_is_accepted(refused_item, retry_item):
    assert retry_item(refused_item).status_code == 204


def test_retry_after_the_expiry_is_refused(refused_item, clock, retry_item):
    clock.shift(FOUR_DAYS)

    assert retry_item(refused_item).json["code"] == "expired_offer_needs_approval"


def test_dealer_without_an_approval_rule_can_retry_after_the_expiry(
    refused_item, dealer, clock, retry_item
):
    dealer.requires_approval = False
    clock.shift(FOUR_DAYS)

    assert retry_item(refused_item).status_code == 204


def test_headquarters_can_retry_after_the_expiry(refused_item, clock, admin_client):
    clock.shift(FOUR_DAYS)

    response = admin_client.post(f"/brand-posts/{refused_item.brand_post_id}/retry")

    assert response.json["retriedCount"] == 1


def test_offer_that_was_approved_after_the_expiry_can_be_retried(
    refused_item, clock, dealer_client, admin_client, add_fault, run_publisher, retry_item
):
    path = f"/content/{refused_item.id}"
    clock.shift(FOUR_DAYS)
    dealer_client.patch(path, json={"version": refused_item.version})
    pending = dealer_client.post(f"{path}/submit", json={"version": refused_item.version}).json
    decision = {"decision": "approved", "version": pending["version"]}
    admin_client.patch(f"/approvals/{pending['pendingApprovalId']}", json=decision)
    add_fault(edge="feed", error={"code": 368})
    run_publisher()

    assert retry_item(refused_item).status_code == 204


def test_unconfirmed_offer_is_not_published_again_after_the_expiry(
    clock, add_fault, publish_offer, dealer_client
):
    add_fault(edge="feed", status_code=503)
    item = publish_offer()
    clock.shift(FOUR_DAYS)

    body = {"version": item.version, "platform": "facebook", "resolution": "publish_again"}
    response = dealer_client.post(f"/content/{item.id}/resolve", json=body)

    assert response.json["code"] == "expired_offer_needs_approval"
