from collections.abc import Mapping
from typing import Any

from marshmallow import ValidationError, fields, validate

from alaorden.api.paging import PageQuerySchema, PageSchema
from alaorden.api.schemas import ApiSchema, Choice, EmailAddress, ResponseSchema, Text
from alaorden.channels.types import ChannelKind
from alaorden.contacts import limits
from alaorden.contacts.phones import InvalidPhoneError, normalize_phone

MAX_TYPED_PHONE_LENGTH = 40


class PhoneNumber(Text):
    """A phone as it was typed, loaded in E.164."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_TYPED_PHONE_LENGTH, **kwargs)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        try:
            return normalize_phone(super()._deserialize(value, attr, data, **kwargs))
        except InvalidPhoneError as error:
            raise ValidationError("invalid_phone") from error


class TagList(fields.List[str]):
    def __init__(self, **kwargs: Any) -> None:
        max_count = validate.Length(max=limits.MAX_TAG_COUNT, error="too_many_tags")
        super().__init__(Text(limits.MAX_TAG_LENGTH), validate=max_count, **kwargs)


class ContactRequestSchema(ApiSchema):
    name = Text(limits.MAX_NAME_LENGTH, allow_empty=True)
    phone = PhoneNumber(allow_none=True)
    email = EmailAddress(allow_none=True)
    tags = TagList()
    notes = Text(limits.MAX_NOTES_LENGTH, allow_empty=True)
    opt_out = fields.Boolean()


class ContactMergeRequestSchema(ApiSchema):
    source_id = fields.UUID(required=True)


class ContactExportQuerySchema(ApiSchema):
    tag = Text(limits.MAX_TAG_LENGTH, load_default=None, allow_none=False)


class ContactQuerySchema(PageQuerySchema, ContactExportQuerySchema):
    q = Text(200, allow_empty=True, load_default="")


class ContactSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    handles = fields.Dict(keys=fields.String(), values=fields.String())
    tags = fields.List(fields.String())
    notes = fields.String()
    opt_out = fields.Boolean()
    opt_out_at = fields.AwareDateTime(allow_none=True)
    created_at = fields.AwareDateTime()


class ContactPageSchema(PageSchema):
    items = fields.List(fields.Nested(ContactSchema))


class ContactChannelSchema(ResponseSchema):
    kind = Choice(ChannelKind)
    handle = fields.String(allow_none=True)
    subject = fields.String(allow_none=True)
    conversation_id = fields.UUID(allow_none=True)
    last_message_at = fields.AwareDateTime(allow_none=True)


class ContactDetailSchema(ContactSchema):
    channels = fields.List(fields.Nested(ContactChannelSchema))


class ContactTagSchema(ResponseSchema):
    name = fields.String()
    contact_count = fields.Integer()


class ContactTagListSchema(ResponseSchema):
    items = fields.List(fields.Nested(ContactTagSchema))
    contact_count = fields.Integer()
