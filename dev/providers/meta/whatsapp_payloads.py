"""Builders of WhatsApp webhook payloads."""

import time

from dev.providers import customer_message as samples
from dev.providers.accounts import JsonObject, build_business_account_id
from dev.providers.customer_message import CustomerMessage

# The user ID of a customer with a visible number is this prefix and the phone's digits.
PHONE_USER_ID_PREFIX = "CO.P"


def build_change(phone_number_id: str, value: JsonObject, field: str = "messages") -> JsonObject:
    """Wrap `value`. Only the fields that concern a phone number have `metadata`."""
    if field in ("messages", "smb_message_echoes", "user_preferences", "history"):
        metadata = {"phone_number_id": phone_number_id}
        value = {"messaging_product": "whatsapp", "metadata": metadata, **value}
    entry = {
        "id": build_business_account_id(phone_number_id),
        "changes": [{"field": field, "value": value}],
    }
    return {"object": "whatsapp_business_account", "entry": [entry]}


def build_status(
    phone_number_id: str,
    message_id: str,
    status: str,
    *,
    callback_data: str | None = None,
    error_code: int | None = None,
) -> JsonObject:
    item: JsonObject = {"id": message_id, "status": status, "timestamp": str(int(time.time()))}
    if callback_data:
        item["biz_opaque_callback_data"] = callback_data
    if error_code:
        item["errors"] = [{"code": error_code, "title": "Message failed"}]
    return build_change(phone_number_id, {"statuses": [item]})


def build_message(phone_number_id: str, message: CustomerMessage) -> JsonObject:
    phone = message.customer_id if message.customer_id.isdecimal() else None
    user_id = f"{PHONE_USER_ID_PREFIX}{phone}" if phone else message.customer_id
    item = {
        "id": message.id,
        "timestamp": str(int(message.sent_at.timestamp())),
        **build_content(message),
    }
    if message.type == "echo":
        item |= {"to_user_id": user_id} | ({"to": phone} if phone else {})
        return build_change(phone_number_id, {"message_echoes": [item]}, "smb_message_echoes")
    item |= {"from_user_id": user_id} | ({"from": phone} if phone else {})
    contact = {"profile": {"name": message.customer_name}, "user_id": user_id}
    contacts = [contact | ({"wa_id": phone} if phone else {})]
    return build_change(phone_number_id, {"contacts": contacts, "messages": [item]})


def wrap_content(message_type: str, content: object) -> JsonObject:
    return {"type": message_type, message_type: content}


def build_content(message: CustomerMessage) -> JsonObject:
    text = wrap_content("text", {"body": message.text})
    if file := message.file:
        media: JsonObject = {"id": file.id, "mime_type": file.mime_type}
        if message.type == "voice":
            return wrap_content("audio", media | {"voice": True})
        media |= {"filename": file.name} if message.type == "document" else {}
        return wrap_content(
            message.type, media | ({"caption": message.text} if message.text else {})
        )
    match message.type:
        case "text" | "echo":
            return text | ({"context": {"id": message.target_id}} if message.target_id else {})
        case "ad":
            referral = {"source_type": "ad", "source_id": "1", "headline": samples.AD_HEADLINE}
            return text | {"referral": referral}
        case "location":
            place = {"name": samples.LOCATION_NAME, "address": samples.LOCATION_ADDRESS}
            return wrap_content("location", samples.LOCATION | place)
        case "contact":
            name = {"formatted_name": samples.CONTACT_NAME}
            card = {"name": name, "phones": [{"phone": samples.CONTACT_PHONE}]}
            return wrap_content("contacts", [card])
        case "button":
            return wrap_content("button", {"payload": message.text, "text": message.text})
        case "reaction":
            reaction = {"message_id": message.target_id, "emoji": message.text}
            return wrap_content("reaction", reaction)
        case "edit":
            return wrap_content("edit", {"original_message_id": message.target_id, "message": text})
        case "delete":
            return wrap_content("revoke", {"original_message_id": message.target_id})
        case _:
            return {"type": "unsupported", "errors": [{"code": 131051}]}
