"""What a simulated customer sends, before a fake provider encodes it."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Literal

from dev.providers.accounts import StoredFile

MessageType = Literal[
    "text",
    "image",
    "video",
    "voice",
    "document",
    "sticker",
    "location",
    "contact",
    "button",
    "ad",
    "unsupported",
    "echo",
    "reaction",
    "edit",
    "delete",
]

LOCATION = {"latitude": 4.6486, "longitude": -74.0628}
LOCATION_NAME = "Parque de los Hippies"
LOCATION_ADDRESS = "Carrera 7 # 60-10, Bogotá"
CONTACT_NAME = "Marta Cárdenas"
CONTACT_PHONE = "+57 315 555 0177"
AD_HEADLINE = "Tortas por encargo con domicilio gratis"


@dataclass(frozen=True, kw_only=True)
class CustomerMessage:
    """`target_id` is the message that is quoted, reacted to, edited or deleted.

    On WhatsApp `customer_id` is the phone's digits, or a user ID (`CO.…`) for a hidden number.
    An `echo` is a text that the business wrote to the customer in the provider's own app.
    """

    id: str
    customer_id: str
    customer_name: str
    type: MessageType = "text"
    text: str = ""
    file: StoredFile | None = None
    target_id: str | None = None
    sent_at: datetime = field(default_factory=lambda: datetime.now(UTC))
