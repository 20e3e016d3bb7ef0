from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping

from alaorden.accounts.access import get_current_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page, PageQuerySchema
from alaorden.campaigns import editing, lifecycle, metrics, schemas
from alaorden.campaigns.audience import estimate_audience
from alaorden.campaigns.metrics import CampaignReport, Metric, build_report
from alaorden.campaigns.models import Campaign
from alaorden.campaigns.trials import send_trial
from alaorden.conversations.models import Message
from alaorden.database import get_in_workspace

blueprint = Blueprint("campaigns", __name__)


def get_own_campaign(campaign_id: UUID) -> Campaign:
    return get_in_workspace(Campaign, get_current_member().workspace_id, campaign_id)


def change_status(campaign_id: UUID, apply_change: Callable[[Campaign], None]) -> CampaignReport:
    campaign = get_own_campaign(campaign_id)
    apply_change(campaign)
    return build_report(campaign)


@blueprint.get("/campaigns")
@require_owner
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.CampaignPageSchema)
def list_campaigns(cursor: str | None, limit: int) -> Page[CampaignReport]:
    return metrics.list_reports(get_current_member().workspace_id, cursor, limit)


@blueprint.post("/campaigns")
@require_owner
@blueprint.arguments(schemas.CampaignCreateSchema)
@blueprint.response(201, schemas.CampaignSchema)
def create_campaign(values: dict[str, Any]) -> CampaignReport:
    """Create a draft. Nothing is sent, even with `scheduledAt`, until it is launched."""
    return build_report(editing.create_campaign(get_current_member(), values))


@blueprint.get("/campaigns/audience")
@require_owner
@blueprint.arguments(schemas.AudienceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.CampaignAudienceSchema)
def get_campaign_audience(
    channel_id: UUID, segment_tags: list[str], scheduled_at: datetime | None
) -> dict[str, object]:
    channel = editing.get_campaign_channel(get_current_member().workspace_id, channel_id)
    audience = estimate_audience(channel, segment_tags, scheduled_at)
    return {**vars(audience), "default_daily_limit": editing.get_default_daily_limit(channel)}


@blueprint.get("/campaigns/<uuid:campaign_id>")
@require_owner
@blueprint.response(200, schemas.CampaignSchema)
def get_campaign(campaign_id: UUID) -> CampaignReport:
    return build_report(get_own_campaign(campaign_id))


@blueprint.patch("/campaigns/<uuid:campaign_id>")
@require_owner
@blueprint.arguments(schemas.CampaignUpdateSchema)
@blueprint.response(200, schemas.CampaignSchema)
def update_campaign(values: dict[str, Any], campaign_id: UUID) -> CampaignReport:
    campaign = get_own_campaign(campaign_id)
    return build_report(editing.update_campaign(get_current_member(), campaign, values))


@blueprint.delete("/campaigns/<uuid:campaign_id>")
@require_owner
@blueprint.response(204)
def delete_campaign(campaign_id: UUID) -> None:
    editing.delete_campaign(get_own_campaign(campaign_id))


@blueprint.post("/campaigns/<uuid:campaign_id>/duplicate")
@require_owner
@blueprint.response(201, schemas.CampaignSchema)
def duplicate_campaign(campaign_id: UUID) -> CampaignReport:
    return build_report(editing.duplicate_campaign(get_own_campaign(campaign_id)))


@blueprint.post("/campaigns/<uuid:campaign_id>/launch")
@require_owner
@blueprint.response(200, schemas.CampaignSchema)
def launch_campaign(campaign_id: UUID) -> CampaignReport:
    return change_status(campaign_id, lifecycle.launch_campaign)


@blueprint.post("/campaigns/<uuid:campaign_id>/unschedule")
@require_owner
@blueprint.response(200, schemas.CampaignSchema)
def unschedule_campaign(campaign_id: UUID) -> CampaignReport:
    return change_status(campaign_id, lifecycle.unschedule_campaign)


@blueprint.post("/campaigns/<uuid:campaign_id>/pause")
@require_owner
@blueprint.response(200, schemas.CampaignSchema)
def pause_campaign(campaign_id: UUID) -> CampaignReport:
    return change_status(campaign_id, lifecycle.pause_campaign)


@blueprint.post("/campaigns/<uuid:campaign_id>/resume")
@require_owner
@blueprint.response(200, schemas.CampaignSchema)
def resume_campaign(campaign_id: UUID) -> CampaignReport:
    return change_status(campaign_id, lifecycle.resume_campaign)


@blueprint.post("/campaigns/<uuid:campaign_id>/cancel")
@require_owner
@blueprint.response(200, schemas.CampaignSchema)
def cancel_campaign(campaign_id: UUID) -> CampaignReport:
    return change_status(campaign_id, lifecycle.cancel_campaign)


@blueprint.post("/campaigns/<uuid:campaign_id>/trials")
@require_owner
@blueprint.arguments(schemas.CampaignTrialRequestSchema)
@blueprint.response(201, schemas.CampaignTrialSchema)
def send_campaign_trial(address: dict[str, Any], campaign_id: UUID) -> Message:
    return send_trial(get_current_member(), get_own_campaign(campaign_id), **address)


@blueprint.get("/campaigns/<uuid:campaign_id>/recipients")
@require_owner
@blueprint.arguments(schemas.RecipientQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.CampaignRecipientPageSchema)
def list_campaign_recipients(
    campaign_id: UUID, metric: Metric, cursor: str | None, limit: int
) -> Page[RowMapping]:
    return metrics.list_recipients(get_own_campaign(campaign_id), metric, cursor, limit)


@blueprint.get("/campaigns/<uuid:campaign_id>/sales")
@require_owner
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.CampaignSalePageSchema)
def list_campaign_sales(campaign_id: UUID, cursor: str | None, limit: int) -> dict[str, object]:
    return metrics.summarize_sales(get_own_campaign(campaign_id), cursor, limit)
