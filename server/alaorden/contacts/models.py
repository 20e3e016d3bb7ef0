from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.database import WorkspaceEntity
from alaorden.text import build_fold_sql

SEARCHED_FIELDS_SQL = "name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '')"


class Contact(WorkspaceEntity):
    """`name` is empty when the provider gave none. `phone` is in E.164, `email` in lower case."""

    __tablename__ = "contacts"
    __table_args__ = (
        UniqueConstraint("workspace_id", "phone"),
        UniqueConstraint("workspace_id", "email"),
        Index(
            None,
            "workspace_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    email: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(default=list)
    opt_out: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = mapped_column(
        Computed(build_fold_sql(SEARCHED_FIELDS_SQL), persisted=True)
    )


class ContactIdentity(WorkspaceEntity):
    """A contact's address on one channel. `phone` is an alias of a WhatsApp user ID."""

    __tablename__ = "contact_identities"
    __table_args__ = (
        UniqueConstraint("workspace_id", "kind", "external_id"),
        Index(None, "workspace_id", "phone"),
    )

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[ChannelKind]
    external_id: Mapped[str]
    username: Mapped[str | None]
    phone: Mapped[str | None]

    contact: Mapped[Contact] = relationship()

    def to_customer(self) -> Customer:
        return Customer(
            external_id=self.external_id,
            name=self.contact.name or None,
            username=self.username,
            phone=self.phone,
            email=self.external_id if self.kind is ChannelKind.EMAIL else None,
        )
