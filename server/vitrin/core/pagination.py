import base64
from collections.abc import Sequence
from typing import Any, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, literal, tuple_

from vitrin.core.database import db
from vitrin.core.errors import FieldError, ValidationFailedError
from vitrin.core.schemas import Schema

Record = TypeVar("Record")


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=30, ge=1, le=100)


def paginate(
    statement: Select[Record],
    query: PageQuery,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> tuple[list[Record], str | None]:
    """Return one page and the next cursor. `sort_keys` must be non-null and jointly unique."""
    keys = tuple_(*sort_keys)
    if query.cursor is not None:
        boundary = decode_cursor(query.cursor, list(keys.clauses))
        statement = statement.where(keys < boundary if descending else keys > boundary)
    rows = db.session.execute(
        statement.add_columns(*sort_keys)
        .order_by(*(key.desc() if descending else key.asc() for key in sort_keys))
        .limit(query.limit + 1)
    ).all()
    page_rows = rows[: query.limit]
    next_cursor = encode_cursor(page_rows[-1][1:]) if len(rows) > query.limit else None
    return [row[0] for row in page_rows], next_cursor


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_keys: list[ColumnElement[Any]]) -> ColumnElement[Any]:
    try:
        values = [
            literal(TypeAdapter(key.type.python_type).validate_python(value), key.type)
            for key, value in zip(
                sort_keys, from_json(base64.urlsafe_b64decode(cursor)), strict=True
            )
        ]
    except (ValueError, TypeError) as error:
        raise ValidationFailedError(FieldError(field="cursor", code="invalid")) from error
    return tuple_(*values)
