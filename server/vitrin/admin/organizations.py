from sqlalchemy import Select, func, select

from vitrin.admin.changes import emit_admin_change, has_rows, lock_organization
from vitrin.admin.schemas import OrganizationCreation, OrganizationOverview
from vitrin.admin.users import add_invited_user, select_users
from vitrin.audit.models import AuditAction, AuditEntry
from vitrin.audit.recording import record_audit_entry
from vitrin.core.database import db
from vitrin.core.errors import ForbiddenError
from vitrin.organizations.models import Dealer, Organization, Region, Role, User
from vitrin.organizations.scope import build_dealer_scope
from vitrin.organizations.service import select_current_regions


def add_organization(creation: OrganizationCreation) -> None:
    """Create an organization and invite its first admin."""
    organization = Organization(
        **creation.model_dump(by_alias=False, exclude={"admin_name", "admin_email"})
    )
    admin = User(
        organization=organization,
        name=creation.admin_name,
        email=creation.admin_email,
        role=Role.HQ_ADMIN,
        language=creation.default_language,
    )
    add_invited_user(admin, "adminEmail")


def create_organization(actor: User, creation: OrganizationCreation) -> None:
    """`actor` gains no access to the new organization."""
    lock_organization(actor)
    if has_rows(
        AuditEntry.subject_id == creation.id,
        AuditEntry.actor_id == actor.id,
        AuditEntry.action == AuditAction.ORGANIZATION_CREATED,
    ):
        return
    if has_rows(Organization.id == creation.id):
        raise ForbiddenError
    add_organization(creation)
    changes = {"email": (None, creation.admin_email)}
    record_audit_entry(actor, AuditAction.ORGANIZATION_CREATED, creation.id, creation.name, changes)
    emit_admin_change(actor)


def count_rows(statement: Select[Region] | Select[Dealer] | Select[User]) -> int:
    return db.session.scalars(select(func.count()).select_from(statement.subquery())).one()


def build_overview(actor: User) -> OrganizationOverview:
    return OrganizationOverview(
        default_language=actor.organization.default_language,
        region_count=count_rows(select_current_regions(actor)),
        dealer_count=count_rows(select(Dealer).where(build_dealer_scope(actor))),
        user_count=count_rows(select_users(actor)),
    )
