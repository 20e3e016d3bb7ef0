from alaorden.channels.authorization.attempts import discard_pending_authorization
from alaorden.channels.hooks import channel_status_changed
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelStatus


@channel_status_changed.subscribe
def end_superseded_authorization(channel: Channel) -> None:
    """A login page left open must not undo a later disconnection or a pasted token."""
    if channel.status in (ChannelStatus.CONNECTED, ChannelStatus.DISCONNECTED):
        discard_pending_authorization(channel)
