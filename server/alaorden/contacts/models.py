from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.database import Base, WorkspaceEntity
from alaorden.text import build_fold_sql

SEARCHED_FIELDS_SQL = "name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '')"
SORT_NAME_SQL = f"CASE WHEN name = '' THEN '~' ELSE {build_fold_sql('name')} END"


class OptOutSource(StrEnum):
    STAFF = auto()
    IMPORT = auto()
    REPLY = auto()
    PROVIDER = auto()
    UNSUBSCRIBE_LINK = auto()


class Contact(WorkspaceEntity):
    """`name` is empty when the provider gave none. `phone` is in E.164, `email` in lower case."""

    __tablename__ = "contacts"
    __table_args__ = (
        UniqueConstraint("workspace_id", "phone"),
        UniqueConstraint("workspace_id", "email"),
        Index(None, "workspace_id", "sort_name", "id"),
        Index(None, "workspace_id", "tags", postgresql_using="gin"),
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
    notes: Mapped[str] = mapped_column(default="")
    opt_out: Mapped[bool] = mapped_column(default=False)
    opt_out_at: Mapped[datetime | None]
    opt_out_source: Mapped[OptOutSource | None]
    # Byte order, so that the `~` of a contact without a name sorts after the letters.
    sort_name: Mapped[str] = mapped_column(
        Text(collation="C"), Computed(SORT_NAME_SQL, persisted=True)
    )
    search_text: Mapped[str] = mapped_column(
        Computed(build_fold_sql(SEARCHED_FIELDS_SQL), persisted=True)
    )

    identities: Mapped[list["ContactIdentity"]] = relationship(
        order_by="ContactIdentity.created_at", viewonly=True
    )

    @property
    def handles(self) -> dict[str, str]:
        """Map each channel kind to the contact's latest handle there, else the provider's ID."""
        return {item.kind.value: item.handle or item.external_id for item in self.identities}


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

    @property
    def handle(self) -> str | None:
        """The address as people write it, which a bare provider ID is not."""
        if self.kind is ChannelKind.EMAIL:
            return self.external_id
        return self.phone or (f"@{self.username.removeprefix('@')}" if self.username else None)

    def to_customer(self) -> Customer:
        return Customer(
            external_id=self.external_id,
            name=self.contact.name or None,
            username=self.username,
            phone=self.phone,
            email=self.external_id if self.kind is ChannelKind.EMAIL else None,
        )


class SuppressedAddress(Base):
    """The opt-out of an erased contact, under a keyed hash of one of their addresses."""

    __tablename__ = "suppressed_addresses"

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    address_hash: Mapped[bytes] = mapped_column(primary_key=True)
    opt_out_at: Mapped[datetime | None]
    opt_out_source: Mapped[OptOutSource | None]
