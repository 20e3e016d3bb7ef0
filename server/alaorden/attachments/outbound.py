"""Fits an attachment to what a channel accepts."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from tempfile import TemporaryFile

from alaorden.api.errors import FieldError
from alaorden.attachments.access import create_public_url
from alaorden.attachments.files import open_stored_file
from alaorden.attachments.models import Attachment, AttachmentState
from alaorden.channels.adapter import ChannelRules, OutboundFile
from alaorden.channels.errors import PermanentError
from alaorden.channels.types import FailureReason, MediaKind
from alaorden.config import get_config
from alaorden.media.errors import UnreadableMediaError
from alaorden.media.isolated import convert_audio
from alaorden.media.storage import get_storage

VOICE_FILE_NAMES = {"audio/ogg": "nota-de-voz.ogg", "audio/mp4": "nota-de-voz.m4a"}


def choose_media_kind(attachment: Attachment, rules: ChannelRules) -> MediaKind:
    """Return the kind to send the file as: its own, else document. Raise 422 if neither fits."""
    if attachment.state is not AttachmentState.READY:
        raise FieldError("attachmentIds", "attachment_unavailable", "The file is not stored yet")
    if attachment.kind is MediaKind.VOICE:
        return MediaKind.VOICE
    error_code = "unsupported_file_type"
    for kind in (attachment.kind, MediaKind.DOCUMENT):
        rule = rules.media.get(kind)
        if rule and (not rule.mime_types or attachment.mime_type in rule.mime_types):
            if attachment.size_bytes <= rule.max_bytes:
                return kind
            error_code = "file_too_large"
    raise FieldError(
        "attachmentIds",
        error_code,
        f"The channel does not accept {attachment.mime_type} of {attachment.size_bytes} bytes",
    )


def store_converted_audio(attachment: Attachment, mime_type: str) -> str:
    with open_stored_file(attachment.storage_id) as source, TemporaryFile() as target:
        try:
            convert_audio(source, target, mime_type)
        except UnreadableMediaError as error:
            raise PermanentError(str(error), FailureReason.MEDIA_REJECTED) from error
        return get_storage(get_config()).save(target)


@contextmanager
def open_outbound_file(attachment: Attachment, rules: ChannelRules) -> Iterator[OutboundFile]:
    """Open the file for one send. A voice note is converted into a temporary stored file."""
    kind = choose_media_kind(attachment, rules)
    storage_id, mime_type, file_name = (
        attachment.storage_id or "",
        attachment.mime_type,
        attachment.file_name,
    )
    with ExitStack() as stack:
        if kind is MediaKind.VOICE:
            mime_type, file_name = rules.voice_mime_type, VOICE_FILE_NAMES[rules.voice_mime_type]
            storage_id = store_converted_audio(attachment, mime_type)
            stack.callback(get_storage(get_config()).delete, storage_id)
        yield OutboundFile(
            kind=kind,
            file_name=file_name,
            mime_type=mime_type,
            content=stack.enter_context(open_stored_file(storage_id)),
            public_url=create_public_url(storage_id, mime_type, file_name),
            storage_id=storage_id,
        )
