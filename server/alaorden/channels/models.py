from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from alaorden.channels.adapter import ChannelAccount
from alaorden.channels.types import ChannelErrorCode, ChannelKind, ChannelStatus
from alaorden.database import WorkspaceEntity
from alaorden.encryption import EncryptedJson


class Channel(WorkspaceEntity):
    """A workspace has one row per kind from its creation, so reconnecting keeps the history."""

    __tablename__ = "channels"
    __table_args__ = (
        UniqueConstraint("workspace_id", "kind"),
        UniqueConstraint("kind", "external_account_id"),
    )

    kind: Mapped[ChannelKind]
    status: Mapped[ChannelStatus] = mapped_column(default=ChannelStatus.DISCONNECTED)
    external_account_id: Mapped[str | None]
    display_name: Mapped[str | None]
    last_error: Mapped[ChannelErrorCode | None]
    credentials: Mapped[dict[str, str] | None] = mapped_column(EncryptedJson)
    settings: Mapped[dict[str, str]] = mapped_column(default=dict)

    def to_account(self) -> ChannelAccount:
        return ChannelAccount(
            channel_id=self.id,
            external_account_id=self.external_account_id or "",
            credentials=self.credentials or {},
            settings=self.settings,
        )
