from typing import Any

import httpx

from alaorden.appointments.google.errors import GoogleUnavailableError
from alaorden.channels.transport import get_http_client
from alaorden.config import Config

RATE_LIMIT_REASONS = {"rateLimitExceeded", "userRateLimitExceeded", "quotaExceeded"}


def send_request(config: Config, method: str, url: str, **options: Any) -> httpx.Response:
    """Return Google's response, or raise GoogleUnavailableError for a temporary failure."""
    try:
        response = get_http_client().request(
            method, url, timeout=config.provider_timeout_seconds, **options
        )
    except httpx.TransportError as error:
        raise GoogleUnavailableError(f"{method} failed with {type(error).__name__}") from error
    if response.is_server_error or _is_rate_limited(response):
        raise GoogleUnavailableError(f"{method} returned HTTP {response.status_code}")
    return response


def _is_rate_limited(response: httpx.Response) -> bool:
    if response.status_code == httpx.codes.FORBIDDEN:
        errors = response.json().get("error", {}).get("errors", [])
        return any(error["reason"] in RATE_LIMIT_REASONS for error in errors)
    return response.status_code == httpx.codes.TOO_MANY_REQUESTS
