from decimal import Decimal

import pytest
from babel.numbers import format_currency, format_decimal
from hypothesis import given
from hypothesis import strategies as st

from vitrin.imports.errors import InvalidCellError
from vitrin.imports.numbers import parse_amount, parse_coordinate

amounts = st.decimals(min_value=0, max_value=999_999_999, places=2)
locales = st.sampled_from(["tr", "en"])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5.000,00 ₺", "5000"),
        ("₺5,000.00", "5000"),
        ("5.000 TL", "5000"),
        ("TRY 1250,5", "1250.5"),
        ("1.250.000", "1250000"),
        ("12 500,75", "12500.75"),
        ("-₺100", "-100"),
        ("0", "0"),
    ],
)
def test_amount_is_read(text, expected):
    assert parse_amount(text, "TRY") == Decimal(expected)


@pytest.mark.parametrize(
    ("text", "code"),
    [
        ("5.000", "import_ambiguous_number"),
        ("5,000", "import_ambiguous_number"),
        ("$5,000.00", "import_unknown_unit"),
        ("20 bin", "import_unknown_unit"),
        ("(500)", "import_unknown_unit"),
        ("1.25.000", "invalid_amount"),
        ("1.000.00", "invalid_amount"),
        ("1,5E+06", "invalid_amount"),
        ("5000-6000", "invalid_amount"),
    ],
)
def test_ambiguous_or_malformed_amount_is_refused(text, code):
    with pytest.raises(InvalidCellError, match=code):
        parse_amount(text, "TRY")


@given(amounts, locales)
def test_formatted_currency_reads_back(amount, locale):
    assert parse_amount(format_currency(amount, "TRY", locale=locale), "TRY") == amount


@given(amounts, locales)
def test_formatted_number_is_never_misread(amount, locale):
    text = format_decimal(amount, locale=locale)

    if 1000 <= amount < 1_000_000 and amount % 1 == 0:
        with pytest.raises(InvalidCellError, match="import_ambiguous_number"):
            parse_amount(text, "TRY")
    else:
        assert parse_amount(text, "TRY") == amount


@pytest.mark.parametrize(("text", "expected"), [("40,990", 40.99), ("-3.703°", -3.703)])
def test_coordinate_accepts_either_separator(text, expected):
    assert parse_coordinate(text) == expected
