"""Tests and stores the SMTP account of a workspace."""

from dataclasses import dataclass, field
from typing import Any

from alaorden.api.errors import ApiError, ConflictError, FieldError
from alaorden.channels.connection import connect_channel
from alaorden.channels.email.adapter import resolve_smtp_server
from alaorden.channels.email.forwarding import derive_forwarding_token, get_forwarding_address
from alaorden.channels.email.host_guard import ForbiddenHostError
from alaorden.channels.email.smtp import TlsError, verify_sender
from alaorden.channels.errors import AccountError, RetryableError
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelErrorCode
from alaorden.config import get_config
from alaorden.database import db, lock_row

SUBMISSION_PORTS = (25, 465, 587, 2525)


@dataclass(frozen=True, kw_only=True)
class AccountInput:
    address: str
    sender_name: str
    smtp_host: str
    smtp_port: int
    smtp_username: str | None = None
    smtp_password: str | None = field(default=None, repr=False)

    @property
    def login_name(self) -> str:
        return self.smtp_username or self.address


def describe_setup(channel: Channel) -> dict[str, Any]:
    return {
        "is_available": get_config().inbound_email_domain is not None,
        "account": _describe_account(channel) if "address" in channel.settings else None,
    }


def connect_account(channel: Channel, account: AccountInput) -> None:
    """Sign in to the SMTP server, and store `account` only if that succeeds."""
    if get_config().inbound_email_domain is None:
        raise ConflictError("email_unavailable", "INBOUND_EMAIL_DOMAIN is not set")
    password = account.smtp_password or _get_saved_password(channel, account)
    db.session.commit()  # Frees the connection while the SMTP server answers.
    _verify_account(account, password)

    is_same_address = lock_row(channel).settings.get("address") == account.address
    settings = {
        "address": account.address,
        "sender_name": account.sender_name,
        "smtp_host": account.smtp_host,
        "smtp_port": str(account.smtp_port),
        "smtp_username": account.login_name,
    }
    connect_channel(
        channel,
        external_account_id=channel.external_account_id or derive_forwarding_token(channel),
        display_name=account.address,
        credentials={"smtp_password": password},
        settings=channel.settings | settings if is_same_address else settings,
    )


def _describe_account(channel: Channel) -> dict[str, Any]:
    settings = channel.settings
    return settings | {
        "channel_id": channel.id,
        "status": channel.status,
        "forwarding_address": get_forwarding_address(channel),
        "is_receiving": "is_receiving" in settings,
        "confirmation_url": settings.get("confirmation_url"),
        "confirmation_code": settings.get("confirmation_code") or None,
    }


def _get_saved_password(channel: Channel, account: AccountInput) -> str:
    """The saved password is never sent to another host than the one that it was entered for."""
    if channel.credentials is None or channel.settings["smtp_host"] != account.smtp_host:
        raise FieldError("smtpPassword", "required", "smtpPassword is required for a new smtpHost")
    return channel.credentials["smtp_password"]


def _verify_account(account: AccountInput, password: str) -> None:
    config = get_config()
    is_allowed_relay = account.smtp_host in config.allowed_private_smtp_hosts
    if account.smtp_port not in SUBMISSION_PORTS and not is_allowed_relay:
        raise FieldError(
            "smtpPort", "smtp_port_forbidden", f"smtpPort is not in {SUBMISSION_PORTS}"
        )
    try:
        server = resolve_smtp_server(
            config,
            host=account.smtp_host,
            port=account.smtp_port,
            username=account.login_name,
            password=password,
        )
        verify_sender(server, account.address)
    except ForbiddenHostError as error:
        raise FieldError("smtpHost", "smtp_host_forbidden", str(error)) from error
    except AccountError as error:
        if error.code is ChannelErrorCode.ACCOUNT_RESTRICTED:
            raise FieldError("address", "smtp_sender_rejected", str(error)) from error
        raise FieldError("smtpPassword", "smtp_login_rejected", str(error)) from error
    except TlsError as error:
        raise ApiError(422, "smtp_insecure", str(error)) from error
    except RetryableError as error:
        raise ApiError(422, "smtp_unreachable", str(error)) from error
