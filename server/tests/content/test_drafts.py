from uuid import uuid4

import pytest

from tests.factories.content import create_content_item
from tests.factories.content_requests import (
    build_content_body,
    create_draft,
    format_local_time,
    list_field_errors,
    patch_content,
    post_action,
)
from tests.factories.media import create_image
from tests.factories.organizations import create_dealer, create_region
from vitrin.content.models import ContentFormat, ContentState
from vitrin.core.clock import get_current_time


def list_ids(client, **query):
    return [item["id"] for item in client.get("/content", query_string=query).json["items"]]


def test_draft_may_be_incomplete_and_invalid(dealer_client, dealer):
    draft = create_draft(
        dealer_client,
        dealer,
        platforms=[],
        mediaIds=[],
        caption="a" * 3000,
        scheduledLocalTime=None,
    )

    assert (draft["state"], draft["scheduledTime"]) == ("draft", None)


def test_repeated_creation_stores_one_item(dealer_client, dealer):
    body = build_content_body(dealer)

    responses = [dealer_client.post("/content", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert list_ids(dealer_client) == [body["id"]]


def test_creation_with_an_id_of_another_dealer_returns_403(dealer_client, dealer, foreign_dealer):
    body = build_content_body(dealer, id=str(create_content_item(foreign_dealer).id))

    assert dealer_client.post("/content", json=body).status_code == 403


def test_creation_with_media_of_another_dealer_returns_403(dealer_client, dealer, region):
    body = build_content_body(dealer, mediaIds=[str(create_image(create_dealer(region)).id)])

    assert dealer_client.post("/content", json=body).status_code == 403


def test_local_time_outside_the_supported_years_returns_422(dealer_client, dealer):
    body = build_content_body(dealer, scheduledLocalTime="0001-01-01T00:00:00")

    response = dealer_client.post("/content", json=body)

    assert list_field_errors(response) == [("scheduledLocalTime", "invalid")]


def test_update_keeps_omitted_fields(dealer_client, dealer):
    draft = create_draft(dealer_client, dealer)

    updated = patch_content(dealer_client, draft, caption="Kış bakımı").json

    assert updated["caption"] == "Kış bakımı"
    assert (updated["media"], updated["scheduledTime"]) == (draft["media"], draft["scheduledTime"])


def test_null_time_removes_the_date(dealer_client, dealer):
    draft = create_draft(dealer_client, dealer)

    updated = patch_content(dealer_client, draft, scheduledLocalTime=None).json

    assert updated["scheduledTime"] is None


@pytest.mark.parametrize("indexes", [[2, 0, 1], [1], [0, 1, 2, 0], []])
def test_update_stores_the_media_order(dealer_client, dealer, indexes):
    media_ids = [str(create_image(dealer).id) for _ in range(3)]
    draft = create_draft(dealer_client, dealer, mediaIds=media_ids)
    expected_ids = [media_ids[index] for index in indexes]

    patch_content(dealer_client, draft, mediaIds=expected_ids)

    stored = dealer_client.get(f"/content/{draft['id']}").json
    assert [media["id"] for media in stored["media"]] == expected_ids


def test_update_with_a_stale_version_returns_409(dealer_client, dealer):
    draft = create_draft(dealer_client, dealer)
    patch_content(dealer_client, draft, caption="İlk telefon")

    response = patch_content(dealer_client, draft, caption="İkinci telefon")

    assert (response.status_code, response.json["code"]) == (409, "stale_version")


def test_repeated_update_succeeds_without_a_new_version(dealer_client, dealer):
    draft = create_draft(dealer_client, dealer)

    responses = [patch_content(dealer_client, draft, caption="Kış bakımı") for _ in range(2)]

    assert [response.json["version"] for response in responses] == [2, 2]


def test_reschedule_of_a_draft_checks_the_schedule_window(dealer_client, dealer):
    draft = create_draft(dealer_client, dealer)

    response = post_action(
        dealer_client, draft, "reschedule", scheduledLocalTime=format_local_time(dealer, days=-1)
    )

    assert list_field_errors(response) == [("scheduledLocalTime", "schedule_too_soon")]


def test_deleted_draft_returns_404(dealer_client, dealer):
    path = f"/content/{create_draft(dealer_client, dealer)['id']}"

    assert dealer_client.delete(path).status_code == 204
    assert dealer_client.get(path).status_code == 404


def test_duplicate_is_an_undated_draft(dealer_client, dealer):
    item = create_content_item(
        dealer, state=ContentState.PUBLISHED, scheduled_at=get_current_time()
    )

    copy = dealer_client.post(f"/content/{item.id}/duplicate", json={"id": str(uuid4())}).json

    assert (copy["state"], copy["scheduledTime"], copy["caption"]) == ("draft", None, item.caption)
    assert [media["id"] for media in copy["media"]] == [str(item.media[0].id)]


def test_headquarters_cannot_edit(manager_client, dealer):
    item = manager_client.get(f"/content/{create_content_item(dealer).id}").json

    assert item["actions"] == []
    assert patch_content(manager_client, item, caption="Merkez").status_code == 403


def test_item_of_another_region_returns_403(manager_client, organization):
    item = create_content_item(create_dealer(create_region(organization, name="Ege")))

    assert manager_client.get(f"/content/{item.id}").status_code == 403


def test_list_omits_other_dealers(dealer_client, dealer, region):
    own_item = create_content_item(dealer)
    create_content_item(create_dealer(region))

    assert list_ids(dealer_client) == [str(own_item.id)]


def test_list_filters_by_states(dealer_client, dealer):
    states = [ContentState.DRAFT, ContentState.PENDING, ContentState.REJECTED]
    _, pending, rejected = (create_content_item(dealer, state=state) for state in states)

    ids = list_ids(dealer_client, states=["pending", "rejected"])

    assert ids == [str(rejected.id), str(pending.id)]


def test_list_filters_undated_items(dealer_client, dealer):
    undated = create_content_item(dealer)
    create_content_item(dealer, scheduled_at=get_current_time())

    assert list_ids(dealer_client, undated="true") == [str(undated.id)]


def test_list_filters_by_format(dealer_client, dealer):
    story = create_content_item(dealer, format=ContentFormat.STORY)
    create_content_item(dealer)

    assert list_ids(dealer_client, format="story") == [str(story.id)]
