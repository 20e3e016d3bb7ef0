"""Adds, edits, reorders and removes branches."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from alaorden.api.errors import ConflictError, FieldError
from alaorden.company.models import Branch, OpeningHours
from alaorden.company.opening_hours import find_overlapping_weekday
from alaorden.company.queries import list_branches
from alaorden.database import apply_changes, db, get_in_workspace, insert_row, lock_key
from alaorden.realtime.events import publish_change
from alaorden.text import fold_text

MAX_BRANCH_COUNT = 50


def create_branch(workspace_id: UUID, name: str, **values: Any) -> Branch:
    branches = _lock_branches(workspace_id)
    if len(branches) >= MAX_BRANCH_COUNT:
        raise ConflictError("too_many_branches", f"The limit is {MAX_BRANCH_COUNT} branches")
    _check_name_is_unused(name, branches)
    branch = insert_row(Branch(workspace_id=workspace_id, name=name, order=len(branches)))
    return _apply_branch_changes(branch, values)


def update_branch(workspace_id: UUID, branch_id: UUID, changes: dict[str, Any]) -> Branch:
    """`hours`, when present, replaces the whole week."""
    branches = _lock_branches(workspace_id)
    branch = get_in_workspace(Branch, workspace_id, branch_id)
    if "name" in changes:
        _check_name_is_unused(changes["name"], [item for item in branches if item is not branch])
    return _apply_branch_changes(branch, changes)


def delete_branch(workspace_id: UUID, branch_id: UUID) -> None:
    branches = _lock_branches(workspace_id)
    branch = get_in_workspace(Branch, workspace_id, branch_id)
    db.session.delete(branch)
    _renumber_branches(workspace_id, [item for item in branches if item is not branch])


def reorder_branches(workspace_id: UUID, branch_ids: Sequence[UUID]) -> list[Branch]:
    current_ids = [branch.id for branch in _lock_branches(workspace_id)]
    branches = [get_in_workspace(Branch, workspace_id, branch_id) for branch_id in branch_ids]
    if sorted(branch_ids) != sorted(current_ids):
        raise ConflictError("branches_changed", "branchIds must list each branch exactly once")
    _renumber_branches(workspace_id, branches)
    return branches


def _lock_branches(workspace_id: UUID) -> list[Branch]:
    lock_key(f"branches:{workspace_id}")
    return list_branches(workspace_id)


def _check_name_is_unused(name: str, other_branches: Sequence[Branch]) -> None:
    """Customers and the assistant choose a branch by its name."""
    if any(fold_text(branch.name) == fold_text(name) for branch in other_branches):
        raise FieldError("name", "branch_name_taken", "Another branch has this name")


def _build_hours(items: Sequence[dict[str, Any]]) -> list[OpeningHours]:
    hours = [OpeningHours(**item) for item in items]
    weekday = find_overlapping_weekday(hours)
    if weekday is not None:
        raise FieldError("hours", f"hours_overlap:{weekday}", f"Weekday {weekday} has an overlap")
    return sorted(hours, key=lambda item: (item.weekday, item.opens))


def _apply_branch_changes(branch: Branch, changes: dict[str, Any]) -> Branch:
    if "hours" in changes:
        changes = changes | {"hours": _build_hours(changes["hours"])}
    apply_changes(branch, changes)
    publish_change(branch.workspace_id, "branches", branch.id)
    return branch


def _renumber_branches(workspace_id: UUID, branches: Sequence[Branch]) -> None:
    for index, branch in enumerate(branches):
        branch.order = index
    db.session.flush()
    publish_change(workspace_id, "branches")
