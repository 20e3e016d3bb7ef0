"""Base schemas and field types. Python names are snake_case and JSON names are camelCase."""

from collections.abc import Mapping
from datetime import UTC, datetime
from enum import StrEnum
from functools import partial
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from alaorden.text import UNSTORABLE_CHARACTERS

fields.Field.default_error_messages |= {"required": "required", "null": "required"}

MAX_EMAIL_LENGTH = 254
EARLIEST_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(2100, 1, 1, tzinfo=UTC)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSchema(Schema):
    """A request body or query. Its fields are optional unless they say `required=True`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class Text(fields.String):
    """Text from a user, trimmed and bounded. It may be empty only with `allow_empty`."""

    def __init__(
        self, max_length: int, *, allow_empty: bool = False, trim: bool = True, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.trim = trim
        self.validators.insert(0, validate.Length(max=max_length, error="too_long"))
        if not allow_empty:
            self.validators.insert(0, validate.Length(min=1, error="required"))

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("invalid")
        return text.strip() if self.trim else text


class EmailAddress(Text):
    """An email address, lower-cased so that addresses compare case-insensitively."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_EMAIL_LENGTH, validate=validate.Email(error="invalid"), **kwargs)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        return super()._deserialize(value, attr, data, **kwargs).lower()


def check_instant_range(instant: datetime) -> None:
    if not EARLIEST_INSTANT <= instant < LATEST_INSTANT:
        raise ValidationError("out_of_range")


class Instant(fields.AwareDateTime):
    """A bounded time, because time zone arithmetic overflows near the ends of `datetime`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=check_instant_range, **kwargs)


class Choice(fields.Enum[StrEnum]):
    """A member of a `StrEnum`, written as its value."""

    def __init__(self, enum: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)


ENCODABLE_FIELD_TYPES = (fields.String, fields.Boolean, fields.UUID, fields.AwareDateTime, Choice)


class ResponseSchema(ApiSchema):
    """A response body. Every field is present; one that can be null says `allow_none=True`."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.copied_names = {
            name: field.data_key
            for name, field in self.dump_fields.items()
            if type(field) in ENCODABLE_FIELD_TYPES and field.attribute is None
        }
        self.converted_fields = {
            name: field for name, field in self.dump_fields.items() if name not in self.copied_names
        }

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Copy the values that the JSON encoder can write as they are, which is much faster."""
        if many or self.many:
            return super().dump(obj, many=True)
        get_value = obj.__getitem__ if isinstance(obj, Mapping) else partial(getattr, obj)
        body = {key: get_value(name) for name, key in self.copied_names.items()}
        for name, field in self.converted_fields.items():
            body[field.data_key] = field.serialize(name, obj, self.get_attribute)
        return body


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    field_errors = fields.Dict(keys=fields.String(), values=fields.String())
