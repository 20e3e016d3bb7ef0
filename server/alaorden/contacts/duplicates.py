"""Finds the contact that already has a phone or an email."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, CompoundSelect, Text, any_, literal, select, union_all

from alaorden.channels.types import ChannelKind
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.database import db, lock_key


def lock_addresses(workspace_id: UUID) -> None:
    """Serialise the transactions that give a phone or an email to a contact."""
    lock_key(f"contacts:{workspace_id}")


def fetch_address_owners(workspace_id: UUID, addresses: Collection[str]) -> dict[str, UUID]:
    """Map each phone or email in use to its contact's ID.

    A channel identity counts too: messages from that address go to the identity's contact.
    """
    in_addresses = any_(literal(list(addresses), ARRAY(Text)))
    statement: CompoundSelect[str, UUID] = union_all(
        select(ContactIdentity.phone, ContactIdentity.contact_id).where(
            ContactIdentity.workspace_id == workspace_id, ContactIdentity.phone == in_addresses
        ),
        select(ContactIdentity.external_id, ContactIdentity.contact_id).where(
            ContactIdentity.workspace_id == workspace_id,
            ContactIdentity.kind == ChannelKind.EMAIL,
            ContactIdentity.external_id == in_addresses,
        ),
        *(
            select(column, Contact.id).where(
                Contact.workspace_id == workspace_id, column == in_addresses
            )
            for column in (Contact.phone, Contact.email)
        ),
    )
    return {row[0]: row[1] for row in db.session.execute(statement)}
