"""An SMTP server that accepts mail only for known forwarding addresses and relays nothing."""

import asyncio
import logging
from collections.abc import Callable
from dataclasses import dataclass
from threading import Event

from aiosmtpd.smtp import SMTP, Envelope, Session

from alaorden.channels.email.parsing import MAX_EMAIL_BYTES

MAX_RECIPIENT_COUNT = 20
STOP_POLL_SECONDS = 0.2
TEMPORARY_FAILURE_REPLY = "451 4.3.0 Temporary failure, try again later"

logger = logging.getLogger(__name__)
# aiosmtpd logs every command, with its addresses, at the INFO level.
logging.getLogger("mail.log").setLevel(logging.WARNING)


@dataclass(frozen=True)
class InboundHandler:
    """Both callbacks may block. A failure in either makes the sending server retry."""

    is_known_recipient: Callable[[str], bool]
    store_email: Callable[[str, bytes], None]

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if len(envelope.rcpt_tos) >= MAX_RECIPIENT_COUNT:
            return "452 4.5.3 Too many recipients"
        if not await asyncio.to_thread(self.is_known_recipient, address):
            return "550 5.1.1 Unknown recipient"
        envelope.rcpt_tos.append(address)
        return "250 2.1.5 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        raw = envelope.original_content or b""
        if envelope.mail_from == "<>":
            raw = b"Return-Path: <>\r\n" + raw
        for recipient in envelope.rcpt_tos:
            await asyncio.to_thread(self.store_email, recipient, raw)
        return "250 2.0.0 OK"

    async def handle_exception(self, error: Exception) -> str:
        logger.error("Receiving an email over SMTP failed", exc_info=error)
        return TEMPORARY_FAILURE_REPLY


class _LongLineSmtp(SMTP):
    # Some senders exceed the 1,000 bytes of RFC 5321, and refusing their mail would lose it.
    line_length_limit = 1024 * 1024


async def serve_smtp(
    handler: InboundHandler, *, host: str, port: int, domain: str, stop_event: Event
) -> None:
    """Listen until `stop_event` is set. Workers on one machine share the port."""
    server = await asyncio.get_running_loop().create_server(
        lambda: _LongLineSmtp(handler, hostname=domain, ident="", data_size_limit=MAX_EMAIL_BYTES),
        host,
        port,
        reuse_port=True,
    )
    async with server:
        while not stop_event.is_set():
            await asyncio.sleep(STOP_POLL_SECONDS)
