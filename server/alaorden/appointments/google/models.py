from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid5

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.accounts.models import Member
from alaorden.appointments.models import Appointment
from alaorden.database import Entity, WorkspaceEntity
from alaorden.encryption import EncryptedJson


class GoogleStatus(StrEnum):
    DISCONNECTED = auto()
    CONNECTED = auto()
    # The last synchronization failed, and the next one is attempted as usual.
    FAILING = auto()
    REVOKED = auto()


class GoogleConnection(WorkspaceEntity):
    """A member's grant. `sync_token` is null until, and whenever, a full listing is needed."""

    __tablename__ = "google_connections"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), unique=True
    )
    status: Mapped[GoogleStatus]
    credentials: Mapped[dict[str, str]] = mapped_column(EncryptedJson)
    account_email: Mapped[str | None]
    sync_token: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    last_synced_at: Mapped[datetime | None]
    next_sync_at: Mapped[datetime] = mapped_column(index=True)

    member: Mapped[Member] = relationship(lazy="joined", innerjoin=True)


def derive_event_id(appointment_id: UUID, member_id: UUID) -> str:
    """Members can share a Google account, so each has their own event for an appointment."""
    return uuid5(appointment_id, member_id.hex).hex


class EventLink(Entity):
    """Pairs an appointment with an event in a member's calendar.

    It outlives a disconnection, so that reconnecting creates no duplicates, and an erased
    appointment, so that its event can still be deleted.
    """

    __tablename__ = "google_event_links"
    __table_args__ = (UniqueConstraint("member_id", "event_id"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    appointment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="SET NULL"), index=True
    )
    event_id: Mapped[str]
    synced_revision: Mapped[int]

    appointment: Mapped[Appointment | None] = relationship()

    @property
    def is_created_in_google(self) -> bool:
        return self.appointment_id is not None and self.event_id != derive_event_id(
            self.appointment_id, self.member_id
        )


class BusyTime(WorkspaceEntity):
    """The time of a Google event that is not an appointment. Its title is never stored."""

    __tablename__ = "google_busy_times"
    __table_args__ = (UniqueConstraint("member_id", "event_id"), Index(None, "workspace_id", "end"))

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    event_id: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
