from marshmallow import fields, validate

from alaorden.accounts.models import Role
from alaorden.api.paging import PageSchema
from alaorden.api.schemas import ApiSchema, Choice, EmailAddress, ResponseSchema, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_NAME_LENGTH = 80
MAX_CODE_LENGTH = 40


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


class AccountUpdateSchema(ApiSchema):
    display_name = Text(MAX_NAME_LENGTH, required=True)


class AccountDeletionSchema(ApiSchema):
    password = Text(MAX_PASSWORD_LENGTH, trim=False, required=True)
    delete_workspace = fields.Boolean(required=True)


class PasswordChangeSchema(ApiSchema):
    current_password = Text(MAX_PASSWORD_LENGTH, trim=False, required=True)
    new_password = NewPassword()


class PasswordResetRequestSchema(ApiSchema):
    email = EmailAddress(required=True)


class PasswordResetConfirmationSchema(PasswordResetRequestSchema):
    code = Text(MAX_CODE_LENGTH, required=True)
    password = NewPassword()


class MemberUpdateSchema(ApiSchema):
    role = Choice(Role, required=True)


class InvitationCreateSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH, required=True)
    role = Choice(Role, required=True)


class InvitationSchema(ResponseSchema):
    id = fields.UUID()
    code = fields.String()
    name = fields.String()
    role = Choice(Role)
    expires_at = fields.AwareDateTime()


class InvitationPageSchema(PageSchema):
    items = fields.List(fields.Nested(InvitationSchema))


class JoinRequestSchema(ApiSchema):
    code = Text(MAX_CODE_LENGTH, required=True)
    email = EmailAddress(required=True)
    password = NewPassword()
    display_name = Text(MAX_NAME_LENGTH, required=True)
