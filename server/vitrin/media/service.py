from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from vitrin.core.database import db
from vitrin.core.errors import FieldError, ForbiddenError, ValidationFailedError
from vitrin.media.models import Media
from vitrin.organizations.models import User


def get_usable_media(user: User, media_ids: Sequence[UUID]) -> list[Media]:
    """Load media of the user's dealer or of headquarters, in the order of `media_ids`.

    An unknown id is the field error `media_not_found`, on which the app uploads the file again.
    """
    # The lock keeps the cleanup from deleting a row before the caller references it.
    statement = (
        select(Media).where(Media.id.in_(media_ids)).with_for_update(read=True, key_share=True)
    )
    media_by_id = {media.id: media for media in db.session.scalars(statement)}
    for media in media_by_id.values():
        if media.organization_id != user.organization_id:
            raise ForbiddenError
        if media.dealer_id not in (None, user.dealer_id):
            raise ForbiddenError
    errors = [
        FieldError(field=f"mediaIds.{index}", code="media_not_found")
        for index, media_id in enumerate(media_ids)
        if media_id not in media_by_id
    ]
    if errors:
        raise ValidationFailedError(*errors)
    return [media_by_id[media_id] for media_id in media_ids]
