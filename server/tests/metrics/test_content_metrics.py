from datetime import date

from tests.factories.metrics import create_published_item, record_post_metrics
from vitrin.social_accounts.models import Platform


def test_total_adds_the_newest_snapshot_of_each_platform(dealer, dealer_client):
    item = create_published_item(dealer, platforms=list(Platform))
    facebook, instagram = item.publications
    record_post_metrics(facebook, date(2026, 3, 1), reach=50, engagements=1)
    record_post_metrics(facebook, date(2026, 3, 2), reach=300, engagements=10)
    record_post_metrics(instagram, date(2026, 3, 1), reach=700, engagements=37)

    metrics = dealer_client.get(f"/metrics/content/{item.id}").json

    assert [entry["reach"] for entry in metrics["platforms"]] == [300, 700]
    assert (metrics["total"]["reach"], metrics["total"]["engagementRate"]) == (1000, 4.7)


def test_item_without_a_pull_has_null_values(dealer, dealer_client):
    item = create_published_item(dealer)

    metrics = dealer_client.get(f"/metrics/content/{item.id}").json

    assert (metrics["platforms"], metrics["total"]["reach"]) == ([], None)


def test_item_of_another_dealer_returns_403(foreign_dealer, dealer_client):
    item = create_published_item(foreign_dealer)

    assert dealer_client.get(f"/metrics/content/{item.id}").status_code == 403
