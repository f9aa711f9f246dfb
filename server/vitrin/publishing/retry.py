"""What a user can do about a failed item. Callers hold the item's row lock."""

from enum import StrEnum

from sqlalchemy import select

from vitrin.brand_posts.exemption import has_exemption_expired
from vitrin.content.actions import ContentAction, check_action, list_retry_platforms
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.state_machine import transition_content
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ConflictError
from vitrin.core.resources import Resource
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import Role, User
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.lifecycle import finish_publishing, restart_publication, start_publishing
from vitrin.publishing.models import Publication, PublicationState, ResendPolicy
from vitrin.social_accounts.models import AccountStatus, Platform, SocialAccount
from vitrin.suspensions.status import is_dealer_suspended


class Resolution(StrEnum):
    LIVE = "live"
    PUBLISH_AGAIN = "publish_again"


def check_can_publish(item: ContentItem, platforms: list[Platform], actor: User) -> None:
    if actor.role == Role.DEALER and item.dealer.requires_approval and has_exemption_expired(item):
        raise ConflictError("expired_offer_needs_approval")
    if is_dealer_suspended(item.dealer_id):
        raise ConflictError("publishing_suspended")
    connected_account_id = db.session.scalar(
        select(SocialAccount.id).where(
            SocialAccount.dealer_id == item.dealer_id,
            SocialAccount.platform.in_(platforms),
            SocialAccount.status == AccountStatus.CONNECTED,
        )
    )
    if connected_account_id is None:
        raise ConflictError("reconnect_required")


def retry_content(item: ContentItem, actor: User) -> None:
    """Restart the failed publications. One that may be live is reconciled before any resend."""
    check_action(item, ContentAction.RETRY)
    platforms = list_retry_platforms(item)
    check_can_publish(item, platforms, actor)
    start_publishing(item, platforms, get_current_time(), actor)
    emit_dealer_change(item.dealer, Resource.CONTENT)


def get_unconfirmed_publication(item: ContentItem, platform: Platform) -> Publication:
    for publication in item.publications:
        is_unconfirmed = publication.failure_code == FailureCode.COULD_NOT_CONFIRM
        if publication.platform == platform and is_unconfirmed:
            return publication
    raise ConflictError("invalid_state", {"state": item.state})


def resolve_publication(
    item: ContentItem, platform: Platform, resolution: Resolution, actor: User
) -> None:
    """Apply what the user saw on the account to a publication that could not be confirmed."""
    publication = get_unconfirmed_publication(item, platform)
    # The item is already publishing while the other platform's resolution is in progress.
    if item.state not in (ContentState.FAILED, ContentState.PUBLISHING):
        raise ConflictError("invalid_state", {"state": item.state})
    if resolution == Resolution.PUBLISH_AGAIN:
        check_can_publish(item, [platform], actor)
        restart_publication(publication, get_current_time())
        publication.resend_policy = ResendPolicy.UNLESS_FOUND
    else:
        publication.state = PublicationState.PUBLISHED
        publication.published_at = publication.sent_at or get_current_time()
        publication.failure_code = None
        publication.failure_message = None

    has_failure = any(entry.state == PublicationState.FAILED for entry in item.publications)
    if item.state == ContentState.FAILED and (
        resolution == Resolution.PUBLISH_AGAIN or not has_failure
    ):
        transition_content(item, ContentState.PUBLISHING, actor=actor)
        finish_publishing(item)
    else:
        item.version += 1
    emit_dealer_change(item.dealer, Resource.CONTENT)
