from flask import request

from alaorden.accounts.access import get_current_member, get_current_session, require_member
from alaorden.accounts.login import throttle_client, verify_credentials
from alaorden.accounts.members import fetch_members
from alaorden.accounts.models import AuthSession, Member
from alaorden.accounts.registration import create_user, create_workspace
from alaorden.accounts.schemas import (
    AccountSchema,
    LoginRequestSchema,
    MemberPageSchema,
    RefreshRequestSchema,
    SessionTokensSchema,
    SignupRequestSchema,
)
from alaorden.accounts.sessions import SessionTokens, end_session, rotate_tokens, start_session
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/signup")
@blueprint.arguments(SignupRequestSchema, as_kwargs=True)
@blueprint.response(201, SessionTokensSchema)
def sign_up(email: str, password: str, display_name: str, workspace_name: str) -> SessionTokens:
    throttle_client(request.remote_addr)
    user = create_user(email, password)
    return start_session(create_workspace(user, display_name, workspace_name))


@blueprint.post("/auth/login")
@blueprint.arguments(LoginRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionTokensSchema)
def log_in(email: str, password: str) -> SessionTokens:
    throttle_client(request.remote_addr)
    return start_session(verify_credentials(email, password))


@blueprint.post("/auth/refresh")
@blueprint.arguments(RefreshRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionTokensSchema)
def refresh_session(refresh_token: str) -> SessionTokens:
    return rotate_tokens(refresh_token)


@blueprint.post("/auth/logout")
@require_member
@blueprint.response(204)
def log_out() -> None:
    end_session(get_current_session())


@blueprint.get("/me")
@require_member
@blueprint.response(200, AccountSchema)
def get_account() -> AuthSession:
    return get_current_session()


@blueprint.get("/members")
@require_member
@blueprint.response(200, MemberPageSchema)
def list_members() -> Page[Member]:
    return Page(fetch_members(get_current_member().workspace_id))
