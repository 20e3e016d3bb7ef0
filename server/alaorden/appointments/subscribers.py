from sqlalchemy import select, update

from alaorden.accounts.hooks import member_removed
from alaorden.appointments.models import Appointment, AppointmentStatus, Reminder
from alaorden.appointments.reminders import is_obsolete
from alaorden.appointments.scheduling import lock_calendar, reassign_future_appointments
from alaorden.channels.errors import PermanentError
from alaorden.channels.types import FailureReason
from alaorden.contacts.archive import ContactArchive
from alaorden.contacts.hooks import contact_erasing, contact_exported, contacts_merging
from alaorden.contacts.models import Contact
from alaorden.conversations.hooks import message_sending, send_state_changed
from alaorden.conversations.models import Author, Message
from alaorden.database import db
from alaorden.realtime.events import publish_change

member_removed.subscribe(reassign_future_appointments)


@contacts_merging.subscribe
def transfer_appointments(contact: Contact, duplicate: Contact) -> None:
    lock_calendar(contact.workspace_id)
    db.session.execute(
        update(Appointment)
        .where(Appointment.contact_id == duplicate.id)
        .values(contact_id=contact.id, revision=Appointment.revision + 1)
    )
    publish_change(contact.workspace_id, "appointments")


@contact_erasing.subscribe
def publish_erased_appointments(contact: Contact) -> None:
    publish_change(contact.workspace_id, "appointments")


@contact_exported.subscribe
def export_appointments(contact: Contact, archive: ContactArchive) -> None:
    appointments = db.session.scalars(
        select(Appointment).where(Appointment.contact_id == contact.id).order_by(Appointment.start)
    )
    rows = [
        [
            appointment.subject,
            archive.format_time(appointment.start),
            archive.format_time(appointment.end),
            "Sí" if appointment.status is AppointmentStatus.CANCELLED else "No",
            appointment.notes,
        ]
        for appointment in appointments
    ]
    archive.add_table("citas.csv", ["Asunto", "Inicio", "Fin", "Cancelada", "Notas"], rows)


@message_sending.subscribe
def check_reminder_send(message: Message) -> None:
    """A queued reminder can outlast its appointment, as while the channel is in `error`."""
    if message.author is not Author.REMINDER:
        return
    row = db.session.execute(
        select(Reminder, Appointment.start)
        .join_from(Reminder, Appointment)
        .where(Reminder.message_id == message.id)
    ).first()
    if row is None or is_obsolete(*row):
        raise PermanentError("The reminder was deleted or is past due", FailureReason.OBSOLETE)


@send_state_changed.subscribe
def publish_reminder_state(message: Message) -> None:
    if message.author is Author.REMINDER:
        publish_change(message.workspace_id, "appointments")
