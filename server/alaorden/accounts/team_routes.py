from uuid import UUID

from flask import request

from alaorden.accounts import invitations, team
from alaorden.accounts.access import get_current_member, require_owner
from alaorden.accounts.login import throttle_client
from alaorden.accounts.models import Invitation, Member, Role
from alaorden.accounts.schemas import (
    InvitationCreateSchema,
    InvitationPageSchema,
    InvitationSchema,
    JoinRequestSchema,
    MemberSchema,
    MemberUpdateSchema,
    SessionTokensSchema,
)
from alaorden.accounts.sessions import SessionTokens, start_session
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page

blueprint = Blueprint("team", __name__)


@blueprint.get("/invitations")
@require_owner
@blueprint.response(200, InvitationPageSchema)
def list_invitations() -> Page[Invitation]:
    return Page(invitations.list_pending_invitations(get_current_member().workspace_id))


@blueprint.post("/invitations")
@require_owner
@blueprint.arguments(InvitationCreateSchema, as_kwargs=True)
@blueprint.response(201, InvitationSchema)
def create_invitation(name: str, role: Role) -> Invitation:
    return invitations.create_invitation(get_current_member().workspace_id, name, role)


@blueprint.delete("/invitations/<uuid:invitation_id>")
@require_owner
@blueprint.response(204)
def revoke_invitation(invitation_id: UUID) -> None:
    invitations.revoke_invitation(get_current_member().workspace_id, invitation_id)


@blueprint.post("/auth/join")
@blueprint.arguments(JoinRequestSchema, as_kwargs=True)
@blueprint.response(201, SessionTokensSchema)
def join_workspace(code: str, email: str, password: str, display_name: str) -> SessionTokens:
    throttle_client(request.remote_addr)
    return start_session(invitations.join_workspace(code, email, password, display_name))


@blueprint.patch("/members/<uuid:member_id>")
@require_owner
@blueprint.arguments(MemberUpdateSchema, as_kwargs=True)
@blueprint.response(200, MemberSchema)
def change_member_role(member_id: UUID, role: Role) -> Member:
    return team.change_role(team.lock_member(get_current_member().workspace, member_id), role)


@blueprint.delete("/members/<uuid:member_id>")
@require_owner
@blueprint.response(204)
def remove_member(member_id: UUID) -> None:
    team.remove_member(team.lock_member(get_current_member().workspace, member_id))
