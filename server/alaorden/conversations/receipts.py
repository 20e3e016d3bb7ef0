"""Applies a provider's delivery and read receipts to outbound messages."""

from collections.abc import Sequence

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import joinedload

from alaorden.channels.models import Channel
from alaorden.channels.types import FailureReason, SendState
from alaorden.channels.updates import StatusUpdate, WatermarkUpdate
from alaorden.contacts.models import ContactIdentity
from alaorden.conversations.delivery import advance_send_state, publish_message_state
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db, is_among

# A status can precede the response that holds `external_id`, so it also carries the message's ID.
LOCK_MESSAGES_OF_STATUSES = (
    select(Message)
    .where(
        Message.channel_id == bindparam("channel_id"),
        or_(
            is_among(Message.external_id, "external_ids"),
            is_among(Message.id, "message_ids"),
        ),
    )
    .order_by(Message.id)
    .options(joinedload(Message.conversation, innerjoin=True))
    .with_for_update(of=Message, key_share=True)
    .execution_options(populate_existing=True)
)


def apply_receipt(
    message: Message, state: SendState, is_read: bool, reason: FailureReason | None = None
) -> None:
    if state is SendState.FAILED:
        reason = reason or FailureReason.PROVIDER_REJECTED
    advance_send_state(message, state, reason)
    if is_read and not message.read:
        message.read = True
        publish_message_state(message)


def find_status_message(messages: Sequence[Message], status: StatusUpdate) -> Message | None:
    """Return None for a status of an unknown message, or of an earlier attempt to send one."""
    for message in messages:
        if message.external_id == status.external_id:
            return message
    for message in messages:
        if message.id == status.message_id and message.send_started_at and not message.external_id:
            return message
    return None


def apply_statuses(channel: Channel, statuses: Sequence[StatusUpdate]) -> None:
    parameters = {
        "channel_id": channel.id,
        "external_ids": [status.external_id for status in statuses],
        "message_ids": [status.message_id for status in statuses if status.message_id],
    }
    messages = db.session.scalars(LOCK_MESSAGES_OF_STATUSES, parameters).all()
    for status in statuses:
        message = find_status_message(messages, status)
        if message and message.send_state:
            message.external_id = status.external_id
            apply_receipt(message, status.send_state, status.is_read, status.failure_reason)


def apply_watermark(channel: Channel, watermark: WatermarkUpdate) -> None:
    is_behind = ~Message.read if watermark.is_read else Message.send_state != SendState.DELIVERED
    messages = db.session.scalars(
        select(Message)
        .join(Conversation)
        .join(ContactIdentity)
        .where(
            Conversation.channel_id == channel.id,
            ContactIdentity.workspace_id == channel.workspace_id,
            ContactIdentity.kind == channel.kind,
            ContactIdentity.external_id == watermark.customer_external_id,
            Message.send_state != SendState.FAILED,
            Message.send_started_at <= watermark.sent_until,
            is_behind,
        )
        .order_by(Message.id)
        .with_for_update(of=Message, key_share=True)
    )
    for message in messages.all():
        apply_receipt(message, SendState.DELIVERED, watermark.is_read)
