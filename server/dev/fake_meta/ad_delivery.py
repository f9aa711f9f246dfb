"""Simulates review, delivery and leads. Time is applied whenever a campaign is read or changed."""

import time
from datetime import UTC, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from dev.fake_meta.graph import Json
from dev.fake_meta.state import GraphObject, state

# An "ad_settings" object under an ad account or a Page overrides these.
DEFAULT_SETTINGS: Json = {
    "review_seconds": 8,
    "disapproval_reason": None,
    "has_payment_method": True,
    "has_accepted_lead_terms": True,
    "is_video_processing_stalled": False,
    "timezone": "Europe/Istanbul",
    "minor_units_per_unit": 100,
}
STEP_SECONDS = 3600
UNIQUE_REACH_FRACTION = 0.82
MINOR_UNITS_PER_LEAD = 30000
LEAD_NAMES = ("Ayşe Yılmaz", "Mehmet Koç", "Gökçe Aksoy", "Can Erdoğan", "Şule Karaca", "Onur Işık")


def get_settings(account_id: str) -> Json:
    settings = dict(DEFAULT_SETTINGS)
    for override in state.find_objects("ad_settings", account_id):
        settings |= override.fields
    return settings


def find_child(kind: str, parent: GraphObject | None) -> GraphObject | None:
    return next(iter(state.find_objects(kind, parent.id)), None) if parent else None


def get_campaign(node: GraphObject) -> GraphObject:
    return node if node.kind == "campaign" else get_campaign(state.objects[node.parent_id])


def get_effective_status(ad: GraphObject) -> str:
    ad_set, campaign = state.objects[ad.parent_id], get_campaign(ad)
    settings = get_settings(campaign.parent_id)
    is_reviewed = time.time() >= ad.fields["reviewed_at"]
    if "DELETED" in (ad.fields["status"], campaign.fields["status"]):
        return "DELETED"
    if is_reviewed and settings["disapproval_reason"]:
        return "DISAPPROVED"
    for node, status in ((campaign, "CAMPAIGN_PAUSED"), (ad_set, "ADSET_PAUSED"), (ad, "PAUSED")):
        if node.fields["status"] != "ACTIVE":
            return status
    return "ACTIVE" if is_reviewed else "PENDING_REVIEW"


def get_spend(campaign: GraphObject) -> int:
    return sum(campaign.fields["daily_spend"].values())


def advance_delivery(campaign: GraphObject) -> None:
    """Spend the remaining lifetime budget evenly over the remaining time. Hold `state.lock`."""
    now, settings = time.time(), get_settings(campaign.parent_id)
    cursor, campaign.fields["delivered_until"] = campaign.fields["delivered_until"], now
    ad_set = find_child("ad_set", campaign)
    ad = find_child("ad", ad_set)
    if not ad_set or not ad or not settings["has_payment_method"]:
        return
    if get_effective_status(ad) != "ACTIVE":
        return
    cursor = max(cursor, ad.fields["reviewed_at"])
    end_time = datetime.fromisoformat(ad_set.fields["end_time"]).timestamp()
    daily_spend = campaign.fields["daily_spend"]
    while cursor < min(now, end_time):
        step_end = min((cursor // STEP_SECONDS + 1) * STEP_SECONDS, now, end_time)
        remaining = int(ad_set.fields["lifetime_budget"]) - get_spend(campaign)
        day = datetime.fromtimestamp(cursor, ZoneInfo(settings["timezone"])).date().isoformat()
        if amount := int(remaining * (step_end - cursor) / (end_time - cursor)):
            daily_spend[day] = daily_spend.get(day, 0) + amount
        cursor = step_end
    if ad.fields.get("lead_form_id"):
        generate_leads(ad.fields["lead_form_id"], get_spend(campaign))


def build_lead_fields(index: int, submitted_at: datetime) -> Json:
    answers = {
        "full_name": LEAD_NAMES[index % len(LEAD_NAMES)],
        "email": f"musteri{index + 1}@example.com",
        "phone_number": f"+90555010{index + 1:04d}",
    }
    return {
        "created_time": submitted_at.strftime("%Y-%m-%dT%H:%M:%S%z"),
        "field_data": [{"name": name, "values": [value]} for name, value in answers.items()],
    }


def generate_leads(form_id: str, spend: int) -> None:
    """The first lead follows the first spend, so that a new ad has one within minutes."""
    expected_count = -(-spend // MINOR_UNITS_PER_LEAD)
    for index in range(len(state.find_objects("lead", form_id)), expected_count):
        state.add_object("lead", form_id, build_lead_fields(index, datetime.now(UTC)))


def build_insight_row(day: str, spend: Decimal) -> Json:
    values = {"reach": int(spend * 8), "impressions": int(spend * 13), "clicks": int(spend / 5)}
    actions = [{"action_type": "post_engagement", "value": str(int(spend / 3))}]
    row = {name: str(value) for name, value in values.items() if value}
    return row | {"date_start": day, "date_stop": day, "spend": str(spend), "actions": actions}
