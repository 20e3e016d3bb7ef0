"""Storage of file contents under random IDs, in a directory or an S3-compatible bucket."""

import os
import shutil
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import IO, Protocol

from alaorden.config import Config
from alaorden.media.storage_ids import create_storage_id, is_storage_id


class Storage(Protocol):
    def save(self, content: IO[bytes]) -> str:
        """Stream `content` from its current position and return a new storage ID."""

    def open(self, storage_id: str) -> IO[bytes]:
        """Return a seekable file that the caller closes. Raises FileNotFoundError."""

    def delete(self, storage_id: str) -> None:
        """Delete the content. An ID that is already deleted is not an error."""

    def list_ids_older_than(self, cutoff: datetime) -> Iterator[str]:
        """Yield the IDs saved before the timezone-aware `cutoff`."""


class DirectoryStorage:
    """Stores each file in a subdirectory named after the first two characters of its ID."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save(self, content: IO[bytes]) -> str:
        storage_id = create_storage_id()
        path = self._get_path(storage_id)
        path.parent.mkdir(parents=True, exist_ok=True)
        try:
            with path.open("xb") as file:
                shutil.copyfileobj(content, file)
                file.flush()
                # The caller commits a row that refers to this file.
                os.fsync(file.fileno())
        except BaseException:
            path.unlink(missing_ok=True)
            raise
        return storage_id

    def open(self, storage_id: str) -> IO[bytes]:
        return self._get_path(storage_id).open("rb")

    def delete(self, storage_id: str) -> None:
        self._get_path(storage_id).unlink(missing_ok=True)

    def list_ids_older_than(self, cutoff: datetime) -> Iterator[str]:
        for path in self._directory.glob("??/*"):
            if not is_storage_id(path.name):
                continue
            # Another process can delete the file after the directory was read.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < cutoff.timestamp():
                    yield path.name

    def _get_path(self, storage_id: str) -> Path:
        if not is_storage_id(storage_id):
            raise ValueError(f"storage_id must be 32 hexadecimal digits, got {storage_id!r}")
        return self._directory / storage_id[:2] / storage_id


def get_storage(config: Config) -> Storage:
    """Return the bucket named by `config.s3_bucket`, or else `config.storage_directory`."""
    if config.s3_bucket is None:
        return DirectoryStorage(config.storage_directory)

    # boto3 is slow to import, so processes that use a directory never load it.
    from alaorden.media.s3_storage import S3Storage, get_s3_client

    client = get_s3_client(config.s3_endpoint_url, config.s3_access_key, config.s3_secret_key)
    return S3Storage(client, config.s3_bucket)
