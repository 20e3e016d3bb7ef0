"""Reads a CSV or XLSX file as a table with one header."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import IO, Generic

from alaorden.spreadsheets.csv_sheets import open_csv_sheets
from alaorden.spreadsheets.errors import SpreadsheetError, SpreadsheetErrorCode
from alaorden.spreadsheets.headers import ColumnAliases, FieldT, Header, find_header
from alaorden.spreadsheets.isolated import MAX_FILE_BYTES, TableSummary
from alaorden.spreadsheets.rows import Row, write_rows
from alaorden.spreadsheets.sheets import MAX_COLUMN_COUNT, Sheet
from alaorden.spreadsheets.xlsx_sheets import open_xlsx_sheets

# A workbook can repeat one long shared string in every cell.
MAX_CHARACTER_COUNT = 50_000_000
HEADER_SEARCH_ROW_COUNT = 100
ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True)
class Table(Generic[FieldT]):
    """`mapping` suggests a field for each of `headers`, which are empty without a header row."""

    headers: list[str]
    mapping: list[FieldT | None]
    sheet: Sheet
    sheet_names: list[str]
    first_row_number: int
    max_row_count: int

    def iter_rows(self) -> Iterator[Row]:
        """Yield the data rows, without blank ones and repetitions of the header.

        Raises `SpreadsheetError` on reaching a malformed row or a limit.
        """
        column_count = len(self.headers)
        row_count = character_count = 0
        for number, cells in enumerate(self.sheet.iter_cells(column_count), start=1):
            if number < self.first_row_number or not any(cells):
                continue
            aligned_cells = cells[:column_count] + [""] * (column_count - len(cells))
            if aligned_cells == self.headers:
                continue
            row_count += 1
            character_count += sum(map(len, cells))
            self._check_limits(row_count, character_count)
            yield Row(number, aligned_cells, is_misaligned=any(cells[column_count:]))

    def _check_limits(self, row_count: int, character_count: int) -> None:
        if row_count > self.max_row_count:
            raise SpreadsheetError(
                SpreadsheetErrorCode.TOO_MANY_ROWS, f"file has more than {self.max_row_count} rows"
            )
        if character_count > MAX_CHARACTER_COUNT:
            raise SpreadsheetError(
                SpreadsheetErrorCode.FILE_TOO_LARGE,
                f"cells have more than {MAX_CHARACTER_COUNT} characters in total",
            )


@dataclass(frozen=True)
class _Candidate(Generic[FieldT]):
    sheet: Sheet
    rows: list[Row]
    header: Header[FieldT]
    error: SpreadsheetError | None

    def get_score(self) -> tuple[int, int]:
        """Rank by recognised fields, then by rows that split into the header's columns."""
        column_count = len(self.header.names)
        split_row_count = sum(len(row.cells) == column_count > 1 for row in self.rows)
        return self.header.field_count, split_row_count if self.sheet.is_delimited else 0


def open_table(
    file: IO[bytes],
    aliases: ColumnAliases[FieldT],
    *,
    max_row_count: int,
    sheet_name: str | None = None,
) -> Table[FieldT]:
    """Open `file` with the delimiter or on the sheet whose header matches `aliases` best.

    `aliases` lists each field's header names; case, accents, digits and punctuation are ignored.
    """
    candidates = [_read_candidate(sheet, aliases) for sheet in _open_sheets(file)]
    filled = [candidate for candidate in candidates if candidate.rows]
    selected = [candidate for candidate in filled if sheet_name in (None, candidate.sheet.name)]
    if not selected:
        errors = (candidate.error for candidate in candidates if candidate.error)
        raise next(errors, SpreadsheetError(SpreadsheetErrorCode.EMPTY_FILE, "sheet has no rows"))
    best = max(selected, key=_Candidate.get_score)
    header = best.header
    column_count = len(header.names) if best.sheet.is_delimited else _count_columns(best.rows)
    padding = column_count - len(header.names)
    rows_above_data = best.rows[: header.first_data_index]
    return Table(
        headers=header.names + [""] * padding,
        mapping=[*header.mapping, *[None] * padding],
        sheet=best.sheet,
        sheet_names=[candidate.sheet.name for candidate in filled if candidate.sheet.name],
        first_row_number=rows_above_data[-1].number + 1 if rows_above_data else 1,
        max_row_count=max_row_count,
    )


def extract_table(
    source: IO[bytes],
    target: IO[bytes],
    aliases: ColumnAliases[FieldT],
    *,
    max_row_count: int,
    sheet_name: str | None,
) -> TableSummary[FieldT]:
    """The child's side of `isolated.extract_table`."""
    table = open_table(source, aliases, max_row_count=max_row_count, sheet_name=sheet_name)
    return TableSummary(
        headers=table.headers,
        mapping=table.mapping,
        sheet_name=table.sheet.name or None,
        sheet_names=table.sheet_names,
        row_count=write_rows(target, table.iter_rows()),
    )


def _open_sheets(file: IO[bytes]) -> Sequence[Sheet]:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError(
            SpreadsheetErrorCode.FILE_TOO_LARGE, f"file is larger than {MAX_FILE_BYTES} bytes"
        )
    if content.startswith(ZIP_SIGNATURE):
        return open_xlsx_sheets(content)
    return open_csv_sheets(content)


def _read_candidate(sheet: Sheet, aliases: ColumnAliases[FieldT]) -> _Candidate[FieldT]:
    """Read the first rows of `sheet`. An error only ends them: the delimiter may be wrong."""
    rows = []
    read_error = None
    try:
        first_rows = islice(sheet.iter_cells(MAX_COLUMN_COUNT), HEADER_SEARCH_ROW_COUNT)
        for number, cells in enumerate(first_rows, start=1):
            if any(cells):
                kept_cells = cells[:MAX_COLUMN_COUNT] if sheet.is_delimited else _trim_cells(cells)
                rows.append(Row(number, kept_cells))
    except SpreadsheetError as error:
        read_error = error
    return _Candidate(sheet, rows, find_header([row.cells for row in rows], aliases), read_error)


def _trim_cells(cells: list[str]) -> list[str]:
    return cells[: max(index for index, cell in enumerate(cells) if cell) + 1]


def _count_columns(rows: list[Row]) -> int:
    return max(len(row.cells) for row in rows)
