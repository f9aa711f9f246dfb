from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.metrics import create_published_item
from tests.factories.social_accounts import create_social_account
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.social_accounts.models import Platform


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 12, 18, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def run_pulls(clock, run_tasks):
    def advance_and_pull(**duration):
        if duration:
            clock.shift(timedelta(**duration))
        run_tasks("metrics.dispatch_pulls")

    return advance_and_pull


@pytest.fixture
def page(dealer):
    return create_social_account(dealer, Platform.FACEBOOK)


@pytest.fixture
def instagram_account(dealer):
    return create_social_account(dealer, Platform.INSTAGRAM)


@pytest.fixture
def publish_post(clock, fake_meta):
    """Return a function that creates a published item, and the fake's post with `fields`."""

    def create_post(account, content_format="post", **fields):
        kind = "facebook_post" if account.platform == Platform.FACEBOOK else "instagram_media"
        post = fake_meta.add_object(kind, account.external_id, {"format": content_format, **fields})
        post.created_at = get_current_time().timestamp()
        item = create_published_item(
            account.dealer, platforms=[account.platform], format=content_format
        )
        item.publications[0].external_post_id = post.id
        db.session.commit()
        return item, post

    return create_post
