from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from alaorden.api.paging import PageQuerySchema, PageSchema
from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.channels.types import ChannelKind, MediaKind, MessageKind, SendState
from alaorden.conversations.models import Author, ConversationStatus, Direction


class LastMessageSchema(ResponseSchema):
    id = fields.UUID()
    direction = Choice(Direction)
    author = Choice(Author)
    author_id = fields.UUID(allow_none=True)
    kind = Choice(MessageKind)
    snippet = fields.String()
    send_state = Choice(SendState, allow_none=True)
    is_deleted = fields.Boolean()
    media_kind = Choice(MediaKind, allow_none=True)
    duration_sec = fields.Integer(allow_none=True)


class ConversationSchema(ResponseSchema):
    """`contactName` can be empty. `windowEndsAt` is null on a channel with no reply window."""

    id = fields.UUID()
    contact_id = fields.UUID()
    contact_name = fields.String()
    contact_phone = fields.String(allow_none=True)
    contact_email = fields.String(allow_none=True)
    channel_id = fields.UUID()
    channel_kind = Choice(ChannelKind)
    assignee_id = fields.UUID(allow_none=True)
    ai_enabled = fields.Boolean()
    status = Choice(ConversationStatus)
    unread = fields.Integer()
    starred = fields.Boolean()
    subject = fields.String(allow_none=True)
    last_message_at = fields.AwareDateTime()
    last_message = fields.Nested(LastMessageSchema, allow_none=True)
    window_ends_at = fields.AwareDateTime(allow_none=True)


class ConversationPageSchema(PageSchema):
    items = fields.List(fields.Nested(ConversationSchema))


class ConversationQuerySchema(PageQuerySchema):
    status = Choice(ConversationStatus)
    channel_kind = Choice(ChannelKind)
    assignee = fields.String(validate=validate.OneOf(["mine", "unassigned"]))
    ai_enabled = fields.Boolean()
    starred = fields.Boolean()
    contact_id = fields.UUID()
    q = Text(200, allow_empty=True)


class ConversationCountsQuerySchema(ApiSchema):
    status = Choice(ConversationStatus, load_default=ConversationStatus.OPEN)


class ConversationCountsSchema(ResponseSchema):
    all = fields.Integer()
    mine = fields.Integer()
    unassigned = fields.Integer()
    ai = fields.Integer()
    unread = fields.Integer()


class ConversationCreateSchema(ApiSchema):
    channel_id = fields.UUID(required=True)
    contact_id = fields.UUID()
    phone = Text(40)

    @validates_schema
    def validate_recipient(self, data: dict[str, Any], **kwargs: Any) -> None:
        if ("contact_id" in data) == ("phone" in data):
            raise ValidationError("required", "phone")


class ConversationUpdateSchema(ApiSchema):
    assignee_id = fields.UUID(allow_none=True)
    ai_enabled = fields.Boolean()
    status = Choice(ConversationStatus)
    starred = fields.Boolean()
