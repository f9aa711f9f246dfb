from uuid import UUID

from flask import Blueprint

from vitrin.approvals import listing, service
from vitrin.approvals.schemas import (
    ApprovalEntry,
    ApprovalPage,
    ApprovalQuery,
    BulkDecisionRequest,
    BulkDecisionResult,
    DecisionRequest,
    PendingApprovalCounts,
)
from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.organizations.models import HQ_ROLES
from vitrin.organizations.scope import ScopeQuery

blueprint = Blueprint("approvals", __name__)


@blueprint.get("/approvals")
@endpoint(Resource.APPROVALS, Resource.ADS, Resource.BRAND_RULES)
def list_approvals(query: ApprovalQuery) -> ApprovalPage:
    return listing.list_approvals(get_current_user(), query)


@blueprint.get("/approvals/counts")
@endpoint(Resource.APPROVALS)
def count_pending_approvals(query: ScopeQuery) -> PendingApprovalCounts:
    return listing.count_pending_approvals(get_current_user(), query)


@blueprint.patch("/approvals/<uuid:approval_id>")
@endpoint(Resource.APPROVALS, roles=HQ_ROLES)
def decide_approval(approval_id: UUID, json: DecisionRequest) -> ApprovalEntry:
    user = get_current_user()
    approval = service.decide_approval(user, approval_id, json.version, json)
    return listing.build_entries(user, [approval])[0]


@blueprint.post("/approvals/decisions")
@endpoint(Resource.APPROVALS, roles=HQ_ROLES)
def decide_approvals(json: BulkDecisionRequest) -> BulkDecisionResult:
    return service.decide_approvals(get_current_user(), json)
