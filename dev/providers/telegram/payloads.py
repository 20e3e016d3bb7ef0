"""Builders of Telegram updates."""

from dev.providers import customer_message as samples
from dev.providers.accounts import JsonObject
from dev.providers.customer_message import CustomerMessage
from dev.providers.state import generate_id


def build_update(message: CustomerMessage) -> JsonObject:
    user = {"id": int(message.customer_id), "first_name": message.customer_name}
    header = {
        "message_id": int(message.id),
        "date": int(message.sent_at.timestamp()),
        "from": user,
        "chat": user | {"type": "private"},
    }
    target = header | {"message_id": int(message.target_id or 0)}
    content: JsonObject
    if message.type == "reaction":
        reactions = [{"type": "emoji", "emoji": message.text}] if message.text else []
        content = {"message_reaction": target | {"new_reaction": reactions}}
    elif message.type == "edit":
        content = {"edited_message": target | {"text": message.text, "edit_date": header["date"]}}
    else:
        quote = {"reply_to_message": target} if message.target_id else {}
        content = {"message": header | quote | build_content(message)}
    return {"update_id": int(generate_id()), **content}


def build_content(message: CustomerMessage) -> JsonObject:
    if file := message.file:
        caption = {"caption": message.text} if message.text else {}
        if message.type == "image":
            return caption | {"photo": [{"file_id": "thumbnail"}, {"file_id": file.id}]}
        name = {"file_name": file.name} if message.type == "document" else {}
        return caption | {message.type: {"file_id": file.id, "mime_type": file.mime_type, **name}}
    match message.type:
        case "text":
            return {"text": message.text}
        case "location":
            venue = {"title": samples.LOCATION_NAME, "address": samples.LOCATION_ADDRESS}
            return {"location": samples.LOCATION, "venue": venue}
        case "contact":
            contact = {"first_name": samples.CONTACT_NAME, "phone_number": samples.CONTACT_PHONE}
            return {"contact": contact}
        case _:
            return {"dice": {"emoji": "🎲", "value": 4}}
