"""Writes thousands of rows with one statement.

The rows travel as one JSON parameter. Binding them one by one takes seconds of CPU, during which
the process serves no other request.
"""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, TableValuedAlias, Text, cast, column, func, insert, literal, update

from vitrin.core.database import Base, Entity, db

Rows = Sequence[Mapping[str, Any]]


def build_record_set(model: type[Base], rows: Rows) -> TableValuedAlias:
    """Return `rows` as a table, with each column of `model` that any row names."""
    names = set[str]().union(*rows)
    columns = [column(name, model.__table__.c[name].type) for name in sorted(names)]
    document = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)


def insert_rows(model: type[Base], rows: Rows) -> None:
    """A column's default is evaluated once for all `rows`, so they must hold the unique values."""
    if rows:
        records = build_record_set(model, rows)
        db.session.execute(insert(model).from_select(records.c.keys(), records.select()))


def update_rows(model: type[Entity], rows: Rows) -> None:
    """Update each row by its "id", and increment its version. An omitted value is kept."""
    if rows:
        records, columns = build_record_set(model, rows), model.__table__.c
        values = {
            entry.name: func.coalesce(entry, columns[entry.name])
            for entry in records.c
            if entry.name != "id"
        }
        statement = update(model).where(model.id == records.c.id)
        db.session.execute(
            statement.values(**values, version=columns.version + 1),
            execution_options={"synchronize_session": False},
        )
