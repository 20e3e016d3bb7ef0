from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.channels.connection import disconnect_channel, fetch_channels
from alaorden.channels.models import Channel
from alaorden.channels.schemas import ChannelPageSchema, ChannelSchema
from alaorden.database import get_in_workspace

blueprint = Blueprint("channels", __name__)


@blueprint.get("/channels")
@require_member
@blueprint.response(200, ChannelPageSchema)
def list_channels() -> Page[Channel]:
    return Page(fetch_channels(get_current_member().workspace_id))


@blueprint.delete("/channels/<uuid:channel_id>/connection")
@require_owner
@blueprint.response(200, ChannelSchema)
def delete_channel_connection(channel_id: UUID) -> Channel:
    workspace_id = get_current_member().workspace_id
    return disconnect_channel(get_in_workspace(Channel, workspace_id, channel_id))
