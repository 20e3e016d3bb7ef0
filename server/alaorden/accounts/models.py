from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.database import Base, Entity, WorkspaceEntity


class Role(StrEnum):
    OWNER = auto()
    AGENT = auto()


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class Workspace(Entity):
    """`owner_id` is the user who receives what has no other assignee."""

    __tablename__ = "workspaces"

    name: Mapped[str]
    country: Mapped[str] = mapped_column(default="CO")
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    profile_step: Mapped[int] = mapped_column(default=0)
    timezone: Mapped[str] = mapped_column(default="America/Bogota")
    restrict_agents: Mapped[bool] = mapped_column(default=False)


class Member(WorkspaceEntity):
    """A removed member keeps their row, so that the history keeps their name."""

    __tablename__ = "members"
    __table_args__ = (Index(None, "workspace_id"),)

    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    role: Mapped[Role]
    display_name: Mapped[str]
    removed_at: Mapped[datetime | None]

    workspace: Mapped[Workspace] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User | None] = relationship()


class AuthSession(Entity):
    """One signed-in device. Deleting the row revokes its tokens at once.

    `previous_token_id` stays valid until the new tokens are first used, so that a lost refresh
    response does not sign the user out.
    """

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    token_id: Mapped[UUID]
    previous_token_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]

    member: Mapped[Member] = relationship(lazy="joined", innerjoin=True)


class RateLimit(Base):
    __tablename__ = "rate_limits"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Invitation(WorkspaceEntity):
    """Joining deletes the row, so a code works once. `name` reminds the owner whom it is for."""

    __tablename__ = "invitations"
    __table_args__ = (Index(None, "workspace_id"),)

    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[Role]
    expires_at: Mapped[datetime]


class PasswordReset(Entity):
    """A request for any address. `code_hash` is set only when a user has that address."""

    __tablename__ = "password_resets"

    email: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
