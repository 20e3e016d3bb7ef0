"""Sends queued messages, in order within each conversation and at most once."""

import logging
from contextlib import ExitStack
from uuid import UUID

from alaorden.attachments.outbound import open_outbound_file
from alaorden.channels.adapter import ChannelAccount, OutboundMessage
from alaorden.channels.connection import mark_channel_error
from alaorden.channels.errors import (
    AccountError,
    PermanentError,
    RetryableError,
    UnknownOutcomeError,
)
from alaorden.channels.registry import create_adapter, get_rules
from alaorden.channels.types import (
    ChannelKind,
    ChannelStatus,
    FailureReason,
    MessageKind,
    SendState,
)
from alaorden.clock import get_now
from alaorden.conversations.delivery import advance_send_state, fail_message
from alaorden.conversations.hooks import message_sending
from alaorden.conversations.models import Author, Message
from alaorden.conversations.windows import is_window_open
from alaorden.database import db, lock_row
from alaorden.jobs.queue import QueueName, define_job

logger = logging.getLogger(__name__)

MAX_SEND_ATTEMPTS = 12


def find_failure_reason(message: Message) -> FailureReason | None:
    conversation = message.conversation
    if conversation.channel.status is ChannelStatus.DISCONNECTED:
        return FailureReason.CHANNEL_DISCONNECTED
    needs_window = message.kind is not MessageKind.TEMPLATE
    if needs_window and not is_window_open(conversation, message.author):
        return FailureReason.WINDOW_CLOSED
    return None


def enqueue_send(message: Message) -> None:
    """Enqueue the send job, or fail the message at once if it cannot be sent."""
    if reason := find_failure_reason(message):
        fail_message(message, reason)
        return
    if message.author is Author.CAMPAIGN:
        queue, lock_id = QueueName.BULK, message.conversation_id
    elif message.conversation.channel.kind is ChannelKind.EMAIL:
        # One email at a time per channel, so that a slow SMTP host occupies only one thread.
        queue, lock_id = QueueName.EMAIL, message.channel_id
    else:
        queue, lock_id = QueueName.INTERACTIVE, message.conversation_id
    send_message.configure(lock=f"send:{queue}:{lock_id}", queue=queue).enqueue(message.id)


def build_outbound_message(message: Message, open_files: ExitStack) -> OutboundMessage:
    conversation = message.conversation
    rules = get_rules(conversation.channel.kind)
    return OutboundMessage(
        message_id=message.id,
        recipient=conversation.identity.to_customer(),
        body=message.body,
        files=tuple(
            open_files.enter_context(open_outbound_file(attachment, rules))
            for attachment in message.attachments
        ),
        details=message.details,
        reply_to_external_id=message.reply_to.external_id if message.reply_to else None,
        is_automatic=message.author is not Author.AGENT,
        is_outside_window=not is_window_open(conversation, Author.SYSTEM),
        to_list=tuple(message.to_list),
        cc_list=tuple(message.cc_list),
    )


def request_send(message: Message, account: ChannelAccount) -> str:
    """Commit that the request has started, then make it while holding no lock."""
    message_sending.emit(message)
    adapter = create_adapter(message.conversation.channel.kind)
    with ExitStack() as open_files:
        outbound_message = build_outbound_message(message, open_files)
        message.send_started_at = get_now()
        db.session.commit()
        return adapter.send_message(account, outbound_message)


def attempt_send(message: Message) -> None:
    channel = message.conversation.channel
    account = channel.to_account()
    try:
        external_id = request_send(message, account)
    except PermanentError as error:
        logger.info("Message %s was refused: %s", message.id, error)
        fail_message(lock_row(message), error.reason)
    except UnknownOutcomeError:
        fail_message(lock_row(message), FailureReason.OUTCOME_UNKNOWN)
    except AccountError as error:
        is_account_replaced = lock_row(channel).to_account() != account
        lock_row(message).send_started_at = None
        if is_account_replaced:
            db.session.commit()
            raise RetryableError("The channel's account changed during the request") from error
        mark_channel_error(channel, error.code)
    except RetryableError:
        lock_row(message).send_started_at = None
        db.session.commit()
        raise
    else:
        lock_row(message).external_id = external_id
        advance_send_state(message, SendState.SENT)


def fail_unsent_message(message_id: UUID) -> None:
    if message := db.session.get(Message, message_id):
        fail_message(lock_row(message), FailureReason.PROVIDER_UNAVAILABLE)


@define_job(max_attempts=MAX_SEND_ATTEMPTS, on_failure=fail_unsent_message)
def send_message(message_id: UUID) -> None:
    """While its channel is in `error`, the message stays queued; reconnecting enqueues it again."""
    message = db.session.get(Message, message_id)
    if message is None:
        return
    channel = message.conversation.channel
    if channel.status is not ChannelStatus.CONNECTED:
        lock_row(channel)  # Waits for a reconnection that has not seen this message.
    if lock_row(message).send_state is not SendState.QUEUED:
        return
    if message.send_started_at is not None:
        fail_message(message, FailureReason.OUTCOME_UNKNOWN)
    elif reason := find_failure_reason(message):
        fail_message(message, reason)
    elif channel.status is ChannelStatus.CONNECTED:
        attempt_send(message)
