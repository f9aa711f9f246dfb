from datetime import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    InstanceOf,
    NaiveDatetime,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from werkzeug.datastructures import FileStorage

from vitrin.core.clock import to_local_time


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


# Values that the app interpolates into the translation of a code.
Params = dict[str, str | int]

Money = Annotated[
    Decimal,
    PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "examples": ["1250.50"]}),
]
MoneyInput = Annotated[Money, Field(ge=0, max_digits=11, decimal_places=2)]
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]
LocalTime = Annotated[
    NaiveDatetime, WithJsonSchema({"type": "string", "examples": ["2027-03-29T09:00:00"]})
]


class ZonedTime(Schema):
    """An instant with its wall-clock time, so that the app converts no timezones."""

    instant: datetime
    local_time: LocalTime
    timezone: str


def build_zoned_time(instant: datetime, timezone_name: str) -> ZonedTime:
    return ZonedTime(
        instant=instant, local_time=to_local_time(instant, timezone_name), timezone=timezone_name
    )


class VersionRequest(Schema):
    version: int = Field(ge=1, le=2**31 - 1)
