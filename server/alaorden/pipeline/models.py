from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.clock import get_now
from alaorden.contacts.models import Contact
from alaorden.database import Base, WorkspaceEntity


class StageKind(StrEnum):
    """Declared in the order of the board's columns."""

    OPEN = auto()
    WON = auto()
    LOST = auto()


FIXED_PROBABILITIES = {StageKind.WON: 100, StageKind.LOST: 0}


class Stage(WorkspaceEntity):
    __tablename__ = "stages"
    __table_args__ = (
        Index(None, "workspace_id"),
        CheckConstraint(
            "(kind = 'open' AND probability BETWEEN 0 AND 100)"
            " OR (kind = 'won' AND probability = 100) OR (kind = 'lost' AND probability = 0)",
            name="probability",
        ),
    )

    name: Mapped[str]
    order: Mapped[int]
    probability: Mapped[int]
    kind: Mapped[StageKind]


class Deal(WorkspaceEntity):
    __tablename__ = "deals"
    __table_args__ = (
        Index(None, "workspace_id", "stage_entered_at", "id"),
        Index(None, "stage_id", "stage_entered_at", "id"),
    )

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    # Deferred, so that deleting a workspace can cascade to stages and members before deals.
    stage_id: Mapped[UUID] = mapped_column(
        ForeignKey("stages.id", deferrable=True, initially="DEFERRED")
    )
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", deferrable=True, initially="DEFERRED"), index=True
    )
    title: Mapped[str]
    amount_cop: Mapped[int] = mapped_column(BigInteger)
    expected_close: Mapped[date | None]
    notes: Mapped[str] = mapped_column(default="")
    stage_entered_at: Mapped[datetime] = mapped_column(default=get_now)

    contact: Mapped[Contact] = relationship(lazy="joined", innerjoin=True)
    stage: Mapped[Stage] = relationship(lazy="joined", innerjoin=True)
    history: Mapped[list["StageChange"]] = relationship(
        order_by="StageChange.id.desc()", viewonly=True
    )


class StageChange(Base):
    """A deal's entry into a stage. It copies the stage's name, which outlives the stage."""

    __tablename__ = "stage_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    deal_id: Mapped[UUID] = mapped_column(ForeignKey("deals.id", ondelete="CASCADE"), index=True)
    stage_name: Mapped[str]
    stage_kind: Mapped[StageKind]
    # Null when the assistant made the change.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    created_at: Mapped[datetime]


class ForecastChange(Base):
    """An amount added to the forecast on a local date, with the columns that filters select by."""

    __tablename__ = "forecast_changes"
    __table_args__ = (Index(None, "workspace_id", "day"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    day: Mapped[date]
    owner_id: Mapped[UUID]
    expected_close: Mapped[date | None]
    amount_hundredths: Mapped[Decimal] = mapped_column(Numeric(24, 0))
