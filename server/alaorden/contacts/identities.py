"""Maps a channel's customer to a contact."""

from uuid import UUID

from sqlalchemy import select

from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.contacts.duplicates import fetch_address_owners
from alaorden.contacts.hooks import duplicate_found
from alaorden.contacts.limits import MAX_NAME_LENGTH
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.contacts.suppression import list_identity_addresses, restore_opt_outs
from alaorden.database import db, find_or_create, insert_row
from alaorden.realtime.events import publish_change


def find_identity(
    workspace_id: UUID, kind: ChannelKind, customer: Customer
) -> ContactIdentity | None:
    """Match the provider's user ID first, then the phone."""
    identities = select(ContactIdentity).filter_by(workspace_id=workspace_id, kind=kind)
    identity = None
    if customer.external_id != customer.phone:
        identity = db.session.scalar(identities.filter_by(external_id=customer.external_id))
    if identity or not customer.phone:
        return identity
    # After a merge two identities can share a phone. The customer writes from the user ID's.
    is_bare_phone = ContactIdentity.external_id == ContactIdentity.phone
    return db.session.scalar(identities.filter_by(phone=customer.phone).order_by(is_bare_phone))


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
    identity = insert_row(
        ContactIdentity(
            workspace_id=workspace_id,
            contact=contact,
            kind=kind,
            external_id=customer.external_id,
            phone=customer.phone,
        )
    )
    restore_identity_opt_out(identity)
    return identity


def restore_identity_opt_out(identity: ContactIdentity) -> None:
    addresses = list_identity_addresses(identity)
    restore_opt_outs(identity.workspace_id, dict.fromkeys(addresses, identity.contact_id))


def has_user_id(contact: Contact, kind: ChannelKind) -> bool:
    return any(item.kind is kind and item.external_id != item.phone for item in contact.identities)


def update_identity_phone(identity: ContactIdentity, customer: Customer) -> None:
    """Record a revealed or changed phone.

    Another contact who has it is the same person, unless they have a user ID of their own: then the
    number has changed hands.
    """
    contact = identity.contact
    phone_owner = find_address_owner(identity.workspace_id, customer) or contact
    if phone_owner is contact:
        if contact.phone in (None, identity.phone):
            contact.phone = customer.phone
    elif not has_user_id(phone_owner, identity.kind):
        duplicate_found.emit(phone_owner, contact)
    identity.phone = customer.phone


def update_identity(identity: ContactIdentity, customer: Customer) -> None:
    """Record what the provider now reports. A user ID is never replaced by a bare phone."""
    previous_addresses = (identity.external_id, identity.phone)
    if customer.external_id != customer.phone:
        identity.external_id = customer.external_id
    if customer.phone and customer.phone != identity.phone:
        update_identity_phone(identity, customer)
    if (identity.external_id, identity.phone) != previous_addresses:
        restore_identity_opt_out(identity)
    identity.username = customer.username or identity.username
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
