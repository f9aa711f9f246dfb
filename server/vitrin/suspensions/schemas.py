from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from vitrin.core.schemas import Schema
from vitrin.organizations.schemas import RegionSummary


class SuspensionRequest(Schema):
    id: UUID
    # Null suspends the whole organization.
    region_ids: Annotated[list[UUID], Field(min_length=1, max_length=500)] | None
    reason: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]


class SuspensionSummary(Schema):
    id: UUID
    region: RegionSummary | None
    reason: str
    author_name: str | None
    created_at: datetime
    resumed_at: datetime | None
    can_resume: bool


class ActiveSuspensions(Schema):
    items: list[SuspensionSummary]


class SuspensionPage(Schema):
    items: list[SuspensionSummary]
    next_cursor: str | None
