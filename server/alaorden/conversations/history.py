"""Reads messages with their attachments and quotes, each page in one query."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import RowMapping, bindparam, func, select, text
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import aliased

from alaorden.api.errors import NotFoundError
from alaorden.api.paging import PageQuery, encode_cursor
from alaorden.attachments.models import Attachment
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db, is_among

SORT_KEY = (Message.created_at, Message.id)

attachment_rows = (
    select(Attachment.__table__, Attachment.preview_storage_id.is_not(None).label("has_preview"))
    .where(Attachment.message_id == Message.id)
    .order_by(Attachment.id)
    .correlate(Message)
    .subquery()
)
ATTACHMENTS = select(
    func.coalesce(func.json_agg(attachment_rows.table_valued()), text("'[]'"), type_=JSON)
).scalar_subquery()

quoted = aliased(Message)
quoted_row = (
    select(quoted.id, quoted.direction, quoted.author, quoted.author_id, quoted.kind, quoted.body)
    .where(quoted.id == Message.reply_to_id)
    .correlate(Message)
    .subquery()
)
REPLY_TO = select(func.to_json(quoted_row.table_valued(), type_=JSON)).scalar_subquery()

MESSAGES = select(
    Message.id,
    Message.conversation_id,
    Message.created_at,
    Message.client_id,
    Message.direction,
    Message.author,
    Message.author_id,
    Message.kind,
    Message.body,
    Message.details,
    Message.reaction,
    Message.to_list,
    Message.cc_list,
    Message.starred,
    Message.read,
    Message.send_state,
    Message.failure_reason,
    Message.edited_at,
    Message.deleted_at,
    ATTACHMENTS.label("attachments"),
    REPLY_TO.label("reply_to"),
)
MESSAGES_BY_ID = MESSAGES.where(is_among(Message.id, "ids"))
HISTORY = MESSAGES.where(Message.conversation_id == bindparam("conversation_id"))
OLDER_MESSAGES = PageQuery(HISTORY, SORT_KEY, descending=True)
NEWER_MESSAGES = PageQuery(HISTORY, SORT_KEY)


@dataclass(frozen=True)
class HistoryPage:
    """`items` run from newest to oldest. `next_cursor` leads to older messages."""

    items: Sequence[RowMapping]
    next_cursor: str | None
    newer_cursor: str | None


def fetch_older_messages(conversation: Conversation, cursor: str | None, limit: int) -> HistoryPage:
    page = OLDER_MESSAGES.fetch_mappings(cursor, limit, conversation_id=conversation.id)
    return HistoryPage(page.items, page.next_cursor, None)


def fetch_newer_messages(conversation: Conversation, cursor: str, limit: int) -> HistoryPage:
    page = NEWER_MESSAGES.fetch_mappings(cursor, limit, conversation_id=conversation.id)
    return HistoryPage(page.items[::-1], None, page.next_cursor)


def fetch_messages_around(conversation: Conversation, message_id: UUID, limit: int) -> HistoryPage:
    """Return the message with up to `limit` others on each side."""
    message = fetch_messages_by_id([message_id]).get(message_id)
    if message is None or message["conversation_id"] != conversation.id:
        raise NotFoundError("Message", message_id)
    cursor = encode_cursor((message["created_at"], message_id))
    newer = fetch_newer_messages(conversation, cursor, limit)
    older = fetch_older_messages(conversation, cursor, limit)
    return HistoryPage([*newer.items, message, *older.items], older.next_cursor, newer.newer_cursor)


def fetch_messages_by_id(ids: Collection[UUID]) -> dict[UUID, RowMapping]:
    if not ids:
        return {}
    rows = db.session.execute(MESSAGES_BY_ID, {"ids": list(ids)}).mappings()
    return {row["id"]: row for row in rows}
