from datetime import datetime, time
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.accounts.models import Workspace
from alaorden.assistant.engine.types import AddressForm, Tone, ToneStyle
from alaorden.conversations.models import Message
from alaorden.database import Base, WorkspaceEntity

DEFAULT_HANDOFF_KEYWORDS = ("asesor", "asesora", "humano", "agente")


class AssistantConfig(WorkspaceEntity):
    """Each workspace has one. `enabled` is the initial `ai_enabled` of its conversations.

    Unless `active_always`, the assistant works from `active_from` to `active_until` or, when they
    are null, while every branch is closed. `revision` changes with every FAQ or product.
    """

    __tablename__ = "assistant_configs"
    __table_args__ = (UniqueConstraint("workspace_id"),)

    enabled: Mapped[bool] = mapped_column(default=False)
    tone: Mapped[ToneStyle] = mapped_column(default=ToneStyle.WARM)
    address_form: Mapped[AddressForm] = mapped_column(default=AddressForm.TU)
    knowledge: Mapped[str] = mapped_column(default="")
    active_always: Mapped[bool] = mapped_column(default=True)
    active_from: Mapped[time | None]
    active_until: Mapped[time | None]
    handoff_keywords: Mapped[list[str]] = mapped_column(
        default=lambda: list(DEFAULT_HANDOFF_KEYWORDS)
    )
    synonyms: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    booking_enabled: Mapped[bool] = mapped_column(default=True)
    appointment_duration_min: Mapped[int] = mapped_column(default=30)
    revision: Mapped[UUID] = mapped_column(default=uuid4)

    workspace: Mapped[Workspace] = relationship(lazy="joined", innerjoin=True)

    @property
    def active_window(self) -> dict[str, time] | None:
        if self.active_from is None or self.active_until is None:
            return None
        return {"start": self.active_from, "end": self.active_until}

    @active_window.setter
    def active_window(self, window: dict[str, time] | None) -> None:
        self.active_from = window["start"] if window else None
        self.active_until = window["end"] if window else None

    def get_tone(self) -> Tone:
        return Tone(self.address_form, self.tone)


class AssistantFaq(WorkspaceEntity):
    __tablename__ = "assistant_faqs"
    __table_args__ = (Index(None, "workspace_id", "id"),)

    question: Mapped[str]
    answer: Mapped[str]


class AssistantProduct(WorkspaceEntity):
    """`name_key` is the name without accents, case or repeated spaces."""

    __tablename__ = "assistant_products"
    __table_args__ = (
        UniqueConstraint("workspace_id", "name_key"),
        CheckConstraint("price_cop >= 0", name="price"),
    )

    name: Mapped[str]
    name_key: Mapped[str]
    price_cop: Mapped[int] = mapped_column(BigInteger)
    description: Mapped[str] = mapped_column(default="")
    in_stock: Mapped[bool] = mapped_column(default=True)


class SuggestedFaq(WorkspaceEntity):
    """A question that was handed off. It is shown to the owner once an agent has answered it."""

    __tablename__ = "assistant_suggested_faqs"
    __table_args__ = (Index(None, "workspace_id", "id"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    question: Mapped[str]
    answer: Mapped[str] = mapped_column(default="")
    answered_at: Mapped[datetime | None]


class ActivityKind(StrEnum):
    REPLY = auto()
    HANDOFF = auto()
    BOOKING = auto()
    ORDER = auto()


class AssistantActivity(WorkspaceEntity):
    """One thing that the assistant did, counted in the owner's figures."""

    __tablename__ = "assistant_activities"
    __table_args__ = (Index(None, "workspace_id", "created_at"),)

    kind: Mapped[ActivityKind]


class AssistantDialogue(Base):
    """The engine's `DialogueState` for one conversation."""

    __tablename__ = "assistant_dialogues"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    state: Mapped[dict[str, Any]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]


class PendingMessage(Base):
    """A customer's message that awaits an automatic reply. `sequence` is the order of arrival."""

    __tablename__ = "assistant_pending_messages"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    conversation_id: Mapped[UUID] = mapped_column(index=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    received_at: Mapped[datetime]

    message: Mapped[Message] = relationship(lazy="joined", innerjoin=True)
