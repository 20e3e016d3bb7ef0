"""A table's rows, and the file that holds them once the spreadsheet has been parsed."""

import gzip
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import IO

import orjson

from alaorden.spreadsheets.cells import NumericCell


@dataclass(frozen=True, slots=True)
class Row:
    """`number` is the row as a spreadsheet program shows it; `cells` has one item per column.

    `is_misaligned` marks a CSV row with more values than the header, as after an unquoted comma.
    """

    number: int
    cells: list[str]
    is_misaligned: bool = False


def write_rows(target: IO[bytes], rows: Iterable[Row]) -> int:
    """Write `rows` as compressed JSON lines and return their count."""
    row_count = 0
    with gzip.open(target, "wb", compresslevel=1) as file:
        for row in rows:
            numeric_indexes = [
                index for index, cell in enumerate(row.cells) if isinstance(cell, NumericCell)
            ]
            fields = (row.number, row.cells, row.is_misaligned, numeric_indexes)
            file.write(orjson.dumps(fields, option=orjson.OPT_APPEND_NEWLINE))
            row_count += 1
    return row_count


def read_rows(source: IO[bytes]) -> Iterator[Row]:
    """Yield the rows that `write_rows` wrote, from the start of `source`."""
    source.seek(0)
    with gzip.open(source) as file:
        for line in file:
            number, cells, is_misaligned, numeric_indexes = orjson.loads(line)
            for index in numeric_indexes:
                cells[index] = NumericCell(cells[index])
            yield Row(number, cells, is_misaligned)
