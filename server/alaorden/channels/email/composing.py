"""Builds the MIME form of outbound emails."""

import base64
import secrets
from collections.abc import Sequence
from datetime import UTC, datetime
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from typing import IO

from alaorden.channels.adapter import OutboundFile, OutboundMessage
from alaorden.channels.email.addresses import Mailbox, build_message_id, is_valid_address
from alaorden.channels.email.html import convert_text_to_html, parse_content_id, sanitize_html
from alaorden.channels.email.mime import clean_line
from alaorden.channels.errors import PermanentError
from alaorden.channels.types import FailureReason
from alaorden.channels.updates import EmailDetails

PLACEHOLDER_BYTES = 24
# A line of base64 encodes 57 bytes, so only a file's last chunk ends in padding.
BASE64_CHUNK_BYTES = 57 * 1024

# Not every SMTP server accepts 8-bit content.
_POLICY = SMTP.clone(cte_type="7bit", refold_source="none")


def create_email(
    *, sender: Mailbox, to_list: Sequence[str], cc_list: Sequence[str] = (), subject: str, body: str
) -> EmailMessage:
    """Return a plain-text email. Raises `PermanentError` if a recipient is not a valid address."""
    if not to_list or not all(map(is_valid_address, [*to_list, *cc_list])):
        raise PermanentError(
            "A recipient is not a valid address", FailureReason.RECIPIENT_UNAVAILABLE
        )
    email = EmailMessage(_POLICY)
    email["From"] = Address(_escape_header_text(sender.name or ""), addr_spec=sender.address)
    email["To"] = ", ".join(to_list)
    if cc_list:
        email["Cc"] = ", ".join(cc_list)
    email["Subject"] = _escape_header_text(subject)
    email["Date"] = datetime.now(UTC)
    email.set_content(body)
    return email


def compose_email(sender: Mailbox, message: OutboundMessage) -> EmailMessage:
    """Return the email without `message.files`, which `write_email` attaches."""
    details = message.details.get("email")
    quoted_text = details.get("quoted_text") if details else None
    email = create_email(
        sender=sender,
        to_list=message.to_list or (message.recipient.external_id,),
        cc_list=message.cc_list,
        subject=details["subject"] if details else sender.name or "",
        body=f"{message.body}\n\n{quoted_text}" if quoted_text else message.body,
    )
    _set_identifiers(email, "Message-ID", [build_message_id(message.message_id, sender.address)])
    if details:
        _add_list_and_thread_headers(email, details)
    if details and "quoted_html" in details:
        email.add_alternative(_build_html(message.body, details["quoted_html"]), subtype="html")
    if message.is_automatic:
        email["Auto-Submitted"] = "auto-replied" if "In-Reply-To" in email else "auto-generated"
        email["X-Auto-Response-Suppress"] = "OOF, AutoReply"
    return email


def _build_html(body: str, quoted_html: str) -> str:
    """Inline images of `quoted_html` lose their place, because they travel as attachments."""
    history = sanitize_html(
        quoted_html, lambda source: None if parse_content_id(source) else source
    )
    return f"{convert_text_to_html(body)}<br>{history}"


def _escape_header_text(text: str) -> str:
    """Return `text` as one line in which no encoded word can decode into a line break."""
    return clean_line(text).replace("=?", "= ?")


def _set_identifiers(email: EmailMessage, name: str, identifiers: Sequence[str]) -> None:
    # The default folding turns a long identifier into encoded words, which breaks threading.
    email.set_raw(name, "\r\n ".join(f"<{''.join(value.split())}>" for value in identifiers))


def _add_list_and_thread_headers(email: EmailMessage, details: EmailDetails) -> None:
    if details["references"]:
        _set_identifiers(email, "In-Reply-To", details["references"][-1:])
        _set_identifiers(email, "References", details["references"])
    if "unsubscribe_url" in details:
        _set_identifiers(email, "List-Unsubscribe", [details["unsubscribe_url"]])
        email["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"


def write_email(email: EmailMessage, files: Sequence[OutboundFile], target: IO[bytes]) -> None:
    """Attach `files` to `email` and write it to `target`.

    The email package holds several copies of an attachment in memory. It therefore gets a random
    placeholder, whose encoded line is replaced with the file's content here.
    """
    placeholder = secrets.token_bytes(PLACEHOLDER_BYTES)
    for file in files:
        _add_attachment(email, file, placeholder)
    first_section, *later_sections = email.as_bytes().split(_encode_base64(placeholder))
    target.write(first_section)
    for file, section in zip(files, later_sections, strict=True):
        while chunk := file.content.read(BASE64_CHUNK_BYTES):
            target.write(_encode_base64(chunk))
        target.write(section)


def _encode_base64(content: bytes) -> bytes:
    return base64.encodebytes(content).replace(b"\n", b"\r\n")


def _add_attachment(email: EmailMessage, file: OutboundFile, content: bytes) -> None:
    maintype, _, subtype = clean_line(file.mime_type).partition(";")[0].strip().partition("/")
    # MIME forbids base64 for composite types, so an attached email travels as an opaque file.
    if maintype in {"message", "multipart"} or not subtype:
        maintype, subtype = "application", "octet-stream"
    email.add_attachment(
        content,
        maintype=maintype,
        subtype=subtype,
        filename=_escape_header_text(file.file_name),
    )
