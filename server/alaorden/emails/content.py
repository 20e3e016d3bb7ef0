"""Prepares the HTML of an email for display, with its images embedded or blocked."""

import base64
from dataclasses import dataclass

from alaorden.attachments.files import open_stored_file
from alaorden.attachments.models import Attachment
from alaorden.attachments.previews import IMAGE_PREVIEW_MIME_TYPE
from alaorden.channels.email.html import (
    has_own_colors,
    is_remote_url,
    list_image_sources,
    parse_content_id,
    sanitize_html,
)
from alaorden.channels.types import MediaKind
from alaorden.conversations.models import Message

# A larger image is embedded as its thumbnail, once the worker has made one.
MAX_ORIGINAL_IMAGE_BYTES = 300 * 1024
MAX_EMBEDDED_BYTES = 8 * 1024 * 1024


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    html: str | None
    quoted_html: str | None
    quoted_text: str | None
    has_own_colors: bool
    has_remote_images: bool


def render_content(message: Message, *, loads_remote_images: bool) -> EmailContent:
    details = message.details["email"]
    html, quoted_html = message.body_html or "", details.get("quoted_html", "")
    resolver = _ImageResolver(message.attachments, loads_remote_images)
    # HTML whose history could not be split off already shows it.
    has_folded_text = not html and not quoted_html
    return EmailContent(
        html=sanitize_html(html, resolver.resolve_source) or None,
        quoted_html=sanitize_html(quoted_html, resolver.resolve_source) or None,
        quoted_text=details.get("quoted_text") or None if has_folded_text else None,
        has_own_colors=has_own_colors(html),
        has_remote_images=any(map(is_remote_url, list_image_sources(html + quoted_html))),
    )


class _ImageResolver:
    def __init__(self, attachments: list[Attachment], loads_remote_images: bool) -> None:
        self.images = {
            attachment.content_id: attachment
            for attachment in attachments
            if attachment.kind is MediaKind.IMAGE and attachment.storage_id
        }
        self.loads_remote_images = loads_remote_images
        self.remaining_bytes = MAX_EMBEDDED_BYTES

    def resolve_source(self, source: str) -> str | None:
        if is_remote_url(source):
            return source if self.loads_remote_images else None
        content_id = parse_content_id(source)
        if content_id is None:
            return source
        return self._embed_image(self.images[content_id]) if content_id in self.images else None

    def _embed_image(self, image: Attachment) -> str | None:
        storage_id, mime_type = image.storage_id, image.mime_type
        if image.size_bytes > MAX_ORIGINAL_IMAGE_BYTES and image.has_preview:
            storage_id, mime_type = image.preview_storage_id, IMAGE_PREVIEW_MIME_TYPE
        if self.remaining_bytes <= 0:
            return None
        with open_stored_file(storage_id) as file:
            content = file.read(self.remaining_bytes)
        self.remaining_bytes -= len(content)
        if self.remaining_bytes <= 0:
            return None
        return f"data:{mime_type};base64,{base64.b64encode(content).decode()}"
