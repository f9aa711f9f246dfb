"""Converts one cell to the value of its column, then validates it with the form's rules."""

from collections.abc import Mapping
from datetime import date, time, timedelta
from decimal import Decimal
from functools import cache
from typing import Any

import regex
from pydantic import ValidationError

from vitrin.admin.fields import get_timezone_names, normalize_spacing
from vitrin.core.openapi import convert_to_field_error
from vitrin.core.search import fold_text
from vitrin.imports.columns import COLUMNS, ImportColumn
from vitrin.imports.errors import InvalidCellError
from vitrin.imports.numbers import parse_amount, parse_coordinate
from vitrin.organizations.models import Language, Sector

# The zero-width joiner is part of emoji.
INVISIBLE_CHARACTERS = regex.compile(r"[[\p{Cc}\p{Cf}\p{Cs}]--[\s\u200d]]", regex.VERSION1)
# These mean "empty", except in NUMBER_COLUMNS: Excel's accounting format shows 0 as a dash.
PLACEHOLDERS = {"-", "–", "—", "N/A", "n/a", "NULL", "null"}
NUMBER_COLUMNS = (ImportColumn.LATITUDE, ImportColumn.LONGITUDE, ImportColumn.MONTHLY_AD_CAP)
# Excel's error values, such as #N/A, #REF! and #DEĞER!.
FORMULA_ERROR_PATTERN = regex.compile(r"#(N/A|YOK|[\p{Lu}/0]+[!?])")

# Keys are folded.
CHOICES: dict[ImportColumn, tuple[str, Mapping[str, object]]] = {
    ImportColumn.REQUIRES_APPROVAL: (
        "import_invalid_approval",
        dict.fromkeys(("yes", "y", "true", "1", "evet", "e", "dogru", "var"), True)
        | dict.fromkeys(("no", "n", "false", "0", "hayir", "h", "yanlis", "yok"), False),
    ),
    ImportColumn.SECTOR: (
        "import_invalid_sector",
        dict.fromkeys(("automotive", "otomotiv"), Sector.AUTOMOTIVE)
        | dict.fromkeys(("retail", "perakende"), Sector.RETAIL),
    ),
    ImportColumn.LANGUAGE: (
        "import_invalid_language",
        dict.fromkeys(("tr", "tr-tr", "turkish", "turkce"), Language.TURKISH)
        | dict.fromkeys(("en", "en-us", "en-gb", "english", "ingilizce"), Language.ENGLISH),
    ),
}
CODES_FOR_INVALID_VALUES = {
    ImportColumn.EMAIL: "invalid_email",
    ImportColumn.MONTHLY_AD_CAP: "invalid_amount",
}
VALIDATORS = {column: definition.build_validator() for column, definition in COLUMNS.items()}


def convert_to_text(cell: object) -> str:
    """Return the cell's text without invisible characters, or "" for an empty cell."""
    if cell is None:
        return ""
    if isinstance(cell, float):
        # Excel keeps 15 significant digits. The rest is binary rounding error.
        return f"{cell:.15g}"
    text = str(cell)
    return normalize_spacing(text if text.isprintable() else INVISIBLE_CHARACTERS.sub("", text))


def is_empty(column: ImportColumn, text: str) -> bool:
    return not text or (text in PLACEHOLDERS and column not in NUMBER_COLUMNS)


@cache
def build_timezone_lookup() -> dict[str, str]:
    """Map folded names and cities, such as "europe/istanbul" and "istanbul", to IANA names."""
    names = {fold_text(name).replace("_", " "): name for name in get_timezone_names()}
    return names | {"istanbul": "Europe/Istanbul", "turkiye": "Europe/Istanbul"}


def convert_cell(column: ImportColumn, cell: object, text: str, currency: str) -> object:
    if isinstance(cell, date | time | timedelta):
        # Turkish Excel turns a typed 29.03 into 29 March.
        raise InvalidCellError("import_date_cell")
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise InvalidCellError("import_formula_error")
    if column in CHOICES:
        error_code, choices = CHOICES[column]
        if fold_text(text) not in choices:
            raise InvalidCellError(error_code)
        return choices[fold_text(text)]
    if column in (ImportColumn.LATITUDE, ImportColumn.LONGITUDE):
        return float(text) if isinstance(cell, float) else parse_coordinate(text)
    if column == ImportColumn.MONTHLY_AD_CAP:
        return Decimal(text) if isinstance(cell, float) else parse_amount(text, currency)
    if column == ImportColumn.TIMEZONE:
        return build_timezone_lookup().get(fold_text(text).replace("_", " "), text)
    if column == ImportColumn.PHONE:
        # An apostrophe keeps Excel from reading +90… as a formula.
        return text.removeprefix("'")
    return text


def parse_cell(column: ImportColumn, cell: object, text: str, currency: str) -> Any:
    try:
        return VALIDATORS[column].validate_python(convert_cell(column, cell, text, currency))
    except ValidationError as error:
        details = convert_to_field_error(error.errors()[0])
        is_unspecific = details.code == "invalid"
        code = CODES_FOR_INVALID_VALUES.get(column, details.code) if is_unspecific else details.code
        raise InvalidCellError(code, details.params) from None
