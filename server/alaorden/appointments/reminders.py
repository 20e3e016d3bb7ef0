"""When an appointment's reminders are due."""

from datetime import datetime, timedelta

from alaorden.appointments.models import Appointment, AppointmentStatus, Reminder
from alaorden.clock import get_now
from alaorden.database import db

LEAD_MINUTES = (24 * 60, 60)


def get_future_due_times(start: datetime) -> dict[int, datetime]:
    """Return the due time of each lead time that has not passed."""
    due_times = {lead_min: start - timedelta(minutes=lead_min) for lead_min in LEAD_MINUTES}
    return {lead_min: due_at for lead_min, due_at in due_times.items() if due_at > get_now()}


def replace_reminders(appointment: Appointment) -> None:
    """Delete the appointment's reminders and create those that its current state calls for."""
    appointment.reminders.clear()
    db.session.flush()
    if appointment.remind and appointment.status is AppointmentStatus.SCHEDULED:
        appointment.reminders = [
            Reminder(lead_min=lead_min, due_at=due_at)
            for lead_min, due_at in get_future_due_times(appointment.start).items()
        ]
        db.session.flush()


def is_obsolete(reminder: Reminder, start: datetime) -> bool:
    """Return whether a late reminder is overtaken by the next one, or by the start itself."""
    next_lead_min = max((lead for lead in LEAD_MINUTES if lead < reminder.lead_min), default=0)
    return get_now() >= start - timedelta(minutes=next_lead_min)
