"""A campaign's results, counted from its recipients so that a repeated receipt adds nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, Select, func, select
from sqlalchemy.orm import joinedload, selectinload

from alaorden.api.paging import Page, paginate_entities, paginate_rows
from alaorden.campaigns.models import (
    SENT_STATES,
    UNSENT_STATES,
    Campaign,
    CampaignRecipient,
    RecipientState,
)
from alaorden.contacts.models import Contact
from alaorden.conversations.models import Message
from alaorden.database import db
from alaorden.pipeline.models import Deal, StageKind
from alaorden.pipeline.queries import select_deals

ATTRIBUTION_WINDOW = timedelta(days=30)


class Metric(StrEnum):
    PENDING = auto()
    SENT = auto()
    DELIVERED = auto()
    REPLIED = auto()
    FAILED = auto()
    EXCLUDED = auto()


METRIC_FILTERS: dict[Metric, ColumnElement[bool]] = {
    Metric.PENDING: CampaignRecipient.state.in_(UNSENT_STATES),
    Metric.SENT: CampaignRecipient.state.in_(SENT_STATES),
    Metric.DELIVERED: CampaignRecipient.state == RecipientState.DELIVERED,
    Metric.REPLIED: CampaignRecipient.replied_at.is_not(None),
    Metric.FAILED: CampaignRecipient.state == RecipientState.FAILED,
    Metric.EXCLUDED: CampaignRecipient.state == RecipientState.EXCLUDED,
}


@dataclass(frozen=True)
class CampaignReport:
    """Reads as the campaign itself, with its `counts` added."""

    campaign: Campaign
    counts: dict[str, int]

    def __getattr__(self, name: str) -> object:
        return getattr(self.campaign, name)


def build_reports(campaigns: Sequence[Campaign]) -> list[CampaignReport]:
    columns = [func.count().filter(condition) for condition in METRIC_FILTERS.values()]
    rows = db.session.execute(
        select(CampaignRecipient.campaign_id, *columns)
        .where(CampaignRecipient.campaign_id.in_([campaign.id for campaign in campaigns]))
        .group_by(CampaignRecipient.campaign_id)
    )
    counts: dict[UUID, dict[str, int]] = {
        campaign_id: dict(zip(METRIC_FILTERS, values, strict=True)) for campaign_id, *values in rows
    }
    no_counts: dict[str, int] = dict.fromkeys(Metric, 0)
    return [CampaignReport(campaign, counts.get(campaign.id, no_counts)) for campaign in campaigns]


def build_report(campaign: Campaign) -> CampaignReport:
    return build_reports([campaign])[0]


def list_reports(workspace_id: UUID, cursor: str | None, limit: int) -> Page[CampaignReport]:
    statement = (
        select(Campaign)
        .filter_by(workspace_id=workspace_id)
        .options(joinedload(Campaign.channel), selectinload(Campaign.attachment))
    )
    sort_key = (Campaign.created_at, Campaign.id)
    page = paginate_entities(statement, sort_key, cursor, limit, descending=True)
    return Page(build_reports(page.items), page.next_cursor)


def list_recipients(
    campaign: Campaign, metric: Metric, cursor: str | None, limit: int
) -> Page[RowMapping]:
    statement = (
        select(
            CampaignRecipient.__table__,
            Contact.name,
            Contact.phone,
            Contact.email,
            Message.conversation_id,
        )
        .outerjoin(Contact, Contact.id == CampaignRecipient.contact_id)
        .outerjoin(Message, Message.id == CampaignRecipient.message_id)
        .where(CampaignRecipient.campaign_id == campaign.id, METRIC_FILTERS[metric])
    )
    sort_key = (func.coalesce(Contact.sort_name, "~"), CampaignRecipient.id)
    return paginate_rows(statement, sort_key, cursor, limit)


def select_won_deals(campaign: Campaign) -> Select[Deal]:
    """Select the deals that were won within 30 days after their contact replied."""
    return (
        select_deals(campaign.workspace_id, StageKind.WON)
        .join(CampaignRecipient, CampaignRecipient.contact_id == Deal.contact_id)
        .where(
            CampaignRecipient.campaign_id == campaign.id,
            Deal.stage_entered_at.between(
                CampaignRecipient.replied_at, CampaignRecipient.replied_at + ATTRIBUTION_WINDOW
            ),
        )
    )


def summarize_sales(campaign: Campaign, cursor: str | None, limit: int) -> dict[str, object]:
    """Return a page of the won deals, with the count and amount of all of them."""
    deals = select_won_deals(campaign)
    totals = deals.with_only_columns(func.count(), func.coalesce(func.sum(Deal.amount_cop), 0))
    deal_count, amount_cop = db.session.execute(totals).one()
    rows = deals.join(Contact, Contact.id == Deal.contact_id).with_only_columns(
        Deal.id, Deal.title, Deal.amount_cop, Contact.name.label("contact_name")
    )
    page = paginate_rows(rows, (Deal.stage_entered_at, Deal.id), cursor, limit, descending=True)
    return {**vars(page), "deal_count": deal_count, "amount_cop": amount_cop}
