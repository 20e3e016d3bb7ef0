"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from typing import Any, Generic, TypeVar

from marshmallow import fields, validate
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, Row, RowMapping, Select, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from alaorden.api.errors import FieldError
from alaorden.api.schemas import ApiSchema, ResponseSchema, Text
from alaorden.database import db
from alaorden.text import UNSTORABLE_CHARACTERS

DEFAULT_PAGE_SIZE = 40
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]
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


def build_cursor_condition(sort_key: SortKey, descending: bool) -> ColumnElement[bool]:
    """Keep the rows that follow the values which `bind_cursor` returns."""
    key = tuple_(*sort_key)
    cursor = tuple_(
        *(bindparam(f"cursor_{index}", type_=column.type) for index, column in enumerate(sort_key))
    )
    return key < cursor if descending else key > cursor


def bind_cursor(cursor: str | None, sort_key: SortKey) -> dict[str, Any]:
    values = () if cursor is None else decode_cursor(cursor, sort_key)
    return {f"cursor_{index}": value for index, value in enumerate(values)}


def order_by_key(statement: AnySelect, sort_key: SortKey, descending: bool) -> AnySelect:
    return statement.order_by(*(column.desc() if descending else column for column in sort_key))


@dataclass(frozen=True)
class PageQuery:
    """`sort_key` is non-null and ends with a unique column.

    Building a large statement costs as much as running it, so the busiest lists keep one instance
    whose values are named parameters.
    """

    statement: AnySelect
    sort_key: SortKey
    descending: bool = False

    @cached_property
    def first_page(self) -> AnySelect:
        key = [column.label(f"sort_key_{index}") for index, column in enumerate(self.sort_key)]
        statement = order_by_key(self.statement.add_columns(*key), self.sort_key, self.descending)
        return statement.limit(bindparam("row_limit", type_=Integer))

    @cached_property
    def later_page(self) -> AnySelect:
        return self.first_page.where(build_cursor_condition(self.sort_key, self.descending))

    def fetch_page(self, cursor: str | None, limit: int, **parameters: Any) -> Page[AnyRow]:
        statement = self.first_page if cursor is None else self.later_page
        parameters |= bind_cursor(cursor, self.sort_key) | {"row_limit": limit + 1}
        rows = db.session.execute(statement, parameters).all()
        if len(rows) <= limit:
            return Page(rows)
        return Page(rows[:limit], encode_cursor(rows[limit - 1][-len(self.sort_key) :]))

    def fetch_mappings(self, cursor: str | None, limit: int, **parameters: Any) -> Page[RowMapping]:
        page = self.fetch_page(cursor, limit, **parameters)
        return Page([row._mapping for row in page.items], page.next_cursor)


def paginate_entities(
    statement: Select[ItemT],
    sort_key: SortKey,
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Page a `select(Model)`."""
    page = PageQuery(statement, sort_key, descending).fetch_page(cursor, limit)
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
    return PageQuery(statement, sort_key, descending).fetch_mappings(cursor, limit)
