"""Sends the service's own emails, such as password resets, through the operator's SMTP server."""

from email.utils import make_msgid

from alaorden.channels.email.addresses import Mailbox, get_domain
from alaorden.channels.email.composing import create_email
from alaorden.channels.email.smtp import SmtpServer, send_email
from alaorden.channels.errors import PermanentError
from alaorden.channels.types import FailureReason
from alaorden.config import Config

SENDER_NAME = "Alaorden"


def send_operator_email(config: Config, *, to_address: str, subject: str, body: str) -> None:
    """Send a plain-text email. Raises a subclass of `ProviderError` on failure."""
    if config.smtp_host is None or config.smtp_from_address is None:
        raise PermanentError(
            "SMTP_HOST and SMTP_FROM_ADDRESS are not set", FailureReason.PROVIDER_UNAVAILABLE
        )
    sender = Mailbox(config.smtp_from_address, SENDER_NAME)
    email = create_email(sender=sender, to_list=[to_address], subject=subject, body=body)
    email["Message-ID"] = make_msgid(domain=get_domain(sender.address))
    email["Auto-Submitted"] = "auto-generated"
    server = SmtpServer(
        host=config.smtp_host,
        ip_addresses=[config.smtp_host],
        port=config.smtp_port,
        security=config.smtp_security,
        username=config.smtp_username,
        password=config.smtp_password,
        timeout_seconds=config.provider_timeout_seconds,
    )
    send_email(server, sender.address, email)
