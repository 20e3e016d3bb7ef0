"""Streams stored files."""

from flask import Response, request, send_file

from alaorden.api.errors import NotFoundError
from alaorden.attachments.files import measure_size, open_stored_file


def send_stored_file(storage_id: str | None, mime_type: str, file_name: str) -> Response:
    """Stream a file with range support, as a download that no browser runs as a page."""
    try:
        content = open_stored_file(storage_id)
    except FileNotFoundError as error:
        raise NotFoundError("File", file_name) from error
    size_bytes = measure_size(content)
    response = send_file(
        content, mime_type, as_attachment=True, download_name=file_name, conditional=False
    )
    response.content_length = size_bytes
    response.headers["Content-Security-Policy"] = "default-src 'none'; sandbox"
    response.make_conditional(request, accept_ranges=True, complete_length=size_bytes)
    return response
