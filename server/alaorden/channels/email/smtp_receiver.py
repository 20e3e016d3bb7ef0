"""An SMTP server that accepts mail only for known forwarding addresses and relays nothing."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from threading import Event
from typing import IO

from aiosmtpd.smtp import SMTP, Envelope, Session

from alaorden.channels.email.parsing import MAX_EMAIL_BYTES
from alaorden.channels.email.spooling import create_spool_file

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
    store_email: Callable[[str, IO[bytes]], None]

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if len(envelope.rcpt_tos) >= MAX_RECIPIENT_COUNT:
            return "452 4.5.3 Too many recipients"
        if not await asyncio.to_thread(self.is_known_recipient, address):
            return "550 5.1.1 Unknown recipient"
        envelope.rcpt_tos.append(address)
        return "250 2.1.5 OK"

    async def handle_exception(self, error: Exception) -> str:
        logger.error("Receiving an email over SMTP failed", exc_info=error)
        return TEMPORARY_FAILURE_REPLY


class _SpoolingSmtp(SMTP):
    """Replaces the DATA command, for which aiosmtpd needs four times the email's size in memory."""

    event_handler: InboundHandler

    async def smtp_DATA(self, arg: str) -> None:  # noqa: N802
        envelope = self.envelope
        if envelope is None or not envelope.rcpt_tos:
            await self.push("503 5.5.1 Send RCPT first")
            return
        self.envelope = Envelope()
        await self.push("354 End data with <CR><LF>.<CR><LF>")
        with create_spool_file() as source:
            if envelope.mail_from == "<>":
                source.write(b"Return-Path: <>\r\n")
            if await copy_content(self._reader, source) > MAX_EMAIL_BYTES:
                await self.push("552 5.3.4 The email is too large")
                return
            for recipient in envelope.rcpt_tos:
                await asyncio.to_thread(self.event_handler.store_email, recipient, source)
        await self.push("250 2.0.0 OK")


async def copy_content(reader: asyncio.StreamReader, target: IO[bytes]) -> int:
    """Copy the content of DATA, up to `MAX_EMAIL_BYTES`, and return its whole size."""
    size_bytes = 0
    chunks = _read_content(reader)
    try:
        async for chunk in chunks:
            size_bytes += len(chunk)
            if size_bytes <= MAX_EMAIL_BYTES:
                target.write(chunk)
    finally:
        # After a failed write, the remaining lines must not be interpreted as commands.
        async for _ in chunks:
            pass
    return size_bytes


async def _read_content(reader: asyncio.StreamReader) -> AsyncIterator[bytes]:
    """Yield what precedes the final dot, without dot-stuffing (RFC 5321, 4.5.2)."""
    is_line_start = True
    while True:
        try:
            chunk = await reader.readuntil(b"\r\n")
        except asyncio.LimitOverrunError as error:
            # Some senders exceed the 1,000 bytes of a line, and refusing their mail would lose it.
            chunk = await reader.readexactly(error.consumed)
        if is_line_start and chunk == b".\r\n":
            return
        yield chunk.removeprefix(b".") if is_line_start else chunk
        is_line_start = chunk.endswith(b"\r\n")


async def serve_smtp(
    handler: InboundHandler, *, host: str, port: int, domain: str, stop_event: Event
) -> None:
    """Listen until `stop_event` is set. Workers on one machine share the port."""
    server = await asyncio.get_running_loop().create_server(
        lambda: _SpoolingSmtp(handler, hostname=domain, ident="", data_size_limit=MAX_EMAIL_BYTES),
        host,
        port,
        reuse_port=True,
    )
    async with server:
        while not stop_event.is_set():
            await asyncio.sleep(STOP_POLL_SECONDS)
