from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import ColumnElement, Select, delete, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import contains_eager, selectinload

from vitrin.admin.changes import (
    apply_changes,
    emit_access_change,
    emit_admin_change,
    has_rows,
    lock_organization,
    record_creation,
)
from vitrin.admin.dealers import is_being_removed
from vitrin.admin.invitations import queue_invitations
from vitrin.admin.models import Invitation
from vitrin.admin.regions import get_current_region
from vitrin.admin.schemas import (
    AdminUser,
    AdminUserPage,
    AdminUserQuery,
    UserAccess,
    UserCreation,
    UserUpdate,
)
from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.auth.models import AuthSession
from vitrin.core.database import db
from vitrin.core.errors import (
    ApiError,
    ConflictError,
    FieldError,
    ValidationFailedError,
    check_version,
)
from vitrin.core.pagination import paginate
from vitrin.core.search import build_search_condition
from vitrin.organizations.models import Dealer, Region, Role, User
from vitrin.organizations.scope import get_dealer, get_in_scope
from vitrin.organizations.service import select_current_regions


def select_users(actor: User) -> Select[User]:
    return select(User).where(User.organization_id == actor.organization_id)


def get_user(actor: User, user_id: UUID, *, lock: bool = False) -> User:
    return get_in_scope(User, user_id, select_users(actor), lock=lock)


def describe_users(users: list[User]) -> list[AdminUser]:
    is_listed = Invitation.user_id.in_(user.id for user in users)
    invitations = db.session.scalars(select(Invitation).where(is_listed))
    status_by_user_id = {invitation.user_id: invitation.status for invitation in invitations}
    descriptions = [AdminUser.model_validate(user) for user in users]
    for description in descriptions:
        description.invitation_status = status_by_user_id.get(description.id)
    return descriptions


def describe_user(user: User) -> AdminUser:
    return describe_users([user])[0]


def list_users(actor: User, query: AdminUserQuery) -> AdminUserPage:
    searched_columns = (User.name, User.email, Dealer.name)
    statement = (
        select_users(actor)
        .outerjoin(User.dealer)
        .where(or_(*(build_search_condition(column, query.search) for column in searched_columns)))
        .options(contains_eager(User.dealer), selectinload(User.regions))
    )
    if query.role:
        statement = statement.where(User.role == query.role)
    users, next_cursor = paginate(statement, query, [User.name, User.id])
    return AdminUserPage(items=describe_users(users), next_cursor=next_cursor)


def resolve_dealer(actor: User, dealer_id: UUID | None, *, is_active: bool) -> Dealer:
    if dealer_id is None:
        raise ValidationFailedError(FieldError(field="dealerId", code="required"))
    dealer = get_dealer(actor, dealer_id)
    if is_active and (dealer.archived_at or is_being_removed(dealer)):
        raise ValidationFailedError(FieldError(field="dealerId", code="dealer_removed"))
    return dealer


def resolve_regions(actor: User, region_ids: list[UUID], *, is_active: bool) -> list[Region]:
    if is_active and not region_ids:
        raise ValidationFailedError(FieldError(field="regionIds", code="required"))
    statement = select_current_regions(actor).where(Region.id.in_(region_ids))
    regions = list(db.session.scalars(statement.order_by(Region.name)))
    for missing_id in set(region_ids) - {region.id for region in regions}:
        # Raises 403 or 404.
        get_current_region(actor, missing_id)
    return regions


def resolve_access(actor: User, access: UserAccess, *, is_active: bool) -> dict[str, Any]:
    """Return the role with the one kind of scope that applies to it."""
    values: dict[str, Any] = {"role": access.role, "dealer": None, "regions": []}
    if access.role == Role.DEALER:
        values["dealer"] = resolve_dealer(actor, access.dealer_id, is_active=is_active)
    elif access.role == Role.HQ_MANAGER:
        values["regions"] = resolve_regions(actor, access.region_ids, is_active=is_active)
    return values


@contextmanager
def raise_on_duplicate(error: ApiError) -> Iterator[None]:
    """Emails are unique across organizations, so the organization's lock cannot protect them."""
    try:
        yield
        db.session.flush()
    except IntegrityError as cause:
        if isinstance(cause.orig, UniqueViolation):
            raise error from cause
        raise


def add_invited_user(user: User, email_field: str) -> None:
    error = ValidationFailedError(FieldError(field=email_field, code="email_unavailable"))
    with raise_on_duplicate(error):
        db.session.add(user)
    queue_invitations([user.id])


def create_user(actor: User, creation: UserCreation) -> User:
    lock_organization(actor)
    if has_rows(User.id == creation.id):
        return get_user(actor, creation.id)
    if has_rows(User.organization_id == actor.organization_id, User.email == creation.email):
        raise ValidationFailedError(FieldError(field="email", code="email_in_use"))
    values = {"name": creation.name, "email": creation.email, "language": creation.language}
    values |= resolve_access(actor, creation, is_active=True)
    user = User(id=creation.id, organization_id=actor.organization_id, **values)
    add_invited_user(user, "email")
    record_creation(actor, AuditAction.USER_CREATED, user, values)
    emit_admin_change(actor)
    return user


def check_another_admin_remains(user: User) -> None:
    if not has_rows(
        User.organization_id == user.organization_id,
        User.role == Role.HQ_ADMIN,
        User.active,
        User.id != user.id,
    ):
        raise ConflictError("last_admin")


def sign_out_users(condition: ColumnElement[bool]) -> None:
    """The event makes an open app send a request, whose 401 signs it out."""
    emit_access_change(condition)
    user_ids = select(User.id).where(condition)
    db.session.execute(delete(AuthSession).where(AuthSession.user_id.in_(user_ids)))


def update_user(actor: User, user_id: UUID, update: UserUpdate) -> User:
    lock_organization(actor)
    user = get_user(actor, user_id, lock=True)
    check_version(user.version, update.version)
    if not (update.active and update.role == Role.HQ_ADMIN):
        check_another_admin_remains(user)
    values = {"name": update.name, "language": update.language, "active": update.active}
    values |= resolve_access(actor, update, is_active=update.active)
    if update.active:
        emit_access_change(User.id == user.id)
    else:
        sign_out_users(User.id == user.id)
    # A flush between the role and the dealer would violate the constraint that pairs them.
    with db.session.no_autoflush:
        apply_changes(actor, AuditAction.USER_UPDATED, user, values)
    emit_admin_change(actor)
    return user


def delete_user(actor: User, user_id: UUID) -> None:
    lock_organization(actor)
    user = get_user(actor, user_id, lock=True)
    check_another_admin_remains(user)
    record_audit_entry(
        actor, AuditAction.USER_DELETED, user.id, user.name, {"email": (user.email, None)}
    )
    sign_out_users(User.id == user.id)
    emit_admin_change(actor)
    db.session.delete(user)


def resend_invitation(actor: User, user_id: UUID) -> None:
    user = get_user(actor, user_id, lock=True)
    if not user.active:
        raise ConflictError("invalid_state")
    db.session.execute(delete(Invitation).where(Invitation.user_id == user.id))
    queue_invitations([user.id])
