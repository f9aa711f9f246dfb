from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.organizations.models import Role
from vitrin.organizations.scope import get_dealer, get_own_dealer
from vitrin.social_accounts import login, removal, selection
from vitrin.social_accounts.overview import build_dealer_accounts
from vitrin.social_accounts.schemas import (
    AccountSelectionRequest,
    DealerAccounts,
    LoginOptions,
    MetaCodeRequest,
    SocialAccountsQuery,
    StartedMetaLogin,
)

blueprint = Blueprint("social_accounts", __name__, url_prefix="/social-accounts")


@blueprint.get("")
@endpoint(Resource.SOCIAL_ACCOUNTS)
def get_social_accounts(query: SocialAccountsQuery) -> DealerAccounts:
    user = get_current_user()
    dealer = get_dealer(user, query.dealer_id) if query.dealer_id else get_own_dealer(user)
    return build_dealer_accounts(dealer)


@blueprint.post("/login")
@endpoint(Resource.SOCIAL_ACCOUNTS, roles=[Role.DEALER])
def start_meta_login() -> StartedMetaLogin:
    user = get_current_user()
    return login.start_login(user, get_own_dealer(user))


@blueprint.post("/login/code")
@endpoint(Resource.SOCIAL_ACCOUNTS, roles=[Role.DEALER])
def redeem_meta_code(json: MetaCodeRequest) -> LoginOptions:
    user = get_current_user()
    login_id, grant = login.redeem_code(user, json)
    return selection.build_login_options(get_own_dealer(user), login_id, grant)


@blueprint.put("")
@endpoint(Resource.SOCIAL_ACCOUNTS, roles=[Role.DEALER])
def select_social_accounts(json: AccountSelectionRequest) -> DealerAccounts:
    user = get_current_user()
    dealer = get_own_dealer(user, lock=True)
    selection.connect_selection(dealer, login.consume_grant(user, dealer, json.login_id), json)
    return build_dealer_accounts(dealer)


@blueprint.delete("")
@endpoint(Resource.SOCIAL_ACCOUNTS, roles=[Role.DEALER])
def disconnect_social_accounts() -> None:
    removal.disconnect_dealer(get_own_dealer(get_current_user(), lock=True))
