"""Reads headers and text from MIME messages, including malformed ones."""

import codecs
import re
from email.headerregistry import AddressHeader, HeaderRegistry
from email.message import Message
from email.policy import EmailPolicy

from charset_normalizer import from_bytes

from alaorden.channels.email.addresses import Mailbox, find_message_ids, is_valid_address
from alaorden.text import remove_unstorable_characters

# The standard library's header parser takes quadratic time.
MAX_HEADER_LENGTH = 8_000
MAX_NAME_LENGTH = 120

# Mail clients label Windows-1252 text as ISO-8859-1. Punycode and IDNA are not charsets, and
# decoding them takes quadratic time.
_CODEC_REPLACEMENTS = {"iso8859-1": "cp1252", "idna": "utf-8", "punycode": "utf-8"}
_CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
_ADDRESS_CANDIDATE = re.compile(r"[^\s<>,;:\"()]+")
_PARSED_HEADERS = {"cc", "from", "reply-to", "subject", "to"}
_HEADER_REGISTRY = HeaderRegistry()


def clean_text(text: str) -> str:
    """Remove the characters that PostgreSQL cannot store and normalise line breaks."""
    return remove_unstorable_characters(text).replace("\r\n", "\n")


def clean_line(text: str) -> str:
    """Return `text` as one line without control or text-direction characters."""
    return " ".join(_CONTROL_CHARACTERS.sub(" ", clean_text(text)).split())


def decode_text(data: bytes, charset: str | None = None) -> str:
    """Decode `data` as `charset`, detecting the encoding if `charset` is absent or wrong."""
    try:
        codec_name = codecs.lookup(charset or "utf-8").name
        return clean_text(data.decode(_CODEC_REPLACEMENTS.get(codec_name, codec_name)))
    except (LookupError, ValueError):
        match = from_bytes(data, cp_isolation=["utf_8", "cp1252"], threshold=1).best()
        return clean_text(str(match) if match else data.decode("utf-8", "replace"))


def parse_header(name: str, text: str) -> str:
    """Return `text` as a header object with its encoded words decoded, or unchanged if invalid."""
    try:
        return _HEADER_REGISTRY(name, text)
    except Exception:  # The parser raises IndexError, AttributeError and others on bad input.
        return text


class TolerantPolicy(EmailPolicy):
    """Accepts unencoded 8-bit headers and parses only the headers that users see."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        raw_value = value[:MAX_HEADER_LENGTH].encode("utf-8", "surrogateescape")
        text = "".join(decode_text(raw_value).splitlines()).strip()
        return parse_header(name, text) if name.lower() in _PARSED_HEADERS else text


def read_headers(message: Message, name: str) -> list[str]:
    return [clean_line(value) for value in message.get_all(name, [])]


def read_header(message: Message, name: str) -> str:
    return clean_line(message.get(name, ""))


def read_message_ids(message: Message, name: str) -> list[str]:
    return find_message_ids(read_header(message, name))


def read_mailboxes(message: Message, name: str) -> list[Mailbox]:
    """Return the valid mailboxes of header `name`, with lower-case addresses."""
    header = message.get(name, "")
    parsed_addresses = header.addresses if isinstance(header, AddressHeader) else ()
    mailboxes = [
        Mailbox(
            address.addr_spec.lower(), clean_line(address.display_name)[:MAX_NAME_LENGTH] or None
        )
        for address in parsed_addresses
        if is_valid_address(address.addr_spec)
    ]
    if mailboxes:
        return mailboxes
    candidates = _ADDRESS_CANDIDATE.findall(header)
    return [Mailbox(candidate.lower()) for candidate in candidates if is_valid_address(candidate)]


def read_addresses(message: Message, name: str) -> tuple[str, ...]:
    return tuple(dict.fromkeys(mailbox.address for mailbox in read_mailboxes(message, name)))


def read_bytes(part: Message) -> bytes:
    """Return the content of a part without its transfer encoding."""
    payload = part.get_payload(decode=True)
    return payload if isinstance(payload, bytes) else b""


def read_text(part: Message) -> str:
    return decode_text(read_bytes(part), part.get_content_charset())
