"""Parsers for the content of each WhatsApp message type."""

from pydantic import ValidationError

from alaorden.channels.content import UNSUPPORTED_CONTENT, MessageContent
from alaorden.channels.types import MediaKind, MessageKind
from alaorden.channels.updates import ContactCard, InboundMedia, Location, OrderItem
from alaorden.channels.whatsapp import wire
from alaorden.channels.wire import JsonObject


def parse_content(message: JsonObject) -> MessageContent:
    """Return the content of `message`; an unknown or malformed type is unsupported content."""
    try:
        match message.get("type"):
            case "text":
                text = wire.TextContent.model_validate(message.get("text"))
                return MessageContent(MessageKind.TEXT, text.body)
            case "image" | "video" | "audio" | "document" | "sticker" as media_type:
                media = wire.Media.model_validate(message.get(media_type))
                return convert_media(media, MediaKind(media_type))
            case "location":
                return convert_place(wire.Place.model_validate(message.get("location")))
            case "contacts":
                return convert_cards(wire.Cards.model_validate(message))
            case "button":
                button = wire.Button.model_validate(message.get("button"))
                return MessageContent(MessageKind.BUTTON_REPLY, button.text)
            case "interactive":
                return convert_choice(wire.Interactive.model_validate(message.get("interactive")))
            case "order":
                return convert_order(wire.Order.model_validate(message.get("order")))
            case _:
                return UNSUPPORTED_CONTENT
    except ValidationError:
        return UNSUPPORTED_CONTENT


def convert_media(media: wire.Media, kind: MediaKind) -> MessageContent:
    file = InboundMedia(
        kind=MediaKind.VOICE if kind is MediaKind.AUDIO and media.voice else kind,
        reference=media.id,
        mime_type=media.mime_type,
        file_name=media.filename,
    )
    return MessageContent(MessageKind.MEDIA, media.caption or "", media=(file,))


def convert_place(place: wire.Place) -> MessageContent:
    location = Location(
        latitude=place.latitude, longitude=place.longitude, name=place.name, address=place.address
    )
    return MessageContent(MessageKind.LOCATION, details={"location": location})


def convert_cards(cards: wire.Cards) -> MessageContent:
    contact_cards = [
        ContactCard(
            name=card.name.formatted_name,
            phones=[entry.phone for entry in card.phones or [] if entry.phone],
        )
        for card in cards.contacts
    ]
    return MessageContent(MessageKind.CONTACT_CARD, details={"contact_cards": contact_cards})


def convert_choice(interactive: wire.Interactive) -> MessageContent:
    choice = interactive.button_reply or interactive.list_reply
    return MessageContent(MessageKind.BUTTON_REPLY, choice.title) if choice else UNSUPPORTED_CONTENT


def convert_order(order: wire.Order) -> MessageContent:
    items = [
        OrderItem(
            product_id=item.product_retailer_id, quantity=item.quantity, unit_price=item.item_price
        )
        for item in order.product_items
    ]
    return MessageContent(MessageKind.ORDER, order.text or "", details={"order_items": items})
