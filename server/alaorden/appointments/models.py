from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.accounts.models import Member
from alaorden.channels.types import FailureReason, SendState
from alaorden.company.models import Branch
from alaorden.contacts.models import Contact
from alaorden.conversations.models import Message
from alaorden.database import Entity, WorkspaceEntity
from alaorden.intervals import Interval

MAX_TITLE_LENGTH = 120
MIN_DURATION_MIN = 5
MAX_DURATION_MIN = 24 * 60


class AppointmentType(StrEnum):
    MEETING = auto()
    CALL = auto()
    FOLLOWUP = auto()


TYPE_NAMES = {
    AppointmentType.MEETING: "Reunión",
    AppointmentType.CALL: "Llamada",
    AppointmentType.FOLLOWUP: "Seguimiento",
}


class AppointmentStatus(StrEnum):
    SCHEDULED = auto()
    CANCELLED = auto()


class ReminderState(StrEnum):
    NONE = auto()
    SCHEDULED = auto()
    SENT = auto()
    FAILED = auto()


class ReminderProblem(StrEnum):
    """Why a reminder produces no message. A message that fails has a FailureReason instead."""

    NO_CHANNEL = auto()
    NO_WHATSAPP_NUMBER = auto()
    NO_TEMPLATE = auto()
    TIME_PASSED = auto()
    INTERNAL_ERROR = auto()


class Appointment(WorkspaceEntity):
    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "workspace_id", "start", "id"),
        Index(None, "member_id", "end"),
        CheckConstraint('"end" > start', name="end_after_start"),
    )

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    branch_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("branches.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[AppointmentType]
    title: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    start: Mapped[datetime]
    end: Mapped[datetime]
    remind: Mapped[bool]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.SCHEDULED)
    is_booked_by_assistant: Mapped[bool] = mapped_column(default=False)
    # Incremented by each change. Google synchronization compares it with the one it last saw.
    revision: Mapped[int] = mapped_column(default=1)
    google_event_id: Mapped[str | None]

    contact: Mapped[Contact] = relationship(lazy="joined", innerjoin=True)
    member: Mapped[Member] = relationship()
    branch: Mapped[Branch | None] = relationship()
    reminders: Mapped[list["Reminder"]] = relationship(
        lazy="selectin", order_by="Reminder.due_at", cascade="all, delete-orphan"
    )

    @property
    def subject(self) -> str:
        return self.title or TYPE_NAMES[self.type]

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)

    @property
    def duration_min(self) -> int:
        return (self.end - self.start) // timedelta(minutes=1)

    @property
    def reminder_state(self) -> ReminderState:
        """The outcome of the last reminder that was attempted, or else whether one is waiting."""
        states = [reminder.state for reminder in self.reminders]
        outcomes = [s for s in states if s in (ReminderState.SENT, ReminderState.FAILED)]
        if outcomes:
            return outcomes[-1]
        return ReminderState.SCHEDULED if ReminderState.SCHEDULED in states else ReminderState.NONE


class Reminder(Entity):
    """Waiting until `claimed_at` is set; finished once it has a message or a problem."""

    __tablename__ = "reminders"
    __table_args__ = (
        UniqueConstraint("appointment_id", "lead_min"),
        Index(None, "due_at", postgresql_where=text("claimed_at IS NULL")),
    )

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id", ondelete="CASCADE"))
    lead_min: Mapped[int]
    due_at: Mapped[datetime]
    claimed_at: Mapped[datetime | None]
    problem: Mapped[ReminderProblem | None]
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )

    message: Mapped[Message | None] = relationship(lazy="joined")

    @property
    def state(self) -> ReminderState:
        if self.problem is ReminderProblem.TIME_PASSED:
            return ReminderState.NONE
        if self.problem or (self.message and self.message.send_state is SendState.FAILED):
            return ReminderState.FAILED
        if self.message and self.message.send_state is not SendState.QUEUED:
            return ReminderState.SENT
        return ReminderState.SCHEDULED

    @property
    def failure_reason(self) -> FailureReason | None:
        return self.message.failure_reason if self.message else None

    @property
    def conversation_id(self) -> UUID | None:
        return self.message.conversation_id if self.message else None
