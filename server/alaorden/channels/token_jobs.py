"""Refreshes Instagram and WhatsApp tokens before they expire."""

import logging
from uuid import UUID

from sqlalchemy import Select, select

from alaorden.channels.connection import mark_channel_error
from alaorden.channels.errors import AccountError, PermanentError
from alaorden.channels.instagram import tokens as instagram_tokens
from alaorden.channels.meta.token_schedule import REFRESH_TIME_SETTING, build_refresh_settings
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.channels.whatsapp import tokens as whatsapp_tokens
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick
from alaorden.jobs.queue import QueueName, define_job

logger = logging.getLogger(__name__)

REFRESH_FUNCTIONS = {
    ChannelKind.INSTAGRAM: instagram_tokens.refresh_token,
    ChannelKind.WHATSAPP: whatsapp_tokens.refresh_token,
}


def select_due_channels() -> Select[Channel]:
    return (
        select(Channel)
        .where(Channel.kind.in_(REFRESH_FUNCTIONS), Channel.status == ChannelStatus.CONNECTED)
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
        access_token = REFRESH_FUNCTIONS[channel.kind](credentials)
    except AccountError as error:
        mark_channel_error(channel, error.code)
    except PermanentError as error:
        logger.warning("The token of channel %s was not refreshed: %s", channel.id, error)
    else:
        channel.credentials = {**credentials, "access_token": access_token}
    channel.settings = channel.settings | build_refresh_settings()


@define_tick(seconds=3600)
def enqueue_token_refreshes() -> None:
    for channel in db.session.scalars(select_due_channels()).all():
        refresh_channel_token.enqueue(channel.id)
