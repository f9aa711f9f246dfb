from enum import StrEnum


class NotificationCode(StrEnum):
    """Each comment gives the subject, then the params. Amounts are decimal strings."""

    # Content item: title, format, dealerName.
    CONTENT_SUBMITTED = "content_submitted"
    CONTENT_DUE_SOON = "content_due_soon"
    CONTENT_APPROVED = "content_approved"
    CONTENT_APPROVED_LATE = "content_approved_late"
    # Content item: title, format, dealerName, comment.
    CONTENT_REJECTED = "content_rejected"
    # Content item: title, format, dealerName, platforms (comma-separated).
    CONTENT_PUBLISHED = "content_published"
    CONTENT_FAILED = "content_failed"
    CONTENT_UNCONFIRMED = "content_unconfirmed"
    # Content item: title, format, dealerName, reach.
    CONTENT_HIGH_REACH = "content_high_reach"

    # Ad campaign: title, dealerName.
    AD_SUBMITTED = "ad_submitted"
    AD_APPROVED = "ad_approved"
    AD_STARTED = "ad_started"
    AD_FAILED = "ad_failed"
    AD_NEEDS_ATTENTION = "ad_needs_attention"
    AD_PAUSED_BY_HEADQUARTERS = "ad_paused_by_headquarters"
    LEAD_RECEIVED = "lead_received"
    # Ad campaign: title, dealerName, comment.
    AD_REJECTED = "ad_rejected"
    # Ad campaign: title, dealerName, spend, totalBudget.
    AD_HALF_SPENT = "ad_half_spent"
    AD_FULLY_SPENT = "ad_fully_spent"

    # Dealer: dealerName, committed, cap.
    CAP_NEARLY_REACHED = "cap_nearly_reached"
    # Dealer: dealerName, dayCount.
    ACCOUNT_EXPIRING = "account_expiring"
    # Dealer: dealerName, platforms (comma-separated).
    RECONNECT_REQUIRED = "reconnect_required"

    # Brand post: title.
    BRAND_POST_OFFERED = "brand_post_offered"
    BRAND_POST_SCHEDULED = "brand_post_scheduled"
    # Brand post: title, publishedCount, failedCount.
    BRAND_POST_FINISHED = "brand_post_finished"

    # Suspension: reason.
    PUBLISHING_SUSPENDED = "publishing_suspended"
    PUBLISHING_RESUMED = "publishing_resumed"
