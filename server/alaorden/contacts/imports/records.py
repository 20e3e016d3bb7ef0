"""Contacts as plain records, which an import handles in half the time of ORM entities."""

from collections.abc import Collection, Sequence
from dataclasses import asdict, dataclass, field, fields
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from sqlalchemy import select, update

from alaorden.clock import get_now
from alaorden.contacts.models import Contact
from alaorden.database import db, generate_id


@dataclass(slots=True)
class ContactRecord:
    id: UUID = field(default_factory=generate_id)
    name: str = ""
    phone: str | None = None
    email: str | None = None
    tags: list[str] = field(default_factory=list)
    notes: str = ""
    opt_out: bool = False
    opt_out_at: datetime | None = None
    opt_out_source: str | None = None


COLUMN_NAMES = [record_field.name for record_field in fields(ContactRecord)]
get_column_values = attrgetter(*COLUMN_NAMES)


def lock_records(contact_ids: Collection[UUID]) -> dict[UUID, ContactRecord]:
    rows = db.session.execute(
        select(*get_column_values(Contact))
        .where(Contact.id.in_(contact_ids))
        .with_for_update(key_share=True)
    )
    return {row[0]: ContactRecord(*row) for row in rows}


def insert_records(workspace_id: UUID, records: Sequence[ContactRecord]) -> None:
    statement = f"COPY contacts (workspace_id, created_at, {', '.join(COLUMN_NAMES)}) FROM STDIN"
    now = get_now()
    with db.session.connection().connection.cursor().copy(statement) as copy:
        for record in records:
            copy.write_row((workspace_id, now, *get_column_values(record)))


def update_records(records: Collection[ContactRecord]) -> None:
    if records:
        db.session.execute(update(Contact), [asdict(record) for record in records])
