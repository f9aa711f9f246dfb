import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

from vitrin.core.settings import Settings

logger = structlog.get_logger()


def configure_logging(app: Flask, settings: Settings) -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(settings.log_level),
    )
    app.before_request(bind_request_id)
    app.after_request(log_request)


def bind_request_id() -> None:
    g.request_start = time.perf_counter()
    structlog.contextvars.clear_contextvars()
    structlog.contextvars.bind_contextvars(request_id=uuid4().hex)


def log_request(response: Response) -> Response:
    # The route pattern is logged because a URL can contain a login code or a signature.
    logger.info(
        "request",
        method=request.method,
        route=str(request.url_rule),
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start) * 1000, 1),
    )
    return response
