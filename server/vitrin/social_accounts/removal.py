"""The ways in which a connection ends: by the dealer's choice, or by a callback from Meta."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import delete, exists, select

from vitrin.ads.lifecycle import has_open_ads
from vitrin.ads.models import AdCampaign
from vitrin.core.database import db
from vitrin.core.errors import ConflictError
from vitrin.core.resources import Resource
from vitrin.core.signing import compute_signature, verify_signature
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import Dealer
from vitrin.social_accounts.models import AccountStatus, MetaConnection, MetaLogin, SocialAccount
from vitrin.social_accounts.status import invalidate_connection

DELETION_PURPOSE = "data-deletion"


def delete_connection(dealer: Dealer) -> None:
    for model in (MetaConnection, SocialAccount):
        db.session.execute(delete(model).filter_by(dealer_id=dealer.id))
    emit_dealer_change(dealer, Resource.SOCIAL_ACCOUNTS)


def disconnect_dealer(dealer: Dealer) -> None:
    """The caller holds the dealer's row lock.

    The token is not revoked at Meta, because the same Facebook user can serve other dealers.
    """
    if has_open_ads(dealer):
        raise ConflictError("ad_account_has_open_ads")
    delete_connection(dealer)


def delete_archived_connections() -> None:
    """An archived dealer needs its tokens only until the final spend of its ads has been read."""
    has_unsettled_ad = exists().where(
        AdCampaign.dealer_id == Dealer.id, AdCampaign.settled_at.is_(None)
    )
    archived_dealers = select(Dealer).join(MetaConnection).where(Dealer.archived_at.is_not(None))
    for dealer in db.session.scalars(archived_dealers.where(~has_unsettled_ad)).all():
        delete_connection(dealer)


def revoke_meta_user(meta_user_id: str) -> Sequence[Dealer]:
    """Invalidate every connection that the Facebook user made, and return their dealers."""
    dealers = db.session.scalars(
        select(Dealer)
        .join(MetaConnection)
        .where(MetaConnection.meta_user_id == meta_user_id)
        .order_by(Dealer.id)
        .with_for_update(of=Dealer, key_share=True)
    ).all()
    db.session.execute(delete(MetaLogin).filter_by(meta_user_id=meta_user_id))
    for dealer in dealers:
        invalidate_connection(dealer, AccountStatus.REVOKED)
    return dealers


def delete_meta_user_data(meta_user_id: str) -> str:
    """Return a confirmation code. It is signed, so that confirming it needs no stored record."""
    for dealer in revoke_meta_user(meta_user_id):
        delete_connection(dealer)
    nonce = uuid4().hex
    return nonce + compute_signature(DELETION_PURPOSE, nonce)


def verify_confirmation_code(code: str) -> bool:
    return verify_signature(DELETION_PURPOSE, code[:32], code[32:])
