"""Creates conversations and changes their assignee, status, read state and star."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from alaorden.accounts.members import get_active_member
from alaorden.channels.models import Channel
from alaorden.clock import get_now
from alaorden.contacts.models import ContactIdentity
from alaorden.conversations.hooks import conversation_opened
from alaorden.conversations.models import Conversation, ConversationStatus, Direction, Message
from alaorden.database import apply_changes, db, find_or_create, lock_row
from alaorden.realtime.events import publish_event
from alaorden.realtime.models import EventType


def publish_conversation(conversation: Conversation) -> None:
    publish_event(conversation.workspace_id, EventType.CONVERSATION_UPDATED, conversation.id)


def create_conversations(
    channel: Channel, identities: Sequence[ContactIdentity], subject: str | None = None
) -> list[Conversation]:
    """Each stays closed, and so out of the Inbox, until a customer or an agent writes in it."""
    now = get_now()
    conversations = [
        Conversation(
            workspace_id=channel.workspace_id,
            contact_id=identity.contact_id,
            identity_id=identity.id,
            channel_id=channel.id,
            status=ConversationStatus.CLOSED,
            subject=subject,
            created_at=now,
            last_message_at=now,
        )
        for identity in identities
    ]
    db.session.add_all(conversations)
    db.session.flush()
    with db.session.no_autoflush:  # The subscribers' changes are then written together.
        for conversation in conversations:
            conversation_opened.emit(conversation)
    return conversations


def create_conversation(
    channel: Channel, identity: ContactIdentity, subject: str | None = None
) -> Conversation:
    return create_conversations(channel, [identity], subject)[0]


def resolve_chat(channel: Channel, identity: ContactIdentity) -> Conversation:
    """Return the identity's single chat, locked. Email threads use `create_conversation`."""
    chat = (
        select(Conversation)
        .where(Conversation.identity_id == identity.id, Conversation.subject.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return find_or_create(
        f"chat:{identity.id}",
        lambda: db.session.scalar(chat),
        lambda: create_conversation(channel, identity),
    )


def record_last_message(conversation: Conversation, message: Message) -> None:
    """Show `message` in the Inbox row unless a later one is already there."""
    if conversation.last_message_id is None or message.created_at >= conversation.last_message_at:
        conversation.last_message_id = message.id
        conversation.last_message_at = message.created_at


def set_starred(conversation: Conversation, starred: bool) -> None:
    """A conversation is starred while one of its messages is. Starring marks the latest."""
    selection = Message.id == conversation.last_message_id if starred else Message.starred
    db.session.execute(
        update(Message)
        .where(Message.conversation_id == conversation.id, selection)
        .values(starred=starred)
    )


def update_conversation(conversation: Conversation, **changes: Any) -> None:
    """Change `assignee_id`, `ai_enabled`, `status` or `starred`."""
    assignee_id: UUID | None = changes.get("assignee_id")
    if assignee_id is not None:
        get_active_member(conversation.workspace_id, assignee_id)
    lock_row(conversation)
    if "starred" in changes:
        set_starred(conversation, changes.pop("starred"))
    apply_changes(conversation, changes)
    publish_conversation(conversation)


def mark_read(conversation: Conversation) -> None:
    lock_row(conversation).unread = 0
    db.session.execute(
        update(Message)
        .where(
            Message.conversation_id == conversation.id,
            Message.direction == Direction.IN,
            ~Message.read,
        )
        .values(read=True)
    )
    publish_conversation(conversation)


def mark_unread(conversation: Conversation) -> None:
    conversation.unread = max(lock_row(conversation).unread, 1)
    publish_conversation(conversation)
