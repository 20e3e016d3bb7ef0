from typing import Any
from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.pipeline import queries, stages
from alaorden.pipeline.models import Stage, StageKind
from alaorden.pipeline.schemas import (
    StageCreateSchema,
    StageDeleteQuerySchema,
    StageOrderSchema,
    StagePageSchema,
    StageSchema,
    StageUpdateSchema,
)

blueprint = Blueprint("stages", __name__)


@blueprint.get("/stages")
@require_member
@blueprint.response(200, StagePageSchema)
def list_stages() -> Page[Stage]:
    return Page(queries.list_stages(get_current_member().workspace_id))


@blueprint.post("/stages")
@require_owner
@blueprint.arguments(StageCreateSchema, as_kwargs=True)
@blueprint.response(201, StageSchema)
def create_stage(name: str, probability: int, kind: StageKind = StageKind.OPEN) -> Stage:
    return stages.create_stage(get_current_member().workspace_id, name, probability, kind)


@blueprint.put("/stages/order")
@require_owner
@blueprint.arguments(StageOrderSchema, as_kwargs=True)
@blueprint.response(200, StagePageSchema)
def reorder_stages(stage_ids: list[UUID]) -> Page[Stage]:
    return Page(stages.reorder_stages(get_current_member().workspace_id, stage_ids))


@blueprint.patch("/stages/<uuid:stage_id>")
@require_owner
@blueprint.arguments(StageUpdateSchema)
@blueprint.response(200, StageSchema)
def update_stage(changes: dict[str, Any], stage_id: UUID) -> Stage:
    return stages.update_stage(get_current_member().workspace, stage_id, changes)


@blueprint.delete("/stages/<uuid:stage_id>")
@require_owner
@blueprint.arguments(StageDeleteQuerySchema, location="query", as_kwargs=True)
@blueprint.response(204)
def delete_stage(stage_id: UUID, move_deals_to: UUID | None = None) -> None:
    stages.delete_stage(get_current_member(), stage_id, move_deals_to)
