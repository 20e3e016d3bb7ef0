"""The customer's consecutive messages that await one reply, and the text that they amount to."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from alaorden.assistant.models import PendingMessage
from alaorden.attachments.models import Attachment
from alaorden.channels.types import MediaKind, MessageKind
from alaorden.clock import get_now
from alaorden.config import get_config
from alaorden.conversations.models import Message
from alaorden.database import db

TRANSCRIPT_TIMEOUT = timedelta(seconds=60)
_READABLE_KINDS = (MessageKind.TEXT, MessageKind.BUTTON_REPLY, MessageKind.MEDIA)


@dataclass(frozen=True)
class Burst:
    """`text` has one line per message or transcript. `message_ids` are in order of arrival."""

    message_ids: tuple[UUID, ...]
    text: str
    has_unreadable_content: bool
    awaits_transcript: bool


def load_burst(conversation_id: UUID) -> Burst:
    pending = db.session.scalars(
        select(PendingMessage)
        .filter_by(conversation_id=conversation_id)
        .options(joinedload(PendingMessage.message).selectinload(Message.attachments))
        .order_by(PendingMessage.sequence)
        .execution_options(populate_existing=True)
    ).all()
    # An opt-out request loses `allows_automatic_reply` after its job is scheduled.
    visible = [
        item
        for item in pending
        if item.message.allows_automatic_reply and not item.message.deleted_at
    ]
    messages = sorted((item.message for item in visible), key=lambda message: message.created_at)
    return Burst(
        message_ids=tuple(item.message_id for item in pending),
        text="\n".join(line for message in messages for line in _list_lines(message) if line),
        has_unreadable_content=not all(map(_is_readable, messages)),
        awaits_transcript=any(
            _expects_transcript(attachment, item.received_at)
            for item in visible
            for attachment in item.message.attachments
        ),
    )


def discard_burst(conversation_id: UUID) -> None:
    db.session.execute(delete(PendingMessage).filter_by(conversation_id=conversation_id))


def _list_lines(message: Message) -> list[str | None]:
    email = message.details.get("email")
    body = message.body or (email["subject"] if email else "")
    return [body, *(attachment.transcript for attachment in message.attachments)]


def _is_readable(message: Message) -> bool:
    """Stickers and the images inside an email's signature need no reading."""
    return message.kind in _READABLE_KINDS and all(
        item.transcript or item.kind is MediaKind.STICKER or item.content_id
        for item in message.attachments
    )


def _expects_transcript(attachment: Attachment, received_at: datetime) -> bool:
    """A recogniser sets `transcript`: to the text, or to "" if it understood nothing."""
    return (
        get_config().vosk_url is not None
        and attachment.kind is MediaKind.VOICE
        and attachment.transcript is None
        and get_now() - received_at < TRANSCRIPT_TIMEOUT
    )
