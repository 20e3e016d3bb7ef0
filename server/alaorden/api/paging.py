"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar

from marshmallow import fields, validate
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, RowMapping, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from alaorden.api.errors import FieldError
from alaorden.api.schemas import ApiSchema, ResponseSchema, Text
from alaorden.database import db
from alaorden.text import UNSTORABLE_CHARACTERS

DEFAULT_PAGE_SIZE = 40
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]
SortKey = Sequence[InstrumentedAttribute[Any] | ColumnElement[Any]]


class PageQuerySchema(ApiSchema):
    cursor = Text(2000, load_default=None, allow_none=False)
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class PageSchema(ResponseSchema):
    """A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None = None


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(list(values))).decode()


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, sort_key: SortKey) -> tuple[Any, ...]:
    value_types: tuple[type, ...] = tuple(column.type.python_type for column in sort_key)
    adapter = get_cursor_adapter(value_types)
    error = FieldError("cursor", "invalid", "cursor was not returned by this list")
    try:
        values = adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as cause:
        raise error from cause
    if any(UNSTORABLE_CHARACTERS.search(str(value)) for value in values):
        raise error
    return values


def order_from_cursor(
    statement: AnySelect, sort_key: SortKey, cursor: str | None, descending: bool
) -> AnySelect:
    """Order `statement` by `sort_key` and keep the rows that follow `cursor`."""
    if cursor is not None:
        key, values = tuple_(*sort_key), decode_cursor(cursor, sort_key)
        statement = statement.where(key < values if descending else key > values)
    return statement.order_by(*(column.desc() if descending else column for column in sort_key))


def fetch_page(
    statement: AnySelect, sort_key: SortKey, cursor: str | None, limit: int, descending: bool
) -> Page[Row[*tuple[Any, ...]]]:
    key_columns = [column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)]
    statement = order_from_cursor(statement, sort_key, cursor, descending)
    rows = db.session.execute(statement.add_columns(*key_columns).limit(limit + 1)).all()
    if len(rows) <= limit:
        return Page(rows)
    return Page(rows[:limit], encode_cursor(rows[limit - 1][-len(sort_key) :]))


def paginate_entities(
    statement: Select[ItemT],
    sort_key: SortKey,
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Page a `select(Model)`. `sort_key` is non-null and ends with a unique column."""
    page = fetch_page(statement, sort_key, cursor, limit, descending)
    return Page([row[0] for row in page.items], page.next_cursor)


def paginate_rows(
    statement: AnySelect,
    sort_key: SortKey,
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
) -> Page[RowMapping]:
    """Page a select of columns, which costs half as much as loading entities."""
    page = fetch_page(statement, sort_key, cursor, limit, descending)
    return Page([row._mapping for row in page.items], page.next_cursor)
