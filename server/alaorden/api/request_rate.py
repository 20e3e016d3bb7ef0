"""Limits the request rate of each access token, in the memory of each process."""

from flask import Flask, request
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from alaorden.api.errors import ApiError
from alaorden.config import get_config

SIGNATURE_LENGTH = 43


def register_request_rate_limit(app: Flask) -> None:
    limiter = FixedWindowRateLimiter(MemoryStorage())

    @app.before_request
    def limit_request_rate() -> None:
        """Webhooks and sign-in carry no token; they have signatures and throttles of their own."""
        token_signature = request.headers.get("Authorization", "")[-SIGNATURE_LENGTH:]
        is_webhook = request.path.startswith("/webhooks/")
        limit = RateLimitItemPerMinute(get_config().max_requests_per_minute)
        if token_signature and not is_webhook and not limiter.hit(limit, token_signature):
            raise ApiError(429, "too_many_attempts", f"The limit is {limit}")
