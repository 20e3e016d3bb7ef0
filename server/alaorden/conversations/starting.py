"""Opens a chat that staff start from a contact or a typed number."""

from uuid import UUID

from alaorden.accounts.models import Member
from alaorden.api.errors import ApiError, FieldError
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.channels.updates import Customer
from alaorden.contacts.identities import resolve_contact_identity, resolve_identity
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.contacts.phones import normalize_phone
from alaorden.conversations.lifecycle import resolve_chat
from alaorden.conversations.models import Conversation
from alaorden.conversations.visibility import find_visible_conversation
from alaorden.database import get_in_workspace


def resolve_recipient(channel: Channel, contact_id: UUID | None, phone: str) -> ContactIdentity:
    if contact_id is not None:
        contact = get_in_workspace(Contact, channel.workspace_id, contact_id)
        if identity := resolve_contact_identity(contact, channel.kind):
            return identity
        raise FieldError("contactId", "unreachable", f"The contact has no {channel.kind} address")
    if channel.kind is not ChannelKind.WHATSAPP:
        raise FieldError("phone", "unreachable", f"{channel.kind} cannot write to a phone number")
    try:
        phone = normalize_phone(phone)
    except ValueError as error:
        raise FieldError("phone", "invalid_phone", str(error)) from error
    return resolve_identity(
        channel.workspace_id, channel.kind, Customer(external_id=phone, phone=phone)
    )


def start_chat(
    member: Member, channel_id: UUID, contact_id: UUID | None = None, phone: str = ""
) -> Conversation:
    """Return the recipient's existing chat on the channel, or a new one."""
    channel = get_in_workspace(Channel, member.workspace_id, channel_id)
    if channel.kind in (ChannelKind.EMAIL, ChannelKind.PHONE):
        raise FieldError("channelId", "invalid", f"The {channel.kind} channel has no chats")
    if channel.status is ChannelStatus.DISCONNECTED:
        raise ApiError(409, "channel_disconnected", f"The {channel.kind} channel is disconnected")
    conversation = resolve_chat(channel, resolve_recipient(channel, contact_id, phone))
    if find_visible_conversation(member, conversation.id) is None:
        raise ApiError(409, "assigned_to_teammate", "The chat is assigned to another member")
    return conversation
