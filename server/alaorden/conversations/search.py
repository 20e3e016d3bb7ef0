"""Finds messages by the beginnings of their words, ignoring accents, case and plurals."""

import re
from collections.abc import Sequence
from typing import Any

from sqlalchemy import RowMapping, Select, Subquery, func, select
from sqlalchemy.sql.selectable import CTE

from alaorden.accounts.models import Member
from alaorden.api.paging import Page, order_from_cursor, paginate_rows
from alaorden.conversations.history import SORT_KEY
from alaorden.conversations.inbox import fetch_summaries_by_id
from alaorden.conversations.models import Conversation, Message
from alaorden.conversations.visibility import build_visibility_filter, is_restricted
from alaorden.database import db
from alaorden.text import fold_text

RECENT_MESSAGE_COUNT = 3000
MAX_QUERY_WORDS = 8
MIN_PREFIX_LENGTH = 3
PLURAL_ENDING = re.compile(r"(?<=[a-z]{3}[lnrd])es$|(?<=[a-z]{3})s$")
EXCERPT_LEAD_LENGTH = 30
EXCERPT_LENGTH = 160


def parse_words(query: str) -> list[str]:
    words = re.findall(r"[a-z0-9]+", fold_text(query))[:MAX_QUERY_WORDS]
    return [PLURAL_ENDING.sub("", word) for word in words]


def build_text_query(words: Sequence[str]) -> str:
    return " & ".join(f"{word}:*" if len(word) >= MIN_PREFIX_LENGTH else word for word in words)


def build_excerpt(body: str, word: str) -> str:
    start = max(fold_text(body).find(word) - EXCERPT_LEAD_LENGTH, 0)
    return ("…" if start else "") + body[start : start + EXCERPT_LENGTH]


def paginate_matches(
    member: Member, candidates: Subquery | CTE, statement: Select[*tuple[Any, ...]], limit: int
) -> Page[RowMapping]:
    if is_restricted(member):
        visible_ids = select(Conversation.id).where(build_visibility_filter(member))
        statement = statement.where(candidates.c.conversation_id.in_(visible_ids))
    sort_key = (candidates.c.created_at, candidates.c.id)
    return paginate_rows(statement, sort_key, None, limit, descending=True)


def find_matches(
    member: Member, words: Sequence[str], cursor: str | None, limit: int
) -> Page[RowMapping]:
    """Scan the recent messages first, where a common word fills the page at once.

    Otherwise use the full-text index, materialised so that the planner cannot prefer the date
    index, which would read the whole table for a rare word.
    """
    text_query = func.to_tsquery("simple", build_text_query(words))
    columns = (Message.id, Message.created_at, Message.conversation_id)
    messages = order_from_cursor(
        select(*columns).where(Message.workspace_id == member.workspace_id), SORT_KEY, cursor, True
    )

    recent = messages.add_columns(Message.search_vector).limit(RECENT_MESSAGE_COUNT).subquery()
    recent_matches = select(recent.c.id).where(recent.c.search_vector.bool_op("@@")(text_query))
    page = paginate_matches(member, recent, recent_matches, limit)
    if page.next_cursor is not None:
        return page

    indexed = (
        messages.where(Message.search_vector.bool_op("@@")(text_query))
        .order_by(None)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    return paginate_matches(member, indexed, select(indexed.c.id), limit)


def search_messages(
    member: Member, query: str, cursor: str | None, limit: int
) -> Page[dict[str, Any]]:
    words = parse_words(query)
    if not words:
        return Page([])
    matches = find_matches(member, words, cursor, limit)
    rows = db.session.execute(
        select(Message.id, Message.created_at, Message.conversation_id, Message.body)
        .where(Message.id.in_([match["id"] for match in matches.items]))
        .order_by(Message.created_at.desc(), Message.id.desc())
    ).all()
    conversations = fetch_summaries_by_id(member, {row.conversation_id for row in rows})
    items = [
        {
            "message_id": row.id,
            "created_at": row.created_at,
            "excerpt": build_excerpt(row.body, words[0]),
            "conversation": conversations[row.conversation_id],
        }
        for row in rows
        if row.conversation_id in conversations
    ]
    return Page(items, matches.next_cursor)
