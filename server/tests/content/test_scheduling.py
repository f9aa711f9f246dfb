import os
import time
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from tests.factories.content_requests import build_content_body, create_draft, list_field_errors
from tests.factories.social_accounts import connect_accounts
from vitrin.content.scheduling import (
    NonexistentLocalTimeError,
    resolve_local_time,
    validate_local_time,
)
from vitrin.core.clock import to_local_time

JANUARY = datetime(2027, 1, 20, 9, tzinfo=UTC)


@pytest.fixture
def server_in_new_york():
    with patch.dict(os.environ, TZ="America/New_York"):
        time.tzset()
        yield
    time.tzset()


@pytest.mark.usefixtures("server_in_new_york")
def test_local_time_is_in_the_dealers_timezone(dealer_client, dealer):
    draft = create_draft(dealer_client, dealer, scheduledLocalTime="2027-02-01T09:00:00")

    assert draft["scheduledTime"] == {
        "instant": "2027-02-01T06:00:00Z",
        "localTime": "2027-02-01T09:00:00",
        "timezone": "Europe/Istanbul",
    }


def test_local_time_with_the_phones_offset_returns_422(dealer_client, dealer):
    body = build_content_body(dealer, scheduledLocalTime="2027-02-01T09:00:00+01:00")

    assert dealer_client.post("/content", json=body).status_code == 422


@time_machine.travel(JANUARY)
def test_summer_time_uses_the_offset_of_the_scheduled_date():
    instant = resolve_local_time(datetime.fromisoformat("2027-03-29T09:00"), "Europe/Berlin")

    assert instant.isoformat() == "2027-03-29T07:00:00+00:00"


def test_ambiguous_time_is_its_first_occurrence():
    instant = resolve_local_time(datetime.fromisoformat("2027-10-31T02:30"), "Europe/Berlin")

    assert instant.isoformat() == "2027-10-31T00:30:00+00:00"


def test_nonexistent_time_raises():
    with pytest.raises(NonexistentLocalTimeError):
        resolve_local_time(datetime.fromisoformat("2027-03-28T02:30"), "Europe/Berlin")


def test_nonexistent_time_is_a_field_error(dealer_client, dealer):
    connect_accounts(dealer)
    dealer.timezone = "Europe/Berlin"
    body = build_content_body(dealer, scheduledLocalTime="2027-03-28T02:30:00")

    response = dealer_client.post("/content/validate", json=body)

    assert list_field_errors(response) == [("scheduledLocalTime", "nonexistent_local_time")]


@pytest.mark.parametrize(
    ("offset", "expected_codes"),
    [
        (timedelta(minutes=10, seconds=-1), ["schedule_too_soon"]),
        (timedelta(minutes=10), []),
        (timedelta(days=75), []),
        (timedelta(days=75, seconds=1), ["schedule_too_late"]),
    ],
)
@time_machine.travel(JANUARY, tick=False)
def test_schedule_window_includes_its_bounds(offset, expected_codes):
    local_time = to_local_time(JANUARY + offset, "Europe/Istanbul")

    errors = validate_local_time(local_time, "Europe/Istanbul")

    assert [error.code for error in errors] == expected_codes


@given(minutes=st.integers(0, 2 * 365 * 24 * 60), timezone=st.timezone_keys())
def test_resolving_preserves_the_wall_clock_time(minutes, timezone):
    local_time = to_local_time(JANUARY + timedelta(minutes=minutes), timezone)

    assert to_local_time(resolve_local_time(local_time, timezone), timezone) == local_time
