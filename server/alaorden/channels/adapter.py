"""The interface of a channel adapter. Adapters translate wire formats and use no database."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from typing import IO, ClassVar
from uuid import UUID

from alaorden.channels.types import ChannelKind, MediaKind
from alaorden.channels.updates import Customer, MessageDetails
from alaorden.config import Config

MEGABYTE = 1024 * 1024


@dataclass(frozen=True, kw_only=True)
class MediaRule:
    """What a channel accepts for one media kind. Empty `mime_types` accepts every type."""

    max_bytes: int
    mime_types: tuple[str, ...] = ()


@dataclass(frozen=True, kw_only=True)
class ChannelRules:
    """A channel's limits, which the send check and the app's composer both read.

    A file that fails the rule of its own media kind is sent as a document if that rule allows.
    `agent_reply_window` extends `reply_window` for messages that a person wrote.
    """

    max_text_length: int
    counts_text_bytes: bool = False
    max_caption_length: int = 0
    max_attachments: int = 1
    media: Mapping[MediaKind, MediaRule]
    voice_mime_type: str = "audio/mp4"
    reply_window: timedelta | None = None
    agent_reply_window: timedelta | None = None
    supports_templates: bool = False
    reports_delivery: bool = False
    can_start_conversation: bool = False


@dataclass(frozen=True, kw_only=True)
class ChannelAccount:
    channel_id: UUID
    external_account_id: str
    credentials: Mapping[str, str] = field(repr=False)
    settings: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class OutboundFile:
    """A file in a format that the channel accepts. `public_url` is signed and short-lived."""

    kind: MediaKind
    file_name: str
    mime_type: str
    content: IO[bytes]
    public_url: str | None = None
    storage_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class OutboundMessage:
    """`details` carries the WhatsApp template or the email headers, where there are any."""

    message_id: UUID
    recipient: Customer
    body: str
    files: tuple[OutboundFile, ...] = ()
    details: MessageDetails = field(default_factory=MessageDetails)
    reply_to_external_id: str | None = None
    is_automatic: bool = False
    is_outside_window: bool = False
    to_list: tuple[str, ...] = ()
    cc_list: tuple[str, ...] = ()


class ChannelAdapter(ABC):
    """Every method reports failure with a subclass of `ProviderError`."""

    kind: ClassVar[ChannelKind]
    rules: ClassVar[ChannelRules]

    def __init__(self, config: Config) -> None:
        self.config = config

    @abstractmethod
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        """Send `message` as one provider message and return its external ID."""

    def download_media(
        self, account: ChannelAccount, reference: str, target: IO[bytes]
    ) -> str | None:
        """Write the file behind `reference` to `target`, and return its MIME type if known."""
        raise NotImplementedError(f"{self.kind} delivers its media inline")

    def fetch_customer(self, account: ChannelAccount, external_id: str) -> Customer | None:
        """Return the customer's profile on channels whose webhooks omit the name."""
        return None

    def release_account(self, account: ChannelAccount) -> None:
        """Stop the provider's deliveries for a channel that is being disconnected."""
        return
