"""Helpers for tests that involve a fake chat provider or a WhatsApp template."""

import json
from uuid import uuid4

import httpx
from sqlalchemy import select

from alaorden.channels.types import ChannelKind
from alaorden.conversations.models import Message
from alaorden.database import db, insert_row
from alaorden.message_templates.models import MessageTemplate, TemplateCategory, TemplateStatus
from dev.providers.credentials import META_APP_SECRET
from dev.providers.customer_message import CustomerMessage
from dev.providers.webhooks import sign_meta_body
from tests.support.api_client import ApiClient

CHAT_KINDS = [
    ChannelKind.WHATSAPP,
    ChannelKind.INSTAGRAM,
    ChannelKind.FACEBOOK,
    ChannelKind.TELEGRAM,
]
CUSTOMER_ID = "573005550101"


def create_template(workspace, name="saludo", body="Hola {{name}}, ya abrimos.", **columns):
    """Store an approved template locally. A fake provider learns of it through `set_templates`."""
    defaults = {
        "external_id": str(uuid4().int),
        "language": "es_CO",
        "category": TemplateCategory.UTILITY,
        "status": TemplateStatus.APPROVED,
    }
    return insert_row(
        MessageTemplate(workspace_id=workspace.id, name=name, body=body, **defaults | columns)
    )


def build_customer_message(text="Hola", **fields):
    defaults = {"id": f"wamid.{uuid4()}", "customer_id": CUSTOMER_ID, "customer_name": "Ana Rojas"}
    return CustomerMessage(text=text, **defaults | fields)


def post_meta_webhook(payload, app_secret=META_APP_SECRET):
    body = json.dumps(payload).encode()
    return ApiClient().post("/webhooks/meta", data=body, headers=sign_meta_body(body, app_secret))


def post_meta_webhook_over_http(api_url, payload):
    body = json.dumps(payload).encode()
    headers = sign_meta_body(body, META_APP_SECRET)
    return httpx.post(f"{api_url}/webhooks/meta", content=body, headers=headers, timeout=30)


def post_telegram_webhook(channel, update, secret=None):
    headers = {"X-Telegram-Bot-Api-Secret-Token": secret or channel.credentials["webhook_secret"]}
    return ApiClient().post(
        f"/webhooks/telegram/{channel.id}", data=json.dumps(update), headers=headers
    )


def fetch_messages(channel):
    db.session.commit()
    statement = select(Message).filter_by(channel_id=channel.id)
    return db.session.scalars(statement.order_by(Message.created_at, Message.id)).all()


def connect_account(api, account, token=None, **changes):
    token = token or account.token
    body = {"accessToken": token, "appSecret": account.app_secret}
    if account.kind is ChannelKind.TELEGRAM:
        body = {"botToken": token}
    if account.kind is ChannelKind.WHATSAPP:
        body |= {"phoneNumberId": account.id, "businessAccountId": account.business_account_id}
    return api.post(f"/channels/{account.kind}", body | changes)
