import pytest

from alaorden.channels.types import MediaKind
from alaorden.channels.updates import InboundMedia
from alaorden.config import get_config
from alaorden.media.storage import get_storage
from tests.support.factories import (
    build_customer,
    create_attachment,
    queue_message,
    receive_message,
)
from tests.support.jobs import run_jobs

RECEIPT = InboundMedia(kind=MediaKind.DOCUMENT, content=b"%PDF-1.4", file_name="pago.pdf")

pytestmark = pytest.mark.usefixtures("sends")


@pytest.fixture
def receipt_message(whatsapp):
    return receive_message(whatsapp, media=(RECEIPT,))


@pytest.fixture
def other_chat(whatsapp):
    return receive_message(whatsapp, customer=build_customer()).conversation


def erase_chat_contact(api, conversation):
    assert api.delete(f"/contacts/{conversation.contact_id}").status_code == 204
    run_jobs()


def test_erasure_deletes_the_stored_file_of_a_forward(api, receipt_message, other_chat):
    storage_id = receipt_message.attachments[0].storage_id
    queue_message(other_chat, attachments=receipt_message.attachments)
    erase_chat_contact(api, receipt_message.conversation)
    with pytest.raises(FileNotFoundError):
        get_storage(get_config()).open(storage_id)


def test_forward_keeps_its_caption(api, receipt_message, other_chat):
    forward = queue_message(other_chat, "Mira", attachments=receipt_message.attachments)
    erase_chat_contact(api, receipt_message.conversation)
    assert (forward.body, forward.attachments, forward.deleted_at) == ("Mira", [], None)


def test_forward_without_a_caption_is_marked_deleted(api, receipt_message, other_chat):
    forward = queue_message(other_chat, "", attachments=receipt_message.attachments)
    run_jobs()
    erase_chat_contact(api, receipt_message.conversation)
    assert forward.deleted_at is not None


def test_queued_forward_without_a_caption_is_not_sent(api, receipt_message, other_chat, sends):
    queue_message(other_chat, "", attachments=receipt_message.attachments)
    erase_chat_contact(api, receipt_message.conversation)
    assert sends.bodies == []


def test_erasing_the_recipient_of_a_forward_keeps_the_original(api, receipt_message, other_chat):
    queue_message(other_chat, attachments=receipt_message.attachments)
    erase_chat_contact(api, other_chat)
    assert api.get(f"/attachments/{receipt_message.attachments[0].id}").data == RECEIPT.content


def test_erasure_keeps_the_business_file_in_other_chats(api, owner, conversation, other_chat):
    menu = create_attachment(owner, b"%PDF-1.7")
    queue_message(conversation, attachments=[menu])
    other_message = queue_message(other_chat, attachments=[menu])
    erase_chat_contact(api, conversation)
    assert api.get(f"/attachments/{other_message.attachments[0].id}").data == b"%PDF-1.7"
