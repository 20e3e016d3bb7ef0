"""Translation of the `value` object of a WhatsApp webhook change into channel updates."""

import logging
from collections.abc import Iterator
from datetime import datetime

from alaorden.channels.errors import AccountError, PermanentError
from alaorden.channels.meta.errors import classify_error
from alaorden.channels.types import FailureReason, MessageKind, SendState
from alaorden.channels.updates import (
    ChannelErrorUpdate,
    ChannelUpdate,
    Customer,
    DeletionUpdate,
    EditUpdate,
    IdentityUpdate,
    InboundMessage,
    MessageDetails,
    OptOutUpdate,
    ReactionUpdate,
    Referral,
    StatusUpdate,
)
from alaorden.channels.whatsapp import wire
from alaorden.channels.whatsapp.content import parse_content
from alaorden.channels.wire import (
    JsonObject,
    derive_external_id,
    get_object,
    get_objects,
    parse_model,
    parse_timestamp,
)
from alaorden.contacts.phones import normalize_whatsapp_id

logger = logging.getLogger(__name__)

SEND_STATES = {
    "sent": SendState.SENT,
    "delivered": SendState.DELIVERED,
    "read": SendState.DELIVERED,
    "played": SendState.DELIVERED,
}
READ_STATUSES = ("read", "played")


def parse_change(value: JsonObject, received_at: datetime) -> Iterator[ChannelUpdate]:
    senders = [wire.Sender.model_validate(item) for item in get_objects(value, "contacts")]
    for message in get_objects(value, "messages"):
        yield from parse_message(message, senders, received_at, is_echo=False)
    for message in get_objects(value, "message_echoes"):
        yield from parse_message(message, senders, received_at, is_echo=True)
    for status in get_objects(value, "statuses"):
        yield from parse_status(status)
    for preference in get_objects(value, "user_preferences"):
        yield from parse_preference(preference, senders)


def build_customer(
    phone_digits: str | None, user_id: str | None, senders: list[wire.Sender]
) -> Customer | None:
    """Combine a message's identifiers with the matching entry of `contacts`."""
    matches = (
        sender
        for sender in senders
        if (user_id and sender.user_id == user_id)
        or (phone_digits and sender.wa_id == phone_digits)
    )
    sender = next(matches, wire.Sender())
    phone = normalize_whatsapp_id(phone_digits or sender.wa_id or "")
    external_id = user_id or sender.user_id or phone
    if external_id is None:
        return None
    profile = sender.profile or wire.Profile()
    return Customer(
        external_id=external_id, name=profile.name, username=profile.username, phone=phone
    )


def parse_message(
    message: JsonObject, senders: list[wire.Sender], received_at: datetime, *, is_echo: bool
) -> Iterator[ChannelUpdate]:
    envelope = wire.Envelope.model_validate(message)
    sent_at = parse_timestamp(envelope.timestamp, default=received_at)
    if update := parse_control_message(message, envelope, sent_at):
        # A message has one reaction, the customer's, which the business's own must not replace.
        if not (is_echo and isinstance(update, ReactionUpdate)):
            yield update
        return
    if is_echo:
        customer = build_customer(envelope.to, envelope.to_user_id, senders)
    else:
        customer = build_customer(envelope.from_phone, envelope.from_user_id, senders)
    if customer is None:
        logger.warning("WhatsApp message has no customer identifier: id=%s", envelope.id)
        return
    content = parse_content(message)
    yield InboundMessage(
        external_id=envelope.id or derive_external_id(message),
        customer=customer,
        sent_at=sent_at,
        kind=content.kind,
        body=content.body,
        media=content.media,
        details=content.details | parse_origin(envelope),
        reply_to_external_id=envelope.context.id if envelope.context else None,
        is_echo=is_echo,
    )


def parse_origin(envelope: wire.Envelope) -> MessageDetails:
    details = MessageDetails()
    if envelope.context and (envelope.context.forwarded or envelope.context.frequently_forwarded):
        details["is_forwarded"] = True
    if referral := envelope.referral:
        details["referral"] = Referral(
            source="post" if referral.source_type == "post" else "ad",
            headline=referral.headline,
            body=referral.body,
            url=referral.source_url,
        )
    return details


def parse_control_message(
    message: JsonObject, envelope: wire.Envelope, sent_at: datetime
) -> ChannelUpdate | None:
    """Return the update for a message that changes an earlier message or an identity."""
    payload = get_object(message, envelope.type or "")
    if envelope.type == "reaction" and (reaction := parse_model(wire.Reaction, payload)):
        return ReactionUpdate(external_id=reaction.message_id, emoji=reaction.emoji or None)
    if envelope.type == "revoke" and (revision := parse_model(wire.Revision, payload)):
        return DeletionUpdate(external_id=revision.original_message_id)
    if envelope.type == "edit" and (revision := parse_model(wire.Revision, payload)):
        content = parse_content(get_object(payload, "message"))
        if content.kind is not MessageKind.UNSUPPORTED:
            return EditUpdate(
                external_id=revision.original_message_id, body=content.body, edited_at=sent_at
            )
    if envelope.type == "system":
        change = wire.IdentityChange.model_validate(payload)
        previous = build_customer(envelope.from_phone, change.previous_user_id, [])
        current = build_customer(change.wa_id, change.user_id, [])
        if previous and current:
            return IdentityUpdate(previous_external_id=previous.external_id, customer=current)
    return None


def parse_status(item: JsonObject) -> Iterator[ChannelUpdate]:
    status = parse_model(wire.Status, item)
    if status is None:
        return
    if status.status in SEND_STATES:
        yield StatusUpdate(
            external_id=status.id,
            send_state=SEND_STATES[status.status],
            is_read=status.status in READ_STATUSES,
            message_id=status.biz_opaque_callback_data,
        )
    elif status.status == "failed":
        yield from parse_failure(status)


def parse_failure(status: wire.Status) -> Iterator[ChannelUpdate]:
    error = classify_error(status.errors[0].code, None, is_whatsapp=True) if status.errors else None
    if isinstance(error, PermanentError):
        reason = error.reason
    elif isinstance(error, AccountError):
        reason = FailureReason.CHANNEL_DISCONNECTED
    else:
        reason = FailureReason.PROVIDER_UNAVAILABLE
    yield StatusUpdate(
        external_id=status.id,
        send_state=SendState.FAILED,
        message_id=status.biz_opaque_callback_data,
        failure_reason=reason,
    )
    if isinstance(error, AccountError):
        yield ChannelErrorUpdate(code=error.code)


def parse_preference(item: JsonObject, senders: list[wire.Sender]) -> Iterator[ChannelUpdate]:
    preference = parse_model(wire.Preference, item)
    if preference is None or preference.category != "marketing_messages":
        return
    customer = build_customer(preference.wa_id, preference.user_id, senders)
    if customer and preference.value in ("stop", "resume"):
        yield OptOutUpdate(customer=customer, opt_out=preference.value == "stop")
