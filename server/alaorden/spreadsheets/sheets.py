"""The interface that the CSV and XLSX formats share."""

from collections.abc import Iterator
from typing import Protocol

MAX_COLUMN_COUNT = 256


class Sheet(Protocol):
    name: str
    is_delimited: bool

    def iter_cells(self, column_count: int) -> Iterator[list[str]]:
        """Yield every row from the first, blank ones included.

        A format whose cells have fixed positions may omit those past `column_count`.
        """
