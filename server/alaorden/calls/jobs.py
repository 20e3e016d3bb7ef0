"""Transcribes the voice notes that customers send."""

import asyncio
from uuid import UUID

from alaorden.attachments.files import open_stored_file
from alaorden.attachments.models import Attachment
from alaorden.calls.speech.pcm import decode_pcm
from alaorden.calls.speech.recognition import transcribe_pcm
from alaorden.config import get_config
from alaorden.database import db
from alaorden.jobs.queue import QueueName, define_job
from alaorden.realtime.events import publish_event
from alaorden.realtime.models import EventType

MAX_TRANSCRIPTION_ATTEMPTS = 3


def store_transcript(attachment_id: UUID, transcript: str = "") -> None:
    """An empty transcript tells the assistant to stop waiting for one."""
    attachment = db.session.get(Attachment, attachment_id)
    if attachment and attachment.message_id:
        attachment.transcript = transcript
        publish_event(attachment.workspace_id, EventType.MESSAGE_STATE, attachment.message_id)


@define_job(
    queue=QueueName.MEDIA, max_attempts=MAX_TRANSCRIPTION_ATTEMPTS, on_failure=store_transcript
)
def transcribe_voice_note(attachment_id: UUID) -> None:
    attachment, vosk_url = db.session.get(Attachment, attachment_id), get_config().vosk_url
    if attachment is None or attachment.transcript is not None or vosk_url is None:
        return
    if not attachment.has_preview:  # The audio could not be downloaded or decoded.
        store_transcript(attachment_id)
        return
    with open_stored_file(attachment.storage_id) as file:
        pcm = decode_pcm(file)
    db.session.commit()  # Frees the connection while the recogniser works.
    store_transcript(attachment_id, asyncio.run(transcribe_pcm(vosk_url, pcm)))
