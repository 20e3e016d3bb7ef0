"""Brings a member's Google calendar in line with their appointments.

Each event is committed on its own, so that no row stays locked during a request to Google and a
rate limit loses no progress.
"""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, delete, or_, select

from alaorden.accounts.models import Member
from alaorden.appointments.google.client import CalendarClient
from alaorden.appointments.google.errors import RequestRejectedError
from alaorden.appointments.google.events import build_schedule_fields
from alaorden.appointments.google.models import BusyTime, EventLink, derive_event_id
from alaorden.appointments.models import Appointment, AppointmentStatus
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.realtime.events import publish_change


def push_changes(member: Member, client: CalendarClient) -> None:
    """Push every pending change. One that Google rejects is raised after the others are sent."""
    pending = [
        *((_delete_event, link_id) for link_id in _list_obsolete_link_ids(member)),
        *((_save_event, appointment_id) for appointment_id in _list_unsynced_ids(member)),
    ]
    last_error = None
    for push_change, row_id in pending:
        try:
            push_change(member, client, row_id)
        except RequestRejectedError as error:
            last_error = error
        db.session.commit()
    if last_error:
        raise last_error


def _list_obsolete_link_ids(member: Member) -> Sequence[UUID]:
    """Return the links whose appointment was cancelled, reassigned or erased."""
    is_current = EventLink.appointment.has(
        and_(Appointment.member_id == member.id, Appointment.status == AppointmentStatus.SCHEDULED)
    )
    links = db.session.scalars(
        select(EventLink).where(EventLink.member_id == member.id, ~is_current)
    )
    return [link.id for link in links.all() if not _is_reassigned_google_event(link)]


def _is_reassigned_google_event(link: EventLink) -> bool:
    """The member's own event stays, and its link keeps it from being imported again."""
    is_reassigned = link.appointment is not None and link.appointment.member_id != link.member_id
    return is_reassigned and link.is_created_in_google


def _list_unsynced_ids(member: Member) -> Sequence[UUID]:
    return db.session.scalars(
        select(Appointment.id)
        .outerjoin(
            EventLink,
            and_(EventLink.appointment_id == Appointment.id, EventLink.member_id == member.id),
        )
        .where(
            Appointment.member_id == member.id,
            Appointment.status == AppointmentStatus.SCHEDULED,
            or_(
                and_(EventLink.id.is_(None), Appointment.end > get_now()),
                EventLink.synced_revision < Appointment.revision,
            ),
        )
        .order_by(Appointment.start)
    ).all()


def _delete_event(member: Member, client: CalendarClient, link_id: UUID) -> None:
    link = db.session.get_one(EventLink, link_id)
    client.delete_event(link.event_id)
    db.session.delete(link)


def _save_event(member: Member, client: CalendarClient, appointment_id: UUID) -> None:
    appointment = db.session.get(Appointment, appointment_id)
    if appointment is None:
        return
    link = db.session.scalar(
        select(EventLink).where(
            EventLink.member_id == member.id, EventLink.appointment_id == appointment.id
        )
    ) or EventLink(member_id=member.id, appointment_id=appointment.id)
    link.event_id = _send_event(client, member, appointment, link.event_id)
    link.synced_revision = appointment.revision
    db.session.add(link)

    appointment.google_event_id = link.event_id
    # A pull between an interrupted push and this one stored the event as busy time.
    db.session.execute(
        delete(BusyTime).where(BusyTime.member_id == member.id, BusyTime.event_id == link.event_id)
    )
    publish_change(member.workspace_id, "appointments", appointment.id)


def _send_event(
    client: CalendarClient, member: Member, appointment: Appointment, event_id: str | None
) -> str:
    """Create or update the appointment's event and return its ID."""
    timezone = ZoneInfo(member.workspace.timezone)
    schedule = build_schedule_fields(appointment.interval, timezone)
    own_event_id = derive_event_id(appointment.id, member.id)
    # An event that was created in Google keeps its title and location.
    if event_id and event_id != own_event_id and client.patch_event(event_id, schedule):
        return event_id
    title_parts = [appointment.subject, appointment.contact.name]
    content = {
        "summary": " · ".join(part for part in title_parts if part),
        "location": appointment.branch.address if appointment.branch else "",
    }
    client.save_event(own_event_id, schedule | content)
    return own_event_id
