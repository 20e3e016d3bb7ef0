"""The shapes of Telegram Bot API objects."""

from typing import Annotated

from pydantic import Field

from alaorden.channels.wire import (
    Identifier,
    JsonObject,
    Latitude,
    Lenient,
    Longitude,
    Text,
    WireModel,
)

Int64 = Annotated[int, Field(gt=-(2**63), lt=2**63)]
Seconds = Annotated[int, Field(ge=0, lt=2**31)]


class User(WireModel):
    id: Int64
    first_name: Lenient[Text] = None
    last_name: Lenient[Text] = None
    username: Lenient[Text] = None


class Chat(User):
    type: Lenient[Text] = None


class File(WireModel):
    file_id: Identifier
    file_name: Lenient[Text] = None
    mime_type: Lenient[Text] = None
    duration: Lenient[Seconds] = None


class Sticker(File):
    emoji: Lenient[Text] = None
    is_animated: Lenient[bool] = None
    is_video: Lenient[bool] = None
    thumbnail: Lenient[File] = None


class Point(WireModel):
    latitude: Latitude
    longitude: Longitude


class Venue(WireModel):
    title: Lenient[Text] = None
    address: Lenient[Text] = None


class Contact(WireModel):
    phone_number: Text
    first_name: Lenient[Text] = None
    last_name: Lenient[Text] = None


class MessageReference(WireModel):
    message_id: Int64


class ChatEvent(WireModel):
    chat: Chat
    business_connection_id: Lenient[Identifier] = None


class Message(ChatEvent):
    message_id: Lenient[Int64] = None
    date: Lenient[float] = None
    edit_date: Lenient[float] = None
    sender: Lenient[User] = Field(default=None, alias="from")
    sender_business_bot: Lenient[User] = None
    reply_to_message: Lenient[MessageReference] = None
    forward_origin: Lenient[JsonObject] = None
    text: Lenient[Text] = None
    caption: Lenient[Text] = None
    photo: Lenient[list[File]] = None
    animation: Lenient[File] = None
    audio: Lenient[File] = None
    document: Lenient[File] = None
    sticker: Lenient[Sticker] = None
    video: Lenient[File] = None
    video_note: Lenient[File] = None
    voice: Lenient[File] = None
    location: Lenient[Point] = None
    venue: Lenient[Venue] = None
    contact: Lenient[Contact] = None


class ReactionType(WireModel):
    emoji: Lenient[Text] = None


class Reaction(ChatEvent):
    message_id: Int64
    new_reaction: list[ReactionType]


class Deletion(ChatEvent):
    message_ids: list[Int64]


class Membership(WireModel):
    status: Text


class MembershipChange(ChatEvent):
    new_chat_member: Membership


class Update(WireModel):
    message: Lenient[Message] = None
    business_message: Lenient[Message] = None
    edited_message: Lenient[Message] = None
    edited_business_message: Lenient[Message] = None
    deleted_business_messages: Lenient[Deletion] = None
    message_reaction: Lenient[Reaction] = None
    my_chat_member: Lenient[MembershipChange] = None


ALLOWED_UPDATES = list(Update.model_fields)
