import pytest
from sqlalchemy import update

from vitrin.core.database import db
from vitrin.core.errors import UnauthorizedError
from vitrin.organizations.models import User
from vitrin.organizations.scope import get_own_dealer


def test_user_deactivated_before_the_dealer_lock_is_refused(dealer_user):
    with db.engine.begin() as other_transaction:
        other_transaction.execute(update(User).values(active=False))

    with pytest.raises(UnauthorizedError):
        get_own_dealer(dealer_user, lock=True)
