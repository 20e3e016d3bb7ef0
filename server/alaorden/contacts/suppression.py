"""Remembers an erased contact's opt-out by keyed hashes of their addresses."""

import hmac
from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    LargeBinary,
    any_,
    delete,
    exists,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from alaorden.channels.types import ChannelKind
from alaorden.config import get_config
from alaorden.contacts.models import Contact, ContactIdentity, SuppressedAddress
from alaorden.database import db


def list_identity_addresses(identity: ContactIdentity) -> list[str]:
    """A provider's ID has its channel as a prefix, because the IDs of two can coincide."""
    if identity.kind is ChannelKind.EMAIL:
        return [identity.external_id]
    provider_id = f"{identity.kind}:{identity.external_id}"
    return [provider_id, identity.phone] if identity.phone else [provider_id]


def suppress_addresses(contact: Contact) -> None:
    """Store the opt-out of `contact`, who is about to be erased."""
    rows = [
        {
            "workspace_id": contact.workspace_id,
            "address_hash": _hash_address(contact.workspace_id, address),
            "opt_out_at": contact.opt_out_at,
            "opt_out_source": contact.opt_out_source,
        }
        for address in _fetch_addresses(contact)
    ]
    if rows:
        db.session.execute(insert(SuppressedAddress).on_conflict_do_nothing(), rows)


def release_addresses(contact: Contact) -> None:
    """Forget an earlier opt-out of `contact`, who accepts campaigns again."""
    hashes = [_hash_address(contact.workspace_id, item) for item in _fetch_addresses(contact)]
    db.session.execute(
        delete(SuppressedAddress).where(_build_hash_filter(contact.workspace_id, hashes))
    )


def has_suppressed_addresses(workspace_id: UUID) -> bool:
    return bool(
        db.session.scalar(select(exists().where(SuppressedAddress.workspace_id == workspace_id)))
    )


def restore_opt_outs(workspace_id: UUID, contact_ids_by_address: Mapping[str, UUID]) -> None:
    """Opt out each contact whose address is suppressed. Call it after giving contacts addresses."""
    contact_ids_by_hash = {
        _hash_address(workspace_id, address): contact_id
        for address, contact_id in contact_ids_by_address.items()
    }
    suppressions = db.session.scalars(
        select(SuppressedAddress).where(_build_hash_filter(workspace_id, contact_ids_by_hash))
    )
    for suppression in suppressions.all():
        db.session.execute(
            update(Contact)
            .filter_by(id=contact_ids_by_hash[suppression.address_hash], opt_out=False)
            .values(
                opt_out=True,
                opt_out_at=suppression.opt_out_at,
                opt_out_source=suppression.opt_out_source,
            )
        )


def _fetch_addresses(contact: Contact) -> set[str]:
    addresses = set(filter(None, (contact.phone, contact.email)))
    for identity in db.session.scalars(select(ContactIdentity).filter_by(contact_id=contact.id)):
        addresses.update(list_identity_addresses(identity))
    return addresses


def _hash_address(workspace_id: UUID, address: str) -> bytes:
    """The key is outside the database, because unkeyed hashes of phones can be enumerated."""
    message = f"suppressed-address:{workspace_id}:{address}"
    return hmac.digest(get_config().encryption_key.encode(), message.encode(), "sha256")


def _build_hash_filter(workspace_id: UUID, hashes: Iterable[bytes]) -> ColumnElement[bool]:
    in_hashes = SuppressedAddress.address_hash == any_(literal(list(hashes), ARRAY(LargeBinary)))
    return (SuppressedAddress.workspace_id == workspace_id) & in_hashes
