"""Moves a content item into and out of the state `publishing`. Callers hold its row lock."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, or_, select

from vitrin.approvals.models import Approval, Decision
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.state_machine import transition_content
from vitrin.content.summaries import build_notification_params
from vitrin.core.clock import get_current_time
from vitrin.core.resources import Resource
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import User
from vitrin.organizations.scope import build_overseer_condition
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.models import Publication, PublicationState, ResendPolicy
from vitrin.publishing.queries import list_publication_results
from vitrin.social_accounts.models import Platform


def restart_publication(publication: Publication, due_at: datetime) -> None:
    publication.state = PublicationState.PUBLISHING
    publication.due_at = due_at
    publication.next_attempt_at = get_current_time()
    publication.error_count = 0
    publication.wait_reason = None
    publication.failure_code = None
    publication.failure_message = None
    # The post can have appeared since the user looked at the account.
    if publication.resend_policy == ResendPolicy.UNLESS_FOUND:
        publication.resend_policy = ResendPolicy.NEVER
    # An upload that was sent is the evidence for reconciliation.
    if publication.sent_at is None:
        publication.upload = {}


def start_publishing(
    item: ContentItem, platforms: Collection[Platform], due_at: datetime, actor: User | None = None
) -> None:
    """Make the item's publications on `platforms` due."""
    transition_content(item, ContentState.PUBLISHING, actor=actor)
    if not item.publications:
        item.publications = [Publication(platform=platform) for platform in item.platforms]
    for publication in item.publications:
        if publication.platform in platforms:
            restart_publication(publication, due_at)


def finish_publishing(item: ContentItem) -> None:
    """Set the item's final state and notify, unless a publication is still in progress."""
    results = list_publication_results(item)
    if any(result.state == PublicationState.PUBLISHING for result in results):
        return
    failures = [result for result in results if result.state == PublicationState.FAILED]
    transition_content(item, ContentState.FAILED if failures else ContentState.PUBLISHED)
    item.published_at = min(
        (result.published_at for result in results if result.published_at), default=None
    )
    platforms = ",".join(result.platform for result in failures or results)
    notify_users(
        build_recipient_condition(item),
        select_notification_code([result.failure_code for result in failures]),
        item.id,
        build_notification_params(item) | {"platforms": platforms},
    )
    emit_dealer_change(item.dealer, Resource.CONTENT)


def select_notification_code(failure_codes: list[FailureCode | None]) -> NotificationCode:
    # A user who is told that a live post has failed would post it again by hand.
    if FailureCode.COULD_NOT_CONFIRM in failure_codes:
        return NotificationCode.CONTENT_UNCONFIRMED
    return NotificationCode.CONTENT_FAILED if failure_codes else NotificationCode.CONTENT_PUBLISHED


def build_recipient_condition(item: ContentItem) -> ColumnElement[bool]:
    """The dealer's users, and the last approving reviewer while the dealer is in their scope."""
    is_dealer_user = User.dealer_id == item.dealer_id
    # Headquarters gets one summary per brand post instead.
    if item.brand_post_id is not None:
        return is_dealer_user
    reviewer_id = (
        select(Approval.reviewer_id)
        .where(Approval.subject_id == item.id, Approval.decision == Decision.APPROVED)
        .order_by(Approval.decided_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    return or_(is_dealer_user, (User.id == reviewer_id) & build_overseer_condition(item.dealer))
