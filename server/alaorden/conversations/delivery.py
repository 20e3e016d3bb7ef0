"""Moves an outbound message's `send_state` forwards."""

from alaorden.channels.types import FailureReason, SendState
from alaorden.conversations.hooks import send_state_changed
from alaorden.conversations.models import Author, ConversationStatus, Message
from alaorden.realtime.events import publish_event
from alaorden.realtime.models import EventType

# A provider can fail a message that it accepted, and its delivery receipt outranks a failure.
STATE_ORDER = (SendState.QUEUED, SendState.SENT, SendState.FAILED, SendState.DELIVERED)


def is_bulk(message: Message) -> bool:
    """A campaign's trial is not bulk: it has the `author_id` of the member who sent it."""
    return message.author is Author.CAMPAIGN and message.author_id is None


def publish_message(message: Message, event_type: EventType) -> None:
    """Skip bulk messages outside the Inbox, which would cost every socket four frames each."""
    if not is_bulk(message) or message.conversation.status is not ConversationStatus.CLOSED:
        publish_event(message.workspace_id, event_type, message.id)


def publish_message_state(message: Message) -> None:
    publish_message(message, EventType.MESSAGE_STATE)


def set_send_state(
    message: Message, state: SendState, failure_reason: FailureReason | None = None
) -> None:
    message.send_state, message.failure_reason = state, failure_reason
    publish_message_state(message)
    send_state_changed.emit(message)


def advance_send_state(
    message: Message, state: SendState, failure_reason: FailureReason | None = None
) -> None:
    """Apply `state` to a locked message unless it would move backwards."""
    if message.send_state is None:
        return
    is_later = STATE_ORDER.index(state) > STATE_ORDER.index(message.send_state)
    resolves_unknown_outcome = message.failure_reason is FailureReason.OUTCOME_UNKNOWN
    if is_later or resolves_unknown_outcome:
        set_send_state(message, state, failure_reason)


def fail_message(message: Message, reason: FailureReason) -> None:
    """Fail a locked message, unless a receipt has meanwhile shown that it was sent."""
    if message.send_state is SendState.QUEUED:
        set_send_state(message, SendState.FAILED, reason)
