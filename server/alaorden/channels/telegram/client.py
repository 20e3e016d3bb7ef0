"""A Bot API client for one bot token. Its URLs contain the token and must never be logged."""

from dataclasses import dataclass, field
from http import HTTPStatus
from typing import IO, Any

import httpx

from alaorden.channels.errors import AccountError, PermanentError, ProviderError, RetryableError
from alaorden.channels.transport import download_file, is_transient_failure, send_request
from alaorden.channels.types import ChannelErrorCode, FailureReason
from alaorden.channels.wire import Lenient, Text, WireModel, parse_json_object
from alaorden.config import Config

# Telegram tells its HTTP 400 errors apart only by their description.
FAILURE_REASONS = {
    "chat not found": FailureReason.RECIPIENT_UNAVAILABLE,
    "business_peer_usage_missing": FailureReason.WINDOW_CLOSED,
    "is too long": FailureReason.TEXT_TOO_LONG,
    "file": FailureReason.MEDIA_REJECTED,
    "photo": FailureReason.MEDIA_REJECTED,
    "image": FailureReason.MEDIA_REJECTED,
}


class ResponseParameters(WireModel):
    retry_after: Lenient[float] = None


class ResponseBody(WireModel):
    ok: Lenient[bool] = None
    result: Any = None
    description: Lenient[Text] = None
    parameters: Lenient[ResponseParameters] = None


@dataclass(frozen=True)
class BotClient:
    config: Config = field(repr=False)
    bot_token: str = field(repr=False)

    def call_method(
        self, method: str, *, is_repeatable: bool = True, wait_seconds: float = 0, **options: Any
    ) -> Any:
        """Return the `result` of `method`. `wait_seconds` extends the timeout for a long poll."""
        response = send_request(
            "POST",
            f"{self.config.telegram_api_url}/bot{self.bot_token}/{method}",
            timeout=self.config.provider_timeout_seconds + wait_seconds,
            is_repeatable=is_repeatable,
            **options,
        )
        body = ResponseBody.model_validate(parse_json_object(response.content) or {})
        if not body.ok:
            raise classify_error(method, response, body)
        return body.result

    def download_file(self, file_path: str, target: IO[bytes]) -> None:
        url = f"{self.config.telegram_api_url}/file/bot{self.bot_token}/{file_path}"
        if download_file(url, target, timeout=self.config.provider_timeout_seconds).next_request:
            raise RetryableError("Telegram redirected a file download")


def classify_error(method: str, response: httpx.Response, body: ResponseBody) -> ProviderError:
    description = f"Telegram {method} returned HTTP {response.status_code}"
    if is_transient_failure(response):
        return RetryableError(description, body.parameters.retry_after if body.parameters else None)
    if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.NOT_FOUND):
        return AccountError(description)
    if response.status_code == HTTPStatus.CONFLICT:
        return AccountError(description, ChannelErrorCode.ACCOUNT_IN_USE)
    if response.status_code == HTTPStatus.FORBIDDEN:
        return PermanentError(description, FailureReason.RECIPIENT_UNAVAILABLE)
    detail = (body.description or "").lower()
    reasons = (reason for fragment, reason in FAILURE_REASONS.items() if fragment in detail)
    return PermanentError(description, next(reasons, FailureReason.PROVIDER_REJECTED))
