"""Deletes stored files that no attachment refers to."""

from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select, union

from alaorden.attachments.models import Attachment
from alaorden.batching import iter_batches
from alaorden.clock import get_now
from alaorden.config import get_config
from alaorden.database import db
from alaorden.jobs.background import define_tick
from alaorden.jobs.queue import QueueName, define_job
from alaorden.media.storage import get_storage

# A file is stored before its row is committed, so a recent one may only seem to be an orphan.
ORPHAN_MINIMUM_AGE = timedelta(days=1)
BATCH_SIZE = 1000


@define_job(queue=QueueName.BULK)
def delete_unreferenced_files(storage_ids: list[str]) -> None:
    columns = (Attachment.storage_id, Attachment.preview_storage_id)
    referenced_ids = db.session.scalars(
        union(*(select(column).where(column.in_(storage_ids)) for column in columns))
    )
    for storage_id in set(storage_ids).difference(referenced_ids):
        get_storage(get_config()).delete(storage_id)


def enqueue_file_deletion(storage_ids: Iterable[str]) -> None:
    for batch in iter_batches(storage_ids, BATCH_SIZE):
        delete_unreferenced_files.enqueue(batch)


def delete_attachments(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files once the transaction has committed."""
    rows = db.session.execute(
        delete(Attachment)
        .where(*conditions)
        .returning(Attachment.storage_id, Attachment.preview_storage_id)
    )
    enqueue_file_deletion([storage_id for row in rows for storage_id in row if storage_id])


@define_tick(seconds=3600)
def delete_expired_uploads() -> None:
    delete_attachments(Attachment.expires_at < get_now())


@define_tick(seconds=6 * 3600)
def delete_orphaned_files() -> None:
    cutoff = get_now() - ORPHAN_MINIMUM_AGE
    enqueue_file_deletion(get_storage(get_config()).list_ids_older_than(cutoff))
