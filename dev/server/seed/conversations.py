"""A week of chats, dated relative to now, and the team's quick replies."""

import json
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from alaorden.channels.connection import get_channel
from alaorden.channels.types import ChannelKind, MediaKind, MessageKind
from alaorden.channels.updates import Customer, InboundMedia
from alaorden.clock import get_now
from alaorden.contacts.identities import resolve_identity
from alaorden.conversations.lifecycle import resolve_chat
from alaorden.conversations.models import Author, Conversation, ConversationStatus
from alaorden.quick_replies.library import save_quick_reply
from alaorden.quick_replies.models import QuickReply
from dev.providers.simulator.samples import create_sample
from dev.server.seed.demo import Demo
from dev.server.seed.history import add_past_message

SEED_ORDER = 10
MESSAGE_INTERVAL = timedelta(minutes=1)
QUICK_REPLIES = {
    "hola": "¡Hola, {{name}}! Gracias por escribir a {{business}}. ¿En qué te puedo ayudar?",
    "pago": "Puedes pagar por Nequi o Daviplata al 310 555 0001, o en efectivo al recibir.",
    "gracias": "¡Con mucho gusto, {{name}}! Siempre a la orden.",
}


def create_sample_media(media_kind: str) -> InboundMedia:
    file_name, mime_type, content = create_sample(media_kind)
    return InboundMedia(
        kind=MediaKind(media_kind), file_name=file_name, mime_type=mime_type, content=content
    )


def add_line(demo: Demo, conversation: Conversation, sent_at: datetime, line: list[str]) -> None:
    """`line` holds the speaker, the body and optionally a media kind."""
    speaker, body, *media_kinds = line
    member = {"owner": demo.owner, "agent": demo.agent, "note": demo.agent}.get(speaker)
    add_past_message(
        conversation,
        Author.AGENT if member else Author(speaker),
        sent_at,
        tuple(create_sample_media(media_kind) for media_kind in media_kinds),
        body=body,
        author_id=member and member.id,
        **({"kind": MessageKind.NOTE} if speaker == "note" else {}),
    )


def add_chat(demo: Demo, chat: dict[str, Any]) -> Conversation:
    channel = get_channel(demo.workspace.id, ChannelKind(chat["channel"]))
    customer = Customer(
        external_id=chat["id"],
        name=chat["name"],
        username=chat.get("username"),
        phone=chat["id"] if channel.kind is ChannelKind.WHATSAPP else None,
    )
    conversation = resolve_chat(
        channel, resolve_identity(demo.workspace.id, channel.kind, customer)
    )
    assignee = {"owner": demo.owner, "agent": demo.agent}.get(chat.get("assignee", ""))
    conversation.assignee_id = assignee.id if assignee else None
    conversation.status = ConversationStatus(chat.get("status", "open"))
    conversation.ai_enabled = chat.get("ai", False)
    conversation.unread = chat.get("unread", 0)

    last_sent_at = get_now() - timedelta(minutes=chat["minutesAgo"])
    for index, line in enumerate(chat["messages"], start=1 - len(chat["messages"])):
        add_line(demo, conversation, last_sent_at + index * MESSAGE_INTERVAL, line)
    return conversation


def seed(demo: Demo) -> None:
    for chat in json.loads(Path(__file__).with_suffix(".json").read_text(encoding="utf-8")):
        conversation = demo.conversations[chat["name"]] = add_chat(demo, chat)
        demo.contacts[chat["name"]] = conversation.contact
    for shortcut, body in QUICK_REPLIES.items():
        save_quick_reply(QuickReply(workspace_id=demo.workspace.id), shortcut, body)
