"""The Meta accounts and tokens with which a dealer advertises."""

from dataclasses import dataclass

from babel.core import get_global
from sqlalchemy import select

from vitrin.ads.schemas import AdBlocker
from vitrin.core.database import db
from vitrin.meta.graph import GraphClient
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.models import AccountStatus, MetaConnection, Platform, SocialAccount


@dataclass(frozen=True)
class AdAccess:
    account_id: str
    page_id: str
    instagram_id: str | None
    user_client: GraphClient
    page_client: GraphClient


def load_access(dealer: Dealer) -> AdAccess | AdBlocker:
    connection = db.session.scalar(select(MetaConnection).filter_by(dealer_id=dealer.id))
    accounts = {
        account.platform: account
        for account in db.session.scalars(select(SocialAccount).filter_by(dealer_id=dealer.id))
    }
    page, instagram = accounts.get(Platform.FACEBOOK), accounts.get(Platform.INSTAGRAM)
    if connection is None or connection.ad_account_id is None or page is None:
        return AdBlocker.NOT_CONNECTED
    if connection.status != AccountStatus.CONNECTED:
        return AdBlocker.RECONNECT_REQUIRED
    return AdAccess(
        account_id=connection.ad_account_id,
        page_id=page.external_id,
        instagram_id=instagram.external_id if instagram else None,
        user_client=GraphClient(connection.user_token),
        page_client=GraphClient(page.access_token),
    )


def get_country(dealer: Dealer) -> str | None:
    """A dealer has no address, so its country is that of its timezone."""
    zone = get_global("zone_aliases").get(dealer.timezone, dealer.timezone)
    country: str | None = get_global("zone_territories").get(zone)
    return country if country and country.isalpha() else None
