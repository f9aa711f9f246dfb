from uuid import UUID

from sqlalchemy import bindparam, select

from vitrin.core.database import db
from vitrin.organizations.models import Dealer
from vitrin.suspensions.models import build_suspended_condition

# Built once, because it runs before every final request to Meta.
SUSPENSION_QUERY = select(build_suspended_condition()).where(Dealer.id == bindparam("dealer_id"))


def is_dealer_suspended(dealer_id: UUID) -> bool:
    return bool(db.session.scalar(SUSPENSION_QUERY, {"dealer_id": dealer_id}))
