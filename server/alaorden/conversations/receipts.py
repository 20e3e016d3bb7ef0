"""Applies a provider's delivery and read receipts to outbound messages."""

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import joinedload

from alaorden.channels.models import Channel
from alaorden.channels.types import FailureReason, SendState
from alaorden.channels.updates import StatusUpdate, WatermarkUpdate
from alaorden.contacts.models import ContactIdentity
from alaorden.conversations.delivery import advance_send_state, publish_message_state
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db

HAS_EXTERNAL_ID = Message.external_id == bindparam("external_id")
# A status can precede the response that holds `external_id`, so it also carries the message's ID.
LOCK_MESSAGE_OF_STATUS = (
    select(Message)
    .where(
        Message.channel_id == bindparam("channel_id"),
        or_(HAS_EXTERNAL_ID, Message.id == bindparam("message_id")),
    )
    .order_by(HAS_EXTERNAL_ID.desc().nulls_last())
    .limit(1)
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


def apply_status(channel: Channel, status: StatusUpdate) -> None:
    parameters = {
        "channel_id": channel.id,
        "external_id": status.external_id,
        "message_id": status.message_id,
    }
    message = db.session.scalar(LOCK_MESSAGE_OF_STATUS, parameters)
    if message is None or message.send_state is None:
        return
    if message.external_id is None and message.send_started_at:
        message.external_id = status.external_id
    if message.external_id == status.external_id:  # Otherwise it is about an earlier attempt.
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
