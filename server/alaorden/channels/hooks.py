from alaorden.channels.models import Channel
from alaorden.hooks import Hook

channel_status_changed: Hook[[Channel]] = Hook()
