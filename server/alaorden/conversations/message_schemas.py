from marshmallow import fields, validate

from alaorden.api.paging import PageQuerySchema, PageSchema
from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.attachments.schemas import AttachmentSchema
from alaorden.channels.types import FailureReason, MessageKind, SendState
from alaorden.conversations.models import Author, Direction
from alaorden.conversations.schemas import ConversationSchema

MAX_BODY_LENGTH = 100_000
MAX_CLIENT_ID_LENGTH = 64
MAX_ATTACHMENT_COUNT = 20


class LocationSchema(ResponseSchema):
    latitude = fields.Float()
    longitude = fields.Float()
    name = fields.String(allow_none=True)
    address = fields.String(allow_none=True)


class ContactCardSchema(ResponseSchema):
    name = fields.String()
    phones = fields.List(fields.String())


class ReferralSchema(ResponseSchema):
    source = fields.String()
    headline = fields.String(allow_none=True)
    body = fields.String(allow_none=True)
    url = fields.String(allow_none=True)


class OrderItemSchema(ResponseSchema):
    product_id = fields.String()
    quantity = fields.Integer()
    unit_price = fields.Float()


class NoticeSchema(ResponseSchema):
    code = fields.String()
    values = fields.Dict(keys=fields.String(), values=fields.String())


class EmailHeadersSchema(ResponseSchema):
    subject = fields.String()
    from_address = fields.String()
    from_name = fields.String(allow_none=True)
    reply_to_address = fields.String(allow_none=True)


class MessageDetailsSchema(ApiSchema):
    location = fields.Nested(LocationSchema)
    contact_cards = fields.List(fields.Nested(ContactCardSchema))
    referral = fields.Nested(ReferralSchema)
    order_items = fields.List(fields.Nested(OrderItemSchema))
    notice = fields.Nested(NoticeSchema)
    email = fields.Nested(EmailHeadersSchema)
    is_forwarded = fields.Boolean()


class QuotedMessageSchema(ResponseSchema):
    id = fields.UUID()
    direction = Choice(Direction)
    author = Choice(Author)
    author_id = fields.UUID(allow_none=True)
    kind = Choice(MessageKind)
    body = fields.String()


class MessageSchema(QuotedMessageSchema):
    conversation_id = fields.UUID()
    created_at = fields.AwareDateTime()
    client_id = fields.String(allow_none=True)
    details = fields.Nested(MessageDetailsSchema)
    attachments = fields.List(fields.Nested(AttachmentSchema))
    reply_to = fields.Nested(QuotedMessageSchema, allow_none=True)
    reaction = fields.String(allow_none=True)
    to_list = fields.List(fields.String())
    cc_list = fields.List(fields.String())
    starred = fields.Boolean()
    read = fields.Boolean()
    send_state = Choice(SendState, allow_none=True)
    failure_reason = Choice(FailureReason, allow_none=True)
    edited_at = fields.AwareDateTime(allow_none=True)
    deleted_at = fields.AwareDateTime(allow_none=True)


class MessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSchema))
    newer_cursor = fields.String(allow_none=True)


class MessageQuerySchema(PageQuerySchema):
    conversation_id = fields.UUID(required=True)
    newer_cursor = Text(2000, load_default=None, allow_none=False)
    around = fields.UUID(load_default=None, allow_none=False)


class MessageCreateSchema(ApiSchema):
    """`attachmentIds` takes uploads, and the attachments of other messages to forward them."""

    conversation_id = fields.UUID(required=True)
    client_id = Text(MAX_CLIENT_ID_LENGTH, required=True)
    body = Text(MAX_BODY_LENGTH, allow_empty=True)
    attachment_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_ATTACHMENT_COUNT))
    reply_to_id = fields.UUID(allow_none=True)
    is_note = fields.Boolean()


class MessageSearchQuerySchema(PageQuerySchema):
    q = Text(200, required=True)


class MessageMatchSchema(ResponseSchema):
    message_id = fields.UUID()
    created_at = fields.AwareDateTime()
    excerpt = fields.String()
    conversation = fields.Nested(ConversationSchema)


class MessageMatchPageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageMatchSchema))
