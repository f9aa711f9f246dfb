"""The steps that every admin change shares: locking, comparing, auditing and announcing."""

from collections.abc import Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, and_, select

from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.core.database import db
from vitrin.core.errors import FieldError, ForbiddenError, ValidationFailedError
from vitrin.core.resources import Resource
from vitrin.core.search import build_folded_text, fold_text
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import HQ_ROLES, Dealer, Organization, Region, Role, User


def lock_organization(actor: User) -> None:
    """Serialize admin changes, so that unique names and the last admin hold under concurrency."""
    db.session.execute(
        select(Organization.id)
        .where(Organization.id == actor.organization_id)
        .with_for_update(key_share=True)
    )
    # The previous holder of the lock may have demoted `actor`.
    if not has_rows(User.id == actor.id, User.active, User.role == Role.HQ_ADMIN):
        raise ForbiddenError


def has_rows(*conditions: Any) -> bool:
    return db.session.scalar(select(1).where(*conditions).limit(1)) is not None


def check_name_available(actor: User, model: type[Region | Dealer], name: str) -> None:
    """The import matches records by folded name, so two must not share one."""
    if has_rows(
        model.organization_id == actor.organization_id,
        model.archived_at.is_(None),
        build_folded_text(model.name) == fold_text(name),
    ):
        raise ValidationFailedError(FieldError(field="name", code="name_in_use"))


def check_rename_allowed(actor: User, record: Region | Dealer, name: str) -> None:
    if fold_text(name) != fold_text(record.name):
        check_name_available(actor, type(record), name)


def select_changed_values(record: object, values: Mapping[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(record, name) != value}


def describe_value(value: object) -> object:
    """Replace related records with their names."""
    if isinstance(value, list):
        return [describe_value(element) for element in value]
    return value.name if isinstance(value, Region | Dealer) else value


def record_creation(
    actor: User, action: AuditAction, record: Dealer | User, values: Mapping[str, Any]
) -> None:
    changes = {
        to_camel(name): (None, describe_value(value))
        for name, value in values.items()
        if name != "name" and value not in (None, [])
    }
    record_audit_entry(actor, action, record.id, record.name, changes)


def apply_changes(
    actor: User, action: AuditAction, record: Region | Dealer | User, values: Mapping[str, Any]
) -> None:
    """Assign the `values` that differ, increment the version and write one audit entry."""
    changes = {}
    for name, value in select_changed_values(record, values).items():
        changes[to_camel(name)] = (describe_value(getattr(record, name)), describe_value(value))
        setattr(record, name, value)
    if changes:
        record.version += 1
        record_audit_entry(actor, action, record.id, record.name, changes)


def emit_admin_change(actor: User) -> None:
    headquarters = and_(User.organization_id == actor.organization_id, User.role.in_(HQ_ROLES))
    emit_change(headquarters, Resource.ORGANIZATION, Resource.AUDIT)


def emit_access_change(recipients: ColumnElement[bool]) -> None:
    """Make open apps refetch everything. Call it while the recipients still have sessions."""
    emit_change(recipients, *Resource)
