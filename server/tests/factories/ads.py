from decimal import Decimal

from tests.factories.media import create_image
from tests.factories.records import save_record
from vitrin.ads.budget import calculate_end_date
from vitrin.ads.lifecycle import lock_ads
from vitrin.ads.models import AdCampaign, AdMonthlySpend, AdObjective, AdState
from vitrin.ads.review import apply_decision
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db


def create_ad(dealer, **overrides):
    """An ad of 1,000 over ten days from today. By default it is running, with no object at Meta."""
    today = get_local_date(dealer.timezone)
    state = overrides.get("state", AdState.ACTIVE)
    defaults = {
        "dealer": dealer,
        "media": overrides.get("media") or create_image(dealer),
        "text": "Yeni SUV showroomda",
        "objective": AdObjective.TRAFFIC,
        "destination_url": "https://kadikoy.example.com",
        "radius_km": 15,
        "age_min": 25,
        "age_max": 54,
        "start_date": today,
        "end_date": calculate_end_date(today, 10),
        "daily_budget": Decimal(100),
        "total_budget": Decimal(1000),
        "state": state,
        "confirmed_active": state == AdState.ACTIVE,
    }
    if state in (AdState.ACTIVE, AdState.PAUSED):
        defaults["launched_at"] = get_current_time()
    elif state not in (AdState.PENDING, AdState.SUBMITTING):
        defaults["stopped_at"] = defaults["settled_at"] = get_current_time()
    ad = save_record(AdCampaign, defaults, overrides)
    if ad.spend:
        values = {"ad_id": ad.id, "dealer_id": dealer.id, "amount": ad.spend}
        save_record(AdMonthlySpend, values, {"month": ad.start_date.replace(day=1)})
    return ad


def decide_ad(ad, decision):
    apply_decision(lock_ads(AdCampaign.id == ad.id)[0], decision, "Bütçe yüksek.")
    db.session.commit()
