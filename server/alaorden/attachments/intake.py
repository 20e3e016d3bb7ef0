"""Creates attachments from uploads, from inbound media and from other attachments."""

from datetime import timedelta
from io import BytesIO
from typing import IO
from uuid import UUID

from alaorden.accounts.models import Member
from alaorden.api.errors import ApiError, FieldError
from alaorden.attachments.files import (
    DEFAULT_FILE_NAME,
    DEFAULT_MIME_TYPE,
    MAX_ATTACHMENT_BYTES,
    classify_media,
    measure_size,
    normalize_file_name,
    normalize_mime_type,
    store_content,
)
from alaorden.attachments.jobs import enqueue_processing
from alaorden.attachments.models import Attachment, AttachmentState
from alaorden.attachments.quota import require_storage_quota
from alaorden.channels.types import MediaKind
from alaorden.channels.updates import InboundMedia
from alaorden.clock import get_now
from alaorden.database import db, insert_row, lock_row
from alaorden.media.errors import UnreadableMediaError
from alaorden.media.isolated import analyze_audio
from alaorden.media.types import AudioInfo

MAX_VOICE_NOTE_SECONDS = 300
# A recorder that is stopped at the limit writes slightly past it.
VOICE_NOTE_TOLERANCE_SECONDS = 2
UPLOAD_LIFETIME = timedelta(days=30)
COPIED_COLUMNS = (
    "workspace_id",
    "kind",
    "state",
    "file_name",
    "mime_type",
    "size_bytes",
    "storage_id",
    "preview_storage_id",
    "content_id",
    "duration_sec",
    "waveform",
    "width",
    "height",
)


def analyze_voice_note(content: IO[bytes]) -> AudioInfo:
    try:
        audio = analyze_audio(content)
    except UnreadableMediaError as error:
        raise FieldError("file", "unreadable_audio", str(error)) from error
    if audio.duration_sec > MAX_VOICE_NOTE_SECONDS + VOICE_NOTE_TOLERANCE_SECONDS:
        raise FieldError(
            "file",
            "voice_note_too_long",
            f"The voice note lasts {audio.duration_sec} s; the limit is {MAX_VOICE_NOTE_SECONDS} s",
        )
    return audio


def create_upload(
    uploader: Member,
    content: IO[bytes],
    file_name: str | None,
    mime_type: str | None,
    *,
    is_voice_note: bool = False,
) -> Attachment:
    size_bytes = measure_size(content)
    if size_bytes > MAX_ATTACHMENT_BYTES:
        raise ApiError(413, "too_large", f"The file exceeds {MAX_ATTACHMENT_BYTES} bytes")
    if size_bytes == 0:
        raise FieldError("file", "empty_file", "The file has no content")
    require_storage_quota(uploader.workspace_id, size_bytes)

    mime_type = normalize_mime_type(mime_type, file_name)
    attachment = Attachment(
        workspace_id=uploader.workspace_id,
        uploader_id=uploader.id,
        expires_at=get_now() + UPLOAD_LIFETIME,
        kind=MediaKind.VOICE if is_voice_note else classify_media(mime_type),
        file_name=normalize_file_name(file_name, mime_type),
        mime_type=mime_type,
    )
    if is_voice_note:
        audio = analyze_voice_note(content)
        attachment.duration_sec, attachment.waveform = audio.duration_sec, audio.waveform
    store_content(attachment, content)
    enqueue_processing(insert_row(attachment))
    return attachment


def create_temporary_file(
    workspace_id: UUID, content: IO[bytes], lifetime: timedelta
) -> Attachment:
    """Store a feature's working file, which is deleted after `lifetime` at the latest."""
    attachment = Attachment(
        workspace_id=workspace_id,
        expires_at=get_now() + lifetime,
        kind=MediaKind.DOCUMENT,
        file_name=DEFAULT_FILE_NAME,
        mime_type=DEFAULT_MIME_TYPE,
    )
    store_content(attachment, content)
    return insert_row(attachment)


def create_inbound_attachment(workspace_id: UUID, message_id: UUID, media: InboundMedia) -> None:
    mime_type = normalize_mime_type(media.mime_type, media.file_name)
    attachment = Attachment(
        workspace_id=workspace_id,
        message_id=message_id,
        kind=media.kind,
        state=AttachmentState.PENDING if media.reference else AttachmentState.FAILED,
        file_name=normalize_file_name(media.file_name, mime_type),
        mime_type=mime_type,
        provider_reference=media.reference,
        content_id=media.content_id,
        duration_sec=media.duration_sec,
    )
    if media.content is not None:
        store_content(attachment, BytesIO(media.content))
    elif media.content_path is not None:
        with media.content_path.open("rb") as content:
            store_content(attachment, content)
    enqueue_processing(insert_row(attachment))


def claim_attachment(attachment: Attachment, message_id: UUID | None = None) -> Attachment:
    """Make an unclaimed upload permanent, or return a permanent copy of any other attachment."""
    if attachment.expires_at is not None and lock_row(attachment).expires_at is not None:
        attachment.message_id, attachment.expires_at = message_id, None
        db.session.flush()
        return attachment
    values = {name: getattr(attachment, name) for name in COPIED_COLUMNS}
    return insert_row(Attachment(message_id=message_id, **values))
