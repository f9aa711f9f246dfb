"""Background jobs. PostgreSQL holds all pending work; a Celery message only wakes a worker."""

from collections.abc import Callable
from datetime import timedelta
from enum import StrEnum
from functools import wraps
from typing import Any, TypeVar

from celery import Celery
from celery.signals import after_task_publish
from flask import Flask

from vitrin.core.database import db, run_after_commit
from vitrin.core.redis_client import get_redis
from vitrin.core.settings import Settings

TaskFunction = TypeVar("TaskFunction", bound=Callable[..., None])

MAX_QUEUE_LENGTH = 2000

celery = Celery("vitrin")


class Queue(StrEnum):
    # Separate queues keep a backlog of exports, metric pulls or posts from delaying a dispatch.
    DISPATCH = "dispatch"
    PUBLISHING = "publishing"
    BACKGROUND = "background"


def configure_celery(app: Flask, settings: Settings) -> None:
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:"},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=Queue.BACKGROUND.value,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )


def register_task(
    name: str, *, interval: timedelta | None = None, queue: Queue = Queue.BACKGROUND
) -> Callable[[TaskFunction], TaskFunction]:
    """Register a task that runs in an app context and commits on return.

    With `interval`, beat sends it to `queue` periodically. The function is returned unchanged.
    """

    def decorate_function(function: TaskFunction) -> TaskFunction:
        @wraps(function)
        def run_task(*args: Any) -> None:
            with celery.conf.flask_app.app_context():
                function(*args)
                db.session.commit()

        celery.task(name=name)(run_task)
        if interval is not None:
            # A worker discards an expired message instead of repeating the task.
            options = {"queue": queue.value, "expires": max(interval.total_seconds(), 10)}
            celery.conf.beat_schedule[name] = {
                "task": name,
                "schedule": interval,
                "options": options,
            }
        return function

    return decorate_function


def enqueue_after_commit(name: str, *args: object, queue: Queue = Queue.BACKGROUND) -> None:
    """Send the task `name` after the commit. Celery's JSON preserves UUID, date and Decimal."""
    run_after_commit(lambda: celery.send_task(name, args=args, queue=queue.value))


@after_task_publish.connect
def trim_queue(routing_key: str, **_: object) -> None:
    """Drop the oldest messages of a queue that no worker drains. Redis keeps even expired ones.

    A queue is a Redis list with its newest message first. A dispatcher sends dropped work again.
    """
    key = celery.conf.broker_transport_options["global_keyprefix"] + routing_key
    get_redis(celery.conf.broker_url).ltrim(key, 0, MAX_QUEUE_LENGTH - 1)
