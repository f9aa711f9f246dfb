"""Reads Meta's rate limit headers."""

import json
from collections.abc import Mapping

THROTTLE_PERCENTAGE = 90
DEFAULT_BACKOFF_SECONDS = 300
PERCENTAGE_KEYS = ("call_count", "total_time", "total_cputime", "acc_id_util_pct")


def calculate_backoff_seconds(headers: Mapping[str, str]) -> int | None:
    """Return how long to send no further calls, or None while usage is below the threshold."""
    business_usage = json.loads(headers.get("X-Business-Use-Case-Usage", "{}"))
    usages = [
        json.loads(headers.get("X-App-Usage", "{}")),
        json.loads(headers.get("X-Ad-Account-Usage", "{}")),
        *(usage for entries in business_usage.values() for usage in entries),
    ]
    delays: list[int] = [
        usage.get("estimated_time_to_regain_access", 0) * 60
        or usage.get("reset_time_duration")
        or DEFAULT_BACKOFF_SECONDS
        for usage in usages
        if any(usage.get(key, 0) >= THROTTLE_PERCENTAGE for key in PERCENTAGE_KEYS)
    ]
    return max(delays, default=None)
