"""Limits the request rate of each access token, in the memory of each process."""

import time
from collections import Counter

from flask import request

from alaorden.api.errors import ApiError
from alaorden.config import get_config


class RequestRateLimit:
    """Webhooks and sign-in are exempt: they have signatures and throttles of their own."""

    def __init__(self) -> None:
        self.minute = 0
        self.request_counts = Counter[int]()

    def count_request(self) -> None:
        authorization = request.headers.get("Authorization")
        if not authorization or request.path.startswith("/webhooks/"):
            return
        if (minute := int(time.time() // 60)) != self.minute:
            self.minute, self.request_counts = minute, Counter()
        self.request_counts[hash(authorization)] += 1
        limit = get_config().max_requests_per_minute
        if self.request_counts[hash(authorization)] > limit:
            raise ApiError(429, "too_many_attempts", f"The limit is {limit} requests per minute")
