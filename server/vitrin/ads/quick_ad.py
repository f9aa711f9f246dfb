"""What the Quick Ad form starts from: posts, defaults and Meta's audience estimate."""

from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from vitrin.ads.access import load_access
from vitrin.ads.budget import MAX_DAY_COUNT, MIN_DAILY_BUDGET, calculate_end_date, count_days
from vitrin.ads.models import AdCampaign, AdObjective
from vitrin.ads.quotes import quote_new_ad
from vitrin.ads.schemas import (
    AdAudience,
    AdBlocker,
    AdBudgetChoice,
    AdLimits,
    AudienceEstimate,
    PromotablePost,
    PromotablePostPage,
    QuickAdQuery,
    QuickAdSetup,
)
from vitrin.ads.submission import find_blocker, get_min_financing_radius, get_promotable_post
from vitrin.content.models import ContentFormat, ContentItem, ContentState
from vitrin.content.summaries import extract_title
from vitrin.core.clock import get_local_date
from vitrin.core.database import db
from vitrin.core.pagination import PageQuery, paginate
from vitrin.media.schemas import build_media_file
from vitrin.meta import ad_campaigns
from vitrin.meta.errors import MetaError
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import get_dealer_record, get_own_dealer
from vitrin.social_accounts.status import record_token_error

FIRST_DAILY_BUDGET = Decimal(100)
FIRST_DAY_COUNT = 7
FIRST_RADIUS_KM = 15
FIRST_AGE_MIN, FIRST_AGE_MAX = 25, 54


def build_promotable_post(item: ContentItem) -> PromotablePost:
    return PromotablePost(
        id=item.id,
        title=extract_title(item.caption),
        text=item.caption,
        media=build_media_file(item.media[0]),
    )


def list_promotable_posts(user: User, query: PageQuery) -> PromotablePostPage:
    statement = (
        select(ContentItem)
        .where(
            ContentItem.dealer_id == user.dealer_id,
            ContentItem.state == ContentState.PUBLISHED,
            ContentItem.format != ContentFormat.STORY,
            ContentItem.published_at.is_not(None),
            ContentItem.media_links.any(),
        )
        .options(selectinload(ContentItem.media_links))
    )
    items, next_cursor = paginate(
        statement, query, [ContentItem.published_at, ContentItem.id], descending=True
    )
    return PromotablePostPage(
        items=[build_promotable_post(item) for item in items], next_cursor=next_cursor
    )


def find_last_ad(dealer: Dealer, objective: AdObjective | None = None) -> AdCampaign | None:
    statement = select(AdCampaign).filter_by(dealer_id=dealer.id)
    if objective:
        statement = statement.filter_by(objective=objective)
    return db.session.scalar(statement.order_by(AdCampaign.created_at.desc()).limit(1))


def choose_default_budget(dealer: Dealer, template: AdCampaign | None) -> AdBudgetChoice:
    day_count = count_days(template.start_date, template.end_date) if template else FIRST_DAY_COUNT
    choice = AdBudgetChoice(
        daily_budget=template.daily_budget if template else FIRST_DAILY_BUDGET,
        end_date=calculate_end_date(get_local_date(dealer.timezone), day_count),
    )
    return quote_new_ad(dealer, choice.daily_budget, choice.end_date).largest_budget or choice


def build_setup(user: User, query: QuickAdQuery) -> QuickAdSetup:
    dealer = get_own_dealer(user)
    source = get_dealer_record(user, AdCampaign, query.source_ad_id) if query.source_ad_id else None
    template = source or find_last_ad(dealer)
    post_id = source.content_item_id if source else query.content_id
    post = get_promotable_post(user, post_id) if post_id else None
    last_lead_ad = find_last_ad(dealer, AdObjective.LEADS)
    budget = choose_default_budget(dealer, template)
    first_objective = AdObjective.TRAFFIC if dealer.website else AdObjective.ENGAGEMENT
    today = get_local_date(dealer.timezone)
    return QuickAdSetup(
        blocker=find_blocker(dealer),
        limits=AdLimits(
            min_financing_radius_km=get_min_financing_radius(dealer),
            min_daily_budget=MIN_DAILY_BUDGET,
            today=today,
            last_end_date=calculate_end_date(today, MAX_DAY_COUNT),
        ),
        post=build_promotable_post(post) if post else None,
        media=build_media_file(source.media) if source and not post else None,
        text=source.text if source and not post else "",
        objective=template.objective if template else first_objective,
        radius_km=template.radius_km if template else FIRST_RADIUS_KM,
        age_min=template.age_min if template else FIRST_AGE_MIN,
        age_max=template.age_max if template else FIRST_AGE_MAX,
        # The last ad's link belongs to its own offer, so it is only a fallback.
        destination_url=(
            (source.destination_url if source else None)
            or dealer.website
            or (template.destination_url if template else None)
            or ""
        ),
        privacy_policy_url=(last_lead_ad.privacy_policy_url if last_lead_ad else None) or "",
        is_financing_offer=source.is_financing_offer if source else False,
        daily_budget=budget.daily_budget,
        end_date=budget.end_date,
    )


def estimate_audience(user: User, query: AdAudience) -> AudienceEstimate:
    """The estimate is optional, so a failure at Meta gives an empty one."""
    dealer = get_own_dealer(user)
    access = load_access(dealer)
    if isinstance(access, AdBlocker) or query.age_min > query.age_max:
        return AudienceEstimate()
    audience = ad_campaigns.Audience(
        dealer.latitude, dealer.longitude, query.radius_km, query.age_min, query.age_max
    )
    db.session.commit()
    try:
        bounds = ad_campaigns.estimate_audience(
            access.user_client, access.account_id, query.objective, audience
        )
    except MetaError as error:
        record_token_error(dealer, error)
        return AudienceEstimate()
    if bounds is None:
        return AudienceEstimate()
    return AudienceEstimate(lower_bound=bounds[0], upper_bound=bounds[1])
