"""Looks up the members of a workspace."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from alaorden.accounts.models import Member, User, Workspace
from alaorden.api.errors import NotFoundError
from alaorden.database import db, get_in_workspace


def get_active_member(workspace_id: UUID, member_id: UUID) -> Member:
    member = get_in_workspace(Member, workspace_id, member_id)
    if member.removed_at is not None:
        raise NotFoundError("Member", member_id)
    return member


def find_member_by_email(email: str) -> Member | None:
    return db.session.scalar(
        select(Member).join(Member.user).where(User.email == email, Member.removed_at.is_(None))
    )


def get_primary_owner(workspace: Workspace) -> Member:
    return db.session.scalars(
        select(Member).where(
            Member.workspace_id == workspace.id, Member.user_id == workspace.owner_id
        )
    ).one()


def fetch_members(workspace_id: UUID) -> Sequence[Member]:
    """Return every member, including removed ones, whose names the history still shows."""
    return db.session.scalars(
        select(Member)
        .where(Member.workspace_id == workspace_id)
        .options(joinedload(Member.user))
        .order_by(Member.created_at)
    ).all()
