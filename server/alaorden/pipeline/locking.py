from uuid import UUID

from alaorden.database import lock_key


def lock_pipeline(workspace_id: UUID) -> None:
    """Serialise a workspace's stage and deal writes. Call it before loading the rows to change."""
    lock_key(f"pipeline:{workspace_id}")
