"""Writes to deals. Each one records its effect on the forecast and notifies the team."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, literal, select, update

from alaorden.accounts.members import get_active_member
from alaorden.accounts.models import Member, Workspace
from alaorden.clock import get_now
from alaorden.contacts.models import Contact
from alaorden.database import apply_changes, db, generate_id, get_in_workspace
from alaorden.pipeline.forecast import track_forecast
from alaorden.pipeline.locking import lock_pipeline
from alaorden.pipeline.models import Deal, Stage, StageChange, StageKind
from alaorden.pipeline.queries import get_visible_deal, list_stages
from alaorden.realtime.events import publish_change

MAX_TITLE_LENGTH = 120
MAX_AMOUNT_COP = 999_999_999_999


def create_deal(
    workspace: Workspace,
    *,
    contact_id: UUID,
    title: str,
    amount_cop: int,
    owner_id: UUID,
    author: Member | None,
    stage_id: UUID | None = None,
    expected_close: date | None = None,
    notes: str = "",
) -> Deal:
    """Create a deal, by default in the first stage. `author` is None for the assistant."""
    lock_pipeline(workspace.id)
    if stage_id is None:
        stage = list_stages(workspace.id)[0]
    else:
        stage = get_in_workspace(Stage, workspace.id, stage_id)
    deal = Deal(
        id=generate_id(),
        workspace_id=workspace.id,
        contact_id=get_in_workspace(Contact, workspace.id, contact_id).id,
        owner_id=get_active_member(workspace.id, owner_id).id,
        stage_id=stage.id,
        title=title,
        amount_cop=amount_cop,
        expected_close=expected_close,
        notes=notes,
    )
    with track_forecast(workspace, Deal.id == deal.id):
        db.session.add(deal)
    _record_stage_entry(Deal.id == deal.id, stage, author)
    publish_change(workspace.id, "deals", deal.id)
    return deal


def update_deal(author: Member, deal_id: UUID, changes: dict[str, Any]) -> Deal:
    workspace = author.workspace
    lock_pipeline(workspace.id)
    deal = get_visible_deal(author, deal_id)
    stage = get_in_workspace(Stage, workspace.id, changes.get("stage_id", deal.stage_id))
    if "contact_id" in changes:
        get_in_workspace(Contact, workspace.id, changes["contact_id"])
    # A closed deal may keep an owner who was removed.
    if changes.get("owner_id", deal.owner_id) != deal.owner_id:
        get_active_member(workspace.id, changes["owner_id"])

    with track_forecast(workspace, Deal.id == deal.id):
        if stage.id != deal.stage_id:
            move_deals(Deal.id == deal.id, stage, author)
        apply_changes(deal, changes)
    db.session.expire(deal)
    publish_change(workspace.id, "deals", deal.id)
    return deal


def move_deals(condition: ColumnElement[bool], stage: Stage, author: Member) -> None:
    """Move the matching deals to `stage`. The caller holds the lock and tracks the forecast."""
    _record_stage_entry(condition, stage, author)
    db.session.execute(
        update(Deal).where(condition).values(stage_id=stage.id, stage_entered_at=get_now())
    )


def delete_deals(workspace: Workspace, condition: ColumnElement[bool]) -> None:
    lock_pipeline(workspace.id)
    with track_forecast(workspace, condition):
        db.session.execute(delete(Deal).where(Deal.workspace_id == workspace.id, condition))
    publish_change(workspace.id, "deals")


def reassign_open_deals(member: Member, successor: Member) -> None:
    lock_pipeline(member.workspace_id)
    with track_forecast(member.workspace, Deal.owner_id.in_([member.id, successor.id])):
        db.session.execute(
            update(Deal)
            .where(Deal.owner_id == member.id, Deal.stage.has(Stage.kind == StageKind.OPEN))
            .values(owner_id=successor.id)
        )
    publish_change(member.workspace_id, "deals")


def _record_stage_entry(
    condition: ColumnElement[bool], stage: Stage, author: Member | None
) -> None:
    entries = select(
        Deal.id,
        literal(stage.name),
        literal(stage.kind.value),
        literal(author.id if author else None, StageChange.member_id.type),
        literal(get_now()),
    ).where(condition)
    columns = ["deal_id", "stage_name", "stage_kind", "member_id", "created_at"]
    db.session.execute(insert(StageChange).from_select(columns, entries))
