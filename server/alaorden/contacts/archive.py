"""The ZIP file in which a contact receives their data (Ley 1581 de 2012)."""

import shutil
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import chain
from typing import IO
from zipfile import ZipFile
from zoneinfo import ZoneInfo

from alaorden.spreadsheets.writer import iter_csv_chunks


@dataclass(frozen=True)
class ContactArchive:
    zip_file: ZipFile
    timezone: ZoneInfo

    def add_table(
        self, file_name: str, header: Sequence[str], rows: Iterable[Sequence[str]]
    ) -> None:
        with self.zip_file.open(file_name, "w") as target:
            target.writelines(iter_csv_chunks(chain([header], rows)))

    def add_file(self, file_name: str, content: IO[bytes]) -> None:
        with self.zip_file.open(file_name, "w") as target:
            shutil.copyfileobj(content, target)

    def format_time(self, moment: datetime | None) -> str:
        return moment.astimezone(self.timezone).strftime("%Y-%m-%d %H:%M") if moment else ""
