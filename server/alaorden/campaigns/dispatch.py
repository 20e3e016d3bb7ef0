"""Decides a sending campaign's next step: finish, hold, pause or queue a batch."""

from datetime import datetime

from sqlalchemy import exists, select

from alaorden.api.errors import FieldError
from alaorden.campaigns import pacing
from alaorden.campaigns.content import check_content
from alaorden.campaigns.lifecycle import pause_campaign, set_status
from alaorden.campaigns.models import (
    SENT_STATES,
    UNSENT_STATES,
    Campaign,
    CampaignRecipient,
    CampaignStatus,
    HoldReason,
    RecipientState,
)
from alaorden.campaigns.queueing import queue_recipients
from alaorden.campaigns.sending_hours import get_next_sending_time, is_sending_permitted
from alaorden.campaigns.sending_jobs import find_batch_lock
from alaorden.campaigns.withdrawal import withdraw_queued_messages
from alaorden.channels.types import ChannelStatus
from alaorden.clock import get_now
from alaorden.database import db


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


def dispatch_batch(campaign: Campaign) -> None:
    send_times = pacing.plan_send_times(campaign)
    if campaign.daily_limit is not None and has_recipients(campaign, RecipientState.PENDING):
        send_count, next_slot_at = pacing.fetch_daily_usage(campaign)
        if send_count >= campaign.daily_limit:
            hold_campaign(campaign, HoldReason.DAILY_LIMIT, next_slot_at)
            return
        send_times = send_times[: campaign.daily_limit - send_count]
    if send_times and (batch_lock := find_batch_lock(campaign.channel_id)):
        queue_recipients(campaign, send_times, batch_lock)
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
