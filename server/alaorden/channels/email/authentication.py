"""Reads the verdict that earlier mail servers gave on an email's From address (RFC 8601)."""

import re
from email.message import Message

from alaorden.channels.email.mime import read_headers

_DMARC_FAILURE = re.compile(r"(?:^|;)\s*dmarc\s*=\s*fail\b", re.IGNORECASE)


def has_failed_dmarc(message: Message) -> bool:
    """Any server's failure counts. A pass proves nothing, since a sender can write the header."""
    return any(map(_DMARC_FAILURE.search, read_headers(message, "Authentication-Results")))
