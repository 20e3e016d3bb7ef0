"""Holds a raw email in memory if it is small, and otherwise in a temporary file."""

from tempfile import SpooledTemporaryFile
from typing import IO

MAX_IN_MEMORY_BYTES = 1024 * 1024


def create_spool_file() -> IO[bytes]:
    return SpooledTemporaryFile(MAX_IN_MEMORY_BYTES)
