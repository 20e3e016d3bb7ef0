"""Performs what the customer confirmed: orders and changes of appointments."""

from textwrap import shorten

from alaorden.appointments.availability import (
    SlotUnavailableError,
    book_free_slot,
    move_to_free_slot,
)
from alaorden.appointments.models import Appointment
from alaorden.appointments.scheduling import cancel_appointment
from alaorden.assistant.activity import record_activity
from alaorden.assistant.engine.types import (
    Action,
    BookAppointment,
    CancelAppointment,
    MoveAppointment,
    PlaceOrder,
)
from alaorden.assistant.models import ActivityKind
from alaorden.assistant.scheduling import CalendarScheduler
from alaorden.contacts.models import Contact
from alaorden.pipeline.deals import MAX_TITLE_LENGTH, create_deal


def describe_order(order: PlaceOrder) -> str:
    return ", ".join(f"{line.quantity} × {line.product.name}" for line in order.lines)


def perform_action(action: Action, contact: Contact, scheduler: CalendarScheduler) -> None:
    """Raise `SlotUnavailableError` if the calendar changed after the reply was generated."""
    member = scheduler.member
    match action:
        case PlaceOrder():
            create_deal(
                member.workspace,
                contact_id=contact.id,
                title=_shorten_title(describe_order(action)),
                amount_cop=action.total_cop,
                owner_id=member.id,
                author=None,
            )
            record_activity(member.workspace_id, ActivityKind.ORDER)
        case BookAppointment():
            branch = scheduler.find_branch(action.branch_id)
            title = _shorten_title(action.subject or "")
            book_free_slot(
                contact, member, branch, action.start, scheduler.duration_min, title=title
            )
            record_activity(member.workspace_id, ActivityKind.BOOKING)
        case MoveAppointment():
            move_to_free_slot(_get_appointment(scheduler, action.appointment_id), action.start)
        case CancelAppointment():
            cancel_appointment(_get_appointment(scheduler, action.appointment_id))


def _shorten_title(title: str) -> str:
    return shorten(title, MAX_TITLE_LENGTH, placeholder="…")


def _get_appointment(scheduler: CalendarScheduler, appointment_id: str) -> Appointment:
    appointment = scheduler.find_appointment(appointment_id)
    if appointment is None:
        raise SlotUnavailableError(f"appointment {appointment_id} is no longer upcoming")
    return appointment
