from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.dashboards.home import build_dealer_home
from vitrin.dashboards.panel import build_panel_dealer_page, build_panel_totals
from vitrin.dashboards.schemas import DealerHome, PanelDealerPage, PanelDealerQuery, PanelTotals
from vitrin.organizations.models import HQ_ROLES
from vitrin.organizations.scope import ScopeQuery, get_dealer

RESOURCES = (
    Resource.ORGANIZATION,
    Resource.SOCIAL_ACCOUNTS,
    Resource.CONTENT,
    Resource.APPROVALS,
    Resource.ADS,
    Resource.METRICS,
)

blueprint = Blueprint("dashboards", __name__)


@blueprint.get("/dealers/<uuid:dealer_id>/home")
@endpoint(*RESOURCES)
def get_dealer_home(dealer_id: UUID) -> DealerHome:
    return build_dealer_home(get_dealer(get_current_user(), dealer_id))


@blueprint.get("/panel/totals")
@endpoint(*RESOURCES, roles=HQ_ROLES)
def get_panel_totals(query: ScopeQuery) -> PanelTotals:
    return build_panel_totals(get_current_user(), query)


@blueprint.get("/panel/dealers")
@endpoint(*RESOURCES, roles=HQ_ROLES)
def list_panel_dealers(query: PanelDealerQuery) -> PanelDealerPage:
    return build_panel_dealer_page(get_current_user(), query)
