"""Stores a batch of spreadsheet rows as new or completed contacts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, select

from alaorden.clock import get_now
from alaorden.contacts import limits
from alaorden.contacts.duplicates import fetch_address_owners, lock_addresses
from alaorden.contacts.imports.columns import ContactColumn
from alaorden.contacts.imports.models import ContactImport, SkippedRow
from alaorden.contacts.imports.rows import (
    ContactRow,
    SkippedRowError,
    SkipReason,
    parse_contact_row,
)
from alaorden.contacts.models import Contact, OptOutSource
from alaorden.contacts.notes import append_notes
from alaorden.contacts.opt_out import record_opt_out
from alaorden.contacts.tags import TagVocabulary
from alaorden.database import db, generate_id
from alaorden.spreadsheets.reader import Row

MAX_REPORTED_VALUE_LENGTH = 120
COPIED_COLUMNS = (
    "id",
    "workspace_id",
    "created_at",
    "name",
    "phone",
    "email",
    "tags",
    "notes",
    "opt_out",
    "opt_out_at",
    "opt_out_source",
)


def copy_contacts(contacts: Sequence[Contact]) -> None:
    """Insert with COPY, which takes a third of the time of the session's INSERT."""
    statement = f"COPY contacts ({', '.join(COPIED_COLUMNS)}) FROM STDIN"
    with db.session.connection().connection.cursor().copy(statement) as copy:
        for contact in contacts:
            values = {name: getattr(contact, name) for name in COPIED_COLUMNS}
            values["opt_out_source"] = contact.opt_out_source and contact.opt_out_source.value
            copy.write_row(list(values.values()))


class BatchImporter:
    """A row only adds to a contact: it replaces no value and never clears an opt-out."""

    def __init__(self, contact_import: ContactImport) -> None:
        self.contact_import = contact_import
        self.workspace_id = contact_import.workspace_id
        self.mapping = [
            ContactColumn(column["field"]) if column["field"] else None
            for column in contact_import.columns
        ]
        self.vocabulary = TagVocabulary(self.workspace_id)
        self.seen_contact_ids: set[UUID] = set()
        self.contacts_by_address: dict[str, Contact] = {}
        self.new_contacts: list[Contact] = []
        self.skipped_rows: list[dict[str, object]] = []

    def import_batch(self, rows: Sequence[Row]) -> None:
        self.new_contacts, self.skipped_rows = [], []
        contact_rows: dict[int, ContactRow] = {}
        for row in rows:
            try:
                contact_rows[row.number] = parse_contact_row(row, self.mapping)
            except SkippedRowError as error:
                self.skip_row(row.number, error)

        self.load_contacts(list(contact_rows.values()))
        for row_number, contact_row in contact_rows.items():
            try:
                self.import_row(contact_row)
            except SkippedRowError as error:
                self.skip_row(row_number, error)

        db.session.flush()
        copy_contacts(self.new_contacts)
        if self.skipped_rows:
            db.session.execute(insert(SkippedRow), self.skipped_rows)

    def skip_row(self, row_number: int, error: SkippedRowError) -> None:
        self.contact_import.skipped_count += 1
        self.skipped_rows.append(
            {
                "import_id": self.contact_import.id,
                "row_number": row_number,
                "reason": error.reason,
                "value": error.value[:MAX_REPORTED_VALUE_LENGTH],
            }
        )

    def load_contacts(self, rows: Sequence[ContactRow]) -> None:
        lock_addresses(self.workspace_id)
        addresses = {address for row in rows for address in (row.phone, row.email) if address}
        owner_ids = fetch_address_owners(self.workspace_id, addresses)
        statement = (
            select(Contact)
            .where(Contact.id.in_(set(owner_ids.values())))
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
        contacts = {contact.id: contact for contact in db.session.scalars(statement)}
        self.contacts_by_address = {
            address: contacts[owner_id]
            for address, owner_id in owner_ids.items()
            if owner_id in contacts
        }

    def find_contact(self, row: ContactRow) -> Contact | None:
        """Match by phone, then by email. People with different phones may share an email."""
        if row.phone in self.contacts_by_address:
            return self.contacts_by_address[row.phone]
        contact = self.contacts_by_address.get(row.email or "")
        return None if contact and contact.phone and row.phone else contact

    def import_row(self, row: ContactRow) -> None:
        contact = self.find_contact(row)
        if contact is None:
            contact = self.build_contact()
            self.complete_contact(contact, row)
            self.new_contacts.append(contact)
            self.contact_import.created_count += 1
        else:
            has_changed = self.complete_contact(contact, row)
            if contact.id in self.seen_contact_ids:
                raise SkippedRowError(SkipReason.DUPLICATE_ROW, row.label)
            if has_changed:
                self.contact_import.updated_count += 1
            else:
                self.contact_import.unchanged_count += 1
        self.seen_contact_ids.add(contact.id)

    def build_contact(self) -> Contact:
        return Contact(
            id=generate_id(),
            workspace_id=self.workspace_id,
            created_at=get_now(),
            name="",
            tags=[],
            notes="",
            opt_out=False,
        )

    def complete_contact(self, contact: Contact, row: ContactRow) -> bool:
        """Add what `contact` lacks and return whether anything changed."""
        is_new_opt_out = row.opt_out and not contact.opt_out
        if is_new_opt_out:
            record_opt_out(contact, True, OptOutSource.IMPORT)

        is_email_free = row.email not in self.contacts_by_address
        email = contact.email or (row.email if is_email_free else None)
        notes = append_notes(contact.notes, [row.notes, row.email if row.email != email else None])
        tags = self.vocabulary.normalize_tags([*contact.tags, *row.tags, *self.contact_import.tags])
        if len(notes) > limits.MAX_NOTES_LENGTH:
            raise SkippedRowError(SkipReason.VALUE_TOO_LONG, row.notes or row.label)
        if len(tags) > limits.MAX_TAG_COUNT:
            raise SkippedRowError(SkipReason.TOO_MANY_TAGS, row.label)

        previous_values = (contact.name, contact.phone, contact.email, contact.tags, contact.notes)
        values = (contact.name or row.name, contact.phone or row.phone, email, tags, notes)
        contact.name, contact.phone, contact.email, contact.tags, contact.notes = values
        for address in filter(None, (contact.phone, contact.email)):
            self.contacts_by_address[address] = contact
        return is_new_opt_out or values != previous_values
