from datetime import timedelta

import pytest
from sqlalchemy import create_engine

from dev.ports import find_free_port
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.settings import get_settings


def test_recent_dispatch_is_healthy(anonymous_client, run_tasks):
    run_tasks("publishing.dispatch")

    assert anonymous_client.get("/health").json["healthy"] is True


def test_stalled_dispatch_is_reported_with_its_age(anonymous_client, run_tasks, time_machine):
    run_tasks("publishing.dispatch")
    time_machine.move_to(get_current_time() + timedelta(minutes=5))

    health = anonymous_client.get("/health").json

    assert (health["healthy"], health["dispatchAgeSeconds"]) == (False, pytest.approx(300, abs=10))


def test_unreachable_redis_is_reported(anonymous_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(get_settings(), "redis_url", f"redis://127.0.0.1:{find_free_port()}")
        health = anonymous_client.get("/health").json

    assert health == {
        "healthy": False,
        "database": True,
        "redis": False,
        "dispatchAgeSeconds": None,
    }


def test_unreachable_database_is_reported(anonymous_client, run_tasks, monkeypatch):
    run_tasks("publishing.dispatch")
    engine = create_engine(f"postgresql+psycopg://127.0.0.1:{find_free_port()}/vitrin")

    with monkeypatch.context() as patch:
        patch.setitem(db.engines, None, engine)
        health = anonymous_client.get("/health").json

    assert (health["healthy"], health["database"], health["redis"]) == (False, False, True)
