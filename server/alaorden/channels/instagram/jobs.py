"""Refreshes Instagram tokens before they expire."""

from uuid import UUID

from sqlalchemy import Select, select

from alaorden.channels.connection import mark_channel_error
from alaorden.channels.errors import AccountError
from alaorden.channels.instagram.tokens import (
    REFRESH_TIME_SETTING,
    build_refresh_settings,
    refresh_token,
)
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick
from alaorden.jobs.queue import QueueName, define_job


def select_due_channels() -> Select[Channel]:
    return (
        select(Channel)
        .filter_by(kind=ChannelKind.INSTAGRAM, status=ChannelStatus.CONNECTED)
        .where(Channel.settings[REFRESH_TIME_SETTING].astext <= get_now().isoformat())
    )


@define_job(queue=QueueName.BULK)
def refresh_channel_token(channel_id: UUID) -> None:
    channel = db.session.scalar(
        select_due_channels().filter_by(id=channel_id).with_for_update(key_share=True)
    )
    if channel is None:
        return
    credentials = channel.to_account().credentials
    try:
        access_token = refresh_token(credentials["access_token"])
    except AccountError as error:
        mark_channel_error(channel, error.code)
        return
    channel.credentials = {**credentials, "access_token": access_token}
    channel.settings = channel.settings | build_refresh_settings()


@define_tick(seconds=3600)
def enqueue_token_refreshes() -> None:
    for channel in db.session.scalars(select_due_channels()).all():
        refresh_channel_token.enqueue(channel.id)
