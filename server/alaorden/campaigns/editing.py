"""Creates, edits, duplicates and deletes campaigns."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from alaorden.accounts.models import Member
from alaorden.api.errors import FieldError
from alaorden.attachments.access import get_visible_attachment
from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.intake import claim_attachment
from alaorden.attachments.models import Attachment
from alaorden.campaigns import lifecycle
from alaorden.campaigns.content import copy_template_text
from alaorden.campaigns.models import Campaign, CampaignStatus
from alaorden.campaigns.pacing import DEFAULT_DAILY_LIMITS, MAX_RECIPIENTS_PER_SECOND
from alaorden.channels.models import Channel
from alaorden.clock import get_now
from alaorden.database import apply_changes, db, get_in_workspace, insert_row
from alaorden.message_templates.models import MessageTemplate

MIN_SCHEDULE_LEAD = timedelta(minutes=5)
MAX_SCHEDULE_LEAD = timedelta(days=366)
MAX_CAMPAIGN_NAME_LENGTH = 80
COPY_SUFFIX = " (copia)"
COPIED_COLUMNS = (
    "workspace_id",
    "channel_id",
    "segment_tags",
    "subject",
    "template",
    "template_id",
    "template_values",
    "fallback_name",
    "daily_limit",
)


def get_campaign_channel(workspace_id: UUID, channel_id: UUID) -> Channel:
    channel = get_in_workspace(Channel, workspace_id, channel_id)
    if channel.kind not in MAX_RECIPIENTS_PER_SECOND:
        raise FieldError("channelId", "invalid", f"The {channel.kind} channel has no campaigns")
    return channel


def get_default_daily_limit(channel: Channel) -> int | None:
    """Return the limit of the channel's latest campaign, else that of a new provider account."""
    latest_campaign = db.session.scalar(
        select(Campaign)
        .filter_by(workspace_id=channel.workspace_id, channel_id=channel.id)
        .order_by(Campaign.created_at.desc())
        .limit(1)
    )
    return (
        latest_campaign.daily_limit if latest_campaign else DEFAULT_DAILY_LIMITS.get(channel.kind)
    )


def check_schedule(scheduled_at: datetime) -> None:
    if scheduled_at < get_now() + MIN_SCHEDULE_LEAD:
        raise FieldError("scheduledAt", "too_soon", "scheduledAt must be at least 5 minutes ahead")
    if scheduled_at > get_now() + MAX_SCHEDULE_LEAD:
        raise FieldError("scheduledAt", "out_of_range", "scheduledAt must be within a year")


def replace_attachment(campaign: Campaign, attachment: Attachment | None) -> None:
    previous_id = campaign.attachment_id
    campaign.attachment = claim_attachment(attachment) if attachment else None
    db.session.flush()
    if previous_id:
        delete_attachments(Attachment.id == previous_id)


def update_campaign(member: Member, campaign: Campaign, values: dict[str, Any]) -> Campaign:
    """Apply the `values` that differ. A scheduled campaign that loses its time becomes a draft."""
    lifecycle.lock_in_status(campaign, CampaignStatus.DRAFT, CampaignStatus.SCHEDULED)
    changes = {name: value for name, value in values.items() if value != getattr(campaign, name)}
    if changes.get("scheduled_at"):
        check_schedule(changes["scheduled_at"])
    if changes.get("template_id"):
        get_in_workspace(MessageTemplate, campaign.workspace_id, changes["template_id"])
    if "channel_id" in changes:
        channel = get_campaign_channel(campaign.workspace_id, changes.pop("channel_id"))
        if "daily_limit" not in values:
            changes["daily_limit"] = get_default_daily_limit(channel)
        changes["channel"] = channel
    if "attachment_id" in changes:
        attachment_id = changes.pop("attachment_id")
        replace_attachment(
            campaign, attachment_id and get_visible_attachment(member, attachment_id)
        )
    apply_changes(campaign, changes)
    copy_template_text(campaign)

    if "scheduled_at" in changes and campaign.scheduled_at is None:
        lifecycle.set_status(campaign, CampaignStatus.DRAFT)
    elif campaign.status is CampaignStatus.SCHEDULED:
        lifecycle.schedule_campaign(campaign)
    lifecycle.publish_campaign(campaign)
    return campaign


def create_campaign(member: Member, values: dict[str, Any]) -> Campaign:
    channel = get_campaign_channel(member.workspace_id, values["channel_id"])
    campaign = Campaign(
        workspace_id=member.workspace_id,
        name=values["name"],
        channel_id=channel.id,
        daily_limit=get_default_daily_limit(channel),
    )
    return update_campaign(member, insert_row(campaign), values)


def duplicate_campaign(campaign: Campaign) -> Campaign:
    """Return a draft with the same content and segment, and no schedule."""
    name = campaign.name[: MAX_CAMPAIGN_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX
    values = {column: getattr(campaign, column) for column in COPIED_COLUMNS}
    duplicate = insert_row(Campaign(name=name, **values))
    replace_attachment(duplicate, campaign.attachment)
    lifecycle.publish_campaign(duplicate)
    return duplicate


def delete_campaign(campaign: Campaign) -> None:
    """A started campaign is kept: its recipients count towards the legal and daily limits."""
    lifecycle.lock_in_status(campaign, CampaignStatus.DRAFT, CampaignStatus.SCHEDULED)
    replace_attachment(campaign, None)
    lifecycle.publish_campaign(campaign)
    db.session.delete(campaign)
