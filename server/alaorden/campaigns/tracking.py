"""Updates each recipient from their message's state and their replies."""

from datetime import timedelta

from sqlalchemy import bindparam, or_, select, update

from alaorden.campaigns.models import (
    CONTACTED_STATES,
    Campaign,
    CampaignRecipient,
    CampaignStatus,
    ExclusionReason,
    RecipientState,
)
from alaorden.channels.types import FailureReason
from alaorden.conversations.models import Message
from alaorden.database import db
from alaorden.realtime.events import publish_event
from alaorden.realtime.models import EventType

REPLY_WINDOW = timedelta(days=7)
# Providers stamp a message in whole seconds.
CLOCK_TOLERANCE = timedelta(seconds=1)

# These statements run for every message, so they are built once.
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
CAMPAIGN_STATUS_OF_MESSAGE = (
    select(Campaign.status)
    .join(CampaignRecipient)
    .where(
        or_(
            CampaignRecipient.message_id == bindparam("message_id"),
            CampaignRecipient.file_message_id == bindparam("message_id"),
        )
    )
)
UPDATE_RECIPIENT_OF_MESSAGE = update(CampaignRecipient).where(
    CampaignRecipient.message_id == bindparam("tracked_message_id")
)


def find_campaign_status(message: Message) -> CampaignStatus | None:
    return db.session.scalar(CAMPAIGN_STATUS_OF_MESSAGE, {"message_id": message.id})


def copy_send_state(message: Message) -> None:
    """Give the message's recipient its state. An opt-out is an exclusion, not a failure."""
    failure_reason, exclusion_reason = message.failure_reason, None
    state = RecipientState(str(message.send_state))
    if failure_reason is FailureReason.RECIPIENT_OPTED_OUT:
        failure_reason, exclusion_reason = None, ExclusionReason.OPTED_OUT
        state = RecipientState.EXCLUDED
    parameters = {
        "tracked_message_id": message.id,
        "state": state,
        "failure_reason": failure_reason,
        "exclusion_reason": exclusion_reason,
    }
    # Bypasses the session's autoflush, so that a batch's messages are written together.
    db.session.connection().execute(UPDATE_RECIPIENT_OF_MESSAGE, parameters)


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
        if recipient.message_id:  # Its events were skipped while the conversation was closed.
            publish_event(message.workspace_id, EventType.MESSAGE_STATE, recipient.message_id)
