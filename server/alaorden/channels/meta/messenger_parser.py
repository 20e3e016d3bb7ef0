"""Translation of one entry of a Facebook or Instagram webhook into channel updates."""

import logging
from collections.abc import Iterator
from datetime import datetime

from alaorden.channels.content import UNSUPPORTED_CONTENT, MessageContent
from alaorden.channels.meta import messenger_wire as wire
from alaorden.channels.meta.messenger_content import convert_content, convert_entry_point
from alaorden.channels.types import MessageKind, SendState
from alaorden.channels.updates import (
    ChannelUpdate,
    Customer,
    DeletionUpdate,
    EditUpdate,
    InboundMessage,
    ReactionUpdate,
    StatusUpdate,
    WatermarkUpdate,
)
from alaorden.channels.wire import (
    JsonObject,
    derive_external_id,
    get_objects,
    parse_model,
    parse_timestamp,
)

logger = logging.getLogger(__name__)


def parse_entry(entry: JsonObject, received_at: datetime) -> Iterator[ChannelUpdate]:
    # Events in `standby` belong to a thread that another app controls.
    for key in ("messaging", "standby"):
        for item in get_objects(entry, key):
            event = parse_model(wire.Event, item)
            if event is None:
                logger.warning("Messenger event has no sender ID")
                continue
            sent_at = parse_milliseconds(event.timestamp, default=received_at)
            yield from parse_control_event(event, sent_at)
            if message := parse_message(event, item, sent_at, is_standby=key == "standby"):
                yield message


def parse_milliseconds(milliseconds: float | None, default: datetime) -> datetime:
    return parse_timestamp(milliseconds / 1000 if milliseconds else None, default)


def parse_control_event(event: wire.Event, sent_at: datetime) -> Iterator[ChannelUpdate]:
    if reaction := event.reaction:
        emoji = reaction.emoji if reaction.action == "react" else None
        yield ReactionUpdate(external_id=reaction.mid, emoji=emoji)
    if edit := event.message_edit:
        yield EditUpdate(external_id=edit.mid, body=edit.text, edited_at=sent_at)
    if event.delivery:
        yield from parse_receipt(event.delivery, event.sender.id, sent_at, is_read=False)
    if event.read:
        yield from parse_receipt(event.read, event.sender.id, sent_at, is_read=True)


def parse_receipt(
    receipt: wire.Receipt, customer_id: str, sent_at: datetime, *, is_read: bool
) -> Iterator[ChannelUpdate]:
    for mid in [receipt.mid] if receipt.mid else receipt.mids or []:
        yield StatusUpdate(external_id=mid, send_state=SendState.DELIVERED, is_read=is_read)
    # Instagram names only the last message that was read and sends no watermark.
    yield WatermarkUpdate(
        customer_external_id=customer_id,
        sent_until=parse_milliseconds(receipt.watermark, default=sent_at),
        is_read=is_read,
    )


def parse_message(
    event: wire.Event, item: JsonObject, sent_at: datetime, *, is_standby: bool
) -> ChannelUpdate | None:
    message = event.message or wire.Message()
    if message.mid and message.is_deleted:
        return DeletionUpdate(external_id=message.mid)
    if message.mid and message.is_echo and message.sent_message_id:
        return StatusUpdate(
            external_id=message.mid, send_state=SendState.SENT, message_id=message.sent_message_id
        )
    content = parse_content(event, item)
    customer = event.recipient if message.is_echo else event.sender
    if content is None or customer is None:
        return None
    mid = event.postback.mid if event.postback else message.mid
    return InboundMessage(
        external_id=mid or derive_external_id(item),
        customer=Customer(external_id=customer.id),
        sent_at=sent_at,
        kind=content.kind,
        body=content.body,
        media=content.media,
        details=content.details,
        reply_to_external_id=message.reply_to.mid if message.reply_to else None,
        is_echo=bool(message.is_echo),
        allows_automatic_reply=not is_standby and not event.referral,
    )


def parse_content(event: wire.Event, item: JsonObject) -> MessageContent | None:
    """Return what the event shows in the chat, or None if it is not a message."""
    if event.message:
        return convert_content(event.message)
    if event.postback and event.postback.title:
        details = convert_entry_point(event.postback.referral)
        return MessageContent(MessageKind.BUTTON_REPLY, event.postback.title, details=details)
    if event.referral:
        return MessageContent(MessageKind.TEXT, details=convert_entry_point(event.referral))
    return UNSUPPORTED_CONTENT if "message" in item or "postback" in item else None
