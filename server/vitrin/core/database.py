import enum
from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from typing import Any, ClassVar
from uuid import UUID, uuid4

import structlog
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Column, DateTime, Enum, MetaData, Numeric, Text, event
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, SessionTransaction, mapped_column

from vitrin.core.clock import get_current_time

logger = structlog.get_logger()

# Sorts and changes case by Turkish rules, whatever the database's default collation is.
TurkishText = Text(collation="tr-x-icu")


def build_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Store member values as VARCHAR, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(14, 2),
        dict[str, Any]: JSONB,
        enum.StrEnum: build_enum_type(enum.StrEnum),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)


# With expire_on_commit, reading an attribute after a commit would open a transaction and hold
# its connection during the next Meta call.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def list_referencing_columns(model: type[Entity]) -> list[Column[Any]]:
    """The foreign keys to `model` in all tables, so that a caller also covers a new table."""
    return [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is model.__table__
    ]


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits. A rollback discards it."""
    db.session.connection()
    db.session.info.setdefault("after_commit", []).append(callback)


@event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop("after_commit", []):
        try:
            callback()
        except Exception:
            # The data is committed. Dispatchers and refetches recover a lost message.
            logger.exception("after_commit_callback_failed")


@event.listens_for(Session, "after_transaction_end")
def discard_commit_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("after_commit", None)
