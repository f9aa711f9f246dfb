"""Leases on rows that represent pending work.

A claim postpones the row by the lease duration, so the work of a crashed worker becomes due
again. It also increments `lease_number`, the fencing token that rejects the writes of a worker
whose lease has been taken over.
"""

from datetime import datetime, timedelta
from functools import cache
from typing import TypeVar

from sqlalchemy import ColumnElement, Executable, Table, bindparam, select, update
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.orm.attributes import set_committed_value

from vitrin.core.clock import get_current_time
from vitrin.core.database import Entity, db


class LeasedEntity(Entity):
    __abstract__ = True

    # Null while the row has no pending work.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    lease_number: Mapped[int] = mapped_column(default=0, server_default="0")


Record = TypeVar("Record", bound=LeasedEntity)


class LeaseLostError(Exception):
    """Another worker has claimed the row."""


def build_claim(
    model: type[LeasedEntity], limit: int, *conditions: ColumnElement[bool]
) -> Executable:
    due_rows = (
        select(model.id)
        .where(model.next_attempt_at <= bindparam("now"), *conditions)
        .order_by(model.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True, of=model)
        .cte()
    )
    claim = (
        update(model)
        .where(model.id == due_rows.c.id)
        .values(next_attempt_at=bindparam("lease_end"), lease_number=model.lease_number + 1)
        .returning(model)
    )
    return select(model).from_statement(claim).execution_options(populate_existing=True)


# Building a statement costs more CPU than running it, which limits a burst of publications.
get_unconditional_claim = cache(build_claim)


@cache
def get_fenced_update(table: Table) -> Executable:
    """The SET clause follows from the other parameters that are passed on execution."""
    return (
        update(table)
        .where(table.c.id == bindparam("record_id"), table.c.lease_number == bindparam("fence"))
        .returning(table.c.id)
    )


def claim_due_records(
    model: type[Record], duration: timedelta, *conditions: ColumnElement[bool], limit: int = 1
) -> list[Record]:
    """Lease up to `limit` due rows, longest overdue first. The caller commits."""
    now = get_current_time()
    statement = (build_claim if conditions else get_unconditional_claim)(model, limit, *conditions)
    return list(db.session.scalars(statement, {"now": now, "lease_end": now + duration}))


def update_leased_record(record: LeasedEntity, lease_number: int, /, **values: object) -> None:
    """Write `values` and lock the row until the commit, or raise LeaseLostError."""
    statement = get_fenced_update(record.__table__)
    parameters = values | {"record_id": record.id, "fence": lease_number}
    if db.session.scalar(statement, parameters) is None:
        raise LeaseLostError(f"{record.__tablename__} {record.id} lost lease_number={lease_number}")
    for name, value in values.items():
        set_committed_value(record, name, value)
