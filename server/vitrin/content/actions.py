"""Which actions the state of a content item allows."""

from enum import StrEnum

from vitrin.content.models import ContentFormat, ContentItem, ContentState
from vitrin.core.errors import ConflictError
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.models import PublicationState
from vitrin.social_accounts.models import Platform


class ContentAction(StrEnum):
    EDIT = "edit"
    SUBMIT = "submit"
    WITHDRAW = "withdraw"
    RESCHEDULE = "reschedule"
    PUBLISH_NOW = "publish_now"
    RETRY = "retry"
    PROMOTE = "promote"
    DUPLICATE = "duplicate"
    DELETE = "delete"


SUBMITTED_STATES = {ContentState.PENDING, ContentState.APPROVED, ContentState.SCHEDULED}
UNSUBMITTED_STATES = {ContentState.DRAFT, ContentState.REJECTED, ContentState.FAILED}


def list_possibly_live_platforms(item: ContentItem) -> list[Platform]:
    """The platforms on which the post is live, or on which that cannot be ruled out."""
    return [
        publication.platform
        for publication in item.publications
        if publication.state != PublicationState.FAILED
        or publication.sent_at is not None
        or publication.failure_code == FailureCode.COULD_NOT_CONFIRM
    ]


def find_replacement(item: ContentItem, platform: Platform) -> ContentItem | None:
    """The duplicate that has taken over `platform`. Sending both would publish the post twice."""
    return next((entry for entry in item.replacements if platform in entry.platforms), None)


def list_retry_platforms(item: ContentItem) -> list[Platform]:
    published_platforms = {
        entry.platform for entry in item.publications if entry.state == PublicationState.PUBLISHED
    }
    return [
        platform
        for platform in item.platforms
        if platform not in published_platforms and find_replacement(item, platform) is None
    ]


def list_duplicate_platforms(item: ContentItem) -> list[Platform]:
    """The copy of a failed item replaces the failed attempt, so it omits what may be live."""
    if item.state != ContentState.FAILED:
        return item.platforms
    possibly_live = list_possibly_live_platforms(item)
    return [platform for platform in list_retry_platforms(item) if platform not in possibly_live]


def list_actions(item: ContentItem) -> list[ContentAction]:
    """The actions that a user of the item's dealer may take."""
    state = item.state
    is_submitted = state in SUBMITTED_STATES
    # Editing or deleting discards the publications, which are the record of what is live.
    is_discardable = state in UNSUBMITTED_STATES and not list_possibly_live_platforms(item)
    is_failed = state == ContentState.FAILED
    is_replaced = is_failed and bool(item.replacements)
    has_duplicate_target = not is_failed or bool(list_duplicate_platforms(item))
    # A cancelled publication that was sent can still be reconciled.
    is_cancelled = any(entry.is_cancelled for entry in item.publications) and not any(
        entry.failure_code == FailureCode.COULD_NOT_CONFIRM for entry in item.publications
    )
    is_allowed = {
        ContentAction.EDIT: is_submitted or (is_discardable and not is_replaced),
        ContentAction.SUBMIT: state == ContentState.DRAFT,
        ContentAction.WITHDRAW: is_submitted,
        ContentAction.RESCHEDULE: is_submitted or state == ContentState.DRAFT,
        ContentAction.PUBLISH_NOW: state == ContentState.APPROVED,
        ContentAction.RETRY: is_failed and not is_cancelled and bool(list_retry_platforms(item)),
        ContentAction.PROMOTE: state == ContentState.PUBLISHED
        and item.format != ContentFormat.STORY,
        ContentAction.DUPLICATE: state != ContentState.PUBLISHING and has_duplicate_target,
        ContentAction.DELETE: is_discardable,
    }
    return [action for action in ContentAction if is_allowed[action]]


def check_action(item: ContentItem, action: ContentAction) -> None:
    if action not in list_actions(item):
        raise ConflictError("invalid_state", {"state": item.state})
