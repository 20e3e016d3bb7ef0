"""The forecast: every deal's amount weighted by its stage's probability.

Sums are exact, in hundredths of a peso, and are rounded once. A won stage's probability is
always 100 and a lost stage's is 0.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, insert, literal, select

from alaorden.accounts.models import Workspace
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.pipeline.filters import DealFilters
from alaorden.pipeline.models import Deal, ForecastChange, Stage, StageKind

TREND_DAY_COUNT = 30


@dataclass(frozen=True)
class StageTotal:
    stage_id: UUID
    kind: StageKind
    probability: int
    deal_count: int
    total_cop: int


@dataclass(frozen=True)
class TrendPoint:
    day: date
    forecast_cop: int


@dataclass(frozen=True)
class Forecast:
    forecast_cop: int
    won_cop: int
    open_cop: int
    stage_totals: list[StageTotal]
    trend: list[TrendPoint]


def compute_forecast(filters: DealFilters) -> Forecast:
    totals = _fetch_stage_totals(filters)
    hundredths = sum(total.total_cop * total.probability for total in totals)
    forecast_cop = _round_to_pesos(hundredths)
    won_cop = sum(total.total_cop for total in totals if total.kind is StageKind.WON)
    return Forecast(
        forecast_cop=forecast_cop,
        won_cop=won_cop,
        open_cop=forecast_cop - won_cop,
        stage_totals=totals,
        trend=_compute_trend(filters, hundredths),
    )


@contextmanager
def track_forecast(workspace: Workspace, deal_condition: ColumnElement[bool]) -> Iterator[None]:
    """Record how the block changes the forecast of the deals that match `deal_condition`.

    The caller holds the pipeline lock. The condition must match the same deals before and after
    the block, apart from those that the block creates or deletes.
    """
    _record_weighted_amounts(workspace, deal_condition, sign=-1)
    yield
    db.session.flush()
    _record_weighted_amounts(workspace, deal_condition, sign=1)


def _record_weighted_amounts(
    workspace: Workspace, deal_condition: ColumnElement[bool], sign: int
) -> None:
    amounts = (
        select(
            Deal.workspace_id,
            literal(_get_today(workspace)),
            Deal.owner_id,
            Deal.expected_close,
            sign * func.sum(Deal.amount_cop * Stage.probability),
        )
        .join(Deal.stage)
        .where(Deal.workspace_id == workspace.id, deal_condition)
        .group_by(Deal.workspace_id, Deal.owner_id, Deal.expected_close)
    )
    columns = ["workspace_id", "day", "owner_id", "expected_close", "amount_hundredths"]
    db.session.execute(insert(ForecastChange).from_select(columns, amounts))


def _fetch_stage_totals(filters: DealFilters) -> list[StageTotal]:
    # Grouping first joins one row per stage instead of one per deal.
    totals = (
        select(
            Deal.stage_id,
            func.count().label("deal_count"),
            func.sum(Deal.amount_cop).label("total_cop"),
        )
        .where(*filters.build_conditions(Deal))
        .group_by(Deal.stage_id)
        .subquery()
    )
    rows = db.session.execute(
        select(Stage.id, Stage.kind, Stage.probability, totals.c.deal_count, totals.c.total_cop)
        .join(totals, totals.c.stage_id == Stage.id)
        .order_by(Stage.order)
    )
    return [
        StageTotal(stage_id, kind, probability, deal_count, int(total))
        for stage_id, kind, probability, deal_count, total in rows
    ]


def _compute_trend(filters: DealFilters, current_hundredths: int) -> list[TrendPoint]:
    """Return the forecast at the end of each recent day, by undoing the changes since then."""
    today = _get_today(filters.viewer.workspace)
    rows = db.session.execute(
        select(ForecastChange.day, func.sum(ForecastChange.amount_hundredths))
        .where(
            ForecastChange.day > today - timedelta(days=TREND_DAY_COUNT),
            *filters.build_conditions(ForecastChange),
        )
        .group_by(ForecastChange.day)
    )
    changes_by_day = {day: int(change) for day, change in rows}
    points = []
    hundredths = current_hundredths
    for days_ago in range(TREND_DAY_COUNT + 1):
        day = today - timedelta(days=days_ago)
        points.append(TrendPoint(day, _round_to_pesos(hundredths)))
        hundredths -= changes_by_day.get(day, 0)
    return points[::-1]


def _round_to_pesos(hundredths: int) -> int:
    return (hundredths + 50) // 100


def _get_today(workspace: Workspace) -> date:
    return get_now().astimezone(ZoneInfo(workspace.timezone)).date()
