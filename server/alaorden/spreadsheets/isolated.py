"""Parses an uploaded spreadsheet in a child process. Features use this instead of `reader`."""

from dataclasses import dataclass
from typing import IO, Generic

from alaorden.isolation import ChildRunner, ResourceLimitError
from alaorden.spreadsheets.errors import SpreadsheetError, SpreadsheetErrorCode
from alaorden.spreadsheets.headers import ColumnAliases, FieldT

MAX_FILE_BYTES = 25 * 1024 * 1024
SPREADSHEET_RUNNER = ChildRunner(max_child_count=2, max_heap_mb=256)


@dataclass(frozen=True)
class TableSummary(Generic[FieldT]):
    """`mapping` suggests a field for each of `headers`. A CSV file has no sheet names."""

    headers: list[str]
    mapping: list[FieldT | None]
    sheet_name: str | None
    sheet_names: list[str]
    row_count: int


def extract_table(
    source: IO[bytes],
    target: IO[bytes],
    aliases: ColumnAliases[FieldT],
    *,
    max_row_count: int,
    sheet_name: str | None = None,
) -> TableSummary[FieldT]:
    """Write every data row to `target`, for `read_rows`, or raise `SpreadsheetError`."""
    try:
        summary: TableSummary[FieldT] = SPREADSHEET_RUNNER.call_function(
            "alaorden.spreadsheets.reader:extract_table",
            source,
            target,
            aliases=aliases,
            max_row_count=max_row_count,
            sheet_name=sheet_name,
        )
    except ResourceLimitError as error:
        raise SpreadsheetError(SpreadsheetErrorCode.FILE_TOO_LARGE, str(error)) from error
    return summary
