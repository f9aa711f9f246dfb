from contextlib import suppress

from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.redis_client import get_redis
from vitrin.core.schemas import Schema
from vitrin.core.settings import get_settings

MAX_DISPATCH_AGE_SECONDS = 30


class Health(Schema):
    healthy: bool
    database: bool
    redis: bool
    # Seconds since beat and a worker last completed a dispatch. Null if none is recorded.
    dispatch_age_seconds: float | None


def get_dispatch_key() -> str:
    return f"{get_settings().redis_prefix}:last-dispatch"


def record_dispatch() -> None:
    with suppress(RedisError):
        get_redis(get_settings().redis_url).set(get_dispatch_key(), get_current_time().timestamp())


def is_database_reachable() -> bool:
    try:
        db.session.execute(select(1))
    except OperationalError:
        db.session.rollback()
        return False
    return True


def check_health() -> Health:
    database = is_database_reachable()
    try:
        timestamp = get_redis(get_settings().redis_url).get(get_dispatch_key())
    except RedisError:
        return Health(healthy=False, database=database, redis=False, dispatch_age_seconds=None)
    age = (
        get_current_time().timestamp() - float(timestamp) if isinstance(timestamp, bytes) else None
    )
    is_dispatching = age is not None and age <= MAX_DISPATCH_AGE_SECONDS
    return Health(
        healthy=database and is_dispatching, database=database, redis=True, dispatch_age_seconds=age
    )
