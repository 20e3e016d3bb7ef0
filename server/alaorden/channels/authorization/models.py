from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.accounts.models import Member
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelErrorCode
from alaorden.database import WorkspaceEntity
from alaorden.encryption import EncryptedJson


class AuthorizationState(WorkspaceEntity):
    """An unused OAuth `state` value, stored as a hash."""

    __tablename__ = "authorization_states"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    purpose: Mapped[str]
    value_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    data: Mapped[dict[str, str]] = mapped_column(EncryptedJson)

    member: Mapped[Member] = relationship()


class AuthorizationStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class ChannelAuthorization(WorkspaceEntity):
    """The latest attempt to authorise a channel. Its failure leaves a working account as it is."""

    __tablename__ = "channel_authorizations"

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), unique=True
    )
    status: Mapped[AuthorizationStatus] = mapped_column(default=AuthorizationStatus.PENDING)
    error: Mapped[ChannelErrorCode | None]
    expires_at: Mapped[datetime]

    channel: Mapped[Channel] = relationship()
