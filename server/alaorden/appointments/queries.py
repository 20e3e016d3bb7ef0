from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select

from alaorden.accounts.models import Member
from alaorden.accounts.visibility import can_see_assigned
from alaorden.api.errors import NotFoundError
from alaorden.appointments.google.models import BusyTime
from alaorden.appointments.models import MAX_DURATION_MIN, Appointment, AppointmentStatus
from alaorden.clock import get_now
from alaorden.company.opening_hours import get_holiday_name
from alaorden.database import db, get_in_workspace
from alaorden.intervals import Interval


@dataclass(frozen=True)
class Holiday:
    day: date
    name: str


@dataclass(frozen=True)
class Agenda:
    appointments: Sequence[Appointment]
    # An appointment here is hidden from the viewer, who is sent only its member and times.
    busy_times: Sequence[BusyTime | Appointment]
    holidays: list[Holiday]


def select_scheduled_appointments(workspace_id: UUID) -> Select[Appointment]:
    return select(Appointment).where(
        Appointment.workspace_id == workspace_id, Appointment.status == AppointmentStatus.SCHEDULED
    )


def get_visible_appointment(member: Member, appointment_id: UUID) -> Appointment:
    appointment = get_in_workspace(Appointment, member.workspace_id, appointment_id)
    if not can_see_assigned(member, appointment.member_id):
        raise NotFoundError("Appointment", appointment_id)
    return appointment


def list_upcoming_appointments(workspace_id: UUID, contact_id: UUID) -> Sequence[Appointment]:
    """Return the contact's appointments that have not started, soonest first."""
    return db.session.scalars(
        select_scheduled_appointments(workspace_id)
        .where(Appointment.contact_id == contact_id, Appointment.start > get_now())
        .order_by(Appointment.start)
    ).all()


def fetch_agenda(viewer: Member, interval: Interval, member_id: UUID | None) -> Agenda:
    """Return everything that overlaps `interval`, for one member or for the whole team."""
    appointments = []
    busy_times: list[BusyTime | Appointment] = [
        *_fetch_busy_times(viewer.workspace_id, interval, member_id)
    ]
    for appointment in _fetch_appointments(viewer.workspace_id, interval, member_id):
        if can_see_assigned(viewer, appointment.member_id):
            appointments.append(appointment)
        else:
            busy_times.append(appointment)
    holidays = _list_holidays(interval, ZoneInfo(viewer.workspace.timezone))
    return Agenda(appointments, busy_times, holidays)


def _fetch_appointments(
    workspace_id: UUID, interval: Interval, member_id: UUID | None
) -> Sequence[Appointment]:
    statement = select_scheduled_appointments(workspace_id).where(
        # The lower bound on `start` follows from the one on `end`, and bounds the index scan.
        Appointment.start > interval.start - timedelta(minutes=MAX_DURATION_MIN),
        Appointment.start < interval.end,
        Appointment.end > interval.start,
    )
    if member_id:
        statement = statement.where(Appointment.member_id == member_id)
    return db.session.scalars(statement.order_by(Appointment.start, Appointment.id)).all()


def _fetch_busy_times(
    workspace_id: UUID, interval: Interval, member_id: UUID | None
) -> Sequence[BusyTime]:
    statement = select(BusyTime).where(
        BusyTime.workspace_id == workspace_id,
        BusyTime.start < interval.end,
        BusyTime.end > interval.start,
    )
    if member_id:
        statement = statement.where(BusyTime.member_id == member_id)
    return db.session.scalars(statement.order_by(BusyTime.start, BusyTime.id)).all()


def _list_holidays(interval: Interval, timezone: ZoneInfo) -> list[Holiday]:
    first_day = interval.start.astimezone(timezone).date()
    last_day = (interval.end - timedelta.resolution).astimezone(timezone).date()
    days = (first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1))
    return [Holiday(day, name) for day in days if (name := get_holiday_name(day))]
