"""Business accounts at the fake chat providers, and their tokens.

A token contains its account's ID, so a token from before a restart still finds its account.
"""

import re
from collections import deque
from dataclasses import dataclass, field
from datetime import UTC, datetime
from enum import StrEnum, auto
from typing import Any, Literal

from alaorden.channels.types import ChannelKind
from dev.providers.credentials import INSTAGRAM_APP_SECRET, META_APP_SECRET

JsonObject = dict[str, Any]

DEMO_BUSINESS_NAME = "Panadería La Espiga"
DEMO_ACCOUNT_IDS = {
    ChannelKind.WHATSAPP: "100000000000001",
    ChannelKind.INSTAGRAM: "100000000000002",
    ChannelKind.FACEBOOK: "100000000000003",
    ChannelKind.TELEGRAM: "7000000004",
}
TOKEN_FORMATS = {
    ChannelKind.WHATSAPP: "EAAwhatsapp{id}v{version}",
    ChannelKind.FACEBOOK: "EAAfacebook{id}v{version}",
    ChannelKind.INSTAGRAM: "IGAAinstagram{id}v{version}",
    ChannelKind.TELEGRAM: "{id}:AAFdevelopmentTelegramBotTokenVersion{version}",
}


class FaultKind(StrEnum):
    RATE_LIMIT = auto()
    SERVER_ERROR = auto()
    TIMEOUT = auto()
    RECIPIENT_UNAVAILABLE = auto()


@dataclass(frozen=True)
class Fault:
    """The outcome of one send. A timeout accepts the message and then delays the response."""

    kind: FaultKind
    delay_seconds: float = 0


@dataclass(frozen=True, kw_only=True)
class StoredFile:
    id: str
    name: str
    mime_type: str
    content: bytes


@dataclass(kw_only=True)
class RecordedMessage:
    """A message in a chat. `payload` is the body of the send request, or of the webhook."""

    id: str
    direction: Literal["in", "out"]
    customer_id: str
    type: str
    text: str = ""
    file: StoredFile | None = None
    payload: JsonObject = field(default_factory=dict)
    status: str = "sent"
    sent_at: datetime = field(default_factory=lambda: datetime.now(UTC))


@dataclass(kw_only=True)
class Account:
    kind: ChannelKind
    id: str
    name: str
    own_app_secret: str | None = None
    auto_deliver: bool = True
    auto_read: bool = False
    latency_seconds: float = 0
    throughput_level: str = "STANDARD"
    is_on_business_app: bool = False
    token_version: int = 0
    has_expiring_token: bool = True
    is_subscribed: bool = False
    faults: deque[Fault] = field(default_factory=deque)
    messages: list[RecordedMessage] = field(default_factory=list)
    operations: list[str] = field(default_factory=list)
    customer_names: dict[str, str] = field(default_factory=dict)
    last_inbound_times: dict[str, datetime] = field(default_factory=dict)
    templates: list[JsonObject] = field(default_factory=list)
    webhook_url: str | None = None
    webhook_secret: str | None = None
    pending_updates: list[JsonObject] = field(default_factory=list)
    poll_count: int = 0

    @property
    def token(self) -> str:
        return build_token(self.kind, self.id, self.token_version)

    @property
    def business_account_id(self) -> str:
        return build_business_account_id(self.id)

    @property
    def app_secret(self) -> str:
        is_instagram = self.kind is ChannelKind.INSTAGRAM
        return self.own_app_secret or (INSTAGRAM_APP_SECRET if is_instagram else META_APP_SECRET)

    @property
    def username(self) -> str:
        suffix = "_bot" if self.kind is ChannelKind.TELEGRAM else ""
        is_demo = self.id == DEMO_ACCOUNT_IDS[self.kind]
        return ("laespiga" if is_demo else f"negocio{self.id[-4:]}") + suffix

    @property
    def phone(self) -> str:
        return f"+57 310 555 {self.id[-4:]}"

    def pop_fault(self) -> Fault | None:
        try:
            return self.faults.popleft()
        except IndexError:
            return None


def build_token(kind: ChannelKind, account_id: str, version: int = 0) -> str:
    return TOKEN_FORMATS[kind].format(id=account_id, version=version)


def parse_token(token: str) -> tuple[ChannelKind, str, int] | None:
    """Return the kind, account ID and version of a well-formed token."""
    for kind, token_format in TOKEN_FORMATS.items():
        if match := re.fullmatch(token_format.format(id=r"(\d+)", version=r"(\d+)"), token):
            return kind, match[1], int(match[2])
    return None


def build_business_account_id(phone_number_id: str) -> str:
    return f"9{phone_number_id}"
