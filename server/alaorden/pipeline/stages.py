"""Writes to stages. A workspace always keeps one open, one won and one lost stage."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from alaorden.accounts.models import Member, Workspace
from alaorden.api.errors import ConflictError, FieldError
from alaorden.database import apply_changes, db, get_in_workspace, insert_row
from alaorden.pipeline.deals import move_deals
from alaorden.pipeline.forecast import track_forecast
from alaorden.pipeline.locking import lock_pipeline
from alaorden.pipeline.models import FIXED_PROBABILITIES, Deal, Stage, StageKind
from alaorden.pipeline.queries import list_stages
from alaorden.realtime.events import publish_change

MAX_STAGE_COUNT = 20
DEFAULT_STAGES = [
    ("Nuevo", 10, StageKind.OPEN),
    ("Contactado", 25, StageKind.OPEN),
    ("Cotizado", 50, StageKind.OPEN),
    ("Negociación", 75, StageKind.OPEN),
    ("Ganado", 100, StageKind.WON),
    ("Perdido", 0, StageKind.LOST),
]


def create_default_stages(workspace: Workspace) -> None:
    db.session.add_all(
        Stage(workspace_id=workspace.id, name=name, order=order, probability=probability, kind=kind)
        for order, (name, probability, kind) in enumerate(DEFAULT_STAGES)
    )


def create_stage(workspace_id: UUID, name: str, probability: int, kind: StageKind) -> Stage:
    """Add a stage after the others of its kind."""
    lock_pipeline(workspace_id)
    stages = list_stages(workspace_id)
    if len(stages) >= MAX_STAGE_COUNT:
        raise ConflictError("too_many_stages", f"A workspace has at most {MAX_STAGE_COUNT} stages")
    _check_probability(kind, probability)
    stage = insert_row(
        Stage(workspace_id=workspace_id, name=name, order=0, probability=probability, kind=kind)
    )
    _save_order(workspace_id, [*stages, stage])
    return stage


def update_stage(workspace: Workspace, stage_id: UUID, changes: dict[str, Any]) -> Stage:
    lock_pipeline(workspace.id)
    stage = get_in_workspace(Stage, workspace.id, stage_id)
    _check_probability(stage.kind, changes.get("probability", stage.probability))
    with track_forecast(workspace, Deal.stage_id == stage.id):
        apply_changes(stage, changes)
    publish_change(workspace.id, "stages")
    publish_change(workspace.id, "deals")
    return stage


def reorder_stages(workspace_id: UUID, stage_ids: list[UUID]) -> list[Stage]:
    lock_pipeline(workspace_id)
    stages = [get_in_workspace(Stage, workspace_id, stage_id) for stage_id in stage_ids]
    if sorted(stage_ids) != sorted(stage.id for stage in list_stages(workspace_id)):
        raise ConflictError("stages_changed", "stageIds must list each stage exactly once")
    return _save_order(workspace_id, stages)


def delete_stage(author: Member, stage_id: UUID, target_stage_id: UUID | None) -> None:
    """Delete a stage, first moving its deals to `target_stage_id` if that is given."""
    workspace = author.workspace
    lock_pipeline(workspace.id)
    stage = get_in_workspace(Stage, workspace.id, stage_id)
    other_stages = [other for other in list_stages(workspace.id) if other is not stage]
    if all(other.kind is not stage.kind for other in other_stages):
        raise ConflictError("last_stage", f"At least one {stage.kind} stage must remain")

    if target_stage_id is not None:
        target = get_in_workspace(Stage, workspace.id, target_stage_id)
        if target is stage:
            raise FieldError("moveDealsTo", "invalid", "moveDealsTo must be another stage")
        with track_forecast(workspace, Deal.stage_id.in_([stage.id, target.id])):
            move_deals(Deal.stage_id == stage.id, target, author)
        publish_change(workspace.id, "deals")
    elif db.session.scalar(select(exists().where(Deal.stage_id == stage.id))):
        raise ConflictError("stage_has_deals", f"Stage {stage.id} has deals; pass moveDealsTo")

    db.session.delete(stage)
    _save_order(workspace.id, other_stages)


def _check_probability(kind: StageKind, probability: int) -> None:
    expected = FIXED_PROBABILITIES.get(kind, probability)
    if probability != expected:
        raise FieldError("probability", "invalid", f"A {kind} stage has probability {expected}")


def _save_order(workspace_id: UUID, stages: list[Stage]) -> list[Stage]:
    """Number `stages` in the given order, with open stages before won and lost ones."""
    ordered_stages = sorted(stages, key=lambda stage: list(StageKind).index(stage.kind))
    for order, stage in enumerate(ordered_stages):
        stage.order = order
    publish_change(workspace_id, "stages")
    return ordered_stages
