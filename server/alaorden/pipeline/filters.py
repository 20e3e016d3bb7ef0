from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement

from alaorden.accounts.models import Member
from alaorden.accounts.visibility import build_assignee_filter
from alaorden.pipeline.models import Deal, ForecastChange


@dataclass(frozen=True)
class DealFilters:
    """Selects the deals that `viewer` may see, by owner and by inclusive expected close dates."""

    viewer: Member
    owner_id: UUID | None = None
    close_from: date | None = None
    close_to: date | None = None

    def build_conditions(self, model: type[Deal | ForecastChange]) -> list[ColumnElement[bool]]:
        conditions = [
            model.workspace_id == self.viewer.workspace_id,
            build_assignee_filter(self.viewer, model.owner_id),
        ]
        if self.owner_id:
            conditions.append(model.owner_id == self.owner_id)
        if self.close_from:
            conditions.append(model.expected_close >= self.close_from)
        if self.close_to:
            conditions.append(model.expected_close <= self.close_to)
        return conditions
