import logging
from uuid import UUID

from sqlalchemy import select

from alaorden.channels.connection import mark_channel_error
from alaorden.channels.errors import AccountError, PermanentError
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.database import db, lock_row
from alaorden.jobs.background import define_tick
from alaorden.jobs.queue import QueueName, define_job
from alaorden.message_templates.catalog import create_template, sync_templates
from alaorden.message_templates.defaults import DEFAULT_TEMPLATES
from alaorden.message_templates.models import MessageTemplate, TemplateStatus
from alaorden.message_templates.rendering import fetch_templates

logger = logging.getLogger(__name__)


def create_default_templates(channel: Channel) -> None:
    existing_names = {template.name for template in fetch_templates(channel.workspace_id)}
    for draft in DEFAULT_TEMPLATES:
        if draft.name not in existing_names:
            create_template(channel, draft)


@define_job(queue=QueueName.BULK)
def refresh_templates(channel_id: UUID, creates_defaults: bool = False) -> None:
    channel = db.session.get(Channel, channel_id)
    if channel is None or channel.status is not ChannelStatus.CONNECTED:
        return
    try:
        sync_templates(channel)
        if creates_defaults:
            create_default_templates(channel)
    except AccountError as error:
        mark_channel_error(lock_row(channel), error.code)
    except PermanentError as error:
        logger.warning("Templates of channel %s were not refreshed: %s", channel_id, error)


@define_tick(seconds=900)
def poll_pending_reviews() -> None:
    """Cover the Meta apps that are not subscribed to template webhooks."""
    has_pending_template = Channel.workspace_id.in_(
        select(MessageTemplate.workspace_id).filter_by(status=TemplateStatus.PENDING)
    )
    channel_ids = db.session.scalars(
        select(Channel.id)
        .filter_by(kind=ChannelKind.WHATSAPP, status=ChannelStatus.CONNECTED)
        .where(has_pending_template)
    )
    for channel_id in channel_ids.all():
        refresh_templates.enqueue(channel_id)
