"""Free slots and bookings that never overlap, for the assistant."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from alaorden.accounts.models import Member
from alaorden.appointments.models import Appointment, AppointmentType
from alaorden.appointments.queries import fetch_agenda
from alaorden.appointments.scheduling import create_appointment, lock_calendar, update_appointment
from alaorden.clock import get_now
from alaorden.company.models import Branch
from alaorden.company.opening_hours import get_opening_intervals
from alaorden.contacts.models import Contact
from alaorden.intervals import Interval, iterate_slots

SLOT_STEP = timedelta(minutes=30)
MINIMUM_NOTICE = timedelta(minutes=30)


class SlotUnavailableError(Exception):
    """The slot is too soon, outside the branch's hours, or overlaps the member's other events."""


def find_free_slots(
    member: Member,
    branch: Branch,
    day: date,
    duration_min: int,
    ignored_appointment: Appointment | None = None,
) -> list[datetime]:
    """Return the free start times in the intervals that open on `day`, in the workspace's zone."""
    open_intervals = _list_open_intervals(member, branch, day)
    slots = list(iterate_slots(open_intervals, timedelta(minutes=duration_min), SLOT_STEP))
    return [slot.start for slot in _filter_free_slots(member, slots, ignored_appointment)]


def is_slot_free(
    member: Member,
    branch: Branch | None,
    start: datetime,
    duration_min: int,
    ignored_appointment: Appointment | None = None,
) -> bool:
    """Check any start time, on or off the slot grid. Without a branch, hours are not checked."""
    slot = Interval(start, start + timedelta(minutes=duration_min))
    if branch is not None:
        day = start.astimezone(ZoneInfo(member.workspace.timezone)).date()
        # The previous day's interval can run past midnight.
        open_intervals = [
            *_list_open_intervals(member, branch, day - timedelta(days=1)),
            *_list_open_intervals(member, branch, day),
        ]
        if not any(interval.contains(slot) for interval in open_intervals):
            return False
    return bool(_filter_free_slots(member, [slot], ignored_appointment))


def book_free_slot(
    contact: Contact,
    member: Member,
    branch: Branch | None,
    start: datetime,
    duration_min: int,
    appointment_type: AppointmentType = AppointmentType.MEETING,
    title: str = "",
) -> Appointment:
    """Book for the assistant, with reminders. Raises SlotUnavailableError."""
    lock_calendar(member.workspace_id)
    if not is_slot_free(member, branch, start, duration_min):
        raise SlotUnavailableError(f"member {member.id} is not free at {start.isoformat()}")
    return create_appointment(
        member.workspace_id,
        contact_id=contact.id,
        member_id=member.id,
        branch_id=branch.id if branch else None,
        type=appointment_type,
        title=title,
        start=start,
        duration_min=duration_min,
        remind=True,
        is_booked_by_assistant=True,
    )


def move_to_free_slot(appointment: Appointment, start: datetime) -> Appointment:
    """Reschedule for the assistant. Raises SlotUnavailableError."""
    lock_calendar(appointment.workspace_id)
    member = appointment.member
    if not is_slot_free(member, appointment.branch, start, appointment.duration_min, appointment):
        raise SlotUnavailableError(f"member {member.id} is not free at {start.isoformat()}")
    return update_appointment(appointment, {"start": start})


def _list_open_intervals(member: Member, branch: Branch, day: date) -> list[Interval]:
    return get_opening_intervals(branch, day, member.workspace.timezone)


def _filter_free_slots(
    member: Member, sorted_slots: list[Interval], ignored_appointment: Appointment | None
) -> list[Interval]:
    slots = [slot for slot in sorted_slots if slot.start >= get_now() + MINIMUM_NOTICE]
    if not slots:
        return []
    agenda = fetch_agenda(member, Interval(slots[0].start, slots[-1].end), member.id)
    busy_intervals = [
        *(item.interval for item in agenda.appointments if item is not ignored_appointment),
        *(Interval(item.start, item.end) for item in agenda.busy_times),
    ]
    return [slot for slot in slots if not any(slot.overlaps(busy) for busy in busy_intervals)]
