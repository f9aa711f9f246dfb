"""Creates and updates campaigns, ad sets and ads. Every object is created paused."""

import hashlib
import json
from dataclasses import dataclass
from datetime import datetime

from vitrin.meta.graph import GraphClient, Json

# Objective -> (campaign objective, optimization goal, destination type).
OBJECTIVE_SETTINGS = {
    "traffic": ("OUTCOME_TRAFFIC", "LINK_CLICKS", "WEBSITE"),
    "engagement": ("OUTCOME_ENGAGEMENT", "POST_ENGAGEMENT", "ON_POST"),
    "leads": ("OUTCOME_LEADS", "LEAD_GENERATION", "ON_AD"),
}
FINANCING_CATEGORY = "FINANCIAL_PRODUCTS_SERVICES"
NO_PAYMENT_METHOD_SUBCODE = 1359188


@dataclass(frozen=True)
class Audience:
    latitude: float
    longitude: float
    radius_km: int
    age_min: int
    age_max: int


@dataclass(frozen=True)
class AdSetSettings:
    objective: str
    audience: Audience
    page_id: str
    advertiser_name: str
    minor_unit_budget: int
    start_time: datetime
    end_time: datetime


def build_targeting(audience: Audience) -> Json:
    location = {
        "latitude": audience.latitude,
        "longitude": audience.longitude,
        "radius": audience.radius_km,
        "distance_unit": "kilometer",
    }
    return {
        "geo_locations": {"custom_locations": [location]},
        "age_min": audience.age_min,
        "age_max": audience.age_max,
        "targeting_automation": {"advantage_audience": 0},
    }


def create_object(client: GraphClient, account_id: str, edge: str, **parameters: object) -> str:
    # Meta ignores the key until it is enabled for the app, so callers also list before creating.
    key = hashlib.sha256(json.dumps([account_id, edge, parameters]).encode()).hexdigest()
    headers = {"X-Client-Idempotent-Key": key}
    return str(client.call("POST", f"act_{account_id}/{edge}", parameters, headers)["id"])


def find_first_id(client: GraphClient, path: str, **parameters: object) -> str | None:
    return next((entry["id"] for entry in client.iterate_edge(path, **parameters)), None)


def find_campaign(client: GraphClient, account_id: str, name_part: str) -> str | None:
    filtering = [{"field": "name", "operator": "CONTAIN", "value": name_part}]
    return find_first_id(client, f"act_{account_id}/campaigns", filtering=filtering)


def find_ad_set(client: GraphClient, campaign_id: str) -> str | None:
    return find_first_id(client, f"{campaign_id}/adsets")


def find_ad(client: GraphClient, ad_set_id: str) -> str | None:
    return find_first_id(client, f"{ad_set_id}/ads")


def create_campaign(
    client: GraphClient, account_id: str, name: str, objective: str, financing_country: str | None
) -> str:
    return create_object(
        client,
        account_id,
        "campaigns",
        name=name,
        objective=OBJECTIVE_SETTINGS[objective][0],
        status="PAUSED",
        special_ad_categories=[FINANCING_CATEGORY] if financing_country else [],
        special_ad_category_country=[financing_country] if financing_country else None,
        is_adset_budget_sharing_enabled=False,
    )


def create_ad_set(
    client: GraphClient, account_id: str, name: str, campaign_id: str, settings: AdSetSettings
) -> str:
    _, optimization_goal, destination_type = OBJECTIVE_SETTINGS[settings.objective]
    return create_object(
        client,
        account_id,
        "adsets",
        name=name,
        campaign_id=campaign_id,
        status="PAUSED",
        billing_event="IMPRESSIONS",
        bid_strategy="LOWEST_COST_WITHOUT_CAP",
        optimization_goal=optimization_goal,
        destination_type=destination_type,
        promoted_object={"page_id": settings.page_id} if settings.objective == "leads" else None,
        targeting=build_targeting(settings.audience),
        # A daily budget is only an average. A lifetime budget is a hard limit.
        lifetime_budget=settings.minor_unit_budget,
        start_time=settings.start_time.isoformat(),
        end_time=settings.end_time.isoformat(),
        dsa_beneficiary=settings.advertiser_name,
        dsa_payor=settings.advertiser_name,
    )


def create_ad(
    client: GraphClient, account_id: str, name: str, ad_set_id: str, creative_id: str
) -> str:
    return create_object(
        client,
        account_id,
        "ads",
        name=name,
        adset_id=ad_set_id,
        creative={"creative_id": creative_id},
        status="PAUSED",
    )


def update_status(client: GraphClient, object_id: str, *, is_active: bool) -> None:
    client.post(object_id, status="ACTIVE" if is_active else "PAUSED")


def update_budget(client: GraphClient, ad_set_id: str, minor_unit_budget: int) -> None:
    client.post(ad_set_id, lifetime_budget=minor_unit_budget)


def read_budget(client: GraphClient, ad_set_id: str) -> int:
    return int(client.get(ad_set_id, fields="lifetime_budget")["lifetime_budget"])


def estimate_audience(
    client: GraphClient, account_id: str, objective: str, audience: Audience
) -> tuple[int, int] | None:
    """Return the lower and upper bound of monthly active people, if Meta has an estimate."""
    estimates = client.get(
        f"act_{account_id}/delivery_estimate",
        optimization_goal=OBJECTIVE_SETTINGS[objective][1],
        targeting_spec=build_targeting(audience),
    )["data"]
    if not estimates or not estimates[0].get("estimate_ready"):
        return None
    return estimates[0]["estimate_mau_lower_bound"], estimates[0]["estimate_mau_upper_bound"]
