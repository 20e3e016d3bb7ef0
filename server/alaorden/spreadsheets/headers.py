"""Finds the header among a sheet's first rows and maps its columns to a caller's fields."""

import re
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from alaorden.text import fold_text

FieldT = TypeVar("FieldT", bound=str)
ColumnAliases = Mapping[FieldT, Collection[str]]

_DATA_VALUE = re.compile(r"\S+@\S+|[$+(\s]*\d[\d\s().,+\-E]*")


@dataclass(frozen=True)
class Header(Generic[FieldT]):
    """`names` and `mapping` have one item per column. Without a header row, `names` are empty."""

    names: list[str]
    mapping: list[FieldT | None]
    first_data_index: int

    @property
    def field_count(self) -> int:
        return len(set(self.mapping) - {None})


def find_header(rows: Sequence[Sequence[str]], aliases: ColumnAliases[FieldT]) -> Header[FieldT]:
    """Choose the row of `rows` that names the most fields; the rows above it are titles."""
    fields = {_normalize_name(name): field for field, names in aliases.items() for name in names}
    candidates = [
        Header(list(row), [fields.get(_normalize_name(cell)) for cell in row], index + 1)
        for index, row in enumerate(rows)
    ]
    named = [
        header
        for header in candidates
        if header.field_count > 1 or (header.field_count == 1 and _is_label_row(header.names, rows))
    ]
    if named:
        return max(named, key=lambda header: header.field_count)
    first_index = next((index for index, row in enumerate(rows) if not _is_title(row, rows)), 0)
    if rows and _is_label_row(rows[first_index], rows):
        return candidates[first_index]
    column_count = max(map(len, rows), default=0)
    return Header([""] * column_count, [None] * column_count, first_index)


def _normalize_name(name: str) -> str:
    """Reduce `name` to its letters, so that "Teléfono 2 (casa)" equals "telefono"."""
    without_remark = re.sub(r"(?<=.)\([^()]*\)", "", name)
    return re.sub("[^a-z]", "", fold_text(without_remark))


def _is_label_row(row: Sequence[str], rows: Sequence[Sequence[str]]) -> bool:
    return not _has_data_value(row) and not _is_title(row, rows)


def _is_title(row: Sequence[str], rows: Sequence[Sequence[str]]) -> bool:
    """Return whether `row` is a lone text above a table that has several columns."""
    wide_row_count = sum(_count_filled_cells(other) > 1 for other in rows)
    is_table_wide = wide_row_count * 2 >= len(rows)
    return is_table_wide and _count_filled_cells(row) == 1 and not _has_data_value(row)


def _has_data_value(row: Sequence[str]) -> bool:
    return any(_DATA_VALUE.fullmatch(cell) for cell in row)


def _count_filled_cells(row: Sequence[str]) -> int:
    return sum(map(bool, row))
