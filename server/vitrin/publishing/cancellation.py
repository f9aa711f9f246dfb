from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.publishing.models import Publication, PublicationState


def cancel_publications(item_ids: Collection[UUID]) -> None:
    """Prevent further final requests for `item_ids`. The caller holds the items' row locks."""
    statement = update(Publication).where(Publication.content_item_id.in_(item_ids))
    db.session.execute(
        statement.where(Publication.state != PublicationState.PUBLISHED).values(is_cancelled=True)
    )
    # Ending the lease stops a worker that loaded the publication before is_cancelled was set.
    db.session.execute(
        statement.where(
            Publication.state == PublicationState.PUBLISHING, Publication.sent_at.is_(None)
        ).values(lease_number=Publication.lease_number + 1, next_attempt_at=get_current_time())
    )
