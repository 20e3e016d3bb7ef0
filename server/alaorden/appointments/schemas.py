from datetime import timedelta
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from alaorden.api.paging import PageQuerySchema, PageSchema
from alaorden.api.schemas import ApiSchema, Choice, Instant, ResponseSchema, Text
from alaorden.appointments.models import (
    MAX_DURATION_MIN,
    MAX_TITLE_LENGTH,
    MIN_DURATION_MIN,
    AppointmentStatus,
    AppointmentType,
    ReminderProblem,
    ReminderState,
)
from alaorden.channels.types import FailureReason
from alaorden.contacts.label_schemas import ContactLabelSchema

MAX_NOTES_LENGTH = 2000
MAX_AGENDA_RANGE = timedelta(days=62)


def build_duration_field(**options: Any) -> fields.Integer:
    duration_range = validate.Range(MIN_DURATION_MIN, MAX_DURATION_MIN)
    return fields.Integer(strict=True, validate=duration_range, **options)


class ReminderSchema(ResponseSchema):
    lead_min = fields.Integer()
    due_at = fields.AwareDateTime()
    state = Choice(ReminderState)
    problem = Choice(ReminderProblem, allow_none=True)
    failure_reason = Choice(FailureReason, allow_none=True)
    conversation_id = fields.UUID(allow_none=True)


class AppointmentSchema(ResponseSchema):
    id = fields.UUID()
    contact_id = fields.UUID()
    contact = fields.Nested(ContactLabelSchema)
    member_id = fields.UUID()
    branch_id = fields.UUID(allow_none=True)
    type = Choice(AppointmentType)
    title = fields.String()
    notes = fields.String()
    start = fields.AwareDateTime()
    end = fields.AwareDateTime()
    duration_min = fields.Integer()
    status = Choice(AppointmentStatus)
    remind = fields.Boolean()
    reminder_state = Choice(ReminderState)
    reminders = fields.List(fields.Nested(ReminderSchema))
    is_booked_by_assistant = fields.Boolean()
    google_event_id = fields.String(allow_none=True)


class AppointmentPageSchema(PageSchema):
    items = fields.List(fields.Nested(AppointmentSchema))


class AppointmentQuerySchema(PageQuerySchema):
    contact_id = fields.UUID()


class AppointmentUpdateSchema(ApiSchema):
    contact_id = fields.UUID()
    member_id = fields.UUID()
    branch_id = fields.UUID(allow_none=True)
    type = Choice(AppointmentType)
    title = Text(MAX_TITLE_LENGTH, allow_empty=True)
    notes = Text(MAX_NOTES_LENGTH, allow_empty=True)
    start = Instant()
    duration_min = build_duration_field()
    remind = fields.Boolean()


class AppointmentCreateSchema(AppointmentUpdateSchema):
    contact_id = fields.UUID(required=True)
    type = Choice(AppointmentType, required=True)
    start = Instant(required=True)
    duration_min = build_duration_field(required=True)


class AgendaQuerySchema(ApiSchema):
    start = Instant(required=True)
    end = Instant(required=True)
    member_id = fields.UUID()

    @validates_schema
    def check_range(self, query: dict[str, Any], **_: Any) -> None:
        if not timedelta(0) < query["end"] - query["start"] <= MAX_AGENDA_RANGE:
            raise ValidationError(f"Must be 0 to {MAX_AGENDA_RANGE.days} days after start", "end")


class BusyTimeSchema(ResponseSchema):
    id = fields.UUID()
    member_id = fields.UUID()
    start = fields.AwareDateTime()
    end = fields.AwareDateTime()


class HolidaySchema(ResponseSchema):
    day = fields.Date()
    name = fields.String()


class AgendaSchema(ResponseSchema):
    appointments = fields.List(fields.Nested(AppointmentSchema))
    busy_times = fields.List(fields.Nested(BusyTimeSchema))
    holidays = fields.List(fields.Nested(HolidaySchema))


class ReminderPreviewQuerySchema(ApiSchema):
    contact_id = fields.UUID(required=True)
    start = Instant(required=True)


class ReminderPreviewSchema(ResponseSchema):
    due_times = fields.List(fields.AwareDateTime())
    problem = Choice(ReminderProblem, allow_none=True)
