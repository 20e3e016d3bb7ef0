"""Hands a campaign's recipients to the send queue, a batch at a time."""

from datetime import datetime

from sqlalchemy import exists, select

from alaorden.api.errors import FieldError
from alaorden.campaigns import pacing
from alaorden.campaigns.audience import find_exclusion
from alaorden.campaigns.content import check_content, queue_messages
from alaorden.campaigns.lifecycle import pause_campaign, set_status
from alaorden.campaigns.models import (
    SENT_STATES,
    UNSENT_STATES,
    Campaign,
    CampaignRecipient,
    CampaignStatus,
    ExclusionReason,
    HoldReason,
    RecipientState,
)
from alaorden.campaigns.sending_hours import get_next_sending_time, is_sending_permitted
from alaorden.campaigns.tracking import copy_send_state
from alaorden.campaigns.withdrawal import withdraw_queued_messages
from alaorden.channels.types import ChannelStatus, FailureReason
from alaorden.clock import get_now
from alaorden.contacts.duplicates import lock_addresses
from alaorden.contacts.models import Contact
from alaorden.database import db, lock_row


def has_recipients(campaign: Campaign, *states: RecipientState) -> bool:
    conditions = (CampaignRecipient.campaign_id == campaign.id, CampaignRecipient.state.in_(states))
    return bool(db.session.scalar(select(exists().where(*conditions))))


def find_pause_reason(campaign: Campaign) -> HoldReason | None:
    if campaign.channel.status is not ChannelStatus.CONNECTED:
        return HoldReason.CHANNEL_UNAVAILABLE
    try:
        check_content(campaign)
    except FieldError:
        return HoldReason.TEMPLATE_UNAVAILABLE
    return HoldReason.PROVIDER_REJECTING if pacing.is_provider_rejecting(campaign) else None


def hold_campaign(campaign: Campaign, reason: HoldReason, earliest_time: datetime) -> None:
    set_status(campaign, CampaignStatus.SENDING, get_next_sending_time(earliest_time), reason)


def queue_recipient(campaign: Campaign, recipient: CampaignRecipient, contact: Contact) -> None:
    recipient.queued_at = get_now()
    try:
        with db.session.begin_nested():
            *file_messages, message = queue_messages(campaign, contact)
    except FieldError:
        recipient.state = RecipientState.FAILED
        recipient.failure_reason = FailureReason.PROVIDER_REJECTED
        return
    recipient.message_id = message.id
    recipient.file_message_id = file_messages[0].id if file_messages else None
    copy_send_state(recipient, message)


def dispatch_next_recipient(campaign: Campaign) -> bool:
    """Queue or exclude one pending recipient, and return whether there was one."""
    # The lock also keeps another campaign from reaching the contact between check and insert.
    lock_addresses(campaign.workspace_id)
    recipient = db.session.scalar(
        select(CampaignRecipient)
        .filter_by(campaign_id=campaign.id, state=RecipientState.PENDING)
        .order_by(CampaignRecipient.id)
        .limit(1)
        .with_for_update(key_share=True)
    )
    if recipient is None:
        return False
    contact = recipient.contact
    reason = find_exclusion(campaign.channel, contact) if contact else ExclusionReason.NO_ADDRESS
    if contact and not reason:
        queue_recipient(campaign, recipient, contact)
    else:
        recipient.state, recipient.exclusion_reason = RecipientState.EXCLUDED, reason
    return True


def dispatch_batch(campaign: Campaign) -> None:
    """Commit each recipient with their message, so that a crash neither loses nor repeats one."""
    batch_size = pacing.count_free_slots(campaign)
    if campaign.daily_limit is not None and has_recipients(campaign, RecipientState.PENDING):
        send_count, next_slot_at = pacing.fetch_daily_usage(campaign)
        if send_count >= campaign.daily_limit:
            hold_campaign(campaign, HoldReason.DAILY_LIMIT, next_slot_at)
            return
        batch_size = min(batch_size, campaign.daily_limit - send_count)
    for _ in range(batch_size):
        if not dispatch_next_recipient(campaign):
            break
        db.session.commit()
        if lock_row(campaign).status is not CampaignStatus.SENDING:
            return
    set_status(campaign, CampaignStatus.SENDING, get_now())


def advance_sending(campaign: Campaign) -> None:
    """Finish, hold or pause a locked campaign in `sending`, or else dispatch its next batch."""
    if not has_recipients(campaign, *UNSENT_STATES):
        was_sent = has_recipients(campaign, *SENT_STATES)
        set_status(campaign, CampaignStatus.DONE if was_sent else CampaignStatus.FAILED)
    elif not is_sending_permitted(get_now()):
        withdraw_queued_messages(campaign)
        hold_campaign(campaign, HoldReason.SENDING_HOURS, get_now())
    elif reason := find_pause_reason(campaign):
        pause_campaign(campaign, reason)
    else:
        dispatch_batch(campaign)
