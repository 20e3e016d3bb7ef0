"""Changes roles and removes members. A workspace always keeps an owner."""

from uuid import UUID

from sqlalchemy import select

from alaorden.accounts.hooks import member_removed
from alaorden.accounts.invitations import revoke_all_invitations
from alaorden.accounts.members import get_active_member, get_primary_owner
from alaorden.accounts.models import Member, Role, User, Workspace
from alaorden.accounts.sessions import end_member_sessions
from alaorden.accounts.visibility import publish_visibility_change
from alaorden.api.errors import ConflictError
from alaorden.clock import get_now
from alaorden.database import db, lock_row
from alaorden.realtime.events import publish_change


def lock_member(workspace: Workspace, member_id: UUID) -> Member:
    """Lock the workspace first, so that two owners cannot demote each other concurrently."""
    lock_row(workspace)
    lock_row(get_active_member(workspace.id, member_id))
    # Checked again, because a concurrent removal can commit before the lock is granted.
    return get_active_member(workspace.id, member_id)


def list_teammates(member: Member) -> list[Member]:
    """Return the other active members, earliest first."""
    return list(
        db.session.scalars(
            select(Member)
            .where(
                Member.workspace_id == member.workspace_id,
                Member.id != member.id,
                Member.removed_at.is_(None),
            )
            .order_by(Member.created_at)
            .execution_options(populate_existing=True)
        )
    )


def rename_member(member: Member, display_name: str) -> Member:
    member.display_name = display_name
    _publish_member_change(member)
    return member


def change_role(member: Member, role: Role) -> Member:
    """`member` must come from `lock_member`."""
    if role is Role.AGENT:
        _transfer_ownership(member)
    member.role = role
    _publish_member_change(member)
    publish_visibility_change(member.workspace_id)
    return member


def remove_member(member: Member) -> None:
    """Delete the login and keep the row for the history. `member` must come from `lock_member`."""
    _transfer_ownership(member)
    user = db.session.get_one(User, member.user_id)
    member.removed_at = get_now()
    member.user = None
    end_member_sessions(member)
    db.session.delete(user)
    member_removed.emit(member, get_primary_owner(member.workspace))
    _publish_member_change(member)


def _transfer_ownership(member: Member) -> None:
    if member.role is not Role.OWNER:
        return
    other_owners = [teammate for teammate in list_teammates(member) if teammate.role is Role.OWNER]
    if not other_owners:
        raise ConflictError("last_owner", "The last owner can be neither removed nor demoted")
    if member.workspace.owner_id == member.user_id:
        member.workspace.owner_id = db.session.get_one(User, other_owners[0].user_id).id
    # An owner can read every pending code, and could come back with one.
    revoke_all_invitations(member.workspace_id)


def _publish_member_change(member: Member) -> None:
    publish_change(member.workspace_id, "members", member.id)
    publish_change(member.workspace_id, "account")
