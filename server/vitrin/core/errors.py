from pydantic import Field

from vitrin.core.schemas import Params, Schema


class FieldError(Schema):
    # Dotted camelCase path in the request, such as "caption" or "mediaIds.2".
    field: str
    code: str
    params: Params = Field(default_factory=dict)


class ErrorResponse(Schema):
    code: str
    params: Params = Field(default_factory=dict)
    field_errors: list[FieldError] = Field(default_factory=list)


class ApiError(Exception):
    """A refusal with a stable `code`, which the app translates with `params`."""

    status_code = 500
    default_code = "internal_error"

    def __init__(self, code: str | None = None, params: Params | None = None) -> None:
        self.response = ErrorResponse(code=code or self.default_code, params=params or {})
        super().__init__(self.response.code)


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    default_code = "validation_failed"

    def __init__(self, *field_errors: FieldError) -> None:
        super().__init__()
        self.response.field_errors = list(field_errors)


class InvalidFileError(ValidationFailedError):
    def __init__(self, code: str, params: Params | None = None) -> None:
        super().__init__(FieldError(field="file", code=code, params=params or {}))


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "service_unavailable"


def check_version(current_version: int, expected_version: int) -> None:
    if current_version != expected_version:
        raise ConflictError("stale_version", {"currentVersion": current_version})
