from vitrin.core.database import db
from vitrin.core.jobs import enqueue_after_commit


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
