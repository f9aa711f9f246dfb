"""Insights of Pages, Instagram accounts and posts.

An object of kind "removed_metric" with the parent "insights" retires the metric that it names.
A post's "insights" field replaces its generated counts.
"""

import time
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from dev.fake_meta.audience import generate_account_day, generate_post_counts
from dev.fake_meta.graph import GraphCall, GraphError, Json, register_edge
from dev.fake_meta.state import state

PACIFIC_TIME = ZoneInfo("America/Los_Angeles")
DAY = timedelta(days=1)
MIN_STORY_VIEWER_COUNT = 5

# Meta's metric -> generated count. Any other name is invalid or has been removed.
PAGE_METRICS = {
    "page_total_media_view_unique": "reach",
    "page_media_view": "impressions",
    "page_post_engagements": "engagements",
}
FACEBOOK_POST_METRICS = {
    "post_total_media_view_unique": "reach",
    "post_media_view": "impressions",
    "post_reactions_by_type_total": "engagements",
    "post_clicks": "clicks",
}
FACEBOOK_STORY_METRICS = {
    "STORY_TOTAL_MEDIA_VIEW_UNIQUE": "reach",
    "STORY_MEDIA_VIEW": "impressions",
    "STORY_INTERACTION": "engagements",
}
INSTAGRAM_METRICS = {"reach": "reach", "views": "impressions", "total_interactions": "engagements"}


def require_metrics(call: GraphCall, valid_metrics: dict[str, str]) -> dict[str, str]:
    removed = {entry.fields["name"] for entry in state.find_objects("removed_metric", "insights")}
    metrics = call.require_parameter("metric").split(",")
    if any(metric not in valid_metrics or metric in removed for metric in metrics):
        raise GraphError(100, "(#100) The value must be a valid insights metric")
    return {metric: valid_metrics[metric] for metric in metrics}


def generate_days(
    call: GraphCall, max_window: timedelta, retention: timedelta
) -> dict[datetime, dict[str, int]]:
    """Return the counts of each requested day, by the day's end."""
    since, until = int(call.require_parameter("since")), int(call.require_parameter("until"))
    if until - since > max_window.total_seconds():
        raise GraphError(100, f"(#100) There cannot be more than {max_window.days} days")
    now = datetime.now(UTC)
    days = {}
    start = datetime.fromtimestamp(since, PACIFIC_TIME)
    while start.timestamp() < until and start <= now:
        if now - start <= retention + DAY:
            elapsed = min((now - start) / DAY, 1)
            days[start + DAY] = generate_account_day(call.node_id, start.date(), elapsed)
        start += DAY
    return days


@register_edge("GET", "page", "insights")
def read_page_insights(call: GraphCall) -> Json:
    metrics = require_metrics(call, PAGE_METRICS)
    days = generate_days(call, timedelta(days=90), timedelta(days=730))
    entries = [
        {
            "name": metric,
            "period": "day",
            "values": [
                {"value": counts[name], "end_time": f"{end.astimezone(UTC):%Y-%m-%dT%H:%M:%S%z}"}
                for end, counts in days.items()
            ],
        }
        for metric, name in metrics.items()
    ]
    return {"data": entries if days else []}


@register_edge("GET", "instagram_account", "insights")
def read_instagram_account_insights(call: GraphCall) -> Json:
    metrics = require_metrics(call, INSTAGRAM_METRICS)
    if call.parameters.get("metric_type") != "total_value":
        raise GraphError(100, "(#100) The metrics should be specified with metric_type=total_value")
    days = generate_days(call, timedelta(days=30), timedelta(days=90))
    entries = [
        {
            "name": metric,
            "period": "day",
            "total_value": {"value": sum(counts[name] for counts in days.values())},
        }
        for metric, name in metrics.items()
    ]
    return {"data": entries if days else []}


@register_edge("GET", ["facebook_post", "instagram_media"], "insights")
def read_post_insights(call: GraphCall) -> Json:
    post = call.get_node()
    age = timedelta(seconds=time.time() - post.created_at)
    is_story = post.fields.get("format") == "story"
    counts = post.fields.get("insights") or generate_post_counts(post.id, age, is_story=is_story)
    if post.kind == "facebook_post":
        valid_metrics = FACEBOOK_STORY_METRICS if is_story else FACEBOOK_POST_METRICS
    elif not is_story:
        valid_metrics = INSTAGRAM_METRICS
    elif age > DAY:
        raise GraphError(100, "Unsupported get request.", 33)
    elif counts["reach"] < MIN_STORY_VIEWER_COUNT:
        raise GraphError(10, "(#10) Not enough viewers for the media to show insights")
    else:
        valid_metrics = INSTAGRAM_METRICS | {"link_clicks": "clicks"}
    entries = [
        {
            "name": metric,
            "period": "lifetime",
            "values": [{"value": {"like": counts[name]} if "by_type" in metric else counts[name]}],
        }
        for metric, name in require_metrics(call, valid_metrics).items()
        if name in counts
    ]
    return {"data": entries}
