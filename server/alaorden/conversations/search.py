"""Finds messages by the beginnings of their words, ignoring accents, case and plurals."""

import re
from collections.abc import Sequence
from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select

from alaorden.accounts.models import Member
from alaorden.accounts.visibility import is_restricted
from alaorden.api.paging import Page
from alaorden.api.search_paging import SearchQuery
from alaorden.conversations.history import SORT_KEY
from alaorden.conversations.inbox import fetch_summaries_by_id
from alaorden.conversations.models import Conversation, Message
from alaorden.conversations.visibility import build_visibility_filter
from alaorden.database import db, is_among
from alaorden.text import fold_text

MAX_QUERY_WORDS = 8
MIN_PREFIX_LENGTH = 3
PLURAL_ENDING = re.compile(r"(?<=[a-z]{3}[lnrd])es$|(?<=[a-z]{3})s$")
EXCERPT_LEAD_LENGTH = 30
EXCERPT_LENGTH = 160

MESSAGE_SEARCH = SearchQuery(
    scope=Message.workspace_id == bindparam("workspace_id"),
    match=Message.search_vector.bool_op("@@")(
        func.to_tsquery("simple", bindparam("text_query", type_=Text))
    ),
    sort_key=SORT_KEY,
    descending=True,
)
MATCHES_BY_ID = (
    select(Message.id, Message.created_at, Message.conversation_id, Message.body)
    .where(is_among(Message.id, "ids"))
    .order_by(Message.created_at.desc(), Message.id.desc())
)


def parse_words(query: str) -> list[str]:
    words = re.findall(r"[a-z0-9]+", fold_text(query))[:MAX_QUERY_WORDS]
    return [PLURAL_ENDING.sub("", word) for word in words]


def build_text_query(words: Sequence[str]) -> str:
    return " & ".join(f"{word}:*" if len(word) >= MIN_PREFIX_LENGTH else word for word in words)


def build_excerpt(body: str, word: str) -> str:
    match_index = fold_text(body).find(word)
    start = max(match_index - EXCERPT_LEAD_LENGTH, 0)
    if start:
        # Skip the rest of the word that `start` cuts.
        start = max(body.find(" ", start - 1, match_index) + 1, start)
    return ("…" if start else "") + body[start : start + EXCERPT_LENGTH]


def find_matching_ids(
    member: Member, words: Sequence[str], cursor: str | None, limit: int
) -> Page[UUID]:
    query = MESSAGE_SEARCH
    if is_restricted(member):
        visible_ids = select(Conversation.id).where(build_visibility_filter(member))
        query = replace(query, scope=query.scope & Message.conversation_id.in_(visible_ids))
    return query.fetch_ids(
        cursor, limit, workspace_id=member.workspace_id, text_query=build_text_query(words)
    )


def search_messages(
    member: Member, query: str, cursor: str | None, limit: int
) -> Page[dict[str, Any]]:
    words = parse_words(query)
    if not words:
        return Page([])
    matches = find_matching_ids(member, words, cursor, limit)
    rows = db.session.execute(MATCHES_BY_ID, {"ids": matches.items}).all()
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
