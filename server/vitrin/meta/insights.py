"""Reads the insights of Pages, Instagram accounts and their posts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from vitrin.meta.batch import BatchRead, send_reads
from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.meta.graph import GraphClient, Json

# Meta's insight days end at midnight Pacific time, wherever the account is.
INSIGHT_TIMEZONE = "America/Los_Angeles"
PAGE_RETENTION = timedelta(days=729)
INSTAGRAM_RETENTION = timedelta(days=89)
# Meta allows 90 days. A window that spans the end of daylight saving time is an hour longer.
PAGE_WINDOW_DAY_COUNT = 89
INVALID_PARAMETER_CODE = 100
ONE_DAY = timedelta(days=1)

# Field of `Insights` -> Meta's metric.
MetricNames = dict[str, str]

PAGE_METRICS = {
    "reach": "page_total_media_view_unique",
    "impressions": "page_media_view",
    "engagements": "page_post_engagements",
}
FACEBOOK_POST_METRICS = {
    "reach": "post_total_media_view_unique",
    "impressions": "post_media_view",
    "engagements": "post_reactions_by_type_total",
    "clicks": "post_clicks",
}
FACEBOOK_STORY_METRICS = {
    "reach": "STORY_TOTAL_MEDIA_VIEW_UNIQUE",
    "impressions": "STORY_MEDIA_VIEW",
    "engagements": "STORY_INTERACTION",
}
INSTAGRAM_METRICS = {"reach": "reach", "impressions": "views", "engagements": "total_interactions"}
INSTAGRAM_STORY_METRICS = INSTAGRAM_METRICS | {"clicks": "link_clicks"}

# Field -> count. A metric that Meta rejected or has no data for is absent.
Insights = dict[str, int]


@dataclass(frozen=True)
class InsightRequest:
    node_id: str
    metric_names: MetricNames
    parameters: dict[str, object] = field(default_factory=dict)


@dataclass(frozen=True)
class InsightWindow:
    """The result for consecutive days that one request covers."""

    end_date: date
    days: dict[date, Insights] | MetaError


def build_read(request: InsightRequest, metrics: Sequence[str]) -> BatchRead:
    parameters = {"metric": ",".join(metrics), **request.parameters}
    return BatchRead(f"{request.node_id}/insights", parameters)


def is_metric_rejection(result: Json | MetaError) -> bool:
    return (
        isinstance(result, MetaError)
        and result.kind == MetaErrorKind.REFUSED
        and result.code == INVALID_PARAMETER_CODE
    )


def read_metrics(
    client: GraphClient, requests: Sequence[InsightRequest]
) -> list[dict[str, Json] | MetaError]:
    """Per request, return Meta's `data` entry of each field."""
    reads = [build_read(request, [*request.metric_names.values()]) for request in requests]
    results = send_reads(client, reads)
    # One invalid metric fails its whole request, so such a request is repeated metric by metric.
    single_reads = [
        build_read(request, [metric])
        for request, result in zip(requests, results, strict=True)
        if is_metric_rejection(result)
        for metric in request.metric_names.values()
    ]
    single_results = iter(send_reads(client, single_reads))
    return [
        merge_results(
            request.metric_names,
            [next(single_results) for _ in request.metric_names]
            if is_metric_rejection(result)
            else [result],
        )
        for request, result in zip(requests, results, strict=True)
    ]


def merge_results(
    metric_names: MetricNames, results: list[Json | MetaError]
) -> dict[str, Json] | MetaError:
    entry_by_metric: dict[str, Json] = {}
    for result in results:
        if not isinstance(result, MetaError):
            entry_by_metric |= {entry["name"].lower(): entry for entry in result["data"]}
        elif not is_metric_rejection(result):
            return result
    return {
        name: entry_by_metric[metric.lower()]
        for name, metric in metric_names.items()
        if metric.lower() in entry_by_metric
    }


def parse_count(value: Any) -> int:
    """Reactions arrive as an object with one count per type."""
    return sum(value.values()) if isinstance(value, dict) else int(value)


def parse_totals(entries: dict[str, Json]) -> Insights:
    points: dict[str, Json] = {
        name: entry.get("total_value") or next(iter(entry.get("values", [])), {})
        for name, entry in entries.items()
    }
    return {
        name: parse_count(point["value"])
        for name, point in points.items()
        if point.get("value") is not None
    }


