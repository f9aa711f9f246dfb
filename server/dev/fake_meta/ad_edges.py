"""Campaigns, ad sets and ads."""

import json
import time
from collections.abc import Collection
from datetime import datetime
from decimal import Decimal

from dev.fake_meta import ad_delivery
from dev.fake_meta.graph import (
    GraphCall,
    GraphError,
    Json,
    build_page,
    register_edge,
    select_fields,
)
from dev.fake_meta.state import GraphObject, state

# Objective -> (optimization goal, destination type).
AD_SET_SETTINGS = {
    "OUTCOME_TRAFFIC": ("LINK_CLICKS", "WEBSITE"),
    "OUTCOME_ENGAGEMENT": ("POST_ENGAGEMENT", "ON_POST"),
    "OUTCOME_LEADS": ("LEAD_GENERATION", "ON_AD"),
}
STATUSES = ("ACTIVE", "PAUSED", "DELETED")
KILOMETERS_PER_MILE = 1.609


def require_condition(condition: object, message: str, subcode: int | None = None) -> None:
    if not condition:
        raise GraphError(100, "Invalid parameter", subcode, error_user_msg=message)


def require_choice(call: GraphCall, name: str, choices: Collection[str]) -> str:
    require_condition(
        call.require_parameter(name) in choices, f"{name} must be one of {', '.join(choices)}."
    )
    return call.parameters[name]


def require_user_token(call: GraphCall) -> None:
    if not (call.token or "").startswith("user-token-"):
        raise GraphError(200, "(#200) The Marketing API requires a user access token.")


def get_object(object_id: str, *kinds: str) -> GraphObject:
    if state.get_kind(object_id) not in kinds:
        raise GraphError(100, f"Object with ID '{object_id}' does not exist.", 33)
    return state.objects[object_id]


def copy_parameters(call: GraphCall) -> Json:
    require_user_token(call)
    call.require_parameter("name")
    return {name: value for name, value in call.parameters.items() if name != "appsecret_proof"}


def read_radius_km(targeting: Json) -> float:
    [location] = targeting["geo_locations"]["custom_locations"]
    is_metric = location.get("distance_unit") == "kilometer"
    radius: float = location["radius"] * (1 if is_metric else KILOMETERS_PER_MILE)
    require_condition(1 <= radius <= 80, "The radius must be between 1 and 80 kilometers.")
    require_condition(
        13 <= targeting["age_min"] <= targeting["age_max"] <= 65, "The age range is invalid."
    )
    automation = targeting.get("targeting_automation", {})
    require_condition(automation.get("advantage_audience") == 0, "Set the Advantage audience flag.")
    return radius


@register_edge("POST", "ad_account", "campaigns")
def create_campaign(call: GraphCall) -> Json:
    require_choice(call, "objective", AD_SET_SETTINGS)
    require_choice(call, "status", STATUSES)
    call.require_parameter("is_adset_budget_sharing_enabled")
    if call.require_json("special_ad_categories"):
        call.require_json("special_ad_category_country")
    fields = copy_parameters(call) | {"daily_spend": {}, "delivered_until": time.time()}
    return {"id": state.add_object("campaign", call.node_id, fields).id}


@register_edge("POST", "ad_account", "adsets")
def create_ad_set(call: GraphCall) -> Json:
    campaign = get_object(call.require_parameter("campaign_id"), "campaign")
    optimization_goal, destination_type = AD_SET_SETTINGS[campaign.fields["objective"]]
    require_choice(call, "optimization_goal", [optimization_goal])
    require_choice(call, "destination_type", [destination_type])
    require_choice(call, "billing_event", ["IMPRESSIONS"])
    require_choice(call, "bid_strategy", ["LOWEST_COST_WITHOUT_CAP"])
    require_choice(call, "status", STATUSES)
    require_condition(
        call.require_parameter("lifetime_budget").isdigit(), "The budget must be an integer."
    )
    end_time = datetime.fromisoformat(call.require_parameter("end_time"))
    require_condition(end_time.timestamp() > time.time(), "The end time must be in the future.")
    targeting = call.require_json("targeting")
    radius = read_radius_km(targeting)
    if json.loads(campaign.fields["special_ad_categories"]):
        is_broad = radius >= 15 and (targeting["age_min"], targeting["age_max"]) == (18, 65)
        require_condition(is_broad, "This audience is not available for a special ad category.")
    if destination_type == "ON_AD":
        page_id = call.require_json("promoted_object")["page_id"]
        has_accepted = ad_delivery.get_settings(page_id)["has_accepted_lead_terms"]
        require_condition(has_accepted, "The Page has not accepted the Lead Ads Terms.", 1815089)
    return {"id": state.add_object("ad_set", campaign.id, copy_parameters(call)).id}


