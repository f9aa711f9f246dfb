"""Creates an ad's objects at Meta. Each id is committed, so a later attempt continues from it."""

from collections.abc import Callable
from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import select

from vitrin.ads.access import AdAccess, get_country
from vitrin.ads.budget import calculate_end_time
from vitrin.ads.lease import AdLease
from vitrin.ads.models import AdCampaign, AdObjective, AdState
from vitrin.content.models import ContentFormat, ContentItem
from vitrin.content.summaries import extract_title
from vitrin.core.database import db
from vitrin.media.models import MediaKind
from vitrin.media.storage import THUMBNAIL_FILE_NAME, build_media_url, get_media_path
from vitrin.meta import ad_campaigns, ad_creatives, lead_forms
from vitrin.meta.graph import Json
from vitrin.meta.money import to_minor_units
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform


class CreationCancelledError(Exception):
    """The ad left the state `submitting` while its objects were being created."""


def build_object_name(ad: AdCampaign) -> str:
    """The id finds an object whose creation succeeded without a response."""
    return f"Vitrin {ad.id} {extract_title(ad.text)}".strip()


def ensure_object(
    lease: AdLease,
    column: str,
    create: Callable[[], str],
    find: Callable[[], str | None] | None = None,
) -> str:
    """Return the id in `column`, after finding or creating the object if it is null."""
    object_id: str | None = getattr(lease.ad, column)
    if object_id:
        return object_id
    object_id = find() if find else None
    if object_id is None:
        with lease.lock_ad() as ad:
            is_cancelled = ad.state != AdState.SUBMITTING
        if is_cancelled:
            raise CreationCancelledError
        object_id = create()
    lease.save_progress(**{column: object_id})
    return object_id


def create_ad_set(lease: AdLease, access: AdAccess, campaign_id: str) -> str:
    ad, dealer = lease.ad, lease.dealer
    total_budget = ad.total_budget
    settings = ad_campaigns.AdSetSettings(
        objective=ad.objective,
        audience=ad_campaigns.Audience(
            dealer.latitude, dealer.longitude, ad.radius_km, ad.age_min, ad.age_max
        ),
        page_id=access.page_id,
        advertiser_name=dealer.name,
        minor_unit_budget=to_minor_units(total_budget, lease.organization.currency),
        start_time=datetime.combine(ad.start_date, time.min, ZoneInfo(dealer.timezone)),
        end_time=calculate_end_time(ad.end_date, dealer.timezone),
    )
    ad_set_id = ad_campaigns.create_ad_set(
        access.user_client, access.account_id, build_object_name(ad), campaign_id, settings
    )
    lease.save_progress(confirmed_budget=total_budget)
    return ad_set_id


def ensure_lead_form(lease: AdLease, access: AdAccess, privacy_policy_url: str) -> str:
    return ensure_object(
        lease,
        "external_lead_form_id",
        lambda: lead_forms.create_lead_form(
            access.page_client,
            access.page_id,
            build_object_name(lease.ad),
            language=lease.organization.default_language,
            privacy_policy_url=privacy_policy_url,
            follow_up_url=lease.dealer.website,
        ),
        lambda: lead_forms.find_lead_form(access.page_client, access.page_id, str(lease.ad.id)),
    )


def build_post_creative(ad: AdCampaign, access: AdAccess) -> Json | None:
    """Only an engagement ad can run the post itself: Meta adds no link or form to a post."""
    if ad.objective != AdObjective.ENGAGEMENT or ad.content_item_id is None:
        return None
    rows = db.session.execute(
        select(Publication.platform, Publication.external_post_id)
        .join(ContentItem)
        .where(
            ContentItem.id == ad.content_item_id,
            ContentItem.format != ContentFormat.STORY,
            Publication.state == PublicationState.PUBLISHED,
        )
    )
    post_ids = {platform: post_id for platform, post_id in rows}  # noqa: C416
    db.session.commit()
    if post_id := post_ids.get(Platform.FACEBOOK):
        return ad_creatives.build_facebook_post_creative(post_id)
    if (media_id := post_ids.get(Platform.INSTAGRAM)) and access.instagram_id:
        return ad_creatives.build_instagram_post_creative(
            access.page_id, access.instagram_id, media_id
        )
    return None


def build_media_creative(lease: AdLease, access: AdAccess) -> Json | None:
    """Returns None while Meta is processing the video."""
    ad, client = lease.ad, access.user_client
    lead_form_id = ad.privacy_policy_url and ensure_lead_form(lease, access, ad.privacy_policy_url)
    image_path, video_id = get_media_path(lease.media), None
    if lease.media.kind == MediaKind.VIDEO:
        video_id = ensure_object(
            lease,
            "external_video_id",
            lambda: ad_creatives.upload_video(
                client, access.account_id, build_media_url(lease.media)
            ),
        )
        if not ad_creatives.is_video_ready(client, video_id):
            return None
        image_path = image_path.with_name(THUMBNAIL_FILE_NAME)
    content = ad_creatives.CreativeContent(
        page_id=access.page_id,
        instagram_id=access.instagram_id,
        text=ad.text,
        image_hash=ad_creatives.upload_image(client, access.account_id, image_path.read_bytes()),
        video_id=video_id,
        destination_url=ad.destination_url,
        lead_form_id=lead_form_id,
    )
    return ad_creatives.build_media_creative(content)


def create_objects(lease: AdLease, access: AdAccess) -> bool:
    """Return whether all objects exist. The campaign stays paused, so nothing is spent."""
    ad, client, account_id = lease.ad, access.user_client, access.account_id
    name = build_object_name(ad)
    country = get_country(lease.dealer) if ad.is_financing_offer else None
    if ad.external_account_id is None:
        with lease.lock_ad():
            ad.external_account_id = account_id
    campaign_id = ensure_object(
        lease,
        "external_campaign_id",
        lambda: ad_campaigns.create_campaign(client, account_id, name, ad.objective, country),
        lambda: ad_campaigns.find_campaign(client, account_id, str(ad.id)),
    )
    ad_set_id = ensure_object(
        lease,
        "external_ad_set_id",
        lambda: create_ad_set(lease, access, campaign_id),
        lambda: ad_campaigns.find_ad_set(client, campaign_id),
    )
    creative_id = ad.external_creative_id
    if creative_id is None:
        creative = build_post_creative(ad, access) or build_media_creative(lease, access)
        if creative is None:
            return False
        creative_id = ensure_object(
            lease,
            "external_creative_id",
            lambda: ad_creatives.create_creative(client, account_id, name, creative),
        )
    ad_id = ensure_object(
        lease,
        "external_ad_id",
        lambda: ad_campaigns.create_ad(client, account_id, name, ad_set_id, creative_id),
        lambda: ad_campaigns.find_ad(client, ad_set_id),
    )
    if ad.launched_at is None:
        ad_campaigns.update_status(client, ad_id, is_active=True)
        ad_campaigns.update_status(client, ad_set_id, is_active=True)
    return True
