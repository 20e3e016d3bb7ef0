"""Finds contacts by any part of a name, phone or email, ignoring accents and case."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import selectinload

from alaorden.api.paging import Page, paginate_entities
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


def select_contacts(workspace_id: UUID, query: str = "", tag: str | None = None) -> Select[Contact]:
    statement = select(Contact).where(
        Contact.workspace_id == workspace_id, *build_search_conditions(query)
    )
    return statement.where(Contact.tags.contains([tag])) if tag else statement


def search_contacts(
    workspace_id: UUID, query: str, tag: str | None, cursor: str | None, limit: int
) -> Page[Contact]:
    statement = select_contacts(workspace_id, query, tag).options(selectinload(Contact.identities))
    return paginate_entities(statement, SORT_KEY, cursor, limit)


def count_contacts(workspace_id: UUID) -> int:
    statement = select(func.count()).where(Contact.workspace_id == workspace_id)
    return db.session.execute(statement).scalar_one()
