import time
from datetime import timedelta

import pytest

from tests.factories.ads import create_ad
from vitrin.ads import tasks
from vitrin.ads.lifecycle import SYNC_TASK
from vitrin.core import jobs
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import Queue, celery, enqueue_after_commit


@pytest.fixture
def due_ad(dealer):
    return create_ad(dealer, next_attempt_at=get_current_time())


def dispatch_ads():
    tasks.dispatch_due_ads()
    db.session.commit()


def test_waiting_ad_does_not_evict_other_messages_from_the_queue(due_ad, monkeypatch):
    monkeypatch.setattr(jobs, "MAX_QUEUE_LENGTH", 2)
    enqueue_after_commit("example")

    for _ in range(3):
        dispatch_ads()

    with celery.connection_for_read() as connection:
        channel = connection.default_channel
        messages = iter(lambda: channel.basic_get(Queue.BACKGROUND.value, no_ack=True), None)
        assert [message.headers["task"] for message in messages] == ["example", SYNC_TASK]


def test_lost_message_is_sent_again_after_the_lease_duration(due_ad, queued_tasks, monkeypatch):
    monkeypatch.setattr(tasks, "get_lease_duration", lambda: timedelta(milliseconds=1))
    dispatch_ads()
    queued_tasks.clear()
    # Redis expires keys by its own clock.
    time.sleep(0.01)

    dispatch_ads()

    assert queued_tasks == [(SYNC_TASK, (due_ad.id,))]
