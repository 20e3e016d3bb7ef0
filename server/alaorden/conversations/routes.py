from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping

from alaorden.accounts.access import get_current_member, require_member
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.conversations import inbox, lifecycle
from alaorden.conversations.models import ConversationStatus
from alaorden.conversations.schemas import (
    ConversationCountsQuerySchema,
    ConversationCountsSchema,
    ConversationCreateSchema,
    ConversationPageSchema,
    ConversationQuerySchema,
    ConversationSchema,
    ConversationUpdateSchema,
)
from alaorden.conversations.starting import start_chat
from alaorden.conversations.visibility import get_visible_conversation

blueprint = Blueprint("conversations", __name__)


@blueprint.get("/conversations")
@require_member
@blueprint.arguments(ConversationQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ConversationPageSchema)
def list_conversations(cursor: str | None, limit: int, **filters: Any) -> Page[inbox.Summary]:
    return inbox.fetch_inbox_page(get_current_member(), inbox.InboxFilter(**filters), cursor, limit)


@blueprint.get("/conversations/counts")
@require_member
@blueprint.arguments(ConversationCountsQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ConversationCountsSchema)
def count_conversations(status: ConversationStatus) -> RowMapping:
    return inbox.count_conversations(get_current_member(), status)


@blueprint.post("/conversations")
@require_member
@blueprint.arguments(ConversationCreateSchema, as_kwargs=True)
@blueprint.response(200, ConversationSchema)
def start_conversation(**recipient: Any) -> inbox.Summary:
    """Return the chat with a contact or a phone number, creating it if needed."""
    return inbox.get_summary(start_chat(get_current_member(), **recipient))


@blueprint.get("/conversations/<uuid:conversation_id>")
@require_member
@blueprint.response(200, ConversationSchema)
def get_conversation(conversation_id: UUID) -> inbox.Summary:
    return inbox.get_summary(get_visible_conversation(get_current_member(), conversation_id))


@blueprint.patch("/conversations/<uuid:conversation_id>")
@require_member
@blueprint.arguments(ConversationUpdateSchema)
@blueprint.response(200, ConversationSchema)
def update_conversation(changes: dict[str, Any], conversation_id: UUID) -> inbox.Summary:
    conversation = get_visible_conversation(get_current_member(), conversation_id)
    lifecycle.update_conversation(conversation, **changes)
    return inbox.get_summary(conversation)


@blueprint.post("/conversations/<uuid:conversation_id>/read")
@require_member
@blueprint.response(200, ConversationSchema)
def mark_conversation_read(conversation_id: UUID) -> inbox.Summary:
    conversation = get_visible_conversation(get_current_member(), conversation_id)
    lifecycle.mark_read(conversation)
    return inbox.get_summary(conversation)


@blueprint.post("/conversations/<uuid:conversation_id>/unread")
@require_member
@blueprint.response(200, ConversationSchema)
def mark_conversation_unread(conversation_id: UUID) -> inbox.Summary:
    conversation = get_visible_conversation(get_current_member(), conversation_id)
    lifecycle.mark_unread(conversation)
    return inbox.get_summary(conversation)
