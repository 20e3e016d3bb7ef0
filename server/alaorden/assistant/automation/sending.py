"""Sends an automatic text, in as many messages as the channel's length limit requires."""

from textwrap import wrap

from alaorden.channels.adapter import ChannelRules
from alaorden.channels.registry import get_rules
from alaorden.conversations.models import Author, Conversation
from alaorden.conversations.outbound import Draft, create_outbound_message

MAX_BYTES_PER_CHARACTER = 4


def send_automatic_text(conversation: Conversation, text: str, author: Author = Author.AI) -> None:
    for body in split_text(text, get_rules(conversation.channel.kind)):
        create_outbound_message(conversation, Draft(author=author, body=body))


def split_text(text: str, rules: ChannelRules) -> list[str]:
    limit = rules.max_text_length
    parts = wrap(text, limit, replace_whitespace=False)
    if rules.counts_text_bytes and any(len(part.encode()) > limit for part in parts):
        return wrap(text, limit // MAX_BYTES_PER_CHARACTER, replace_whitespace=False)
    return parts
