"""A fake SMTP submission server that keeps what it accepts in a mailbox."""

import asyncio
import logging
import ssl
import threading
from typing import Self

from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

from dev.providers.mail.accounts import SMTP_PASSWORD
from dev.providers.mail.mailbox import Mailbox, StoredEmail

HOST = "127.0.0.1"

# Replies to RCPT, by the recipient's local part.
RECIPIENT_REFUSALS = {
    "inexistente": "550 5.1.1 The email account that you tried to reach does not exist",
    "ocupado": "451 4.3.0 Mail server temporarily rejected message",
    "cuota": "550 5.4.5 Daily user sending limit exceeded",
}
# An email to this local part is accepted, but the connection drops before the reply.
DISCONNECTING_LOCAL_PART = "corte"

logging.getLogger("mail.log").setLevel(logging.ERROR)


class FakeSmtpServer:
    """Listens on 127.0.0.1. Port 0 picks a free port, which `port` holds after `start`."""

    def __init__(
        self,
        port: int = 0,
        mailbox: Mailbox | None = None,
        tls_context: ssl.SSLContext | None = None,
    ) -> None:
        self.port = port
        self.mailbox = mailbox or Mailbox()
        self.password = SMTP_PASSWORD
        self.max_email_bytes = 35 * 1024 * 1024
        self._tls_context = tls_context
        self._loop = asyncio.new_event_loop()
        self._thread = threading.Thread(target=self._loop.run_forever, daemon=True)

    def start(self) -> None:
        listening = self._loop.create_server(self._create_protocol, HOST, self.port)
        self._server = self._loop.run_until_complete(listening)
        self.port = self._server.sockets[0].getsockname()[1]
        self._thread.start()

    def stop(self) -> None:
        asyncio.run_coroutine_threadsafe(self._close_connections(), self._loop).result()
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._loop.close()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop()

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if refusal := RECIPIENT_REFUSALS.get(address.partition("@")[0]):
            return refusal
        envelope.rcpt_tos.append(address)
        return "250 2.1.5 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        recipients = tuple(envelope.rcpt_tos)
        self.mailbox.add_email(StoredEmail(recipients, envelope.original_content or b""))
        if server.transport and recipients[0].startswith(f"{DISCONNECTING_LOCAL_PART}@"):
            server.transport.close()
        return "250 2.0.0 OK"

    async def _close_connections(self) -> None:
        self._server.close()
        sessions = asyncio.all_tasks() - {asyncio.current_task()}
        for session in sessions:
            session.cancel()
        await asyncio.gather(*sessions, return_exceptions=True)

    def _create_protocol(self) -> SMTP:
        return SMTP(
            self,
            hostname="smtp.alaorden.test",
            data_size_limit=self.max_email_bytes,
            authenticator=self._authenticate,
            auth_require_tls=False,
            tls_context=self._tls_context,
            loop=self._loop,
        )

    def _authenticate(
        self,
        server: SMTP,
        session: Session,
        envelope: Envelope,
        mechanism: str,
        data: LoginPassword,
    ) -> AuthResult:
        return AuthResult(success=data.password == self.password.encode(), handled=False)
