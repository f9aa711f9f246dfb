from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.fake_meta.faults import Fault
from tests.factories.metrics import create_published_item, record_post_metrics
from vitrin.core.database import db
from vitrin.metrics.queries import load_content_metrics
from vitrin.metrics.schedule import calculate_next_post_pull
from vitrin.notifications.models import Notification

PUBLISHED_AT = datetime(2027, 1, 1, tzinfo=UTC)


def load_total(item):
    return load_content_metrics(item.id).total


def list_pull_ages(is_story):
    pull_times = [PUBLISHED_AT]
    while next_pull := calculate_next_post_pull(PUBLISHED_AT, pull_times[-1], is_story=is_story):
        pull_times.append(next_pull)
    return [pull_time - PUBLISHED_AT for pull_time in pull_times]


def create_baseline_posts(dealer, count=3):
    for _ in range(count):
        record_post_metrics(create_published_item(dealer).publications[0], reach=1000)


def list_notified_reach():
    return [params["reach"] for params in db.session.scalars(select(Notification.params))]


def test_facebook_engagements_add_reactions_comments_and_shares(page, publish_post, run_pulls):
    item, _ = publish_post(
        page,
        insights={"reach": 900, "engagements": 30},
        comments={"summary": {"total_count": 4}},
        shares={"count": 2},
    )

    run_pulls()

    assert (load_total(item).reach, load_total(item).engagements) == (900, 36)


@pytest.mark.parametrize("account_fixture", ["page", "instagram_account"])
def test_story_uses_the_story_metrics(request, account_fixture, publish_post, run_pulls):
    account = request.getfixturevalue(account_fixture)
    item, _ = publish_post(account, "story", insights={"reach": 70, "engagements": 7})

    run_pulls()

    assert load_total(item).engagement_rate == 10


def test_new_post_updates_after_15_minutes(instagram_account, publish_post, run_pulls):
    item, post = publish_post(instagram_account, insights={"reach": 10})
    run_pulls()
    post.fields["insights"] = {"reach": 25}

    run_pulls(minutes=15)

    assert load_total(item).reach == 25


def test_old_post_is_not_read_at_every_pull(page, publish_post, fake_meta, run_pulls):
    _, post = publish_post(page)
    run_pulls(days=10)
    fake_meta.calls.clear()

    run_pulls(days=1)

    assert post.id not in [call.node_id for call in fake_meta.calls]


def test_deleted_post_keeps_its_last_values(page, publish_post, fake_meta, run_pulls):
    item, post = publish_post(page, insights={"reach": 10})
    run_pulls()
    del fake_meta.objects[post.id]

    run_pulls(days=1)

    assert load_total(item).reach == 10


def test_failed_read_of_an_old_post_is_repeated(page, publish_post, fake_meta, run_pulls):
    item, post = publish_post(page, insights={"reach": 10})
    fake_meta.faults.append(Fault(node_id=post.id))
    run_pulls(days=10)

    run_pulls(minutes=15)

    assert load_total(item).reach == 10


def test_story_with_too_few_viewers_has_no_values(instagram_account, publish_post, run_pulls):
    item, _ = publish_post(instagram_account, "story", insights={"reach": 3})

    run_pulls()

    assert load_total(item).reach is None


def test_last_story_pull_precedes_the_expiry():
    assert list_pull_ages(is_story=True)[-1] == timedelta(hours=23, minutes=45)


def test_post_needs_a_tenth_of_the_calls_of_constant_polling():
    polling_call_count = timedelta(days=30) / timedelta(minutes=15)

    assert len(list_pull_ages(is_story=False)) * 10 < polling_call_count


def test_high_reach_notifies_once(dealer_user, page, publish_post, run_pulls):
    create_baseline_posts(page.dealer)
    _, post = publish_post(page, insights={"reach": 1999})
    run_pulls()

    for reach in (2000, 5000):
        post.fields["insights"] = {"reach": reach}
        run_pulls(minutes=15)

    assert list_notified_reach() == [2000]


def test_high_reach_needs_three_other_posts(dealer_user, page, publish_post, run_pulls):
    create_baseline_posts(page.dealer, count=2)
    publish_post(page, insights={"reach": 9000})

    run_pulls()

    assert list_notified_reach() == []
