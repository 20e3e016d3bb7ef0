"""Takes a campaign's messages back out of the send queue."""

from sqlalchemy import delete, select

from alaorden.campaigns.models import Campaign, CampaignRecipient, RecipientState
from alaorden.channels.types import MessageKind, SendState
from alaorden.conversations.lifecycle import publish_conversation, record_last_message
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db, lock_row


def restore_last_message(conversation: Conversation) -> None:
    conversation.last_message_id = None
    latest_message = db.session.scalar(
        select(Message)
        .where(
            Message.conversation_id == conversation.id,
            Message.kind.not_in([MessageKind.NOTE, MessageKind.NOTICE]),
        )
        .order_by(Message.created_at.desc(), Message.id.desc())
        .limit(1)
    )
    if latest_message:
        record_last_message(conversation, latest_message)
    publish_conversation(conversation)


def withdraw_recipient(recipient: CampaignRecipient) -> None:
    message_ids = [recipient.message_id, recipient.file_message_id]
    messages = db.session.scalars(select(Message).where(Message.id.in_(message_ids))).all()
    if not messages:
        return
    conversation = lock_row(messages[0].conversation)
    for message in map(lock_row, messages):
        if message.send_state is not SendState.QUEUED or message.send_started_at:
            return
    recipient.state = RecipientState.PENDING
    recipient.queued_at = recipient.message_id = recipient.file_message_id = None
    db.session.flush()
    db.session.execute(delete(Message).where(Message.id.in_(message_ids)))
    if conversation.last_message_id in message_ids:
        restore_last_message(conversation)


def withdraw_queued_messages(campaign: Campaign) -> None:
    """Make pending again each recipient for whom no provider request has started."""
    queued = (
        select(CampaignRecipient)
        .filter_by(campaign_id=campaign.id, state=RecipientState.QUEUED)
        .order_by(CampaignRecipient.message_id)  # The order in which a batch locks its messages.
    )
    for recipient in db.session.scalars(queued).all():
        withdraw_recipient(recipient)
