"""What a dealer user does with the posts that headquarters offers."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.orm import contains_eager

from vitrin.brand_posts.eligibility import (
    DealerVersion,
    build_dealer_version,
    load_usable_platforms,
)
from vitrin.brand_posts.exemption import has_original_content
from vitrin.brand_posts.models import BrandPost, Distribution, Recipient
from vitrin.brand_posts.results import build_header_values, get_brand_post
from vitrin.brand_posts.schemas import OfferDetail, OfferPage, OfferQuery, OfferSummary
from vitrin.brand_rules.service import list_banned_words
from vitrin.content import service as content_service
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.scheduling import SCHEDULE_FIELD, validate_local_time
from vitrin.content.summaries import build_content_summary
from vitrin.content.validation import ContentValues, raise_field_errors
from vitrin.content.values import read_values, write_values
from vitrin.core.clock import get_local_date
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, FieldError, ValidationFailedError
from vitrin.core.pagination import paginate
from vitrin.media.schemas import build_media_file
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import get_own_dealer


def get_recipient(user: User, post_id: UUID) -> Recipient:
    post = get_brand_post(user, post_id)
    return db.session.get_one(Recipient, (post.id, user.dealer_id))


def build_versions(dealer: Dealer, recipients: Sequence[Recipient]) -> list[DealerVersion]:
    """Use the dealer's current details and accounts, which may have changed since the offer."""
    platforms = load_usable_platforms([dealer])[dealer.id]
    banned_words = list_banned_words(dealer.organization_id)
    versions = []
    for recipient in recipients:
        post = recipient.brand_post
        version = build_dealer_version(post, dealer, platforms, banned_words)
        if recipient.cancelled_at:
            version = replace(version, blocker=FieldError(field="id", code="offer_cancelled"))
        elif post.distribution == Distribution.SCHEDULE:
            version = replace(version, blocker=FieldError(field="id", code="not_an_offer"))
        versions.append(version)
    return versions


def is_unused(recipient: Recipient) -> bool:
    item = recipient.content_item
    return item is None or (
        item.state == ContentState.DRAFT and has_original_content(recipient, item)
    )


def build_summary_values(recipient: Recipient, version: DealerVersion) -> dict[str, Any]:
    item = recipient.content_item
    return build_header_values(recipient.brand_post) | {
        "content_state": item.state if item else None,
        "blocker": version.blocker,
    }


def list_offers(user: User, query: OfferQuery) -> OfferPage:
    dealer = get_own_dealer(user)
    statement = (
        select(Recipient)
        .join(Recipient.brand_post)
        .outerjoin(Recipient.content_item)
        .where(
            Recipient.dealer_id == dealer.id,
            Recipient.cancelled_at.is_(None),
            BrandPost.distribution == Distribution.OFFER,
            or_(
                BrandPost.expires_on.is_(None),
                BrandPost.expires_on >= get_local_date(dealer.timezone),
            ),
        )
        .options(
            contains_eager(Recipient.brand_post).selectinload(BrandPost.media_links),
            contains_eager(Recipient.content_item),
        )
    )
    if query.unused:
        statement = statement.where(
            or_(ContentItem.id.is_(None), ContentItem.state == ContentState.DRAFT)
        )
    recipients, next_cursor = paginate(
        statement, query, [BrandPost.created_at, BrandPost.id], descending=True
    )
    items = [
        OfferSummary(**build_summary_values(recipient, version))
        for recipient, version in zip(recipients, build_versions(dealer, recipients), strict=True)
    ]
    return OfferPage(items=items, next_cursor=next_cursor)


def build_offer_detail(recipient: Recipient) -> OfferDetail:
    [version] = build_versions(recipient.dealer, [recipient])
    item = recipient.content_item
    return OfferDetail(
        **build_summary_values(recipient, version),
        caption=recipient.original_caption if item else version.caption,
        media=[build_media_file(media) for media in recipient.brand_post.media],
        content=build_content_summary(item) if item else None,
        is_unused=is_unused(recipient),
    )


def lock_recipient(user: User, post_id: UUID) -> Recipient:
    """The dealer's row lock also guards its recipient rows."""
    content_service.lock_active_dealer(user)
    return get_recipient(user, post_id)


def take_offer(user: User, recipient: Recipient) -> ContentItem:
    """Return the dealer's one item for the offer, which starts as a draft."""
    [version] = build_versions(recipient.dealer, [recipient])
    if version.blocker or version.caption is None:
        raise ValidationFailedError(*filter(None, [version.blocker]))
    if recipient.content_item is not None:
        return recipient.content_item
    post = recipient.brand_post
    values = ContentValues(
        format=post.format,
        platforms=version.platforms,
        caption=version.caption,
        media=post.media,
        publish_now=True,
        local_time=None,
    )
    item = content_service.create_draft(user, uuid4(), values)
    item.brand_post_id = post.id
    recipient.content_item, recipient.original_caption = item, version.caption
    db.session.flush()
    return item


def draft_offer(user: User, post_id: UUID) -> ContentItem:
    recipient = lock_recipient(user, post_id)
    return recipient.content_item or take_offer(user, recipient)


def submit_offer(user: User, post_id: UUID, local_time: datetime | None) -> ContentItem:
    """Publish the unedited offer at `local_time`, or now if that is None."""
    recipient = lock_recipient(user, post_id)
    if recipient.content_item and not is_unused(recipient):
        return get_repeated_submission(recipient.content_item, local_time)
    item = take_offer(user, recipient)
    expires_on = recipient.brand_post.expires_on
    if local_time and expires_on and local_time.date() > expires_on:
        raise ValidationFailedError(FieldError(field=SCHEDULE_FIELD, code="after_offer_expiry"))
    if local_time:
        raise_field_errors(validate_local_time(local_time, item.dealer.timezone))
    values = replace(read_values(item), publish_now=local_time is None, local_time=local_time)
    write_values(item, values)
    return content_service.submit_content(user, item.id, item.version)


def get_repeated_submission(item: ContentItem, local_time: datetime | None) -> ContentItem:
    if item.state == ContentState.DRAFT or read_values(item).local_time != local_time:
        raise ConflictError("offer_already_used")
    return item
