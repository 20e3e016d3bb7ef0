"""Appointments around today. Their reminders go to the fake WhatsApp when they are due."""

from datetime import datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from alaorden.appointments.models import AppointmentType
from alaorden.appointments.scheduling import create_appointment
from alaorden.clock import get_now
from alaorden.company.queries import list_branches
from dev.server.seed.demo import Demo

SEED_ORDER = 30

MEETING, CALL, FOLLOWUP = AppointmentType.MEETING, AppointmentType.CALL, AppointmentType.FOLLOWUP


class SampleAppointment(NamedTuple):
    day_offset: int
    start: str
    duration_min: int
    type: AppointmentType
    title: str
    contact_name: str


SAMPLE_APPOINTMENTS = [
    SampleAppointment(-5, "10:00", 60, MEETING, "Prueba de panes", "Juan Camilo Ríos"),
    SampleAppointment(-4, "15:00", 45, CALL, "", "Marcela Pardo"),
    SampleAppointment(-2, "14:00", 90, MEETING, "Entrega de muestras", "Carlos Ospina"),
    SampleAppointment(-1, "16:00", 30, FOLLOWUP, "", "Diego Torres"),
    SampleAppointment(0, "09:00", 60, MEETING, "Degustación", "Natalia Bernal"),
    SampleAppointment(0, "11:00", 45, CALL, "", "Hotel Altamira"),
    SampleAppointment(0, "14:00", 60, FOLLOWUP, "", "Laura Gómez"),
    SampleAppointment(0, "16:00", 60, MEETING, "Mesa de postres", "Carlos Ospina"),
    SampleAppointment(0, "16:30", 60, CALL, "", "Sandra Vélez"),
    SampleAppointment(2, "10:00", 90, MEETING, "Visita al colegio", "Colegio Andino del Norte"),
    SampleAppointment(3, "15:30", 30, CALL, "", "Luz Dary Rojas"),
    SampleAppointment(4, "14:00", 60, MEETING, "Diseño de la torta", "Natalia Bernal"),
]


def seed(demo: Demo) -> None:
    timezone = ZoneInfo(demo.workspace.timezone)
    today = get_now().astimezone(timezone).date()
    branch_id = next((branch.id for branch in list_branches(demo.workspace.id)), None)
    for sample in SAMPLE_APPOINTMENTS:
        day = today + timedelta(days=sample.day_offset)
        is_meeting = sample.type is MEETING
        create_appointment(
            demo.workspace.id,
            contact_id=demo.contacts[sample.contact_name].id,
            member_id=(demo.owner if is_meeting else demo.agent).id,
            branch_id=branch_id if is_meeting else None,
            type=sample.type,
            title=sample.title,
            start=datetime.combine(day, time.fromisoformat(sample.start), timezone),
            duration_min=sample.duration_min,
            remind=sample.day_offset > 0,
            is_booked_by_assistant=sample.type is FOLLOWUP,
        )