def parse_days(entries: dict[str, Json]) -> dict[date, Insights]:
    days: dict[date, Insights] = defaultdict(dict)
    for name, entry in entries.items():
        for point in entry["values"]:
            if point.get("value") is not None:
                # `end_time` is 07:00 or 08:00 UTC on the day after the measured day.
                day = datetime.fromisoformat(point["end_time"]).date() - ONE_DAY
                days[day][name] = parse_count(point["value"])
    return days


def build_period(start_date: date, end_date: date) -> dict[str, object]:
    since, until = (
        int(datetime.combine(day, time.min, ZoneInfo(INSIGHT_TIMEZONE)).timestamp())
        for day in (start_date, end_date + ONE_DAY)
    )
    return {"period": "day", "since": since, "until": until}


def split_range(start_date: date, end_date: date, day_count: int) -> list[tuple[date, date]]:
    offsets = range(0, (end_date - start_date).days + 1, day_count)
    starts = [start_date + timedelta(days=offset) for offset in offsets]
    return [(start, min(start + timedelta(days=day_count - 1), end_date)) for start in starts]


def read_page_days(
    client: GraphClient, page_id: str, start_date: date, today: date
) -> list[InsightWindow]:
    windows = split_range(max(start_date, today - PAGE_RETENTION), today, PAGE_WINDOW_DAY_COUNT)
    requests = [InsightRequest(page_id, PAGE_METRICS, build_period(*window)) for window in windows]
    return [
        InsightWindow(end_date, result if isinstance(result, MetaError) else parse_days(result))
        for (_, end_date), result in zip(windows, read_metrics(client, requests), strict=True)
    ]


def read_instagram_days(
    client: GraphClient, account_id: str, start_date: date, today: date
) -> list[InsightWindow]:
    """Instagram gives views and interactions only as one total, so each day is a request."""
    windows = split_range(max(start_date, today - INSTAGRAM_RETENTION), today, 1)
    requests = [
        InsightRequest(
            account_id, INSTAGRAM_METRICS, build_period(*window) | {"metric_type": "total_value"}
        )
        for window in windows
    ]
    return [
        InsightWindow(day, result if isinstance(result, MetaError) else {day: parse_totals(result)})
        for (_, day), result in zip(windows, read_metrics(client, requests), strict=True)
    ]


def read_lifetime_insights(
    client: GraphClient, requests: Sequence[InsightRequest]
) -> dict[str, Insights | MetaError]:
    return {
        request.node_id: result if isinstance(result, MetaError) else parse_totals(result)
        for request, result in zip(requests, read_metrics(client, requests), strict=True)
    }


def read_instagram_posts(
    client: GraphClient, post_ids: Sequence[str], story_ids: Sequence[str]
) -> dict[str, Insights | MetaError]:
    requests = [InsightRequest(story_id, INSTAGRAM_STORY_METRICS) for story_id in story_ids]
    requests += [InsightRequest(post_id, INSTAGRAM_METRICS) for post_id in post_ids]
    return read_lifetime_insights(client, requests)


def read_facebook_posts(
    client: GraphClient, post_ids: Sequence[str], story_ids: Sequence[str]
) -> dict[str, Insights | MetaError]:
    requests = [InsightRequest(story_id, FACEBOOK_STORY_METRICS) for story_id in story_ids]
    requests += [
        InsightRequest(post_id, FACEBOOK_POST_METRICS, {"period": "lifetime"})
        for post_id in post_ids
    ]
    results = read_lifetime_insights(client, requests)
    # Comments and shares are fields of the post, not insights.
    reacted_posts = {
        post_id: insights
        for post_id in post_ids
        if isinstance(insights := results[post_id], dict) and "engagements" in insights
    }
    fields = {"fields": "comments.summary(true).limit(0),shares"}
    posts = send_reads(client, [BatchRead(post_id, fields) for post_id in reacted_posts])
    for (post_id, insights), post in zip(reacted_posts.items(), posts, strict=True):
        if not isinstance(post, MetaError):
            insights["engagements"] += count_comments_and_shares(post)
        elif is_retryable(post):
            results[post_id] = post
        else:
            del insights["engagements"]
    return results


def count_comments_and_shares(post: Json) -> int:
    comment_count: int = post.get("comments", {}).get("summary", {}).get("total_count", 0)
    share_count: int = post.get("shares", {}).get("count", 0)
    return comment_count + share_count


def is_retryable(error: MetaError) -> bool:
    return error.kind in (MetaErrorKind.UNCERTAIN, MetaErrorKind.RATE_LIMIT)
