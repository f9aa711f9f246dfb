from datetime import datetime
from uuid import UUID

from vitrin.core.schemas import Schema


class AdLead(Schema):
    id: UUID
    submitted_at: datetime
    full_name: str | None
    email: str | None
    phone: str | None
    contacted_at: datetime | None


class AdLeadPage(Schema):
    items: list[AdLead]
    next_cursor: str | None
    retention_day_count: int


class LeadUpdate(Schema):
    is_contacted: bool
