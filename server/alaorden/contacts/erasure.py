"""Erases a contact on request (Ley 1581 de 2012)."""

from sqlalchemy import select

from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.models import Attachment
from alaorden.channels.types import FailureReason
from alaorden.clock import get_now
from alaorden.contacts.editing import delete_contact_row, lock_for_deletion
from alaorden.contacts.hooks import contact_erasing
from alaorden.contacts.models import Contact
from alaorden.contacts.suppression import suppress_addresses
from alaorden.conversations.delivery import fail_message, publish_message_state
from alaorden.conversations.models import Conversation, Direction, Message
from alaorden.database import db


def erase_contact(contact: Contact) -> None:
    """Delete the contact with their messages, files and other features' rows."""
    lock_for_deletion(contact)
    if contact.opt_out:
        suppress_addresses(contact)
    _delete_forwarded_files(contact)
    contact_erasing.emit(contact)
    delete_contact_row(contact)


def _delete_forwarded_files(contact: Contact) -> None:
    """Delete every attachment that shares its stored file with one that `contact` sent."""
    sent_storage_ids = (
        select(Attachment.storage_id)
        .join(Message)
        .join(Conversation)
        .where(Conversation.contact_id == contact.id, Message.direction == Direction.IN)
        .correlate(None)
    )
    is_contacts_file = Attachment.storage_id.in_(sent_storage_ids)
    forwards = db.session.scalars(
        select(Message)
        .where(
            Message.id.in_(select(Attachment.message_id).where(is_contacts_file)),
            Message.direction == Direction.OUT,
        )
        .order_by(Message.id)
        .with_for_update(key_share=True)
    ).all()
    delete_attachments(is_contacts_file)
    for message in forwards:
        db.session.expire(message, ["attachments"])
        if not message.body and not message.attachments:
            _mark_deleted(message)
        publish_message_state(message)


def _mark_deleted(message: Message) -> None:
    message.deleted_at = get_now()
    if message.send_started_at is None:
        fail_message(message, FailureReason.MEDIA_REJECTED)
