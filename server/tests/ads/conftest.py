"""A connected dealer that submits ads through the API, with a clock that the test moves."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
import time_machine

from dev.seed.network import get_ad_account_id
from tests.factories.media import create_image
from tests.factories.social_accounts import connect_accounts
from vitrin.ads.budget import calculate_end_date
from vitrin.ads.models import AdCampaign
from vitrin.core.clock import get_local_date
from vitrin.core.database import db


@pytest.fixture
def ad_clock():
    with time_machine.travel(datetime(2027, 1, 10, 9, tzinfo=UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def advertiser(ad_clock, dealer):
    """The dealer, with an ad account and without an approval rule."""
    dealer.requires_approval = False
    connect_accounts(dealer)
    return dealer


@pytest.fixture
def build_ad_body(advertiser):
    media = create_image(advertiser)

    def build_body(day_count=10, **overrides):
        end_date = calculate_end_date(get_local_date(advertiser.timezone), day_count)
        return {
            "id": str(uuid4()),
            "mediaId": str(media.id),
            "text": "Yeni SUV showroomda",
            "objective": "traffic",
            "destinationUrl": "kadikoy.example.com",
            "privacyPolicyUrl": "kadikoy.example.com/gizlilik",
            "radiusKm": 15,
            "ageMin": 25,
            "ageMax": 54,
            "dailyBudget": "100",
            "endDate": end_date.isoformat(),
        } | overrides

    return build_body


@pytest.fixture
def submit_ad(build_ad_body, dealer_client):
    def post_ad(**overrides):
        response = dealer_client.post("/ads", json=build_ad_body(**overrides))
        assert response.status_code == 200, response.json
        return db.session.get_one(AdCampaign, UUID(response.json["id"]))

    return post_ad


@pytest.fixture
def sync_ads(ad_clock, run_tasks):
    """Return a function that moves the clock by its timedelta arguments and runs the worker."""

    def advance_and_sync(**duration):
        ad_clock.shift(timedelta(**duration))
        run_tasks("ads.dispatch_due_ads")

    return advance_and_sync


@pytest.fixture
def launch_ad(submit_ad, sync_ads):
    """Return a function that submits an ad and runs it through Meta's review."""

    def submit_and_sync(**overrides):
        ad = submit_ad(**overrides)
        sync_ads()
        sync_ads(minutes=1)
        return ad

    return submit_and_sync


@pytest.fixture
def configure_ad_account(advertiser, fake_meta):
    def add_settings(**settings):
        fake_meta.add_object("ad_settings", f"act_{get_ad_account_id(advertiser)}", settings)

    return add_settings
