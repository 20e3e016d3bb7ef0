from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select

from alaorden.accounts.models import Workspace
from alaorden.appointments.google.models import BusyTime
from alaorden.appointments.models import MAX_DURATION_MIN, Appointment, AppointmentStatus
from alaorden.clock import get_now
from alaorden.company.opening_hours import get_holiday_name
from alaorden.database import db
from alaorden.intervals import Interval


@dataclass(frozen=True)
class Holiday:
    day: date
    name: str


@dataclass(frozen=True)
class Agenda:
    appointments: Sequence[Appointment]
    busy_times: Sequence[BusyTime]
    holidays: list[Holiday]


def select_scheduled_appointments(workspace_id: UUID) -> Select[Appointment]:
    return select(Appointment).where(
        Appointment.workspace_id == workspace_id, Appointment.status == AppointmentStatus.SCHEDULED
    )


def list_upcoming_appointments(workspace_id: UUID, contact_id: UUID) -> Sequence[Appointment]:
    """Return the contact's appointments that have not started, soonest first."""
    return db.session.scalars(
        select_scheduled_appointments(workspace_id)
        .where(Appointment.contact_id == contact_id, Appointment.start > get_now())
        .order_by(Appointment.start)
    ).all()


def fetch_agenda(workspace: Workspace, interval: Interval, member_id: UUID | None) -> Agenda:
    """Return everything that overlaps `interval`, for one member or for the whole team."""
    appointments = select_scheduled_appointments(workspace.id).where(
        # The lower bound on `start` follows from the one on `end`, and bounds the index scan.
        Appointment.start > interval.start - timedelta(minutes=MAX_DURATION_MIN),
        Appointment.start < interval.end,
        Appointment.end > interval.start,
    )
    busy_times = select(BusyTime).where(
        BusyTime.workspace_id == workspace.id,
        BusyTime.start < interval.end,
        BusyTime.end > interval.start,
    )
    if member_id:
        appointments = appointments.where(Appointment.member_id == member_id)
        busy_times = busy_times.where(BusyTime.member_id == member_id)
    return Agenda(
        appointments=db.session.scalars(
            appointments.order_by(Appointment.start, Appointment.id)
        ).all(),
        busy_times=db.session.scalars(busy_times.order_by(BusyTime.start, BusyTime.id)).all(),
        holidays=_list_holidays(interval, ZoneInfo(workspace.timezone)),
    )


def _list_holidays(interval: Interval, timezone: ZoneInfo) -> list[Holiday]:
    first_day = interval.start.astimezone(timezone).date()
    last_day = (interval.end - timedelta.resolution).astimezone(timezone).date()
    days = (first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1))
    return [Holiday(day, name) for day in days if (name := get_holiday_name(day))]
