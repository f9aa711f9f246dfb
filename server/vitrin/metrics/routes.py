from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.content.models import ContentItem
from vitrin.core.resources import Resource
from vitrin.metrics.queries import load_content_metrics
from vitrin.metrics.schemas import ContentMetrics
from vitrin.organizations.scope import get_dealer_record

blueprint = Blueprint("metrics", __name__)


@blueprint.get("/metrics/content/<uuid:content_id>")
@endpoint(Resource.METRICS)
def get_content_metrics(content_id: UUID) -> ContentMetrics:
    return load_content_metrics(get_dealer_record(get_current_user(), ContentItem, content_id).id)
