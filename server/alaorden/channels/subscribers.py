from alaorden.accounts.hooks import workspace_created
from alaorden.accounts.models import Workspace
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.database import db


@workspace_created.subscribe
def create_channels(workspace: Workspace) -> None:
    db.session.add_all(Channel(workspace_id=workspace.id, kind=kind) for kind in ChannelKind)
