from datetime import datetime
from typing import Any
from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member
from alaorden.accounts.visibility import build_assignee_filter
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page, paginate_entities
from alaorden.appointments import scheduling
from alaorden.appointments.models import Appointment
from alaorden.appointments.queries import (
    Agenda,
    fetch_agenda,
    get_visible_appointment,
    select_scheduled_appointments,
)
from alaorden.appointments.reminder_delivery import ReminderPreview, preview_reminders
from alaorden.appointments.schemas import (
    AgendaQuerySchema,
    AgendaSchema,
    AppointmentCreateSchema,
    AppointmentPageSchema,
    AppointmentQuerySchema,
    AppointmentSchema,
    AppointmentUpdateSchema,
    ReminderPreviewQuerySchema,
    ReminderPreviewSchema,
)
from alaorden.contacts.models import Contact
from alaorden.database import get_in_workspace
from alaorden.intervals import Interval

blueprint = Blueprint("appointments", __name__)


@blueprint.get("/appointments")
@require_member
@blueprint.arguments(AppointmentQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, AppointmentPageSchema)
def list_appointments(
    cursor: str | None, limit: int, contact_id: UUID | None = None
) -> Page[Appointment]:
    """List the appointments that are not cancelled, latest start first."""
    member = get_current_member()
    statement = select_scheduled_appointments(member.workspace_id).where(
        build_assignee_filter(member, Appointment.member_id)
    )
    if contact_id:
        statement = statement.where(Appointment.contact_id == contact_id)
    sort_key = [Appointment.start, Appointment.id]
    return paginate_entities(statement, sort_key, cursor, limit, descending=True)


@blueprint.get("/appointments/agenda")
@require_member
@blueprint.arguments(AgendaQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, AgendaSchema)
def get_agenda(start: datetime, end: datetime, member_id: UUID | None = None) -> Agenda:
    """Return the appointments, Google busy times and holidays that overlap a period."""
    return fetch_agenda(get_current_member(), Interval(start, end), member_id)


@blueprint.get("/appointments/reminder-preview")
@require_member
@blueprint.arguments(ReminderPreviewQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ReminderPreviewSchema)
def get_reminder_preview(contact_id: UUID, start: datetime) -> ReminderPreview:
    """Say when an appointment's reminders would be sent, or why they would not."""
    contact = get_in_workspace(Contact, get_current_member().workspace_id, contact_id)
    return preview_reminders(contact, start)


@blueprint.post("/appointments")
@require_member
@blueprint.arguments(AppointmentCreateSchema)
@blueprint.response(201, AppointmentSchema)
def create_appointment(values: dict[str, Any]) -> Appointment:
    member = get_current_member()
    values.setdefault("member_id", member.id)
    return scheduling.create_appointment(member.workspace_id, **values)


@blueprint.get("/appointments/<uuid:appointment_id>")
@require_member
@blueprint.response(200, AppointmentSchema)
def get_appointment(appointment_id: UUID) -> Appointment:
    return get_visible_appointment(get_current_member(), appointment_id)


@blueprint.patch("/appointments/<uuid:appointment_id>")
@require_member
@blueprint.arguments(AppointmentUpdateSchema)
@blueprint.response(200, AppointmentSchema)
def update_appointment(changes: dict[str, Any], appointment_id: UUID) -> Appointment:
    appointment = get_visible_appointment(get_current_member(), appointment_id)
    return scheduling.update_appointment(appointment, changes)


@blueprint.delete("/appointments/<uuid:appointment_id>")
@require_member
@blueprint.response(204)
def cancel_appointment(appointment_id: UUID) -> None:
    """Cancel an appointment. It leaves the lists and can still be read by its ID."""
    scheduling.cancel_appointment(get_visible_appointment(get_current_member(), appointment_id))
