from functools import cache

from redis import Redis

TIMEOUT_SECONDS = 2


@cache
def get_redis(url: str) -> Redis:
    return Redis.from_url(
        url, socket_timeout=TIMEOUT_SECONDS, socket_connect_timeout=TIMEOUT_SECONDS
    )
