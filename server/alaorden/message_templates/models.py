from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from alaorden.database import WorkspaceEntity
from alaorden.message_templates.variables import list_variables


class TemplateCategory(StrEnum):
    UTILITY = auto()
    MARKETING = auto()


class TemplateStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    PAUSED = auto()
    DISABLED = auto()


class HeaderMediaKind(StrEnum):
    """The values equal those of `MediaKind`."""

    IMAGE = auto()
    VIDEO = auto()
    DOCUMENT = auto()


class MessageTemplate(WorkspaceEntity):
    """A copy of a template of the workspace's WhatsApp account.

    `is_supported` is false if sending needs values beyond the body's variables and a header file.
    `header_attachment_id` is the file given at creation, which a chat sends by default.
    """

    __tablename__ = "message_templates"
    __table_args__ = (UniqueConstraint("workspace_id", "name", "language"),)

    external_id: Mapped[str]
    name: Mapped[str]
    language: Mapped[str]
    category: Mapped[TemplateCategory]
    status: Mapped[TemplateStatus]
    rejection_reason: Mapped[str | None]
    is_supported: Mapped[bool] = mapped_column(default=True)
    header_text: Mapped[str | None]
    header_media_kind: Mapped[HeaderMediaKind | None]
    header_attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL"), index=True
    )
    body: Mapped[str]
    footer: Mapped[str | None]
    button_labels: Mapped[list[str]] = mapped_column(default=list)
    examples: Mapped[dict[str, str]] = mapped_column(default=dict)

    @property
    def variables(self) -> list[str]:
        return list_variables(self.body)

    @property
    def can_send(self) -> bool:
        return self.status is TemplateStatus.APPROVED and self.is_supported
