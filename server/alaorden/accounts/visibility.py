"""The one rule for which conversations, deals and appointments a member may see."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, true
from sqlalchemy.orm import InstrumentedAttribute

from alaorden.accounts.models import Member, Role
from alaorden.realtime.events import publish_change

RESTRICTED_RESOURCES = ("conversations", "contacts", "calls", "deals", "appointments")


def is_restricted(member: Member) -> bool:
    return member.role is Role.AGENT and member.workspace.restrict_agents


def can_see_assigned(member: Member, assignee_id: UUID | None) -> bool:
    """A restricted agent sees their own rows and the unassigned ones; others see all."""
    return not is_restricted(member) or assignee_id in (None, member.id)


def build_assignee_filter(
    member: Member, assignee_id: InstrumentedAttribute[UUID | None]
) -> ColumnElement[bool]:
    """`can_see_assigned` as a condition on the column `assignee_id`."""
    if not is_restricted(member):
        return true()
    return or_(assignee_id.is_(None), assignee_id == member.id)


def publish_visibility_change(workspace_id: UUID) -> None:
    for resource in RESTRICTED_RESOURCES:
        publish_change(workspace_id, resource)
