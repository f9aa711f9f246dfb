from vitrin.content.models import ContentEvent, ContentItem, ContentState
from vitrin.core.database import db
from vitrin.core.errors import ConflictError
from vitrin.organizations.models import User

NEXT_STATES: dict[ContentState, set[ContentState]] = {
    ContentState.DRAFT: {ContentState.PENDING, ContentState.SCHEDULED},
    ContentState.PENDING: {ContentState.APPROVED, ContentState.REJECTED, ContentState.DRAFT},
    ContentState.APPROVED: {ContentState.SCHEDULED, ContentState.PENDING, ContentState.DRAFT},
    ContentState.REJECTED: {ContentState.DRAFT},
    ContentState.SCHEDULED: {ContentState.PUBLISHING, ContentState.PENDING, ContentState.DRAFT},
    ContentState.PUBLISHING: {ContentState.PUBLISHED, ContentState.FAILED},
    ContentState.PUBLISHED: set(),
    ContentState.FAILED: {ContentState.PUBLISHING, ContentState.DRAFT},
}


def transition_content(
    item: ContentItem, state: ContentState, *, actor: User | None = None, comment: str | None = None
) -> None:
    """Change the state and record it in the history. The caller holds the item's row lock."""
    if state not in NEXT_STATES[item.state]:
        raise ConflictError("invalid_state", {"state": item.state})
    item.version += 1
    db.session.add(
        ContentEvent(
            content_item_id=item.id,
            previous_state=item.state,
            state=state,
            version=item.version,
            actor_id=actor.id if actor else None,
            comment=comment,
        )
    )
    item.state = state
