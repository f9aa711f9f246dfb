from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.content.models import ContentItem
from vitrin.core.errors import check_version
from vitrin.core.resources import Resource
from vitrin.core.schemas import VersionRequest
from vitrin.organizations.scope import get_dealer_record
from vitrin.publishing import retry
from vitrin.social_accounts.models import Platform

blueprint = Blueprint("publishing", __name__)


class PublicationResolutionRequest(VersionRequest):
    platform: Platform
    resolution: retry.Resolution


def lock_current_item(content_id: UUID, version: int) -> ContentItem:
    item = get_dealer_record(get_current_user(), ContentItem, content_id, lock=True)
    check_version(item.version, version)
    return item


@blueprint.post("/content/<uuid:content_id>/retry")
@endpoint(Resource.CONTENT)
def retry_content(content_id: UUID, json: VersionRequest) -> None:
    retry.retry_content(lock_current_item(content_id, json.version), get_current_user())


@blueprint.post("/content/<uuid:content_id>/resolve")
@endpoint(Resource.CONTENT)
def resolve_publication(content_id: UUID, json: PublicationResolutionRequest) -> None:
    item = lock_current_item(content_id, json.version)
    retry.resolve_publication(item, json.platform, json.resolution, get_current_user())
