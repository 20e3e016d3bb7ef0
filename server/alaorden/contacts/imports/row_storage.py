"""Keeps the rows that the preview read, so that the import does not parse the workbook again."""

import gzip
from collections.abc import Iterable, Iterator
from io import BytesIO

import orjson

from alaorden.spreadsheets.reader import Row


def compress_rows(rows: Iterable[Row]) -> bytes:
    buffer = BytesIO()
    with gzip.open(buffer, "wb", compresslevel=1) as file:
        for row in rows:
            file.write(orjson.dumps((row.number, row.cells, row.is_misaligned)) + b"\n")
    return buffer.getvalue()


def iter_stored_rows(compressed_rows: bytes) -> Iterator[Row]:
    with gzip.open(BytesIO(compressed_rows)) as file:
        for line in file:
            yield Row(*orjson.loads(line))
