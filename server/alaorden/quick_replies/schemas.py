from marshmallow import fields, validate

from alaorden.api.paging import PageSchema
from alaorden.api.schemas import ApiSchema, ResponseSchema, Text


class QuickReplySchema(ResponseSchema):
    id = fields.UUID()
    shortcut = fields.String()
    body = fields.String()


class QuickReplyPageSchema(PageSchema):
    items = fields.List(fields.Nested(QuickReplySchema))


class QuickReplyInputSchema(ApiSchema):
    shortcut = Text(30, required=True, validate=validate.Regexp(r"^[^\s/]+$", error="invalid"))
    body = Text(2000, required=True)
