"""Inserts past messages directly, so that seeding sends nothing and triggers no reply."""

from datetime import datetime
from typing import Any

from alaorden.attachments.intake import create_inbound_attachment
from alaorden.channels.registry import get_rules
from alaorden.channels.types import MessageKind, SendState
from alaorden.channels.updates import InboundMedia
from alaorden.conversations.lifecycle import record_last_message
from alaorden.conversations.models import Author, Conversation, Direction, Message
from alaorden.database import insert_row


def add_past_message(
    conversation: Conversation,
    author: Author,
    created_at: datetime,
    media: tuple[InboundMedia, ...] = (),
    **columns: Any,
) -> Message:
    """`columns` are further `Message` columns, such as `body`, `author_id` and `details`."""
    is_inbound = author is Author.CONTACT
    kind = columns.pop("kind", MessageKind.MEDIA if media else MessageKind.TEXT)
    is_internal = kind in (MessageKind.NOTE, MessageKind.NOTICE)
    reports_delivery = get_rules(conversation.channel.kind).reports_delivery
    final_state = SendState.DELIVERED if reports_delivery else SendState.SENT
    message = insert_row(
        Message(
            workspace_id=conversation.workspace_id,
            conversation_id=conversation.id,
            channel_id=conversation.channel_id,
            created_at=created_at,
            direction=Direction.IN if is_inbound else Direction.OUT,
            author=author,
            kind=kind,
            read=is_inbound or reports_delivery,
            send_state=None if is_inbound or is_internal else final_state,
            **columns,
        )
    )
    for item in media:
        create_inbound_attachment(message.workspace_id, message.id, item)
    if is_inbound:
        conversation.last_inbound_at = created_at
    if not is_internal:
        record_last_message(conversation, message)
    return message
