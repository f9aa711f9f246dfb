"""Which dealers a user may access, as SQL conditions for the base query of every read."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select

from vitrin.core.database import Entity, db
from vitrin.core.errors import ForbiddenError, NotFoundError, UnauthorizedError
from vitrin.core.schemas import Schema
from vitrin.organizations.models import Dealer, Region, Role, User, user_regions

Record = TypeVar("Record", bound=Entity)


class ScopeQuery(Schema):
    """Narrows a read to one region or one dealer within the user's scope."""

    region_id: UUID | None = None
    dealer_id: UUID | None = None


def build_region_scope(user: User) -> ColumnElement[bool]:
    """Condition on `Region`. A dealer user has no region in scope."""
    if user.role == Role.HQ_ADMIN:
        return Region.organization_id == user.organization_id
    return Region.id.in_(select(user_regions.c.region_id).where(user_regions.c.user_id == user.id))


def build_dealer_scope(
    user: User, query: ScopeQuery | None = None, *, include_archived: bool = False
) -> ColumnElement[bool]:
    """Condition on `Dealer`. Raises ForbiddenError if `query` names an id that is out of scope."""
    conditions = [Dealer.organization_id == user.organization_id]
    if user.role == Role.DEALER:
        conditions.append(Dealer.id == user.dealer_id)
    elif user.role == Role.HQ_MANAGER:
        conditions.append(Dealer.region_id.in_(select(Region.id).where(build_region_scope(user))))
    if not include_archived:
        conditions.append(Dealer.archived_at.is_(None))
    if query and query.region_id:
        conditions.append(Dealer.region_id == get_region(user, query.region_id).id)
    if query and query.dealer_id:
        conditions.append(Dealer.id == get_dealer(user, query.dealer_id).id)
    return and_(*conditions)


def get_in_scope(
    model: type[Record], record_id: UUID, statement: Select[Record], *, lock: bool = False
) -> Record:
    """Load `record_id` through the scoped `statement`: 404 if absent, 403 if out of scope."""
    statement = statement.where(model.id == record_id)
    if lock:
        statement = statement.with_for_update(of=model, key_share=True).execution_options(
            populate_existing=True
        )
    record = db.session.scalar(statement)
    if record is not None:
        return record
    if db.session.scalar(select(model.id).where(model.id == record_id)) is None:
        raise NotFoundError
    raise ForbiddenError


def get_dealer_record(
    user: User, model: type[Record], record_id: UUID, *, lock: bool = False
) -> Record:
    """Load a record of a `model` that has a foreign key to `Dealer`."""
    statement = select(model).join(Dealer).where(build_dealer_scope(user, include_archived=True))
    return get_in_scope(model, record_id, statement, lock=lock)


def get_dealer(user: User, dealer_id: UUID, *, lock: bool = False) -> Dealer:
    statement = select(Dealer).where(build_dealer_scope(user, include_archived=True))
    return get_in_scope(Dealer, dealer_id, statement, lock=lock)


def get_own_dealer(user: User, *, lock: bool = False) -> Dealer:
    if user.dealer_id is None:
        raise ForbiddenError
    dealer = get_dealer(user, user.dealer_id, lock=lock)
    # Deleting a dealer deactivates its users under this lock, possibly while this request waited.
    if lock and not db.session.scalar(select(User.active).where(User.id == user.id)):
        raise UnauthorizedError
    return dealer


def get_region(user: User, region_id: UUID, *, lock: bool = False) -> Region:
    statement = select(Region).where(build_region_scope(user))
    return get_in_scope(Region, region_id, statement, lock=lock)


def build_overseer_condition(dealer: Dealer) -> ColumnElement[bool]:
    """Condition on `User`: the admins, and the managers of the dealer's region."""
    manager_ids = select(user_regions.c.user_id).where(user_regions.c.region_id == dealer.region_id)
    return and_(
        User.organization_id == dealer.organization_id,
        or_(User.role == Role.HQ_ADMIN, User.id.in_(manager_ids)),
    )
