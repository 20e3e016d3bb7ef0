from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from alaorden.database import Base


class EventType(StrEnum):
    MESSAGE_NEW = "message.new"
    MESSAGE_STATE = "message.state"
    CONVERSATION_UPDATED = "conversation.updated"
    CHANNEL_STATUS = "channel.status"
    RESOURCE_CHANGED = "resource.changed"


class EventCounter(Base):
    """Locked while a transaction commits, so that sequence order equals commit order."""

    __tablename__ = "event_counters"

    workspace_id: Mapped[UUID] = mapped_column(primary_key=True)
    last_sequence: Mapped[int] = mapped_column(BigInteger)


class Event(Base):
    """Names what changed and holds no content: a socket loads what its member may see."""

    __tablename__ = "events"

    workspace_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    type: Mapped[EventType]
    resource: Mapped[str | None]
    entity_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
