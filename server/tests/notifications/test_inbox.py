from tests.factories.notifications import create_notification
from vitrin.notifications.service import MAX_UNREAD_COUNT


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["count"]


def test_inbox_lists_own_notifications_newest_first(dealer_client, dealer_user, manager):
    older = create_notification(dealer_user, age_minutes=5)
    newer = create_notification(dealer_user)
    create_notification(manager)

    items = dealer_client.get("/notifications").json["items"]

    assert [item["id"] for item in items] == [str(newer.id), str(older.id)]


def test_reading_a_notification_lowers_the_unread_count(dealer_client, dealer_user):
    notification = create_notification(dealer_user)
    create_notification(dealer_user)

    dealer_client.patch(f"/notifications/{notification.id}", json={"read": True})

    assert get_unread_count(dealer_client) == 1


def test_unread_count_stops_at_its_limit(dealer_client, dealer_user):
    for _ in range(MAX_UNREAD_COUNT + 1):
        create_notification(dealer_user)

    assert get_unread_count(dealer_client) == MAX_UNREAD_COUNT


def test_mark_all_read_affects_only_the_caller(dealer_client, manager_client, dealer_user, manager):
    create_notification(dealer_user)
    create_notification(manager)

    dealer_client.post("/notifications/read-all")

    assert (get_unread_count(dealer_client), get_unread_count(manager_client)) == (0, 1)


def test_preference_is_stored_per_type(dealer_client):
    dealer_client.patch(
        "/me/notification-preferences", json={"type": "performance", "enabled": False}
    )

    preferences = dealer_client.get("/me/notification-preferences").json

    assert preferences == {"approval": True, "publishing": True, "performance": False}
