from typing import Any
from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member, require_owner
from alaorden.accounts.models import Workspace
from alaorden.accounts.schemas import WorkspaceSchema
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.company import branches, profile, queries
from alaorden.company.models import Branch, CompanyProfile
from alaorden.company.schemas import (
    BranchCreateSchema,
    BranchOrderSchema,
    BranchPageSchema,
    BranchSchema,
    BranchUpdateSchema,
    CompanyProfileSchema,
    CompanyProfileUpdateSchema,
    WorkspaceUpdateSchema,
)

blueprint = Blueprint("company", __name__)


@blueprint.patch("/workspaces/current")
@require_owner
@blueprint.arguments(WorkspaceUpdateSchema)
@blueprint.response(200, WorkspaceSchema)
def update_workspace(changes: dict[str, Any]) -> Workspace:
    return profile.update_workspace(get_current_member().workspace, changes)


@blueprint.get("/workspaces/current/profile")
@require_member
@blueprint.response(200, CompanyProfileSchema)
def get_company_profile() -> CompanyProfile:
    return queries.get_company_profile(get_current_member().workspace_id)


@blueprint.patch("/workspaces/current/profile")
@require_owner
@blueprint.arguments(CompanyProfileUpdateSchema)
@blueprint.response(200, CompanyProfileSchema)
def update_company_profile(changes: dict[str, Any]) -> CompanyProfile:
    return profile.update_company_profile(get_current_member().workspace, **changes)


@blueprint.get("/branches")
@require_member
@blueprint.response(200, BranchPageSchema)
def list_branches() -> Page[Branch]:
    return Page(queries.list_branches(get_current_member().workspace_id))


@blueprint.post("/branches")
@require_owner
@blueprint.arguments(BranchCreateSchema)
@blueprint.response(201, BranchSchema)
def create_branch(values: dict[str, Any]) -> Branch:
    return branches.create_branch(get_current_member().workspace_id, **values)


@blueprint.put("/branches/order")
@require_owner
@blueprint.arguments(BranchOrderSchema, as_kwargs=True)
@blueprint.response(200, BranchPageSchema)
def reorder_branches(branch_ids: list[UUID]) -> Page[Branch]:
    return Page(branches.reorder_branches(get_current_member().workspace_id, branch_ids))


@blueprint.patch("/branches/<uuid:branch_id>")
@require_owner
@blueprint.arguments(BranchUpdateSchema)
@blueprint.response(200, BranchSchema)
def update_branch(changes: dict[str, Any], branch_id: UUID) -> Branch:
    return branches.update_branch(get_current_member().workspace_id, branch_id, changes)


@blueprint.delete("/branches/<uuid:branch_id>")
@require_owner
@blueprint.response(204)
def delete_branch(branch_id: UUID) -> None:
    branches.delete_branch(get_current_member().workspace_id, branch_id)
