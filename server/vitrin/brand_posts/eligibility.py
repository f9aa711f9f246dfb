"""Which dealers can take a brand post, and with which caption and platforms."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import defer

from vitrin.brand_posts.models import BrandPost
from vitrin.brand_posts.variables import (
    find_missing_variable,
    get_variable_value,
    list_variables,
    render_caption,
)
from vitrin.content.scheduling import validate_local_time
from vitrin.content.validation import is_account_usable, validate_brand_rules, validate_caption
from vitrin.core.clock import get_local_date
from vitrin.core.database import db
from vitrin.core.errors import FieldError
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.models import Platform, SocialAccount


@dataclass(frozen=True)
class DealerVersion:
    """A brand post as one dealer would publish it."""

    dealer: Dealer
    # None when the dealer lacks a variable.
    caption: str | None
    platforms: list[Platform]
    blocker: FieldError | None


def load_usable_platforms(dealers: Collection[Dealer]) -> dict[UUID, set[Platform]]:
    accounts = db.session.scalars(
        select(SocialAccount)
        .where(SocialAccount.dealer_id.in_([dealer.id for dealer in dealers]))
        .options(defer(SocialAccount.access_token))
    )
    platforms: dict[UUID, set[Platform]] = defaultdict(set)
    for account in filter(is_account_usable, accounts):
        platforms[account.dealer_id].add(account.platform)
    return platforms


def build_dealer_version(
    post: BrandPost,
    dealer: Dealer,
    usable_platforms: Collection[Platform],
    banned_words: Sequence[str],
) -> DealerVersion:
    """The dealer publishes on those platforms of `post` that it has connected. Runs no query."""
    platforms = [platform for platform in post.platforms if platform in usable_platforms]
    errors = [] if platforms else [FieldError(field="platforms", code="no_connected_account")]
    caption = None
    if variable := find_missing_variable(post.caption, dealer):
        errors.append(FieldError(field="caption", code=f"missing_dealer_{variable}"))
    else:
        caption = render_caption(post.caption, dealer)
        errors += validate_caption(post.format, platforms, caption)
        # The template is checked once for all dealers, and the whole caption again at publishing.
        values = (get_variable_value(dealer, name) for name in list_variables(post.caption))
        errors += validate_brand_rules(" · ".join(values), banned_words)
    errors += validate_timing(post.local_time, post.expires_on, dealer.timezone)
    return DealerVersion(dealer, caption, platforms, errors[0] if errors else None)


def validate_timing(
    local_time: datetime | None, expires_on: date | None, timezone_name: str
) -> list[FieldError]:
    if local_time is not None:
        return validate_local_time(local_time, timezone_name)
    if expires_on is not None and expires_on < get_local_date(timezone_name):
        return [FieldError(field="expiresOn", code="offer_expired")]
    return []
