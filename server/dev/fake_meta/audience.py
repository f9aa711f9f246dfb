"""Plausible, repeatable audience figures. The fake's insights and the seed both use them."""

import hashlib
import math
from datetime import date, timedelta

GROWTH_ORIGIN = date(2027, 1, 1)
WEEKDAY_FACTORS = (0.9, 0.92, 0.96, 1.0, 1.06, 1.14, 1.04)


def get_noise(key: str) -> float:
    """A value from 0 to 1 that depends only on `key`."""
    return int.from_bytes(hashlib.blake2s(key.encode(), digest_size=4).digest()) / 2**32


def build_counts(reach: float, engagement_rate: float) -> dict[str, int]:
    return {
        "reach": round(reach),
        "impressions": round(reach * 1.45),
        "engagements": round(reach * engagement_rate),
    }


def generate_account_day(account_id: str, day: date, elapsed: float = 1) -> dict[str, int]:
    """`elapsed` is the fraction of the day that has passed."""
    # A dealer's Page and Instagram account share the digits after the prefix.
    size = 2300 + 1800 * get_noise(account_id[2:])
    days_since_origin = (day - GROWTH_ORIGIN).days
    growth = 1 + 0.7 * math.tanh(days_since_origin / 600)
    season = 1 + 0.1 * math.sin(days_since_origin / 29)
    noise = 0.88 + 0.24 * get_noise(f"{account_id}:{day}")
    reach = size * growth * season * WEEKDAY_FACTORS[day.weekday()] * noise
    rate = 0.034 + 0.016 * get_noise(f"rate:{account_id[2:]}") + 0.005 * growth * noise
    return build_counts(reach * elapsed, rate + 0.004 * math.sin(days_since_origin / 41))


def generate_post_counts(post_id: str, age: timedelta, *, is_story: bool) -> dict[str, int]:
    final_reach = (1500 + 9000 * get_noise(post_id) ** 2) * (0.25 if is_story else 1)
    reach = final_reach * (1 - math.exp(-age / timedelta(hours=14)))
    rate = 0.028 + 0.055 * get_noise(f"rate:{post_id}")
    return build_counts(reach, rate) | {"clicks": round(reach * 0.012)}
