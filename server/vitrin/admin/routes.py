from uuid import UUID

from flask import Blueprint

from vitrin.admin import dealer_removal, dealers, organizations, regions, timezones, users
from vitrin.admin.schemas import (
    AdminDealer,
    AdminDealerPage,
    AdminDealerQuery,
    AdminListQuery,
    AdminRegion,
    AdminRegionPage,
    AdminUser,
    AdminUserPage,
    AdminUserQuery,
    DealerCreation,
    DealerUpdate,
    OrganizationCreation,
    OrganizationOverview,
    RegionCreation,
    RegionUpdate,
    TimezonePage,
    UserCreation,
    UserUpdate,
)
from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.rate_limits import limiter
from vitrin.core.resources import Resource
from vitrin.organizations.models import Role

blueprint = Blueprint("admin", __name__)

admin_endpoint = endpoint(Resource.ORGANIZATION, roles=[Role.HQ_ADMIN])
# A dealer includes its cap, which the budget screens change too.
dealer_endpoint = endpoint(Resource.ORGANIZATION, Resource.ADS, roles=[Role.HQ_ADMIN])

INVITATION_RATE_LIMIT = "5 per hour"


@blueprint.post("/organizations")
@admin_endpoint
def create_organization(json: OrganizationCreation) -> None:
    organizations.create_organization(get_current_user(), json)


@blueprint.get("/organizations/current")
@admin_endpoint
def get_organization_overview() -> OrganizationOverview:
    return organizations.build_overview(get_current_user())


@blueprint.get("/timezones")
@admin_endpoint
def search_timezones(query: AdminListQuery) -> TimezonePage:
    return timezones.search_timezones(get_current_user().language, query)


@blueprint.get("/regions")
@admin_endpoint
def list_regions(query: AdminListQuery) -> AdminRegionPage:
    return regions.list_regions(get_current_user(), query)


@blueprint.post("/regions")
@admin_endpoint
def create_region(json: RegionCreation) -> AdminRegion:
    return regions.describe_region(regions.create_region(get_current_user(), json))


@blueprint.get("/regions/<uuid:region_id>")
@admin_endpoint
def get_region(region_id: UUID) -> AdminRegion:
    return regions.describe_region(regions.get_current_region(get_current_user(), region_id))


@blueprint.patch("/regions/<uuid:region_id>")
@admin_endpoint
def update_region(region_id: UUID, json: RegionUpdate) -> AdminRegion:
    return regions.describe_region(regions.update_region(get_current_user(), region_id, json))


@blueprint.delete("/regions/<uuid:region_id>")
@admin_endpoint
def delete_region(region_id: UUID) -> None:
    regions.delete_region(get_current_user(), region_id)


@blueprint.get("/dealers")
@dealer_endpoint
def list_dealers(query: AdminDealerQuery) -> AdminDealerPage:
    return dealers.list_dealers(get_current_user(), query)


@blueprint.post("/dealers")
@dealer_endpoint
def create_dealer(json: DealerCreation) -> AdminDealer:
    return dealers.describe_dealer(dealers.create_dealer(get_current_user(), json))


@blueprint.get("/dealers/<uuid:dealer_id>")
@dealer_endpoint
def get_dealer(dealer_id: UUID) -> AdminDealer:
    return dealers.describe_dealer(dealers.get_current_dealer(get_current_user(), dealer_id))


@blueprint.patch("/dealers/<uuid:dealer_id>")
@dealer_endpoint
def update_dealer(dealer_id: UUID, json: DealerUpdate) -> AdminDealer:
    return dealers.describe_dealer(dealers.update_dealer(get_current_user(), dealer_id, json))


@blueprint.delete("/dealers/<uuid:dealer_id>")
@dealer_endpoint
def delete_dealer(dealer_id: UUID) -> None:
    dealer_removal.delete_dealer(get_current_user(), dealer_id)


@blueprint.get("/users")
@admin_endpoint
def list_users(query: AdminUserQuery) -> AdminUserPage:
    return users.list_users(get_current_user(), query)


@blueprint.post("/users")
@admin_endpoint
def create_user(json: UserCreation) -> AdminUser:
    return users.describe_user(users.create_user(get_current_user(), json))


@blueprint.get("/users/<uuid:user_id>")
@admin_endpoint
def get_user(user_id: UUID) -> AdminUser:
    return users.describe_user(users.get_user(get_current_user(), user_id))


@blueprint.patch("/users/<uuid:user_id>")
@admin_endpoint
def update_user(user_id: UUID, json: UserUpdate) -> AdminUser:
    return users.describe_user(users.update_user(get_current_user(), user_id, json))


@blueprint.delete("/users/<uuid:user_id>")
@admin_endpoint
def delete_user(user_id: UUID) -> None:
    users.delete_user(get_current_user(), user_id)


@blueprint.post("/users/<uuid:user_id>/invitation")
@admin_endpoint
def resend_invitation(user_id: UUID) -> None:
    actor = get_current_user()
    with limiter.limit(INVITATION_RATE_LIMIT, key_func=lambda: f"{actor.id}:{user_id}"):
        users.resend_invitation(actor, user_id)
