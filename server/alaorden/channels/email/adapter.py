"""Sends a workspace's emails through its own SMTP account."""

from typing import Literal

from alaorden.channels.adapter import (
    ChannelAccount,
    ChannelAdapter,
    ChannelRules,
    MediaRule,
    OutboundMessage,
)
from alaorden.channels.email.addresses import Mailbox, build_message_id
from alaorden.channels.email.composing import compose_email
from alaorden.channels.email.host_guard import ForbiddenHostError, resolve_public_addresses
from alaorden.channels.email.smtp import SmtpServer, send_email
from alaorden.channels.errors import AccountError, RetryableError
from alaorden.channels.types import ChannelErrorCode, ChannelKind, MediaKind
from alaorden.config import Config

IMPLICIT_TLS_PORT = 465


class EmailAdapter(ChannelAdapter):
    """Settings: `address`, `sender_name`, `smtp_host`, `smtp_port`, `smtp_username`.

    Credentials: `smtp_password`.
    """

    kind = ChannelKind.EMAIL
    rules = ChannelRules(
        max_text_length=50_000,
        max_caption_length=50_000,
        max_attachments=20,
        media=dict.fromkeys(MediaKind, MediaRule(max_bytes=25 * 1024 * 1024)),
        can_start_conversation=True,
    )

    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        sender = Mailbox(account.settings["address"], account.settings["sender_name"])
        email = compose_email(sender, message)
        try:
            server = resolve_smtp_server(
                self.config,
                host=account.settings["smtp_host"],
                port=int(account.settings["smtp_port"]),
                username=account.settings["smtp_username"],
                password=account.credentials["smtp_password"],
            )
        except ForbiddenHostError as error:
            raise AccountError(str(error), ChannelErrorCode.ACCOUNT_RESTRICTED) from error
        send_email(server, sender.address, email, message.files)
        return build_message_id(message.message_id, sender.address)


def resolve_smtp_server(
    config: Config, *, host: str, port: int, username: str, password: str
) -> SmtpServer:
    """Resolve a user-supplied `host`. Raises `ForbiddenHostError` or `RetryableError`."""
    try:
        ip_addresses = resolve_public_addresses(host, port, config.allowed_private_smtp_hosts)
    except (OSError, UnicodeError) as error:
        raise RetryableError(f"SMTP host {host} does not resolve") from error
    return SmtpServer(
        host=host,
        ip_addresses=ip_addresses,
        port=port,
        security=_choose_security(config, host, port),
        username=username,
        password=password,
        timeout_seconds=config.provider_timeout_seconds,
    )


def _choose_security(config: Config, host: str, port: int) -> Literal["starttls", "tls", "none"]:
    """Require TLS, except towards a relay that the operator allowed on the private network."""
    if port == IMPLICIT_TLS_PORT:
        return "tls"
    return "none" if host in config.allowed_private_smtp_hosts else "starttls"
