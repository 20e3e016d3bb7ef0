"""A customer's file goes through the webhook, the worker and storage, and is sent back."""

import pytest

from alaorden.attachments.models import AttachmentState
from alaorden.channels.telegram.polling import BotPoller
from alaorden.channels.types import ChannelKind
from alaorden.database import db
from dev.providers.client import create_fake_account
from tests.support import factories
from tests.support.channels import CHAT_KINDS, CUSTOMER_ID, fetch_messages
from tests.support.jobs import run_jobs


@pytest.fixture(params=CHAT_KINDS)
def account(request, providers_url):
    return create_fake_account(providers_url, request.param)


@pytest.fixture
def receive_file(workspace, account):
    channel = factories.create_channel(workspace, account.kind, account)
    db.session.commit()

    def receive_sample(message_type):
        account.send_as_customer(CUSTOMER_ID, type=message_type)
        if account.kind is ChannelKind.TELEGRAM:
            BotPoller(account.id, account.token).poll_updates(timeout_seconds=0)
        run_jobs()
        return fetch_messages(channel)[0]

    return receive_sample


@pytest.mark.parametrize(
    ("message_type", "mime_type"),
    [
        ("image", "image/jpeg"),
        ("sticker", "image/webp"),
        ("video", "video/mp4"),
        ("document", "application/pdf"),
    ],
)
def test_file_is_stored_with_its_type(receive_file, message_type, mime_type):
    [attachment] = receive_file(message_type).attachments
    assert (attachment.state, attachment.mime_type) == (AttachmentState.READY, mime_type)


def test_document_keeps_its_accented_name(receive_file):
    assert receive_file("document").attachments[0].file_name == "Cotización.pdf"


def test_voice_note_gets_its_duration_and_a_playable_copy(receive_file):
    [attachment] = receive_file("voice").attachments
    assert (attachment.duration_sec, attachment.has_preview) == (8, True)


@pytest.mark.parametrize("message_type", ["image", "voice", "video", "document"])
def test_forwarded_file_reaches_the_customer_as_its_type(receive_file, account, message_type):
    message = receive_file(message_type)
    factories.queue_message(message.conversation, "", attachments=message.attachments)
    run_jobs()
    assert [sent["type"] for sent in account.list_sent_messages()] == [message_type]
