"""Converts between requests, `ContentValues` and stored items, and loads what validation needs."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from vitrin.brand_rules.matching import count_utf16_units, find_banned_words
from vitrin.brand_rules.service import list_banned_words
from vitrin.content.models import ContentItem, ContentMedia
from vitrin.content.scheduling import NonexistentLocalTimeError, resolve_local_time
from vitrin.content.schemas import ContentFields, ContentUpdate, ContentValidation
from vitrin.content.validation import (
    ContentValues,
    raise_field_errors,
    validate_accounts,
    validate_content,
)
from vitrin.core.clock import to_local_time
from vitrin.core.database import db
from vitrin.media.service import get_usable_media
from vitrin.organizations.models import Dealer, User
from vitrin.social_accounts.models import SocialAccount


def parse_values(user: User, fields: ContentFields) -> ContentValues:
    return ContentValues(
        format=fields.format,
        platforms=fields.platforms,
        caption=fields.caption,
        media=get_usable_media(user, fields.media_ids),
        publish_now=fields.publish_now,
        local_time=None if fields.publish_now else fields.scheduled_local_time,
    )


def read_values(item: ContentItem) -> ContentValues:
    scheduled_at = None if item.publish_now else item.scheduled_at
    return ContentValues(
        format=item.format,
        platforms=sorted(item.platforms),
        caption=item.caption,
        media=item.media,
        publish_now=item.publish_now,
        local_time=scheduled_at and to_local_time(scheduled_at, item.dealer.timezone),
    )


def merge_update(user: User, values: ContentValues, update: ContentUpdate) -> ContentValues:
    changes = update.model_dump(
        by_alias=False, exclude_none=True, include={"format", "platforms", "caption", "publish_now"}
    )
    if update.media_ids is not None:
        changes["media"] = get_usable_media(user, update.media_ids)
    if "scheduled_local_time" in update.model_fields_set:
        changes["local_time"] = update.scheduled_local_time
    if update.scheduled_local_time:
        changes.setdefault("publish_now", False)
    merged = replace(values, **changes)
    return replace(merged, local_time=None) if merged.publish_now else merged


def write_values(item: ContentItem, values: ContentValues) -> None:
    item.format = values.format
    item.platforms = values.platforms
    item.caption = values.caption
    item.publish_now = values.publish_now
    if item.media != values.media:
        item.media_links = [ContentMedia(media=media) for media in values.media]
    item.scheduled_at = None
    if values.local_time and not values.publish_now:
        # Only a draft skips validation. It stays undated if its local time has no instant.
        with suppress(NonexistentLocalTimeError):
            item.scheduled_at = resolve_local_time(values.local_time, item.dealer.timezone)


def list_dealer_accounts(dealer_id: UUID) -> Sequence[SocialAccount]:
    statement = select(SocialAccount).where(SocialAccount.dealer_id == dealer_id)
    return db.session.scalars(statement).all()


def check_values(dealer: Dealer, values: ContentValues) -> None:
    """Raise ValidationFailedError unless `dealer` may submit `values`."""
    raise_field_errors(
        validate_content(values, dealer.timezone, list_banned_words(dealer.organization_id))
        + validate_accounts(values.platforms, list_dealer_accounts(dealer.id))
    )


def validate_fields(user: User, fields: ContentFields) -> ContentValidation:
    """A headquarters user has no accounts, and enters times in the organization's timezone."""
    values = parse_values(user, fields)
    banned_words = list_banned_words(user.organization_id)
    errors = validate_content(values, (user.dealer or user.organization).timezone, banned_words)
    if user.dealer_id:
        errors += validate_accounts(values.platforms, list_dealer_accounts(user.dealer_id))
    return ContentValidation(
        field_errors=errors,
        banned_words=find_banned_words(values.caption, banned_words),
        caption_length=count_utf16_units(values.caption),
    )