@register_edge("POST", "ad_account", "ads")
def create_ad(call: GraphCall) -> Json:
    ad_set = get_object(call.require_parameter("adset_id"), "ad_set")
    creative = get_object(call.require_json("creative")["creative_id"], "ad_creative")
    require_choice(call, "status", STATUSES)
    target = creative.fields["call_to_action_value"]
    if ad_set.fields["destination_type"] == "WEBSITE":
        require_condition(target.get("link"), "The website URL is required.", 2446383)
    if ad_set.fields["destination_type"] == "ON_AD":
        require_condition(target.get("lead_gen_form_id"), "The ad needs a lead form.")
    fields = copy_parameters(call) | {
        "lead_form_id": target.get("lead_gen_form_id"),
        "reviewed_at": time.time() + ad_delivery.get_settings(call.node_id)["review_seconds"],
    }
    return {"id": state.add_object("ad", ad_set.id, fields).id}


@register_edge("GET", "ad_account", "campaigns")
@register_edge("GET", "campaign", "adsets")
@register_edge("GET", "ad_set", "ads")
def list_children(call: GraphCall) -> Json:
    kind = {"campaigns": "campaign", "adsets": "ad_set", "ads": "ad"}[call.edge]
    filters = json.loads(call.parameters.get("filtering", "[]"))
    entries = [
        select_fields(call, child.id, child.fields)
        for child in state.find_objects(kind, call.node_id)
        if all(entry["value"] in child.fields[entry["field"]] for entry in filters)
    ]
    return build_page(call, entries)


@register_edge("POST", ["campaign", "ad_set", "ad"])
def update_object(call: GraphCall) -> Json:
    require_user_token(call)
    node = call.get_node()
    campaign = ad_delivery.get_campaign(node)
    with state.lock:
        ad_delivery.advance_delivery(campaign)
        if "status" in call.parameters:
            node.fields["status"] = require_choice(call, "status", STATUSES)
        if budget := call.parameters.get("lifetime_budget"):
            is_reduction = int(budget) < int(node.fields["lifetime_budget"])
            require_condition(
                not is_reduction or int(budget) >= ad_delivery.get_spend(campaign) * 1.1,
                "The new budget must be at least 10% more than the amount already spent.",
            )
            node.fields["lifetime_budget"] = budget
    return {"success": True}


@register_edge("GET", "ad")
def read_ad(call: GraphCall) -> Json:
    ad = call.get_node()
    values = ad.fields | {"effective_status": ad_delivery.get_effective_status(ad)}
    if values["effective_status"] == "DISAPPROVED":
        settings = ad_delivery.get_settings(ad_delivery.get_campaign(ad).parent_id)
        values["ad_review_feedback"] = {"global": {"Policy": settings["disapproval_reason"]}}
    return select_fields(call, ad.id, values)


@register_edge("GET", "ad_account")
def read_ad_account(call: GraphCall) -> Json:
    has_payment_method = ad_delivery.get_settings(call.node_id)["has_payment_method"]
    return select_fields(call, call.node_id, {"funding_source": "1"} if has_payment_method else {})


@register_edge("GET", "ad_account", "delivery_estimate")
def estimate_delivery(call: GraphCall) -> Json:
    call.require_parameter("optimization_goal")
    targeting = call.require_json("targeting_spec")
    age_count = targeting["age_max"] - targeting["age_min"] + 1
    audience_size = int(read_radius_km(targeting) ** 1.3 * age_count * 12) * 100
    bounds = {
        "estimate_mau_lower_bound": audience_size,
        "estimate_mau_upper_bound": audience_size * 118 // 100,
    }
    return {"data": [bounds | {"estimate_ready": True}]}


@register_edge("GET", "campaign", "insights")
def read_insights(call: GraphCall) -> Json:
    campaign, time_range = call.get_node(), call.require_json("time_range")
    divisor = ad_delivery.get_settings(campaign.parent_id)["minor_units_per_unit"]
    with state.lock:
        ad_delivery.advance_delivery(campaign)
        rows = [
            ad_delivery.build_insight_row(day, Decimal(spend) / divisor)
            for day, spend in sorted(campaign.fields["daily_spend"].items())
            if time_range["since"] <= day <= time_range["until"]
        ]
    if "time_increment" in call.parameters or not rows:
        return build_page(call, rows)
    reach = sum(int(row.get("reach", 0)) for row in rows) * ad_delivery.UNIQUE_REACH_FRACTION
    return build_page(call, [{"reach": str(int(reach))}])
