"""How often Meta is asked. A post's figures change less as it ages."""

from datetime import datetime, timedelta

SHORTEST_INTERVAL = timedelta(minutes=15)
ACCOUNT_INTERVAL = timedelta(hours=1)
# For an account that refuses its insights, usually because a permission was declined.
REFUSED_ACCOUNT_INTERVAL = timedelta(hours=6)
# Instagram's figures lag by up to 48 hours, so the latest days are read again.
REVISION_PERIOD = timedelta(days=2)
STORY_LIFETIME = timedelta(hours=24)
POST_LIFETIME = timedelta(days=90)
INTERVAL_BY_MAX_AGE = {
    timedelta(days=1): SHORTEST_INTERVAL,
    timedelta(days=3): timedelta(hours=6),
    timedelta(days=7): timedelta(days=1),
    timedelta(days=30): timedelta(days=4),
    POST_LIFETIME: timedelta(days=25),
}


def calculate_next_post_pull(
    published_at: datetime, now: datetime, *, is_story: bool
) -> datetime | None:
    """Return None after the last pull. For a story, that is the last before its insights expire."""
    age = now - published_at
    interval = next(
        (interval for max_age, interval in INTERVAL_BY_MAX_AGE.items() if age < max_age), None
    )
    lifetime = STORY_LIFETIME if is_story else POST_LIFETIME
    return now + interval if interval and age + interval < lifetime else None
