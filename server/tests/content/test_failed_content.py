"""A failed item that may be live must not become a second post."""

from uuid import UUID, uuid4

import pytest

from tests.factories.content import create_content_item
from tests.factories.content_requests import format_local_time, patch_content, post_action
from tests.factories.social_accounts import connect_accounts
from vitrin.content.models import ContentItem, ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform

REFUSED = {"state": PublicationState.FAILED, "failure_code": FailureCode.META_REFUSED}
POSSIBLY_LIVE = {
    "published": {"state": PublicationState.PUBLISHED},
    "unconfirmed": REFUSED | {"failure_code": FailureCode.COULD_NOT_CONFIRM},
    "sent": REFUSED | {"sent_at": get_current_time()},
}
with_possibly_live_result = pytest.mark.parametrize(
    "facebook_result", POSSIBLY_LIVE.values(), ids=POSSIBLY_LIVE
)


def create_failed_item(client, dealer, facebook_result, instagram_result=REFUSED):
    publications = [
        Publication(platform=Platform.FACEBOOK, **facebook_result),
        Publication(platform=Platform.INSTAGRAM, **instagram_result),
    ]
    item = create_content_item(dealer, state=ContentState.FAILED, publications=publications)
    return client.get(f"/content/{item.id}").json


def duplicate_item(client, item):
    return post_action(client, item, "duplicate", id=str(uuid4())).json


def reload_item(client, item):
    return client.get(f"/content/{item['id']}").json


@with_possibly_live_result
def test_possibly_live_item_cannot_be_changed(dealer_client, dealer, facebook_result):
    item = create_failed_item(dealer_client, dealer, facebook_result)
    local_time = format_local_time(dealer, days=1)

    responses = [
        patch_content(dealer_client, item, caption="Yeni"),
        post_action(dealer_client, item, "withdraw"),
        post_action(dealer_client, item, "submit"),
        post_action(dealer_client, item, "publish-now"),
        post_action(dealer_client, item, "reschedule", scheduledLocalTime=local_time),
        dealer_client.delete(f"/content/{item['id']}"),
    ]

    assert {response.status_code for response in responses} == {409}


@with_possibly_live_result
def test_duplicate_omits_the_possibly_live_platform(dealer_client, dealer, facebook_result):
    item = create_failed_item(dealer_client, dealer, facebook_result)

    assert duplicate_item(dealer_client, item)["platforms"] == ["instagram"]


def test_duplicated_item_can_only_be_deleted(dealer_client, dealer):
    item = create_failed_item(dealer_client, dealer, REFUSED)

    duplicate_item(dealer_client, item)

    assert reload_item(dealer_client, item)["actions"] == ["delete"]


def test_failed_publication_names_the_duplicate_that_replaces_it(dealer_client, dealer):
    item = create_failed_item(dealer_client, dealer, POSSIBLY_LIVE["published"])

    copy = duplicate_item(dealer_client, item)

    publications = reload_item(dealer_client, item)["publications"]
    assert [entry["replacementId"] for entry in publications] == [None, copy["id"]]


def test_retry_omits_the_platform_of_the_duplicate(dealer_client, dealer):
    connect_accounts(dealer)
    item = create_failed_item(dealer_client, dealer, POSSIBLY_LIVE["unconfirmed"])
    duplicate_item(dealer_client, item)

    post_action(dealer_client, item, "retry")

    publications = reload_item(dealer_client, item)["publications"]
    assert [entry["state"] for entry in publications] == ["publishing", "failed"]


def test_deleting_the_duplicate_allows_a_retry_again(dealer_client, dealer):
    item = create_failed_item(dealer_client, dealer, REFUSED)

    dealer_client.delete(f"/content/{duplicate_item(dealer_client, item)['id']}")

    assert "retry" in reload_item(dealer_client, item)["actions"]


def test_duplicate_of_a_deleted_duplicate_replaces_the_original(dealer_client, dealer):
    item = create_failed_item(dealer_client, dealer, REFUSED)
    first_copy = duplicate_item(dealer_client, item)
    db.session.get_one(ContentItem, UUID(first_copy["id"])).state = ContentState.FAILED
    duplicate_item(dealer_client, first_copy)

    dealer_client.delete(f"/content/{first_copy['id']}")

    assert reload_item(dealer_client, item)["actions"] == ["delete"]


def test_repeated_duplication_returns_the_same_copy(dealer_client, dealer):
    item = create_failed_item(dealer_client, dealer, REFUSED)
    copy = duplicate_item(dealer_client, item)

    assert post_action(dealer_client, item, "duplicate", id=copy["id"]).json["id"] == copy["id"]


def test_item_unconfirmed_everywhere_can_only_be_retried(dealer_client, dealer):
    unconfirmed = POSSIBLY_LIVE["unconfirmed"]

    item = create_failed_item(dealer_client, dealer, unconfirmed, unconfirmed)

    assert item["actions"] == ["retry"]


def test_edit_of_an_item_refused_everywhere_starts_a_new_draft(dealer_client, dealer):
    item = create_failed_item(dealer_client, dealer, REFUSED)

    updated = patch_content(dealer_client, item, caption="Yeni").json

    assert (updated["state"], updated["publications"]) == ("draft", [])


def test_publishing_item_allows_no_action(dealer_client, dealer):
    item = create_content_item(dealer, state=ContentState.PUBLISHING)

    assert dealer_client.get(f"/content/{item.id}").json["actions"] == []
