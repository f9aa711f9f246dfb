"""Applies headquarters' decision to a pending item. The caller holds the item's row lock."""

from vitrin.brand_rules.service import list_banned_words
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.state_machine import transition_content
from vitrin.content.submission import schedule_content
from vitrin.content.summaries import build_notification_params
from vitrin.content.validation import raise_field_errors, validate_brand_rules
from vitrin.core.clock import get_current_time
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.models import User


def approve_content(item: ContentItem, reviewer: User, comment: str | None) -> None:
    """An item whose time has passed stays approved until its dealer decides what to do."""
    banned_words = list_banned_words(item.dealer.organization_id)
    raise_field_errors(validate_brand_rules(item.caption, banned_words))
    transition_content(item, ContentState.APPROVED, actor=reviewer, comment=comment)
    is_on_time = item.publish_now or (item.scheduled_at and item.scheduled_at > get_current_time())
    if is_on_time:
        schedule_content(item, actor=None)
    notify_users(
        User.dealer_id == item.dealer_id,
        NotificationCode.CONTENT_APPROVED if is_on_time else NotificationCode.CONTENT_APPROVED_LATE,
        item.id,
        build_notification_params(item),
    )


def reject_content(item: ContentItem, reviewer: User, comment: str) -> None:
    transition_content(item, ContentState.REJECTED, actor=reviewer, comment=comment)
    notify_users(
        User.dealer_id == item.dealer_id,
        NotificationCode.CONTENT_REJECTED,
        item.id,
        build_notification_params(item) | {"comment": comment},
    )
