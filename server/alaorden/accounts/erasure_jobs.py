"""Erases a workspace whose only member has deleted their account."""

from uuid import UUID

from sqlalchemy import delete

from alaorden.accounts.models import User, Workspace
from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.models import Attachment
from alaorden.channels.connection import disconnect_channel, fetch_channels
from alaorden.database import db
from alaorden.jobs.queue import QueueName, define_job
from alaorden.realtime.models import Event, EventCounter


@define_job(queue=QueueName.BULK)
def erase_workspace(workspace_id: UUID) -> None:
    workspace = db.session.get(Workspace, workspace_id)
    if workspace is None:
        return
    owner_id = workspace.owner_id
    for channel in fetch_channels(workspace_id):
        disconnect_channel(channel)
    # Events are written at commit, so this precedes their deletion.
    db.session.commit()
    delete_attachments(Attachment.workspace_id == workspace_id)
    db.session.execute(delete(Event).where(Event.workspace_id == workspace_id))
    db.session.execute(delete(EventCounter).where(EventCounter.workspace_id == workspace_id))
    db.session.execute(delete(Workspace).where(Workspace.id == workspace_id))
    db.session.execute(delete(User).where(User.id == owner_id))
