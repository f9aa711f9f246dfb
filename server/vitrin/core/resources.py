from enum import StrEnum


class Resource(StrEnum):
    """A group of data that changes together.

    Endpoints are tagged with the resources that they read. A `change` socket event names
    resources, and the app refetches the queries that carry those tags.
    """

    PROFILE = "profile"
    ORGANIZATION = "organization"
    SOCIAL_ACCOUNTS = "socialAccounts"
    MEDIA = "media"
    CONTENT = "content"
    APPROVALS = "approvals"
    BRAND_RULES = "brandRules"
    BRAND_POSTS = "brandPosts"
    ADS = "ads"
    LEADS = "leads"
    METRICS = "metrics"
    EXPORTS = "exports"
    NOTIFICATIONS = "notifications"
    SUSPENSIONS = "suspensions"
    AUDIT = "audit"
    SYSTEM = "system"
