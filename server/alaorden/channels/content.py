"""The part of an inbound message that depends on its type."""

from dataclasses import dataclass, field

from alaorden.channels.types import MessageKind
from alaorden.channels.updates import InboundMedia, MessageDetails


@dataclass(frozen=True)
class MessageContent:
    kind: MessageKind
    body: str = ""
    media: tuple[InboundMedia, ...] = ()
    details: MessageDetails = field(default_factory=MessageDetails)


UNSUPPORTED_CONTENT = MessageContent(MessageKind.UNSUPPORTED)
