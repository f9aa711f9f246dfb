"""Validates and submits a Quick Ad."""

from uuid import UUID

from vitrin.ads.access import get_country, load_access
from vitrin.ads.commitments import notify_if_near_cap
from vitrin.ads.lifecycle import record_change
from vitrin.ads.models import AdCampaign, AdObjective, AdState
from vitrin.ads.quotes import quote_new_ad
from vitrin.ads.review import list_text_errors, request_review
from vitrin.ads.schemas import MAX_AGE, MIN_AGE, AdBlocker, AdCreation, AdDraft, AdQuote
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.validation import raise_field_errors
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, FieldError, ValidationFailedError
from vitrin.core.urls import normalize_url
from vitrin.media.models import Media
from vitrin.media.service import get_usable_media
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import get_dealer_record, get_own_dealer
from vitrin.suspensions.status import is_dealer_suspended


def find_blocker(dealer: Dealer) -> AdBlocker | None:
    if is_dealer_suspended(dealer.id):
        return AdBlocker.SUSPENDED
    access = load_access(dealer)
    return access if isinstance(access, AdBlocker) else None


def require_no_blocker(dealer: Dealer) -> None:
    if blocker := find_blocker(dealer):
        raise ConflictError(blocker)


def get_promotable_post(user: User, content_item_id: UUID) -> ContentItem:
    item = get_dealer_record(user, ContentItem, content_item_id)
    if item.state != ContentState.PUBLISHED or not item.media:
        raise ValidationFailedError(FieldError(field="contentItemId", code="ad_post_unpublished"))
    return item


def get_min_financing_radius(dealer: Dealer) -> int:
    return 25 if get_country(dealer) in ("US", "CA") else 15


def list_url_errors(field: str, text: str) -> list[FieldError]:
    error = FieldError(field=field, code="ad_link_invalid" if text else "required")
    return [] if normalize_url(text) else [error]


def list_audience_errors(dealer: Dealer, draft: AdDraft) -> list[FieldError]:
    if draft.age_min > draft.age_max:
        return [FieldError(field="ageMin", code="too_large", params={"limit": draft.age_max})]
    if not draft.is_financing_offer:
        return []
    if get_country(dealer) is None:
        return [FieldError(field="isFinancingOffer", code="ad_country_unknown")]
    min_radius = get_min_financing_radius(dealer)
    if draft.radius_km < min_radius or (draft.age_min, draft.age_max) != (MIN_AGE, MAX_AGE):
        code, params = "financing_audience_restricted", {"limit": min_radius}
        return [FieldError(field="isFinancingOffer", code=code, params=params)]
    return []


def quote_draft(user: User, dealer: Dealer, draft: AdDraft) -> AdQuote:
    """Return the price of `draft` with all of its field errors."""
    quote = quote_new_ad(dealer, draft.daily_budget, draft.end_date)
    post = get_promotable_post(user, draft.content_item_id) if draft.content_item_id else None
    errors = list_text_errors(dealer, post.caption if post else draft.text)
    if not post and not draft.text:
        errors.append(FieldError(field="text", code="required"))
    if draft.objective == AdObjective.TRAFFIC:
        errors += list_url_errors("destinationUrl", draft.destination_url)
        quote.destination_url = normalize_url(draft.destination_url)
    if draft.objective == AdObjective.LEADS:
        errors += list_url_errors("privacyPolicyUrl", draft.privacy_policy_url)
        quote.privacy_policy_url = normalize_url(draft.privacy_policy_url)
    quote.field_errors = errors + list_audience_errors(dealer, draft) + quote.field_errors
    return quote


def load_creative(user: User, creation: AdCreation) -> tuple[Media, str]:
    if creation.content_item_id:
        post = get_promotable_post(user, creation.content_item_id)
        return post.media[0], post.caption
    if creation.media_id is None:
        raise ValidationFailedError(FieldError(field="mediaId", code="required"))
    return get_usable_media(user, [creation.media_id])[0], creation.text


def submit_ad(user: User, creation: AdCreation) -> AdCampaign:
    dealer = get_own_dealer(user, lock=True)
    if db.session.get(AdCampaign, creation.id) is not None:
        return get_dealer_record(user, AdCampaign, creation.id)
    require_no_blocker(dealer)
    media, text = load_creative(user, creation)
    quote = quote_draft(user, dealer, creation)
    raise_field_errors(quote.field_errors)
    ad = AdCampaign(
        id=creation.id,
        dealer=dealer,
        author_id=user.id,
        content_item_id=creation.content_item_id,
        media=media,
        text=text,
        objective=creation.objective,
        destination_url=quote.destination_url,
        privacy_policy_url=quote.privacy_policy_url,
        is_financing_offer=creation.is_financing_offer,
        radius_km=creation.radius_km,
        age_min=creation.age_min,
        age_max=creation.age_max,
        start_date=quote.start_date,
        end_date=creation.end_date,
        daily_budget=creation.daily_budget,
        total_budget=quote.total_budget,
        state=AdState.PENDING if dealer.requires_approval else AdState.SUBMITTING,
    )
    db.session.add(ad)
    db.session.flush()
    if dealer.requires_approval:
        request_review(ad)
    record_change(ad)
    notify_if_near_cap(dealer)
    return ad
