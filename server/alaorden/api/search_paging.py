"""Pages the rows that match a search, quickly for both common and rare words."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from alaorden.api.paging import (
    Page,
    PageQuery,
    SortKey,
    bind_cursor,
    build_cursor_condition,
    order_by_key,
)

SCANNED_ROW_COUNT = 1500


@dataclass(frozen=True)
class SearchQuery:
    """Scans the next rows of `scope` in order, where a common word fills the page at once.

    Otherwise it uses the text index, materialised so that the planner cannot prefer the ordered
    index, which would read the whole table for a rare word. `sort_key` ends with the ID.
    """

    scope: ColumnElement[bool]
    match: ColumnElement[bool]
    sort_key: SortKey
    descending: bool = False

    def build_queries(self, scope: ColumnElement[bool]) -> tuple[PageQuery, PageQuery]:
        rows = select(*self.sort_key).where(scope)
        ordered_rows = order_by_key(rows, self.sort_key, self.descending)
        scanned = ordered_rows.add_columns(self.match).limit(SCANNED_ROW_COUNT).subquery()
        *scanned_key, is_match = scanned.c
        indexed_key = list(rows.where(self.match).cte().prefix_with("MATERIALIZED").c)
        return (
            PageQuery(select(scanned_key[-1]).where(is_match), scanned_key, self.descending),
            PageQuery(select(indexed_key[-1]), indexed_key, self.descending),
        )

    @cached_property
    def first_page_queries(self) -> tuple[PageQuery, PageQuery]:
        return self.build_queries(self.scope)

    @cached_property
    def later_page_queries(self) -> tuple[PageQuery, PageQuery]:
        follows_cursor = build_cursor_condition(self.sort_key, self.descending)
        return self.build_queries(and_(self.scope, follows_cursor))

    def fetch_ids(self, cursor: str | None, limit: int, **parameters: Any) -> Page[UUID]:
        scan, lookup = self.first_page_queries if cursor is None else self.later_page_queries
        parameters |= bind_cursor(cursor, self.sort_key)
        page = scan.fetch_page(None, limit, **parameters)
        if page.next_cursor is None:
            page = lookup.fetch_page(None, limit, **parameters)
        return Page([row[0] for row in page.items], page.next_cursor)
