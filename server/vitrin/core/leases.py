"""Leases on rows that represent pending work.

A claim postpones the row by the lease duration, so the work of a crashed worker becomes due
again. It also increments `lease_number`, the fencing token that rejects the writes of a worker
whose lease has been taken over.
"""

from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Mapped, mapped_column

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


def claim_due_records(
    model: type[Record], duration: timedelta, *conditions: ColumnElement[bool], limit: int = 1
) -> list[Record]:
    """Lease up to `limit` due rows, longest overdue first. The caller commits."""
    now = get_current_time()
    due_rows = (
        select(model.id)
        .where(model.next_attempt_at <= now, *conditions)
        .order_by(model.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True, of=model)
        .cte()
    )
    statement = (
        update(model)
        .where(model.id == due_rows.c.id)
        .values(next_attempt_at=now + duration, lease_number=model.lease_number + 1)
        .returning(model)
        .execution_options(synchronize_session=False, populate_existing=True)
    )
    return list(db.session.scalars(statement))


def update_leased_record(record: LeasedEntity, lease_number: int, /, **values: object) -> None:
    """Write `values` and lock the row until the commit, or raise LeaseLostError."""
    model = type(record)
    updated_id = db.session.scalar(
        update(model)
        .where(model.id == record.id, model.lease_number == lease_number)
        .values(**values)
        .returning(model.id)
    )
    if updated_id is None:
        raise LeaseLostError(f"{model.__name__} {record.id} lost lease_number={lease_number}")
