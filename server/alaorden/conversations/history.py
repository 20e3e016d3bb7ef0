"""Reads a conversation's messages in a fixed number of queries."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload, selectinload

from alaorden.api.errors import NotFoundError
from alaorden.api.paging import encode_cursor, paginate_entities
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db

MESSAGES = select(Message).options(selectinload(Message.attachments), joinedload(Message.reply_to))
SORT_KEY = (Message.created_at, Message.id)


@dataclass(frozen=True)
class HistoryPage:
    """`items` run from newest to oldest. `next_cursor` leads to older messages."""

    items: Sequence[Message]
    next_cursor: str | None
    newer_cursor: str | None


def select_history(conversation: Conversation) -> Select[Message]:
    return MESSAGES.where(Message.conversation_id == conversation.id)


def fetch_older_messages(conversation: Conversation, cursor: str | None, limit: int) -> HistoryPage:
    page = paginate_entities(select_history(conversation), SORT_KEY, cursor, limit, descending=True)
    return HistoryPage(page.items, page.next_cursor, None)


def fetch_newer_messages(conversation: Conversation, cursor: str, limit: int) -> HistoryPage:
    page = paginate_entities(select_history(conversation), SORT_KEY, cursor, limit)
    return HistoryPage(page.items[::-1], None, page.next_cursor)


def fetch_messages_around(conversation: Conversation, message_id: UUID, limit: int) -> HistoryPage:
    """Return the message with up to `limit` others on each side."""
    message = db.session.scalar(select_history(conversation).where(Message.id == message_id))
    if message is None:
        raise NotFoundError("Message", message_id)
    cursor = encode_cursor((message.created_at, message.id))
    newer = fetch_newer_messages(conversation, cursor, limit)
    older = fetch_older_messages(conversation, cursor, limit)
    return HistoryPage([*newer.items, message, *older.items], older.next_cursor, newer.newer_cursor)


def fetch_messages_by_id(ids: Collection[UUID]) -> dict[UUID, Message]:
    if not ids:
        return {}
    return {
        message.id: message for message in db.session.scalars(MESSAGES.where(Message.id.in_(ids)))
    }
