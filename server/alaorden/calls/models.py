from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.attachments.models import Attachment
from alaorden.clock import get_now
from alaorden.contacts.models import Contact
from alaorden.database import WorkspaceEntity

MAX_CALL_DURATION = timedelta(minutes=15)


class CallOutcome(StrEnum):
    RESOLVED = auto()
    APPOINTMENT = auto()
    TRANSFERRED = auto()
    MISSED = auto()


class Speaker(StrEnum):
    CALLER = auto()
    ASSISTANT = auto()


class TranscriptLine(TypedDict):
    speaker: str
    text: str
    offset_sec: int


class CallLog(WorkspaceEntity):
    """Saved after every turn, so a dropped call keeps its transcript and its outcome so far.

    The ID is the call's AudioSocket UUID. `from_number` is None when the caller hides it.
    """

    __tablename__ = "call_logs"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)

    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    from_number: Mapped[str | None]
    answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    duration_sec: Mapped[int] = mapped_column(default=0)
    outcome: Mapped[CallOutcome] = mapped_column(default=CallOutcome.MISSED)
    needs_person: Mapped[bool] = mapped_column(default=False)
    transcript: Mapped[list[TranscriptLine]] = mapped_column(JSONB, default=list, deferred=True)

    contact: Mapped[Contact | None] = relationship()

    @property
    def contact_name(self) -> str:
        return self.contact.name if self.contact else ""

    @property
    def is_in_progress(self) -> bool:
        """The age limit covers a call whose voice process crashed."""
        is_open = self.answered_at is not None and self.ended_at is None
        return is_open and get_now() - self.created_at < MAX_CALL_DURATION


class CallSettings(WorkspaceEntity):
    """The operator sets `assigned_number`. The number in use is the `phone` channel's account."""

    __tablename__ = "call_settings"
    __table_args__ = (UniqueConstraint("workspace_id"),)

    voice: Mapped[str] = mapped_column(default="")
    assigned_number: Mapped[str | None] = mapped_column(unique=True)
    transfer_number: Mapped[str | None]
    greeting: Mapped[str] = mapped_column(default="")
    greeting_attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL"), index=True
    )

    greeting_attachment: Mapped[Attachment | None] = relationship()
