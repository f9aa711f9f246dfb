from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.pagination import PageQuery
from vitrin.core.resources import Resource
from vitrin.leads import service
from vitrin.leads.schemas import AdLead, AdLeadPage, LeadUpdate
from vitrin.organizations.models import Role

blueprint = Blueprint("leads", __name__)


@blueprint.get("/ads/<uuid:ad_id>/leads")
@endpoint(Resource.LEADS, roles=[Role.DEALER])
def list_leads(ad_id: UUID, query: PageQuery) -> AdLeadPage:
    return service.list_leads(get_current_user(), ad_id, query)


@blueprint.patch("/leads/<uuid:lead_id>")
@endpoint(Resource.LEADS, roles=[Role.DEALER])
def update_lead(lead_id: UUID, json: LeadUpdate) -> AdLead:
    return service.update_lead(get_current_user(), lead_id, json)
