from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.attachments.models import Attachment
from alaorden.channels.models import Channel
from alaorden.channels.types import FailureReason
from alaorden.contacts.models import Contact
from alaorden.database import Entity, WorkspaceEntity


class CampaignStatus(StrEnum):
    DRAFT = auto()
    SCHEDULED = auto()
    SENDING = auto()
    PAUSED = auto()
    DONE = auto()
    FAILED = auto()
    CANCELLED = auto()


class HoldReason(StrEnum):
    """Why a campaign is not advancing. The first two end by themselves; the others pause it."""

    SENDING_HOURS = auto()
    DAILY_LIMIT = auto()
    CHANNEL_UNAVAILABLE = auto()
    TEMPLATE_UNAVAILABLE = auto()
    PROVIDER_REJECTING = auto()


class RecipientState(StrEnum):
    """Every state of a message, by the same value, and those of a recipient who has none."""

    PENDING = auto()
    QUEUED = auto()
    SENT = auto()
    DELIVERED = auto()
    FAILED = auto()
    EXCLUDED = auto()


SENT_STATES = (RecipientState.SENT, RecipientState.DELIVERED)
CONTACTED_STATES = (RecipientState.QUEUED, *SENT_STATES)
UNSENT_STATES = (RecipientState.PENDING, RecipientState.QUEUED)


class ExclusionReason(StrEnum):
    OPTED_OUT = auto()
    NO_ADDRESS = auto()
    WINDOW_CLOSED = auto()
    RECENTLY_CONTACTED = auto()


class Campaign(WorkspaceEntity):
    """`template` is the text with its placeholders.

    On WhatsApp, `template_id` is the approved template, `template_values` fills its variables,
    and `template` is derived from both. `next_batch_at` is set while the worker has work to do.
    """

    __tablename__ = "campaigns"
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "next_batch_at", postgresql_where=text("next_batch_at IS NOT NULL")),
    )

    name: Mapped[str]
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    segment_tags: Mapped[list[str]] = mapped_column(default=list)
    subject: Mapped[str] = mapped_column(default="")
    template: Mapped[str] = mapped_column(default="")
    template_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("message_templates.id", ondelete="SET NULL")
    )
    template_values: Mapped[dict[str, str]] = mapped_column(default=dict)
    fallback_name: Mapped[str] = mapped_column(default="")
    attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL"), index=True
    )
    daily_limit: Mapped[int | None]
    scheduled_at: Mapped[datetime | None]
    status: Mapped[CampaignStatus] = mapped_column(default=CampaignStatus.DRAFT)
    hold_reason: Mapped[HoldReason | None]
    next_batch_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    resumed_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]

    channel: Mapped[Channel] = relationship()
    attachment: Mapped[Attachment | None] = relationship()

    @property
    def sends_at(self) -> datetime | None:
        """When a scheduled campaign starts, or one on hold continues."""
        is_waiting = self.status is CampaignStatus.SCHEDULED or self.hold_reason is not None
        return self.next_batch_at if is_waiting else None


class CampaignRecipient(Entity):
    """One contact of a started campaign. Erasing the contact leaves the row for the counts.

    `file_message_id` is set where the channel needs the file in a message of its own. Neither
    message ID is a foreign key: erasure would then update the row twice in one cascade and fail.
    `queued_at` is the time for which the send was scheduled.
    """

    __tablename__ = "campaign_recipients"
    __table_args__ = (
        UniqueConstraint("contact_id", "campaign_id"),
        Index(None, "campaign_id", "state", "id"),
        Index(None, "channel_id", "queued_at"),
        Index(None, "file_message_id", postgresql_where=text("file_message_id IS NOT NULL")),
    )

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"))
    channel_id: Mapped[UUID]
    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id", ondelete="SET NULL"))
    message_id: Mapped[UUID | None] = mapped_column(index=True)
    file_message_id: Mapped[UUID | None]
    state: Mapped[RecipientState]
    exclusion_reason: Mapped[ExclusionReason | None]
    failure_reason: Mapped[FailureReason | None]
    queued_at: Mapped[datetime | None]
    replied_at: Mapped[datetime | None]

    campaign: Mapped[Campaign] = relationship()
    contact: Mapped[Contact | None] = relationship()
