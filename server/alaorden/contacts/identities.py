"""Maps a channel's customer to a contact."""

from uuid import UUID

from sqlalchemy import select

from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.contacts.duplicates import fetch_address_owners
from alaorden.contacts.limits import MAX_NAME_LENGTH
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.database import db, find_or_create, insert_row
from alaorden.realtime.events import publish_change


def find_identity(
    workspace_id: UUID, kind: ChannelKind, customer: Customer
) -> ContactIdentity | None:
    """Match the provider's ID first, then the phone alias."""
    identities = select(ContactIdentity).where(
        ContactIdentity.workspace_id == workspace_id, ContactIdentity.kind == kind
    )
    identity = db.session.scalar(
        identities.where(ContactIdentity.external_id == customer.external_id)
    )
    if identity is None and customer.phone:
        return db.session.scalar(identities.where(ContactIdentity.phone == customer.phone))
    return identity


def find_contact(workspace_id: UUID, customer: Customer) -> Contact | None:
    contacts = select(Contact).where(Contact.workspace_id == workspace_id)
    if customer.phone:
        return db.session.scalar(contacts.where(Contact.phone == customer.phone))
    if customer.email:
        return db.session.scalar(contacts.where(Contact.email == customer.email))
    return None


def find_address_owner(workspace_id: UUID, customer: Customer) -> Contact | None:
    """Also match an identity on another channel, such as a phone that a merge displaced."""
    address = customer.phone or customer.email
    owner_id = fetch_address_owners(workspace_id, [address]).get(address) if address else None
    return db.session.get(Contact, owner_id) if owner_id else None


def fill_missing_name(contact: Contact, customer: Customer) -> None:
    """Use the provider's name only where staff have not entered one."""
    name = customer.name or customer.username
    if name and not contact.name:
        contact.name = name[:MAX_NAME_LENGTH]
        publish_change(contact.workspace_id, "contacts", contact.id)


def create_identity(workspace_id: UUID, kind: ChannelKind, customer: Customer) -> ContactIdentity:
    contact = find_address_owner(workspace_id, customer)
    if contact is None:
        contact = insert_row(
            Contact(workspace_id=workspace_id, phone=customer.phone, email=customer.email)
        )
        publish_change(workspace_id, "contacts", contact.id)
    return insert_row(
        ContactIdentity(
            workspace_id=workspace_id,
            contact=contact,
            kind=kind,
            external_id=customer.external_id,
            phone=customer.phone,
        )
    )


def update_identity(identity: ContactIdentity, customer: Customer) -> None:
    """Record what the provider now reports. A user ID is never replaced by a bare phone."""
    if customer.external_id != customer.phone:
        identity.external_id = customer.external_id
    identity.username = customer.username or identity.username
    if customer.phone and customer.phone != identity.phone:
        contact = identity.contact
        follows_identity = contact.phone in (None, identity.phone)
        if follows_identity and find_contact(identity.workspace_id, customer) is None:
            contact.phone = customer.phone
        identity.phone = customer.phone
    fill_missing_name(identity.contact, customer)


def resolve_identity(workspace_id: UUID, kind: ChannelKind, customer: Customer) -> ContactIdentity:
    """Return the customer's identity, attached to the contact with their phone or email."""
    identity = find_or_create(
        f"contacts:{workspace_id}",
        lambda: find_identity(workspace_id, kind, customer),
        lambda: create_identity(workspace_id, kind, customer),
    )
    update_identity(identity, customer)
    return identity


def resolve_contact_identity(contact: Contact, kind: ChannelKind) -> ContactIdentity | None:
    """Return the address at which `contact` can be written to on `kind`, if they have one."""
    if kind is ChannelKind.WHATSAPP and contact.phone:
        customer = Customer(external_id=contact.phone, phone=contact.phone)
        return resolve_identity(contact.workspace_id, kind, customer)
    if kind is ChannelKind.EMAIL and contact.email:
        customer = Customer(external_id=contact.email, email=contact.email)
        return resolve_identity(contact.workspace_id, kind, customer)
    return db.session.scalar(
        select(ContactIdentity)
        .where(ContactIdentity.contact_id == contact.id, ContactIdentity.kind == kind)
        .order_by(ContactIdentity.created_at.desc())
    )
