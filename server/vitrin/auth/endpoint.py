"""The decorator that authenticates, validates, documents and commits an API route."""

from collections.abc import Callable, Collection
from functools import wraps
from types import NoneType
from typing import Any, get_type_hints

import spectree
import structlog
from flask import g, request
from pydantic.alias_generators import to_camel

from vitrin.auth.models import AuthSession
from vitrin.auth.sessions import authenticate_token
from vitrin.core.database import db
from vitrin.core.errors import (
    ErrorResponse,
    FieldError,
    ForbiddenError,
    UnauthorizedError,
    ValidationFailedError,
)
from vitrin.core.openapi import openapi
from vitrin.core.resources import Resource
from vitrin.organizations.models import Role, User

View = Callable[..., Any]

ERROR_RESPONSES = {f"HTTP_{code}": ErrorResponse for code in (401, 403, 404, 409, 413, 429, 503)}


def endpoint(
    *resources: Resource,
    roles: Collection[Role] = tuple(Role),
    public: bool = False,
    max_body_bytes: int | None = None,
) -> Callable[[View], View]:
    """Declare an API operation that reads or changes `resources`.

    The view's name is the operation id. Its `query`, `json` and `form` annotations are the
    request schemas, and its return annotation is the 200 schema, or None for 204.
    """

    def decorate_view(view: View) -> View:
        response_schema = get_type_hints(view)["return"]
        success: dict[str, Any] = (
            {"HTTP_204": None} if response_schema is NoneType else {"HTTP_200": response_schema}
        )
        validated_view = openapi.validate(
            resp=spectree.Response(**success, **ERROR_RESPONSES),
            tags=[resource.value for resource in resources],
            security=None if public else {"bearer": []},
            operation_id=to_camel(view.__name__),
        )(wrap_in_transaction(view))

        @wraps(validated_view)
        def handle_request(**path_parameters: Any) -> Any:
            if not public:
                authenticate_request(roles)
            if max_body_bytes is not None:
                request.max_content_length = max_body_bytes
                # A large body can take minutes to arrive, and must not hold a connection.
                db.session.commit()
            return validated_view(**path_parameters)

        return handle_request

    return decorate_view


def wrap_in_transaction(view: View) -> View:
    @wraps(view)
    def run_and_commit(**arguments: Any) -> Any:
        # spectree passes None when the Content-Type does not match the declared body.
        if None in arguments.values():
            raise ValidationFailedError(FieldError(field="body", code="invalid"))
        result = view(**arguments)
        db.session.commit()
        return ("", 204) if result is None else result

    return run_and_commit


def authenticate_request(roles: Collection[Role] = tuple(Role)) -> User:
    """Check the bearer token. Routes that return a file call this instead of using `endpoint`."""
    if request.authorization is None or request.authorization.token is None:
        raise UnauthorizedError
    session = authenticate_token(request.authorization.token)
    if session.user.role not in roles:
        raise ForbiddenError
    g.auth_session = session
    structlog.contextvars.bind_contextvars(user_id=str(session.user_id))
    return session.user


def get_current_session() -> AuthSession:
    session: AuthSession = g.auth_session
    return session


def get_current_user() -> User:
    return get_current_session().user
