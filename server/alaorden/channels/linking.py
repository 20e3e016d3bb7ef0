"""Replaces a channel's account with one that the provider has verified."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from alaorden.channels.connection import connect_channel
from alaorden.channels.errors import ProviderError
from alaorden.channels.models import Channel
from alaorden.channels.registry import create_adapter
from alaorden.database import db, lock_row

logger = logging.getLogger(__name__)


@contextmanager
def link_account(
    channel: Channel,
    account_id: str,
    display_name: str,
    credentials: dict[str, str],
    settings: dict[str, str] | None = None,
) -> Iterator[None]:
    """Store the account, let the block subscribe to its webhooks, then release the previous one.

    The block runs only for an account that no other workspace holds, so it cannot redirect that
    workspace's webhooks. If it raises, the channel is left as it was.
    """
    previous = lock_row(channel).to_account()
    with db.session.begin_nested():
        connect_channel(
            channel,
            external_account_id=account_id,
            display_name=display_name,
            credentials=credentials,
            settings=settings,
        )
        yield
    if previous.credentials and previous.external_account_id != account_id:
        try:
            create_adapter(channel.kind).release_account(previous)
        except ProviderError as error:
            logger.warning("Channel %s did not release its previous account: %s", channel.id, error)
