"""Looks up the members of a workspace."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from alaorden.accounts.models import Member, Workspace
from alaorden.api.errors import NotFoundError
from alaorden.database import db, get_in_workspace


def get_active_member(workspace_id: UUID, member_id: UUID) -> Member:
    member = get_in_workspace(Member, workspace_id, member_id)
    if member.removed_at is not None:
        raise NotFoundError("Member", member_id)
    return member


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
