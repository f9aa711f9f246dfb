import os
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.content import create_content_item
from tests.factories.media import create_image
from tests.factories.organizations import create_dealer
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ForbiddenError, ValidationFailedError
from vitrin.media.models import Media
from vitrin.media.service import get_usable_media
from vitrin.media.storage import get_media_directory, get_staging_directory
from vitrin.media.tasks import delete_interrupted_uploads, delete_unreferenced_media


def test_dealer_uses_own_and_headquarters_media_in_order(dealer, dealer_user):
    media = [create_image(dealer, dealer_id=None), create_image(dealer)]

    assert get_usable_media(dealer_user, [entry.id for entry in media]) == media


def test_media_of_a_sibling_dealer_is_forbidden(dealer_user, region):
    with pytest.raises(ForbiddenError):
        get_usable_media(dealer_user, [create_image(create_dealer(region, name="Komşu")).id])


def test_headquarters_media_of_another_organization_is_forbidden(dealer_user, foreign_dealer):
    with pytest.raises(ForbiddenError):
        get_usable_media(dealer_user, [create_image(foreign_dealer, dealer_id=None).id])


def test_unknown_media_is_a_field_error_with_its_index(dealer, dealer_user):
    with pytest.raises(ValidationFailedError) as raised:
        get_usable_media(dealer_user, [create_image(dealer).id, uuid4()])

    [error] = raised.value.response.field_errors
    assert (error.field, error.code) == ("mediaIds.1", "media_not_found")


def test_cleanup_deletes_only_old_unreferenced_media(dealer):
    last_month = get_current_time() - timedelta(days=30)
    unreferenced_id = create_image(dealer, created_at=last_month).id
    referenced, recent = create_image(dealer, created_at=last_month), create_image(dealer)
    create_content_item(dealer, [referenced])

    delete_unreferenced_media()

    assert set(db.session.scalars(select(Media.id))) == {referenced.id, recent.id}
    assert not get_media_directory(unreferenced_id).exists()
    assert get_media_directory(referenced.id).exists()


def test_cleanup_deletes_only_old_staging_directories(app):
    old, current = get_staging_directory() / "old", get_staging_directory() / "current"
    old.mkdir(parents=True)
    current.mkdir()
    os.utime(old, (0, 0))

    delete_interrupted_uploads()

    assert (old.exists(), current.exists()) == (False, True)
    current.rmdir()
