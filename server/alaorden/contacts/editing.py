"""Creates, changes and deletes contacts."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from alaorden.api.errors import ApiError, FieldError
from alaorden.contacts.duplicates import fetch_address_owners, lock_addresses
from alaorden.contacts.models import Contact, OptOutSource
from alaorden.contacts.opt_out import set_opt_out
from alaorden.contacts.suppression import restore_opt_outs
from alaorden.contacts.tags import TagVocabulary
from alaorden.conversations.lifecycle import publish_conversation
from alaorden.conversations.models import Conversation, ConversationStatus
from alaorden.database import apply_changes, db, insert_row, lock_row
from alaorden.realtime.events import publish_change

ADDRESS_FIELDS = ("phone", "email")


def check_addresses(contact: Contact, changes: dict[str, Any]) -> None:
    """Raise 422 with `duplicate_contact:<id>` for each address that another contact has."""
    addresses = {field: changes[field] for field in ADDRESS_FIELDS if changes.get(field)}
    owner_ids = fetch_address_owners(contact.workspace_id, addresses.values())
    field_errors = {
        field: f"duplicate_contact:{owner_ids[address]}"
        for field, address in addresses.items()
        if owner_ids.get(address, contact.id) != contact.id
    }
    if field_errors:
        message = f"Another contact has the same {' and '.join(field_errors)}"
        raise ApiError(422, "validation_failed", message, field_errors)


def publish_contact(contact: Contact) -> None:
    """Inbox rows show the contact's name, so they are published too."""
    publish_change(contact.workspace_id, "contacts", contact.id)
    conversations = select(Conversation).where(
        Conversation.contact_id == contact.id, Conversation.status != ConversationStatus.CLOSED
    )
    for conversation in db.session.scalars(conversations):
        publish_conversation(conversation)


def update_contact(contact: Contact, **changes: Any) -> Contact:
    lock_addresses(contact.workspace_id)
    check_addresses(lock_row(contact), changes)
    if "opt_out" in changes:
        set_opt_out(contact, changes.pop("opt_out"), OptOutSource.STAFF)
    if changes.get("tags"):
        changes["tags"] = TagVocabulary(contact.workspace_id).normalize_tags(changes["tags"])
    apply_changes(contact, changes)
    if not (contact.name or contact.phone or contact.email or contact.identities):
        raise FieldError("name", "contact_empty", "A contact needs a name, a phone or an email")
    addresses = filter(None, (contact.phone, contact.email))
    restore_opt_outs(contact.workspace_id, dict.fromkeys(addresses, contact.id))
    publish_contact(contact)
    return contact


def create_contact(workspace_id: UUID, **values: Any) -> Contact:
    return update_contact(insert_row(Contact(workspace_id=workspace_id)), **values)


def lock_for_deletion(contact: Contact) -> Contact:
    """Also block new rows that refer to `contact`, which the cascade would delete unnoticed."""
    lock_addresses(contact.workspace_id)
    db.session.execute(select(Contact.id).filter_by(id=contact.id).with_for_update())
    return lock_row(contact)


def delete_contact_row(contact: Contact) -> None:
    """Delete in SQL, so that PostgreSQL's cascades apply instead of the session's."""
    db.session.flush()
    db.session.execute(delete(Contact).where(Contact.id == contact.id))
    publish_change(contact.workspace_id, "contacts", contact.id)
