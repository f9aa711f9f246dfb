from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python

from vitrin.audit.models import AuditAction, AuditEntry
from vitrin.core.database import db
from vitrin.organizations.models import User


def record_audit_entry(
    actor: User,
    action: AuditAction,
    subject_id: UUID,
    subject_name: str,
    changes: Mapping[str, tuple[object, object]] | None = None,
) -> None:
    """`changes` maps a camelCase field name to its old and new value."""
    db.session.add(
        AuditEntry(
            organization_id=actor.organization_id,
            actor_id=actor.id,
            actor_name=actor.name,
            action=action,
            subject_id=subject_id,
            subject_name=subject_name,
            changes=to_jsonable_python(changes or {}),
        )
    )
