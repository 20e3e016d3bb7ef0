"""The engine's view of the calendar, limited to one customer's appointments."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from alaorden.accounts.models import Member
from alaorden.appointments.availability import find_free_slots
from alaorden.appointments.models import Appointment
from alaorden.appointments.queries import list_upcoming_appointments
from alaorden.assistant.engine.types import UpcomingAppointment
from alaorden.company.models import Branch
from alaorden.company.queries import list_branches


@dataclass(frozen=True)
class CalendarScheduler:
    """New appointments go to `member`. Without `contact_id` there are no own appointments."""

    member: Member
    contact_id: UUID | None
    duration_min: int

    def list_free_slots(
        self, day: date, branch_id: str | None, moved_appointment_id: str | None
    ) -> list[datetime]:
        branch = self.find_branch(branch_id)
        if branch is None:
            return []
        if moved := self.find_appointment(moved_appointment_id):
            return find_free_slots(moved.member, branch, day, moved.duration_min, moved)
        return find_free_slots(self.member, branch, day, self.duration_min)

    def list_upcoming_appointments(self) -> list[UpcomingAppointment]:
        zone = ZoneInfo(self.member.workspace.timezone)
        return [
            UpcomingAppointment(
                str(item.id),
                item.start.astimezone(zone),
                str(item.branch.id) if item.branch else None,
            )
            for item in self._fetch_appointments()
        ]

    def find_branch(self, branch_id: str | None) -> Branch | None:
        """Without `branch_id`, return the first branch, whose hours stand for the business's."""
        branches = list_branches(self.member.workspace_id)
        return next((item for item in branches if branch_id in (None, str(item.id))), None)

    def find_appointment(self, appointment_id: str | None) -> Appointment | None:
        appointments = self._fetch_appointments() if appointment_id else []
        return next((item for item in appointments if str(item.id) == appointment_id), None)

    def _fetch_appointments(self) -> list[Appointment]:
        if self.contact_id is None:
            return []
        return list(list_upcoming_appointments(self.member.workspace_id, self.contact_id))
