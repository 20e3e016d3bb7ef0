"""Changes a workspace's settings and its company profile."""

from typing import Any

from alaorden.accounts.models import Workspace
from alaorden.accounts.visibility import publish_visibility_change
from alaorden.company.models import CompanyProfile
from alaorden.company.queries import get_company_profile
from alaorden.database import apply_changes, lock_row
from alaorden.realtime.events import publish_change


def update_workspace(workspace: Workspace, changes: dict[str, Any]) -> Workspace:
    """`profile_step` never decreases, so revisiting a step does not reopen the wizard."""
    lock_row(workspace)
    profile_step = max(workspace.profile_step, changes.get("profile_step", 0))
    apply_changes(workspace, changes | {"profile_step": profile_step})
    publish_change(workspace.id, "account")
    if "restrict_agents" in changes:
        publish_visibility_change(workspace.id)
    return workspace


def update_company_profile(
    workspace: Workspace, name: str | None = None, **changes: Any
) -> CompanyProfile:
    if name is not None:
        update_workspace(workspace, {"name": name})
    profile = get_company_profile(workspace.id)
    apply_changes(profile, changes)
    publish_change(workspace.id, "company")
    return profile
