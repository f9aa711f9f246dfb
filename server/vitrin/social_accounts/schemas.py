from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vitrin.core.schemas import Schema
from vitrin.social_accounts.models import AccountStatus, Platform
from vitrin.social_accounts.permissions import MetaFeature
from vitrin.social_accounts.status import ConnectionStatus

MetaId = Annotated[str, Field(pattern=r"^[0-9]{1,40}$")]


class SocialAccountsQuery(Schema):
    # Defaults to the dealer user's own dealer.
    dealer_id: UUID | None = None


class SocialAccountSummary(Schema):
    id: UUID
    platform: Platform
    external_id: str
    display_name: str
    status: AccountStatus
    token_expires_at: datetime | None


class AdAccountSummary(Schema):
    id: str
    name: str


class DealerAccounts(Schema):
    status: ConnectionStatus
    accounts: list[SocialAccountSummary]
    ad_account: AdAccountSummary | None
    days_until_expiry: int | None
    unavailable_features: list[MetaFeature]


class StartedMetaLogin(Schema):
    authorization_url: str
    # The address at which the browser returns to the app.
    return_url: str
    state: str


class MetaCodeRequest(Schema):
    state: str = Field(pattern=r"^[\w-]{1,100}$")
    code: str = Field(min_length=1, max_length=4000)


class PageOption(Schema):
    id: str
    name: str
    instagram_username: str | None
    can_publish: bool


class AdAccountOption(AdAccountSummary):
    currency: str
    is_active: bool


class LoginOptions(Schema):
    login_id: UUID
    pages: list[PageOption]
    ad_accounts: list[AdAccountOption]
    # Set while ads are open: the selection must keep this ad account.
    required_ad_account: AdAccountSummary | None
    unavailable_features: list[MetaFeature]


class AccountSelectionRequest(Schema):
    login_id: UUID
    page_id: MetaId
    includes_instagram: bool
    ad_account_id: MetaId | None
