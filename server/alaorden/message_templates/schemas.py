from marshmallow import fields, validate

from alaorden.api.paging import PageSchema
from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.conversations.message_schemas import MAX_CLIENT_ID_LENGTH
from alaorden.message_templates.models import HeaderMediaKind, TemplateCategory, TemplateStatus

MAX_BODY_LENGTH = 1024


class TemplateSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    language = fields.String()
    category = Choice(TemplateCategory)
    status = Choice(TemplateStatus)
    rejection_reason = fields.String(allow_none=True)
    can_send = fields.Boolean()
    header_text = fields.String(allow_none=True)
    header_media_kind = Choice(HeaderMediaKind, allow_none=True)
    header_attachment_id = fields.UUID(allow_none=True)
    body = fields.String()
    footer = fields.String(allow_none=True)
    button_labels = fields.List(fields.String())
    variables = fields.List(fields.String())
    examples = fields.Dict(keys=fields.String(), values=fields.String())


class TemplatePageSchema(PageSchema):
    items = fields.List(fields.Nested(TemplateSchema))


class TemplateCreateSchema(ApiSchema):
    """`examples` has a value for each `{{variable}}` of `body`, which Meta's reviewers see."""

    name = Text(60, required=True, validate=validate.Regexp(r"^[a-z0-9_]+$", error="invalid"))
    category = Choice(TemplateCategory, required=True)
    body = Text(MAX_BODY_LENGTH, required=True)
    examples = fields.Dict(keys=fields.String(), values=Text(200, allow_empty=True))
    footer = Text(60, allow_empty=True)
    header_attachment_id = fields.UUID(allow_none=True)


class TemplateMessageCreateSchema(ApiSchema):
    """`attachmentId` replaces the file of a media header."""

    conversation_id = fields.UUID(required=True)
    client_id = Text(MAX_CLIENT_ID_LENGTH, required=True)
    values = fields.Dict(
        keys=fields.String(), values=Text(MAX_BODY_LENGTH, allow_empty=True), required=True
    )
    attachment_id = fields.UUID(allow_none=True)
