"""Fetches inbound media and prepares previews."""

from tempfile import TemporaryFile
from uuid import UUID

from alaorden.attachments.files import (
    MAX_ATTACHMENT_BYTES,
    fill_unknown_type,
    measure_size,
    store_content,
)
from alaorden.attachments.hooks import attachment_processed
from alaorden.attachments.models import Attachment, AttachmentState
from alaorden.attachments.previews import create_preview
from alaorden.channels.errors import PermanentError
from alaorden.channels.models import Channel
from alaorden.channels.registry import create_adapter
from alaorden.conversations.models import Message
from alaorden.database import db, lock_row
from alaorden.jobs.queue import QueueName, define_job
from alaorden.realtime.events import publish_event
from alaorden.realtime.models import EventType

MAX_PROCESSING_ATTEMPTS = 8


def publish_attachment(attachment: Attachment) -> None:
    """Reload the row first, because a message may have claimed the upload meanwhile."""
    if message_id := lock_row(attachment).message_id:
        publish_event(attachment.workspace_id, EventType.MESSAGE_STATE, message_id)
        attachment_processed.emit(attachment)


def download_content(attachment: Attachment, reference: str) -> None:
    message = db.session.get_one(Message, attachment.message_id)
    channel = db.session.get_one(Channel, message.channel_id)
    adapter = create_adapter(channel.kind)
    attachment.state = AttachmentState.FAILED
    with TemporaryFile() as content:
        try:
            mime_type = adapter.download_media(channel.to_account(), reference, content)
        except PermanentError:
            return
        fill_unknown_type(attachment, mime_type)
        if measure_size(content) <= MAX_ATTACHMENT_BYTES:
            store_content(attachment, content)


def fail_pending_attachment(attachment_id: UUID) -> None:
    attachment = db.session.get(Attachment, attachment_id)
    if attachment and attachment.state is AttachmentState.PENDING:
        attachment.state = AttachmentState.FAILED
        publish_attachment(attachment)


@define_job(
    queue=QueueName.MEDIA, max_attempts=MAX_PROCESSING_ATTEMPTS, on_failure=fail_pending_attachment
)
def process_attachment(attachment_id: UUID) -> None:
    attachment = db.session.get(Attachment, attachment_id)
    if attachment is None:
        return
    if attachment.state is AttachmentState.PENDING and attachment.provider_reference:
        download_content(attachment, attachment.provider_reference)
    if attachment.state is AttachmentState.READY:
        create_preview(attachment)
    publish_attachment(attachment)


def enqueue_processing(attachment: Attachment) -> None:
    process_attachment.limit_per_workspace(attachment.workspace_id).enqueue(attachment.id)
