"""Merges a duplicate into a contact, keeping every identity and all history."""

from typing import Any

from sqlalchemy import update

from alaorden.api.errors import FieldError
from alaorden.channels.types import ChannelKind
from alaorden.contacts.duplicates import lock_addresses
from alaorden.contacts.editing import delete_contact_row, lock_for_deletion, publish_contact
from alaorden.contacts.hooks import contacts_merging
from alaorden.contacts.identities import resolve_contact_identity
from alaorden.contacts.limits import MAX_NOTES_LENGTH, MAX_TAG_COUNT
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.contacts.notes import append_notes
from alaorden.database import apply_changes, db, lock_row


def combine_fields(contact: Contact, duplicate: Contact) -> dict[str, Any]:
    """`contact` keeps its name, phone and email; differing ones of `duplicate` go to the notes."""
    kept = {
        field: getattr(contact, field) or getattr(duplicate, field)
        for field in ("name", "phone", "email")
    }
    displaced = [getattr(duplicate, field) for field in kept]
    notes = append_notes(
        contact.notes,
        [duplicate.notes, *(value for value in displaced if value not in kept.values())],
    )
    opt_out_holder = contact if contact.opt_out else duplicate
    return {
        **kept,
        "notes": notes,
        "tags": list(dict.fromkeys(contact.tags + duplicate.tags)),
        "opt_out": opt_out_holder.opt_out,
        "opt_out_at": opt_out_holder.opt_out_at,
        "opt_out_source": opt_out_holder.opt_out_source,
        "created_at": min(contact.created_at, duplicate.created_at),
    }


def move_identities(contact: Contact, duplicate: Contact) -> None:
    # A displaced phone or email becomes an identity, so that its messages still find the contact.
    if contact.phone:
        resolve_contact_identity(duplicate, ChannelKind.WHATSAPP)
    if contact.email:
        resolve_contact_identity(duplicate, ChannelKind.EMAIL)
    db.session.execute(
        update(ContactIdentity).filter_by(contact_id=duplicate.id).values(contact_id=contact.id)
    )
    db.session.expire(contact, ["identities"])


def check_merge(contact: Contact, duplicate: Contact) -> None:
    """Validate a member's merge. An automatic merge may exceed the limits, and loses nothing."""
    if contact.id == duplicate.id:
        raise FieldError("sourceId", "invalid", "sourceId must be another contact")
    merged = combine_fields(contact, duplicate)
    if len(merged["notes"]) > MAX_NOTES_LENGTH or len(merged["tags"]) > MAX_TAG_COUNT:
        raise FieldError("sourceId", "merge_too_large", "The merged notes or tags exceed the limit")


def merge_contacts(contact: Contact, duplicate: Contact) -> Contact:
    lock_addresses(contact.workspace_id)
    changes = combine_fields(lock_row(contact), lock_for_deletion(duplicate))
    move_identities(contact, duplicate)
    contacts_merging.emit(contact, duplicate)
    delete_contact_row(duplicate)
    apply_changes(contact, changes)
    publish_contact(contact)
    return contact
