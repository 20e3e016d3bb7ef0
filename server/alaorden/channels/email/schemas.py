from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from alaorden.api.schemas import ApiSchema, Choice, EmailAddress, ResponseSchema, Text
from alaorden.channels.email.account import AccountInput
from alaorden.channels.email.addresses import is_valid_address
from alaorden.channels.types import ChannelStatus


def validate_smtp_address(address: str) -> None:
    if not is_valid_address(address):
        raise ValidationError("invalid_email")


class SmtpAddress(EmailAddress):
    """An address that SMTP can carry without extensions or quoting."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate_smtp_address)


class EmailAccountInputSchema(ApiSchema):
    """`smtpUsername` defaults to `address`, and `smtpPassword` to the one saved for `smtpHost`."""

    address = SmtpAddress(required=True)
    sender_name = Text(80, required=True)
    smtp_host = Text(253, required=True, validate=validate.Regexp(r"^[A-Za-z0-9.-]+$"))
    smtp_port = fields.Integer(required=True, strict=True, validate=validate.Range(1, 65535))
    smtp_username = Text(254)
    smtp_password = Text(256, trim=False)

    @post_load
    def create_input(self, data: dict[str, Any], **kwargs: Any) -> AccountInput:
        return AccountInput(**data | {"smtp_host": data["smtp_host"].lower()})


class EmailAccountSchema(ResponseSchema):
    channel_id = fields.UUID()
    status = Choice(ChannelStatus)
    address = fields.String()
    sender_name = fields.String()
    smtp_host = fields.String()
    smtp_port = fields.Integer()
    smtp_username = fields.String()
    forwarding_address = fields.String()
    is_receiving = fields.Boolean()
    confirmation_url = fields.String(allow_none=True)
    confirmation_code = fields.String(allow_none=True)


class EmailSetupSchema(ResponseSchema):
    """`isAvailable` is false until the operator has set up inbound mail."""

    is_available = fields.Boolean()
    account = fields.Nested(EmailAccountSchema, allow_none=True)
