"""Finds contacts by any part of a name, phone or email, ignoring accents and case."""

import re
from functools import cache
from uuid import UUID

from sqlalchemy import Select, Text, and_, bindparam, func, select
from sqlalchemy.orm import joinedload, selectinload

from alaorden.api.paging import Page, paginate_entities
from alaorden.api.search_paging import SearchQuery
from alaorden.contacts.models import Contact
from alaorden.database import db, is_among
from alaorden.text import fold_text

SORT_KEY = (Contact.sort_name, Contact.id)
PHONE_FRAGMENT = re.compile(r"[\s()+-]*[0-9][0-9\s().+-]*")
LIKE_METACHARACTER = re.compile(r"[\\%_]")

IN_WORKSPACE = Contact.workspace_id == bindparam("workspace_id")
HAS_TAGS = Contact.tags.contains(bindparam("tags"))
CONTACTS_BY_ID = (
    select(Contact)
    .where(is_among(Contact.id, "ids"))
    .options(joinedload(Contact.identities))
    .order_by(*SORT_KEY)
)


def build_search_patterns(query: str) -> list[str]:
    """Return a `LIKE` pattern per word. A phone typed with separators is one word."""
    if PHONE_FRAGMENT.fullmatch(query):
        query = re.sub("[^0-9]", "", query)
    escaped_query = LIKE_METACHARACTER.sub(r"\\\g<0>", fold_text(query))
    return [f"%{word}%" for word in escaped_query.split()]


def select_contacts(workspace_id: UUID, tag: str | None) -> Select[Contact]:
    contacts = select(Contact).where(Contact.workspace_id == workspace_id)
    return contacts.where(Contact.tags.contains([tag])) if tag else contacts


@cache
def build_search_query(pattern_count: int, has_tag: bool) -> SearchQuery:
    patterns = (bindparam(f"pattern_{index}", type_=Text) for index in range(pattern_count))
    scope = and_(IN_WORKSPACE, HAS_TAGS) if has_tag else IN_WORKSPACE
    return SearchQuery(scope, and_(*map(Contact.search_text.like, patterns)), SORT_KEY)


def search_contacts(
    workspace_id: UUID, query: str, tag: str | None, cursor: str | None, limit: int
) -> Page[Contact]:
    patterns = build_search_patterns(query)
    if not patterns:
        contacts = select_contacts(workspace_id, tag).options(selectinload(Contact.identities))
        return paginate_entities(contacts, SORT_KEY, cursor, limit)
    parameters = {f"pattern_{index}": pattern for index, pattern in enumerate(patterns)}
    page = build_search_query(len(patterns), bool(tag)).fetch_ids(
        cursor, limit, workspace_id=workspace_id, tags=[tag], **parameters
    )
    matches = db.session.scalars(CONTACTS_BY_ID, {"ids": page.items}).unique()
    return Page(matches.all(), page.next_cursor)


def count_contacts(workspace_id: UUID) -> int:
    statement = select(func.count()).where(Contact.workspace_id == workspace_id)
    return db.session.execute(statement).scalar_one()
