"""Sends queued messages, in order within each conversation and at most once."""

from datetime import datetime
from uuid import UUID

from alaorden.channels.types import ChannelKind, FailureReason
from alaorden.conversations.delivery import fail_message, is_bulk
from alaorden.conversations.models import Message
from alaorden.conversations.sending import (
    find_failure_reason,
    finish_sends,
    lock_messages,
    start_send,
)
from alaorden.database import db
from alaorden.jobs.queue import MAX_THREADS_PER_WORKSPACE, QueueName, define_job

MAX_SEND_ATTEMPTS = 12


def enqueue_send(message: Message, run_at: datetime | None = None) -> None:
    """Enqueue the send job, or fail the message at once if it cannot be sent."""
    if reason := find_failure_reason(message):
        fail_message(message, reason)
        return
    if is_bulk(message):
        # A channel has few locks, so that a stalled provider occupies few threads.
        lock_index = message.conversation_id.int % MAX_THREADS_PER_WORKSPACE
        queue, lock_id = QueueName.CAMPAIGN, f"{message.channel_id}:{lock_index}"
    elif message.conversation.channel.kind is ChannelKind.EMAIL:
        # One email at a time per channel, so that a slow SMTP host occupies only one thread.
        queue, lock_id = QueueName.EMAIL, str(message.channel_id)
    else:
        queue, lock_id = QueueName.INTERACTIVE, str(message.conversation_id)
    lock = f"send:{queue}:{lock_id}"
    send_message.configure(lock=lock, queue=queue, run_at=run_at).enqueue(message.id)


def fail_unsent_message(message_id: UUID) -> None:
    for message in lock_messages([message_id]):
        fail_message(message, FailureReason.PROVIDER_UNAVAILABLE)


@define_job(max_attempts=MAX_SEND_ATTEMPTS, on_failure=fail_unsent_message)
def send_message(message_id: UUID) -> None:
    request = start_send(message_id)
    if request and (errors := finish_sends([(request, request.perform())])):
        db.session.commit()
        raise errors[message_id]
