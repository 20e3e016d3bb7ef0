"""A contact with the conversations that a member may see."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from alaorden.accounts.models import Member
from alaorden.channels.types import ChannelKind
from alaorden.contacts.models import Contact
from alaorden.conversations.models import Conversation
from alaorden.conversations.visibility import build_visibility_filter
from alaorden.database import db

MAX_LISTED_CONVERSATION_COUNT = 20


@dataclass(frozen=True)
class ContactChannel:
    kind: ChannelKind
    handle: str | None
    conversation_id: UUID | None = None
    last_message_at: datetime | None = None
    subject: str | None = None


@dataclass(frozen=True)
class ContactDetail:
    """Reads as the contact itself, with its `channels` added."""

    contact: Contact
    channels: list[ContactChannel]

    def __getattr__(self, name: str) -> object:
        return getattr(self.contact, name)


def fetch_contact_detail(member: Member, contact: Contact) -> ContactDetail:
    return ContactDetail(contact, fetch_contact_channels(member, contact))


def fetch_contact_channels(member: Member, contact: Contact) -> list[ContactChannel]:
    """List the latest conversations that `member` may see, then an email address with none."""
    conversations = db.session.scalars(
        select(Conversation)
        .options(joinedload(Conversation.identity))
        .where(
            Conversation.contact_id == contact.id,
            Conversation.last_message_id.is_not(None),
            build_visibility_filter(member),
        )
        .order_by(Conversation.last_message_at.desc())
        .limit(MAX_LISTED_CONVERSATION_COUNT)
    )
    channels = [
        ContactChannel(
            conversation.identity.kind,
            conversation.identity.handle,
            conversation.id,
            conversation.last_message_at,
            conversation.subject,
        )
        for conversation in conversations
    ]
    if contact.email and all(channel.handle != contact.email for channel in channels):
        channels.append(ContactChannel(ChannelKind.EMAIL, contact.email))
    return channels
