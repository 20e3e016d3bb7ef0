"""Keeps each recipient in step with their message and their replies."""

from datetime import timedelta

from sqlalchemy import bindparam, or_, select

from alaorden.campaigns.models import (
    CONTACTED_STATES,
    CampaignRecipient,
    ExclusionReason,
    RecipientState,
)
from alaorden.channels.types import FailureReason
from alaorden.conversations.models import Author, Message
from alaorden.database import db

REPLY_WINDOW = timedelta(days=7)
# Providers stamp a message in whole seconds.
CLOCK_TOLERANCE = timedelta(seconds=1)

# Every inbound message runs this, so it is built once.
LAST_CONTACTED_RECIPIENT = (
    select(CampaignRecipient)
    .where(
        CampaignRecipient.contact_id == bindparam("contact_id"),
        CampaignRecipient.channel_id == bindparam("channel_id"),
        CampaignRecipient.state.in_(CONTACTED_STATES),
        CampaignRecipient.queued_at.between(bindparam("earliest"), bindparam("latest")),
    )
    .order_by(CampaignRecipient.queued_at.desc())
    .limit(1)
)


def find_recipient(message: Message) -> CampaignRecipient | None:
    """Return None for a message that is not a campaign's, or is only its trial."""
    if message.author is not Author.CAMPAIGN:
        return None
    return db.session.scalar(
        select(CampaignRecipient).where(
            or_(
                CampaignRecipient.message_id == message.id,
                CampaignRecipient.file_message_id == message.id,
            )
        )
    )


def copy_send_state(recipient: CampaignRecipient, message: Message) -> None:
    if message.failure_reason is FailureReason.RECIPIENT_OPTED_OUT:
        recipient.state = RecipientState.EXCLUDED
        recipient.exclusion_reason = ExclusionReason.OPTED_OUT
    elif message.send_state:
        recipient.state = RecipientState(message.send_state.value)
        recipient.failure_reason, recipient.exclusion_reason = message.failure_reason, None


def record_reply(message: Message) -> None:
    """Credit a customer's message to the last campaign that reached them on its channel."""
    parameters = {
        "contact_id": message.conversation.contact_id,
        "channel_id": message.channel_id,
        "earliest": message.created_at - REPLY_WINDOW,
        "latest": message.created_at + CLOCK_TOLERANCE,
    }
    recipient = db.session.scalar(LAST_CONTACTED_RECIPIENT, parameters)
    if recipient and recipient.replied_at is None:
        recipient.replied_at = message.created_at
