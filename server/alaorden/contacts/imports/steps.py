"""The member's steps of an import: upload, choose a sheet and start."""

from collections.abc import Sequence
from typing import IO
from uuid import UUID

from sqlalchemy import select

from alaorden.accounts.models import Member
from alaorden.api.errors import ApiError, ConflictError, FieldError, NotFoundError
from alaorden.attachments.files import measure_size, normalize_file_name
from alaorden.attachments.intake import create_temporary_file
from alaorden.attachments.quota import require_storage_quota
from alaorden.contacts.imports.columns import ColumnMapping, ContactColumn
from alaorden.contacts.imports.jobs import RETENTION, enqueue_reading, run_import
from alaorden.contacts.imports.models import ContactImport, ImportStatus
from alaorden.database import db, get_in_workspace, insert_row, lock_row

MAX_LISTED_IMPORT_COUNT = 10


def get_own_import(member: Member, import_id: UUID) -> ContactImport:
    contact_import = get_in_workspace(ContactImport, member.workspace_id, import_id)
    if contact_import.member_id != member.id:
        raise NotFoundError("ContactImport", import_id)
    return contact_import


def fetch_started_imports(member: Member) -> Sequence[ContactImport]:
    return db.session.scalars(
        select(ContactImport)
        .filter_by(workspace_id=member.workspace_id, member_id=member.id)
        .where(ContactImport.status.in_([ImportStatus.IMPORTING, ImportStatus.DONE]))
        .order_by(ContactImport.created_at.desc())
        .limit(MAX_LISTED_IMPORT_COUNT)
    ).all()


def create_import(member: Member, file: IO[bytes], file_name: str | None) -> ContactImport:
    require_storage_quota(member.workspace_id, measure_size(file))
    contact_import = insert_row(
        ContactImport(
            workspace_id=member.workspace_id,
            member_id=member.id,
            file_name=normalize_file_name(file_name, "text/csv"),
            upload_id=create_temporary_file(member.workspace_id, file, RETENTION).id,
        )
    )
    enqueue_reading(contact_import)
    return contact_import


def lock_ready_import(contact_import: ContactImport) -> None:
    if lock_row(contact_import).status is not ImportStatus.READY:
        raise ConflictError("import_not_ready", f"The import is {contact_import.status}, not ready")


def select_sheet(contact_import: ContactImport, sheet_name: str) -> ContactImport:
    lock_ready_import(contact_import)
    if sheet_name not in contact_import.sheet_names:
        raise FieldError("sheetName", "not_found", "sheetName is not one of sheetNames")
    contact_import.sheet_name, contact_import.status = sheet_name, ImportStatus.READING
    enqueue_reading(contact_import)
    return contact_import


def start_import(
    contact_import: ContactImport, mapping: ColumnMapping, tags: list[str]
) -> ContactImport:
    lock_ready_import(contact_import)
    column_count = len(contact_import.columns)
    if len(mapping) != column_count:
        raise FieldError("mapping", "invalid", f"mapping must have {column_count} items")
    if ContactColumn.PHONE not in mapping and ContactColumn.EMAIL not in mapping:
        raise ApiError(422, "mapping_needs_address", "mapping must include phone or email")
    contact_import.columns = [
        {**column, "field": field}
        for column, field in zip(contact_import.columns, mapping, strict=True)
    ]
    contact_import.tags, contact_import.status = tags, ImportStatus.IMPORTING
    # One import at a time per workspace leaves bulk threads for the other workspaces.
    run_import.configure(lock=f"import:{contact_import.workspace_id}").enqueue(contact_import.id)
    return contact_import
