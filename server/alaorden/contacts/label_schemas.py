from marshmallow import fields

from alaorden.api.schemas import ResponseSchema


class ContactLabelSchema(ResponseSchema):
    """What another resource needs to name its contact, whose `name` can be empty."""

    name = fields.String()
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
