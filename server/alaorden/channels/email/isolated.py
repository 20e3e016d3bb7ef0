"""Parses a large email in a child process, since the parser needs six times the email's size."""

import logging
from collections.abc import Callable, Collection, Iterator
from contextlib import contextmanager
from dataclasses import replace
from datetime import datetime
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

from alaorden.channels.email.parsing import ParsedEmail, parse_email, parse_unstructured_email
from alaorden.isolation import ChildRunner, ResourceLimitError

EMAIL_RUNNER = ChildRunner(max_child_count=1, max_heap_mb=512)

logger = logging.getLogger(__name__)


@contextmanager
def parse_large_email(
    source: IO[bytes], own_addresses: Collection[str], received_at: datetime
) -> Iterator[ParsedEmail]:
    """Yield the email, whose media have a `content_path` that exists until the block ends."""
    with TemporaryDirectory() as output_directory:
        call_child = partial(
            EMAIL_RUNNER.call_function,
            f"{__name__}:extract_email",
            source,
            own_addresses=own_addresses,
            received_at=received_at,
            output_directory=Path(output_directory),
        )
        try:
            email = call_child(parse=parse_email)
        except ResourceLimitError as error:
            logger.warning("Reading only the headers of a large email: %s", error)
            email = call_child(parse=parse_unstructured_email)
        yield email


def extract_email(
    source: IO[bytes],
    *,
    parse: Callable[[bytes, Collection[str], datetime], ParsedEmail],
    own_addresses: Collection[str],
    received_at: datetime,
    output_directory: Path,
) -> ParsedEmail:
    """The child's side of `parse_large_email`."""
    email = parse(source.read(), own_addresses, received_at)
    media = []
    for index, item in enumerate(email.message.media):
        content_path = output_directory / str(index)
        content_path.write_bytes(item.content or b"")
        media.append(replace(item, content=None, content_path=content_path))
    return replace(email, message=replace(email.message, media=tuple(media)))
