"""Writes to appointments. Each one keeps the reminders in step and notifies the team."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from alaorden.accounts.members import get_active_member
from alaorden.accounts.models import Member
from alaorden.api.errors import ConflictError
from alaorden.appointments.hooks import schedule_changed
from alaorden.appointments.models import Appointment, AppointmentStatus, AppointmentType
from alaorden.appointments.reminders import replace_reminders
from alaorden.clock import get_now
from alaorden.company.models import Branch
from alaorden.contacts.models import Contact
from alaorden.database import apply_changes, db, get_in_workspace, insert_row, lock_key, lock_row
from alaorden.realtime.events import publish_change


def lock_calendar(workspace_id: UUID) -> None:
    """Serialise a workspace's appointment writes, so that a slot found free stays free."""
    lock_key(f"calendar:{workspace_id}")


def create_appointment(
    workspace_id: UUID,
    *,
    contact_id: UUID,
    member_id: UUID,
    type: AppointmentType,
    start: datetime,
    duration_min: int,
    remind: bool = False,
    branch_id: UUID | None = None,
    title: str = "",
    notes: str = "",
    is_booked_by_assistant: bool = False,
) -> Appointment:
    """Create an appointment, also when it overlaps another one."""
    lock_calendar(workspace_id)
    appointment = Appointment(
        workspace_id=workspace_id,
        contact_id=get_in_workspace(Contact, workspace_id, contact_id).id,
        member_id=get_active_member(workspace_id, member_id).id,
        branch_id=get_in_workspace(Branch, workspace_id, branch_id).id if branch_id else None,
        type=type,
        title=title,
        notes=notes,
        start=start,
        end=start + timedelta(minutes=duration_min),
        remind=remind,
        is_booked_by_assistant=is_booked_by_assistant,
    )
    replace_reminders(insert_row(appointment))
    _publish_appointment(appointment)
    return appointment


def update_appointment(appointment: Appointment, changes: dict[str, Any]) -> Appointment:
    """Apply the fields of a PATCH body. Only a new start, contact or `remind` resets reminders."""
    _lock_appointment(appointment)
    if appointment.status is AppointmentStatus.CANCELLED:
        raise ConflictError("appointment_cancelled", f"Appointment {appointment.id} is cancelled")
    changes = {
        name: value for name, value in changes.items() if value != getattr(appointment, name)
    }
    if not changes:
        return appointment
    _check_references(appointment.workspace_id, changes)

    previous_member_id = appointment.member_id
    duration = timedelta(minutes=changes.pop("duration_min", appointment.duration_min))
    end = changes.get("start", appointment.start) + duration
    apply_changes(appointment, changes | {"end": end, "revision": appointment.revision + 1})
    db.session.expire(appointment, ["contact", "member", "branch"])
    if changes.keys() & {"start", "contact_id", "remind"}:
        replace_reminders(appointment)
    if previous_member_id != appointment.member_id:
        appointment.google_event_id = None
        schedule_changed.emit(previous_member_id)
    _publish_appointment(appointment)
    return appointment


def cancel_appointment(appointment: Appointment) -> Appointment:
    """Cancel the appointment and remove its reminders. Repeating it changes nothing."""
    _lock_appointment(appointment)
    if appointment.status is AppointmentStatus.SCHEDULED:
        appointment.status = AppointmentStatus.CANCELLED
        replace_reminders(appointment)
        _publish_appointment(appointment)
    return appointment


def reassign_future_appointments(member: Member, successor: Member) -> None:
    lock_calendar(member.workspace_id)
    appointments = db.session.scalars(
        select(Appointment).where(
            Appointment.member_id == member.id,
            Appointment.end > get_now(),
            Appointment.status == AppointmentStatus.SCHEDULED,
        )
    ).all()
    for appointment in appointments:
        appointment.member_id = successor.id
        appointment.google_event_id = None
        appointment.revision += 1
    schedule_changed.emit(member.id)
    schedule_changed.emit(successor.id)
    publish_change(member.workspace_id, "appointments")


def _lock_appointment(appointment: Appointment) -> None:
    lock_calendar(appointment.workspace_id)
    lock_row(appointment)


def _check_references(workspace_id: UUID, changes: dict[str, Any]) -> None:
    if "contact_id" in changes:
        get_in_workspace(Contact, workspace_id, changes["contact_id"])
    if "member_id" in changes:
        get_active_member(workspace_id, changes["member_id"])
    if changes.get("branch_id"):
        get_in_workspace(Branch, workspace_id, changes["branch_id"])


def _publish_appointment(appointment: Appointment) -> None:
    schedule_changed.emit(appointment.member_id)
    publish_change(appointment.workspace_id, "appointments", appointment.id)
