from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from alaorden.campaigns.dispatch import advance_sending
from alaorden.campaigns.lifecycle import start_campaign
from alaorden.campaigns.models import Campaign, CampaignStatus
from alaorden.campaigns.sending_hours import get_start_time
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick
from alaorden.jobs.queue import QueueName, define_job

# A job that was lost or failed is enqueued again after this time.
JOB_LEASE = timedelta(seconds=60)


@define_job(queue=QueueName.CAMPAIGN, max_attempts=3)
def advance_campaign(campaign_id: UUID) -> None:
    campaign = db.session.get(Campaign, campaign_id, with_for_update={"key_share": True})
    if campaign is None:
        return
    if campaign.status is CampaignStatus.SCHEDULED:
        campaign.next_batch_at = get_start_time(campaign.scheduled_at)
        if campaign.next_batch_at <= get_now():
            start_campaign(campaign)
    if campaign.status is CampaignStatus.SENDING:
        advance_sending(campaign)


@define_tick(seconds=0.25)
def enqueue_due_campaigns() -> None:
    due_campaigns = db.session.scalars(
        select(Campaign)
        .where(Campaign.next_batch_at <= get_now())
        .order_by(Campaign.next_batch_at)
        .with_for_update(skip_locked=True, key_share=True)
    )
    for campaign in due_campaigns.all():
        campaign.next_batch_at = get_now() + JOB_LEASE
        # The campaigns of one channel share its limits, so they take turns.
        advance_campaign.configure(lock=f"campaigns:{campaign.channel_id}").enqueue(campaign.id)
