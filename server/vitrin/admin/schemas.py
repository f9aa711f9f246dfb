from uuid import UUID

from pydantic import Field

from vitrin.admin.fields import (
    Currency,
    DealerFields,
    NewUserFields,
    RecordName,
    RegionFields,
    Timezone,
    UserFields,
)
from vitrin.admin.models import InvitationStatus
from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import Email, Money, Schema, VersionRequest
from vitrin.organizations.models import Language, Role, Sector
from vitrin.organizations.schemas import DealerSummary, RegionSummary


class AdminListQuery(PageQuery):
    search: str = Field(default="", max_length=200)


class OrganizationCreation(Schema):
    id: UUID
    name: RecordName
    currency: Currency
    timezone: Timezone
    default_language: Language
    admin_name: RecordName
    admin_email: Email


class OrganizationOverview(Schema):
    default_language: Language
    region_count: int
    dealer_count: int
    user_count: int


class TimezoneOption(Schema):
    # The IANA name.
    id: str
    # In the user's language.
    city: str
    utc_offset: str


class TimezonePage(Schema):
    items: list[TimezoneOption]
    next_cursor: str | None


class RegionCreation(RegionFields):
    id: UUID


class RegionUpdate(RegionFields, VersionRequest):
    pass


class AdminRegion(RegionSummary):
    version: int
    dealer_count: int


class AdminRegionPage(Schema):
    items: list[AdminRegion]
    next_cursor: str | None


class DealerInput(DealerFields):
    region_id: UUID


class DealerCreation(DealerInput):
    id: UUID


class DealerUpdate(DealerInput, VersionRequest):
    pass


class AdminDealerQuery(AdminListQuery):
    region_id: UUID | None = None


class AdminDealer(Schema):
    id: UUID
    version: int
    name: str
    region: RegionSummary
    sector: Sector
    latitude: float
    longitude: float
    timezone: str
    requires_approval: bool
    monthly_ad_cap: Money
    city: str | None
    phone: str | None
    website: str | None
    is_being_removed: bool = False


class AdminDealerPage(Schema):
    items: list[AdminDealer]
    next_cursor: str | None


class UserAccess(Schema):
    role: Role
    dealer_id: UUID | None
    region_ids: list[UUID] = Field(max_length=500)


class UserCreation(NewUserFields, UserAccess):
    id: UUID


class UserUpdate(UserFields, UserAccess, VersionRequest):
    active: bool


class AdminUserQuery(AdminListQuery):
    role: Role | None = None


class AdminUser(Schema):
    id: UUID
    version: int
    name: str
    email: str
    role: Role
    language: Language
    active: bool
    dealer: DealerSummary | None
    regions: list[RegionSummary]
    invitation_status: InvitationStatus | None = None


class AdminUserPage(Schema):
    items: list[AdminUser]
    next_cursor: str | None
