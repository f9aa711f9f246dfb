from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from vitrin.audit.models import AuditAction
from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import Schema


def convert_to_display_value(value: object) -> str | bool | None:
    if value is None or isinstance(value, bool):
        return value
    if isinstance(value, list):
        return ", ".join(map(str, value)) or None
    return f"{value:.2f}" if isinstance(value, Decimal) else str(value)


# camelCase field name -> value.
DisplayValues = dict[str, Annotated[str | bool | None, BeforeValidator(convert_to_display_value)]]


class AuditCategory(StrEnum):
    NETWORK = "network"
    USERS = "users"
    CAPS = "caps"
    APPROVALS = "approvals"
    BRAND = "brand"


class AuditLogQuery(PageQuery):
    search: str = Field(default="", max_length=200)
    category: AuditCategory | None = None


class AuditLogEntry(Schema):
    id: UUID
    created_at: datetime
    actor_name: str
    action: AuditAction
    subject_name: str
    previous_values: DisplayValues
    values: DisplayValues


class AuditLogPage(Schema):
    items: list[AuditLogEntry]
    next_cursor: str | None
