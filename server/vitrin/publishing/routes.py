from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.content.service import lock_content
from vitrin.core.errors import check_version
from vitrin.core.resources import Resource
from vitrin.core.schemas import VersionRequest
from vitrin.organizations.models import Role
from vitrin.publishing import retry
from vitrin.social_accounts.models import Platform

blueprint = Blueprint("publishing", __name__)


class PublicationResolutionRequest(VersionRequest):
    platform: Platform
    resolution: retry.Resolution


@blueprint.post("/content/<uuid:content_id>/retry")
@endpoint(Resource.CONTENT, roles=[Role.DEALER])
def retry_content(content_id: UUID, json: VersionRequest) -> None:
    user = get_current_user()
    item = lock_content(user, content_id)
    check_version(item.version, json.version)
    retry.retry_content(item, user)


@blueprint.post("/content/<uuid:content_id>/resolve")
@endpoint(Resource.CONTENT, roles=[Role.DEALER])
def resolve_publication(content_id: UUID, json: PublicationResolutionRequest) -> None:
    user = get_current_user()
    item = lock_content(user, content_id)
    check_version(item.version, json.version)
    retry.resolve_publication(item, json.platform, json.resolution, user)
