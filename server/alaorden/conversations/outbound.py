"""Creates an outbound message, for every author."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from alaorden.api.errors import ConflictError, FieldError
from alaorden.attachments.files import MAX_ATTACHMENT_BYTES
from alaorden.attachments.intake import claim_attachment
from alaorden.attachments.models import Attachment
from alaorden.attachments.outbound import choose_media_kind
from alaorden.channels.adapter import ChannelRules
from alaorden.channels.registry import get_rules
from alaorden.channels.types import MessageKind, SendState
from alaorden.channels.updates import MessageDetails, Notice
from alaorden.conversations.delivery import publish_message, set_send_state
from alaorden.conversations.hooks import outbound_message_created
from alaorden.conversations.lifecycle import record_last_message
from alaorden.conversations.models import (
    Author,
    Conversation,
    ConversationStatus,
    Direction,
    Message,
)
from alaorden.conversations.sending_jobs import enqueue_send
from alaorden.database import db, insert_row, lock_row
from alaorden.realtime.models import EventType


@dataclass(frozen=True, kw_only=True)
class Draft:
    """`client_id` is an idempotency key, unique within the workspace."""

    author: Author
    author_id: UUID | None = None
    client_id: str | None = None
    body: str = ""
    attachments: Sequence[Attachment] = ()
    details: MessageDetails = field(default_factory=MessageDetails)
    reply_to_id: UUID | None = None
    to_list: Sequence[str] = ()
    cc_list: Sequence[str] = ()


def find_message_by_client_id(workspace_id: UUID, client_id: str | None) -> Message | None:
    if client_id is None:
        return None
    return db.session.scalar(
        select(Message).where(Message.workspace_id == workspace_id, Message.client_id == client_id)
    )


def check_limits(draft: Draft, rules: ChannelRules) -> None:
    if not draft.body and not draft.attachments:
        raise FieldError("body", "required", "A message needs a body or an attachment")
    if len(draft.attachments) > rules.max_attachments:
        limit = rules.max_attachments
        raise FieldError("attachmentIds", "too_many_files", f"The channel's limit is {limit}")
    for attachment in draft.attachments:
        choose_media_kind(attachment, rules)
    # The worker holds all the files of an email in memory.
    if sum(attachment.size_bytes for attachment in draft.attachments) > MAX_ATTACHMENT_BYTES:
        message = f"The files of one message exceed {MAX_ATTACHMENT_BYTES} bytes in total"
        raise FieldError("attachmentIds", "file_too_large", message)
    length = len(draft.body.encode()) if rules.counts_text_bytes else len(draft.body)
    limit = rules.max_caption_length if draft.attachments else rules.max_text_length
    if length > limit:
        raise FieldError("body", "too_long", f"body has length {length}; the limit is {limit}")


def choose_kind(draft: Draft) -> MessageKind:
    if "template" in draft.details:
        return MessageKind.TEMPLATE
    return MessageKind.MEDIA if draft.attachments else MessageKind.TEXT


def build_message(
    conversation: Conversation, draft: Draft, kind: MessageKind, send_state: SendState | None = None
) -> Message:
    return Message(
        workspace_id=conversation.workspace_id,
        conversation_id=conversation.id,
        channel_id=conversation.channel_id,
        direction=Direction.OUT,
        kind=kind,
        send_state=send_state,
        author=draft.author,
        author_id=draft.author_id,
        client_id=draft.client_id,
        body=draft.body,
        details=draft.details,
        reply_to_id=draft.reply_to_id,
        to_list=list(draft.to_list),
        cc_list=list(draft.cc_list),
    )


def attach_files_and_publish(message: Message, draft: Draft) -> None:
    for attachment in draft.attachments:
        claim_attachment(attachment, message.id)
    publish_message(message, EventType.MESSAGE_NEW)


def find_earlier_submission(conversation: Conversation, draft: Draft) -> Message | None:
    """Lock the conversation, then return the message that already has the draft's `client_id`."""
    lock_row(conversation)
    message = find_message_by_client_id(conversation.workspace_id, draft.client_id)
    if message is not None and message.conversation_id != conversation.id:
        raise ConflictError("client_id_in_use", "clientId belongs to another conversation")
    return message


def record_outbound_message(conversation: Conversation, message: Message) -> None:
    """Only an agent opens a closed conversation, and a campaign does not move an active one."""
    is_closed = conversation.status is ConversationStatus.CLOSED
    if is_closed or message.author is not Author.CAMPAIGN:
        record_last_message(conversation, message)
    if message.author is Author.AGENT:
        conversation.last_agent_reply_at = message.created_at
        if is_closed:
            conversation.status = ConversationStatus.OPEN


def insert_queued_messages(drafts: Sequence[tuple[Conversation, Draft]]) -> list[Message]:
    """Store checked drafts in their locked conversations. The caller enqueues their sends."""
    messages = [
        build_message(conversation, draft, choose_kind(draft), SendState.QUEUED)
        for conversation, draft in drafts
    ]
    db.session.add_all(messages)
    db.session.flush()
    for message, (conversation, draft) in zip(messages, drafts, strict=True):
        attach_files_and_publish(message, draft)
        record_outbound_message(conversation, message)
        outbound_message_created.emit(message)
    return messages


def create_outbound_message(conversation: Conversation, draft: Draft) -> Message:
    """Store the message as `queued` with its send job, or as `failed` if it cannot be sent.

    A draft past the channel's limits raises 422.
    """
    if earlier_message := find_earlier_submission(conversation, draft):
        return earlier_message
    check_limits(draft, get_rules(conversation.channel.kind))
    (message,) = insert_queued_messages([(conversation, draft)])
    enqueue_send(message)
    return message


def retry_message(message: Message) -> Message:
    """Queue a failed message again. Any other message is returned unchanged."""
    lock_row(message.conversation)
    if lock_row(message).send_state is SendState.FAILED:
        message.external_id = message.send_started_at = None
        set_send_state(message, SendState.QUEUED)
        enqueue_send(message)
    return message


def insert_internal_message(conversation: Conversation, draft: Draft, kind: MessageKind) -> Message:
    message = insert_row(build_message(conversation, draft, kind))
    attach_files_and_publish(message, draft)
    return message


def create_note(conversation: Conversation, draft: Draft) -> Message:
    """Store an internal note. It has no send state, which a check constraint enforces."""
    if not draft.body and not draft.attachments:
        raise FieldError("body", "required", "A note needs a body or an attachment")
    return find_earlier_submission(conversation, draft) or insert_internal_message(
        conversation, draft, MessageKind.NOTE
    )


def create_notice(conversation: Conversation, code: str, **values: str) -> Message:
    """Add a line for staff, which the app renders from `code` and `values`."""
    draft = Draft(author=Author.SYSTEM, details={"notice": Notice(code=code, values=values)})
    return insert_internal_message(conversation, draft, MessageKind.NOTICE)
