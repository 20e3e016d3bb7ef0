from uuid import UUID

from sqlalchemy import select, update

from alaorden.appointments.models import Appointment, Reminder, ReminderProblem
from alaorden.appointments.reminder_delivery import deliver_reminder
from alaorden.appointments.scheduling import lock_calendar
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick
from alaorden.jobs.queue import define_job
from alaorden.realtime.events import publish_change

CLAIM_BATCH_SIZE = 1000


def lock_unfinished_reminder(workspace_id: UUID, reminder_id: UUID) -> Reminder | None:
    """Return None if the reminder is finished, or a reschedule or cancellation deleted it."""
    lock_calendar(workspace_id)
    reminder = db.session.get(Reminder, reminder_id)
    if reminder is None or reminder.message_id or reminder.problem:
        return None
    return reminder


def fail_reminder(workspace_id: UUID, reminder_id: UUID) -> None:
    if reminder := lock_unfinished_reminder(workspace_id, reminder_id):
        reminder.problem = ReminderProblem.INTERNAL_ERROR
        publish_change(workspace_id, "appointments", reminder.appointment_id)


@define_job(on_failure=fail_reminder)
def send_reminder(workspace_id: UUID, reminder_id: UUID) -> None:
    if reminder := lock_unfinished_reminder(workspace_id, reminder_id):
        deliver_reminder(reminder, db.session.get_one(Appointment, reminder.appointment_id))
        publish_change(workspace_id, "appointments", reminder.appointment_id)


@define_tick(seconds=10)
def enqueue_due_reminders() -> None:
    due_reminders = db.session.execute(
        select(Appointment.workspace_id, Reminder.id)
        .join(Appointment.reminders)
        .where(Reminder.claimed_at.is_(None), Reminder.due_at <= get_now())
        .order_by(Reminder.due_at)
        .limit(CLAIM_BATCH_SIZE)
        .with_for_update(skip_locked=True, of=Reminder)
    ).all()
    for workspace_id, reminder_id in due_reminders:
        db.session.execute(
            update(Reminder).where(Reminder.id == reminder_id).values(claimed_at=get_now())
        )
        send_reminder.enqueue(workspace_id, reminder_id)
