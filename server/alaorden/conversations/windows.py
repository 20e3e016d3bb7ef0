"""The period after a customer's message in which a channel accepts free-form replies."""

from datetime import datetime

from alaorden.channels.registry import get_rules
from alaorden.channels.types import ChannelKind
from alaorden.clock import get_now
from alaorden.conversations.models import Author, Conversation


def get_window_end(
    kind: ChannelKind, last_inbound_at: datetime | None, created_at: datetime, author: Author
) -> datetime | None:
    """Return None on a channel with no window, and `created_at` if the customer never wrote."""
    rules = get_rules(kind)
    if rules.reply_window is None:
        return None
    if last_inbound_at is None:
        return created_at
    if author is Author.AGENT and rules.agent_reply_window:
        return last_inbound_at + rules.agent_reply_window
    return last_inbound_at + rules.reply_window


def is_window_open(conversation: Conversation, author: Author) -> bool:
    window_end = get_window_end(
        conversation.channel.kind, conversation.last_inbound_at, conversation.created_at, author
    )
    return window_end is None or get_now() < window_end
