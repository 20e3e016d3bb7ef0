from io import BytesIO
from itertools import count
from uuid import uuid4

from alaorden.accounts.models import Member, Role
from alaorden.accounts.registration import create_user, create_workspace
from alaorden.attachments.intake import create_upload
from alaorden.channels.connection import connect_channel, get_channel
from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer, InboundMessage
from alaorden.clock import get_now
from alaorden.contacts.models import Contact
from alaorden.conversations.inbound import store_inbound_message
from alaorden.conversations.models import Author
from alaorden.conversations.outbound import Draft, create_outbound_message
from alaorden.database import db, insert_row
from dev.providers.accounts import build_token
from dev.providers.client import build_credentials

PASSWORD = "correct-password"
ANA = Customer(external_id="+573005550101", phone="+573005550101", name="Ana Rojas")

unique_numbers = count(1000)


def create_test_user(email=None):
    return create_user(email or f"user{next(unique_numbers)}@example.com", PASSWORD)


def create_owner(email=None, workspace_name="La Espiga"):
    """Create a workspace and return its owner."""
    return create_workspace(create_test_user(email), "Camila Mejía", workspace_name)


def create_member(workspace, role=Role.AGENT, display_name="Andrés Rojas"):
    return insert_row(
        Member(workspace=workspace, user=create_test_user(), role=role, display_name=display_name)
    )


def create_channel(workspace, kind=ChannelKind.WHATSAPP, account=None):
    """Connect the workspace's channel, to a `dev.providers.client.FakeAccount` if one is given."""
    account_id = account.id if account else str(next(unique_numbers))
    token = build_token(ChannelKind.TELEGRAM, account_id)
    return connect_channel(
        get_channel(workspace.id, kind),
        external_account_id=account_id,
        display_name="La Espiga",
        credentials=account.credentials if account else build_credentials(kind, token),
        settings=account.settings if account else {},
    )


def create_contact(workspace, name="Ana Rojas", **columns):
    return insert_row(Contact(workspace_id=workspace.id, name=name, **columns))


def build_customer(name="Cliente"):
    phone = f"+57300555{next(unique_numbers):04d}"
    return Customer(external_id=phone, phone=phone, name=name)


def build_inbound_message(body="Hola", **fields):
    defaults = {"external_id": f"wamid.{uuid4()}", "customer": ANA, "sent_at": get_now()}
    return InboundMessage(body=body, **defaults | fields)


def receive_message(channel, body="Hola", **fields):
    """Store a customer's message. `fields` are those of `InboundMessage`."""
    message = store_inbound_message(channel, build_inbound_message(body, **fields))
    db.session.commit()
    return message


def queue_message(conversation, body="Con gusto", author=Author.AGENT, **fields):
    """Queue an outbound message. `fields` are those of `Draft`."""
    message = create_outbound_message(conversation, Draft(author=author, body=body, **fields))
    db.session.commit()
    return message


def create_attachment(member, content=b"%PDF-1.4", file_name="menú.pdf", mime_type=None, **options):
    return create_upload(member, BytesIO(content), file_name, mime_type, **options)
