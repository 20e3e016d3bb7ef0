"""Turns a raw email into a provider-neutral message. No input makes it raise."""

import hashlib
import logging
from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import datetime
from email.message import Message
from email.parser import BytesFeedParser, BytesParser

from alaorden.channels.email import mime
from alaorden.channels.email.addresses import Mailbox
from alaorden.channels.email.authentication import has_failed_dmarc
from alaorden.channels.email.automatic import (
    DeliveryReport,
    ForwardingConfirmation,
    find_delivery_report,
    find_forwarding_confirmation,
    is_automatic,
    is_unattended_address,
)
from alaorden.channels.email.html import (
    convert_html_to_text,
    convert_text_to_html,
    sanitize_html,
    truncate_html,
)
from alaorden.channels.email.parts import BodySegment, EmailParts, collect_parts
from alaorden.channels.email.quotes import split_quoted_html, split_quoted_text
from alaorden.channels.email.subjects import MAX_SUBJECT_LENGTH, is_forward_subject
from alaorden.channels.types import MediaKind
from alaorden.channels.updates import Customer, EmailDetails, InboundMedia, InboundMessage

MAX_EMAIL_BYTES = 40 * 1024 * 1024
MAX_TEXT_LENGTH = 100_000
MAX_ATTACHMENT_COUNT = 50
MAX_PART_COUNT = 500
MAX_LINE_COUNT = 1_000_000
MAX_REFERENCE_COUNT = 30
PARSER_CHUNK_BYTES = 64 * 1024
UNKNOWN_SENDER = Mailbox("desconocido@remitente.invalid", "Remitente desconocido")
UNVERIFIED_SENDER = Mailbox("sin-verificar@remitente.invalid", "Remitente sin verificar")
ORIGINAL_FILE_NAME = "correo-original.eml"

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class ParsedEmail:
    message: InboundMessage
    delivery_report: DeliveryReport | None = None
    forwarding_confirmation: ForwardingConfirmation | None = None


@dataclass(frozen=True, kw_only=True)
class _Content:
    text: str
    html: str
    media: tuple[InboundMedia, ...]


def parse_email(raw: bytes, own_addresses: Collection[str], received_at: datetime) -> ParsedEmail:
    """Parse `raw`. If part of it is unreadable or past a limit, the original is attached."""
    try:
        mime_message = _parse_structure(raw)
        content = _limit_content(collect_parts(mime_message), raw)
        return ParsedEmail(
            message=_build_message(mime_message, content, raw, own_addresses, received_at),
            delivery_report=find_delivery_report(mime_message, content.text),
            forwarding_confirmation=find_forwarding_confirmation(mime_message, content.text),
        )
    except Exception as error:  # The email package raises many types on malformed input.
        logger.warning("Reading only the headers of a malformed email: %s", type(error).__name__)
        return parse_unstructured_email(raw, own_addresses, received_at)


def parse_unstructured_email(
    raw: bytes, own_addresses: Collection[str], received_at: datetime
) -> ParsedEmail:
    """Read only the headers and the start of the body, and attach the original."""
    header_bytes, _, body = raw[:MAX_TEXT_LENGTH].replace(b"\r\n", b"\n").partition(b"\n\n")
    headers = BytesParser(policy=mime.TolerantPolicy()).parsebytes(header_bytes, headersonly=True)
    content = _Content(text=mime.decode_text(body), html="", media=(_attach_original(raw),))
    return ParsedEmail(message=_build_message(headers, content, raw, own_addresses, received_at))


def _parse_structure(raw: bytes) -> Message:
    part_count = 0

    def create_part(policy: mime.TolerantPolicy) -> Message:
        nonlocal part_count
        part_count += 1
        if part_count > MAX_PART_COUNT:
            raise ValueError(f"The email has more than {MAX_PART_COUNT} parts")
        return Message(policy)

    if raw.count(b"\n") > MAX_LINE_COUNT:
        raise ValueError(f"The email has more than {MAX_LINE_COUNT} lines")
    # `parsebytes` would hold five more bytes for each byte of `raw`.
    parser: BytesFeedParser[Message] = BytesFeedParser(create_part, policy=mime.TolerantPolicy())  # type: ignore[arg-type]
    for offset in range(0, len(raw), PARSER_CHUNK_BYTES):
        parser.feed(raw[offset : offset + PARSER_CHUNK_BYTES])
    return parser.close()


def _join_html(segments: list[BodySegment]) -> str:
    if not any(segment.html for segment in segments):
        return ""
    return "".join(segment.html or convert_text_to_html(segment.text) for segment in segments)


def _limit_content(parts: EmailParts, raw: bytes) -> _Content:
    full_html = _join_html(parts.segments)
    html = truncate_html(full_html)
    if all(segment.text.strip() or not segment.html for segment in parts.segments):
        text = "\n\n".join(segment.text.strip() for segment in parts.segments).strip()
        # Complete text is more useful than incomplete HTML.
        html = html if html == full_html else ""
    else:
        text = convert_html_to_text(sanitize_html(html))
    media = tuple(item for item in parts.media if item.content)
    is_truncated = (
        len(html) < len(full_html)
        or len(text) > MAX_TEXT_LENGTH
        or len(media) > MAX_ATTACHMENT_COUNT
    )
    if is_truncated:
        media = (*media[:MAX_ATTACHMENT_COUNT], _attach_original(raw))
    return _Content(text=text[:MAX_TEXT_LENGTH], html=html, media=media)


