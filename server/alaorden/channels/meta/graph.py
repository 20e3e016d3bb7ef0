"""A Graph API client for one access token."""

from dataclasses import dataclass, field
from typing import Any

from alaorden.channels.errors import (
    PermanentError,
    ProviderError,
    RetryableError,
    UnknownOutcomeError,
)
from alaorden.channels.meta.errors import classify_error
from alaorden.channels.transport import is_transient_failure, send_request
from alaorden.channels.types import FailureReason
from alaorden.channels.wire import (
    Identifier,
    Lenient,
    Model,
    WireModel,
    parse_json_object,
    parse_model,
)


class GraphError(WireModel):
    code: int
    error_subcode: Lenient[int] = None


class GraphObject(WireModel):
    id: Identifier


@dataclass(frozen=True, kw_only=True)
class GraphClient:
    base_url: str
    timeout_seconds: float
    access_token: str | None = field(default=None, repr=False)
    is_whatsapp: bool = False

    def request(
        self,
        method: str,
        path: str,
        response_model: type[Model],
        *,
        is_repeatable: bool = True,
        headers: dict[str, str] | None = None,
        **options: Any,
    ) -> Model:
        """Call `path` with httpx's `options`, and return the body as `response_model`."""
        response = send_request(
            method,
            self.base_url + path,
            timeout=self.timeout_seconds,
            is_repeatable=is_repeatable,
            headers=self.build_headers() | (headers or {}),
            **options,
        )
        body = parse_json_object(response.content) or {}
        if error := parse_model(GraphError, body.get("error")):
            raise classify_error(error.code, error.error_subcode, is_whatsapp=self.is_whatsapp)
        description = f"Graph API returned HTTP {response.status_code} with an unexpected body"
        if is_transient_failure(response):
            raise RetryableError(description)
        if not response.is_success:
            raise PermanentError(description, FailureReason.PROVIDER_REJECTED)
        result = parse_model(response_model, body)
        if result is None:
            error_class: type[ProviderError] = (
                RetryableError if is_repeatable else UnknownOutcomeError
            )
            raise error_class(description)
        return result

    def build_headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.access_token}"} if self.access_token else {}
