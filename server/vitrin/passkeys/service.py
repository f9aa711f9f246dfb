from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from vitrin.core.database import db
from vitrin.organizations.models import User
from vitrin.organizations.scope import get_in_scope
from vitrin.passkeys.models import Passkey


def select_passkeys(user: User) -> Select[Passkey]:
    return select(Passkey).where(Passkey.user_id == user.id)


def list_passkeys(user: User) -> Sequence[Passkey]:
    return db.session.scalars(select_passkeys(user).order_by(Passkey.created_at)).all()


def delete_passkey(user: User, passkey_id: UUID) -> None:
    db.session.delete(get_in_scope(Passkey, passkey_id, select_passkeys(user), lock=True))
