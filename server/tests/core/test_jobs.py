from vitrin.core import jobs
from vitrin.core.database import db
from vitrin.core.jobs import Queue, celery, enqueue_after_commit


def test_task_is_sent_only_after_commit(queued_tasks):
    enqueue_after_commit("example", 1)
    count_before_commit = len(queued_tasks)

    db.session.commit()

    assert (count_before_commit, queued_tasks) == (0, [("example", (1,))])


def test_rollback_discards_the_task(queued_tasks):
    enqueue_after_commit("example")

    db.session.rollback()
    db.session.commit()

    assert queued_tasks == []


def test_queue_without_a_worker_keeps_only_the_newest_messages(app, monkeypatch):
    monkeypatch.setattr(jobs, "MAX_QUEUE_LENGTH", 2)

    for number in range(5):
        enqueue_after_commit("example", number)
    db.session.commit()

    with celery.connection_for_read() as connection:
        channel = connection.default_channel
        messages = iter(lambda: channel.basic_get(Queue.BACKGROUND.value, no_ack=True), None)
        assert [message.decode()[0] for message in messages] == [[3], [4]]
