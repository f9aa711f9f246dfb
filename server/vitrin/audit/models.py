from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, column
from sqlalchemy.orm import Mapped, mapped_column

from vitrin.core.database import Entity
from vitrin.core.search import build_folded_text


class AuditAction(StrEnum):
    ORGANIZATION_CREATED = "organization_created"
    REGION_CREATED = "region_created"
    REGION_UPDATED = "region_updated"
    REGION_DELETED = "region_deleted"
    DEALER_CREATED = "dealer_created"
    DEALER_UPDATED = "dealer_updated"
    DEALER_DELETED = "dealer_deleted"
    DEALER_ARCHIVED = "dealer_archived"
    USER_CREATED = "user_created"
    USER_UPDATED = "user_updated"
    USER_DELETED = "user_deleted"
    IMPORT_APPLIED = "import_applied"
    BRAND_RULE_CREATED = "brand_rule_created"
    BRAND_RULE_UPDATED = "brand_rule_updated"
    BRAND_RULE_DELETED = "brand_rule_deleted"
    CAP_CHANGED = "cap_changed"
    CONTENT_APPROVED = "content_approved"
    CONTENT_REJECTED = "content_rejected"
    AD_APPROVED = "ad_approved"
    AD_REJECTED = "ad_rejected"
    PUBLISHING_SUSPENDED = "publishing_suspended"
    PUBLISHING_RESUMED = "publishing_resumed"


class AuditEntry(Entity):
    """Names are copied, so that an entry stays readable after its actor or subject is deleted."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "organization_id", "created_at", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    actor_name: Mapped[str]
    action: Mapped[AuditAction] = mapped_column(index=True)
    subject_id: Mapped[UUID] = mapped_column(index=True)
    subject_name: Mapped[str]
    # camelCase field name -> [old value, new value].
    changes: Mapped[dict[str, Any]]
    # Stored, because folding every name of a long log takes seconds.
    search_text: Mapped[str] = mapped_column(
        Computed(
            build_folded_text(column("actor_name", Text) + " " + column("subject_name", Text)),
            persisted=True,
        )
    )
