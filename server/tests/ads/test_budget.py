from datetime import date, timedelta
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from vitrin.ads.budget import calculate_total_budget, list_months
from vitrin.meta.money import from_minor_units, to_minor_units

amounts = st.decimals(min_value=50, max_value=10**6, places=2)


@given(amounts, st.dates(date(2024, 1, 1), date(2032, 1, 1)), st.integers(0, 89))
def test_total_is_the_sum_of_each_inclusive_day(daily_budget, start_date, offset):
    total = calculate_total_budget(daily_budget, start_date, start_date + timedelta(days=offset))

    assert total == sum([daily_budget] * (offset + 1))


def test_total_rounds_half_up():
    day = date(2027, 1, 1)

    assert calculate_total_budget(Decimal("50.005"), day, day) == Decimal("50.01")


def test_reversed_dates_are_refused():
    with pytest.raises(ValueError, match="end_date"):
        calculate_total_budget(Decimal(50), date(2027, 1, 2), date(2027, 1, 1))


def test_months_cross_a_year_end():
    months = list_months(date(2026, 12, 31), date(2027, 2, 1))

    assert months == [date(2026, 12, 1), date(2027, 1, 1), date(2027, 2, 1)]


@pytest.mark.parametrize(
    ("amount", "currency", "expected"), [("1250.50", "TRY", 125050), ("5000", "JPY", 5000)]
)
def test_minor_units_follow_the_currency(amount, currency, expected):
    assert to_minor_units(Decimal(amount), currency) == expected


@given(amounts)
def test_minor_units_round_trip(amount):
    assert from_minor_units(to_minor_units(amount, "TRY"), "TRY") == amount
