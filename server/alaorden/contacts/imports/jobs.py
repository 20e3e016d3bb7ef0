"""Reads an uploaded spreadsheet for its preview, then imports it in resumable batches."""

from datetime import timedelta
from itertools import islice
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from sqlalchemy import delete

from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.files import open_stored_file
from alaorden.attachments.intake import create_temporary_file
from alaorden.attachments.models import Attachment
from alaorden.batching import iter_batches
from alaorden.clock import get_now
from alaorden.contacts.imports.batches import BatchImporter
from alaorden.contacts.imports.columns import COLUMN_ALIASES, ContactColumn, complete_mapping
from alaorden.contacts.imports.models import ContactImport, ImportColumn, ImportStatus
from alaorden.contacts.limits import MAX_IMPORT_ROW_COUNT
from alaorden.database import db, lock_row
from alaorden.jobs.background import define_tick
from alaorden.jobs.queue import QueueName, define_job
from alaorden.realtime.events import publish_change
from alaorden.spreadsheets.errors import SpreadsheetError, SpreadsheetErrorCode
from alaorden.spreadsheets.isolated import TableSummary, extract_table
from alaorden.spreadsheets.rows import read_rows

BATCH_SIZE = 1000
INFERENCE_ROW_COUNT = 50
SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 60
RETENTION = timedelta(days=7)


def open_import_file(attachment_id: UUID | None) -> IO[bytes]:
    return open_stored_file(db.session.get_one(Attachment, attachment_id).storage_id)


def build_columns(table: TableSummary[ContactColumn], rows_file: IO[bytes]) -> list[ImportColumn]:
    samples: list[list[str]] = [[] for _ in table.headers]
    for row in read_rows(rows_file):
        for column_samples, cell in zip(samples, row.cells, strict=True):
            if cell and len(column_samples) < SAMPLE_COUNT:
                column_samples.append(cell[:MAX_SAMPLE_LENGTH])
    first_rows = list(islice(read_rows(rows_file), INFERENCE_ROW_COUNT))
    mapping = complete_mapping(table.mapping, first_rows)
    return [
        ImportColumn(header=header[:MAX_SAMPLE_LENGTH], samples=column_samples, field=field)
        for header, column_samples, field in zip(table.headers, samples, mapping, strict=True)
    ]


def build_preview(contact_import: ContactImport) -> None:
    """Read every row, so that a file past a limit is refused before anything is imported."""
    with open_import_file(contact_import.upload_id) as upload, TemporaryFile() as rows_file:
        table = extract_table(
            upload,
            rows_file,
            COLUMN_ALIASES,
            max_row_count=MAX_IMPORT_ROW_COUNT,
            sheet_name=contact_import.sheet_name,
        )
        if table.row_count == 0 and len(table.sheet_names) <= 1:
            raise SpreadsheetError(SpreadsheetErrorCode.EMPTY_FILE, "file has only a header")
        columns = build_columns(table, rows_file)
        stored_rows = create_temporary_file(contact_import.workspace_id, rows_file, RETENTION)
    if contact_import.rows_file_id:  # Another sheet was read before.
        delete_attachments(Attachment.id == contact_import.rows_file_id)
    contact_import.rows_file_id, contact_import.row_count = stored_rows.id, table.row_count
    contact_import.sheet_name, contact_import.sheet_names = table.sheet_name, table.sheet_names
    contact_import.columns, contact_import.status = columns, ImportStatus.READY


def end_import(contact_import: ContactImport, error_code: str | None = None) -> None:
    contact_import.status = ImportStatus.FAILED if error_code else ImportStatus.DONE
    contact_import.error_code = error_code
    delete_attachments(Attachment.id.in_([contact_import.upload_id, contact_import.rows_file_id]))
    if contact_import.processed_count:
        publish_change(contact_import.workspace_id, "contacts")


def fail_import(import_id: UUID) -> None:
    if contact_import := db.session.get(ContactImport, import_id):
        end_import(contact_import, "import_interrupted")


@define_job(queue=QueueName.BULK, max_attempts=3, on_failure=fail_import)
def read_import(import_id: UUID) -> None:
    contact_import = db.session.get(ContactImport, import_id)
    if contact_import is None or contact_import.status is not ImportStatus.READING:
        return
    try:
        build_preview(contact_import)
    except SpreadsheetError as error:
        contact_import.error_row_number = error.row_number
        end_import(contact_import, error.code)


def enqueue_reading(contact_import: ContactImport) -> None:
    read_import.limit_per_workspace(contact_import.workspace_id).enqueue(contact_import.id)


@define_job(queue=QueueName.BULK, max_attempts=3, on_failure=fail_import)
def run_import(import_id: UUID) -> None:
    """Commit each batch with the counts, so that a restarted job continues after the last one."""
    contact_import = db.session.get(ContactImport, import_id)
    if contact_import is None or contact_import.status is not ImportStatus.IMPORTING:
        return
    importer = BatchImporter(contact_import)
    processed_count = contact_import.processed_count
    with open_import_file(contact_import.rows_file_id) as rows_file:
        rows = islice(read_rows(rows_file), processed_count, None)
        for batch in iter_batches(rows, BATCH_SIZE):
            if lock_row(contact_import).processed_count != processed_count:
                return  # Another worker has taken over.
            importer.import_batch(batch)
            processed_count += len(batch)
            db.session.commit()
    end_import(contact_import)


@define_tick(seconds=3600)
def delete_old_imports() -> None:
    """Samples and skipped rows are personal data, so they are not kept for long."""
    db.session.execute(
        delete(ContactImport).where(ContactImport.created_at < get_now() - RETENTION)
    )
