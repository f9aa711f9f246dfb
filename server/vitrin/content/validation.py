"""What a content item must satisfy before it leaves the draft state. Runs no query."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime

import regex

from vitrin.brand_rules.matching import count_utf16_units, find_banned_words
from vitrin.content.limits import LIMITS
from vitrin.content.media_validation import validate_media
from vitrin.content.models import ContentFormat
from vitrin.content.scheduling import validate_local_time
from vitrin.core.clock import get_current_time
from vitrin.core.errors import FieldError, ValidationFailedError
from vitrin.media.models import Media
from vitrin.social_accounts.models import AccountStatus, Platform, SocialAccount

HASHTAG = regex.compile(r"#\w*\p{L}\w*")
# The lookbehind excludes email addresses.
MENTION = regex.compile(r"(?<![\p{L}\p{N}])@[\w.]+")


@dataclass(frozen=True)
class ContentValues:
    """The editable values of an item, whether stored or not."""

    format: ContentFormat
    platforms: list[Platform]
    caption: str
    media: list[Media]
    publish_now: bool
    # Naive, in the dealer's timezone. Ignored with publish_now.
    local_time: datetime | None


def validate_content(
    values: ContentValues, timezone_name: str, banned_words: Iterable[str]
) -> list[FieldError]:
    """Apply every rule except `validate_accounts`."""
    errors = validate_media(values.format, values.platforms, values.media)
    errors += validate_caption(values.format, values.platforms, values.caption)
    errors += validate_brand_rules(values.caption, banned_words)
    if not values.platforms:
        errors.append(FieldError(field="platforms", code="platform_required"))
    if not values.publish_now:
        errors += validate_local_time(values.local_time, timezone_name)
    return errors


def validate_caption(
    content_format: ContentFormat, platforms: Collection[Platform], caption: str
) -> list[FieldError]:
    checks = [("caption_too_long", count_utf16_units(caption), LIMITS.max_caption_length)]
    # A story's caption is not sent to Meta.
    if Platform.INSTAGRAM in platforms and content_format != ContentFormat.STORY:
        checks += [
            ("too_many_hashtags", len(HASHTAG.findall(caption)), LIMITS.max_hashtag_count),
            ("too_many_mentions", len(MENTION.findall(caption)), LIMITS.max_mention_count),
        ]
    return [
        FieldError(field="caption", code=code, params={"limit": limit, "actual": count})
        for code, count, limit in checks
        if count > limit
    ]


def validate_brand_rules(
    text: str, banned_words: Iterable[str], field: str = "caption"
) -> list[FieldError]:
    """Return at most one error, which lists the matched words as `text` spells them."""
    code_units = text.encode("utf-16-le")
    words = dict.fromkeys(
        code_units[match.start * 2 : match.end * 2].decode("utf-16-le")
        for match in find_banned_words(text, banned_words)
    )
    if not words:
        return []
    return [FieldError(field=field, code="banned_words", params={"words": ", ".join(words)})]


def validate_accounts(
    platforms: Iterable[Platform], accounts: Iterable[SocialAccount]
) -> list[FieldError]:
    """`accounts` are all social accounts of one dealer."""
    account_by_platform = {account.platform: account for account in accounts}
    errors = []
    for platform in platforms:
        account = account_by_platform.get(platform)
        if account is None or not is_account_usable(account):
            code = "platform_disconnected" if account else "platform_not_connected"
            errors.append(
                FieldError(field="platforms", code=code, params={"platform": platform.title()})
            )
    return errors


def is_account_usable(account: SocialAccount) -> bool:
    expires_at = account.token_expires_at
    has_expired = expires_at is not None and expires_at <= get_current_time()
    return account.status == AccountStatus.CONNECTED and not has_expired


def raise_field_errors(errors: Collection[FieldError]) -> None:
    if errors:
        raise ValidationFailedError(*errors)
