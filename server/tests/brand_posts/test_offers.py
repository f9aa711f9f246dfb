from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests.factories.brand_posts import (
    build_date,
    build_local_time,
    list_items,
    send_offer,
    send_scheduled_post,
)
from tests.factories.media import create_image
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.notifications.models import Notification


@pytest.fixture
def offer_id(admin_client, dealer, dealer_user):
    return send_offer(admin_client, dealer, expiresOn=build_date(3).isoformat())


def submit_offer(client, offer_id, local_time=None):
    return client.post(f"/offers/{offer_id}/submit", json={"scheduledLocalTime": local_time})


def edit_item(client, item, **changes):
    return client.patch(f"/content/{item['id']}", json={"version": item["version"], **changes}).json


def submit_item(client, item):
    return client.post(f"/content/{item['id']}/submit", json={"version": item["version"]}).json


def get_error_code(response):
    return response.json["fieldErrors"][0]["code"]


def test_offer_notifies_the_dealer(offer_id, dealer_user):
    [notification] = db.session.scalars(select(Notification))

    assert (notification.user_id, notification.code) == (dealer_user.id, "brand_post_offered")


def test_offer_shows_the_dealers_caption(dealer_client, offer_id):
    offer = dealer_client.get(f"/offers/{offer_id}").json

    assert offer["caption"] == "Kış bakımı için Kadıköy Otomotiv, İstanbul"


def test_dealer_outside_the_audience_gets_403(admin_client, dealer_client, other_dealer):
    offer_id = send_offer(admin_client, other_dealer)

    assert submit_offer(dealer_client, offer_id).status_code == 403


def test_unchanged_offer_needs_no_approval(dealer_client, offer_id):
    assert submit_offer(dealer_client, offer_id).json["state"] == "scheduled"


def test_repeated_submission_creates_one_item(dealer_client, dealer, offer_id):
    submit_offer(dealer_client, offer_id)

    response = submit_offer(dealer_client, offer_id)

    assert (response.status_code, len(list_items(dealer))) == (200, 1)


def test_second_submission_at_another_time_returns_409(dealer_client, offer_id):
    submit_offer(dealer_client, offer_id, build_local_time(1))

    assert submit_offer(dealer_client, offer_id).json["code"] == "offer_already_used"


def test_submitted_offer_leaves_the_unused_list(dealer_client, offer_id):
    submit_offer(dealer_client, offer_id)

    assert dealer_client.get("/offers?unused=true").json["items"] == []
    assert dealer_client.get("/offers").json["items"][0]["contentState"] == "scheduled"


def test_unedited_draft_needs_no_approval(dealer_client, offer_id):
    draft = dealer_client.post(f"/offers/{offer_id}/draft").json

    assert submit_item(dealer_client, draft)["state"] == "scheduled"


def test_edited_caption_needs_approval(dealer_client, offer_id):
    draft = dealer_client.post(f"/offers/{offer_id}/draft").json

    edited = edit_item(dealer_client, draft, caption="Kendi metnimiz")

    assert submit_item(dealer_client, edited)["state"] == "pending"


def test_edited_draft_cannot_be_submitted_as_the_offer(dealer_client, offer_id):
    draft = dealer_client.post(f"/offers/{offer_id}/draft").json
    edit_item(dealer_client, draft, caption="Kendi metnimiz")

    assert submit_offer(dealer_client, offer_id).status_code == 409


def test_replacing_media_after_scheduling_needs_approval(dealer_client, dealer, offer_id):
    item = submit_offer(dealer_client, offer_id, build_local_time(1)).json

    assert edit_item(dealer_client, item, mediaIds=[create_image(dealer).id])["state"] == "pending"


def test_adding_a_platform_needs_approval(admin_client, dealer_client, dealer):
    offer_id = send_offer(admin_client, dealer, platforms=["facebook"])
    item = submit_offer(dealer_client, offer_id, build_local_time(1)).json

    assert edit_item(dealer_client, item, platforms=["facebook", "instagram"])["state"] == "pending"


@pytest.mark.parametrize(("days_ahead", "state"), [(3, "scheduled"), (4, "pending")])
def test_moving_needs_approval_only_past_the_expiry(dealer_client, offer_id, days_ahead, state):
    item = submit_offer(dealer_client, offer_id, build_local_time(1)).json

    moved = edit_item(dealer_client, item, scheduledLocalTime=build_local_time(days_ahead))

    assert moved["state"] == state


def test_scheduling_past_the_expiry_is_refused(dealer_client, dealer, offer_id):
    response = submit_offer(dealer_client, offer_id, build_local_time(4))

    assert (get_error_code(response), list_items(dealer)) == ("after_offer_expiry", [])


def test_expired_offer_is_hidden_and_refused(sign_in, dealer_user, offer_id):
    with time_machine.travel(get_current_time() + timedelta(days=4)):
        client = sign_in(dealer_user)

        assert client.get("/offers").json["items"] == []
        assert get_error_code(submit_offer(client, offer_id)) == "offer_expired"


def test_variable_that_became_empty_blocks_the_offer(dealer_client, dealer, offer_id):
    dealer.city = None

    assert get_error_code(submit_offer(dealer_client, offer_id)) == "missing_dealer_city"


def test_scheduled_post_is_not_in_the_library(admin_client, dealer_client, dealer):
    send_scheduled_post(admin_client, dealer)

    assert dealer_client.get("/offers").json["items"] == []
