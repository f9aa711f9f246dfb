from typing import Any

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from spectree import SecurityScheme, SecuritySchemeData, SpecTree
from spectree.model_adapter.pydantic_adapter import PydanticModelAdapter
from spectree.models import SecureType

from vitrin.core.errors import ErrorResponse, FieldError, ValidationFailedError

# Pydantic error type -> (field error code, key of the violated limit in the error's context).
FIELD_ERROR_BY_TYPE = {
    "missing": ("required", None),
    "string_too_short": ("too_short", "min_length"),
    "string_too_long": ("too_long", "max_length"),
    "too_short": ("too_few", "min_length"),
    "too_long": ("too_many", "max_length"),
    "greater_than_equal": ("too_small", "ge"),
    "less_than_equal": ("too_large", "le"),
}


class InputOmittingAdapter(PydanticModelAdapter):
    def validation_errors(self, err: ValidationError) -> Any:
        # The default includes the input, and an uploaded file is not serializable.
        return err.errors(include_context=False, include_input=False)


def convert_to_field_error(details: ErrorDetails) -> FieldError:
    # A validator names its own code by raising PydanticCustomError("invalid_<subject>", ...).
    default_code = details["type"] if details["type"].startswith("invalid_") else "invalid"
    code, limit_key = FIELD_ERROR_BY_TYPE.get(details["type"], (default_code, None))
    field = ".".join(str(part) for part in details["loc"])
    if limit_key is None:
        return FieldError(field=field, code=code)
    limit = str(details["ctx"][limit_key])
    if (code, limit) == ("too_short", "1"):
        return FieldError(field=field, code="required")
    return FieldError(field=field, code=code, params={"limit": limit})


def raise_validation_error(_request: Any, _response: Any, error: Exception | None, *_: Any) -> None:
    if isinstance(error, ValidationError):
        raise ValidationFailedError(*map(convert_to_field_error, error.errors()))


openapi = SpecTree(
    "flask",
    title="Vitrin API",
    version="1",
    mode="strict",
    annotations=True,
    before=raise_validation_error,
    model_adapter=InputOmittingAdapter(),  # type: ignore[arg-type]
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[
        SecurityScheme(
            name="bearer", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
)
