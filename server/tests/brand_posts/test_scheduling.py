from datetime import UTC, datetime

import time_machine
from sqlalchemy import func, select

from tests.factories.brand_posts import (
    build_local_time,
    build_schedule_request,
    create_connected_dealer,
    list_items,
    send_scheduled_post,
)
from tests.factories.organizations import create_dealer
from tests.factories.social_accounts import create_social_account
from vitrin.core.database import db
from vitrin.media.models import Media
from vitrin.notifications.models import Notification
from vitrin.social_accounts.models import Platform


def test_each_dealer_gets_its_own_caption(admin_client, dealer, other_dealer):
    send_scheduled_post(admin_client, dealer, other_dealer)

    assert [item.caption for item in list_items(dealer) + list_items(other_dealer)] == [
        "Kış bakımı için Kadıköy Otomotiv, İstanbul",
        "Kış bakımı için Spree Autohaus, Berlin",
    ]


@time_machine.travel(datetime(2027, 3, 1, tzinfo=UTC))
def test_local_time_is_resolved_in_each_timezone(sign_in, admin, dealer, other_dealer):
    send_scheduled_post(
        sign_in(admin), dealer, other_dealer, scheduledLocalTime="2027-03-29T09:00:00"
    )

    assert [item.scheduled_at for item in list_items(dealer) + list_items(other_dealer)] == [
        datetime(2027, 3, 29, 6, tzinfo=UTC),
        datetime(2027, 3, 29, 7, tzinfo=UTC),
    ]


@time_machine.travel(datetime(2027, 3, 1, tzinfo=UTC))
def test_nonexistent_local_time_skips_only_that_dealer(sign_in, admin, dealer, other_dealer):
    send_scheduled_post(
        sign_in(admin), dealer, other_dealer, scheduledLocalTime="2027-03-28T02:30:00"
    )

    assert (len(list_items(dealer)), list_items(other_dealer)) == (1, [])


def test_item_is_scheduled_without_approval(admin_client, dealer_client, dealer):
    post_id = send_scheduled_post(admin_client, dealer)

    [item] = dealer_client.get("/content").json["items"]

    assert (item["state"], item["brandPostId"]) == ("scheduled", post_id)


def test_media_is_stored_once(admin_client, dealer, other_dealer):
    send_scheduled_post(admin_client, dealer, other_dealer)

    [media] = db.session.scalars(select(Media))

    assert list_items(dealer)[0].media == list_items(other_dealer)[0].media == [media]


def test_repeated_request_creates_nothing_twice(admin_client, dealer, dealer_user):
    request = build_schedule_request(dealer)
    admin_client.post("/brand-posts", json=request)

    response = admin_client.post("/brand-posts", json=request)

    assert response.status_code == 200
    assert len(list_items(dealer)) == 1
    assert db.session.scalar(select(func.count(Notification.id))) == 1


def test_id_of_another_author_returns_403(admin_client, manager_client, dealer):
    request = build_schedule_request(dealer)
    admin_client.post("/brand-posts", json=request)

    assert manager_client.post("/brand-posts", json=request).status_code == 403


def test_dealer_with_a_missing_variable_gets_no_item(admin_client, dealer, region):
    incomplete_dealer = create_connected_dealer(region, name="Gebze Plaza", city=" ")

    send_scheduled_post(admin_client, dealer, incomplete_dealer)

    assert list_items(incomplete_dealer) == []


def test_dealer_publishes_on_its_connected_platforms(admin_client, region):
    facebook_dealer = create_dealer(region)
    create_social_account(facebook_dealer, Platform.FACEBOOK)

    send_scheduled_post(admin_client, facebook_dealer)

    assert list_items(facebook_dealer)[0].platforms == [Platform.FACEBOOK]


def test_manager_cannot_address_a_dealer_out_of_scope(manager_client, dealer, other_dealer):
    request = build_schedule_request(dealer, other_dealer)

    assert manager_client.post("/brand-posts", json=request).status_code == 403


def test_manager_cannot_address_a_region_out_of_scope(manager_client, dealer, other_dealer):
    request = build_schedule_request(dealer, regionIds=[other_dealer.region_id])

    assert manager_client.post("/brand-posts", json=request).status_code == 403


def test_moving_a_scheduled_post_needs_approval(admin_client, dealer_client, dealer):
    send_scheduled_post(admin_client, dealer)
    [item] = list_items(dealer)

    response = dealer_client.post(
        f"/content/{item.id}/reschedule",
        json={"version": item.version, "scheduledLocalTime": build_local_time(1)},
    )

    assert response.json["state"] == "pending"
