"""Deletes an account and, with the account of its only member, the whole workspace."""

from alaorden.accounts.erasure_jobs import erase_workspace
from alaorden.accounts.invitations import revoke_all_invitations
from alaorden.accounts.models import Member, User
from alaorden.accounts.sessions import end_member_sessions
from alaorden.accounts.team import list_teammates, lock_member, remove_member
from alaorden.api.errors import ConflictError
from alaorden.clock import get_now
from alaorden.database import db


def delete_account(member: Member, delete_workspace: bool) -> None:
    """`delete_workspace` is the caller's consent, required when nobody else is a member."""
    lock_member(member.workspace, member.id)
    if list_teammates(member):
        remove_member(member)
        return
    if not delete_workspace:
        raise ConflictError("only_member", "deleteWorkspace must be true for the only member")
    member.removed_at = get_now()
    end_member_sessions(member)
    revoke_all_invitations(member.workspace_id)
    # The workspace refers to the user until the job runs; this frees the address at once.
    user = db.session.get_one(User, member.user_id)
    user.email = f"{user.id}@deleted.invalid"
    erase_workspace.enqueue(member.workspace_id)
