from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from vitrin.core.clock import ONE_DAY
from vitrin.metrics.tiers import TIERS, cover_range

start_dates = st.dates(date(2023, 1, 1), date(2029, 1, 1))
lengths = st.integers(0, 731).map(timedelta)


@given(start_dates, lengths)
def test_parts_cover_each_day_once(start_date, length):
    parts = list(cover_range(start_date, start_date + length))

    starts = [part_start for _, part_start, _ in parts] + [start_date + length + ONE_DAY]
    assert starts == [start_date] + [part_end + ONE_DAY for _, _, part_end in parts]


@given(start_dates, lengths, st.sampled_from(TIERS))
def test_parts_consist_of_whole_units(start_date, length, tier):
    boundaries = [
        boundary
        for model, part_start, part_end in cover_range(start_date, start_date + length)
        if model is tier.model
        for boundary in (part_start, part_end + ONE_DAY)
    ]

    assert [tier.get_start(boundary) for boundary in boundaries] == boundaries
