from sqlalchemy import select

from vitrin.core.database import db
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.models import MetaConnection, SocialAccount
from vitrin.social_accounts.permissions import list_unavailable_features
from vitrin.social_accounts.schemas import AdAccountSummary, DealerAccounts, SocialAccountSummary
from vitrin.social_accounts.status import build_connection_status, count_days_until


def describe_ad_account(connection: MetaConnection) -> AdAccountSummary | None:
    if connection.ad_account_id is None:
        return None
    return AdAccountSummary(id=connection.ad_account_id, name=connection.ad_account_name or "")


def build_dealer_accounts(dealer: Dealer) -> DealerAccounts:
    status, connection = db.session.execute(
        select(build_connection_status(), MetaConnection)
        .select_from(Dealer)
        .outerjoin(MetaConnection)
        .where(Dealer.id == dealer.id)
    ).one()
    accounts = db.session.scalars(
        select(SocialAccount).filter_by(dealer_id=dealer.id).order_by(SocialAccount.platform)
    )
    overview = DealerAccounts(
        status=status,
        accounts=[SocialAccountSummary.model_validate(account) for account in accounts],
        ad_account=None,
        days_until_expiry=None,
        unavailable_features=[],
    )
    if connection is None:
        return overview
    overview.unavailable_features = list_unavailable_features(connection.missing_permissions)
    if connection.token_expires_at is not None:
        overview.days_until_expiry = count_days_until(connection.token_expires_at)
    overview.ad_account = describe_ad_account(connection)
    return overview
