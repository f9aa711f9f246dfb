from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.brand_posts import list_items, send_offer, send_scheduled_post
from tests.factories.organizations import create_dealer
from tests.factories.records import save_record
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.metrics.models import ContentTotal
from vitrin.notifications.models import Notification
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform
from vitrin.suspensions.models import Suspension

SUMMARY_TASK = "brand_posts.send_summaries"


@pytest.fixture
def post_id(admin_client, dealer, other_dealer):
    return send_scheduled_post(admin_client, dealer, other_dealer, platforms=["facebook"])


def finish_item(dealer, state, **publication_values):
    [item] = list_items(dealer)
    item.state = ContentState(state)
    item.publications = [
        Publication(platform=Platform.FACEBOOK, state=PublicationState(state), **publication_values)
    ]
    return item


def publish_item(dealer, reach=100, engagements=10):
    now = get_current_time()
    item = finish_item(dealer, "published", published_at=now)
    keys = {"content_item_id": item.id, "dealer_id": dealer.id, "published_date": now.date()}
    save_record(ContentTotal, keys, {"reach": reach, "engagements": engagements, "pulled_at": now})


def fail_item(dealer, failure_code=FailureCode.META_REFUSED):
    return finish_item(dealer, "failed", failure_code=failure_code)


def get_counts(client, post_id):
    counts = client.get(f"/brand-posts/{post_id}").json["counts"]
    return {status: count for status, count in counts.items() if count}


def list_summaries():
    statement = select(Notification).where(Notification.code == "brand_post_finished")
    return [
        (entry.user_id, entry.params["publishedCount"], entry.params["failedCount"])
        for entry in db.session.scalars(statement)
    ]


def test_counts_follow_the_items(admin_client, post_id, dealer, other_dealer):
    publish_item(dealer)
    fail_item(other_dealer)

    assert get_counts(admin_client, post_id) == {"total": 2, "published": 1, "failed": 1}


def test_offer_that_nobody_took_is_unused(admin_client, dealer):
    assert get_counts(admin_client, send_offer(admin_client, dealer)) == {"total": 1, "unused": 1}


def test_skipped_dealer_is_listed_with_its_reason(admin_client, dealer, region):
    post_id = send_scheduled_post(admin_client, dealer, create_dealer(region, name="Ilgaz Oto"))

    [row] = admin_client.get(f"/brand-posts/{post_id}/dealers?status=skipped").json["items"]

    assert (row["name"], row["blocker"]["code"]) == ("Ilgaz Oto", "no_connected_account")


def test_engagement_rate_is_computed_from_sums(admin_client, post_id, dealer, other_dealer):
    publish_item(dealer, reach=100, engagements=10)
    publish_item(other_dealer, reach=900, engagements=20)

    metrics = admin_client.get(f"/brand-posts/{post_id}").json["metrics"]

    assert (metrics["reach"], metrics["engagementRate"]) == (1000, 3.0)


def test_manager_sees_only_the_dealers_in_scope(manager_client, post_id, dealer, other_dealer):
    publish_item(dealer, reach=100)
    publish_item(other_dealer, reach=900)

    [summary] = manager_client.get("/brand-posts").json["items"]
    detail = manager_client.get(f"/brand-posts/{post_id}").json
    [row] = manager_client.get(f"/brand-posts/{post_id}/dealers").json["items"]

    assert summary["counts"]["total"] == detail["counts"]["total"] == 1
    assert detail["metrics"]["reach"] == row["metrics"]["reach"] == 100


def test_post_without_dealers_in_scope_is_hidden(admin_client, manager_client, other_dealer):
    post_id = send_offer(admin_client, other_dealer)

    assert manager_client.get("/brand-posts").json["items"] == []
    assert manager_client.get(f"/brand-posts/{post_id}").status_code == 403


def test_retry_restarts_only_the_failures_in_scope(manager_client, post_id, dealer, other_dealer):
    items = [fail_item(dealer), fail_item(other_dealer)]

    manager_client.post(f"/brand-posts/{post_id}/retry")

    assert [item.state for item in items] == ["publishing", "failed"]


def test_retry_skips_a_suspended_dealer(admin_client, post_id, dealer, other_dealer):
    fail_item(dealer)
    fail_item(other_dealer)
    scope = {"organization_id": dealer.organization_id, "region_id": dealer.region_id}
    save_record(Suspension, scope, {"reason": "Sel"})

    response = admin_client.post(f"/brand-posts/{post_id}/retry")

    assert response.json == {"retriedCount": 1, "skippedCount": 1}


def test_retry_skips_an_item_that_the_dealer_has_duplicated(
    admin_client, dealer_client, post_id, dealer
):
    item = fail_item(dealer)
    dealer_client.post(f"/content/{item.id}/duplicate", json={"id": uuid4()})

    response = admin_client.post(f"/brand-posts/{post_id}/retry")

    assert response.json == {"retriedCount": 0, "skippedCount": 1}


def test_cancel_deletes_only_unpublished_items(admin_client, post_id, dealer, other_dealer):
    publish_item(dealer)

    admin_client.post(f"/brand-posts/{post_id}/cancel")

    assert list_items(other_dealer) == []
    assert get_counts(admin_client, post_id) == {"total": 2, "published": 1, "cancelled": 1}


def test_cancel_keeps_an_item_that_may_be_live(admin_client, post_id, dealer):
    fail_item(dealer, FailureCode.COULD_NOT_CONFIRM)

    admin_client.post(f"/brand-posts/{post_id}/cancel")

    assert len(list_items(dealer)) == 1


def test_manager_cancels_only_the_dealers_in_scope(manager_client, admin_client, post_id):
    manager_client.post(f"/brand-posts/{post_id}/cancel")

    assert get_counts(admin_client, post_id) == {"total": 2, "scheduled": 1, "cancelled": 1}


def test_cancel_returns_an_edited_item_to_the_dealer(admin_client, dealer_client, post_id, dealer):
    [item] = list_items(dealer)
    dealer_client.patch(f"/content/{item.id}", json={"version": item.version, "caption": "Bizden"})

    admin_client.post(f"/brand-posts/{post_id}/cancel")

    assert (item.state, item.caption, item.brand_post_id) == ("draft", "Bizden", None)


def test_cancelled_offer_cannot_be_submitted(admin_client, dealer_client, dealer):
    offer_id = send_offer(admin_client, dealer)
    admin_client.post(f"/brand-posts/{offer_id}/cancel")

    response = dealer_client.post(f"/offers/{offer_id}/submit", json={"scheduledLocalTime": None})

    assert response.json["fieldErrors"][0]["code"] == "offer_cancelled"


def test_summary_waits_for_the_last_dealer(run_tasks, post_id, dealer):
    publish_item(dealer)

    run_tasks(SUMMARY_TASK)

    assert list_summaries() == []


def test_each_overseer_gets_one_summary_of_their_scope(
    run_tasks, post_id, admin, manager, dealer, other_dealer
):
    publish_item(dealer)
    fail_item(other_dealer)

    run_tasks(SUMMARY_TASK, SUMMARY_TASK)

    assert sorted(list_summaries()) == sorted([(admin.id, 1, 1), (manager.id, 1, 0)])
