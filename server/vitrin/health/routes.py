from flask import Blueprint

from vitrin.auth.endpoint import endpoint
from vitrin.core.resources import Resource
from vitrin.health.service import Health, check_health

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@endpoint(Resource.SYSTEM, public=True)
def get_health() -> Health:
    return check_health()
