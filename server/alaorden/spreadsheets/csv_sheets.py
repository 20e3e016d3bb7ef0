"""Delimited text files."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass

import charset_normalizer

from alaorden.spreadsheets.cells import clean_cell
from alaorden.spreadsheets.errors import SpreadsheetError, SpreadsheetErrorCode

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


@dataclass
class CsvSheet:
    utf8_content: bytes
    delimiter: str
    name: str = ""
    is_delimited: bool = True

    def iter_cells(self, column_count: int) -> Iterator[list[str]]:
        lines = io.TextIOWrapper(io.BytesIO(self.utf8_content), encoding="utf-8", newline="")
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
    """Return one reading of `content` per delimiter."""
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None or "\x00" in str(match):
        raise SpreadsheetError(
            SpreadsheetErrorCode.UNSUPPORTED_FORMAT,
            "file is neither XLSX nor text in UTF-8, UTF-16 or Windows-1252",
        )
    utf8_content = str(match).encode()
    return [CsvSheet(utf8_content, delimiter) for delimiter in DELIMITERS]
