"""Provider-neutral updates that adapters parse out of webhooks, polls and emails."""

from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from typing import NotRequired, TypedDict
from uuid import UUID

from alaorden.channels.types import (
    ChannelErrorCode,
    FailureReason,
    MediaKind,
    MessageKind,
    SendState,
)


class Location(TypedDict):
    latitude: float
    longitude: float
    name: str | None
    address: str | None


class ContactCard(TypedDict):
    name: str
    phones: list[str]


class Referral(TypedDict):
    """The ad, post or story that the customer wrote from."""

    source: str
    headline: str | None
    body: str | None
    url: str | None


class OrderItem(TypedDict):
    product_id: str
    quantity: int
    unit_price: float


class Notice(TypedDict):
    """A line for staff, such as a handoff. The app translates `code` and fills in `values`."""

    code: str
    values: dict[str, str]


class TemplateUse(TypedDict):
    name: str
    language: str
    values: dict[str, str]


class EmailDetails(TypedDict):
    subject: str
    from_address: str
    from_name: str | None
    reply_to_address: str | None
    references: list[str]
    quoted_text: NotRequired[str]
    quoted_html: NotRequired[str]
    unsubscribe_url: NotRequired[str]


class MessageDetails(TypedDict, total=False):
    """Structured content of a message, stored as JSON."""

    location: Location
    contact_cards: list[ContactCard]
    referral: Referral
    order_items: list[OrderItem]
    notice: Notice
    template: TemplateUse
    email: EmailDetails
    is_forwarded: bool


@dataclass(frozen=True, kw_only=True)
class Customer:
    """The other party on a channel.

    `external_id` is the provider's user ID. On WhatsApp it is the business-scoped user ID or,
    without one, the E.164 phone; on email it is the lower-case address. `phone` is in E.164.
    """

    external_id: str
    name: str | None = None
    username: str | None = None
    phone: str | None = None
    email: str | None = None


@dataclass(frozen=True, kw_only=True)
class InboundMedia:
    """A file that arrived inline (`content`) or that `download_media` fetches by `reference`.

    The files of a large email have a temporary `content_path` instead of `content`.
    """

    kind: MediaKind
    reference: str | None = None
    content: bytes | None = None
    content_path: Path | None = None
    mime_type: str | None = None
    file_name: str | None = None
    duration_sec: int | None = None
    content_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class InboundMessage:
    """A message from the customer or, with `is_echo`, one that the business sent elsewhere.

    `external_id` is unique within the channel. `thread_references` lists external IDs whose
    conversation an email joins; None puts the message in the customer's single chat.
    """

    external_id: str
    customer: Customer
    sent_at: datetime
    kind: MessageKind = MessageKind.TEXT
    body: str = ""
    body_html: str | None = None
    media: tuple[InboundMedia, ...] = ()
    details: MessageDetails = field(default_factory=MessageDetails)
    reply_to_external_id: str | None = None
    is_echo: bool = False
    allows_automatic_reply: bool = True
    thread_references: tuple[str, ...] | None = None
    to_list: tuple[str, ...] = ()
    cc_list: tuple[str, ...] = ()


@dataclass(frozen=True, kw_only=True)
class StatusUpdate:
    """A delivery receipt. `message_id` is set when the provider returns our callback data."""

    external_id: str
    send_state: SendState
    is_read: bool = False
    message_id: UUID | None = None
    failure_reason: FailureReason | None = None


@dataclass(frozen=True, kw_only=True)
class WatermarkUpdate:
    """Every message sent to the customer until `sent_until` was delivered, or also read."""

    customer_external_id: str
    sent_until: datetime
    is_read: bool


@dataclass(frozen=True, kw_only=True)
class ReactionUpdate:
    external_id: str
    emoji: str | None


@dataclass(frozen=True, kw_only=True)
class EditUpdate:
    external_id: str
    body: str
    edited_at: datetime


@dataclass(frozen=True, kw_only=True)
class DeletionUpdate:
    external_id: str


@dataclass(frozen=True, kw_only=True)
class IdentityUpdate:
    """The customer's provider ID changed, as after a change of phone number."""

    previous_external_id: str
    customer: Customer


@dataclass(frozen=True, kw_only=True)
class OptOutUpdate:
    customer: Customer
    opt_out: bool


@dataclass(frozen=True, kw_only=True)
class ChannelErrorUpdate:
    code: ChannelErrorCode


ChannelUpdate = (
    InboundMessage
    | StatusUpdate
    | WatermarkUpdate
    | ReactionUpdate
    | EditUpdate
    | DeletionUpdate
    | IdentityUpdate
    | OptOutUpdate
    | ChannelErrorUpdate
)
