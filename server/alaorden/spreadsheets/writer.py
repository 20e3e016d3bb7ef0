"""Writes CSV that Excel in Colombia opens in columns and never evaluates."""

import codecs
import csv
import io
from collections.abc import Iterable, Iterator, Sequence

from alaorden.batching import iter_batches
from alaorden.spreadsheets.cells import escape_formula

ROWS_PER_CHUNK = 1000


def iter_csv_chunks(rows: Iterable[Sequence[str]]) -> Iterator[bytes]:
    """Yield `rows` as semicolon-separated UTF-8 with a byte order mark."""
    yield codecs.BOM_UTF8
    for batch in iter_batches(rows, ROWS_PER_CHUNK):
        buffer = io.StringIO()
        writer = csv.writer(buffer, delimiter=";", quoting=csv.QUOTE_ALL)
        writer.writerows([escape_formula(cell) for cell in row] for row in batch)
        yield buffer.getvalue().encode()
