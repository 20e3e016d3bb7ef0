"""The shapes of WhatsApp webhook objects."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from alaorden.channels.wire import Identifier, Latitude, Lenient, Longitude, Text, WireModel

PhoneDigits = Annotated[str, Field(pattern=r"^\+?[1-9][0-9]{6,14}$")]


class Profile(WireModel):
    name: Lenient[Text] = None
    username: Lenient[Text] = None


class Sender(WireModel):
    profile: Lenient[Profile] = None
    wa_id: Lenient[PhoneDigits] = None
    user_id: Lenient[Identifier] = None


class Context(WireModel):
    id: Lenient[Identifier] = None
    forwarded: Lenient[bool] = None
    frequently_forwarded: Lenient[bool] = None


class AdReferral(WireModel):
    source_type: Lenient[Text] = None
    source_url: Lenient[Text] = None
    headline: Lenient[Text] = None
    body: Lenient[Text] = None


class Envelope(WireModel):
    """The fields that every message has beside its content."""

    id: Lenient[Identifier] = None
    type: Lenient[Text] = None
    timestamp: Lenient[float] = None
    from_phone: Lenient[PhoneDigits] = Field(default=None, alias="from")
    from_user_id: Lenient[Identifier] = None
    to: Lenient[PhoneDigits] = None
    to_user_id: Lenient[Identifier] = None
    context: Lenient[Context] = None
    referral: Lenient[AdReferral] = None


class TextContent(WireModel):
    body: Text


class Media(WireModel):
    id: Identifier
    mime_type: Lenient[Text] = None
    caption: Lenient[Text] = None
    filename: Lenient[Text] = None
    voice: Lenient[bool] = None


class Place(WireModel):
    latitude: Latitude
    longitude: Longitude
    name: Lenient[Text] = None
    address: Lenient[Text] = None


class CardName(WireModel):
    formatted_name: Text


class CardPhone(WireModel):
    phone: Lenient[Text] = None


class Card(WireModel):
    name: CardName
    phones: Lenient[list[CardPhone]] = None


class Cards(WireModel):
    contacts: list[Card] = Field(min_length=1)


class Button(WireModel):
    text: Text


class Choice(WireModel):
    title: Text


class Interactive(WireModel):
    button_reply: Lenient[Choice] = None
    list_reply: Lenient[Choice] = None


class ProductItem(WireModel):
    product_retailer_id: Text
    quantity: int = Field(ge=0, le=1_000_000)
    item_price: float = 0


class Order(WireModel):
    text: Lenient[Text] = None
    product_items: list[ProductItem]


class Reaction(WireModel):
    message_id: Identifier
    emoji: Lenient[Text] = None


class Revision(WireModel):
    original_message_id: Identifier


class IdentityChange(WireModel):
    wa_id: Lenient[PhoneDigits] = None
    user_id: Lenient[Identifier] = None
    previous_user_id: Lenient[Identifier] = None


class StatusError(WireModel):
    code: int


class Status(WireModel):
    id: Identifier
    status: Text
    errors: Lenient[list[StatusError]] = None
    biz_opaque_callback_data: Lenient[UUID] = None


class Preference(Sender):
    category: Text
    value: Text
