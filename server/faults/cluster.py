"""Two API processes, two workers and beat, on a PostgreSQL and a Redis of their own."""

import subprocess
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from itertools import count
from typing import IO, Any

import psutil
import requests
from redis import Redis

from dev.fake_meta.client import FakeMetaClient
from dev.ports import find_free_port, get_port
from dev.processes import ProcessGroup, wait_until, wait_until_serving
from dev.settings import SERVER_DIRECTORY
from dev.temporary_settings import create_temporary_settings
from faults.services import PostgresServer, start_postgres, start_redis
from vitrin.app import create_app

WORKER_COUNT = 2
WORKER_THREAD_COUNT = 24
# Leases and the wait before reconciliation are multiples of this timeout.
META_TIMEOUT_SECONDS = 2
REQUEST_TIMEOUT_SECONDS = 30
LOG_DIRECTORY = SERVER_DIRECTORY / "var"


@dataclass
class Cluster:
    group: ProcessGroup
    postgres: PostgresServer
    meta: FakeMetaClient
    api_urls: list[str]
    worker_module: str
    workers: list[subprocess.Popen[bytes]] = field(default_factory=list)
    kill_count: int = 0
    request_counter: Iterator[int] = field(default_factory=count)

    def start_worker(self) -> None:
        worker = self.group.start_worker(
            thread_count=WORKER_THREAD_COUNT, module=self.worker_module
        )
        self.workers.append(worker)

    def kill_worker(self) -> None:
        """Send SIGKILL to the oldest worker and replace it, unless it is still starting."""
        if not psutil.Process(self.workers[0].pid).net_connections():
            return
        self.kill_count += 1
        worker = self.workers.pop(0)
        worker.kill()
        worker.wait()
        self.start_worker()

    def flush_redis(self) -> None:
        with Redis.from_url(self.group.settings.redis_url) as redis:
            redis.flushall()

    def restart_postgres(self) -> None:
        self.postgres.crash_server()
        self.postgres.start_server()

    def post_request(self, token: str, path: str, body: dict[str, Any]) -> requests.Response:
        """Alternate between the API processes, as a load balancer does."""
        api_url = self.api_urls[next(self.request_counter) % len(self.api_urls)]
        headers = {"Authorization": f"Bearer {token}"}
        return requests.post(
            api_url + path, json=body, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
        )

    def is_healthy(self) -> bool:
        with suppress(requests.RequestException):
            return all(
                requests.get(f"{url}/health", timeout=REQUEST_TIMEOUT_SECONDS).json()["healthy"]
                for url in self.api_urls
            )
        return False


def open_log(worker_module: str) -> IO[bytes]:
    LOG_DIRECTORY.mkdir(exist_ok=True)
    return (LOG_DIRECTORY / f"{worker_module}.log").open("wb")


@contextmanager
def start_cluster(worker_module: str) -> Iterator[Cluster]:
    """Yield inside an app context. The processes write to server/var/<worker_module>.log."""
    with (
        start_postgres() as postgres,
        start_redis() as redis_url,
        create_temporary_settings(
            postgres.url, redis_url=redis_url, meta_timeout_seconds=META_TIMEOUT_SECONDS
        ) as settings,
        open_log(worker_module) as log,
        ProcessGroup(settings, log) as group,
        create_app(settings).app_context(),
    ):
        api_urls = [settings.public_url, f"http://127.0.0.1:{find_free_port()}"]
        meta = FakeMetaClient(settings.meta_graph_url)
        cluster = Cluster(group, postgres, meta, api_urls, worker_module)
        group.start_stand_ins()
        for api_url in api_urls:
            group.start_api(get_port(api_url))
        for _ in range(WORKER_COUNT):
            cluster.start_worker()
        group.start_beat()
        wait_until_serving(settings.meta_graph_url)
        wait_until(cluster.is_healthy, "both API processes to report a dispatch")
        yield cluster
