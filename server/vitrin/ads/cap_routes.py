from uuid import UUID

from flask import Blueprint

from vitrin.ads import caps
from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.pagination import PageQuery
from vitrin.core.resources import Resource
from vitrin.organizations.models import HQ_ROLES
from vitrin.organizations.scope import ScopeQuery

blueprint = Blueprint("ad_caps", __name__)


@blueprint.get("/ads/budget")
@endpoint(Resource.ADS, Resource.ORGANIZATION)
def get_ad_budget(query: ScopeQuery) -> caps.AdBudget:
    return caps.get_budget(get_current_user(), query)


@blueprint.get("/budget-caps")
@endpoint(Resource.ADS, Resource.ORGANIZATION, roles=HQ_ROLES)
def list_dealer_caps(query: caps.DealerCapQuery) -> caps.DealerCapPage:
    return caps.list_dealer_caps(get_current_user(), query)


@blueprint.put("/budget-caps")
@endpoint(Resource.ADS, roles=HQ_ROLES)
def update_dealer_caps(json: caps.CapUpdate) -> caps.CapUpdateResult:
    return caps.update_caps(get_current_user(), json)


@blueprint.get("/budget-caps/<uuid:dealer_id>/changes")
@endpoint(Resource.ADS, Resource.AUDIT, roles=HQ_ROLES)
def list_cap_changes(dealer_id: UUID, query: PageQuery) -> caps.CapChangePage:
    return caps.list_cap_changes(get_current_user(), dealer_id, query)
