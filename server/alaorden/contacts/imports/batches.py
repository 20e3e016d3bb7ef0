"""Stores a batch of spreadsheet rows as new or completed contacts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert

from alaorden.clock import get_now
from alaorden.contacts import limits
from alaorden.contacts.duplicates import fetch_address_owners, lock_addresses
from alaorden.contacts.imports.columns import ContactColumn
from alaorden.contacts.imports.models import ContactImport, SkippedRow
from alaorden.contacts.imports.records import (
    ContactRecord,
    insert_records,
    lock_records,
    update_records,
)
from alaorden.contacts.imports.rows import (
    ContactRow,
    SkippedRowError,
    SkipReason,
    parse_contact_row,
)
from alaorden.contacts.models import OptOutSource
from alaorden.contacts.notes import append_notes
from alaorden.contacts.suppression import has_suppressed_addresses, restore_opt_outs
from alaorden.contacts.tags import TagVocabulary
from alaorden.database import db
from alaorden.spreadsheets.rows import Row

MAX_REPORTED_VALUE_LENGTH = 120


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
        self.contacts_by_address: dict[str, ContactRecord] = {}
        self.new_contacts: list[ContactRecord] = []
        self.changed_contacts: dict[UUID, ContactRecord] = {}
        self.skipped_rows: list[dict[str, object]] = []

    def import_batch(self, rows: Sequence[Row]) -> None:
        self.new_contacts, self.changed_contacts, self.skipped_rows = [], {}, []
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

        insert_records(self.workspace_id, self.new_contacts)
        update_records(self.changed_contacts.values())
        if has_suppressed_addresses(self.workspace_id):
            contact_ids = {address: item.id for address, item in self.contacts_by_address.items()}
            restore_opt_outs(self.workspace_id, contact_ids)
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
        contacts = lock_records(set(owner_ids.values()))
        self.contacts_by_address = {
            address: contacts[owner_id]
            for address, owner_id in owner_ids.items()
            if owner_id in contacts
        }

    def find_contact(self, row: ContactRow) -> ContactRecord | None:
        """Match by phone, then by email. People with different phones may share an email."""
        if row.phone in self.contacts_by_address:
            return self.contacts_by_address[row.phone]
        contact = self.contacts_by_address.get(row.email or "")
        return None if contact and contact.phone and row.phone else contact

    def import_row(self, row: ContactRow) -> None:
        contact = self.find_contact(row)
        if contact is None:
            contact = ContactRecord()
            self.complete_contact(contact, row)
            self.apply_opt_out(contact, row)
            self.changed_contacts.pop(contact.id)
            self.new_contacts.append(contact)
            self.contact_import.created_count += 1
        else:
            # First, so that it holds even if the rest of the row is refused.
            self.apply_opt_out(contact, row)
            self.complete_contact(contact, row)
            if contact.id in self.seen_contact_ids:
                raise SkippedRowError(SkipReason.DUPLICATE_ROW, row.label)
            if contact.id in self.changed_contacts:
                self.contact_import.updated_count += 1
            else:
                self.contact_import.unchanged_count += 1
        self.seen_contact_ids.add(contact.id)

    def apply_opt_out(self, contact: ContactRecord, row: ContactRow) -> None:
        if row.opt_out and not contact.opt_out:
            contact.opt_out, contact.opt_out_at = True, get_now()
            contact.opt_out_source = OptOutSource.IMPORT.value
            self.changed_contacts[contact.id] = contact

    def complete_contact(self, contact: ContactRecord, row: ContactRow) -> None:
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
        if values != previous_values:
            self.changed_contacts[contact.id] = contact
