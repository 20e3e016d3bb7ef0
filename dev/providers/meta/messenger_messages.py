"""The fake send endpoint of Facebook and Instagram."""

import json
from datetime import timedelta
from functools import partial

import httpx
from flask import request

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import Account, JsonObject, RecordedMessage, StoredFile
from dev.providers.meta.messenger_payloads import build_event
from dev.providers.meta.protocol import GraphError, delay_response, is_window_open, raise_fault
from dev.providers.meta.receipts import DELIVERY_DELAY_SECONDS, report_status
from dev.providers.state import generate_id, get_state
from dev.providers.webhooks import build_meta_webhook, http_client, post_webhook, run_later

MESSAGE_TYPES = {"audio": "voice", "file": "document"}
JSON_FORM_FIELDS = ("recipient", "message", "reply_to")


def send_message(account: Account) -> JsonObject:
    fault = account.pop_fault()
    raise_fault(account, fault)
    payload = read_payload()
    customer_id = payload["recipient"]["id"]
    check_window(account, customer_id, payload)
    text = payload["message"].get("text", "")
    attachment = payload["message"].get("attachment")
    if bool(text) == bool(attachment):
        raise GraphError(100, "The message needs either a text or an attachment")
    is_instagram = account.kind is ChannelKind.INSTAGRAM
    if len(text.encode()) > 1000 if is_instagram else len(text) >= 2000:
        raise GraphError(100, "The text is too long")
    message = RecordedMessage(
        id=f"m_{generate_id()}",
        direction="out",
        customer_id=customer_id,
        type=MESSAGE_TYPES.get(attachment["type"], attachment["type"]) if attachment else "text",
        text=text,
        file=read_file(account, attachment) if attachment else None,
        payload=payload,
    )
    account.messages.append(message)
    if account.auto_deliver:
        run_later(DELIVERY_DELAY_SECONDS, partial(report_delivery, account, message))
    delay_response(fault)
    return {"recipient_id": customer_id, "message_id": message.id}


def read_payload() -> JsonObject:
    if request.is_json:
        return dict(request.get_json())
    return {
        name: json.loads(value) if name in JSON_FORM_FIELDS else value
        for name, value in request.form.items()
    }


def check_window(account: Account, customer_id: str, payload: JsonObject) -> None:
    window = timedelta(days=7) if payload.get("tag") == "HUMAN_AGENT" else timedelta(hours=24)
    if not is_window_open(account, customer_id, window):
        subcode = 2534022 if account.kind is ChannelKind.INSTAGRAM else 2018278
        raise GraphError(10, "This message is sent outside of allowed window", subcode=subcode)


def read_file(account: Account, attachment: JsonObject) -> StoredFile:
    if account.kind is ChannelKind.FACEBOOK and (upload := request.files.get("filedata")):
        return get_state().store_file(upload.filename or "", upload.mimetype, upload.read())
    try:
        response = http_client.get(attachment["payload"]["url"]).raise_for_status()
    except (KeyError, httpx.HTTPError) as error:
        raise GraphError(100, "Upload attachment failure", subcode=2018047) from error
    mime_type = response.headers["Content-Type"]
    if account.kind is ChannelKind.INSTAGRAM and mime_type.startswith("audio/ogg"):
        raise GraphError(100, "This attachment format is not supported", subcode=2534080)
    return get_state().store_file(attachment["type"], mime_type, response.content)


def report_delivery(account: Account, message: RecordedMessage) -> None:
    """Post the echo that Meta sends for every message of the account, then the receipt."""
    echo = {"message": message.payload["message"] | {"mid": message.id, "is_echo": True}}
    payload = build_event(account.kind, account.id, message.customer_id, echo)
    post_webhook(build_meta_webhook(account, payload))
    report_status(account, message, "delivered")
