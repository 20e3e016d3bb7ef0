"""Keeps the campaigns of a channel within its provider's rate and daily limits."""

from datetime import datetime, timedelta

from sqlalchemy import func, or_, select

from alaorden.campaigns.models import (
    CONTACTED_STATES,
    Campaign,
    CampaignRecipient,
    RecipientState,
)
from alaorden.channels.types import ChannelKind, FailureReason
from alaorden.clock import get_now
from alaorden.database import db

RATE_WINDOW = timedelta(seconds=1)
DAILY_WINDOW = timedelta(hours=24)
# Below each provider's limit, which leaves room for agents' replies.
RECIPIENTS_PER_SECOND = {
    ChannelKind.WHATSAPP: 15,
    ChannelKind.TELEGRAM: 12,
    ChannelKind.FACEBOOK: 8,
    ChannelKind.INSTAGRAM: 8,
    ChannelKind.EMAIL: 2,
}
# A new WhatsApp account may write to 250 people a day, and a Gmail account to 500.
DEFAULT_DAILY_LIMITS = {ChannelKind.WHATSAPP: 250, ChannelKind.EMAIL: 400}
REJECTION_STREAK_LENGTH = 10
SYSTEMIC_FAILURES = (
    FailureReason.TEMPLATE_REJECTED,
    FailureReason.MEDIA_REJECTED,
    FailureReason.PROVIDER_REJECTED,
    FailureReason.PROVIDER_UNAVAILABLE,
)


def count_free_slots(campaign: Campaign) -> int:
    """Messages that are still queued take a slot too, so a stalled queue never builds a burst."""
    now = get_now()
    used_slot_count = db.session.execute(
        select(func.count()).where(
            CampaignRecipient.channel_id == campaign.channel_id,
            CampaignRecipient.queued_at > now - DAILY_WINDOW,
            or_(
                CampaignRecipient.queued_at > now - RATE_WINDOW,
                CampaignRecipient.state == RecipientState.QUEUED,
            ),
        )
    ).scalar_one()
    return max(0, RECIPIENTS_PER_SECOND[campaign.channel.kind] - used_slot_count)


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
