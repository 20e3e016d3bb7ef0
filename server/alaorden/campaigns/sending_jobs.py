"""Sends a batch of campaign messages, each at its time, without waiting for earlier responses."""

import logging
from concurrent.futures import Future, ThreadPoolExecutor, wait
from contextvars import copy_context
from datetime import datetime, timedelta
from time import sleep
from uuid import UUID

from alaorden.channels.errors import RetryableError, UnknownOutcomeError
from alaorden.clock import get_now
from alaorden.conversations.sending import (
    Outcome,
    SendRequest,
    finish_sends,
    lock_messages,
    start_send,
)
from alaorden.conversations.sending_jobs import MAX_SEND_ATTEMPTS, enqueue_send, fail_unsent_message
from alaorden.database import db
from alaorden.jobs.queue import QueueName, define_job, find_free_lock

logger = logging.getLogger(__name__)

DEFAULT_RETRY_SECONDS = 1
# A batch occupies a thread until its last response, so a stalled provider must not get them all.
MAX_BATCHES_PER_CHANNEL = 5
# The outcomes that arrive within this time share a transaction.
OUTCOME_WAIT_SECONDS = 0.5


def requeue_messages(errors: dict[UUID, RetryableError]) -> None:
    """Give each message an ordinary send job, which retries it with backoff."""
    for message in lock_messages(errors):
        delay_seconds = errors[message.id].retry_after_seconds or DEFAULT_RETRY_SECONDS
        enqueue_send(message, run_at=get_now() + timedelta(seconds=delay_seconds))


def start_message(message_id: UUID) -> SendRequest | None:
    request = None
    try:
        request = start_send(message_id)
    except RetryableError as error:
        requeue_messages({message_id: error})
    db.session.commit()
    return request


def perform_request(request: SendRequest) -> Outcome:
    """An unexpected exception affects only its own message."""
    try:
        return request.perform()
    except Exception as error:
        logger.exception("The request of message %s failed", request.message.message_id)
        return UnknownOutcomeError(f"The adapter raised {type(error).__name__}")


def finish_requests(requests: dict[Future[Outcome], SendRequest]) -> None:
    pending = set(requests)
    while pending:
        done, pending = wait(pending, timeout=OUTCOME_WAIT_SECONDS)
        if errors := finish_sends([(requests[future], future.result()) for future in done]):
            requeue_messages(errors)
        db.session.commit()


def find_batch_lock(channel_id: UUID) -> str | None:
    """Return the lock for the channel's next batch, or None while it has too many unfinished."""
    locks = [f"batch:{channel_id}:{index}" for index in range(MAX_BATCHES_PER_CHANNEL)]
    return find_free_lock(locks)


def fail_unsent_messages(send_times: dict[UUID, datetime]) -> None:
    for message_id in sorted(send_times):
        fail_unsent_message(message_id)


@define_job(
    queue=QueueName.CAMPAIGN, max_attempts=MAX_SEND_ATTEMPTS, on_failure=fail_unsent_messages
)
def send_batch(send_times: dict[UUID, datetime]) -> None:
    """`send_times` is keyed by message ID. Only the provider requests run in other threads."""
    requests: dict[Future[Outcome], SendRequest] = {}
    with ThreadPoolExecutor(len(send_times)) as executor:
        try:
            for message_id in sorted(send_times, key=send_times.__getitem__):
                sleep(max(0, (send_times[message_id] - get_now()).total_seconds()))
                if request := start_message(message_id):
                    future = executor.submit(copy_context().run, perform_request, request)
                    requests[future] = request
        finally:  # The requests that started are recorded even if the job is to be retried.
            db.session.rollback()
            finish_requests(requests)
