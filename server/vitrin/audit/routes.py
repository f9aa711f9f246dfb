from flask import Blueprint

from vitrin.audit import service
from vitrin.audit.schemas import AuditLogPage, AuditLogQuery
from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.organizations.models import Role

blueprint = Blueprint("audit", __name__)


@blueprint.get("/audit-entries")
@endpoint(Resource.AUDIT, roles=[Role.HQ_ADMIN])
def list_audit_entries(query: AuditLogQuery) -> AuditLogPage:
    return service.list_entries(get_current_user(), query)
