from uuid import UUID

from sqlalchemy import ColumnElement, Select, literal_column, select

from alaorden.accounts.models import Member
from alaorden.accounts.visibility import can_see_assigned
from alaorden.api.errors import NotFoundError
from alaorden.database import db, get_in_workspace
from alaorden.pipeline.models import Deal, Stage, StageKind
from alaorden.text import build_fold_sql, fold_text


def list_stages(workspace_id: UUID) -> list[Stage]:
    return list(
        db.session.scalars(
            select(Stage)
            .where(Stage.workspace_id == workspace_id)
            .order_by(Stage.order)
            .execution_options(populate_existing=True)
        )
    )


def select_deals(workspace_id: UUID, kind: StageKind | None = None) -> Select[Deal]:
    """Select a workspace's deals. A won deal was won at its `stage_entered_at`."""
    statement = select(Deal).where(Deal.workspace_id == workspace_id)
    return statement.where(Deal.stage.has(Stage.kind == kind)) if kind else statement


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match deals whose title contains `query`, ignoring accents and case."""
    folded_title = literal_column(build_fold_sql("deals.title"), Deal.title.type)
    return folded_title.contains(fold_text(query), autoescape=True)


def get_visible_deal(member: Member, deal_id: UUID) -> Deal:
    deal = get_in_workspace(Deal, member.workspace_id, deal_id)
    if not can_see_assigned(member, deal.owner_id):
        raise NotFoundError("Deal", deal_id)
    return deal
