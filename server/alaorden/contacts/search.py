"""Finds contacts by any part of a name, phone or email, ignoring accents and case."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.orm import selectinload

from alaorden.api.paging import Page, paginate_entities
from alaorden.api.search_paging import paginate_matching_ids
from alaorden.contacts.models import Contact
from alaorden.database import db
from alaorden.text import fold_text

SORT_KEY = (Contact.sort_name, Contact.id)
PHONE_FRAGMENT = re.compile(r"[\s()+-]*[0-9][0-9\s().+-]*")


def build_search_conditions(query: str) -> list[ColumnElement[bool]]:
    """Each word must occur. A phone typed with separators is one word."""
    if PHONE_FRAGMENT.fullmatch(query):
        query = re.sub("[^0-9]", "", query)
    return [
        Contact.search_text.contains(word, autoescape=True) for word in fold_text(query).split()
    ]


def build_scope(workspace_id: UUID, tag: str | None) -> ColumnElement[bool]:
    in_workspace = Contact.workspace_id == workspace_id
    return and_(in_workspace, Contact.tags.contains([tag])) if tag else in_workspace


def select_contacts(workspace_id: UUID, tag: str | None) -> Select[Contact]:
    return select(Contact).where(build_scope(workspace_id, tag))


def search_contacts(
    workspace_id: UUID, query: str, tag: str | None, cursor: str | None, limit: int
) -> Page[Contact]:
    contacts = select_contacts(workspace_id, tag).options(selectinload(Contact.identities))
    conditions = build_search_conditions(query)
    if not conditions:
        return paginate_entities(contacts, SORT_KEY, cursor, limit)
    scope = build_scope(workspace_id, tag)
    page = paginate_matching_ids(scope, and_(*conditions), SORT_KEY, cursor, limit)
    matches = db.session.scalars(contacts.where(Contact.id.in_(page.items)).order_by(*SORT_KEY))
    return Page(matches.all(), page.next_cursor)


def count_contacts(workspace_id: UUID) -> int:
    statement = select(func.count()).where(Contact.workspace_id == workspace_id)
    return db.session.execute(statement).scalar_one()
