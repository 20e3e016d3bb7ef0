"""Translation of a Telegram update into channel updates."""

from collections.abc import Iterator
from datetime import datetime

from alaorden.channels.content import MessageContent
from alaorden.channels.telegram import wire
from alaorden.channels.telegram.identifiers import build_customer_id, build_message_id
from alaorden.channels.types import MediaKind, MessageKind
from alaorden.channels.updates import (
    ChannelUpdate,
    ContactCard,
    Customer,
    DeletionUpdate,
    EditUpdate,
    InboundMedia,
    InboundMessage,
    Location,
    MessageDetails,
    OptOutUpdate,
    ReactionUpdate,
)
from alaorden.channels.wire import JsonObject, derive_external_id, parse_timestamp

GROUP_CHAT_TYPES = ("group", "supergroup", "channel")


def parse_update(
    bot_id: str, payload: JsonObject, received_at: datetime
) -> Iterator[ChannelUpdate]:
    update = wire.Update.model_validate(payload)
    message = update.message or update.business_message
    # A message from `sender_business_bot` is a reply that this server sent.
    if message and is_private(message) and not message.sender_business_bot:
        yield convert_message(bot_id, message, payload, received_at)

    edited = update.edited_message or update.edited_business_message
    if edited and edited.message_id is not None and not edited.location:
        yield EditUpdate(
            external_id=get_external_id(bot_id, edited, edited.message_id),
            body=edited.text or edited.caption or "",
            edited_at=parse_timestamp(edited.edit_date, default=received_at),
        )

    if deletion := update.deleted_business_messages:
        for message_id in deletion.message_ids:
            yield DeletionUpdate(external_id=get_external_id(bot_id, deletion, message_id))

    if reaction := update.message_reaction:
        yield ReactionUpdate(
            external_id=get_external_id(bot_id, reaction, reaction.message_id),
            emoji=reaction.new_reaction[-1].emoji if reaction.new_reaction else None,
        )

    # Unblocking the bot is not consent to campaigns, so only blocking changes the opt-out.
    change = update.my_chat_member
    if change and is_private(change) and change.new_chat_member.status == "kicked":
        yield OptOutUpdate(customer=build_customer(change, change.chat), opt_out=True)


def is_private(event: wire.ChatEvent) -> bool:
    return event.chat.type not in GROUP_CHAT_TYPES


def get_external_id(bot_id: str, event: wire.ChatEvent, message_id: int) -> str:
    customer_id = build_customer_id(event.chat.id, event.business_connection_id)
    return build_message_id(bot_id, customer_id, message_id)


def join_names(person: wire.User | wire.Contact) -> str:
    return " ".join(name for name in (person.first_name, person.last_name) if name)


def build_customer(event: wire.ChatEvent, user: wire.User) -> Customer:
    return Customer(
        external_id=build_customer_id(event.chat.id, event.business_connection_id),
        name=join_names(user) or None,
        username=user.username,
    )


def convert_message(
    bot_id: str, message: wire.Message, payload: JsonObject, received_at: datetime
) -> InboundMessage:
    sender = message.sender or message.chat
    is_echo = message.business_connection_id is not None and sender.id != message.chat.id
    content = convert_content(message)
    origin = MessageDetails(is_forwarded=True) if message.forward_origin else MessageDetails()
    quoted = message.reply_to_message
    return InboundMessage(
        external_id=(
            derive_external_id(payload)
            if message.message_id is None
            else get_external_id(bot_id, message, message.message_id)
        ),
        customer=build_customer(message, message.chat if is_echo else sender),
        sent_at=parse_timestamp(message.date, default=received_at),
        kind=content.kind,
        body=content.body,
        media=content.media,
        details=content.details | origin,
        reply_to_external_id=get_external_id(bot_id, message, quoted.message_id)
        if quoted
        else None,
        is_echo=is_echo,
    )


def convert_content(message: wire.Message) -> MessageContent:
    if message.text:
        return MessageContent(MessageKind.TEXT, message.text)
    if media := find_media(message):
        return MessageContent(MessageKind.MEDIA, message.caption or "", media=(media,))
    if point := message.location:
        venue = message.venue or wire.Venue()
        location = Location(
            latitude=point.latitude,
            longitude=point.longitude,
            name=venue.title,
            address=venue.address,
        )
        return MessageContent(MessageKind.LOCATION, details={"location": location})
    if contact := message.contact:
        card = ContactCard(name=join_names(contact), phones=[contact.phone_number])
        return MessageContent(MessageKind.CONTACT_CARD, details={"contact_cards": [card]})
    return MessageContent(MessageKind.UNSUPPORTED, message.caption or "")


def find_media(message: wire.Message) -> InboundMedia | None:
    # An animation also sets `document`, so it comes first. Photo sizes are in ascending order.
    candidates = (
        (message.photo[-1] if message.photo else None, MediaKind.IMAGE, "image/jpeg"),
        (message.animation or message.video or message.video_note, MediaKind.VIDEO, "video/mp4"),
        (message.voice, MediaKind.VOICE, "audio/ogg"),
        (message.audio, MediaKind.AUDIO, "audio/mpeg"),
        (get_sticker_image(message.sticker), MediaKind.STICKER, "image/webp"),
        (message.document, MediaKind.DOCUMENT, None),
    )
    for file, kind, default_mime_type in candidates:
        if file:
            return InboundMedia(
                kind=kind,
                reference=file.file_id,
                mime_type=file.mime_type or default_mime_type,
                file_name=file.file_name,
                duration_sec=file.duration,
            )
    return None


def get_sticker_image(sticker: wire.Sticker | None) -> wire.File | None:
    """Return the still thumbnail of a Lottie or WebM sticker, which the app cannot draw."""
    if sticker and (sticker.is_animated or sticker.is_video):
        return sticker.thumbnail
    return sticker
