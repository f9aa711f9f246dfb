from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from cryptography.fernet import InvalidToken
from sqlalchemy import select, text

from dev.temporary_settings import delete_redis_keys
from tests.factories.records import save_record
from vitrin.approvals.models import Approval, ApprovalSubjectType, Decision
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import celery
from vitrin.core.leases import LeaseLostError, claim_due_records
from vitrin.core.settings import get_settings
from vitrin.meta.graph import GraphClient
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.models import Notification
from vitrin.publishing.attempt import PublicationAttempt
from vitrin.publishing.dispatch import PUBLISH_TASK, dispatch_due_content
from vitrin.publishing.models import Publication
from vitrin.publishing.progress import get_lease_duration
from vitrin.social_accounts.models import Platform


def list_notifications():
    return db.session.scalars(select(Notification)).all()


def run_concurrently(task_name):
    db.session.commit()
    with ThreadPoolExecutor() as executor:
        for future in [executor.submit(celery.tasks[task_name]) for _ in range(4)]:
            future.result()
    db.session.expire_all()


def test_due_item_is_published_on_both_platforms(schedule_item, run_dispatch, list_posts):
    item = schedule_item()

    run_dispatch()

    assert [event.state for event in item.events] == ["publishing", "published"]
    assert [entry.external_post_id for entry in item.publications] == [
        post.id for platform in Platform for post in list_posts(platform)
    ]


def test_future_item_is_not_published(schedule_item, run_dispatch, fake_meta):
    item = schedule_item(delay=timedelta(minutes=1))

    run_dispatch()

    assert (item.state, fake_meta.calls) == (ContentState.SCHEDULED, [])


def test_dealer_users_and_the_approving_reviewer_are_notified(
    schedule_item, run_dispatch, dealer, dealer_user, manager, admin
):
    item = schedule_item()
    subject = {"dealer": dealer, "subject_type": ApprovalSubjectType.CONTENT, "subject_id": item.id}
    decision = {"decision": Decision.APPROVED, "reviewer": manager, "due_at": get_current_time()}
    save_record(Approval, subject, decision)

    run_dispatch()

    assert sorted((entry.user_id, entry.code) for entry in list_notifications()) == sorted(
        (user.id, NotificationCode.CONTENT_PUBLISHED) for user in (dealer_user, manager)
    )


def test_failure_notification_names_only_the_failed_platform(
    schedule_item, run_dispatch, add_fault
):
    schedule_item()
    add_fault(edge="media", error={"code": 368})

    run_dispatch()

    [notification] = list_notifications()
    assert notification.code == NotificationCode.CONTENT_FAILED
    assert notification.params["platforms"] == "instagram"


def test_unconfirmed_post_is_not_reported_as_unpublished(schedule_item, run_publisher, add_fault):
    schedule_item()
    add_fault(edge="feed", status_code=503)

    run_publisher()

    assert [entry.code for entry in list_notifications()] == ["content_unconfirmed"]


def test_concurrent_dispatches_start_an_item_once(schedule_item):
    item = schedule_item()

    run_concurrently("publishing.dispatch")

    assert (len(item.events), len(item.publications)) == (1, 2)


def test_task_delivered_to_several_workers_makes_one_publish_call(schedule_item, count_calls):
    item = schedule_item()
    dispatch_due_content()

    run_concurrently(PUBLISH_TASK)

    assert (count_calls("feed"), count_calls("media_publish")) == (1, 1)
    assert item.state == ContentState.PUBLISHED


def test_worker_with_an_expired_lease_makes_no_publish_call(app, schedule_item, clock, count_calls):
    schedule_item(platforms=[Platform.FACEBOOK])
    dispatch_due_content()
    late_attempt = PublicationAttempt(claim_due_records(Publication, get_lease_duration())[0])
    db.session.commit()
    clock.shift(get_lease_duration() * 2)
    celery.tasks[PUBLISH_TASK]()

    with pytest.raises(LeaseLostError):
        late_attempt.run()

    assert count_calls("feed") == 1


def test_flushing_redis_before_the_due_time_causes_no_delay(schedule_item, run_dispatch, clock):
    item = schedule_item(delay=timedelta(minutes=10))
    run_dispatch()
    delete_redis_keys(get_settings())
    clock.shift(timedelta(minutes=10))

    run_dispatch()

    assert item.state == ContentState.PUBLISHED


def test_lost_message_is_replaced_by_the_next_dispatch(schedule_item, run_dispatch, queued_tasks):
    item = schedule_item()
    dispatch_due_content()
    queued_tasks.clear()

    run_dispatch()

    assert item.state == ContentState.PUBLISHED


def test_unreadable_token_does_not_block_other_publications(schedule_item, run_dispatch):
    schedule_item(platforms=[Platform.INSTAGRAM])
    db.session.execute(
        text("UPDATE social_accounts SET access_token = 'damaged' WHERE platform = 'instagram'")
    )
    with pytest.raises(InvalidToken):
        run_dispatch()
    item = schedule_item(platforms=[Platform.FACEBOOK])

    run_dispatch()

    assert item.state == ContentState.PUBLISHED


def test_no_transaction_is_open_during_a_meta_call(schedule_item, run_dispatch, monkeypatch):
    schedule_item()
    transaction_states = []
    send = GraphClient.send

    def record_and_send(*args, **kwargs):
        transaction_states.append(db.session().in_transaction())
        return send(*args, **kwargs)

    monkeypatch.setattr(GraphClient, "send", record_and_send)

    run_dispatch()

    assert transaction_states == [False] * 6
