import structlog
from flask import Flask, Response, jsonify
from sqlalchemy.exc import DataError, OperationalError
from werkzeug.exceptions import HTTPException

from vitrin.core.errors import ApiError, ErrorResponse

logger = structlog.get_logger()

CODE_BY_HTTP_STATUS = {404: "not_found", 413: "payload_too_large", 429: "rate_limited"}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(DataError, handle_unusable_value)
    app.register_error_handler(UnicodeEncodeError, handle_unusable_value)
    app.register_error_handler(RecursionError, handle_unusable_value)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)


def build_response(body: ErrorResponse, status_code: int) -> Response:
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    return build_response(error.response, error.status_code)


def handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    code = CODE_BY_HTTP_STATUS.get(status_code, "invalid_request")
    response = build_response(ErrorResponse(code=code), status_code)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_unusable_value(error: Exception) -> Response:
    """NUL characters, lone surrogates, out-of-range numbers and JSON that nests too deeply."""
    logger.warning("unusable_value", error_type=type(error).__name__)
    return build_response(ErrorResponse(code="invalid_request"), 422)


def handle_database_outage(error: OperationalError) -> Response:
    logger.error("database_unavailable", exc_info=error)
    return build_response(ErrorResponse(code="service_unavailable"), 503)


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("unhandled_exception", exc_info=error)
    return build_response(ErrorResponse(code="internal_error"), 500)
