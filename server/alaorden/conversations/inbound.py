"""Stores a message that came from a provider, on any channel."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from alaorden.attachments.intake import create_inbound_attachment
from alaorden.channels.models import Channel
from alaorden.channels.types import FailureReason, SendState
from alaorden.channels.updates import Customer, InboundMessage
from alaorden.clock import get_now
from alaorden.contacts.identities import resolve_identity, update_identity
from alaorden.contacts.models import ContactIdentity
from alaorden.conversations.delivery import advance_send_state
from alaorden.conversations.hooks import (
    conversation_opened,
    message_received,
    outbound_message_created,
)
from alaorden.conversations.lifecycle import create_conversation, record_last_message, resolve_chat
from alaorden.conversations.models import (
    Author,
    Conversation,
    ConversationStatus,
    Direction,
    Message,
)
from alaorden.conversations.profile_jobs import fetch_contact_profile
from alaorden.database import db, lock_key, lock_row
from alaorden.realtime.events import publish_event
from alaorden.realtime.models import EventType

PROVIDER_CLOCK_RESOLUTION = timedelta(seconds=1)

# Every webhook runs these, so they are built once.
MESSAGE_BY_EXTERNAL_ID = select(Message).filter_by(
    channel_id=bindparam("channel_id"), external_id=bindparam("external_id")
)
CHAT_BY_CUSTOMER = (
    select(Conversation)
    .where(Conversation.subject.is_(None))
    .join(Conversation.identity)
    .where(
        ContactIdentity.workspace_id == bindparam("workspace_id"),
        ContactIdentity.kind == bindparam("kind"),
        ContactIdentity.external_id == bindparam("external_id"),
    )
    .options(contains_eager(Conversation.identity).joinedload(ContactIdentity.contact))
    .with_for_update(of=Conversation, key_share=True)
    .execution_options(populate_existing=True)
)
INSERT_NEW_MESSAGE = (
    insert(Message)
    .on_conflict_do_nothing(index_elements=[Message.channel_id, Message.external_id])
    .returning(Message)
    .execution_options(dml_strategy="orm")
)


def find_message(channel: Channel, external_id: str | None) -> Message | None:
    if external_id is None:
        return None
    parameters = {"channel_id": channel.id, "external_id": external_id}
    return db.session.scalar(MESSAGE_BY_EXTERNAL_ID, parameters)


def lock_known_chat(channel: Channel, customer: Customer) -> Conversation | None:
    """Load a returning customer's chat, identity and contact in one query."""
    parameters = {
        "workspace_id": channel.workspace_id,
        "kind": channel.kind,
        "external_id": customer.external_id,
    }
    return db.session.scalar(CHAT_BY_CUSTOMER, parameters)


def resolve_thread(channel: Channel, inbound: InboundMessage) -> Conversation:
    """Return the locked email thread that holds a referenced message, or start one."""
    lock_key(f"email-threads:{channel.id}")
    known_ids = [inbound.external_id, *(inbound.thread_references or ())]
    referenced = db.session.scalar(
        select(Message)
        .where(Message.channel_id == channel.id, Message.external_id.in_(known_ids))
        .order_by(Message.created_at.desc())
        .limit(1)
    )
    if referenced is not None:
        return lock_row(referenced.conversation)
    identity = resolve_identity(channel.workspace_id, channel.kind, inbound.customer)
    email = inbound.details.get("email")
    return create_conversation(channel, identity, subject=email["subject"] if email else "")


def resolve_conversation(channel: Channel, inbound: InboundMessage) -> Conversation:
    if inbound.thread_references is not None:
        return resolve_thread(channel, inbound)
    if conversation := lock_known_chat(channel, inbound.customer):
        update_identity(conversation.identity, inbound.customer)
        return conversation
    identity = resolve_identity(channel.workspace_id, channel.kind, inbound.customer)
    conversation = resolve_chat(channel, identity)
    if conversation.last_message_id is None and not identity.contact.name:
        fetch_contact_profile.enqueue(conversation.id)
    return conversation


