"""Downloads from Meta's content hosts."""

from typing import IO

import httpx

from alaorden.channels.errors import PermanentError
from alaorden.channels.meta.graph import GraphClient
from alaorden.channels.transport import download_file
from alaorden.channels.types import FailureReason

CONTENT_HOST_SUFFIXES = (".fbcdn.net", ".fbsbx.com", ".cdninstagram.com")
MAX_REQUEST_COUNT = 4


def is_content_url(url: str, graph_url: str) -> bool:
    """Return whether `url` is on one of Meta's content hosts or on the configured Graph host.

    An owner who connects with their own app secret can sign any webhook, so a media URL must not
    be able to direct the server to another host.
    """
    try:
        parsed = httpx.URL(url)
    except httpx.InvalidURL:
        return False
    graph = httpx.URL(graph_url)
    if (parsed.scheme, parsed.netloc) == (graph.scheme, graph.netloc):
        return True
    return parsed.scheme == "https" and parsed.netloc.decode().endswith(CONTENT_HOST_SUFFIXES)


def download_content(
    client: GraphClient, url: str, target: IO[bytes], *, sends_token: bool
) -> str | None:
    """Write the file to `target` and return its MIME type."""
    headers = client.build_headers() if sends_token else None
    for _ in range(MAX_REQUEST_COUNT):
        if not is_content_url(url, client.base_url):
            raise PermanentError("Media URL is not on a Meta host", FailureReason.MEDIA_REJECTED)
        response = download_file(url, target, timeout=client.timeout_seconds, headers=headers)
        if response.next_request is None:
            mime_type: str | None = response.headers.get("Content-Type")
            return mime_type
        url = str(response.next_request.url)
    raise PermanentError(
        f"Media URL redirected {MAX_REQUEST_COUNT} times", FailureReason.MEDIA_REJECTED
    )
