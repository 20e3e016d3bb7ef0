"""The address that a business forwards its mail to, and the progress of that set-up."""

import base64
import hmac

from alaorden.channels.connection import find_channel_by_account
from alaorden.channels.email.addresses import get_domain, get_local_part, is_valid_address
from alaorden.channels.email.automatic import ForwardingConfirmation
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.config import get_config
from alaorden.database import lock_row
from alaorden.realtime.events import publish_change

TOKEN_BYTES = 10
PROGRESS_KEYS = ("is_receiving", "confirmation_url", "confirmation_code")


def derive_forwarding_token(channel: Channel) -> str:
    """Return an unguessable local part that is the same after disconnecting and reconnecting."""
    key = get_config().secret_key.encode()
    digest = hmac.digest(key, b"email-forwarding:" + channel.id.bytes, "sha256")
    return base64.b32encode(digest[:TOKEN_BYTES]).decode().lower()


def get_forwarding_address(channel: Channel) -> str:
    return f"{channel.external_account_id}@{get_config().inbound_email_domain}".lower()


def get_own_addresses(channel: Channel) -> set[str]:
    if "address" not in channel.settings:
        return set()
    return {channel.settings["address"], get_forwarding_address(channel)}


def find_channel_by_recipient(recipient: str) -> Channel | None:
    address = recipient.lower()
    inbound_domain = (get_config().inbound_email_domain or "").lower()
    if not is_valid_address(address) or get_domain(address) != inbound_domain:
        return None
    return find_channel_by_account(ChannelKind.EMAIL, get_local_part(address))


def record_confirmation(channel: Channel, confirmation: ForwardingConfirmation) -> None:
    progress = {"confirmation_url": confirmation.url, "confirmation_code": confirmation.code or ""}
    _replace_progress(channel, progress)


def record_first_delivery(channel: Channel) -> None:
    if "is_receiving" not in channel.settings:
        _replace_progress(channel, {"is_receiving": "true"})


def _replace_progress(channel: Channel, progress: dict[str, str]) -> None:
    settings = lock_row(channel).settings
    channel.settings = {key: settings[key] for key in settings.keys() - PROGRESS_KEYS} | progress
    publish_change(channel.workspace_id, "emailSetup", channel.id)
