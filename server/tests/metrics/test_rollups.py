from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta
from decimal import Decimal
from threading import Barrier
from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from tests.factories.metrics import record_account_day, record_ad_day
from vitrin.core.database import db
from vitrin.metrics.models import MonthlyRollup, SubjectType
from vitrin.metrics.queries import load_daily_reach, select_dealer_totals
from vitrin.metrics.snapshots import SnapshotValues, record_snapshots
from vitrin.social_accounts.models import Platform

DAY = date(2026, 3, 14)
SUBJECT_TYPES = [SubjectType.ACCOUNT, SubjectType.ACCOUNT, SubjectType.AD, SubjectType.CONTENT]

MONTH_EDGES = [
    date(2026, month, 1) + timedelta(days=offset) for month in range(1, 9) for offset in (-1, 0, 1)
]
dates = st.sampled_from(MONTH_EDGES) | st.dates(date(2025, 12, 20), date(2026, 8, 10))
writes = st.tuples(
    st.integers(0, len(SUBJECT_TYPES) - 1),
    dates,
    st.none() | st.integers(0, 10**9),
    st.none() | st.decimals(0, 10**6, places=2),
)


def load_totals(start_date=DAY, end_date=DAY):
    return db.session.execute(select_dealer_totals(start_date, end_date)).first()


def sum_present(values):
    present = [value for value in values if value is not None]
    return sum(present) if present else None


@settings(max_examples=30)
@given(st.lists(writes, max_size=12), st.lists(st.tuples(dates, dates), min_size=3, max_size=3))
def test_rollups_equal_raw_sums_for_any_range(dealer, history, ranges):
    db.session.rollback()
    for index, day, reach, spend in history:
        snapshot = SnapshotValues(UUID(int=index), day, reach=reach, spend=spend)
        record_snapshots(dealer, SUBJECT_TYPES[index], [snapshot])
    final_writes = {write[:2]: write for write in history}.values()

    for start_date, end_date in map(sorted, ranges):
        rows = [
            (SUBJECT_TYPES[index], reach, spend)
            for index, day, reach, spend in final_writes
            if start_date <= day <= end_date
        ]
        expected_reach = sum_present(r for kind, r, _ in rows if kind == SubjectType.ACCOUNT)
        expected_spend = sum_present(s for kind, _, s in rows if kind == SubjectType.AD)
        totals = load_totals(start_date, end_date)
        actual = (totals.reach, totals.spend) if totals else (None, None)
        assert actual == (expected_reach, expected_spend)


def test_revised_day_is_replaced(dealer):
    record_account_day(dealer, DAY, reach=100)

    record_account_day(dealer, DAY, reach=120)

    assert load_totals().reach == 120


def test_ad_reach_is_not_added_to_account_reach(dealer):
    record_account_day(dealer, DAY, reach=100)

    record_ad_day(dealer, DAY, reach=60, spend=Decimal("12.50"))

    assert (load_totals().reach, load_totals().spend) == (100, Decimal("12.50"))


def test_concurrent_writes_leave_exact_rollups(app, dealer):
    writer_count = 6
    barrier = Barrier(writer_count)

    def write_spend(index):
        with app.app_context():
            barrier.wait()
            for _ in range(3):
                record_ad_day(dealer, DAY + timedelta(days=index % 2), spend=Decimal(10))

    with ThreadPoolExecutor(writer_count) as executor:
        list(executor.map(write_spend, range(writer_count)))

    assert db.session.scalar(select(MonthlyRollup.spend)) == 180


def test_daily_reach_adds_platforms_and_keeps_missing_days_null(dealer):
    record_account_day(dealer, DAY, Platform.FACEBOOK, reach=40)
    record_account_day(dealer, DAY, Platform.INSTAGRAM, reach=60)

    reach = load_daily_reach(dealer.id, DAY - timedelta(days=1), DAY)

    assert (reach.values, reach.total) == ([None, 100], 100)
