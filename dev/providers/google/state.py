"""In-memory accounts of the fake Google. Tests change them directly to play the account's owner."""

import secrets
from dataclasses import dataclass, field
from typing import Any

from flask import Flask, current_app

Event = dict[str, Any]


@dataclass
class Account:
    email: str
    events: dict[str, Event] = field(default_factory=dict)
    # Sync tokens are "<epoch>:<revision>"; an event's etag is the revision that last changed it.
    sync_epoch: str = field(default_factory=lambda: secrets.token_hex(4))
    revision: int = 0
    page_size: int = 250
    access_tokens: set[str] = field(default_factory=set)
    refresh_tokens: set[str] = field(default_factory=set)
    # (HTTP status, reason) pairs that the next Calendar requests fail with, in order.
    scripted_errors: list[tuple[int, str]] = field(default_factory=list)

    def save_event(self, event_id: str, **fields: Any) -> Event:
        self.revision += 1
        defaults = {"status": "confirmed", "organizer": {"email": self.email, "self": True}}
        event = self.events.get(event_id, defaults) | fields
        for key in {"start", "end"} & fields.keys():
            event[key] = {name: value for name, value in event[key].items() if value is not None}
        self.events[event_id] = event | {"id": event_id, "etag": f'"{self.revision}"'}
        return self.events[event_id]

    def delete_event(self, event_id: str) -> None:
        self.save_event(event_id, status="cancelled")

    def list_confirmed_events(self) -> list[Event]:
        return [event for event in self.events.values() if event["status"] == "confirmed"]

    def expire_sync_tokens(self) -> None:
        self.sync_epoch = secrets.token_hex(4)

    def revoke_access(self) -> None:
        self.access_tokens.clear()
        self.refresh_tokens.clear()


@dataclass(frozen=True)
class AuthorizationCode:
    account: Account
    redirect_uri: str
    scope: str
    is_offline: bool


@dataclass
class FakeGoogle:
    accounts: dict[str, Account] = field(default_factory=dict)
    codes: dict[str, AuthorizationCode] = field(default_factory=dict)

    def get_account(self, email: str) -> Account:
        return self.accounts.setdefault(email, Account(email))


def get_fake_google(app: Flask = current_app) -> FakeGoogle:
    google: FakeGoogle = app.extensions.setdefault("fake_google", FakeGoogle())
    return google
