"""Turns a member's request into a message or a note."""

from collections.abc import Sequence
from uuid import UUID

from alaorden.accounts.models import Member
from alaorden.api.errors import FieldError
from alaorden.attachments.access import get_visible_attachment
from alaorden.channels.types import MessageKind
from alaorden.conversations.models import Author, Conversation, Message
from alaorden.conversations.outbound import Draft, create_note, create_outbound_message
from alaorden.conversations.visibility import get_visible_conversation, get_visible_message


def check_quoted_message(conversation: Conversation, quoted: Message) -> None:
    is_internal = quoted.kind in (MessageKind.NOTE, MessageKind.NOTICE)
    if quoted.conversation_id != conversation.id or is_internal:
        raise FieldError(
            "replyToId", "invalid", "replyToId must be a sent or received message of this chat"
        )


def compose_message(
    member: Member,
    *,
    conversation_id: UUID,
    client_id: str,
    body: str = "",
    attachment_ids: Sequence[UUID] = (),
    reply_to_id: UUID | None = None,
    is_note: bool = False,
) -> Message:
    conversation = get_visible_conversation(member, conversation_id)
    if reply_to_id is not None:
        check_quoted_message(conversation, get_visible_message(member, reply_to_id))
    draft = Draft(
        author=Author.AGENT,
        author_id=member.id,
        client_id=client_id,
        body=body,
        attachments=[get_visible_attachment(member, row_id) for row_id in attachment_ids],
        reply_to_id=reply_to_id,
    )
    if is_note:
        return create_note(conversation, draft)
    return create_outbound_message(conversation, draft)
