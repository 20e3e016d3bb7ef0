"""Looks up channels and changes their status."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from alaorden.api.errors import ConflictError
from alaorden.channels.errors import ProviderError
from alaorden.channels.hooks import channel_status_changed
from alaorden.channels.models import Channel
from alaorden.channels.registry import create_adapter, load_adapter_classes
from alaorden.channels.types import ChannelErrorCode, ChannelKind, ChannelStatus
from alaorden.database import db, lock_key
from alaorden.realtime.events import publish_event
from alaorden.realtime.models import EventType

logger = logging.getLogger(__name__)


def fetch_channels(workspace_id: UUID) -> Sequence[Channel]:
    channels = db.session.scalars(select(Channel).where(Channel.workspace_id == workspace_id))
    return sorted(channels, key=lambda channel: list(ChannelKind).index(channel.kind))


def get_channel(workspace_id: UUID, kind: ChannelKind) -> Channel:
    return db.session.scalars(
        select(Channel).where(Channel.workspace_id == workspace_id, Channel.kind == kind)
    ).one()


def find_channel_by_account(kind: ChannelKind, external_account_id: str) -> Channel | None:
    return db.session.scalar(
        select(Channel).where(
            Channel.kind == kind, Channel.external_account_id == external_account_id
        )
    )


def set_channel_status(
    channel: Channel, status: ChannelStatus, error: ChannelErrorCode | None = None
) -> None:
    channel.status, channel.last_error = status, error
    db.session.flush()
    publish_event(channel.workspace_id, EventType.CHANNEL_STATUS, channel.id)
    channel_status_changed.emit(channel)


def mark_channel_error(channel: Channel, code: ChannelErrorCode) -> None:
    """Set a connected channel to `error`. Its outbound messages wait until it is reconnected."""
    if channel.status is ChannelStatus.CONNECTED:
        set_channel_status(channel, ChannelStatus.ERROR, code)


def require_account_available(channel: Channel, external_account_id: str) -> None:
    """Raise 409 if another workspace has the account, and reserve it for this transaction."""
    lock_key(f"channel-account:{channel.kind}:{external_account_id}")
    holder = find_channel_by_account(channel.kind, external_account_id)
    if holder is not None and holder.id != channel.id:
        raise ConflictError(
            "account_in_use",
            f"{channel.kind} account {external_account_id} belongs to another workspace",
        )


def connect_channel(
    channel: Channel,
    *,
    external_account_id: str,
    display_name: str,
    credentials: dict[str, str],
    settings: dict[str, str] | None = None,
) -> Channel:
    """Store an account that the provider has already verified."""
    require_account_available(channel, external_account_id)
    channel.external_account_id = external_account_id
    channel.display_name = display_name
    channel.credentials = credentials
    channel.settings = settings or {}
    set_channel_status(channel, ChannelStatus.CONNECTED)
    return channel


def disconnect_channel(channel: Channel) -> Channel:
    """Erase the credentials, also when the provider cannot be told to stop its deliveries."""
    if channel.credentials and channel.kind in load_adapter_classes():
        try:
            create_adapter(channel.kind).release_account(channel.to_account())
        except ProviderError as error:
            logger.warning("Channel %s was not released at the provider: %s", channel.id, error)
    channel.external_account_id = channel.display_name = channel.credentials = None
    channel.settings = {}
    set_channel_status(channel, ChannelStatus.DISCONNECTED)
    return channel
