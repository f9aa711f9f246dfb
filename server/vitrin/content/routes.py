from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.content import details, service
from vitrin.content.details import ContentDetail, build_content_detail
from vitrin.content.limits import LIMITS, ContentLimits
from vitrin.content.models import ContentItem
from vitrin.content.schemas import (
    ContentCreation,
    ContentDuplication,
    ContentFields,
    ContentPage,
    ContentQuery,
    ContentRescheduling,
    ContentUpdate,
    ContentValidation,
)
from vitrin.content.values import validate_fields
from vitrin.core.resources import Resource
from vitrin.core.schemas import VersionRequest
from vitrin.organizations.models import Role
from vitrin.organizations.scope import get_dealer_record

blueprint = Blueprint("content", __name__)

dealer_endpoint = endpoint(Resource.CONTENT, roles=[Role.DEALER])


@blueprint.get("/content/limits")
@endpoint(Resource.ORGANIZATION)
def get_content_limits() -> ContentLimits:
    return LIMITS


@blueprint.post("/content/validate")
@endpoint(Resource.BRAND_RULES, Resource.SOCIAL_ACCOUNTS)
def validate_content(json: ContentFields) -> ContentValidation:
    return validate_fields(get_current_user(), json)


@blueprint.get("/content")
@endpoint(Resource.CONTENT)
def list_content(query: ContentQuery) -> ContentPage:
    return details.list_content(get_current_user(), query)


@blueprint.post("/content")
@dealer_endpoint
def create_content(json: ContentCreation) -> ContentDetail:
    user = get_current_user()
    return build_content_detail(user, service.create_content(user, json))


@blueprint.get("/content/<uuid:content_id>")
@endpoint(Resource.CONTENT, Resource.BRAND_RULES)
def get_content(content_id: UUID) -> ContentDetail:
    user = get_current_user()
    return build_content_detail(user, get_dealer_record(user, ContentItem, content_id))


@blueprint.patch("/content/<uuid:content_id>")
@dealer_endpoint
def update_content(content_id: UUID, json: ContentUpdate) -> ContentDetail:
    user = get_current_user()
    return build_content_detail(user, service.update_content(user, content_id, json))


@blueprint.delete("/content/<uuid:content_id>")
@dealer_endpoint
def delete_content(content_id: UUID) -> None:
    service.delete_content(get_current_user(), content_id)


@blueprint.post("/content/<uuid:content_id>/submit")
@dealer_endpoint
def submit_content(content_id: UUID, json: VersionRequest) -> ContentDetail:
    user = get_current_user()
    return build_content_detail(user, service.submit_content(user, content_id, json.version))


@blueprint.post("/content/<uuid:content_id>/withdraw")
@dealer_endpoint
def withdraw_content(content_id: UUID, json: VersionRequest) -> ContentDetail:
    user = get_current_user()
    return build_content_detail(user, service.withdraw_content(user, content_id, json.version))


@blueprint.post("/content/<uuid:content_id>/reschedule")
@dealer_endpoint
def reschedule_content(content_id: UUID, json: ContentRescheduling) -> ContentDetail:
    user = get_current_user()
    return build_content_detail(user, service.reschedule_content(user, content_id, json))


@blueprint.post("/content/<uuid:content_id>/duplicate")
@dealer_endpoint
def duplicate_content(content_id: UUID, json: ContentDuplication) -> ContentDetail:
    user = get_current_user()
    return build_content_detail(user, service.duplicate_content(user, content_id, json.id))


@blueprint.post("/content/<uuid:content_id>/publish-now")
@dealer_endpoint
def publish_content_now(content_id: UUID, json: VersionRequest) -> ContentDetail:
    user = get_current_user()
    return build_content_detail(user, service.publish_content_now(user, content_id, json.version))
