"""Worker entry point: the product, with a broker that delivers some messages again."""

import random
from typing import Any

from celery.signals import task_prerun

from vitrin.worker import celery

DUPLICATE_PROBABILITY = 0.25


@task_prerun.connect
def duplicate_message(task: Any, args: list[object], **_: object) -> None:
    if random.random() < DUPLICATE_PROBABILITY:
        celery.send_task(task.name, args=args, queue=task.request.delivery_info["routing_key"])
