from datetime import datetime, time, timedelta
from uuid import uuid4

from sqlalchemy import select

from tests.factories.media import create_image
from tests.factories.organizations import create_dealer
from tests.factories.social_accounts import connect_accounts
from vitrin.content.models import ContentItem
from vitrin.core.clock import get_local_date
from vitrin.core.database import db


def create_connected_dealer(region, **overrides):
    dealer = create_dealer(region, **overrides)
    connect_accounts(dealer)
    return dealer


def build_date(days_ahead):
    return get_local_date("Europe/Istanbul") + timedelta(days=days_ahead)


def build_local_time(days_ahead):
    return datetime.combine(build_date(days_ahead), time(9)).isoformat()


def build_offer_request(*dealers, **overrides):
    return {
        "id": uuid4(),
        "title": "Kış bakımı",
        "format": "post",
        "platforms": ["facebook", "instagram"],
        "caption": "Kış bakımı için {name}, {city}",
        "mediaIds": [create_image(dealers[0], dealer_id=None).id],
        "regionIds": [],
        "dealerIds": [dealer.id for dealer in dealers],
        "distribution": "offer",
    } | overrides


def build_schedule_request(*dealers, **overrides):
    schedule = {"distribution": "schedule", "scheduledLocalTime": build_local_time(2)}
    return build_offer_request(*dealers, **schedule | overrides)


def send_offer(client, *dealers, **overrides):
    return client.post("/brand-posts", json=build_offer_request(*dealers, **overrides)).json["id"]


def send_scheduled_post(client, *dealers, **overrides):
    request = build_schedule_request(*dealers, **overrides)
    return client.post("/brand-posts", json=request).json["id"]


def list_items(dealer):
    return db.session.scalars(select(ContentItem).where(ContentItem.dealer_id == dealer.id)).all()
