from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from dev.fake_meta.faults import Fault
from tests.factories.content import create_content_item
from tests.factories.social_accounts import connect_accounts
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.publishing.models import Publication

MAX_ATTEMPT_COUNT = 200


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time()) as traveller:
        yield traveller


@pytest.fixture
def accounts(dealer):
    return connect_accounts(dealer)


@pytest.fixture
def schedule_item(dealer, dealer_user, accounts, clock):
    """Return a function that creates a scheduled item, by default one that is due."""

    def create_item(media=None, delay=timedelta(0), **overrides):
        values = {"state": ContentState.SCHEDULED, "scheduled_at": get_current_time() + delay}
        return create_content_item(dealer, media, **values | overrides)

    return create_item


@pytest.fixture
def run_dispatch(run_tasks):
    return lambda: run_tasks("publishing.dispatch")


@pytest.fixture
def run_publisher(run_dispatch, clock):
    """Return a function that dispatches, skipping every wait, until all publications have ended."""

    def run_until_finished():
        for _ in range(MAX_ATTEMPT_COUNT):
            run_dispatch()
            next_attempt_at = db.session.scalar(select(func.min(Publication.next_attempt_at)))
            if next_attempt_at is None:
                return
            clock.move_to(next_attempt_at + timedelta(milliseconds=1))
        raise AssertionError(f"Publications remain after {MAX_ATTEMPT_COUNT} attempts")

    return run_until_finished


@pytest.fixture
def add_fault(fake_meta):
    return lambda **values: fake_meta.faults.append(Fault(**values))


@pytest.fixture
def list_posts(fake_meta):
    """Return a function that lists what the fake has published on a platform."""
    kinds = {"facebook": "facebook_post", "instagram": "instagram_media"}
    return lambda platform: fake_meta.find_objects(kinds[platform])


@pytest.fixture
def count_calls(fake_meta):
    return lambda edge: sum(call.edge == edge for call in fake_meta.calls)


@pytest.fixture
def retry_item(dealer_client):
    return lambda item: dealer_client.post(
        f"/content/{item.id}/retry", json={"version": item.version}
    )
