"""Finds the conversations and messages that a member may see."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select

from alaorden.accounts.models import Member
from alaorden.accounts.visibility import build_assignee_filter, can_see_assigned
from alaorden.api.errors import NotFoundError
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db, get_in_workspace

CONVERSATION_BY_ID = select(Conversation).filter_by(
    id=bindparam("id"), workspace_id=bindparam("workspace_id")
)


def build_visibility_filter(member: Member) -> ColumnElement[bool]:
    return and_(
        Conversation.workspace_id == member.workspace_id,
        build_assignee_filter(member, Conversation.assignee_id),
    )


def find_visible_conversation(member: Member, conversation_id: UUID) -> Conversation | None:
    parameters = {"id": conversation_id, "workspace_id": member.workspace_id}
    conversation = db.session.scalar(CONVERSATION_BY_ID, parameters)
    if conversation is None or not can_see_assigned(member, conversation.assignee_id):
        return None
    return conversation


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
