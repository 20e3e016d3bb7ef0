"""Pages the rows that match a search, quickly for both common and rare words."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, select

from alaorden.api.paging import AnySelect, Page, SortKey, order_from_cursor, paginate_rows

SCANNED_ROW_COUNT = 1500


def paginate_matching_ids(
    scope: ColumnElement[bool],
    match: ColumnElement[bool],
    sort_key: SortKey,
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
) -> Page[UUID]:
    """Scan the next rows of `scope` in order, where a common word fills the page at once.

    Otherwise use the text index, materialised so that the planner cannot prefer the ordered index,
    which would read the whole table for a rare word. `sort_key` ends with the ID.
    """

    def paginate_candidates(candidates: FromClause, *conditions: Any) -> Page[UUID]:
        key = list(candidates.c)[: len(sort_key)]
        statement = select(key[-1].label("id")).where(*conditions)
        page = paginate_rows(statement, key, None, limit, descending=descending)
        return Page([row["id"] for row in page.items], page.next_cursor)

    rows: AnySelect = order_from_cursor(
        select(*sort_key).where(scope), sort_key, cursor, descending
    )
    scanned = rows.add_columns(match.label("is_match")).limit(SCANNED_ROW_COUNT).subquery()
    page = paginate_candidates(scanned, scanned.c.is_match)
    if page.next_cursor is not None:
        return page
    return paginate_candidates(rows.where(match).order_by(None).cte().prefix_with("MATERIALIZED"))
