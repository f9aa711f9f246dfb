from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.organizations.scope import get_dealer, get_own_dealer
from vitrin.social_accounts.overview import build_dealer_accounts
from vitrin.social_accounts.schemas import DealerAccounts, SocialAccountsQuery

blueprint = Blueprint("social_accounts", __name__, url_prefix="/social-accounts")


@blueprint.get("")
@endpoint(Resource.SOCIAL_ACCOUNTS)
def get_social_accounts(query: SocialAccountsQuery) -> DealerAccounts:
    user = get_current_user()
    dealer = get_dealer(user, query.dealer_id) if query.dealer_id else get_own_dealer(user)
    return build_dealer_accounts(dealer)
