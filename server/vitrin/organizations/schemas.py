from uuid import UUID

from vitrin.core.schemas import Schema
from vitrin.organizations.models import Language, Role


class OrganizationSummary(Schema):
    id: UUID
    name: str
    currency: str
    timezone: str


class RegionSummary(Schema):
    id: UUID
    name: str


class DealerSummary(Schema):
    id: UUID
    name: str
    region_id: UUID
    timezone: str


class OwnDealer(DealerSummary):
    requires_approval: bool
    latitude: float
    longitude: float
    website: str | None


class Profile(Schema):
    id: UUID
    email: str
    name: str
    role: Role
    language: Language
    organization: OrganizationSummary
    dealer: OwnDealer | None
    regions: list[RegionSummary]
    # Of the dealer's timezone, or else the organization's. It gives the app today's date offline.
    utc_offset_minutes: int | None = None


class ProfileUpdate(Schema):
    language: Language


class DealerSummaryPage(Schema):
    items: list[DealerSummary]
    next_cursor: str | None
