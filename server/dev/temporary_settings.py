from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory
from typing import Any
from uuid import uuid4

from redis import Redis

from dev.databases import create_temporary_database, migrate_database
from dev.ports import find_free_port
from dev.settings import DATABASE_URL, build_dev_settings
from vitrin.core.settings import Settings


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_prefix}:*", count=1000):
            redis.delete(key)


@contextmanager
def create_temporary_settings(
    server_url: str = DATABASE_URL, **overrides: Any
) -> Iterator[Settings]:
    """Yield settings with a migrated database, Redis prefix, media root and ports of their own."""
    meta_url = f"http://127.0.0.1:{find_free_port()}"
    with create_temporary_database(server_url) as database_url, TemporaryDirectory() as media_root:
        migrate_database(database_url)
        values = {
            "database_url": database_url,
            "redis_prefix": f"vitrin-test-{uuid4().hex}",
            "public_url": f"http://127.0.0.1:{find_free_port()}",
            "media_root": media_root,
            "mail_port": find_free_port(),
            "meta_graph_url": meta_url,
            "meta_login_url": meta_url,
        }
        settings = build_dev_settings(**values | overrides)
        try:
            yield settings
        finally:
            delete_redis_keys(settings)
