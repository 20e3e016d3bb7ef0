"""Changes of a campaign's status. Each happens while the campaign's row is locked."""

from datetime import datetime

from alaorden.api.errors import ConflictError, FieldError
from alaorden.campaigns.audience import estimate_audience, insert_recipients
from alaorden.campaigns.content import check_content
from alaorden.campaigns.models import Campaign, CampaignStatus, HoldReason
from alaorden.campaigns.sending_hours import get_start_time, is_sending_permitted
from alaorden.campaigns.withdrawal import withdraw_queued_messages
from alaorden.channels.types import ChannelStatus
from alaorden.clock import get_now
from alaorden.database import lock_row
from alaorden.realtime.events import publish_change

FINAL_STATUSES = (CampaignStatus.DONE, CampaignStatus.FAILED, CampaignStatus.CANCELLED)


def publish_campaign(campaign: Campaign) -> None:
    publish_change(campaign.workspace_id, "campaigns", campaign.id)


def lock_in_status(campaign: Campaign, *statuses: CampaignStatus) -> None:
    if lock_row(campaign).status not in statuses:
        message = f"The campaign is {campaign.status}; it must be {' or '.join(statuses)}"
        raise ConflictError("campaign_status_changed", message)


def set_status(
    campaign: Campaign,
    status: CampaignStatus,
    next_batch_at: datetime | None = None,
    hold_reason: HoldReason | None = None,
) -> None:
    if (status, hold_reason) != (campaign.status, campaign.hold_reason):
        publish_campaign(campaign)
    campaign.status, campaign.hold_reason = status, hold_reason
    campaign.next_batch_at = next_batch_at
    if status in FINAL_STATUSES:
        campaign.finished_at = get_now()


def check_channel(campaign: Campaign) -> None:
    if campaign.channel.status is not ChannelStatus.CONNECTED:
        raise FieldError("channelId", "channel_not_connected", "The channel is not connected")


def schedule_campaign(campaign: Campaign) -> None:
    check_content(campaign)
    set_status(campaign, CampaignStatus.SCHEDULED, get_start_time(campaign.scheduled_at))


def start_campaign(campaign: Campaign) -> None:
    campaign.started_at = get_now()
    insert_recipients(campaign)
    set_status(campaign, CampaignStatus.SENDING, get_now())


def launch_campaign(campaign: Campaign) -> None:
    """Send a draft at its `scheduled_at` or, without one, as soon as the law permits."""
    lock_in_status(campaign, CampaignStatus.DRAFT)
    check_channel(campaign)
    if campaign.scheduled_at and campaign.scheduled_at <= get_now():
        raise FieldError("scheduledAt", "too_soon", "scheduledAt has passed")
    schedule_campaign(campaign)
    if campaign.scheduled_at:
        return
    if not estimate_audience(campaign.channel, campaign.segment_tags, None).recipient_count:
        raise FieldError("segmentTags", "no_recipients", "No contact of the segment can receive it")
    if is_sending_permitted(get_now()):
        start_campaign(campaign)


def unschedule_campaign(campaign: Campaign) -> None:
    lock_in_status(campaign, CampaignStatus.SCHEDULED)
    set_status(campaign, CampaignStatus.DRAFT)


def pause_campaign(campaign: Campaign, reason: HoldReason | None = None) -> None:
    lock_in_status(campaign, CampaignStatus.SENDING)
    withdraw_queued_messages(campaign)
    set_status(campaign, CampaignStatus.PAUSED, hold_reason=reason)


def resume_campaign(campaign: Campaign) -> None:
    lock_in_status(campaign, CampaignStatus.PAUSED)
    check_channel(campaign)
    check_content(campaign)
    campaign.resumed_at = get_now()
    set_status(campaign, CampaignStatus.SENDING, get_now())


def cancel_campaign(campaign: Campaign) -> None:
    lock_in_status(campaign, CampaignStatus.SENDING, CampaignStatus.PAUSED)
    withdraw_queued_messages(campaign)
    set_status(campaign, CampaignStatus.CANCELLED)
