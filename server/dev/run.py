"""`npm run dev`: prepares the database and runs the server, the stand-ins and Metro."""

import os
import socket
from contextlib import suppress

import psutil
import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url, select

from dev.databases import create_database, migrate_database
from dev.processes import ProcessGroup, wait_until_serving
from dev.seed.demo import seed_demo
from dev.settings import DATABASE_URL, REDIS_URL, SERVER_DIRECTORY, build_dev_settings
from vitrin.app import create_app
from vitrin.core.database import db
from vitrin.core.settings import Settings
from vitrin.organizations.models import Organization

API_PORT = 8000
META_PORT = 8001
METRO_PORT = 8081
PREVIEW_PORT = 8082
EXPO = str(SERVER_DIRECTORY.parent / "node_modules" / ".bin" / "expo")

SUMMARY = """
Vitrin is running. Ctrl-C stops it.

  Browser preview    http://localhost:{preview_port}
  Metro, for phones  http://{host}:{metro_port}
  API                http://{host}:{api_port}
  Fake Meta          http://{host}:{meta_port}

  Dealer             kadikoy@example.com
  HQ manager         manager@example.com
  HQ admin           admin@example.com

Sign-in codes are printed here.
"""


def find_network_address() -> str:
    """Return this computer's address on the local network, at which a phone reaches it."""
    addresses = (
        entry.address
        for entries in psutil.net_if_addrs().values()
        for entry in entries
        if entry.family == socket.AF_INET and not entry.address.startswith(("127.", "169.254."))
    )
    return next(addresses, "127.0.0.1")


def prepare_services() -> None:
    try:
        Redis.from_url(REDIS_URL, socket_connect_timeout=3).ping()
    except RedisError:
        raise SystemExit(
            f"Redis is unreachable at {make_url(REDIS_URL)}. Start it or set REDIS_URL."
        ) from None
    url = make_url(DATABASE_URL)
    try:
        # A role without CREATEDB can still use a database that exists.
        with suppress(psycopg.errors.DuplicateDatabase, psycopg.errors.InsufficientPrivilege):
            create_database(url.database or "")
    except psycopg.OperationalError:
        raise SystemExit(
            f"PostgreSQL is unreachable at {url}. Start it or set DATABASE_URL."
        ) from None
    migrate_database(DATABASE_URL)


def seed_if_empty(settings: Settings) -> None:
    with create_app(settings).app_context():
        if db.session.scalar(select(Organization.id).limit(1)) is None:
            print("Seeding the empty database...", flush=True)
            seed_demo()


def run_development() -> None:
    prepare_services()
    host = os.environ.get("DEV_HOST") or find_network_address()
    bind_host = host if host == "127.0.0.1" else "0.0.0.0"
    settings = build_dev_settings(
        public_url=f"http://{host}:{API_PORT}",
        meta_graph_url=f"http://127.0.0.1:{META_PORT}",
        meta_login_url=f"http://{host}:{META_PORT}",
        log_level="WARNING",
        passkey_origin=f"http://localhost:{PREVIEW_PORT}",
    )
    with ProcessGroup(settings) as group:
        group.start_stand_ins(bind_host)
        group.start_api(API_PORT, bind_host)
        wait_until_serving(settings.meta_graph_url)
        seed_if_empty(settings)
        group.start_worker()
        group.start_beat()
        environment = {"EXPO_PUBLIC_API_URL": settings.public_url, "BROWSER": "none"}
        root = SERVER_DIRECTORY.parent
        group.start_process(
            [EXPO, "start", "--dev-client", f"--port={METRO_PORT}"], root, environment
        )
        group.start_process(
            [EXPO, "start", "--web", f"--port={PREVIEW_PORT}"],
            root / "dev",
            environment,
            is_quiet=True,
        )
        for port in (API_PORT, METRO_PORT, PREVIEW_PORT):
            wait_until_serving(f"http://localhost:{port}/status")
        ports = {"api_port": API_PORT, "meta_port": META_PORT, "metro_port": METRO_PORT}
        print(SUMMARY.format(host=host, preview_port=PREVIEW_PORT, **ports), flush=True)
        group.wait_for_first_exit()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        run_development()
