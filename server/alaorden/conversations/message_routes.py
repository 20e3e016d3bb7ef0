from typing import Any
from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.conversations import history, outbound, search
from alaorden.conversations.composing import compose_message
from alaorden.conversations.message_schemas import (
    MessageCreateSchema,
    MessageMatchPageSchema,
    MessagePageSchema,
    MessageQuerySchema,
    MessageSchema,
    MessageSearchQuerySchema,
)
from alaorden.conversations.models import Message
from alaorden.conversations.visibility import get_visible_conversation, get_visible_message

blueprint = Blueprint("messages", __name__)


@blueprint.get("/messages")
@require_member
@blueprint.arguments(MessageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, MessagePageSchema)
def list_messages(
    conversation_id: UUID,
    cursor: str | None,
    newer_cursor: str | None,
    around: UUID | None,
    limit: int,
) -> history.HistoryPage:
    """List newest first: from `cursor` backwards, from `newerCursor` forwards, or `around` one."""
    conversation = get_visible_conversation(get_current_member(), conversation_id)
    if around is not None:
        return history.fetch_messages_around(conversation, around, limit)
    if newer_cursor is not None:
        return history.fetch_newer_messages(conversation, newer_cursor, limit)
    return history.fetch_older_messages(conversation, cursor, limit)


@blueprint.get("/messages/search")
@require_member
@blueprint.arguments(MessageSearchQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, MessageMatchPageSchema)
def search_messages(q: str, cursor: str | None, limit: int) -> Page[dict[str, Any]]:
    return search.search_messages(get_current_member(), q, cursor, limit)


@blueprint.post("/messages")
@require_member
@blueprint.arguments(MessageCreateSchema, as_kwargs=True)
@blueprint.response(201, MessageSchema)
def create_message(**fields: Any) -> Message:
    """Queue a message or store a note. Repeating a `clientId` returns the first message."""
    return compose_message(get_current_member(), **fields)


@blueprint.post("/messages/<uuid:message_id>/retry")
@require_member
@blueprint.response(200, MessageSchema)
def retry_message(message_id: UUID) -> Message:
    return outbound.retry_message(get_visible_message(get_current_member(), message_id))
