"""When an automatic reply is allowed."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from alaorden.assistant.models import AssistantConfig
from alaorden.channels.types import ChannelKind
from alaorden.clock import get_now
from alaorden.company.opening_hours import is_branch_open
from alaorden.company.queries import list_branches
from alaorden.conversations.models import Author, Conversation, Message
from alaorden.database import db

AGENT_PAUSE = timedelta(minutes=10)
REPLY_LIMIT_PERIOD = timedelta(hours=24)
CHAT_REPLY_LIMIT = 40
EMAIL_REPLY_LIMIT = 5


def is_agent_active(conversation: Conversation) -> bool:
    replied_at = conversation.last_agent_reply_at
    return replied_at is not None and get_now() - replied_at < AGENT_PAUSE


def is_within_active_hours(config: AssistantConfig) -> bool:
    if config.active_always:
        return True
    now, timezone = get_now(), config.workspace.timezone
    start, end = config.active_from, config.active_until
    if start is None or end is None:
        branches = list_branches(config.workspace_id)
        return not any(is_branch_open(branch, now, timezone) for branch in branches)
    local_time = now.astimezone(ZoneInfo(timezone)).time()
    return start <= local_time < end if start < end else not end <= local_time < start


def may_assistant_reply(conversation: Conversation, config: AssistantConfig) -> bool:
    return (
        conversation.ai_enabled
        and not is_agent_active(conversation)
        and is_within_active_hours(config)
    )


def count_remaining_replies(conversation: Conversation) -> int:
    """The limit is per sender, because a mail responder can start a new thread each time."""
    sent_count = db.session.scalars(
        select(func.count(Message.id))
        .join(Conversation)
        .where(
            Conversation.identity_id == conversation.identity_id,
            Message.author.in_([Author.AI, Author.BOT]),
            Message.created_at > get_now() - REPLY_LIMIT_PERIOD,
        )
    ).one()
    is_email = conversation.channel.kind is ChannelKind.EMAIL
    return (EMAIL_REPLY_LIMIT if is_email else CHAT_REPLY_LIMIT) - sent_count
