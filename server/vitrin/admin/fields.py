"""The input rules that the admin forms, the import and the CLI share."""

import re
import unicodedata
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from vitrin.core.schemas import Email, MoneyInput, Name, Schema
from vitrin.core.urls import add_default_scheme, normalize_url
from vitrin.organizations.models import Language, Sector

PHONE_PATTERN = re.compile(r"\(?\+?([ ()./-]*[0-9]){7,15}")
TIMEZONE_PATTERN = re.compile(r"UTC|(?!Etc/)\w+/.+")


@cache
def get_timezone_names() -> frozenset[str]:
    return frozenset(filter(TIMEZONE_PATTERN.fullmatch, available_timezones()))


def normalize_spacing(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).split())


def validate_name(name: str) -> str:
    if not any(character.isalnum() for character in name):
        raise PydanticCustomError("invalid_name", "name must contain a letter or a digit")
    return normalize_spacing(name)


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise PydanticCustomError("invalid_timezone", "timezone must be an IANA timezone name")
    return name


def validate_currency(code: str) -> str:
    if not is_currency(code):
        raise PydanticCustomError("invalid_currency", "currency must be an ISO 4217 code")
    return code


def validate_phone(phone: str) -> str:
    if not PHONE_PATTERN.fullmatch(phone):
        raise PydanticCustomError("invalid_phone", "phone must contain 7 to 15 digits")
    return phone


def validate_website(address: str) -> str:
    if normalize_url(address) is None or re.search(r"\s", address):
        raise PydanticCustomError("invalid_website", "website must be an HTTP or HTTPS URL")
    return add_default_scheme(address)


RecordName = Annotated[Name, AfterValidator(validate_name)]
Timezone = Annotated[str, Field(max_length=64), AfterValidator(validate_timezone)]
Currency = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, max_length=3),
    AfterValidator(validate_currency),
]
Phone = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=30), AfterValidator(validate_phone)
]
Website = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=300), AfterValidator(validate_website)
]


class DealerFields(Schema):
    name: RecordName
    sector: Sector
    latitude: float = Field(ge=-90, le=90, allow_inf_nan=False)
    longitude: float = Field(ge=-180, le=180, allow_inf_nan=False)
    timezone: Timezone
    requires_approval: bool
    monthly_ad_cap: MoneyInput
    city: RecordName | None
    phone: Phone | None
    website: Website | None


class RegionFields(Schema):
    name: RecordName


class UserFields(Schema):
    name: RecordName
    language: Language


class NewUserFields(UserFields):
    email: Email
