"""Delivery and read receipts for the messages that a business sent."""

import time

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import Account, JsonObject, RecordedMessage
from dev.providers.meta import messenger_payloads, whatsapp_payloads
from dev.providers.webhooks import build_meta_webhook, post_webhook

DELIVERY_DELAY_SECONDS = 0.3


def report_status(
    account: Account, message: RecordedMessage, status: str, error_code: int | None = None
) -> None:
    """Record `status` and post its webhook, if the account's channel has one for it."""
    if message.status != "read":
        message.status = status
    if payload := build_receipt(account, message, status, error_code):
        post_webhook(build_meta_webhook(account, payload))


def build_receipt(
    account: Account, message: RecordedMessage, status: str, error_code: int | None
) -> JsonObject | None:
    watermark = int(time.time() * 1000)
    content: JsonObject
    match account.kind, status:
        case ChannelKind.WHATSAPP, _:
            return whatsapp_payloads.build_status(
                account.id,
                message.id,
                status,
                callback_data=message.payload.get("biz_opaque_callback_data"),
                error_code=error_code,
            )
        case ChannelKind.FACEBOOK, "delivered":
            content = {"delivery": {"mids": [message.id], "watermark": watermark}}
        case ChannelKind.FACEBOOK, "read":
            content = {"read": {"watermark": watermark}}
        case ChannelKind.INSTAGRAM, "read":
            content = {"read": {"mid": message.id}}
        case _:
            return None
    return messenger_payloads.build_event(account.kind, account.id, message.customer_id, content)
