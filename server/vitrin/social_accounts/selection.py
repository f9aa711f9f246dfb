"""Turns a login's grant into the dealer's Page, Instagram account and ad account."""

from uuid import UUID

from sqlalchemy import exists, func, select

from vitrin.ads.lifecycle import has_open_ads
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, FieldError, ValidationFailedError
from vitrin.core.resources import Resource
from vitrin.core.search import fold_text
from vitrin.meta.login import ManagedAdAccount, ManagedPage
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.login import LoginGrant
from vitrin.social_accounts.models import AccountStatus, MetaConnection, Platform, SocialAccount
from vitrin.social_accounts.overview import describe_ad_account
from vitrin.social_accounts.permissions import list_unavailable_features
from vitrin.social_accounts.schemas import (
    AccountSelectionRequest,
    AdAccountOption,
    AdAccountSummary,
    LoginOptions,
    PageOption,
)
from vitrin.social_accounts.token_checks import TOKEN_CHECK_INTERVAL


def find_connection(dealer: Dealer) -> MetaConnection | None:
    return db.session.scalar(select(MetaConnection).filter_by(dealer_id=dealer.id))


def find_required_ad_account(dealer: Dealer) -> AdAccountSummary | None:
    """The current ad account while it has open ads, which a switch would leave unmanaged."""
    connection = find_connection(dealer)
    return describe_ad_account(connection) if connection and has_open_ads(dealer) else None


def build_login_options(dealer: Dealer, login_id: UUID, grant: LoginGrant) -> LoginOptions:
    pages = [
        PageOption(
            id=page.id,
            name=page.name,
            instagram_username=page.instagram_business_account
            and page.instagram_business_account.username,
            can_publish=page.can_publish,
        )
        for page in grant.pages
    ]
    ad_accounts = [
        AdAccountOption(
            id=account.account_id,
            name=account.name,
            currency=account.currency,
            is_active=account.is_active,
        )
        for account in grant.ad_accounts
    ]
    return LoginOptions(
        login_id=login_id,
        pages=sorted(pages, key=lambda page: fold_text(page.name)),
        ad_accounts=sorted(ad_accounts, key=lambda account: fold_text(account.name)),
        required_ad_account=find_required_ad_account(dealer),
        unavailable_features=list_unavailable_features(grant.missing_permissions),
    )


def get_selected_page(dealer: Dealer, grant: LoginGrant, page_id: str) -> ManagedPage:
    page = next((page for page in grant.pages if page.id == page_id), None)
    if page is None or not page.can_publish:
        raise ValidationFailedError(FieldError(field="pageId", code="page_not_publishable"))
    # No row exists to lock, so the lock is on the id. It lasts until the commit.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(page_id, 0))))
    # Two dealers on one Page would count its reach twice and post brand posts twice.
    is_taken = exists().where(
        SocialAccount.external_id == page_id,
        SocialAccount.dealer_id == Dealer.id,
        Dealer.id != dealer.id,
        Dealer.organization_id == dealer.organization_id,
        Dealer.archived_at.is_(None),
    )
    if db.session.scalar(select(is_taken)):
        raise ValidationFailedError(FieldError(field="pageId", code="page_already_connected"))
    return page


def get_selected_ad_account(dealer: Dealer, grant: LoginGrant, account_id: str) -> ManagedAdAccount:
    account = next((entry for entry in grant.ad_accounts if entry.account_id == account_id), None)
    if account is None or not account.is_active:
        raise ValidationFailedError(FieldError(field="adAccountId", code="ad_account_inactive"))
    if account.currency != dealer.organization.currency:
        raise ValidationFailedError(
            FieldError(
                field="adAccountId",
                code="ad_account_currency_mismatch",
                params={"currency": account.currency, "expected": dealer.organization.currency},
            )
        )
    return account


def store_ad_account(
    dealer: Dealer, connection: MetaConnection, grant: LoginGrant, account_id: str | None
) -> None:
    if required_account := find_required_ad_account(dealer):
        if account_id != required_account.id:
            raise ConflictError("ad_account_has_open_ads")
        # It is kept even if this login cannot access it, so that publishing can be reconnected.
        return
    account = get_selected_ad_account(dealer, grant, account_id) if account_id else None
    connection.ad_account_id = account.account_id if account else None
    connection.ad_account_name = account.name if account else None
    connection.ad_account_timezone = account.timezone_name if account else None


def store_social_accounts(
    dealer: Dealer, grant: LoginGrant, page: ManagedPage, *, includes_instagram: bool
) -> None:
    """Keep the row of an account that is selected again, since its metric pulls refer to it."""
    names = {(Platform.FACEBOOK, page.id): page.name}
    if includes_instagram and (instagram := page.instagram_business_account):
        names[Platform.INSTAGRAM, instagram.id] = instagram.username
    accounts = {
        (account.platform, account.external_id): account
        for account in db.session.scalars(select(SocialAccount).filter_by(dealer_id=dealer.id))
    }
    for key in accounts.keys() - names.keys():
        db.session.delete(accounts[key])
    db.session.flush()
    for (platform, external_id), name in names.items():
        account = accounts.get((platform, external_id)) or SocialAccount(
            dealer=dealer, platform=platform, external_id=external_id
        )
        account.display_name = name
        account.access_token = str(page.access_token)
        account.token_expires_at = grant.expires_at
        account.status = AccountStatus.CONNECTED
        db.session.add(account)


def connect_selection(dealer: Dealer, grant: LoginGrant, request: AccountSelectionRequest) -> None:
    """The caller holds the dealer's row lock, which also excludes the submission of an ad."""
    page = get_selected_page(dealer, grant, request.page_id)
    connection = find_connection(dealer) or MetaConnection(dealer_id=dealer.id)
    store_ad_account(dealer, connection, grant, request.ad_account_id)
    connection.meta_user_id = grant.meta_user_id
    connection.user_token = grant.user_token
    connection.token_expires_at = grant.expires_at
    connection.missing_permissions = grant.missing_permissions
    connection.status = AccountStatus.CONNECTED
    connection.connected_at = get_current_time()
    connection.next_attempt_at = connection.connected_at + TOKEN_CHECK_INTERVAL
    db.session.add(connection)
    store_social_accounts(dealer, grant, page, includes_instagram=request.includes_instagram)
    emit_dealer_change(dealer, Resource.SOCIAL_ACCOUNTS)
