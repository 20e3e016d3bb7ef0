from sqlalchemy import select, update
from sqlalchemy.orm import undefer

from alaorden.attachments.hooks import attachment_processed
from alaorden.attachments.models import Attachment
from alaorden.calls.jobs import transcribe_voice_note
from alaorden.calls.models import CallLog, Speaker
from alaorden.channels.types import MediaKind
from alaorden.config import get_config
from alaorden.contacts.archive import ContactArchive
from alaorden.contacts.hooks import contact_erasing, contact_exported, contacts_merging
from alaorden.contacts.models import Contact
from alaorden.conversations.models import Direction, Message
from alaorden.database import db
from alaorden.realtime.events import publish_change


@attachment_processed.subscribe
def schedule_transcription(attachment: Attachment) -> None:
    if get_config().vosk_url is None or attachment.kind is not MediaKind.VOICE:
        return
    if db.session.get_one(Message, attachment.message_id).direction is Direction.IN:
        transcribe_voice_note.limit_per_workspace(attachment.workspace_id).enqueue(attachment.id)


@contacts_merging.subscribe
def transfer_calls(contact: Contact, duplicate: Contact) -> None:
    db.session.execute(
        update(CallLog).filter_by(contact_id=duplicate.id).values(contact_id=contact.id)
    )
    publish_change(contact.workspace_id, "calls")


@contact_erasing.subscribe
def publish_erased_calls(contact: Contact) -> None:
    publish_change(contact.workspace_id, "calls")


@contact_exported.subscribe
def export_calls(contact: Contact, archive: ContactArchive) -> None:
    calls = select(CallLog).filter_by(contact_id=contact.id).options(undefer(CallLog.transcript))
    rows = [
        [archive.format_time(call.created_at), str(call.duration_sec), _format_transcript(call)]
        for call in db.session.scalars(calls.order_by(CallLog.created_at))
    ]
    archive.add_table("llamadas.csv", ["Fecha", "Duración en segundos", "Transcripción"], rows)


def _format_transcript(call: CallLog) -> str:
    return "\n".join(
        f"{'Cliente' if line['speaker'] == Speaker.CALLER else 'Asistente'}: {line['text']}"
        for line in call.transcript
    )
