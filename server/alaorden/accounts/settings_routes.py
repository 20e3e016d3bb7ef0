from flask import request

from alaorden.accounts import deletion, passwords, team
from alaorden.accounts.access import get_current_member, get_current_session, require_member
from alaorden.accounts.login import throttle_client
from alaorden.accounts.models import Member
from alaorden.accounts.schemas import (
    AccountDeletionSchema,
    AccountUpdateSchema,
    MemberSchema,
    PasswordChangeSchema,
    PasswordResetConfirmationSchema,
    PasswordResetRequestSchema,
    SessionTokensSchema,
)
from alaorden.accounts.sessions import SessionTokens, start_session
from alaorden.api.blueprint import Blueprint

blueprint = Blueprint("account_settings", __name__)


@blueprint.patch("/me")
@require_member
@blueprint.arguments(AccountUpdateSchema, as_kwargs=True)
@blueprint.response(200, MemberSchema)
def update_account(display_name: str) -> Member:
    return team.rename_member(get_current_member(), display_name)


@blueprint.post("/me/password")
@require_member
@blueprint.arguments(PasswordChangeSchema, as_kwargs=True)
@blueprint.response(204)
def change_password(current_password: str, new_password: str) -> None:
    passwords.change_password(get_current_session(), current_password, new_password)


@blueprint.post("/me/deletion")
@require_member
@blueprint.arguments(AccountDeletionSchema, as_kwargs=True)
@blueprint.response(204)
def delete_account(password: str, delete_workspace: bool) -> None:
    passwords.verify_password(get_current_member(), password, "password")
    deletion.delete_account(get_current_member(), delete_workspace)


@blueprint.post("/auth/password-reset")
@blueprint.arguments(PasswordResetRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_password_reset(email: str) -> None:
    throttle_client(request.remote_addr)
    passwords.request_password_reset(email)


@blueprint.post("/auth/password-reset/confirmation")
@blueprint.arguments(PasswordResetConfirmationSchema, as_kwargs=True)
@blueprint.response(200, SessionTokensSchema)
def reset_password(email: str, code: str, password: str) -> SessionTokens:
    throttle_client(request.remote_addr)
    return start_session(passwords.reset_password(email, code, password))
