"""The faults of a run, drawn from a seeded generator."""

import random
import time
from collections.abc import Callable

from dev.fake_meta.faults import Fault
from faults.cluster import META_TIMEOUT_SECONDS, Cluster

META_LATENCY_SECONDS = 0.15
SERVER_ERROR = {"code": 2, "message": "Service temporarily unavailable", "is_transient": True}
RATE_LIMIT_ERROR = {"code": 4, "message": "Application request limit reached"}
SPAM_ERROR = {"code": 4, "error_subcode": 2207051, "message": "Action is blocked"}
TIMEOUT_DELAY_SECONDS = META_TIMEOUT_SECONDS + 0.5

META_FAULTS = [
    Fault(probability=0.02, status_code=503, error=SERVER_ERROR),
    Fault(probability=0.02, error=RATE_LIMIT_ERROR),
    Fault(probability=0.01, delay_seconds=TIMEOUT_DELAY_SECONDS),
    Fault(probability=0.03, method="POST", after_effect=True, status_code=500, error=SERVER_ERROR),
    Fault(probability=0.02, method="POST", after_effect=True, delay_seconds=TIMEOUT_DELAY_SECONDS),
    Fault(probability=0.02, method="POST", after_effect=True, status_code=502),
    Fault(probability=0.05, edge="media_publish", after_effect=True, error=SPAM_ERROR),
]
SECONDS_PER_KILL = 10
SECONDS_PER_FLUSH = 8
SECONDS_PER_RESTART = 40


def inject_meta_faults(cluster: Cluster) -> None:
    cluster.meta.set_latency(META_LATENCY_SECONDS)
    for fault in META_FAULTS:
        cluster.meta.add_fault(fault.model_copy(update={"remaining_count": None}))


def inject_process_faults(
    cluster: Cluster, duration_seconds: float, generator: random.Random
) -> None:
    """Run each kind of fault once per interval, at a random time in the interval's second half."""
    intervals: list[tuple[Callable[[], None], float]] = [
        (cluster.kill_worker, SECONDS_PER_KILL),
        (cluster.flush_redis, SECONDS_PER_FLUSH),
        (cluster.restart_postgres, min(SECONDS_PER_RESTART, duration_seconds)),
    ]
    schedule = [
        ((index + generator.uniform(0.5, 1)) * interval, inject_fault)
        for inject_fault, interval in intervals
        for index in range(int(duration_seconds // interval))
    ]
    start = time.monotonic()
    for offset_seconds, inject_fault in sorted(schedule, key=lambda entry: entry[0]):
        time.sleep(max(start + offset_seconds - time.monotonic(), 0))
        inject_fault()
