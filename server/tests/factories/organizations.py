from decimal import Decimal
from uuid import uuid4

from tests.factories.records import save_record
from vitrin.organizations.models import Dealer, Language, Organization, Region, Role, Sector, User


def create_organization(**overrides):
    defaults = {"name": "Anadolu Motor", "default_language": Language.TURKISH, "currency": "TRY"}
    return save_record(Organization, defaults, overrides)


def create_region(organization, **overrides):
    return save_record(Region, {"organization": organization, "name": "Marmara"}, overrides)


def create_dealer(region, **overrides):
    defaults = {
        "organization_id": region.organization_id,
        "region": region,
        "name": "Kadıköy Otomotiv",
        "sector": Sector.AUTOMOTIVE,
        "latitude": 40.99,
        "longitude": 29.03,
        "timezone": "Europe/Istanbul",
        "requires_approval": True,
        "monthly_ad_cap": Decimal(5000),
        "city": "İstanbul",
        "phone": "+90 216 555 01 01",
        "website": "https://kadikoy.example.com",
    }
    return save_record(Dealer, defaults, overrides)


def create_user(organization_id, role, **overrides):
    defaults = {
        "organization_id": organization_id,
        "role": role,
        "email": f"{uuid4().hex}@example.com",
        "name": "Deniz Kaya",
        "language": Language.ENGLISH,
    }
    return save_record(User, defaults, overrides)


def create_dealer_user(dealer, **overrides):
    return create_user(dealer.organization_id, Role.DEALER, dealer=dealer, **overrides)


def create_manager(*regions, **overrides):
    return create_user(regions[0].organization_id, Role.HQ_MANAGER, regions=[*regions], **overrides)


def create_admin(organization, **overrides):
    return create_user(organization.id, Role.HQ_ADMIN, **overrides)
