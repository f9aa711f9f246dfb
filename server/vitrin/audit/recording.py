from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python

from vitrin.audit.models import AuditAction, AuditEntry
from vitrin.core.database import db
from vitrin.organizations.models import User

# camelCase field name -> old value and new value.
Changes = Mapping[str, tuple[object, object]]


def build_audit_row(
    actor: User, action: AuditAction, subject_id: UUID, subject_name: str, changes: Changes
) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "organization_id": actor.organization_id,
        "actor_id": actor.id,
        "actor_name": actor.name,
        "action": action,
        "subject_id": subject_id,
        "subject_name": subject_name,
        "changes": to_jsonable_python(changes),
    }


def record_audit_entry(
    actor: User,
    action: AuditAction,
    subject_id: UUID,
    subject_name: str,
    changes: Changes | None = None,
) -> None:
    row = build_audit_row(actor, action, subject_id, subject_name, changes or {})
    db.session.add(AuditEntry(**row))
