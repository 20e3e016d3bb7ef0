"""Limits the stored bytes of a workspace. Customers' files count, but are never refused."""

from uuid import UUID

from sqlalchemy import func, select

from alaorden.api.errors import ApiError
from alaorden.attachments.models import Attachment
from alaorden.config import get_config
from alaorden.database import db

BYTES_PER_MEGABYTE = 1024 * 1024


def fetch_stored_bytes(workspace_id: UUID) -> int:
    """A file that several attachments share, as after forwarding, counts once."""
    files = (
        select(Attachment.storage_id, Attachment.size_bytes)
        .where(Attachment.workspace_id == workspace_id)
        .distinct()
        .subquery()
    )
    return db.session.scalar(select(func.sum(files.c.size_bytes))) or 0


def require_storage_quota(workspace_id: UUID, upload_bytes: int) -> None:
    quota_mb = get_config().workspace_storage_quota_mb
    if fetch_stored_bytes(workspace_id) + upload_bytes > quota_mb * BYTES_PER_MEGABYTE:
        raise ApiError(
            413,
            "storage_quota_exceeded",
            f"A file of {upload_bytes} bytes exceeds the workspace's quota of {quota_mb} MB",
        )
