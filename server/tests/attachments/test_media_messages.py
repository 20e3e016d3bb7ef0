import signal
from datetime import timedelta
from io import BytesIO
from subprocess import CalledProcessError
from uuid import uuid4

import av
import pytest

from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.files import MAX_ATTACHMENT_BYTES
from alaorden.attachments.jobs import MAX_PROCESSING_ATTEMPTS
from alaorden.attachments.models import Attachment, AttachmentState
from alaorden.channels.errors import AccountError, PermanentError, RetryableError
from alaorden.channels.types import ChannelKind, FailureReason, MediaKind
from alaorden.channels.updates import InboundMedia
from alaorden.channels.whatsapp.adapter import WhatsAppAdapter
from alaorden.clock import get_now
from alaorden.media.audio import convert_audio
from dev.providers.simulator.samples import create_sample
from tests.support.factories import (
    build_customer,
    create_attachment,
    create_channel,
    queue_message,
    receive_message,
)
from tests.support.jobs import run_jobs

pytestmark = pytest.mark.usefixtures("sends")


@pytest.fixture
def downloads(monkeypatch):
    """The outcome of each `download_media` call: content, or an error to raise."""
    outcomes = []

    def download_media(self, account, reference, target):
        outcome = outcomes.pop(0)
        if isinstance(outcome, Exception):
            raise outcome
        target.write(outcome)

    monkeypatch.setattr(WhatsAppAdapter, "download_media", download_media)
    return outcomes


def receive_media(channel, kind, mime_type=None):
    media = InboundMedia(kind=kind, reference="media-1", mime_type=mime_type)
    return receive_message(channel, "", media=(media,)).attachments[0]


def read_codec(content):
    with av.open(BytesIO(content)) as container:
        return container.streams.audio[0].codec_context.name


def send_files(api, conversation, *attachments):
    request = {"conversationId": conversation.id, "clientId": str(uuid4())}
    return api.post("/messages", request | {"attachmentIds": [row.id for row in attachments]})


def test_inbound_photo_gets_a_thumbnail(api, whatsapp, downloads):
    downloads.append(create_sample("image")[2])
    attachment = receive_media(whatsapp, MediaKind.IMAGE, "image/jpeg")

    run_jobs()

    assert api.get(f"/attachments/{attachment.id}/preview").data[8:12] == b"WEBP"


def test_inbound_opus_voice_note_is_served_as_aac(api, whatsapp, downloads):
    downloads.append(create_sample("voice")[2])
    attachment = receive_media(whatsapp, MediaKind.VOICE, "audio/ogg; codecs=opus")

    run_jobs()

    assert read_codec(api.get(f"/attachments/{attachment.id}/preview").data) == "aac"


def test_inbound_media_is_fetched_again_after_an_outage(whatsapp, downloads, time_machine):
    downloads.extend([RetryableError("Unavailable"), b"%PDF"])
    attachment = receive_media(whatsapp, MediaKind.DOCUMENT)

    run_jobs()
    time_machine.move_to(get_now() + timedelta(minutes=1))
    run_jobs()

    assert attachment.state is AttachmentState.READY


def test_media_that_arrived_with_an_expired_token_is_fetched_after_reconnecting(
    workspace, whatsapp, downloads, time_machine
):
    downloads.extend([AccountError("Token expired")] * MAX_PROCESSING_ATTEMPTS + [b"%PDF"])
    attachment = receive_media(whatsapp, MediaKind.DOCUMENT)
    for _ in range(MAX_PROCESSING_ATTEMPTS):
        run_jobs()
        time_machine.move_to(get_now() + timedelta(hours=1))

    create_channel(workspace)
    run_jobs()

    assert attachment.state is AttachmentState.READY


def test_refused_inbound_media_is_marked_failed(whatsapp, downloads):
    downloads.append(PermanentError("Expired", FailureReason.MEDIA_REJECTED))
    attachment = receive_media(whatsapp, MediaKind.DOCUMENT)

    run_jobs()

    assert attachment.state is AttachmentState.FAILED


def test_undecodable_photo_can_still_be_downloaded(api, whatsapp, downloads):
    downloads.append(b"not an image")
    attachment = receive_media(whatsapp, MediaKind.IMAGE, "image/jpeg")

    run_jobs()

    assert api.get(f"/attachments/{attachment.id}").data == b"not an image"


def test_photo_whose_decoder_is_killed_can_still_be_downloaded(
    api, whatsapp, downloads, monkeypatch
):
    def fail_decoder(source, target):
        raise CalledProcessError(-signal.SIGKILL, "python")

    monkeypatch.setattr("alaorden.attachments.previews.create_thumbnail", fail_decoder)
    downloads.append(b"photo")
    attachment = receive_media(whatsapp, MediaKind.IMAGE, "image/jpeg")

    run_jobs()

    assert api.get(f"/attachments/{attachment.id}").data == b"photo"


def test_recorded_voice_note_reaches_whatsapp_as_opus(owner, conversation, sends):
    recording = BytesIO()
    convert_audio(BytesIO(create_sample("voice")[2]), recording, "audio/mp4")
    voice_note = create_attachment(owner, recording.read(), "nota.m4a", is_voice_note=True)
    queue_message(conversation, "", attachments=[voice_note])

    run_jobs()

    assert read_codec(sends.file_contents[0]) == "opus"


def test_file_type_that_the_channel_rejects_is_refused(api, owner, workspace):
    conversation = receive_message(create_channel(workspace, ChannelKind.INSTAGRAM)).conversation

    response = send_files(api, conversation, create_attachment(owner, file_name="datos.zip"))

    assert response.json["fieldErrors"] == {"attachmentIds": "unsupported_file_type"}


def test_files_of_one_email_share_the_size_limit(api, owner, workspace):
    channel = create_channel(workspace, ChannelKind.EMAIL)
    conversation = receive_message(channel).conversation
    files = [create_attachment(owner), create_attachment(owner)]
    files[0].size_bytes = MAX_ATTACHMENT_BYTES

    response = send_files(api, conversation, *files)

    assert response.json["fieldErrors"] == {"attachmentIds": "file_too_large"}


def test_forwarded_file_outlives_the_original(api, owner, conversation, whatsapp):
    original = create_attachment(owner, b"%PDF-catalogo")
    send_files(api, conversation, original)
    other_chat = receive_message(whatsapp, customer=build_customer()).conversation
    copy = send_files(api, other_chat, original).json["attachments"][0]

    delete_attachments(Attachment.id == original.id)
    run_jobs()

    assert api.get(f"/attachments/{copy['id']}").data == b"%PDF-catalogo"
