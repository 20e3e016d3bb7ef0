"""Applies Google's events to a member's appointments and busy times."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from alaorden.accounts.models import Member
from alaorden.appointments.google.events import GoogleEvent
from alaorden.appointments.google.models import BusyTime, EventLink
from alaorden.appointments.models import (
    MAX_DURATION_MIN,
    MAX_TITLE_LENGTH,
    MIN_DURATION_MIN,
    AppointmentStatus,
    AppointmentType,
)
from alaorden.appointments.scheduling import (
    cancel_appointment,
    create_appointment,
    update_appointment,
)
from alaorden.clock import get_now
from alaorden.contacts.models import Contact
from alaorden.database import db
from alaorden.intervals import Interval
from alaorden.realtime.events import publish_change
from alaorden.text import remove_unstorable_characters


def apply_events(member: Member, events: list[GoogleEvent], is_complete: bool) -> None:
    """Apply changed events, or every event if `is_complete`. The caller holds the calendar lock."""
    if not events and not is_complete:
        return
    # An event that changes during paging is listed twice, and the later copy is current.
    events_by_id = {event.id: event for event in events}
    links = _fetch_links(member)
    outdated_busy_times = delete(BusyTime).where(BusyTime.member_id == member.id)
    if is_complete:
        _delete_links([link for link in links.values() if link.event_id not in events_by_id])
    else:
        outdated_busy_times = outdated_busy_times.where(BusyTime.event_id.in_(events_by_id))
    db.session.execute(outdated_busy_times)

    for event in events_by_id.values():
        if event.id in links:
            _apply_to_appointment(links[event.id], event)
        elif event.interval and event.is_busy:
            _add_event(member, event, event.interval)
    publish_change(member.workspace_id, "appointments")


def _fetch_links(member: Member) -> dict[str, EventLink]:
    links = db.session.scalars(
        select(EventLink)
        .where(EventLink.member_id == member.id)
        .options(joinedload(EventLink.appointment))
    )
    return {link.event_id: link for link in links}


def _delete_links(links_without_event: list[EventLink]) -> None:
    """Unlink upcoming appointments, so that the next push creates their events again."""
    for link in links_without_event:
        if link.appointment and link.appointment.end > get_now():
            db.session.delete(link)


def _apply_to_appointment(link: EventLink, event: GoogleEvent) -> None:
    """Copy Google's change, unless the app has one of its own that is still to be pushed."""
    appointment = link.appointment
    if (
        appointment is None
        or appointment.status is AppointmentStatus.CANCELLED
        or appointment.revision != link.synced_revision
    ):
        return
    if event.interval is None:
        cancel_appointment(appointment)
    else:
        schedule = {"start": event.interval.start, "duration_min": _get_duration(event.interval)}
        link.synced_revision = update_appointment(appointment, schedule).revision


def _add_event(member: Member, event: GoogleEvent, interval: Interval) -> None:
    """Store an upcoming meeting with a contact as an appointment, and any other as busy time."""
    contact = _find_guest_contact(member, event) if interval.start > get_now() else None
    if contact is None:
        db.session.add(
            BusyTime(
                workspace_id=member.workspace_id,
                member_id=member.id,
                event_id=event.id,
                start=interval.start,
                end=interval.end,
            )
        )
        return
    appointment = create_appointment(
        member.workspace_id,
        contact_id=contact.id,
        member_id=member.id,
        type=AppointmentType.MEETING,
        title=remove_unstorable_characters(event.summary)[:MAX_TITLE_LENGTH],
        start=interval.start,
        duration_min=_get_duration(interval),
    )
    appointment.google_event_id = event.id
    db.session.add(
        EventLink(
            member_id=member.id,
            appointment_id=appointment.id,
            event_id=event.id,
            synced_revision=appointment.revision,
        )
    )


def _find_guest_contact(member: Member, event: GoogleEvent) -> Contact | None:
    if not event.guest_emails:
        return None
    return db.session.scalars(
        select(Contact)
        .where(
            Contact.workspace_id == member.workspace_id,
            Contact.email.in_(event.guest_emails),
        )
        .order_by(Contact.created_at)
        .limit(1)
    ).first()


def _get_duration(interval: Interval) -> int:
    duration_min = (interval.end - interval.start) // timedelta(minutes=1)
    return min(max(duration_min, MIN_DURATION_MIN), MAX_DURATION_MIN)
