"""Cancelling a brand post stops the items that have already started publishing."""

from datetime import timedelta

import pytest

from tests.factories.brand_posts import list_items, send_scheduled_post
from tests.factories.content_requests import post_action
from vitrin.content.models import ContentState
from vitrin.core.database import db
from vitrin.core.leases import LeaseLostError, claim_due_records
from vitrin.publishing.attempt import PublicationAttempt
from vitrin.publishing.dispatch import dispatch_due_content
from vitrin.publishing.models import Publication
from vitrin.publishing.progress import get_lease_duration


@pytest.fixture
def due_item(admin_client, dealer, accounts, clock):
    send_scheduled_post(admin_client, dealer)
    [item] = list_items(dealer)
    clock.move_to(item.scheduled_at + timedelta(seconds=1))
    return item


@pytest.fixture
def cancel_post(admin_client, due_item):
    return lambda: admin_client.post(f"/brand-posts/{due_item.brand_post_id}/cancel")


def test_item_that_waits_for_a_worker_is_not_sent(due_item, cancel_post, run_publisher, fake_meta):
    dispatch_due_content()

    cancel_post()
    run_publisher()

    assert fake_meta.calls == []
    assert [entry.failure_code for entry in due_item.publications] == ["cancelled"] * 2


def test_worker_that_holds_the_lease_sends_no_final_request(cancel_post, count_calls):
    dispatch_due_content()
    attempt = PublicationAttempt(claim_due_records(Publication, get_lease_duration())[0])
    db.session.commit()
    cancel_post()

    with pytest.raises(LeaseLostError):
        attempt.run()

    assert count_calls("feed") + count_calls("media_publish") == 0


def test_request_that_was_already_sent_is_still_reconciled(
    due_item, cancel_post, run_dispatch, run_publisher, add_fault
):
    add_fault(edge="feed", after_effect=True)
    run_dispatch()

    cancel_post()
    run_publisher()

    assert due_item.state == ContentState.PUBLISHED


def test_retry_of_a_partly_live_item_returns_409(
    due_item, cancel_post, run_publisher, add_fault, retry_item
):
    add_fault(edge="media", error={"code": 368})
    run_publisher()

    cancel_post()

    assert retry_item(due_item).status_code == 409


def test_publish_again_sends_nothing(
    due_item, cancel_post, run_publisher, add_fault, dealer_client, count_calls
):
    add_fault(edge="feed", status_code=503)
    run_publisher()
    cancel_post()

    item = dealer_client.get(f"/content/{due_item.id}").json
    post_action(dealer_client, item, "resolve", platform="facebook", resolution="publish_again")
    run_publisher()

    assert (count_calls("feed"), due_item.publications[0].failure_code) == (1, "cancelled")
