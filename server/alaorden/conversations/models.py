from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.attachments.models import Attachment
from alaorden.channels.models import Channel
from alaorden.channels.types import FailureReason, MessageKind, SendState
from alaorden.channels.updates import MessageDetails
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.database import WorkspaceEntity
from alaorden.text import build_fold_sql

SEARCHED_TEXT_SQL = build_fold_sql(
    "left(body, 20000) || ' ' || left(coalesce(details -> 'email' ->> 'subject', ''), 1000)"
)
SEARCH_VECTOR_SQL = (
    f"strip(to_tsvector('simple', regexp_replace({SEARCHED_TEXT_SQL}, '[^a-z0-9]+', ' ', 'g')))"
)


class ConversationStatus(StrEnum):
    OPEN = auto()
    PENDING = auto()
    CLOSED = auto()


class Direction(StrEnum):
    IN = auto()
    OUT = auto()


class Author(StrEnum):
    CONTACT = auto()
    AGENT = auto()
    AI = auto()
    BOT = auto()
    CAMPAIGN = auto()
    REMINDER = auto()
    SYSTEM = auto()


class Conversation(WorkspaceEntity):
    """A customer's single chat on a channel or, with a `subject`, one email thread."""

    __tablename__ = "conversations"
    __table_args__ = (
        Index(None, "identity_id"),
        Index(
            "uq_conversations_chat",
            "identity_id",
            unique=True,
            postgresql_where=text("subject IS NULL"),
        ),
        Index(None, "workspace_id", "status", "last_message_at", "id"),
        Index(
            "ix_conversations_ai_enabled",
            *("workspace_id", "status", "last_message_at", "id"),
            postgresql_where=text("ai_enabled"),
        ),
        Index(None, "assignee_id", "status", "last_message_at", "id"),
        Index(None, "channel_id", "status", "last_message_at", "id"),
    )

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    identity_id: Mapped[UUID] = mapped_column(
        ForeignKey("contact_identities.id", ondelete="CASCADE")
    )
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    ai_enabled: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ConversationStatus]
    unread: Mapped[int] = mapped_column(default=0)
    subject: Mapped[str | None]
    last_message_id: Mapped[UUID | None]
    last_message_at: Mapped[datetime]
    last_inbound_at: Mapped[datetime | None]
    last_agent_reply_at: Mapped[datetime | None]

    contact: Mapped[Contact] = relationship()
    identity: Mapped[ContactIdentity] = relationship()
    channel: Mapped[Channel] = relationship()


class Message(WorkspaceEntity):
    """`created_at` is the provider's timestamp for a message that came from a provider.

    `read` means read by staff on an inbound message, and by the customer on an outbound one.
    `send_started_at` is committed before each provider request, so that none is repeated blindly.
    """

    __tablename__ = "messages"
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012
    __table_args__ = (
        UniqueConstraint("channel_id", "external_id"),
        Index(
            "uq_messages_client_id",
            "workspace_id",
            "client_id",
            unique=True,
            postgresql_where=text("client_id IS NOT NULL"),
        ),
        Index(None, "conversation_id", "created_at", "id"),
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "search_vector", postgresql_using="gin"),
        Index("ix_messages_queued", "channel_id", postgresql_where=text("send_state = 'queued'")),
        Index("ix_messages_starred", "conversation_id", postgresql_where=text("starred")),
        Index(None, "reply_to_id", postgresql_where=text("reply_to_id IS NOT NULL")),
        CheckConstraint(
            "kind NOT IN ('note', 'notice') OR send_state IS NULL", name="internal_is_never_sent"
        ),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    channel_id: Mapped[UUID]
    direction: Mapped[Direction]
    author: Mapped[Author]
    author_id: Mapped[UUID | None]
    kind: Mapped[MessageKind]
    body: Mapped[str] = mapped_column(default="")
    body_html: Mapped[str | None] = mapped_column(deferred=True)
    details: Mapped[MessageDetails] = mapped_column(JSONB, default=dict)
    to_list: Mapped[list[str]] = mapped_column(default=list)
    cc_list: Mapped[list[str]] = mapped_column(default=list)
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="SET NULL"))
    reaction: Mapped[str | None]
    starred: Mapped[bool] = mapped_column(default=False)
    read: Mapped[bool] = mapped_column(default=False)
    allows_automatic_reply: Mapped[bool] = mapped_column(default=False)
    external_id: Mapped[str | None]
    client_id: Mapped[str | None]
    send_state: Mapped[SendState | None]
    send_started_at: Mapped[datetime | None]
    failure_reason: Mapped[FailureReason | None]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )

    conversation: Mapped[Conversation] = relationship()
    reply_to: Mapped["Message | None"] = relationship(remote_side="Message.id", viewonly=True)
    attachments: Mapped[list[Attachment]] = relationship(order_by=Attachment.id, viewonly=True)
