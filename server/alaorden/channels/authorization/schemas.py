from marshmallow import fields, validate

from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.channels.authorization.models import AuthorizationStatus
from alaorden.channels.types import ChannelErrorCode, ChannelKind


def create_pattern_field(max_length: int, pattern: str) -> Text:
    """These values go into a URL path or a header, so each has a strict alphabet."""
    return Text(max_length, required=True, validate=validate.Regexp(pattern, error="invalid"))


class TelegramTokenSchema(ApiSchema):
    bot_token = create_pattern_field(200, r"^[0-9]+:[A-Za-z0-9_-]+$")


class MetaTokenSchema(ApiSchema):
    access_token = create_pattern_field(2000, r"^[!-~]+$")
    app_secret = create_pattern_field(200, r"^[!-~]+$")


class WhatsAppTokenSchema(MetaTokenSchema):
    business_account_id = create_pattern_field(30, r"^[0-9]+$")
    phone_number_id = create_pattern_field(30, r"^[0-9]+$")


class ChannelSetupSchema(ResponseSchema):
    """The webhook values are for an owner who connects with a Meta app of their own."""

    authorization_kinds = fields.List(Choice(ChannelKind))
    webhook_url = fields.String(allow_none=True)
    verify_token = fields.String(allow_none=True)


class AuthorizationCreateSchema(ApiSchema):
    """`keepsBusinessApp` leaves a WhatsApp number in the WhatsApp Business app."""

    keeps_business_app = fields.Boolean()


class AuthorizationStartSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.String()


class AuthorizationSchema(ResponseSchema):
    id = fields.UUID()
    status = Choice(AuthorizationStatus)
    error = Choice(ChannelErrorCode, allow_none=True)
