from marshmallow import fields, validate

from alaorden.accounts.models import Role
from alaorden.api.paging import PageSchema
from alaorden.api.schemas import ApiSchema, Choice, EmailAddress, ResponseSchema, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_NAME_LENGTH = 80


class NewPassword(Text):
    def __init__(self) -> None:
        minimum_length = validate.Length(min=MIN_PASSWORD_LENGTH, error="too_short")
        super().__init__(
            MAX_PASSWORD_LENGTH,
            allow_empty=True,
            trim=False,
            required=True,
            validate=minimum_length,
        )


class SignupRequestSchema(ApiSchema):
    email = EmailAddress(required=True)
    password = NewPassword()
    display_name = Text(MAX_NAME_LENGTH, required=True)
    workspace_name = Text(MAX_NAME_LENGTH, required=True)


class LoginRequestSchema(ApiSchema):
    email = EmailAddress(required=True)
    password = Text(MAX_PASSWORD_LENGTH, trim=False, required=True)


class RefreshRequestSchema(ApiSchema):
    refresh_token = Text(2000, required=True)


class WorkspaceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    country = fields.String()
    owner_id = fields.UUID()
    profile_step = fields.Integer()
    timezone = fields.String()
    restrict_agents = fields.Boolean()


class MemberSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID(allow_none=True)
    role = Choice(Role)
    display_name = fields.String()
    email = fields.Function(
        lambda member: member.user and member.user.email,
        allow_none=True,
        metadata={"type": ["string", "null"]},
    )
    removed_at = fields.AwareDateTime(allow_none=True)


class MemberPageSchema(PageSchema):
    items = fields.List(fields.Nested(MemberSchema))


class AccountSchema(ResponseSchema):
    member = fields.Nested(MemberSchema)
    workspace = fields.Nested(WorkspaceSchema, attribute="member.workspace")


class SessionTokensSchema(AccountSchema):
    access_token = fields.String()
    refresh_token = fields.String()
