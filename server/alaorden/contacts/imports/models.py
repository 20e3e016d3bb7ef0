from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from alaorden.contacts.imports.rows import SkipReason
from alaorden.database import Entity, WorkspaceEntity


class ImportStatus(StrEnum):
    READING = auto()
    READY = auto()
    IMPORTING = auto()
    DONE = auto()
    FAILED = auto()


class ImportColumn(TypedDict):
    """`field` is a `ContactColumn`: suggested while `ready`, chosen by the member afterwards."""

    header: str
    samples: list[str]
    field: str | None


class ContactImport(WorkspaceEntity):
    """An uploaded spreadsheet. Its two files are deleted when the import ends."""

    __tablename__ = "contact_imports"
    __table_args__ = (Index(None, "workspace_id"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.READING)
    file_name: Mapped[str]
    upload_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL"), index=True
    )
    # The rows that the preview read, so that the import does not parse the upload again.
    rows_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL"), index=True
    )
    sheet_name: Mapped[str | None]
    sheet_names: Mapped[list[str]] = mapped_column(default=list)
    columns: Mapped[list[ImportColumn]] = mapped_column(JSONB, default=list)
    tags: Mapped[list[str]] = mapped_column(default=list)
    row_count: Mapped[int] = mapped_column(default=0)
    created_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    unchanged_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[str | None]
    error_row_number: Mapped[int | None]

    @property
    def processed_count(self) -> int:
        return self.created_count + self.updated_count + self.unchanged_count + self.skipped_count


class SkippedRow(Entity):
    __tablename__ = "contact_import_skipped_rows"
    __table_args__ = (Index(None, "import_id", "row_number", unique=True),)

    import_id: Mapped[UUID] = mapped_column(ForeignKey("contact_imports.id", ondelete="CASCADE"))
    row_number: Mapped[int]
    reason: Mapped[SkipReason]
    value: Mapped[str]
