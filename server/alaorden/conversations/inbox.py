"""Reads conversations as Inbox rows, each list in one query."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, false, func, select, true
from sqlalchemy.orm import aliased

from alaorden.accounts.models import Member
from alaorden.api.paging import Page, paginate_rows
from alaorden.attachments.models import Attachment
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.contacts.models import Contact
from alaorden.contacts.search import build_search_conditions
from alaorden.conversations.models import Author, Conversation, ConversationStatus, Message
from alaorden.conversations.visibility import build_visibility_filter
from alaorden.conversations.windows import get_window_end
from alaorden.database import db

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


@dataclass(frozen=True, kw_only=True)
class InboxFilter:
    status: ConversationStatus | None = None
    channel_kind: ChannelKind | None = None
    assignee: Literal["mine", "unassigned"] | None = None
    ai_enabled: bool | None = None
    starred: bool = False
    contact_id: UUID | None = None
    q: str = ""


def build_conditions(member: Member, inbox_filter: InboxFilter) -> Iterator[ColumnElement[bool]]:
    yield build_visibility_filter(member)
    yield Conversation.last_message_id.is_not(None)
    if inbox_filter.status:
        yield Conversation.status == inbox_filter.status
    if inbox_filter.channel_kind:
        channel = aliased(Channel)
        channel_id = select(channel.id).filter_by(
            workspace_id=member.workspace_id, kind=inbox_filter.channel_kind
        )
        yield Conversation.channel_id == channel_id.scalar_subquery()
    if inbox_filter.assignee:
        yield Conversation.assignee_id == (member.id if inbox_filter.assignee == "mine" else None)
    if inbox_filter.ai_enabled is not None:
        yield Conversation.ai_enabled == (true() if inbox_filter.ai_enabled else false())
    if inbox_filter.starred:
        yield IS_STARRED
    if inbox_filter.contact_id:
        yield Conversation.contact_id == inbox_filter.contact_id
    if inbox_filter.q:
        yield Contact.workspace_id == member.workspace_id
        yield from build_search_conditions(inbox_filter.q)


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
    statement = SUMMARIES.where(*build_conditions(member, inbox_filter))
    sort_key = (Conversation.last_message_at, Conversation.id)
    page = paginate_rows(statement, sort_key, cursor, limit, descending=True)
    return Page([build_summary(row) for row in page.items], page.next_cursor)


def fetch_summaries_by_id(member: Member, ids: Collection[UUID]) -> dict[UUID, Summary]:
    """Return the conversations among `ids` that `member` may see."""
    if not ids:
        return {}
    statement = SUMMARIES.where(Conversation.id.in_(ids), build_visibility_filter(member))
    return {row["id"]: build_summary(row) for row in db.session.execute(statement).mappings()}


def get_summary(conversation: Conversation) -> Summary:
    statement = SUMMARIES.where(Conversation.id == conversation.id)
    return build_summary(db.session.execute(statement).mappings().one())


def count_conversations(member: Member, status: ConversationStatus) -> RowMapping:
    statement = select(
        func.count().label("all"),
        func.count().filter(Conversation.assignee_id == member.id).label("mine"),
        func.count().filter(Conversation.assignee_id.is_(None)).label("unassigned"),
        func.count().filter(Conversation.ai_enabled).label("ai"),
        func.count().filter(Conversation.unread > 0).label("unread"),
    ).where(*build_conditions(member, InboxFilter(status=status)))
    return db.session.execute(statement).mappings().one()
