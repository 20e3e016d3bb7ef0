"""Authenticates the operator's own servers, which present a fixed token."""

import hmac

from flask import request

from alaorden.api.errors import ApiError


def require_bearer_token(token: str | None, setting_name: str) -> None:
    """Raise 401 unless the request carries `token`. Without a `token`, every request fails."""
    header = request.headers.get("Authorization", "")
    if token is None or not hmac.compare_digest(header.encode(), f"Bearer {token}".encode()):
        raise ApiError(401, "unauthorized", f"The Bearer token must be {setting_name}")
