"""Builders of Facebook and Instagram webhook payloads."""

import time

from alaorden.channels.types import ChannelKind
from dev.providers import customer_message as samples
from dev.providers.accounts import JsonObject
from dev.providers.customer_message import CustomerMessage

ATTACHMENT_TYPES = {"voice": "audio", "document": "file"}


def build_event(
    kind: ChannelKind, account_id: str, customer_id: str, content: JsonObject
) -> JsonObject:
    """Wrap `content` as an event from the customer or, for an echo, to the customer."""
    parties = [{"id": customer_id}, {"id": account_id}]
    sender, recipient = parties[::-1] if content.get("message", {}).get("is_echo") else parties
    event = {"sender": sender, "recipient": recipient, "timestamp": int(time.time() * 1000)}
    return {
        "object": "instagram" if kind is ChannelKind.INSTAGRAM else "page",
        "entry": [{"id": account_id, "messaging": [event | content]}],
    }


def build_message(
    kind: ChannelKind, account_id: str, message: CustomerMessage, file_url: str | None = None
) -> JsonObject:
    timestamp = {"timestamp": int(message.sent_at.timestamp() * 1000)}
    content = build_content(message, file_url) | timestamp
    return build_event(kind, account_id, message.customer_id, content)


def build_content(message: CustomerMessage, file_url: str | None) -> JsonObject:
    body: JsonObject = {"mid": message.id} | ({"text": message.text} if message.text else {})
    if file_url:
        attachment_type = ATTACHMENT_TYPES.get(message.type, message.type)
        attachment = {"type": attachment_type, "payload": {"url": file_url}}
        return {"message": body | {"attachments": [attachment]}}
    match message.type:
        case "text":
            quote = {"reply_to": {"mid": message.target_id}} if message.target_id else {}
            return {"message": body | quote}
        case "echo":
            return {"message": body | {"is_echo": True}}
        case "ad":
            referral = {"source": "ADS", "ads_context_data": {"ad_title": samples.AD_HEADLINE}}
            return {"message": body | {"referral": referral}}
        case "button":
            return {"postback": {"mid": message.id, "title": message.text, "payload": "CHOICE"}}
        case "reaction":
            action = "react" if message.text else "unreact"
            return {"reaction": {"mid": message.target_id, "action": action, "emoji": message.text}}
        case "edit":
            return {"message_edit": {"mid": message.target_id, "text": message.text}}
        case "delete":
            return {"message": {"mid": message.target_id, "is_deleted": True}}
        case _:
            return {"message": {"mid": message.id, "is_unsupported": True}}
