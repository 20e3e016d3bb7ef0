"""Delimited text files."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass

from alaorden.spreadsheets.cells import clean_cell
from alaorden.spreadsheets.errors import SpreadsheetError, SpreadsheetErrorCode

DELIMITERS = ",;\t|"
# UTF-16 is accepted only with its byte order mark. Windows-1252 accepts nearly any bytes.
ENCODINGS = ("utf-8-sig", "utf-16", "cp1252")


@dataclass
class CsvSheet:
    content: bytes
    encoding: str
    delimiter: str
    name: str = ""
    is_delimited: bool = True

    def iter_cells(self, column_count: int) -> Iterator[list[str]]:
        lines = _open_text(self.content, self.encoding)
        # Without `strict`, an unclosed quote swallows the following rows into one cell.
        reader = csv.reader(lines, delimiter=self.delimiter, skipinitialspace=True, strict=True)
        row_count = 0
        try:
            for cells in reader:
                row_count += 1
                yield [cell and clean_cell(cell) for cell in cells]
        except csv.Error as error:
            row_number = row_count + 1
            raise SpreadsheetError(
                SpreadsheetErrorCode.MALFORMED_CSV, f"row {row_number}: {error}", row_number
            ) from error


def open_csv_sheets(content: bytes) -> list[CsvSheet]:
    """Return one reading of `content` per delimiter, in the first encoding that fits it."""
    for encoding in ENCODINGS:
        if _is_text(content, encoding):
            return [CsvSheet(content, encoding, delimiter) for delimiter in DELIMITERS]
    raise SpreadsheetError(
        SpreadsheetErrorCode.UNSUPPORTED_FORMAT,
        "file is neither XLSX nor text in UTF-8, UTF-16 or Windows-1252",
    )


def _open_text(content: bytes, encoding: str) -> io.TextIOWrapper:
    """Decode line by line: as one string, a file of 25 MB can take 100 MB."""
    return io.TextIOWrapper(io.BytesIO(content), encoding=encoding, newline="")


def _is_text(content: bytes, encoding: str) -> bool:
    try:
        return all("\x00" not in line for line in _open_text(content, encoding))
    except UnicodeError:
        return False
