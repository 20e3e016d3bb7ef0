from typing import Any
from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page, paginate_entities
from alaorden.pipeline import deals
from alaorden.pipeline.filters import DealFilters
from alaorden.pipeline.forecast import Forecast, compute_forecast
from alaorden.pipeline.models import Deal, StageKind
from alaorden.pipeline.queries import build_search_condition, get_visible_deal, select_deals
from alaorden.pipeline.schemas import (
    DealCreateSchema,
    DealDetailSchema,
    DealFiltersSchema,
    DealPageSchema,
    DealQuerySchema,
    DealUpdateSchema,
    ForecastSchema,
)

blueprint = Blueprint("deals", __name__)


@blueprint.get("/deals")
@require_member
@blueprint.arguments(DealQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DealPageSchema)
def list_deals(
    cursor: str | None,
    limit: int,
    stage_id: UUID | None = None,
    contact_id: UUID | None = None,
    kind: StageKind | None = None,
    q: str = "",
    **filters: Any,
) -> Page[Deal]:
    """List deals, starting with the one that changed stage last."""
    member = get_current_member()
    statement = select_deals(member.workspace_id, kind).where(
        *DealFilters(member, **filters).build_conditions(Deal)
    )
    if stage_id:
        statement = statement.where(Deal.stage_id == stage_id)
    if contact_id:
        statement = statement.where(Deal.contact_id == contact_id)
    if q:
        statement = statement.where(build_search_condition(q))
    sort_key = [Deal.stage_entered_at, Deal.id]
    return paginate_entities(statement, sort_key, cursor, limit, descending=True)


@blueprint.get("/deals/forecast")
@require_member
@blueprint.arguments(DealFiltersSchema, location="query")
@blueprint.response(200, ForecastSchema)
def get_forecast(filters: dict[str, Any]) -> Forecast:
    return compute_forecast(DealFilters(get_current_member(), **filters))


@blueprint.post("/deals")
@require_member
@blueprint.arguments(DealCreateSchema)
@blueprint.response(201, DealDetailSchema)
def create_deal(values: dict[str, Any]) -> Deal:
    member = get_current_member()
    values.setdefault("owner_id", member.id)
    return deals.create_deal(member.workspace, author=member, **values)


@blueprint.get("/deals/<uuid:deal_id>")
@require_member
@blueprint.response(200, DealDetailSchema)
def get_deal(deal_id: UUID) -> Deal:
    return get_visible_deal(get_current_member(), deal_id)


@blueprint.patch("/deals/<uuid:deal_id>")
@require_member
@blueprint.arguments(DealUpdateSchema)
@blueprint.response(200, DealDetailSchema)
def update_deal(changes: dict[str, Any], deal_id: UUID) -> Deal:
    return deals.update_deal(get_current_member(), deal_id, changes)


@blueprint.delete("/deals/<uuid:deal_id>")
@require_member
@blueprint.response(204)
def delete_deal(deal_id: UUID) -> None:
    member = get_current_member()
    deal = get_visible_deal(member, deal_id)
    deals.delete_deals(member.workspace, Deal.id == deal.id)
