from datetime import time
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.accounts.models import Workspace
from alaorden.database import Entity, WorkspaceEntity


class CompanyProfile(WorkspaceEntity):
    """Each workspace has one. The business's name is the workspace's."""

    __tablename__ = "company_profiles"
    __table_args__ = (UniqueConstraint("workspace_id"),)

    description: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    catalog_summary: Mapped[str] = mapped_column(default="")
    nit: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    website: Mapped[str | None]

    workspace: Mapped[Workspace] = relationship()


class OpeningHours(Entity):
    """`weekday` 0 is Sunday. When `closes` <= `opens`, the interval ends on the next day."""

    __tablename__ = "opening_hours"
    __table_args__ = (CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),)

    branch_id: Mapped[UUID] = mapped_column(
        ForeignKey("branches.id", ondelete="CASCADE"), index=True
    )
    weekday: Mapped[int]
    opens: Mapped[time]
    closes: Mapped[time]


class Branch(WorkspaceEntity):
    """`order` counts from 0 without gaps. `address` is empty for a business without premises."""

    __tablename__ = "branches"
    __table_args__ = (Index(None, "workspace_id", "order"),)

    name: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    order: Mapped[int]
    closed_on_holidays: Mapped[bool] = mapped_column(default=False)

    hours: Mapped[list[OpeningHours]] = relationship(
        lazy="selectin",
        cascade="all, delete-orphan",
        order_by=(OpeningHours.weekday, OpeningHours.opens),
    )
