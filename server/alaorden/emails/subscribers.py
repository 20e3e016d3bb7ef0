from sqlalchemy import select

from alaorden.channels.email.forwarding import get_own_addresses
from alaorden.channels.email.subjects import build_reply_subject
from alaorden.channels.types import ChannelKind, SendState
from alaorden.conversations.hooks import outbound_message_created
from alaorden.conversations.models import Direction, Message
from alaorden.database import db
from alaorden.emails.headers import build_email_details


@outbound_message_created.subscribe
def complete_email_headers(message: Message) -> None:
    """Make a message that has no headers, such as the assistant's, a reply within its thread."""
    conversation = message.conversation
    if message.send_state is not SendState.QUEUED:
        return
    if conversation.channel.kind is not ChannelKind.EMAIL:
        return
    parent = None
    if "email" not in message.details:
        parent = _find_parent(message)
        subject = conversation.subject or ""
        details = build_email_details(
            conversation.channel, build_reply_subject(subject) if parent else subject, parent
        )
        message.details = {**message.details, "email": details}
    if not message.to_list:
        message.to_list = [_find_author_address(parent) or conversation.identity.external_id]


def _find_parent(message: Message) -> Message | None:
    """Return the thread's latest inbound email or, without one, its latest outbound email."""
    return db.session.scalar(
        select(Message)
        .where(Message.conversation_id == message.conversation_id, Message.details.has_key("email"))
        .order_by(Message.direction != Direction.IN, Message.created_at.desc())
        .limit(1)
    )


def _find_author_address(parent: Message | None) -> str | None:
    if parent is None or parent.direction is not Direction.IN:
        return None
    details = parent.details["email"]
    own_addresses = get_own_addresses(parent.conversation.channel)
    addresses = (details["reply_to_address"], details["from_address"])
    return next((item for item in addresses if item and item not in own_addresses), None)
