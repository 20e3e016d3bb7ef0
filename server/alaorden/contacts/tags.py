"""Tags, which have one spelling per workspace whatever their case and accents."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import RowMapping, func, select

from alaorden.contacts.models import Contact
from alaorden.database import db
from alaorden.text import fold_text


def fetch_tag_counts(workspace_id: UUID, limit: int | None = None) -> Sequence[RowMapping]:
    """Return each tag's `name` and `contact_count`, most used first."""
    tags = (
        select(func.unnest(Contact.tags).label("name"))
        .where(Contact.workspace_id == workspace_id)
        .subquery()
    )
    contact_count = func.count().label("contact_count")
    statement = (
        select(tags.c.name, contact_count)
        .group_by(tags.c.name)
        .order_by(contact_count.desc(), tags.c.name)
        .limit(limit)
    )
    return db.session.execute(statement).mappings().all()


class TagVocabulary:
    def __init__(self, workspace_id: UUID) -> None:
        names = (row["name"] for row in fetch_tag_counts(workspace_id))
        self._spellings: dict[str, str] = {fold_text(name): name for name in names}

    def normalize_tags(self, tags: Iterable[str]) -> list[str]:
        """Return `tags` without repeats, spelled as they were first used in the workspace."""
        return list(dict.fromkeys(self._spellings.setdefault(fold_text(tag), tag) for tag in tags))