def choose_timestamp(conversation: Conversation, sent_at: datetime) -> datetime:
    """Keep arrival order within one second of the provider's clock, and never use the future."""
    timestamp = min(sent_at, get_now())
    gap = conversation.last_message_at - timestamp
    if conversation.last_message_id and timedelta(0) < gap < PROVIDER_CLOCK_RESOLUTION:
        return conversation.last_message_at
    return timestamp


def match_echo_to_send(conversation_id: UUID, echo: InboundMessage) -> bool:
    """Give the echo's ID to our own send whose response is still on its way or was lost."""
    message = db.session.scalar(
        select(Message)
        .where(
            Message.conversation_id == conversation_id,
            Message.body == echo.body,
            Message.send_started_at.is_not(None),
            or_(Message.external_id.is_(None), Message.external_id == echo.external_id),
            or_(
                Message.failure_reason.is_(None),
                Message.failure_reason == FailureReason.OUTCOME_UNKNOWN,
            ),
        )
        .order_by(Message.send_started_at.desc())
        .limit(1)
        .with_for_update(key_share=True)
    )
    if message is None:
        return False
    message.external_id = echo.external_id
    advance_send_state(message, SendState.SENT)
    return True


def insert_message(conversation: Conversation, inbound: InboundMessage) -> Message | None:
    """Return None if the channel already has a message with this `external_id`."""
    quoted = find_message(conversation.channel, inbound.reply_to_external_id)
    is_quote = quoted is not None and quoted.conversation_id == conversation.id
    values = {
        "workspace_id": conversation.workspace_id,
        "conversation_id": conversation.id,
        "channel_id": conversation.channel_id,
        "created_at": choose_timestamp(conversation, inbound.sent_at),
        "direction": Direction.OUT if inbound.is_echo else Direction.IN,
        "author": Author.AGENT if inbound.is_echo else Author.CONTACT,
        "send_state": SendState.SENT if inbound.is_echo else None,
        "kind": inbound.kind,
        "body": inbound.body,
        "body_html": inbound.body_html,
        "details": inbound.details,
        "to_list": list(inbound.to_list),
        "cc_list": list(inbound.cc_list),
        "reply_to_id": quoted.id if quoted and is_quote else None,
        "external_id": inbound.external_id,
        "allows_automatic_reply": inbound.allows_automatic_reply and not inbound.is_echo,
    }
    return db.session.scalar(INSERT_NEW_MESSAGE, values)


def record_customer_message(conversation: Conversation, message: Message) -> None:
    was_closed = conversation.status is ConversationStatus.CLOSED
    is_reopening = was_closed and conversation.last_message_id is not None
    conversation.status = ConversationStatus.OPEN
    conversation.unread += 1
    conversation.last_inbound_at = max(
        message.created_at, conversation.last_inbound_at or message.created_at
    )
    record_last_message(conversation, message)
    if is_reopening:
        conversation_opened.emit(conversation)
    message_received.emit(message)


def record_echo(conversation: Conversation, message: Message) -> None:
    if conversation.last_message_id is None:
        conversation.status = ConversationStatus.OPEN
    conversation.last_agent_reply_at = max(
        message.created_at, conversation.last_agent_reply_at or message.created_at
    )
    record_last_message(conversation, message)
    outbound_message_created.emit(message)


def store_inbound_message(channel: Channel, inbound: InboundMessage) -> Message | None:
    """Return the new message, or None for a repeat."""
    conversation = resolve_conversation(channel, inbound)
    if inbound.is_echo and (
        find_message(channel, inbound.external_id) or match_echo_to_send(conversation.id, inbound)
    ):
        return None
    message = insert_message(conversation, inbound)
    if message is None:
        return None

    for media in inbound.media:
        create_inbound_attachment(message.workspace_id, message.id, media)
    publish_event(message.workspace_id, EventType.MESSAGE_NEW, message.id)
    if inbound.is_echo:
        record_echo(conversation, message)
    else:
        record_customer_message(conversation, message)
    return message
