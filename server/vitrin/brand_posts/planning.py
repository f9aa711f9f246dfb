"""Validates a brand post and works out what each dealer in its audience would get."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, or_, select

from vitrin.brand_posts.eligibility import (
    DealerVersion,
    build_dealer_version,
    load_usable_platforms,
    validate_timing,
)
from vitrin.brand_posts.models import BrandPost, BrandPostMedia, Distribution
from vitrin.brand_posts.schemas import (
    BlockedDealer,
    BrandPostFields,
    BrandPostPreview,
    BrandPostPreviewRequest,
    DealerPreview,
)
from vitrin.brand_posts.variables import find_invalid_variable, mask_variables
from vitrin.brand_rules.service import list_banned_words
from vitrin.content.scheduling import validate_local_time
from vitrin.content.validation import ContentValues, validate_content
from vitrin.core.database import db
from vitrin.core.errors import FieldError, ForbiddenError
from vitrin.media.service import get_usable_media
from vitrin.organizations.models import Dealer, Region, User
from vitrin.organizations.scope import build_dealer_scope, build_region_scope, get_dealer


@dataclass(frozen=True)
class Plan:
    # Not added to the session.
    post: BrandPost
    banned_words: Sequence[str]
    versions: list[DealerVersion]
    errors: list[FieldError]

    @property
    def eligible_versions(self) -> list[DealerVersion]:
        return [version for version in self.versions if version.blocker is None]


def load_audience(user: User, fields: BrandPostFields, *, lock: bool) -> Sequence[Dealer]:
    region_count = db.session.scalar(
        select(func.count()).where(Region.id.in_(fields.region_ids), build_region_scope(user))
    )
    dealer_count = db.session.scalar(
        select(func.count()).where(
            Dealer.id.in_(fields.dealer_ids), build_dealer_scope(user, include_archived=True)
        )
    )
    if (region_count, dealer_count) != (len(set(fields.region_ids)), len(set(fields.dealer_ids))):
        raise ForbiddenError
    statement = select(Dealer).where(
        build_dealer_scope(user),
        or_(Dealer.region_id.in_(fields.region_ids), Dealer.id.in_(fields.dealer_ids)),
    )
    # The lock keeps a dealer from being archived before its item is committed.
    if lock:
        return db.session.scalars(statement.order_by(Dealer.id).with_for_update(read=True)).all()
    return db.session.scalars(statement.order_by(Dealer.name, Dealer.id)).all()


def build_brand_post(user: User, fields: BrandPostFields) -> BrandPost:
    is_offer = fields.distribution == Distribution.OFFER
    return BrandPost(
        organization_id=user.organization_id,
        author_id=user.id,
        distribution=fields.distribution,
        format=fields.format,
        platforms=fields.platforms,
        caption=fields.caption,
        local_time=None if is_offer else fields.scheduled_local_time,
        expires_on=fields.expires_on if is_offer else None,
        media_links=[
            BrandPostMedia(media=media) for media in get_usable_media(user, fields.media_ids)
        ],
    )


def validate_template(
    post: BrandPost, timezone_name: str, banned_words: Sequence[str]
) -> list[FieldError]:
    """Apply the content rules that hold whatever the dealer's values are."""
    values = ContentValues(
        format=post.format,
        platforms=post.platforms,
        caption=mask_variables(post.caption),
        media=post.media,
        publish_now=True,
        local_time=None,
    )
    errors = validate_content(values, timezone_name, banned_words)
    if text := find_invalid_variable(post.caption):
        errors.append(FieldError(field="caption", code="unknown_variable", params={"text": text}))
    if post.distribution == Distribution.SCHEDULE and post.local_time is None:
        errors += validate_local_time(None, timezone_name)
    return errors


def validate_audience(post: BrandPost, versions: list[DealerVersion]) -> list[FieldError]:
    if not versions:
        return [FieldError(field="audience", code="audience_required")]
    timing_errors = [
        validate_timing(post.local_time, post.expires_on, timezone_name)
        for timezone_name in sorted({version.dealer.timezone for version in versions})
    ]
    if all(timing_errors):
        return timing_errors[0]
    if all(version.blocker for version in versions):
        return [FieldError(field="dealers", code="no_eligible_dealers")]
    return []


def build_plan(user: User, fields: BrandPostFields, *, lock: bool = False) -> Plan:
    dealers = load_audience(user, fields, lock=lock)
    post = build_brand_post(user, fields)
    banned_words = list_banned_words(user.organization_id)
    platforms = load_usable_platforms(dealers)
    versions = [
        build_dealer_version(post, dealer, platforms[dealer.id], banned_words) for dealer in dealers
    ]
    errors = validate_template(post, user.organization.timezone, banned_words)
    return Plan(post, banned_words, versions, errors + validate_audience(post, versions))


def preview_brand_post(user: User, request: BrandPostPreviewRequest) -> BrandPostPreview:
    plan = build_plan(user, request)
    previewed = next(iter(plan.eligible_versions or plan.versions), None)
    if request.preview_dealer_id:
        dealer = get_dealer(user, request.preview_dealer_id)
        platforms = load_usable_platforms([dealer])[dealer.id]
        previewed = build_dealer_version(plan.post, dealer, platforms, plan.banned_words)
    return BrandPostPreview(
        field_errors=plan.errors,
        eligible_count=len(plan.eligible_versions),
        blocked_dealers=[
            BlockedDealer(id=version.dealer.id, name=version.dealer.name, blocker=version.blocker)
            for version in plan.versions
            if version.blocker
        ],
        dealer_preview=previewed and DealerPreview.model_validate(previewed),
    )
