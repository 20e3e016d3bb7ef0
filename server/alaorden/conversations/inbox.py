"""Reads conversations as Inbox rows, each list in one query."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass, replace
from functools import lru_cache
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, Uuid, bindparam, false, func, select, true
from sqlalchemy.orm import aliased

from alaorden.accounts.models import Member
from alaorden.accounts.visibility import can_see_assigned, is_restricted
from alaorden.api.paging import Page, PageQuery
from alaorden.attachments.models import Attachment
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.contacts.models import Contact
from alaorden.contacts.search import build_search_patterns
from alaorden.conversations.models import Author, Conversation, ConversationStatus, Message
from alaorden.conversations.visibility import build_visibility_filter
from alaorden.conversations.windows import get_window_end
from alaorden.database import db, is_among

SNIPPET_LENGTH = 140

Summary = dict[str, Any]

starred_message = aliased(Message)
IS_STARRED = (
    select(starred_message.id)
    .where(starred_message.conversation_id == Conversation.id, starred_message.starred)
    .exists()
)
FIRST_ATTACHMENT = (
    select(Attachment.kind, Attachment.duration_sec)
    .where(Attachment.message_id == Conversation.last_message_id)
    .order_by(Attachment.id)
    .limit(1)
    .lateral()
)
LAST_MESSAGE_COLUMNS = {
    "id": Message.id,
    "direction": Message.direction,
    "author": Message.author,
    "author_id": Message.author_id,
    "kind": Message.kind,
    "snippet": func.left(Message.body, SNIPPET_LENGTH),
    "send_state": Message.send_state,
    "is_deleted": Message.deleted_at.is_not(None),
    "media_kind": FIRST_ATTACHMENT.c.kind,
    "duration_sec": FIRST_ATTACHMENT.c.duration_sec,
}
SUMMARIES = (
    select(
        Conversation.id,
        Conversation.created_at,
        Conversation.contact_id,
        Conversation.channel_id,
        Conversation.assignee_id,
        Conversation.ai_enabled,
        Conversation.status,
        Conversation.unread,
        Conversation.subject,
        Conversation.last_message_at,
        Conversation.last_inbound_at,
        IS_STARRED.label("starred"),
        Contact.name.label("contact_name"),
        Contact.phone.label("contact_phone"),
        Contact.email.label("contact_email"),
        Channel.kind.label("channel_kind"),
        *(column.label(f"message_{name}") for name, column in LAST_MESSAGE_COLUMNS.items()),
    )
    .select_from(Conversation)
    .join(Contact, Contact.id == Conversation.contact_id)
    .join(Channel, Channel.id == Conversation.channel_id)
    .outerjoin(Message, Message.id == Conversation.last_message_id)
    .outerjoin(FIRST_ATTACHMENT, true())
)
WORKSPACE_ID = bindparam("workspace_id", type_=Uuid)
MEMBER_ID = bindparam("member_id", type_=Uuid)
SUMMARIES_BY_ID = SUMMARIES.where(
    is_among(Conversation.id, "ids"), Conversation.workspace_id == WORKSPACE_ID
)


@dataclass(frozen=True, kw_only=True)
class InboxFilter:
    status: ConversationStatus | None = None
    channel_kind: ChannelKind | None = None
    assignee: Literal["mine", "unassigned"] | None = None
    ai_enabled: bool | None = None
    starred: bool = False
    contact_id: UUID | None = None
    q: str = ""


def build_conditions(inbox_filter: InboxFilter) -> Iterator[ColumnElement[bool]]:
    """The conditions take the parameters of `bind_member`."""
    yield Conversation.workspace_id == WORKSPACE_ID
    yield Conversation.last_message_id.is_not(None)
    if inbox_filter.status:
        yield Conversation.status == inbox_filter.status
    if inbox_filter.channel_kind:
        channel = aliased(Channel)
        channel_id = select(channel.id).filter_by(
            workspace_id=WORKSPACE_ID, kind=inbox_filter.channel_kind
        )
        yield Conversation.channel_id == channel_id.scalar_subquery()
    if inbox_filter.assignee:
        yield Conversation.assignee_id == (MEMBER_ID if inbox_filter.assignee == "mine" else None)
    if inbox_filter.ai_enabled is not None:
        yield Conversation.ai_enabled == (true() if inbox_filter.ai_enabled else false())
    if inbox_filter.starred:
        yield IS_STARRED
    if inbox_filter.contact_id:
        yield Conversation.contact_id == inbox_filter.contact_id
    if inbox_filter.q:
        yield Contact.workspace_id == WORKSPACE_ID
        yield from map(Contact.search_text.like, build_search_patterns(inbox_filter.q))


def bind_member(member: Member) -> dict[str, UUID]:
    return {"workspace_id": member.workspace_id, "member_id": member.id}


@lru_cache(maxsize=64)
def build_page_query(inbox_filter: InboxFilter) -> PageQuery:
    sort_key = (Conversation.last_message_at, Conversation.id)
    return PageQuery(SUMMARIES.where(*build_conditions(inbox_filter)), sort_key, descending=True)


def build_summary(row: RowMapping) -> Summary:
    summary = dict(row)
    summary["window_ends_at"] = get_window_end(
        summary["channel_kind"], summary["last_inbound_at"], summary["created_at"], Author.AGENT
    )
    last_message = {name: summary[f"message_{name}"] for name in LAST_MESSAGE_COLUMNS}
    summary["last_message"] = last_message if last_message["id"] else None
    return summary


def fetch_inbox_page(
    member: Member, inbox_filter: InboxFilter, cursor: str | None, limit: int
) -> Page[Summary]:
    query = build_page_query(inbox_filter)
    if is_restricted(member):
        query = replace(query, statement=query.statement.where(build_visibility_filter(member)))
    page = query.fetch_mappings(cursor, limit, **bind_member(member))
    return Page([build_summary(row) for row in page.items], page.next_cursor)


def fetch_summaries_by_id(member: Member, ids: Collection[UUID]) -> dict[UUID, Summary]:
    """Return the conversations among `ids` that `member` may see."""
    if not ids:
        return {}
    parameters = {"ids": list(ids), "workspace_id": member.workspace_id}
    rows = db.session.execute(SUMMARIES_BY_ID, parameters).mappings()
    return {
        row["id"]: build_summary(row)
        for row in rows
        if can_see_assigned(member, row["assignee_id"])
    }


def get_summary(conversation: Conversation) -> Summary:
    parameters = {"ids": [conversation.id], "workspace_id": conversation.workspace_id}
    return build_summary(db.session.execute(SUMMARIES_BY_ID, parameters).mappings().one())


def count_conversations(member: Member, status: ConversationStatus) -> RowMapping:
    statement = select(
        func.count().label("all"),
        func.count().filter(Conversation.assignee_id == member.id).label("mine"),
        func.count().filter(Conversation.assignee_id.is_(None)).label("unassigned"),
        func.count().filter(Conversation.ai_enabled).label("ai"),
        func.count().filter(Conversation.unread > 0).label("unread"),
    ).where(build_visibility_filter(member), *build_conditions(InboxFilter(status=status)))
    return db.session.execute(statement, bind_member(member)).mappings().one()
