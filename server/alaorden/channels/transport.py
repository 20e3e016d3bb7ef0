"""The pooled HTTP client of the adapters, and the classification of network failures."""

import logging
from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import cache
from typing import IO, Any

import httpx

from alaorden.channels.errors import PermanentError, RetryableError, UnknownOutcomeError
from alaorden.channels.types import FailureReason

MAX_DOWNLOAD_BYTES = 100 * 1024 * 1024

# httpx logs every URL at INFO level, and Telegram's URLs contain the bot token.
logging.getLogger("httpx").setLevel(logging.WARNING)


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(limits=httpx.Limits(max_connections=None, max_keepalive_connections=50))


@contextmanager
def classify_network_errors(*, is_repeatable: bool) -> Iterator[None]:
    """Replace httpx's exceptions, which hold the request URL, with a `ProviderError`."""
    try:
        yield
    except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
        raise RetryableError(f"No connection to the provider: {type(error).__name__}") from None
    except httpx.RequestError as error:
        error_class = RetryableError if is_repeatable else UnknownOutcomeError
        raise error_class(f"No response from the provider: {type(error).__name__}") from None


def send_request(
    method: str, url: str, *, timeout: float, is_repeatable: bool, **options: Any
) -> httpx.Response:
    """Perform one request. `is_repeatable` is false if repeating it could duplicate a message."""
    with classify_network_errors(is_repeatable=is_repeatable):
        response = get_http_client().request(method, url, timeout=timeout, **options)
    if response.status_code == httpx.codes.GATEWAY_TIMEOUT and not is_repeatable:
        raise UnknownOutcomeError("The provider's gateway returned HTTP 504")
    return response


def download_file(
    url: str, target: IO[bytes], *, timeout: float, headers: dict[str, str] | None = None
) -> httpx.Response:
    """Stream `url` into `target`. A redirect is not followed: its response has `next_request`."""
    client = get_http_client()
    request = client.build_request("GET", url, headers=headers, timeout=timeout)
    with (
        classify_network_errors(is_repeatable=True),
        closing(client.send(request, stream=True)) as response,
    ):
        if response.next_request:
            return response
        description = f"Media download returned HTTP {response.status_code}"
        if is_transient_failure(response):
            raise RetryableError(description)
        if not response.is_success:
            raise PermanentError(description, FailureReason.MEDIA_REJECTED)
        byte_count = 0
        for chunk in response.iter_bytes():
            byte_count += target.write(chunk)
            if byte_count > MAX_DOWNLOAD_BYTES:
                raise PermanentError(
                    f"Media exceeds {MAX_DOWNLOAD_BYTES} bytes", FailureReason.MEDIA_REJECTED
                )
    return response


def is_transient_failure(response: httpx.Response) -> bool:
    return response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS
