"""Which of the app's features depend on which Meta permissions."""

from collections.abc import Collection
from enum import StrEnum


class MetaFeature(StrEnum):
    PAGE_ACCESS = "page_access"
    FACEBOOK_PUBLISHING = "facebook_publishing"
    INSTAGRAM_PUBLISHING = "instagram_publishing"
    FACEBOOK_METRICS = "facebook_metrics"
    INSTAGRAM_METRICS = "instagram_metrics"
    ADS = "ads"
    LEADS = "leads"


PERMISSIONS_BY_FEATURE = {
    MetaFeature.PAGE_ACCESS: {"pages_show_list", "business_management"},
    MetaFeature.FACEBOOK_PUBLISHING: {"pages_manage_posts", "pages_read_engagement"},
    MetaFeature.INSTAGRAM_PUBLISHING: {
        "instagram_basic",
        "instagram_content_publish",
        "pages_read_engagement",
    },
    MetaFeature.FACEBOOK_METRICS: {"read_insights", "pages_read_engagement"},
    MetaFeature.INSTAGRAM_METRICS: {"instagram_basic", "instagram_manage_insights"},
    MetaFeature.ADS: {"ads_management", "ads_read", "pages_manage_ads"},
    MetaFeature.LEADS: {"leads_retrieval"},
}
REQUESTED_PERMISSIONS = sorted(set[str]().union(*PERMISSIONS_BY_FEATURE.values()))


def list_missing_permissions(granted_permissions: Collection[str]) -> list[str]:
    return [name for name in REQUESTED_PERMISSIONS if name not in granted_permissions]


def list_unavailable_features(missing_permissions: Collection[str]) -> list[MetaFeature]:
    return [
        feature
        for feature, permissions in PERMISSIONS_BY_FEATURE.items()
        if not permissions.isdisjoint(missing_permissions)
    ]
