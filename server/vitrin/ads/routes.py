from uuid import UUID

from flask import Blueprint

from vitrin.ads import lifecycle, quick_ad, quotes, service, submission
from vitrin.ads.models import RUNNING_STATES, AdCampaign
from vitrin.ads.schemas import (
    AdAudience,
    AdBudgetUpdate,
    AdCreation,
    AdDraft,
    AdPage,
    AdQuery,
    AdQuote,
    AudienceEstimate,
    DailyBudgetRequest,
    PromotablePostPage,
    QuickAdQuery,
    QuickAdSetup,
)
from vitrin.ads.summaries import Ad, build_ad
from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.pagination import PageQuery
from vitrin.core.resources import Resource
from vitrin.organizations.models import Role
from vitrin.organizations.scope import get_dealer_record, get_own_dealer

blueprint = Blueprint("ads", __name__)


@blueprint.get("/ads")
@endpoint(Resource.ADS)
def list_ads(query: AdQuery) -> AdPage:
    return service.list_ads(get_current_user(), query)


@blueprint.post("/ads")
@endpoint(Resource.ADS, roles=[Role.DEALER])
def create_ad(json: AdCreation) -> Ad:
    return build_ad(submission.submit_ad(get_current_user(), json))


@blueprint.get("/ads/setup")
@endpoint(Resource.SOCIAL_ACCOUNTS, Resource.SUSPENSIONS, roles=[Role.DEALER])
def get_quick_ad_setup(query: QuickAdQuery) -> QuickAdSetup:
    return quick_ad.build_setup(get_current_user(), query)


@blueprint.get("/ads/posts")
@endpoint(Resource.CONTENT, roles=[Role.DEALER])
def list_promotable_posts(query: PageQuery) -> PromotablePostPage:
    return quick_ad.list_promotable_posts(get_current_user(), query)


@blueprint.get("/ads/audience-estimate")
@endpoint(Resource.SOCIAL_ACCOUNTS, roles=[Role.DEALER])
def get_audience_estimate(query: AdAudience) -> AudienceEstimate:
    return quick_ad.estimate_audience(get_current_user(), query)


@blueprint.post("/ads/quote")
@endpoint(Resource.ADS, Resource.BRAND_RULES, roles=[Role.DEALER])
def quote_ad(json: AdDraft) -> AdQuote:
    user = get_current_user()
    return submission.quote_draft(user, get_own_dealer(user), json)


@blueprint.get("/ads/<uuid:ad_id>")
@endpoint(Resource.ADS)
def get_ad(ad_id: UUID) -> Ad:
    return build_ad(get_dealer_record(get_current_user(), AdCampaign, ad_id))


@blueprint.get("/ads/<uuid:ad_id>/budget-quote")
@endpoint(Resource.ADS, roles=[Role.DEALER])
def quote_ad_budget(ad_id: UUID, query: DailyBudgetRequest) -> AdQuote:
    ad = get_dealer_record(get_current_user(), AdCampaign, ad_id)
    lifecycle.require_state(ad, *RUNNING_STATES)
    return quotes.quote_budget_change(ad, query.daily_budget)


@blueprint.patch("/ads/<uuid:ad_id>")
@endpoint(Resource.ADS, roles=[Role.DEALER])
def update_ad_budget(ad_id: UUID, json: AdBudgetUpdate) -> Ad:
    ad = service.lock_dealer_and_ad(get_current_user(), ad_id)
    service.update_budget(ad, json)
    return build_ad(ad)


@blueprint.post("/ads/<uuid:ad_id>/pause")
@endpoint(Resource.ADS)
def pause_ad(ad_id: UUID) -> Ad:
    ad = service.lock_ad(get_current_user(), ad_id)
    service.pause_ad(get_current_user(), ad)
    return build_ad(ad)


@blueprint.post("/ads/<uuid:ad_id>/resume")
@endpoint(Resource.ADS)
def resume_ad(ad_id: UUID) -> Ad:
    ad = service.lock_ad(get_current_user(), ad_id)
    service.resume_ad(get_current_user(), ad)
    return build_ad(ad)


@blueprint.post("/ads/<uuid:ad_id>/end")
@endpoint(Resource.ADS, roles=[Role.DEALER])
def end_ad(ad_id: UUID) -> Ad:
    ad = service.lock_ad(get_current_user(), ad_id)
    lifecycle.end_ad(ad)
    return build_ad(ad)


@blueprint.post("/ads/<uuid:ad_id>/retry")
@endpoint(Resource.ADS, roles=[Role.DEALER])
def retry_ad(ad_id: UUID) -> Ad:
    ad = service.lock_dealer_and_ad(get_current_user(), ad_id)
    service.retry_ad(ad)
    return build_ad(ad)
