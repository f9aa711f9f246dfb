"""Seeds an organization with its regions, dealers, users and Meta connections."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from dev.fake_meta.state import (
    PAGE_ID_PREFIX,
    build_instagram_id,
    build_page_token,
    build_user_token,
)
from dev.seed.metrics import skip_backfill
from vitrin.brand_rules.models import BrandRule
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.schemas import Schema
from vitrin.core.search import fold_text
from vitrin.organizations.models import Dealer, Language, Organization, Region, Role, Sector, User
from vitrin.social_accounts.models import AccountStatus, MetaConnection, Platform, SocialAccount
from vitrin.social_accounts.token_checks import TOKEN_CHECK_INTERVAL

REGION_NAMES = ("Marmara", "Ege", "İç Anadolu")
USER_NAMES = (
    "Deniz Kaya",
    "Elif Şahin",
    "Burak Öztürk",
    "Zeynep Çelik",
    "Emre Yıldız",
    "İpek Arslan",
)
BRAND_RULES = {
    "Fiyat vaadi içeren ifadeler kullanmayın.": ["bedava", "ucuz*", "garanti kredi"],
    "Rakip markaları anmayın ve karşılaştırma yapmayın.": ["rakipsiz"],
    "Görsellerde güncel logoyu kullanın, plakaları gizleyin.": [],
}


class DealerSeed(Schema):
    name: str = "Kadıköy Otomotiv"
    city: str | None = "İstanbul"
    phone: str | None = "+90 216 555 01 01"
    latitude: float = 40.99
    longitude: float = 29.03
    timezone: str = "Europe/Istanbul"
    requires_approval: bool = True
    monthly_ad_cap: Decimal = Decimal(20000)
    region_index: int = 0
    # None leaves the dealer without accounts.
    account_status: AccountStatus | None = AccountStatus.CONNECTED


@dataclass
class SeededNetwork:
    organization: Organization
    regions: list[Region]
    admin: User
    manager: User
    dealers: list[Dealer]
    dealer_users: dict[UUID, User]


def get_account_number(dealer: Dealer) -> str:
    return f"{dealer.id.int % 10**12:012d}"


def get_page_id(dealer: Dealer) -> str:
    return PAGE_ID_PREFIX + get_account_number(dealer)


def get_ad_account_id(dealer: Dealer) -> str:
    return f"30{get_account_number(dealer)}"


def build_social_account(dealer: Dealer, platform: Platform) -> SocialAccount:
    page_id = get_page_id(dealer)
    is_page = platform == Platform.FACEBOOK
    return SocialAccount(
        dealer=dealer,
        platform=platform,
        external_id=page_id if is_page else build_instagram_id(page_id),
        display_name=dealer.name if is_page else fold_text(dealer.name).replace(" ", ""),
        access_token=build_page_token(page_id),
    )


def build_meta_connection(dealer: Dealer) -> MetaConnection:
    user_id = f"20{get_account_number(dealer)}"
    return MetaConnection(
        dealer=dealer,
        meta_user_id=user_id,
        user_token=build_user_token(user_id),
        ad_account_id=get_ad_account_id(dealer),
        ad_account_name=dealer.name,
        ad_account_timezone=dealer.timezone,
        next_attempt_at=get_current_time() + TOKEN_CHECK_INTERVAL,
    )


def seed_accounts(dealer: Dealer, status: AccountStatus) -> None:
    records: list[SocialAccount | MetaConnection] = [build_meta_connection(dealer)]
    records += [build_social_account(dealer, platform) for platform in Platform]
    for record in records:
        record.status = status
        record.token_expires_at = get_current_time() + timedelta(
            days=-2 if status == AccountStatus.EXPIRED else 52
        )
    db.session.add_all(records)


def get_handle(name: str) -> str:
    return fold_text(name).split()[0]


def seed_dealer(seed: DealerSeed, region: Region) -> Dealer:
    dealer = Dealer(
        id=uuid4(),
        organization=region.organization,
        region=region,
        sector=Sector.AUTOMOTIVE,
        website=f"https://{get_handle(seed.name)}.example.com",
        **seed.model_dump(by_alias=False, exclude={"region_index", "account_status"}),
    )
    db.session.add(dealer)
    if seed.account_status:
        seed_accounts(dealer, seed.account_status)
    return dealer


def generate_email_domain() -> str:
    return f"n{uuid4().hex[:6]}.example.com"


def seed_network(seeds: list[DealerSeed], email_domain: str, language: Language) -> SeededNetwork:
    """A dealer user's email is the first word of the dealer's name, so those must differ."""
    organization = Organization(
        id=uuid4(), name="Anadolu Motor", default_language=language, currency="TRY"
    )
    regions = [Region(organization=organization, name=name) for name in REGION_NAMES]
    db.session.add_all(regions)
    dealers = [seed_dealer(seed, regions[seed.region_index]) for seed in seeds]

    def seed_user(handle: str, name: str, role: Role, **scope: object) -> User:
        user = User(
            organization=organization,
            email=f"{handle}@{email_domain}",
            name=name,
            role=role,
            language=language,
            **scope,
        )
        db.session.add(user)
        return user

    admin = seed_user("admin", "Selin Aydın", Role.HQ_ADMIN)
    manager = seed_user("manager", "Murat Demir", Role.HQ_MANAGER, regions=regions[:1])
    dealer_users = {
        dealer.id: seed_user(
            get_handle(dealer.name), USER_NAMES[index % len(USER_NAMES)], Role.DEALER, dealer=dealer
        )
        for index, dealer in enumerate(dealers)
    }
    db.session.flush()
    db.session.add_all(
        BrandRule(organization_id=organization.id, text=text, banned_words=words)
        for text, words in BRAND_RULES.items()
    )
    skip_backfill(dealers)
    db.session.commit()
    return SeededNetwork(organization, regions, admin, manager, dealers, dealer_users)
