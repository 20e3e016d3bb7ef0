"""Recognises mail that a program sent: responders, lists, bounces and Gmail's confirmation."""

import re
from dataclasses import dataclass
from email.message import Message
from email.parser import HeaderParser

from alaorden.channels.email.addresses import get_local_part
from alaorden.channels.email.mime import (
    TolerantPolicy,
    read_addresses,
    read_header,
    read_headers,
    read_message_ids,
    read_text,
)
from alaorden.channels.email.parts import list_children

GMAIL_CONFIRMATION_SENDER = "forwarding-noreply@google.com"

_UNATTENDED_LOCAL_PART = re.compile(
    r"(^|[._+-])(no[._-]?(reply|responder|contestar)|do[._-]?not[._-]?reply"
    r"|mailer-daemon|postmaster|bounces?)($|[._+\d-])"
)
_AUTOMATIC_HEADERS = ("List-Id", "List-Unsubscribe", "X-Autoreply", "X-Autorespond")
_BULK_PRECEDENCES = {"auto_reply", "bulk", "junk", "list"}
_CONFIRMATION_URL = re.compile(
    r"https://(?:mail-settings|mail)\.google\.com/mail/vf-[\w%.\[\]-]{1,1000}", re.ASCII
)
_CONFIRMATION_CODE = re.compile(r"(?:\(#|: )(\d{9})\b", re.ASCII)
_QUOTED_MESSAGE_ID = re.compile(r"^Message-ID: *<([!-;=?-~]{1,250})>", re.IGNORECASE | re.MULTILINE)


@dataclass(frozen=True, kw_only=True)
class DeliveryReport:
    """A report on the email `external_id`. Without `failed_addresses`, it only reports a delay."""

    external_id: str
    failed_addresses: frozenset[str]


@dataclass(frozen=True, kw_only=True)
class ForwardingConfirmation:
    url: str
    code: str | None


def is_unattended_address(address: str) -> bool:
    return _UNATTENDED_LOCAL_PART.search(get_local_part(address)) is not None


def is_automatic(message: Message) -> bool:
    """Return whether answering `message` automatically could start a loop (RFC 3834)."""
    submitted_values = [value.lower() for value in read_headers(message, "Auto-Submitted")]
    return (
        any(value.partition(";")[0].strip() != "no" for value in submitted_values)
        or any(value.lower() in _BULK_PRECEDENCES for value in read_headers(message, "Precedence"))
        or any(value in {"", "<>"} for value in read_headers(message, "Return-Path"))
        or any(name in message for name in _AUTOMATIC_HEADERS)
        or any(map(is_unattended_address, read_addresses(message, "From")))
        or any(map(is_unattended_address, read_addresses(message, "Reply-To")))
        or message.get_content_type() == "multipart/report"
        or "X-Failed-Recipients" in message
    )


def find_forwarding_confirmation(message: Message, text: str) -> ForwardingConfirmation | None:
    """Return Gmail's request to confirm forwarding. Only a link to Google is accepted."""
    url = _CONFIRMATION_URL.search(text)
    if url is None or read_addresses(message, "From") != (GMAIL_CONFIRMATION_SENDER,):
        return None
    code = _CONFIRMATION_CODE.search(f"{read_header(message, 'Subject')}\n{text}")
    return ForwardingConfirmation(url=url.group(), code=code.group(1) if code else None)


def find_delivery_report(message: Message, text: str) -> DeliveryReport | None:
    """Return the delivery status notification (RFC 3464, or Exim's plain format) in `message`."""
    parts = list_children(message) if message.get_content_type() == "multipart/report" else []
    status_parts = [part for part in parts if part.get_content_type() == "message/delivery-status"]
    if not status_parts and "X-Failed-Recipients" not in message:
        return None
    returned_ids = [
        *(external_id for part in parts for external_id in _read_returned_ids(part)),
        *_QUOTED_MESSAGE_ID.findall(text),
        *read_message_ids(message, "In-Reply-To"),
    ]
    if not returned_ids:
        return None
    failed_addresses = [
        read_header(fields, "Final-Recipient").rpartition(";")[2].strip(" <>").lower()
        for part in status_parts
        for fields in list_children(part)
        if read_header(fields, "Action").lower().startswith("failed")
    ]
    return DeliveryReport(
        external_id=returned_ids[0],
        failed_addresses=frozenset(
            failed_addresses or read_addresses(message, "X-Failed-Recipients")
        ),
    )


def _read_returned_ids(part: Message) -> list[str]:
    if part.get_content_type() == "text/rfc822-headers":
        headers = HeaderParser(policy=TolerantPolicy()).parsestr(read_text(part))
        return read_message_ids(headers, "Message-ID")
    return [
        external_id
        for returned_message in list_children(part)
        for external_id in read_message_ids(returned_message, "Message-ID")
    ]
