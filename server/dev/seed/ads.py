"""Seeds an ad with its results, and registers the ones that are running with the fake Meta."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from dev.fake_meta.ad_delivery import (
    MINOR_UNITS_PER_LEAD,
    UNIQUE_REACH_FRACTION,
    build_insight_row,
    build_lead_fields,
)
from dev.fake_meta.client import FakeMetaClient
from dev.fake_meta.graph import Json
from dev.seed.artwork import seed_image
from dev.seed.network import get_ad_account_id, get_page_id
from vitrin.ads.budget import calculate_end_date, calculate_end_time
from vitrin.ads.models import (
    CLOSED_STATES,
    RUNNING_STATES,
    AdCampaign,
    AdObjective,
    AdPauseReason,
    AdProblemCode,
    AdState,
)
from vitrin.ads.results import store_totals
from vitrin.ads.review import request_review
from vitrin.ads.sync import PULL_INTERVAL
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.core.schemas import Schema
from vitrin.core.settings import get_settings
from vitrin.leads.models import Lead
from vitrin.meta.ad_results import DailyResults, parse_daily_results
from vitrin.meta.lead_forms import parse_lead
from vitrin.metrics.models import SubjectType
from vitrin.metrics.snapshots import SnapshotValues, record_snapshots
from vitrin.organizations.models import Dealer

RESULTS_AGE = timedelta(minutes=4)


class AdSeed(Schema):
    state: AdState = AdState.ACTIVE
    text: str = "Yeni SUV showroomda"
    # A file in dev/media, without the "-square" suffix.
    artwork: str = "suv-launch"
    objective: AdObjective = AdObjective.TRAFFIC
    radius_km: int = 15
    daily_budget: Decimal = Decimal(100)
    day_count: int = 10
    elapsed_day_count: int = 0
    spend: int = 0
    problem_code: AdProblemCode | None = None
    problem_message: str | None = None


def build_ad(dealer: Dealer, seed: AdSeed) -> AdCampaign:
    start_date = get_local_date(dealer.timezone) - timedelta(days=seed.elapsed_day_count)
    is_traffic, is_leads = (seed.objective == value for value in ("traffic", "leads"))
    return AdCampaign(
        id=uuid4(),
        created_at=get_current_time() - timedelta(days=seed.elapsed_day_count),
        dealer=dealer,
        dealer_id=dealer.id,
        media=seed_image(f"{seed.artwork}-square", dealer.organization_id, dealer.id),
        destination_url=dealer.website if is_traffic else None,
        privacy_policy_url=f"{dealer.website}/gizlilik" if is_leads else None,
        age_min=25,
        age_max=54,
        start_date=start_date,
        end_date=calculate_end_date(start_date, seed.day_count),
        total_budget=seed.daily_budget * seed.day_count,
        pause_reason=AdPauseReason.DEALER if seed.state == AdState.PAUSED else None,
        **seed.model_dump(by_alias=False, exclude={"artwork", "day_count", "elapsed_day_count"}),
    )


def seed_results(ad: AdCampaign, seed: AdSeed) -> list[DailyResults]:
    day_count = min(seed.elapsed_day_count + 1, seed.day_count)
    amounts = [seed.spend // day_count] * day_count
    amounts[0] += seed.spend % day_count
    days = [
        parse_daily_results(
            build_insight_row(str(ad.start_date + timedelta(days=index)), Decimal(amount))
        )
        for index, amount in enumerate(amounts)
    ]
    snapshots = [SnapshotValues(subject_id=ad.id, **vars(day)) for day in days]
    record_snapshots(ad.dealer, SubjectType.AD, snapshots)
    store_totals(ad, days, int(sum(day.reach for day in days) * UNIQUE_REACH_FRACTION))
    ad.results_updated_at = get_current_time() - RESULTS_AGE
    return days


def describe_object(kind: str, object_id: str, parent_id: str, **fields: object) -> Json:
    return {"kind": kind, "object_id": object_id, "parent_id": parent_id, "fields": fields}


def seed_leads(ad: AdCampaign, form_id: str) -> list[Json]:
    objects = [describe_object("lead_form", form_id, get_page_id(ad.dealer), name=str(ad.id))]
    ad.external_lead_form_id = form_id
    ad.lead_count = -(-int(ad.spend * 100) // MINOR_UNITS_PER_LEAD)
    for index in range(ad.lead_count):
        submitted_at = get_current_time() - timedelta(minutes=25 + index * 480)
        fields, lead_id = build_lead_fields(index, submitted_at), f"{form_id}{index:03d}"
        objects.append(describe_object("lead", lead_id, form_id, **fields))
        values = vars(parse_lead(fields | {"id": lead_id}))
        contacted_at = submitted_at + timedelta(hours=1) if index > 1 else None
        db.session.add(
            Lead(ad_id=ad.id, dealer_id=ad.dealer_id, contacted_at=contacted_at, **values)
        )
    return objects


def seed_campaign(ad: AdCampaign, days: list[DailyResults]) -> list[Json]:
    """Return the objects that the fake needs to continue the delivery."""
    now, is_active = get_current_time(), ad.state == AdState.ACTIVE
    campaign_id, ad_set_id, ad_id, form_id = (f"8{ad.id.int % 10**14}{n}" for n in range(4))
    ad.external_account_id, ad.external_campaign_id = get_ad_account_id(ad.dealer), campaign_id
    ad.external_ad_set_id, ad.external_ad_id = ad_set_id, ad_id
    ad.confirmed_active = is_active
    ad.confirmed_budget = ad.provider_budget = ad.total_budget
    ad.launched_at, ad.next_attempt_at = ad.created_at, now + PULL_INTERVAL - RESULTS_AGE
    lead_objects = seed_leads(ad, form_id) if ad.objective == AdObjective.LEADS else []
    return [
        describe_object(
            "campaign",
            campaign_id,
            f"act_{ad.external_account_id}",
            name=str(ad.id),
            status="ACTIVE" if is_active else "PAUSED",
            daily_spend={str(day.date): int(day.spend * 100) for day in days},
            delivered_until=now.timestamp(),
        ),
        describe_object(
            "ad_set",
            ad_set_id,
            campaign_id,
            status="ACTIVE",
            lifetime_budget=str(int(ad.total_budget * 100)),
            end_time=calculate_end_time(ad.end_date, ad.dealer.timezone).isoformat(),
        ),
        describe_object(
            "ad",
            ad_id,
            ad_set_id,
            status="ACTIVE",
            reviewed_at=0,
            lead_form_id=ad.external_lead_form_id,
        ),
        *lead_objects,
    ]


def seed_ads(plans: list[tuple[Dealer, AdSeed]]) -> list[AdCampaign]:
    ads = [build_ad(dealer, seed) for dealer, seed in plans]
    db.session.add_all(ads)
    db.session.flush()
    meta_objects = []
    for ad, (_, seed) in zip(ads, plans, strict=True):
        days = seed_results(ad, seed) if seed.spend else []
        if ad.state in RUNNING_STATES:
            meta_objects += seed_campaign(ad, days)
        elif ad.state in CLOSED_STATES:
            ad.launched_at = ad.created_at if days else None
            ad.stopped_at = ad.settled_at = get_current_time()
        else:
            ad.next_attempt_at = get_current_time() + PULL_INTERVAL
            if ad.state == AdState.PENDING:
                request_review(ad)
    FakeMetaClient(get_settings().meta_graph_url).add_objects(meta_objects)
    return ads
