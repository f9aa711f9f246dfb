from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.brand_posts import actions, offers, planning, results, sending
from vitrin.brand_posts.schemas import (
    BrandPostCreation,
    BrandPostDetail,
    BrandPostPage,
    BrandPostPreview,
    BrandPostPreviewRequest,
    BrandPostQuery,
    BrandPostRetryResult,
    DealerResultPage,
    DealerResultQuery,
    OfferDetail,
    OfferPage,
    OfferQuery,
    OfferSubmission,
)
from vitrin.content.summaries import ContentSummary, build_content_summary
from vitrin.core.resources import Resource
from vitrin.organizations.models import HQ_ROLES, Role
from vitrin.organizations.scope import ScopeQuery

blueprint = Blueprint("brand_posts", __name__)

headquarters_endpoint = endpoint(
    Resource.BRAND_POSTS, Resource.CONTENT, Resource.ORGANIZATION, roles=HQ_ROLES
)
dealer_endpoint = endpoint(
    Resource.BRAND_POSTS,
    Resource.CONTENT,
    Resource.ORGANIZATION,
    Resource.SOCIAL_ACCOUNTS,
    roles=[Role.DEALER],
)


@blueprint.post("/brand-posts/preview")
@endpoint(Resource.ORGANIZATION, Resource.SOCIAL_ACCOUNTS, Resource.BRAND_RULES, roles=HQ_ROLES)
def preview_brand_post(json: BrandPostPreviewRequest) -> BrandPostPreview:
    return planning.preview_brand_post(get_current_user(), json)


@blueprint.post("/brand-posts")
@headquarters_endpoint
def send_brand_post(json: BrandPostCreation) -> BrandPostDetail:
    user = get_current_user()
    sending.send_brand_post(user, json)
    return results.build_detail(user, json.id, ScopeQuery())


@blueprint.get("/brand-posts")
@headquarters_endpoint
def list_brand_posts(query: BrandPostQuery) -> BrandPostPage:
    return results.list_brand_posts(get_current_user(), query)


@blueprint.get("/brand-posts/<uuid:brand_post_id>")
@headquarters_endpoint
def get_brand_post(brand_post_id: UUID, query: ScopeQuery) -> BrandPostDetail:
    return results.build_detail(get_current_user(), brand_post_id, query)


@blueprint.get("/brand-posts/<uuid:brand_post_id>/dealers")
@headquarters_endpoint
def list_brand_post_results(brand_post_id: UUID, query: DealerResultQuery) -> DealerResultPage:
    return results.list_dealer_results(get_current_user(), brand_post_id, query)


@blueprint.post("/brand-posts/<uuid:brand_post_id>/retry")
@headquarters_endpoint
def retry_brand_post(brand_post_id: UUID, query: ScopeQuery) -> BrandPostRetryResult:
    return actions.retry_failures(get_current_user(), brand_post_id, query)


@blueprint.post("/brand-posts/<uuid:brand_post_id>/cancel")
@headquarters_endpoint
def cancel_brand_post(brand_post_id: UUID, query: ScopeQuery) -> None:
    actions.cancel_unpublished(get_current_user(), brand_post_id, query)


@blueprint.get("/offers")
@dealer_endpoint
def list_offers(query: OfferQuery) -> OfferPage:
    return offers.list_offers(get_current_user(), query)


@blueprint.get("/offers/<uuid:brand_post_id>")
@dealer_endpoint
def get_offer(brand_post_id: UUID) -> OfferDetail:
    return offers.build_offer_detail(offers.get_recipient(get_current_user(), brand_post_id))


@blueprint.post("/offers/<uuid:brand_post_id>/draft")
@dealer_endpoint
def draft_offer(brand_post_id: UUID) -> ContentSummary:
    return build_content_summary(offers.draft_offer(get_current_user(), brand_post_id))


@blueprint.post("/offers/<uuid:brand_post_id>/submit")
@dealer_endpoint
def submit_offer(brand_post_id: UUID, json: OfferSubmission) -> ContentSummary:
    item = offers.submit_offer(get_current_user(), brand_post_id, json.scheduled_local_time)
    return build_content_summary(item)
