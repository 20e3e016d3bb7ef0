"""Separates the body of a MIME message from its attachments."""

import mimetypes
import re
from dataclasses import dataclass, field
from email import policy
from email.message import Message

from alaorden.channels.email.mime import (
    clean_line,
    parse_header,
    read_bytes,
    read_header,
    read_text,
)
from alaorden.channels.types import MediaKind
from alaorden.channels.updates import InboundMedia

MAX_FILE_NAME_LENGTH = 200
MAX_ENCODED_FILE_NAME_LENGTH = 1_000
MAX_CONTENT_ID_LENGTH = 250

_IMAGE_TYPES = {"image/gif", "image/jpeg", "image/png", "image/webp"}
# RFC 3676: a line that ends in a space continues on the next, except a signature separator.
_SOFT_LINE_BREAK = re.compile(r"(?<!\n--) \n(?![\n>])")
_MIME_TYPE = re.compile(r"[a-z0-9.+-]{1,30}/[a-z0-9.+_-]{1,90}")


@dataclass(frozen=True)
class BodySegment:
    """A run of the body, as text, as HTML or as both."""

    text: str = ""
    html: str = ""


@dataclass
class EmailParts:
    segments: list[BodySegment] = field(default_factory=list)
    media: list[InboundMedia] = field(default_factory=list)


def collect_parts(message: Message) -> EmailParts:
    parts = EmailParts()
    _collect_part(message, parts)
    return parts


def _collect_part(part: Message, parts: EmailParts) -> None:
    content_type = part.get_content_type()
    if part.get_content_maintype() == "multipart":
        _collect_multipart(part, parts)
    elif content_type == "text/html" and not _is_attachment(part):
        parts.segments.append(BodySegment(html=read_text(part)))
    elif content_type == "text/plain" and not _is_attachment(part):
        parts.segments.append(BodySegment(text=_read_plain_text(part)))
    elif content_type != "message/delivery-status":
        parts.media.append(_build_media(part))


def _collect_multipart(part: Message, parts: EmailParts) -> None:
    if not part.is_multipart():
        # The declared boundary never occurs, so the content is all there is to show.
        parts.segments.append(BodySegment(text=read_text(part)))
        return
    first_index = len(parts.segments)
    for child in list_children(part):
        _collect_part(child, parts)
    if part.get_content_subtype() == "alternative":
        alternatives = parts.segments[first_index:]
        text = "\n\n".join(segment.text for segment in alternatives if segment.text)
        html = "".join(segment.html for segment in alternatives)
        parts.segments[first_index:] = [BodySegment(text, html)]


def _read_plain_text(part: Message) -> str:
    text = read_text(part)
    if str(part.get_param("format")).lower() != "flowed":
        return text
    deletes_space = str(part.get_param("delsp")).lower() == "yes"
    return _SOFT_LINE_BREAK.sub("" if deletes_space else " ", text)


def list_children(part: Message) -> list[Message]:
    if not part.is_multipart():
        return []
    return [child for child in part.get_payload() if isinstance(child, Message)]


def _is_attachment(part: Message) -> bool:
    return part.get_content_disposition() == "attachment" or part.get_filename() is not None


def _build_media(part: Message) -> InboundMedia:
    mime_type = part.get_content_type()
    if not _MIME_TYPE.fullmatch(mime_type):
        mime_type = "application/octet-stream"
    default_name = "adjunto" + (mimetypes.guess_extension(mime_type) or "")
    return InboundMedia(
        kind=MediaKind.IMAGE if mime_type in _IMAGE_TYPES else MediaKind.DOCUMENT,
        content=_read_content(part),
        mime_type=mime_type,
        file_name=_read_file_name(part) or default_name,
        content_id=read_header(part, "Content-ID").strip("<> ")[:MAX_CONTENT_ID_LENGTH] or None,
    )


def _read_file_name(part: Message) -> str:
    # Gmail and Outlook write file names as encoded words, although RFC 2047 forbids it.
    file_name = parse_header("filename", part.get_filename("")[:MAX_ENCODED_FILE_NAME_LENGTH])
    return clean_line(file_name)[-MAX_FILE_NAME_LENGTH:]


def _read_content(part: Message) -> bytes:
    attached_messages = list_children(part)
    if attached_messages:
        return attached_messages[0].as_bytes(policy=policy.SMTP.clone(refold_source="none"))
    return read_bytes(part)
