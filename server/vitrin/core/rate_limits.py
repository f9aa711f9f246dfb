from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from vitrin.core.settings import Settings

limiter = Limiter(get_remote_address)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"key_prefix": f"{settings.redis_prefix}:limits"},
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_HEADERS_ENABLED=True,
    )
    limiter.init_app(app)
