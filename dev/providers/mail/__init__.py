"""A fake mail provider: an SMTP server, forwarding rules and a page to write as a customer."""

from dev.providers.mail.accounts import (
    DEMO_ADDRESS,
    DEMO_FORWARDING_TOKEN,
    SMTP_PASSWORD,
)
from dev.providers.mail.routes import blueprint, start_smtp_server
from dev.providers.mail.smtp_server import FakeSmtpServer

__all__ = [
    "DEMO_ADDRESS",
    "DEMO_FORWARDING_TOKEN",
    "SMTP_PASSWORD",
    "FakeSmtpServer",
    "blueprint",
    "start_smtp_server",
]
