from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.database import Base, Entity, WorkspaceEntity


class BotTrigger(StrEnum):
    FIRST_MESSAGE = auto()
    KEYWORD = auto()


class StepType(StrEnum):
    MESSAGE = auto()
    QUESTION = auto()
    CONDITION = auto()
    ASSIGN = auto()


class BotStep(Entity):
    """`key` comes from the app and identifies the step across edits and reordering.

    A condition that matches jumps to `target_key`, which is a later step, or ends the bot when it
    is None. No step leads backwards, so a run always ends.
    """

    __tablename__ = "bot_steps"

    bot_id: Mapped[UUID] = mapped_column(ForeignKey("bots.id", ondelete="CASCADE"), index=True)
    order: Mapped[int]
    key: Mapped[str]
    type: Mapped[StepType]
    text: Mapped[str]
    ends_bot: Mapped[bool]
    answer_name: Mapped[str]
    keywords: Mapped[list[str]]
    target_key: Mapped[str | None]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))

    @property
    def is_valid(self) -> bool:
        """An assign step loses its assignee when that member is removed."""
        return self.type is not StepType.ASSIGN or self.assignee_id is not None


class Bot(WorkspaceEntity):
    __tablename__ = "bots"
    __table_args__ = (Index(None, "workspace_id"),)

    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=False)
    trigger: Mapped[BotTrigger]
    keywords: Mapped[list[str]]
    channel_kinds: Mapped[list[str]]

    steps: Mapped[list[BotStep]] = relationship(
        lazy="selectin", cascade="all, delete-orphan", order_by=BotStep.order
    )


class BotRun(Base):
    """A conversation's latest run. `question_key` is set while it waits for an answer."""

    __tablename__ = "bot_runs"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    bot_id: Mapped[UUID] = mapped_column(ForeignKey("bots.id", ondelete="CASCADE"), index=True)
    question_key: Mapped[str | None]
    answers: Mapped[dict[str, str]]
    advanced_at: Mapped[datetime]

    bot: Mapped[Bot] = relationship()
