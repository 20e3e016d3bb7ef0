"""Contacts as plain records, sent to PostgreSQL as one JSON array per batch.

This takes a fraction of the time of ORM entities, or of a parameter per value.
"""

from collections.abc import Collection
from dataclasses import dataclass, field, fields
from datetime import datetime
from uuid import UUID

import orjson
from sqlalchemy import text

from alaorden.clock import get_now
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


COLUMNS = ", ".join(record_field.name for record_field in fields(ContactRecord))
RECORDS = "json_populate_recordset(NULL::contacts, CAST(:records AS json))"

LOCK_RECORDS = text(f"""
    SELECT {COLUMNS} FROM contacts
    WHERE id = ANY (CAST(:contact_ids AS uuid[])) FOR NO KEY UPDATE
""")
INSERT_RECORDS = text(f"""
    INSERT INTO contacts (workspace_id, created_at, {COLUMNS})
    SELECT :workspace_id, :created_at, {COLUMNS} FROM {RECORDS}
""")
UPDATE_RECORDS = text(f"""
    UPDATE contacts SET
        name = record.name, phone = record.phone, email = record.email, tags = record.tags,
        notes = record.notes, opt_out = record.opt_out, opt_out_at = record.opt_out_at,
        opt_out_source = record.opt_out_source
    FROM {RECORDS} AS record WHERE contacts.id = record.id
""")


def lock_records(contact_ids: Collection[UUID]) -> dict[UUID, ContactRecord]:
    rows = db.session.execute(LOCK_RECORDS, {"contact_ids": list(contact_ids)})
    return {row[0]: ContactRecord(*row) for row in rows.all()}


def insert_records(workspace_id: UUID, records: Collection[ContactRecord]) -> None:
    db.session.execute(
        INSERT_RECORDS,
        {
            "workspace_id": workspace_id,
            "created_at": get_now(),
            "records": _encode_records(records),
        },
    )


def update_records(records: Collection[ContactRecord]) -> None:
    db.session.execute(UPDATE_RECORDS, {"records": _encode_records(records)})


def _encode_records(records: Collection[ContactRecord]) -> str:
    return orjson.dumps(list(records)).decode()
