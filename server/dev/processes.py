"""Starts the server's processes as production does, configured through the environment."""

import json
import os
import signal
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import IO, Self

import psutil
import requests
from pydantic import SecretStr

from dev.ports import get_port
from dev.settings import SERVER_DIRECTORY
from vitrin.core.jobs import Queue
from vitrin.core.settings import Settings

STARTUP_TIMEOUT_SECONDS = 120
SHUTDOWN_TIMEOUT_SECONDS = 8
GUNICORN = (
    sys.executable,
    "-m",
    "gunicorn",
    "--log-level=warning",
    "--graceful-timeout=2",
    "--keep-alive=75",
)
CELERY = (sys.executable, "-m", "celery", "--quiet")
WORKER_MODULE = "vitrin.worker"


def build_environment(settings: Settings) -> dict[str, str]:
    def encode_value(value: object) -> str:
        if isinstance(value, SecretStr):
            return value.get_secret_value()
        return json.dumps(value) if isinstance(value, list) else str(value)

    return {name.upper(): encode_value(value) for name, value in settings if value is not None}


def wait_until(
    condition: Callable[[], object],
    description: str,
    timeout_seconds: float = STARTUP_TIMEOUT_SECONDS,
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting for {description}")
        time.sleep(0.2)


def wait_until_serving(url: str) -> None:
    def is_serving() -> bool:
        with suppress(requests.RequestException):
            requests.get(url, timeout=5)
            return True
        return False

    wait_until(is_serving, url)


class ProcessGroup:
    """Child processes that stop together when the context exits, also on SIGINT and SIGTERM."""

    def __init__(self, settings: Settings, output: IO[bytes] | None = None) -> None:
        self.settings = settings
        self.output = output
        self.processes: list[subprocess.Popen[bytes]] = []

    def __enter__(self) -> Self:
        self.settings.media_root.mkdir(parents=True, exist_ok=True)
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        return self

    def __exit__(self, *_: object) -> None:
        # npm forwards a second signal, which must not interrupt the shutdown.
        previous_handlers = {
            number: signal.signal(number, signal.SIG_IGN)
            for number in (signal.SIGINT, signal.SIGTERM)
        }
        running = [psutil.Process(child.pid) for child in self.processes if child.poll() is None]
        descendants = [child for process in running for child in process.children(recursive=True)]
        for process in running:
            process.terminate()
        psutil.wait_procs(running, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        for process in running + descendants:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        for number, handler in previous_handlers.items():
            signal.signal(number, handler)

    def start_process(
        self,
        command: Sequence[str],
        directory: Path = SERVER_DIRECTORY,
        environment: Mapping[str, str] | None = None,
        *,
        is_quiet: bool = False,
    ) -> subprocess.Popen[bytes]:
        process = subprocess.Popen(
            command,
            cwd=directory,
            env={
                **os.environ,
                **build_environment(self.settings),
                "C_FORCE_ROOT": "1",
                # Container images often disable the bytecode cache, which triples start-up time.
                "PYTHONDONTWRITEBYTECODE": "",
                "PYTHONPYCACHEPREFIX": str(SERVER_DIRECTORY / "var" / "bytecode"),
                **(environment or {}),
            },
            stdin=subprocess.DEVNULL,
            stdout=subprocess.DEVNULL if is_quiet else self.output,
            stderr=self.output,
        )
        self.processes.append(process)
        return process

    def start_stand_ins(self, host: str = "127.0.0.1") -> subprocess.Popen[bytes]:
        port = get_port(self.settings.meta_graph_url)
        return self.start_process(
            [
                *GUNICORN,
                f"--bind={host}:{port}",
                "--threads=256",
                # Meta's upload host takes a header named file_url.
                "--header-map=dangerous",
                "dev.stand_ins:create_stand_ins()",
            ]
        )

    def start_api(self, port: int, host: str = "127.0.0.1") -> subprocess.Popen[bytes]:
        return self.start_process(
            [
                *GUNICORN,
                f"--bind={host}:{port}",
                "--worker-class=gevent",
                "dev.api:create_dev_api()",
            ]
        )

    def start_worker(
        self,
        queues: Sequence[Queue] = tuple(Queue),
        thread_count: int = 16,
        module: str = WORKER_MODULE,
    ) -> subprocess.Popen[bytes]:
        return self.start_process(
            [
                *CELERY,
                f"--app={module}",
                "worker",
                "--pool=threads",
                f"--concurrency={thread_count}",
                f"--queues={','.join(queues)}",
            ]
        )

    def start_beat(self) -> subprocess.Popen[bytes]:
        schedule_path = self.settings.media_root / "beat-schedule"
        return self.start_process(
            [*CELERY, f"--app={WORKER_MODULE}", "beat", f"--schedule={schedule_path}"]
        )

    def wait_for_first_exit(self) -> None:
        with suppress(KeyboardInterrupt):
            while all(process.poll() is None for process in self.processes):
                time.sleep(0.5)
