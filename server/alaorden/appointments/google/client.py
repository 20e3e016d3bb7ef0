"""Client of the events in one member's primary Google calendar."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from zoneinfo import ZoneInfo

import httpx

from alaorden.appointments.google.errors import (
    AccessRevokedError,
    RequestRejectedError,
    SyncTokenExpiredError,
)
from alaorden.appointments.google.events import GoogleEvent, parse_event
from alaorden.appointments.google.oauth import Tokens, refresh_tokens
from alaorden.appointments.google.transport import send_request
from alaorden.config import Config

PAGE_SIZE = 250


@dataclass(frozen=True)
class EventListing:
    events: list[GoogleEvent]
    sync_token: str
    # Google titles a primary calendar with its account's email address.
    calendar_name: str
    is_complete: bool


class CalendarClient:
    """Refreshes the access token when needed; the caller stores `tokens` afterwards."""

    def __init__(self, config: Config, tokens: Tokens, timezone: ZoneInfo) -> None:
        self.tokens = tokens
        self._config = config
        self._timezone = timezone

    def list_all_events(self, ending_after: datetime) -> EventListing:
        return self._list_events({"timeMin": ending_after.isoformat()})

    def list_changed_events(self, sync_token: str) -> EventListing:
        """Raises SyncTokenExpiredError when Google no longer knows `sync_token`."""
        return self._list_events({"syncToken": sync_token})

    def save_event(self, event_id: str, fields: dict[str, Any]) -> None:
        """Insert the event, or patch it if `event_id` exists, so that a retry adds no copy."""
        response = self._send_with_refresh("POST", "", json={"id": event_id, **fields})
        if response.status_code == httpx.codes.CONFLICT:
            response = self._send_with_refresh("PATCH", f"/{event_id}", json=fields)
        _raise_for_error(response)

    def patch_event(self, event_id: str, fields: dict[str, Any]) -> bool:
        """Change only `fields`. Return False if the event no longer exists."""
        response = self._send_with_refresh("PATCH", f"/{event_id}", json=fields)
        if _is_missing(response):
            return False
        _raise_for_error(response)
        return True

    def delete_event(self, event_id: str) -> None:
        """Delete the event. One that is already deleted is not an error."""
        response = self._send_with_refresh("DELETE", f"/{event_id}")
        if not _is_missing(response):
            _raise_for_error(response)

    def _list_events(self, filters: dict[str, str]) -> EventListing:
        query = {"singleEvents": "true", "showDeleted": "true", "maxResults": PAGE_SIZE, **filters}
        events: list[GoogleEvent] = []
        while True:
            response = self._send_with_refresh("GET", "", params=query)
            if response.status_code == httpx.codes.GONE:
                raise SyncTokenExpiredError("events.list returned HTTP 410")
            _raise_for_error(response)
            page = response.json()
            events += [parse_event(item, self._timezone) for item in page.get("items", [])]
            if "nextPageToken" not in page:
                is_complete = "syncToken" not in filters
                return EventListing(events, page["nextSyncToken"], page["summary"], is_complete)
            query["pageToken"] = page["nextPageToken"]

    def _send_with_refresh(self, method: str, path: str, **options: Any) -> httpx.Response:
        if datetime.now(UTC) < self.tokens.expires_at:
            response = self._send_with_token(method, path, **options)
            if response.status_code != httpx.codes.UNAUTHORIZED:
                return response
        self.tokens = refresh_tokens(self._config, self.tokens.refresh_token)
        response = self._send_with_token(method, path, **options)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            raise AccessRevokedError("a new access token was rejected with HTTP 401")
        return response

    def _send_with_token(self, method: str, path: str, **options: Any) -> httpx.Response:
        url = f"{self._config.google_calendar_url}/calendars/primary/events{path}"
        headers = {"Authorization": f"Bearer {self.tokens.access_token}"}
        return send_request(self._config, method, url, headers=headers, **options)


def _is_missing(response: httpx.Response) -> bool:
    return response.status_code in (httpx.codes.NOT_FOUND, httpx.codes.GONE)


def _raise_for_error(response: httpx.Response) -> None:
    if response.is_error:
        raise RequestRejectedError(
            f"{response.request.method} returned HTTP {response.status_code}"
        )
