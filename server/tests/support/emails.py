"""Helpers for tests of the email channel."""

from uuid import uuid4

from sqlalchemy import select

from alaorden.channels.connection import get_channel
from alaorden.channels.email.account import AccountInput, connect_account
from alaorden.channels.email.forwarding import get_forwarding_address
from alaorden.channels.types import ChannelKind
from alaorden.conversations.models import Message
from alaorden.database import db
from dev.providers.credentials import INBOUND_EMAIL_TOKEN
from dev.providers.mail import SMTP_PASSWORD
from dev.providers.mail.messages import build_email
from tests.support.api_client import ApiClient

OWN_ADDRESS = "ventas@laespiga.example"
CUSTOMER_ADDRESS = "paola@example.com"


def connect_email_channel(workspace, smtp_server):
    channel = get_channel(workspace.id, ChannelKind.EMAIL)
    account = AccountInput(
        address=OWN_ADDRESS,
        sender_name="La Espiga",
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_password=SMTP_PASSWORD,
    )
    connect_account(channel, account)
    return channel


def build_customer_email(**fields):
    """`fields` are those of `build_email`."""
    defaults = {
        "sender": f"Paola León <{CUSTOMER_ADDRESS}>",
        "to": OWN_ADDRESS,
        "subject": "Cotización",
        "body": "¿Cuánto valen 80 refrigerios?",
    }
    return build_email(**defaults | fields)


def post_raw_email(channel, raw, recipient=None, token=INBOUND_EMAIL_TOKEN):
    return ApiClient().post(
        "/webhooks/email",
        query={"recipient": recipient or get_forwarding_address(channel)},
        headers={"Authorization": f"Bearer {token}"},
        data=raw,
    )


def receive_raw_email(channel, raw):
    """Deliver `raw` through the webhook and return the channel's newest message."""
    assert post_raw_email(channel, raw).status_code == 200
    return list_messages(channel)[-1]


def receive_customer_email(channel, **fields):
    return receive_raw_email(channel, build_customer_email(**fields).as_bytes())


def list_messages(channel):
    messages = select(Message).where(Message.channel_id == channel.id).order_by(Message.id)
    return db.session.scalars(messages).all()


def post_email(api, **fields):
    defaults = {"clientId": str(uuid4()), "mode": "new", "to": [CUSTOMER_ADDRESS], "body": "Listo"}
    return api.post("/emails", defaults | fields)
