from datetime import timedelta

from sqlalchemy import select

from alaorden.attachments.jobs import enqueue_processing
from alaorden.attachments.models import Attachment, AttachmentState
from alaorden.channels.hooks import channel_status_changed
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelStatus
from alaorden.clock import get_now
from alaorden.conversations.models import Message
from alaorden.database import db

# WhatsApp serves a webhook's media for this long.
PROVIDER_MEDIA_LIFETIME = timedelta(days=7)


@channel_status_changed.subscribe
def retry_failed_downloads(channel: Channel) -> None:
    """Webhooks keep arriving while a token is invalid, but their media cannot be fetched."""
    if channel.status is not ChannelStatus.CONNECTED:
        return
    attachments = db.session.scalars(
        select(Attachment)
        .join(Message)
        .where(
            Message.workspace_id == channel.workspace_id,
            Message.channel_id == channel.id,
            Message.created_at > get_now() - PROVIDER_MEDIA_LIFETIME,
            Attachment.state == AttachmentState.FAILED,
            Attachment.provider_reference.is_not(None),
        )
    )
    for attachment in attachments.all():
        attachment.state, attachment.transcript = AttachmentState.PENDING, None
        enqueue_processing(attachment)
