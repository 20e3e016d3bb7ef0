from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from alaorden.channels.types import MediaKind
from alaorden.database import WorkspaceEntity


class AttachmentState(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class Attachment(WorkspaceEntity):
    """A file's metadata. Rows may share stored files, as after forwarding.

    An upload has `expires_at` until a message or a feature claims it. Inbound media is `pending`
    until the worker has fetched `provider_reference`.
    """

    __tablename__ = "attachments"
    __table_args__ = (
        Index(None, "workspace_id"),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    expires_at: Mapped[datetime | None]
    kind: Mapped[MediaKind]
    state: Mapped[AttachmentState]
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(default=0)
    storage_id: Mapped[str | None] = mapped_column(index=True)
    preview_storage_id: Mapped[str | None] = mapped_column(index=True)
    provider_reference: Mapped[str | None]
    content_id: Mapped[str | None]
    duration_sec: Mapped[int | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    width: Mapped[int | None]
    height: Mapped[int | None]
    transcript: Mapped[str | None]

    @property
    def is_audio(self) -> bool:
        return self.kind in (MediaKind.AUDIO, MediaKind.VOICE)

    @property
    def has_preview(self) -> bool:
        """A preview is a WebP thumbnail or, for audio, an AAC copy that every phone plays."""
        return self.preview_storage_id is not None
