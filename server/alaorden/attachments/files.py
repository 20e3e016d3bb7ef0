"""Stores the content of attachments and names their files."""

import mimetypes
import os
import re
import unicodedata
from pathlib import PureWindowsPath
from typing import IO

from werkzeug.utils import secure_filename

from alaorden.api.errors import ApiError
from alaorden.attachments.models import Attachment, AttachmentState
from alaorden.channels.types import MediaKind
from alaorden.config import get_config
from alaorden.media.storage import get_storage

MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 200
DEFAULT_FILE_NAME = "archivo"
DEFAULT_MIME_TYPE = "application/octet-stream"
MIME_TYPE_PATTERN = re.compile(r"[a-z0-9.+-]{1,40}/[a-z0-9.+-]{1,100}")
MIME_TYPE_ALIASES = {
    "audio/m4a": "audio/mp4",
    "audio/x-m4a": "audio/mp4",
    "image/jpg": "image/jpeg",
}
IMAGE_MIME_TYPES = ("image/jpeg", "image/png", "image/webp", "image/gif")


def normalize_mime_type(mime_type: str | None, file_name: str | None) -> str:
    declared_type = (mime_type or "").split(";")[0].strip().lower()
    if declared_type != DEFAULT_MIME_TYPE and MIME_TYPE_PATTERN.fullmatch(declared_type):
        return MIME_TYPE_ALIASES.get(declared_type, declared_type)
    return mimetypes.guess_type(secure_filename(file_name or ""))[0] or DEFAULT_MIME_TYPE


def normalize_file_name(file_name: str | None, mime_type: str) -> str:
    """Return a display name that keeps accents but has no directory or control character."""
    base_name = unicodedata.normalize("NFC", PureWindowsPath(file_name or "").name)
    printable_name = "".join(c for c in base_name if unicodedata.category(c)[0] != "C").strip(". ")
    default_name = DEFAULT_FILE_NAME + (mimetypes.guess_extension(mime_type) or "")
    return printable_name[-MAX_FILE_NAME_LENGTH:] or default_name


def fill_unknown_type(attachment: Attachment, mime_type: str | None) -> None:
    """Use the download's type, and its extension in a default name, if the webhook had none."""
    if attachment.mime_type != DEFAULT_MIME_TYPE:
        return
    attachment.mime_type = normalize_mime_type(mime_type, None)
    if attachment.file_name == normalize_file_name(None, DEFAULT_MIME_TYPE):
        attachment.file_name = normalize_file_name(None, attachment.mime_type)


def classify_media(mime_type: str) -> MediaKind:
    if mime_type in IMAGE_MIME_TYPES:
        return MediaKind.IMAGE
    if mime_type.startswith("video/"):
        return MediaKind.VIDEO
    if mime_type.startswith("audio/"):
        return MediaKind.AUDIO
    return MediaKind.DOCUMENT


def measure_size(content: IO[bytes]) -> int:
    """Return the size of a seekable stream and rewind it."""
    size_bytes = content.seek(0, os.SEEK_END)
    content.seek(0)
    return size_bytes


def store_content(attachment: Attachment, content: IO[bytes]) -> None:
    attachment.size_bytes = measure_size(content)
    attachment.storage_id = get_storage(get_config()).save(content)
    attachment.state = AttachmentState.READY


def open_stored_file(storage_id: str | None) -> IO[bytes]:
    if storage_id is None:
        raise ApiError(409, "attachment_unavailable", "The attachment has no stored content")
    return get_storage(get_config()).open(storage_id)
