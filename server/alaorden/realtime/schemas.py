"""The frames of `/ws`. They are published in `openapi.json` for the app's generated types."""

from typing import Any

from marshmallow import fields, validate

from alaorden.api.schemas import ApiSchema, ResponseSchema, Text
from alaorden.channels.schemas import ChannelSchema
from alaorden.conversations.message_schemas import MessageSchema
from alaorden.conversations.schemas import ConversationSchema

MAX_SEQUENCE = 2**53


def define_type_field(frame_type: str) -> fields.String:
    return fields.String(required=True, validate=validate.OneOf([frame_type]))


def define_sequence_field(**options: Any) -> fields.Integer:
    return fields.Integer(strict=True, validate=validate.Range(0, MAX_SEQUENCE), **options)


class AuthFrameSchema(ApiSchema):
    type = define_type_field("auth")
    token = Text(2000, required=True)
    last_sequence = define_sequence_field(load_default=None)


class AckFrameSchema(ApiSchema):
    type = define_type_field("ack")
    sequence = define_sequence_field(required=True)


class TypingRequestFrameSchema(ApiSchema):
    type = define_type_field("typing")
    conversation_id = fields.UUID(required=True)


class SequencedFrameSchema(ResponseSchema):
    sequence = fields.Integer()


class ReadyFrameSchema(SequencedFrameSchema):
    """With `resync`, the missed events are no longer available and the client must refetch."""

    type = define_type_field("ready")
    resync = fields.Boolean()


class MessageNewFrameSchema(SequencedFrameSchema):
    type = define_type_field("message.new")
    message = fields.Nested(MessageSchema)
    conversation = fields.Nested(ConversationSchema)


class MessageStateFrameSchema(SequencedFrameSchema):
    type = define_type_field("message.state")
    message = fields.Nested(MessageSchema)


class ConversationUpdatedFrameSchema(SequencedFrameSchema):
    type = define_type_field("conversation.updated")
    conversation = fields.Nested(ConversationSchema)


class ConversationRemovedFrameSchema(SequencedFrameSchema):
    """The conversation was deleted, or the member may no longer see it."""

    type = define_type_field("conversation.removed")
    conversation_id = fields.UUID()


class ChannelStatusFrameSchema(SequencedFrameSchema):
    type = define_type_field("channel.status")
    channel = fields.Nested(ChannelSchema)


class ResourceChangedFrameSchema(SequencedFrameSchema):
    type = define_type_field("resource.changed")
    resource = fields.String()
    id = fields.UUID(allow_none=True)


class TypingFrameSchema(ResponseSchema):
    type = define_type_field("typing")
    conversation_id = fields.UUID()
    member_id = fields.UUID()


class PingFrameSchema(ResponseSchema):
    type = define_type_field("ping")


CLIENT_FRAME_SCHEMAS: dict[str, ApiSchema] = {
    "auth": AuthFrameSchema(),
    "ack": AckFrameSchema(),
    "typing": TypingRequestFrameSchema(),
}
SERVER_FRAME_SCHEMAS: dict[str, ApiSchema] = {
    "ready": ReadyFrameSchema(),
    "message.new": MessageNewFrameSchema(),
    "message.state": MessageStateFrameSchema(),
    "conversation.updated": ConversationUpdatedFrameSchema(),
    "conversation.removed": ConversationRemovedFrameSchema(),
    "channel.status": ChannelStatusFrameSchema(),
    "resource.changed": ResourceChangedFrameSchema(),
    "typing": TypingFrameSchema(),
    "ping": PingFrameSchema(),
}
