"""The shapes of Messenger Platform webhook events, which Facebook and Instagram share."""

from uuid import UUID

from pydantic import Field

from alaorden.channels.meta.graph import GraphObject
from alaorden.channels.wire import (
    Identifier,
    JsonObject,
    Latitude,
    Lenient,
    Longitude,
    Text,
    WireModel,
)


class Coordinates(WireModel):
    lat: Latitude
    long: Longitude


class AttachmentPayload(WireModel):
    url: Lenient[Text] = None
    title: Lenient[Text] = None
    sticker_id: Lenient[Identifier] = None
    coordinates: Lenient[Coordinates] = None


class Attachment(WireModel):
    type: Lenient[Text] = None
    payload: Lenient[AttachmentPayload] = None


class Story(WireModel):
    url: Lenient[Text] = None


class ReplyTarget(WireModel):
    mid: Lenient[Identifier] = None
    story: Lenient[Story] = None


class AdContext(WireModel):
    ad_title: Lenient[Text] = None


class EntryPoint(WireModel):
    source: Lenient[Text] = None
    ads_context_data: Lenient[AdContext] = None


class Message(WireModel):
    mid: Lenient[Identifier] = None
    text: Lenient[Text] = None
    attachments: Lenient[list[Attachment]] = None
    reply_to: Lenient[ReplyTarget] = None
    quick_reply: Lenient[JsonObject] = None
    referral: Lenient[EntryPoint] = None
    is_echo: Lenient[bool] = None
    is_deleted: Lenient[bool] = None
    sent_message_id: Lenient[UUID] = Field(default=None, alias="metadata")


class Postback(WireModel):
    mid: Lenient[Identifier] = None
    title: Lenient[Text] = None
    referral: Lenient[EntryPoint] = None


class Reaction(WireModel):
    mid: Identifier
    action: Text
    emoji: Lenient[Text] = None


class Edit(WireModel):
    mid: Identifier
    text: Text


class Receipt(WireModel):
    mid: Lenient[Identifier] = None
    mids: Lenient[list[Identifier]] = None
    watermark: Lenient[float] = None


class Event(WireModel):
    sender: GraphObject
    recipient: Lenient[GraphObject] = None
    timestamp: Lenient[float] = None
    message: Lenient[Message] = None
    postback: Lenient[Postback] = None
    referral: Lenient[EntryPoint] = None
    reaction: Lenient[Reaction] = None
    message_edit: Lenient[Edit] = None
    delivery: Lenient[Receipt] = None
    read: Lenient[Receipt] = None
