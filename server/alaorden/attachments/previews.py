"""Creates thumbnails, waveforms and playable audio."""

import logging
from tempfile import TemporaryFile
from typing import IO

from alaorden.attachments.files import open_stored_file
from alaorden.attachments.models import Attachment
from alaorden.channels.types import MediaKind
from alaorden.config import get_config
from alaorden.media.errors import UnreadableMediaError
from alaorden.media.isolated import (
    analyze_audio,
    convert_audio,
    create_thumbnail,
    create_video_thumbnail,
)
from alaorden.media.storage import get_storage

logger = logging.getLogger(__name__)

AUDIO_PREVIEW_MIME_TYPE = "audio/mp4"
IMAGE_PREVIEW_MIME_TYPE = "image/webp"


def write_preview(attachment: Attachment, source: IO[bytes], target: IO[bytes]) -> None:
    if attachment.is_audio:
        audio = analyze_audio(source)
        attachment.duration_sec, attachment.waveform = audio.duration_sec, audio.waveform
        convert_audio(source, target, AUDIO_PREVIEW_MIME_TYPE)
    elif attachment.kind is MediaKind.VIDEO:
        video = create_video_thumbnail(source, target)
        attachment.width, attachment.height = video.width, video.height
        attachment.duration_sec = video.duration_sec
    else:
        size = create_thumbnail(source, target)
        attachment.width, attachment.height = size.width, size.height


def create_preview(attachment: Attachment) -> None:
    """A file that cannot be decoded keeps no preview and can still be downloaded."""
    if attachment.kind is MediaKind.DOCUMENT or attachment.has_preview:
        return
    with open_stored_file(attachment.storage_id) as source, TemporaryFile() as target:
        try:
            write_preview(attachment, source, target)
        except UnreadableMediaError as error:
            logger.info("Attachment %s has no preview: %s", attachment.id, error)
            return
        except Exception:  # Failing the job would roll back the download of the file itself.
            logger.exception("Creating the preview of attachment %s failed", attachment.id)
            return
        attachment.preview_storage_id = get_storage(get_config()).save(target)
