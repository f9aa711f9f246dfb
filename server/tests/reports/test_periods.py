from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from vitrin.reports.engagement import calculate_engagement_rate
from vitrin.reports.periods import (
    Bucket,
    Period,
    RangePreset,
    ends_within_bucket,
    get_previous_period,
    resolve_preset,
    split_period,
)

periods = st.builds(
    lambda start_date, length: Period(start_date, start_date + timedelta(days=length)),
    st.dates(date(2023, 1, 1), date(2029, 1, 1)),
    st.integers(0, 729),
)


@pytest.mark.parametrize(
    ("engagements", "reach", "expected"),
    [
        (47, 1000, Decimal("4.7")),
        (1, 400, Decimal("0.3")),
        (0, 5, 0),
        (3, 0, None),
        (None, 5, None),
    ],
)
def test_engagement_rate_rounds_half_up_and_needs_reach(engagements, reach, expected):
    assert calculate_engagement_rate(engagements, reach) == expected


@given(periods, st.sampled_from(Bucket))
def test_buckets_cover_each_day_once(period, bucket):
    parts = split_period(period, bucket)

    assert (parts[0].start_date, parts[-1].end_date) == (period.start_date, period.end_date)
    assert all((after.start_date - before.end_date).days == 1 for before, after in pairwise(parts))


@given(periods)
def test_previous_period_precedes_the_period_and_has_its_length(period):
    previous = get_previous_period(period)

    assert previous.end_date < period.start_date
    assert abs(previous.day_count - period.day_count) <= 5


def test_twelve_months_compare_with_the_same_dates_a_year_earlier():
    period = resolve_preset(RangePreset.LAST_12_MONTHS, date(2027, 1, 12))

    assert get_previous_period(period) == Period(date(2025, 2, 1), date(2026, 1, 12))


def test_half_year_compares_with_the_whole_previous_half_year():
    period = Period(date(2026, 1, 1), date(2026, 6, 30))

    assert get_previous_period(period) == Period(date(2025, 7, 1), date(2025, 12, 31))


@pytest.mark.parametrize(("end_day", "expected"), [(29, True), (30, False)])
def test_last_month_is_partial_until_its_last_day(end_day, expected):
    period = Period(date(2026, 1, 1), date(2026, 6, end_day))

    assert ends_within_bucket(period, Bucket.MONTH) == expected
