"""Lists and saves a workspace's quick replies."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from alaorden.api.errors import ConflictError, FieldError
from alaorden.database import db, insert_row, lock_key
from alaorden.quick_replies.models import QuickReply
from alaorden.realtime.events import publish_change

MAX_QUICK_REPLIES = 300


def fetch_quick_replies(workspace_id: UUID) -> Sequence[QuickReply]:
    return db.session.scalars(
        select(QuickReply).filter_by(workspace_id=workspace_id).order_by(QuickReply.shortcut)
    ).all()


def save_quick_reply(quick_reply: QuickReply, shortcut: str, body: str) -> QuickReply:
    workspace_id, shortcut = quick_reply.workspace_id, shortcut.lower()
    lock_key(f"quick-replies:{workspace_id}")
    others = [other for other in fetch_quick_replies(workspace_id) if other is not quick_reply]
    if any(other.shortcut == shortcut for other in others):
        raise FieldError("shortcut", "shortcut_taken", f"Shortcut {shortcut!r} already exists")
    if len(others) >= MAX_QUICK_REPLIES:
        raise ConflictError("limit_reached", f"The limit is {MAX_QUICK_REPLIES} quick replies")
    quick_reply.shortcut, quick_reply.body = shortcut, body
    publish_change(workspace_id, "quickReplies")
    return insert_row(quick_reply)


def delete_quick_reply(quick_reply: QuickReply) -> None:
    publish_change(quick_reply.workspace_id, "quickReplies")
    db.session.delete(quick_reply)
