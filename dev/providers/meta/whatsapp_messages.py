"""The fake WhatsApp send and upload endpoints."""

import time
from datetime import timedelta
from functools import partial

from flask import request

from dev.providers.accounts import Account, JsonObject, RecordedMessage, StoredFile
from dev.providers.meta.protocol import GraphError, delay_response, is_window_open, raise_fault
from dev.providers.meta.receipts import DELIVERY_DELAY_SECONDS, report_status
from dev.providers.meta.whatsapp_payloads import PHONE_USER_ID_PREFIX
from dev.providers.meta.whatsapp_templates import render_template
from dev.providers.state import generate_id, get_state
from dev.providers.webhooks import run_later

MEGABYTE = 1024 * 1024
MAX_BYTES_BY_TYPE_PREFIX = {
    "image/jpeg": 5 * MEGABYTE,
    "image/png": 5 * MEGABYTE,
    "image/webp": 500 * 1024,
    "audio/aac": 16 * MEGABYTE,
    "audio/amr": 16 * MEGABYTE,
    "audio/mpeg": 16 * MEGABYTE,
    "audio/mp4": 16 * MEGABYTE,
    "audio/ogg": 16 * MEGABYTE,
    "video/mp4": 16 * MEGABYTE,
    "video/3gpp": 16 * MEGABYTE,
    "application/pdf": 100 * MEGABYTE,
    "application/msword": 100 * MEGABYTE,
    "application/vnd.ms-": 100 * MEGABYTE,
    "application/vnd.openxmlformats-officedocument.": 100 * MEGABYTE,
    "text/plain": 100 * MEGABYTE,
}
WINDOW_CLOSED_CODE = 131047
READ_DELAY_SECONDS = 1


def upload_media() -> JsonObject:
    upload = request.files["file"]
    content = upload.read()
    limits = (
        limit
        for prefix, limit in MAX_BYTES_BY_TYPE_PREFIX.items()
        if upload.mimetype.startswith(prefix)
    )
    if request.form.get("messaging_product") != "whatsapp":
        raise GraphError(100, "The parameter messaging_product is required")
    if len(content) > next(limits, -1):
        raise GraphError(131053, "Media upload error")
    return {"id": get_state().store_file(upload.filename or "", upload.mimetype, content).id}


def send_message(account: Account) -> JsonObject:
    fault = account.pop_fault()
    raise_fault(account, fault)
    payload = request.get_json()
    text, file = read_content(account, payload)
    message = RecordedMessage(
        id=f"wamid.{generate_id()}",
        direction="out",
        customer_id=read_recipient(payload),
        type="voice" if payload.get("audio", {}).get("voice") else payload["type"],
        text=text,
        file=file,
        payload=payload,
    )
    account.messages.append(message)
    time.sleep(account.latency_seconds)
    # Meta accepts a message outside the window, and reports the failure in a status webhook.
    if message.type != "template" and not is_window_open(
        account, message.customer_id, timedelta(hours=24)
    ):
        message.status = "failed"
        report = partial(report_status, account, message, "failed", WINDOW_CLOSED_CODE)
        run_later(DELIVERY_DELAY_SECONDS, report)
    elif account.auto_deliver:
        run_later(DELIVERY_DELAY_SECONDS, partial(report_delivery, account, message))
    delay_response(fault)
    return {"messaging_product": "whatsapp", "messages": [{"id": message.id}]}


def report_delivery(account: Account, message: RecordedMessage) -> None:
    report_status(account, message, "sent")
    report_status(account, message, "delivered")
    if account.auto_read:
        time.sleep(READ_DELAY_SECONDS)
        report_status(account, message, "read")


def read_recipient(payload: JsonObject) -> str:
    if user_id := payload.get("recipient"):
        return str(user_id).removeprefix(PHONE_USER_ID_PREFIX)
    phone = str(payload.get("to", "")).removeprefix("+")
    if not phone.isdecimal():
        raise GraphError(131009, "The parameter `to` is not a phone number")
    return phone


def read_content(account: Account, payload: JsonObject) -> tuple[str, StoredFile | None]:
    content = payload[payload["type"]]
    if payload["type"] == "template":
        text, media_id = render_template(account, content)
        return text, get_uploaded_file(media_id) if media_id else None
    if payload["type"] == "text":
        if not 0 < len(content["body"]) <= 4096:
            raise GraphError(100, "Param text['body'] must have 1 to 4096 characters")
        return content["body"], None
    file = get_uploaded_file(content["id"])
    caption = content.get("caption", "")
    if len(caption) > (0 if payload["type"] in ("audio", "sticker") else 1024):
        raise GraphError(100, "Param caption is too long or not allowed")
    if content.get("voice") and not file.content.startswith(b"OggS"):
        raise GraphError(131053, "A voice message must be Ogg/Opus")
    return caption, file


def get_uploaded_file(media_id: str) -> StoredFile:
    file = get_state().files.get(media_id)
    if file is None:
        raise GraphError(131009, "The media ID is not valid")
    return file