def _attach_original(raw: bytes) -> InboundMedia:
    return InboundMedia(
        kind=MediaKind.DOCUMENT,
        content=raw,
        mime_type="message/rfc822",
        file_name=ORIGINAL_FILE_NAME,
    )


def _build_message(
    headers: Message,
    content: _Content,
    raw: bytes,
    own_addresses: Collection[str],
    received_at: datetime,
) -> InboundMessage:
    sender = next(iter(mime.read_mailboxes(headers, "From")), UNKNOWN_SENDER)
    reply_to = next(iter(mime.read_mailboxes(headers, "Reply-To")), None)
    echo_recipient = _find_echo_recipient(headers, sender, own_addresses)
    customer = echo_recipient or _choose_author(sender, reply_to, own_addresses)
    details = EmailDetails(
        subject=mime.read_header(headers, "Subject")[:MAX_SUBJECT_LENGTH],
        from_address=sender.address,
        from_name=sender.name,
        reply_to_address=reply_to.address if reply_to else None,
        references=_read_references(headers),
    )
    body, body_html = _split_history(content, details)
    message_ids = mime.read_message_ids(headers, "Message-ID")
    message = InboundMessage(
        external_id=message_ids[0] if message_ids else _derive_message_id(raw),
        customer=_build_customer(customer),
        # The Date header comes from the sender's clock and could put a reply before its parent.
        sent_at=received_at,
        body=body,
        body_html=body_html or None,
        media=content.media,
        details={"email": details},
        is_echo=echo_recipient is not None,
        allows_automatic_reply=(
            sender != UNKNOWN_SENDER
            and sender.address not in own_addresses
            and not is_automatic(headers)
        ),
        thread_references=tuple(details["references"]),
        to_list=mime.read_addresses(headers, "To"),
        cc_list=mime.read_addresses(headers, "Cc"),
    )
    return _isolate_message(message) if has_failed_dmarc(headers) else message


def _build_customer(mailbox: Mailbox) -> Customer:
    return Customer(external_id=mailbox.address, name=mailbox.name, email=mailbox.address)


def _isolate_message(message: InboundMessage) -> InboundMessage:
    """Keep an email that may be forged out of every real contact's threads, and unanswered."""
    return replace(
        message,
        customer=_build_customer(UNVERIFIED_SENDER),
        is_echo=False,
        allows_automatic_reply=False,
        thread_references=(),
    )


def _find_echo_recipient(
    headers: Message, sender: Mailbox, own_addresses: Collection[str]
) -> Mailbox | None:
    """Return the customer that the business wrote to from another mail client, if it did."""
    recipients = mime.read_mailboxes(headers, "To")
    if sender.address not in own_addresses or not recipients:
        return None
    return None if recipients[0].address in own_addresses else recipients[0]


def _choose_author(
    sender: Mailbox, reply_to: Mailbox | None, own_addresses: Collection[str]
) -> Mailbox:
    """Web forms send from the business's or a no-reply address and name the author in Reply-To."""
    is_relayed = sender.address in own_addresses or is_unattended_address(sender.address)
    return reply_to if is_relayed and reply_to else sender


def _split_history(content: _Content, details: EmailDetails) -> tuple[str, str]:
    """Return the new text and sanitised HTML, and put the quoted history into `details`."""
    if is_forward_subject(details["subject"]):
        return content.text.strip(), sanitize_html(content.html)
    text, quoted_text = split_quoted_text(content.text)
    html, quoted_html = split_quoted_html(content.html)
    if quoted_html and not quoted_text:
        text, quoted_text = convert_html_to_text(html), convert_html_to_text(quoted_html)
    # Every message list loads `details`, so a long history stays in the HTML, which none loads.
    if len(quoted_html) > MAX_TEXT_LENGTH:
        html += quoted_html
    elif quoted_html:
        details["quoted_html"] = quoted_html
    if quoted_text:
        details["quoted_text"] = quoted_text[:MAX_TEXT_LENGTH]
    return text[:MAX_TEXT_LENGTH], html


def _read_references(headers: Message) -> list[str]:
    references = mime.read_message_ids(headers, "References")
    return trim_references([*references, *mime.read_message_ids(headers, "In-Reply-To")])


def trim_references(references: list[str]) -> list[str]:
    """Return the thread's first identifier and its latest ones, without repetitions."""
    unique_references = list(dict.fromkeys(references))
    return unique_references[:1] + unique_references[1:][-(MAX_REFERENCE_COUNT - 1) :]


def _derive_message_id(raw: bytes) -> str:
    return f"{hashlib.sha256(raw).hexdigest()}@message-id.invalid"
