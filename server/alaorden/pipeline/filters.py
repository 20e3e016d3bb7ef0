from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement

from alaorden.pipeline.models import Deal, ForecastChange


@dataclass(frozen=True)
class DealFilters:
    """Selects deals by owner and by an inclusive range of expected close dates."""

    owner_id: UUID | None = None
    close_from: date | None = None
    close_to: date | None = None

    def build_conditions(self, model: type[Deal | ForecastChange]) -> list[ColumnElement[bool]]:
        conditions = []
        if self.owner_id:
            conditions.append(model.owner_id == self.owner_id)
        if self.close_from:
            conditions.append(model.expected_close >= self.close_from)
        if self.close_to:
            conditions.append(model.expected_close <= self.close_to)
        return conditions
