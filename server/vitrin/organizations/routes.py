from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.organizations import service
from vitrin.organizations.models import HQ_ROLES
from vitrin.organizations.schemas import DealerSummaryPage, Profile, ProfileUpdate

blueprint = Blueprint("organizations", __name__)


@blueprint.get("/me")
@endpoint(Resource.PROFILE, Resource.ORGANIZATION)
def get_profile() -> Profile:
    return service.build_profile(get_current_user())


@blueprint.patch("/me")
@endpoint(Resource.PROFILE)
def update_profile(json: ProfileUpdate) -> Profile:
    user = get_current_user()
    user.language = json.language
    return service.build_profile(user)


@blueprint.get("/dealers/search")
@endpoint(Resource.ORGANIZATION, roles=HQ_ROLES)
def search_dealers(query: service.DealerSearchQuery) -> DealerSummaryPage:
    return service.search_dealers(get_current_user(), query)
