"""Each adapter with an account at its fake provider, behind one interface for contract tests."""

import io
from dataclasses import dataclass
from uuid import uuid4

from alaorden.channels.adapter import ChannelAccount, OutboundFile, OutboundMessage
from alaorden.channels.meta.webhook_parser import parse_webhook
from alaorden.channels.registry import create_adapter
from alaorden.channels.telegram.parser import parse_update
from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer, EmailDetails
from alaorden.clock import get_now
from dev.providers.client import create_fake_account
from dev.providers.mail import SMTP_PASSWORD
from dev.providers.mail.smtp_server import DISCONNECTING_LOCAL_PART
from dev.providers.webhooks import http_client
from tests.support.channels import CUSTOMER_ID
from tests.support.emails import CUSTOMER_ADDRESS, OWN_ADDRESS


@dataclass(frozen=True)
class Delivery:
    """What reached the customer."""

    address: str
    text: str
    file_content: bytes | None


class ChatProvider:
    def __init__(self, kind, providers_url):
        self.adapter = create_adapter(kind)
        self.fake = create_fake_account(providers_url, kind)
        self.secret = self.fake.token
        self.address = CUSTOMER_ID
        self.account = ChannelAccount(
            channel_id=uuid4(), external_account_id=self.fake.id, credentials=self.fake.credentials
        )

    def override_config(self, **settings):
        self.adapter.config = self.adapter.config.model_copy(update=settings)

    def use_port(self, port):
        url = f"http://127.0.0.1:{port}"
        self.override_config(meta_graph_url=url, instagram_graph_url=url, telegram_api_url=url)

    def add_fault(self, kind):
        if kind == "timeout":
            self.override_config(provider_timeout_seconds=0.5)
        self.fake.add_fault(kind)

    def revoke_secret(self):
        self.fake.revoke_token()

    def receive_message(self, text="Hola", **fields):
        payload = self.fake.send_as_customer(self.address, text, **fields)["payload"]
        if self.adapter.kind is ChannelKind.TELEGRAM:
            return next(parse_update(self.fake.id, payload, get_now()))
        return next(next(parse_webhook(payload, get_now())).updates)

    def send_message(self, body="Son $45.000", recipient=None, **fields):
        prefix = "+" if self.adapter.kind is ChannelKind.WHATSAPP else ""
        recipient = recipient or Customer(external_id=prefix + self.address)
        message = OutboundMessage(message_id=uuid4(), recipient=recipient, body=body, **fields)
        return self.adapter.send_message(self.account, message)

    def send_file(self, kind, mime_type, content):
        # The fake serves a customer's upload at a URL, which Instagram needs for a send.
        form = {"customerId": "1", "customerName": "Ana", "type": "document"}
        upload = {"file": ("file", content, mime_type)}
        url = self.fake.call_api("POST", "/messages", data=form, files=upload)["file"]["url"]
        self.send_message("", files=(build_file(kind, mime_type, content, url),))

    def list_deliveries(self):
        return [
            Delivery(
                sent["customerId"],
                sent["text"],
                sent["file"] and http_client.get(sent["file"]["url"]).content,
            )
            for sent in self.fake.list_sent_messages()
        ]


class EmailProvider:
    """The fake SMTP server chooses its failure by the recipient's local part."""

    def __init__(self, smtp_server):
        self.adapter = create_adapter(ChannelKind.EMAIL)
        self.smtp_server = smtp_server
        self.secret = SMTP_PASSWORD
        self.address = CUSTOMER_ADDRESS
        self.use_port(smtp_server.port)

    def use_port(self, port):
        self.account = ChannelAccount(
            channel_id=uuid4(),
            external_account_id=OWN_ADDRESS,
            credentials={"smtp_password": self.secret},
            settings={
                "address": OWN_ADDRESS,
                "sender_name": "La Espiga",
                "smtp_host": "127.0.0.1",
                "smtp_port": str(port),
                "smtp_username": OWN_ADDRESS,
            },
        )

    def add_fault(self, kind):
        local_parts = {
            "rate_limit": "ocupado",
            "server_error": "ocupado",
            "timeout": DISCONNECTING_LOCAL_PART,
            "recipient_unavailable": "inexistente",
        }
        self.address = f"{local_parts[kind]}@example.com"

    def revoke_secret(self):
        self.smtp_server.password = "another-password"

    def send_message(self, body="Son $45.000", **fields):
        headers = EmailDetails(
            subject="Pedido",
            from_address=OWN_ADDRESS,
            from_name=None,
            reply_to_address=None,
            references=[],
        )
        message = OutboundMessage(
            message_id=uuid4(),
            recipient=Customer(external_id=self.address, email=self.address),
            body=body,
            details={"email": headers},
            to_list=(self.address,),
            **fields,
        )
        return self.adapter.send_message(self.account, message)

    def send_file(self, kind, mime_type, content):
        self.send_message("", files=(build_file(kind, mime_type, content),))

    def list_deliveries(self):
        return [
            Delivery(
                email.recipients[0],
                email.body,
                next((part.get_content() for part in email.message.iter_attachments()), None),
            )
            for email in self.smtp_server.mailbox.list_emails()
        ]


def build_file(kind, mime_type, content, public_url=None):
    return OutboundFile(
        kind=kind,
        file_name="Menú del día",
        mime_type=mime_type,
        content=io.BytesIO(content),
        public_url=public_url,
    )
