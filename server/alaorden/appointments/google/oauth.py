"""Google's OAuth 2.0 authorization code flow."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Any
from urllib.parse import urlencode

from alaorden.appointments.google.errors import AccessRevokedError, RequestRejectedError
from alaorden.appointments.google.transport import send_request
from alaorden.config import Config

CALENDAR_SCOPE = "https://www.googleapis.com/auth/calendar.events"
EXPIRY_MARGIN = timedelta(minutes=1)


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)
    expires_at: datetime


def build_authorization_url(config: Config, redirect_uri: str, state: str) -> str:
    query = {
        "client_id": config.google_client_id,
        "redirect_uri": redirect_uri,
        "response_type": "code",
        "scope": CALENDAR_SCOPE,
        # Google returns a refresh token only when both of these are set.
        "access_type": "offline",
        "prompt": "consent",
        "state": state,
    }
    return f"{config.google_authorize_url}?{urlencode(query)}"


def exchange_code(config: Config, code: str, redirect_uri: str) -> Tokens:
    body = _request_token(
        config, grant_type="authorization_code", code=code, redirect_uri=redirect_uri
    )
    if CALENDAR_SCOPE not in body["scope"].split():
        raise AccessRevokedError(f"the grant lacks the scope {CALENDAR_SCOPE}")
    return Tokens(body["access_token"], body["refresh_token"], _compute_expiry(body))


def refresh_tokens(config: Config, refresh_token: str) -> Tokens:
    body = _request_token(config, grant_type="refresh_token", refresh_token=refresh_token)
    return Tokens(body["access_token"], refresh_token, _compute_expiry(body))


def _request_token(config: Config, **grant: str) -> dict[str, Any]:
    form = {"client_id": config.google_client_id, "client_secret": config.google_client_secret}
    response = send_request(config, "POST", config.google_token_url, data=form | grant)
    body: dict[str, Any] = response.json()
    if body.get("error") == "invalid_grant":
        raise AccessRevokedError("the token endpoint returned invalid_grant")
    if response.is_error:
        raise RequestRejectedError(f"the token endpoint returned {body.get('error')}")
    return body


def _compute_expiry(body: dict[str, Any]) -> datetime:
    return datetime.now(UTC) + timedelta(seconds=body["expires_in"]) - EXPIRY_MARGIN
