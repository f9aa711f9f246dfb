"""Moves valid content into the approval queue or the schedule. Callers hold the item's row lock."""

from vitrin.approvals.models import ApprovalSubjectType
from vitrin.approvals.queue import cancel_approval, move_approval, request_approval
from vitrin.brand_posts.exemption import is_unchanged_brand_post
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.state_machine import transition_content
from vitrin.content.summaries import build_notification_params
from vitrin.core.clock import get_current_time
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.models import User
from vitrin.organizations.scope import build_overseer_condition


def is_approval_required(item: ContentItem) -> bool:
    """Decide whether `item`, with its current values, needs a review. Submit and edit ask here."""
    return item.dealer.requires_approval and not is_unchanged_brand_post(item)


def route_content(item: ContentItem, actor: User) -> None:
    """Set the state of an item that was just submitted, or edited after its submission."""
    if is_approval_required(item):
        queue_for_approval(item, actor)
        return
    if item.state == ContentState.PENDING:
        return_to_draft(item, actor)
    schedule_content(item, actor)


def queue_for_approval(item: ContentItem, actor: User) -> None:
    due_at = item.scheduled_at or get_current_time()
    if item.state == ContentState.PENDING:
        move_approval(item.id, due_at)
        return
    transition_content(item, ContentState.PENDING, actor=actor)
    request_approval(item.dealer, ApprovalSubjectType.CONTENT, item.id, due_at)
    notify_users(
        build_overseer_condition(item.dealer),
        NotificationCode.CONTENT_SUBMITTED,
        item.id,
        build_notification_params(item),
    )


def schedule_content(item: ContentItem, actor: User | None) -> None:
    if item.publish_now:
        item.scheduled_at = get_current_time()
    if item.state != ContentState.SCHEDULED:
        transition_content(item, ContentState.SCHEDULED, actor=actor)


def return_to_draft(item: ContentItem, actor: User | None) -> None:
    transition_content(item, ContentState.DRAFT, actor=actor)
    cancel_approval(item.id)
    item.publications.clear()
    if item.publish_now:
        item.scheduled_at = None
