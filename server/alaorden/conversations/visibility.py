"""The one rule for which conversations a member may see."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from alaorden.accounts.models import Member, Role
from alaorden.api.errors import NotFoundError
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db, get_in_workspace


def is_restricted(member: Member) -> bool:
    return member.role is Role.AGENT and member.workspace.restrict_agents


def build_visibility_filter(member: Member) -> ColumnElement[bool]:
    """A restricted agent sees their own and the unassigned conversations; others see all."""
    in_workspace = Conversation.workspace_id == member.workspace_id
    if not is_restricted(member):
        return in_workspace
    return and_(
        in_workspace,
        or_(Conversation.assignee_id.is_(None), Conversation.assignee_id == member.id),
    )


def find_visible_conversation(member: Member, conversation_id: UUID) -> Conversation | None:
    return db.session.scalar(
        select(Conversation).where(
            Conversation.id == conversation_id, build_visibility_filter(member)
        )
    )


def get_visible_conversation(member: Member, conversation_id: UUID) -> Conversation:
    conversation = find_visible_conversation(member, conversation_id)
    if conversation is None:
        raise NotFoundError("Conversation", conversation_id)
    return conversation


def get_visible_message(member: Member, message_id: UUID) -> Message:
    message = get_in_workspace(Message, member.workspace_id, message_id)
    if find_visible_conversation(member, message.conversation_id) is None:
        raise NotFoundError("Message", message_id)
    return message
