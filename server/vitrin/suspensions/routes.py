from uuid import UUID

from flask import Blueprint

from vitrin.ads.suspension import AdPauseProgress, get_pause_progress
from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.pagination import PageQuery
from vitrin.core.resources import Resource
from vitrin.organizations.models import HQ_ROLES
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope
from vitrin.suspensions import queries, service
from vitrin.suspensions.schemas import ActiveSuspensions, SuspensionPage, SuspensionRequest

blueprint = Blueprint("suspensions", __name__)


@blueprint.get("/suspensions/active")
@endpoint(Resource.SUSPENSIONS, Resource.ORGANIZATION)
def list_active_suspensions(query: ScopeQuery) -> ActiveSuspensions:
    return queries.list_active_suspensions(get_current_user(), query)


@blueprint.get("/suspensions/past")
@endpoint(Resource.SUSPENSIONS, Resource.ORGANIZATION, roles=HQ_ROLES)
def list_past_suspensions(query: PageQuery) -> SuspensionPage:
    return queries.list_past_suspensions(get_current_user(), query)


@blueprint.get("/suspensions/ad-progress")
@endpoint(Resource.SUSPENSIONS, Resource.ADS, roles=HQ_ROLES)
def get_ad_pause_progress() -> AdPauseProgress:
    return get_pause_progress(build_dealer_scope(get_current_user()))


@blueprint.post("/suspensions")
@endpoint(Resource.SUSPENSIONS, roles=HQ_ROLES)
def suspend_publishing(json: SuspensionRequest) -> None:
    service.suspend_publishing(get_current_user(), json)


@blueprint.post("/suspensions/<uuid:suspension_id>/resume")
@endpoint(Resource.SUSPENSIONS, roles=HQ_ROLES)
def resume_publishing(suspension_id: UUID) -> None:
    service.resume_publishing(get_current_user(), suspension_id)
