from enum import StrEnum
from typing import Any


class MetaErrorKind(StrEnum):
    TOKEN_EXPIRED = "token_expired"
    TOKEN_REVOKED = "token_revoked"
    PERMISSION = "permission"
    RATE_LIMIT = "rate_limit"
    # A read can be repeated. A write may have taken effect and must be reconciled first.
    UNCERTAIN = "uncertain"
    REFUSED = "refused"


TOKEN_ERROR_KINDS = {MetaErrorKind.TOKEN_EXPIRED, MetaErrorKind.TOKEN_REVOKED}
RATE_LIMIT_CODES = {4, 17, 32, 341, 613, *range(80000, 80015)}
PERMISSION_CODES = {3, 10, *range(200, 300)}
# Unknown error, service outage and duplicate post.
UNCERTAIN_CODES = {1, 2, 506}
# Meta has returned each of these for a post that was live.
UNCERTAIN_SUBCODES = {2207051, 2207032, 2207053, 2207020, 2207006, 2207001, 1366051}
EXPIRED_TOKEN_SUBCODE = 463


class MetaError(Exception):
    def __init__(
        self,
        kind: MetaErrorKind,
        message: str,
        *,
        code: int | None = None,
        subcode: int | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.kind = kind
        self.message = message
        self.code = code
        self.subcode = subcode
        self.retry_after_seconds = retry_after_seconds
        # The token of the failed call, where the transport knows it.
        self.access_token: str | None = None


def classify_error(error: dict[str, Any], status_code: int) -> MetaErrorKind:
    code, subcode = error.get("code"), error.get("error_subcode")
    if subcode in UNCERTAIN_SUBCODES:
        return MetaErrorKind.UNCERTAIN
    if code in (102, 190):
        is_expired = subcode == EXPIRED_TOKEN_SUBCODE
        return MetaErrorKind.TOKEN_EXPIRED if is_expired else MetaErrorKind.TOKEN_REVOKED
    if code in RATE_LIMIT_CODES:
        return MetaErrorKind.RATE_LIMIT
    if code in UNCERTAIN_CODES or error.get("is_transient") or status_code >= 500:
        return MetaErrorKind.UNCERTAIN
    if code in PERMISSION_CODES or (code, subcode) == (100, 33):
        return MetaErrorKind.PERMISSION
    return MetaErrorKind.REFUSED


def parse_error(
    error: dict[str, Any], status_code: int, retry_after_seconds: int | None = None
) -> MetaError:
    return MetaError(
        classify_error(error, status_code),
        error.get("error_user_msg") or error.get("message") or f"HTTP {status_code}",
        code=error.get("code"),
        subcode=error.get("error_subcode"),
        retry_after_seconds=retry_after_seconds,
    )
