from sqlalchemy import select, update

from alaorden.accounts.hooks import member_removed
from alaorden.accounts.models import Member
from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.models import Attachment
from alaorden.channels.hooks import channel_status_changed
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelStatus, SendState
from alaorden.contacts.hooks import contact_erasing, contacts_merging
from alaorden.contacts.models import Contact
from alaorden.conversations.lifecycle import publish_conversation
from alaorden.conversations.models import Conversation, ConversationStatus, Message
from alaorden.conversations.sending_jobs import enqueue_send
from alaorden.database import db


def fetch_contact_conversations(contact: Contact) -> list[Conversation]:
    return list(db.session.scalars(select(Conversation).filter_by(contact_id=contact.id)))


@channel_status_changed.subscribe
def release_waiting_messages(channel: Channel) -> None:
    """Send the messages that waited for a reconnection, or fail them after a disconnection."""
    if channel.status not in (ChannelStatus.CONNECTED, ChannelStatus.DISCONNECTED):
        return
    waiting_messages = db.session.scalars(
        select(Message)
        .where(
            Message.channel_id == channel.id,
            Message.send_state == SendState.QUEUED,
            Message.send_started_at.is_(None),
        )
        .order_by(Message.created_at, Message.id)
        .with_for_update(key_share=True)
    )
    for message in waiting_messages.all():
        enqueue_send(message)


@member_removed.subscribe
def reassign_conversations(member: Member, successor: Member) -> None:
    """Open conversations go to the successor; a closed one is unassigned when it reopens."""
    db.session.execute(
        update(Conversation)
        .filter_by(assignee_id=member.id, status=ConversationStatus.CLOSED)
        .values(assignee_id=None)
    )
    for conversation in db.session.scalars(select(Conversation).filter_by(assignee_id=member.id)):
        conversation.assignee_id = successor.id
        publish_conversation(conversation)


@contacts_merging.subscribe
def move_conversations(contact: Contact, duplicate: Contact) -> None:
    for conversation in fetch_contact_conversations(duplicate):
        conversation.contact_id = contact.id
        publish_conversation(conversation)
    db.session.flush()


@contact_erasing.subscribe
def erase_conversation_files(contact: Contact) -> None:
    message_ids = select(Message.id).join(Conversation).where(Conversation.contact_id == contact.id)
    delete_attachments(Attachment.message_id.in_(message_ids))
    for conversation in fetch_contact_conversations(contact):
        publish_conversation(conversation)
