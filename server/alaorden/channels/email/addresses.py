"""Email addresses and message identifiers."""

import re
from dataclasses import dataclass
from uuid import UUID

MAX_ADDRESS_LENGTH = 254

_ATOM = r"[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
_LABEL = r"[a-z0-9](?:[a-z0-9-]*[a-z0-9])?"
_ADDRESS = re.compile(rf"{_ATOM}(?:\.{_ATOM})*@{_LABEL}(?:\.{_LABEL})+", re.ASCII | re.IGNORECASE)
_MESSAGE_ID = re.compile(r"<([!-;=?-~]{1,250})>")


@dataclass(frozen=True)
class Mailbox:
    address: str
    name: str | None = None


def is_valid_address(address: str) -> bool:
    """Return whether `address` is a bare ASCII address, safe in SMTP commands and headers."""
    return (
        len(address) <= MAX_ADDRESS_LENGTH
        # A header parser would decode an RFC 2047 encoded word into another address.
        and "=?" not in address
        and _ADDRESS.fullmatch(address) is not None
    )


def get_domain(address: str) -> str:
    return address.rpartition("@")[2]


def get_local_part(address: str) -> str:
    return address.rpartition("@")[0]


def find_message_ids(header_value: str) -> list[str]:
    """Return the identifiers in `header_value`, without their angle brackets."""
    return _MESSAGE_ID.findall(header_value)


def build_message_id(message_id: UUID, from_address: str) -> str:
    """Return the Message-ID of an outbound message, which is the same on every attempt."""
    return f"{message_id}@{get_domain(from_address)}"
