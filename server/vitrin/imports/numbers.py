"""Reads numbers that were typed or formatted in Turkish or in English."""

import re
from decimal import Decimal
from functools import cache

from babel.numbers import get_currency_symbol

from vitrin.imports.errors import InvalidCellError

AMBIGUOUS_PATTERN = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
UNGROUPED_PATTERN = re.compile(r"(?P<whole>[0-9]+)(?:[.,](?P<fraction>[0-9]+))?")
GROUPED_PATTERN = re.compile(
    r"(?P<whole>[1-9][0-9]{0,2}(?P<separator>[., '’])[0-9]{3}(?:(?P=separator)[0-9]{3})*)"
    r"(?:(?!(?P=separator))[.,](?P<fraction>[0-9]+))?"
)
AMOUNT_PATTERN = re.compile(
    r"(?P<sign>[-−]?)(?P<prefix>[^0-9.,−-]*)(?P<number>[-−]?[0-9., '’]*[0-9])(?P<suffix>[^0-9]*)"
)
COORDINATE_PATTERN = re.compile(r"([-−+]?[0-9]+(?:[.,][0-9]+)?) ?°?")


@cache
def list_currency_markers(currency: str) -> frozenset[str]:
    symbols = {get_currency_symbol(currency, locale) for locale in ("tr", "en")}
    markers = {currency, *symbols, *(["TL", "TL."] if currency == "TRY" else [])}
    return frozenset(marker.upper() for marker in markers)


def parse_amount(text: str, currency: str) -> Decimal:
    parts = AMOUNT_PATTERN.fullmatch(text)
    if parts is None:
        raise InvalidCellError("invalid_amount")
    marker = (parts["prefix"] + parts["suffix"]).strip().upper()
    if marker and marker not in list_currency_markers(currency):
        raise InvalidCellError("import_unknown_unit", {"currency": currency})
    digits = parts["number"].strip().lstrip("-−")
    # Beside a currency, three digits after a separator are thousands, never decimals.
    if not marker and AMBIGUOUS_PATTERN.fullmatch(digits):
        raise InvalidCellError("import_ambiguous_number", {"digits": re.sub("[.,]", "", digits)})
    number = GROUPED_PATTERN.fullmatch(digits) or UNGROUPED_PATTERN.fullmatch(digits)
    if number is None:
        raise InvalidCellError("invalid_amount")
    amount = Decimal(f"{re.sub('[^0-9]', '', number['whole'])}.{number['fraction'] or 0}")
    return -amount if re.search("[-−]", text) else amount


def parse_coordinate(text: str) -> float:
    """A coordinate is below 1,000, so either separator is the decimal one."""
    parts = COORDINATE_PATTERN.fullmatch(text)
    if parts is None:
        raise InvalidCellError("invalid_coordinate")
    return float(parts[1].replace(",", ".").replace("−", "-"))
