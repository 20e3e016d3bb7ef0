"""Sends a simulated customer's message through the account's fake provider."""

from typing import get_args

from flask import url_for

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import Account, JsonObject, RecordedMessage, StoredFile
from dev.providers.customer_message import CustomerMessage, MessageType
from dev.providers.meta import messenger_payloads, whatsapp_payloads
from dev.providers.state import generate_id
from dev.providers.telegram.payloads import build_update
from dev.providers.telegram.updates import deliver_update
from dev.providers.webhooks import build_meta_webhook, post_webhook

FILE_TYPES = ("image", "video", "voice", "document", "sticker")
UNAVAILABLE_TYPES = {
    ChannelKind.WHATSAPP: (),
    ChannelKind.FACEBOOK: ("location", "contact"),
    ChannelKind.INSTAGRAM: ("location", "contact", "edit"),
    ChannelKind.TELEGRAM: ("button", "ad", "echo", "delete"),
}
MESSAGE_ID_PREFIXES = {
    ChannelKind.WHATSAPP: "wamid.",
    ChannelKind.FACEBOOK: "m_",
    ChannelKind.INSTAGRAM: "m_",
    ChannelKind.TELEGRAM: "",
}


def list_message_types(kind: ChannelKind) -> list[str]:
    return [name for name in get_args(MessageType) if name not in UNAVAILABLE_TYPES[kind]]


def generate_message_id(kind: ChannelKind) -> str:
    return MESSAGE_ID_PREFIXES[kind] + generate_id()


def get_file_url(file: StoredFile) -> str:
    return url_for(
        "meta.graph.download_public_file", file_id=file.id, name=file.name or "file", _external=True
    )


def build_payload(account: Account, message: CustomerMessage) -> JsonObject:
    if account.kind is ChannelKind.TELEGRAM:
        return build_update(message)
    if account.kind is ChannelKind.WHATSAPP:
        return whatsapp_payloads.build_message(account.id, message)
    file_url = get_file_url(message.file) if message.file else None
    return messenger_payloads.build_message(account.kind, account.id, message, file_url)


def record_message(account: Account, message: CustomerMessage) -> RecordedMessage:
    recorded = RecordedMessage(
        id=message.id,
        direction="out" if message.type == "echo" else "in",
        customer_id=message.customer_id,
        type=message.type,
        text=message.text,
        file=message.file,
        payload=build_payload(account, message),
        sent_at=message.sent_at,
    )
    account.messages.append(recorded)
    account.customer_names[message.customer_id] = message.customer_name
    if recorded.direction == "in":
        previous = account.last_inbound_times.get(message.customer_id, message.sent_at)
        account.last_inbound_times[message.customer_id] = max(previous, message.sent_at)
    return recorded


def deliver_payload(account: Account, payload: JsonObject) -> int | None:
    """Return the HTTP status of the webhook, if one was posted."""
    if account.kind is ChannelKind.TELEGRAM:
        return deliver_update(account, payload)
    return post_webhook(build_meta_webhook(account, payload))
