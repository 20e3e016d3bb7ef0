from uuid import UUID

from sqlalchemy import select

from alaorden.accounts.hooks import member_removed
from alaorden.accounts.models import Member
from alaorden.appointments.google.connections import delete_connection, find_connection
from alaorden.appointments.google.jobs import enqueue_synchronization
from alaorden.appointments.google.models import EventLink, GoogleStatus
from alaorden.appointments.hooks import schedule_changed
from alaorden.appointments.models import Appointment
from alaorden.appointments.scheduling import lock_calendar
from alaorden.contacts.hooks import contact_erasing
from alaorden.contacts.models import Contact
from alaorden.database import db


@schedule_changed.subscribe
def push_schedule_change(member_id: UUID) -> None:
    connection = find_connection(member_id)
    # A failing connection waits for its backoff.
    if connection and connection.status is GoogleStatus.CONNECTED:
        enqueue_synchronization(member_id)


@member_removed.subscribe
def disconnect_removed_member(member: Member, _successor: Member) -> None:
    delete_connection(member)


@contact_erasing.subscribe
def unlink_events_created_in_google(contact: Contact) -> None:
    """Such an event is the member's own, so it stays. A full listing makes it busy time."""
    lock_calendar(contact.workspace_id)
    links = db.session.scalars(
        select(EventLink).join(Appointment).where(Appointment.contact_id == contact.id)
    )
    for link in links.all():
        if link.is_created_in_google:
            db.session.delete(link)
            if connection := find_connection(link.member_id):
                connection.sync_token = None
