"""Excel workbooks, streamed one row at a time."""

import io
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from xml.etree.ElementTree import ParseError

import openpyxl
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from alaorden.spreadsheets.cells import NumericCell, clean_cell
from alaorden.spreadsheets.errors import SpreadsheetError, SpreadsheetErrorCode

MEGABYTE = 1024 * 1024
MAX_EXPANDED_BYTES = 200 * MEGABYTE
# openpyxl streams the worksheets, keeps the shared strings in a list and parses the styles whole.
MAX_SHARED_STRINGS_BYTES = 40 * MEGABYTE
MAX_STYLES_BYTES = 8 * MEGABYTE
MAX_SHEET_COUNT = 30
EXCEL_ROW_COUNT = 1_048_576

_PART_LIMITS = {
    "xl/sharedStrings.xml": MAX_SHARED_STRINGS_BYTES,
    "xl/styles.xml": MAX_STYLES_BYTES,
    "xl/workbook.xml": MAX_STYLES_BYTES,
    "[Content_Types].xml": MAX_STYLES_BYTES,
}
# openpyxl has no exception class of its own for a damaged workbook.
_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    ParseError,
    OSError,
    EOFError,
    LookupError,
    RuntimeError,
    TypeError,
    ValueError,
)


@dataclass
class XlsxSheet:
    worksheet: Worksheet
    name: str
    is_delimited: bool = False

    def iter_cells(self, column_count: int) -> Iterator[list[str]]:
        # Explicit bounds override the sheet's declared dimensions, which some exporters get wrong.
        with _refuse_damaged_workbook():
            for values in self.worksheet.iter_rows(
                min_row=1,
                max_row=EXCEL_ROW_COUNT,
                min_col=1,
                max_col=column_count,
                values_only=True,
            ):
                yield ["" if value is None else _format_value(value) for value in values]


def open_xlsx_sheets(content: bytes) -> list[XlsxSheet]:
    """Return the workbook's visible sheets."""
    with _refuse_damaged_workbook():
        parts = zipfile.ZipFile(io.BytesIO(content)).infolist()
    _check_expanded_size(parts)
    with _refuse_damaged_workbook():
        workbook = openpyxl.load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    visible = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [XlsxSheet(sheet, sheet.title) for sheet in visible[:MAX_SHEET_COUNT]]


def _check_expanded_size(parts: list[zipfile.ZipInfo]) -> None:
    """Check the declared sizes, past which `zipfile` does not decompress."""
    if sum(part.file_size for part in parts) > MAX_EXPANDED_BYTES or any(
        part.file_size > _PART_LIMITS.get(part.filename, MAX_EXPANDED_BYTES) for part in parts
    ):
        raise SpreadsheetError(
            SpreadsheetErrorCode.FILE_TOO_LARGE, "workbook exceeds the limits on its expanded size"
        )


@contextmanager
def _refuse_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except _WORKBOOK_ERRORS as error:
        raise SpreadsheetError(
            SpreadsheetErrorCode.UNSUPPORTED_FORMAT, "file is not a readable XLSX workbook"
        ) from error


def _format_value(value: object) -> str:
    if isinstance(value, str):
        return clean_cell(unescape(value))
    if isinstance(value, int | float) and not isinstance(value, bool):
        return NumericCell(format(Decimal(repr(value)).normalize(), "f"))
    return str(value)
