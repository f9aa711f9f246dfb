import pytest

from tests.factories.ads import create_ad
from tests.factories.content import create_content_item
from tests.factories.notifications import create_notification
from tests.factories.organizations import create_dealer, create_region


@pytest.fixture
def other_dealer(organization):
    return create_dealer(create_region(organization, name="Ege"), name="Bornova Otomotiv")


def list_ids(client, region):
    items = client.get(f"/notifications?regionId={region.id}").json["items"]
    return [item["id"] for item in items]


@pytest.mark.parametrize("create_subject", [create_content_item, create_ad, lambda dealer: dealer])
def test_region_excludes_other_dealers(admin_client, admin, dealer, other_dealer, create_subject):
    expected = create_notification(admin, subject_id=create_subject(dealer).id)
    create_notification(admin, subject_id=create_subject(other_dealer).id)

    assert list_ids(admin_client, dealer.region) == [str(expected.id)]


def test_notification_about_no_dealer_is_in_every_region(admin_client, admin, region):
    notification = create_notification(admin)

    assert list_ids(admin_client, region) == [str(notification.id)]


def test_unread_count_follows_the_region(admin_client, admin, region, other_dealer):
    create_notification(admin, subject_id=other_dealer.id)

    assert admin_client.get(f"/notifications/unread-count?regionId={region.id}").json["count"] == 0


def test_mark_all_read_leaves_other_regions_unread(admin_client, admin, dealer, other_dealer):
    create_notification(admin, subject_id=dealer.id)
    create_notification(admin, subject_id=other_dealer.id)

    admin_client.post(f"/notifications/read-all?regionId={dealer.region_id}")

    assert admin_client.get("/notifications/unread-count").json["count"] == 1
