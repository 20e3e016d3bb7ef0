"""Counts what the assistant did in the last seven days."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, select

from alaorden.accounts.models import Workspace
from alaorden.assistant.models import ActivityKind, AssistantActivity
from alaorden.clock import get_now
from alaorden.database import db

REPORTED_DAY_COUNT = 7
ACTIVITY_RETENTION = timedelta(days=30)


@dataclass(frozen=True)
class ActivityCounts:
    replies: int
    handoffs: int
    bookings: int
    orders: int


@dataclass(frozen=True)
class DailyActivity(ActivityCounts):
    date: date


@dataclass(frozen=True)
class ActivitySummary(ActivityCounts):
    days: list[DailyActivity]


def record_activity(workspace_id: UUID, kind: ActivityKind) -> None:
    db.session.add(AssistantActivity(workspace_id=workspace_id, kind=kind))


def summarize_activity(workspace: Workspace) -> ActivitySummary:
    """Count by local day, from six days ago to today."""
    zone = ZoneInfo(workspace.timezone)
    first_day = get_now().astimezone(zone).date() - timedelta(days=REPORTED_DAY_COUNT - 1)
    local_day = func.date(func.timezone(workspace.timezone, AssistantActivity.created_at))
    rows = db.session.execute(
        select(local_day.label("day"), AssistantActivity.kind, func.count())
        .where(
            AssistantActivity.workspace_id == workspace.id,
            AssistantActivity.created_at >= datetime.combine(first_day, time.min, zone),
        )
        .group_by("day", AssistantActivity.kind)
    )
    counts = {(day, kind): count for day, kind, count in rows}
    days = [
        DailyActivity(
            date=day,
            replies=counts.get((day, ActivityKind.REPLY), 0),
            handoffs=counts.get((day, ActivityKind.HANDOFF), 0),
            bookings=counts.get((day, ActivityKind.BOOKING), 0),
            orders=counts.get((day, ActivityKind.ORDER), 0),
        )
        for day in (first_day + timedelta(days=offset) for offset in range(REPORTED_DAY_COUNT))
    ]
    return ActivitySummary(
        replies=sum(day.replies for day in days),
        handoffs=sum(day.handoffs for day in days),
        bookings=sum(day.bookings for day in days),
        orders=sum(day.orders for day in days),
        days=days,
    )


def delete_old_activity() -> None:
    cutoff = get_now() - ACTIVITY_RETENTION
    db.session.execute(delete(AssistantActivity).where(AssistantActivity.created_at < cutoff))
