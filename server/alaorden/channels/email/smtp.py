"""An SMTP client that reports failures as provider errors."""

import base64
import os
import re
import smtplib
import socket
import ssl
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import IO, Literal

from alaorden.channels.adapter import OutboundFile
from alaorden.channels.email.addresses import get_domain
from alaorden.channels.email.composing import write_email
from alaorden.channels.email.spooling import create_spool_file
from alaorden.channels.errors import (
    AccountError,
    PermanentError,
    ProviderError,
    RetryableError,
    UnknownOutcomeError,
)
from alaorden.channels.types import ChannelErrorCode, FailureReason

MAX_CONNECTION_ATTEMPTS = 3
QUOTA_RETRY_SECONDS = 3600
SEND_BUFFER_BYTES = 64 * 1024
START_INPUT_CODE = 354

_ENHANCED_STATUS = re.compile(rb"[45]\.\d{1,3}\.\d{1,3}")
_AUTHENTICATION_CODES = {530, 534, 535, 538}


class TlsError(RetryableError):
    """The server offers no TLS, or its certificate is not valid for the host."""


@dataclass(frozen=True, kw_only=True)
class SmtpServer:
    """`host` is the name on the certificate; the connection goes to one of `ip_addresses`."""

    host: str
    ip_addresses: Sequence[str]
    port: int
    security: Literal["starttls", "tls", "none"]
    username: str | None
    password: str | None = field(repr=False)
    timeout_seconds: float


def verify_sender(server: SmtpServer, from_address: str) -> None:
    """Sign in and check that the server accepts `from_address`, without sending an email."""
    with _open_session(server, from_address) as session:
        _start_transaction(session, from_address)


def send_email(
    server: SmtpServer, from_address: str, email: EmailMessage, files: Sequence[OutboundFile] = ()
) -> None:
    """Send `email` with `files` to all of its recipients or, if the server refuses one, to none."""
    recipients = [
        address.addr_spec
        for name in ("To", "Cc")
        if name in email
        for address in email[name].addresses
    ]
    with create_spool_file() as content:
        write_email(email, files, content)
        _submit_content(server, from_address, recipients, content)


def _submit_content(
    server: SmtpServer, from_address: str, recipients: Sequence[str], content: IO[bytes]
) -> None:
    size_bytes = content.seek(0, os.SEEK_END)
    content.seek(0)
    with _open_session(server, from_address) as session:
        size_limit = session.esmtp_features.get("size", "")
        if size_limit.isdecimal() and 0 < int(size_limit) < size_bytes:
            raise PermanentError(
                f"The email has {size_bytes} bytes and the server accepts {size_limit}",
                FailureReason.MEDIA_REJECTED,
            )
        _start_transaction(session, from_address)
        for recipient in dict.fromkeys(recipients):
            _check_reply(*session.rcpt(recipient), FailureReason.RECIPIENT_UNAVAILABLE)
        _send_content(session, content)


class _PinnedSession(smtplib.SMTP):
    """Connects to the addresses that were checked instead of resolving the host again."""

    def __init__(self, server: SmtpServer, local_hostname: str) -> None:
        self.server = server
        super().__init__(server.host, server.port, local_hostname, server.timeout_seconds)

    def connect(
        self, host: str = "", port: int = 0, source_address: object = None
    ) -> tuple[int, bytes]:
        self.sock = _connect_socket(self.server)
        if self.server.security == "tls":
            self.sock = ssl.create_default_context().wrap_socket(self.sock, server_hostname=host)
        return self.getreply()


def _connect_socket(server: SmtpServer) -> socket.socket:
    *first_addresses, last_address = server.ip_addresses[:MAX_CONNECTION_ATTEMPTS]
    for address in first_addresses:
        with suppress(OSError):
            return socket.create_connection((address, server.port), server.timeout_seconds)
    return socket.create_connection((last_address, server.port), server.timeout_seconds)


@contextmanager
def _open_session(server: SmtpServer, from_address: str) -> Iterator[smtplib.SMTP]:
    session = None
    try:
        session = _PinnedSession(server, get_domain(from_address))
        session.ehlo_or_helo_if_needed()
        if server.security == "starttls":
            _start_tls(session)
        if server.username and server.password:
            _log_in(session, server.username, server.password)
        yield session
        # The email is already accepted, so a failure here must not cause a second attempt.
        with suppress(OSError):
            session.quit()
    except ssl.SSLError as error:
        raise TlsError(f"TLS with {server.host} failed: {type(error).__name__}") from error
    except OSError as error:
        raise RetryableError(f"SMTP with {server.host} failed: {type(error).__name__}") from error
    finally:
        if session is not None:
            session.close()


def _start_tls(session: smtplib.SMTP) -> None:
    if not session.has_extn("starttls"):
        raise TlsError("The SMTP server does not offer STARTTLS")
    session.starttls(context=ssl.create_default_context())
    session.ehlo()


def _log_in(session: smtplib.SMTP, username: str, password: str) -> None:
    if not session.has_extn("auth"):
        raise AccountError("The SMTP server does not offer authentication")
    try:
        if (username + password).isascii():
            code, _ = session.login(username, password)
        else:
            # smtplib encodes credentials as ASCII, while AUTH PLAIN allows UTF-8 (RFC 4616).
            response = base64.b64encode(f"\0{username}\0{password}".encode()).decode()
            code, _ = session.docmd("AUTH", f"PLAIN {response}")
    except smtplib.SMTPAuthenticationError as error:
        code = error.smtp_code
    if 400 <= code < 500:
        raise RetryableError(f"SMTP authentication was deferred with {code}")
    if code != 235:
        raise AccountError(f"SMTP authentication failed with {code}")


def _start_transaction(session: smtplib.SMTP, from_address: str) -> None:
    try:
        _check_reply(*session.mail(from_address), FailureReason.PROVIDER_REJECTED)
    except PermanentError as error:
        raise AccountError(str(error), ChannelErrorCode.ACCOUNT_RESTRICTED) from error


def _send_content(session: smtplib.SMTP, content: IO[bytes]) -> None:
    """`session.data` would hold three copies of the content in memory."""
    try:
        code, text = session.docmd("DATA")
        if code == START_INPUT_CODE:
            _stream_lines(session, content)
            code, text = session.getreply()
    except OSError as error:
        raise UnknownOutcomeError(f"No reply to DATA: {type(error).__name__}") from error
    reason = FailureReason.MEDIA_REJECTED if code == 552 else FailureReason.PROVIDER_REJECTED
    _check_reply(code, text, reason)


def _stream_lines(session: smtplib.SMTP, content: IO[bytes]) -> None:
    """Send CRLF-terminated lines with dot-stuffing and the final dot (RFC 5321, 4.5.2)."""
    assert session.sock is not None
    with session.sock.makefile("wb", SEND_BUFFER_BYTES) as stream:
        for line in content:
            stream.write(b"." + line if line.startswith(b".") else line)
        stream.write(b".\r\n")


def _check_reply(code: int, text: bytes, reason: FailureReason) -> None:
    if not 200 <= code < 300:
        raise _classify_reply(code, text, reason)


def _classify_reply(code: int, text: bytes, reason: FailureReason) -> ProviderError:
    match = _ENHANCED_STATUS.match(text)
    status = match.group().decode() if match else ""
    message = f"The SMTP server replied {code} {status}".strip()
    if code in _AUTHENTICATION_CODES:
        return AccountError(message)
    if status == "5.4.5":  # Gmail's daily sending quota.
        return RetryableError(message, retry_after_seconds=QUOTA_RETRY_SECONDS)
    if code < 500:
        return RetryableError(message)
    return PermanentError(message, reason)
