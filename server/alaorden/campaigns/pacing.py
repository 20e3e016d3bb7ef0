"""Keeps the campaigns of a channel within its provider's rate and daily limits."""

import math
from datetime import datetime, timedelta

from sqlalchemy import func, select

from alaorden.campaigns.models import (
    CONTACTED_STATES,
    Campaign,
    CampaignRecipient,
    CampaignStatus,
    RecipientState,
)
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, FailureReason
from alaorden.channels.whatsapp.throughput import get_throughput
from alaorden.clock import get_now
from alaorden.conversations.models import Author, Message
from alaorden.database import db

DAILY_WINDOW = timedelta(hours=24)
# WhatsApp's is what a standard number allows. The others are below their provider's limit.
MAX_RECIPIENTS_PER_SECOND = {
    ChannelKind.WHATSAPP: 80,
    ChannelKind.TELEGRAM: 12,
    ChannelKind.FACEBOOK: 8,
    ChannelKind.INSTAGRAM: 8,
    ChannelKind.EMAIL: 2,
}
# The part of a WhatsApp number's throughput that is kept free for a sudden rise in chats.
RESERVED_MESSAGES_PER_SECOND = 4
CHAT_RATE_WINDOW = timedelta(seconds=5)
# A batch is scheduled this far ahead, which is two ticks, so that one late tick leaves no gap.
SCHEDULE_HORIZON = timedelta(seconds=0.5)
# A stalled queue holds at most this many seconds' worth of messages.
MAX_QUEUED_SECONDS = 2
# A new WhatsApp account may write to 250 people a day, and a Gmail account to 500.
DEFAULT_DAILY_LIMITS = {ChannelKind.WHATSAPP: 250, ChannelKind.EMAIL: 400}
REJECTION_STREAK_LENGTH = 10
SYSTEMIC_FAILURES = (
    FailureReason.TEMPLATE_REJECTED,
    FailureReason.MEDIA_REJECTED,
    FailureReason.PROVIDER_REJECTED,
    FailureReason.PROVIDER_UNAVAILABLE,
)


def measure_chat_rate(channel: Channel) -> float:
    """Return the recent messages per second, in both directions, that are not a campaign's."""
    now = get_now()
    message_count = db.session.execute(
        select(func.count()).where(
            Message.workspace_id == channel.workspace_id,
            Message.created_at.between(now - CHAT_RATE_WINDOW, now),
            Message.channel_id == channel.id,
            Message.author != Author.CAMPAIGN,
        )
    ).scalar_one()
    return message_count / CHAT_RATE_WINDOW.total_seconds()


def calculate_rate(channel: Channel) -> float:
    """Return the recipients per second. WhatsApp counts chats against the same throughput."""
    max_rate = MAX_RECIPIENTS_PER_SECOND[channel.kind]
    if channel.kind is not ChannelKind.WHATSAPP:
        return max_rate
    used_rate = RESERVED_MESSAGES_PER_SECOND + measure_chat_rate(channel)
    return min(max_rate, max(1, get_throughput(channel.settings) - used_rate))


def plan_send_times(campaign: Campaign) -> list[datetime]:
    """Return evenly spaced times that continue the channel's schedule up to `SCHEDULE_HORIZON`."""
    sending_campaign_ids = select(Campaign.id).filter_by(
        workspace_id=campaign.workspace_id,
        channel_id=campaign.channel_id,
        status=CampaignStatus.SENDING,
    )
    last_send_at, queued_count = db.session.execute(
        select(
            select(func.max(CampaignRecipient.queued_at))
            .filter_by(channel_id=campaign.channel_id)
            .scalar_subquery(),
            select(func.count(CampaignRecipient.id))
            .filter_by(state=RecipientState.QUEUED)
            .where(CampaignRecipient.campaign_id.in_(sending_campaign_ids))
            .scalar_subquery(),
        )
    ).one()
    now, rate = get_now(), calculate_rate(campaign.channel)
    interval = timedelta(seconds=1 / rate)
    first_send_at = max(now, last_send_at + interval) if last_send_at else now
    send_count = min(
        math.ceil((now + SCHEDULE_HORIZON - first_send_at) / interval),
        math.ceil(rate * MAX_QUEUED_SECONDS) - queued_count,
    )
    return [first_send_at + index * interval for index in range(send_count)]


def fetch_daily_usage(campaign: Campaign) -> tuple[int, datetime]:
    """Return the channel's sends in the last 24 hours, and when the oldest stops counting."""
    now = get_now()
    send_count, oldest_send_at = db.session.execute(
        select(func.count(), func.min(CampaignRecipient.queued_at)).where(
            CampaignRecipient.channel_id == campaign.channel_id,
            CampaignRecipient.queued_at > now - DAILY_WINDOW,
            CampaignRecipient.state.in_(CONTACTED_STATES),
        )
    ).one()
    return send_count, (oldest_send_at or now) + DAILY_WINDOW


def is_provider_rejecting(campaign: Campaign) -> bool:
    """Return whether the latest sends all failed for a reason that the next would share."""
    reasons = db.session.scalars(
        select(CampaignRecipient.failure_reason)
        .where(
            CampaignRecipient.channel_id == campaign.channel_id,
            CampaignRecipient.campaign_id == campaign.id,
            CampaignRecipient.queued_at >= (campaign.resumed_at or campaign.started_at),
            CampaignRecipient.state != RecipientState.QUEUED,
        )
        .order_by(CampaignRecipient.queued_at.desc())
        .limit(REJECTION_STREAK_LENGTH)
    )
    return sum(reason in SYSTEMIC_FAILURES for reason in reasons) == REJECTION_STREAK_LENGTH
