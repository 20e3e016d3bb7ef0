from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from alaorden.database import WorkspaceEntity


class QuickReply(WorkspaceEntity):
    __tablename__ = "quick_replies"
    __table_args__ = (UniqueConstraint("workspace_id", "shortcut"),)

    shortcut: Mapped[str]
    body: Mapped[str]
