"""Sends a batch of campaign messages, each at its time, without waiting for earlier responses."""

from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor, as_completed
from contextlib import contextmanager
from contextvars import copy_context
from datetime import datetime, timedelta
from time import sleep
from uuid import UUID

from alaorden.channels.errors import ProviderError, RetryableError
from alaorden.clock import get_now
from alaorden.conversations.sending import SendRequest, finish_send, lock_message, start_send
from alaorden.conversations.sending_jobs import MAX_SEND_ATTEMPTS, enqueue_send, fail_unsent_message
from alaorden.database import db
from alaorden.jobs.queue import QueueName, define_job

DEFAULT_RETRY_SECONDS = 1


@contextmanager
def commit_or_requeue(message_id: UUID) -> Iterator[None]:
    """Commit one step of a send. A message that must be retried gets a job of its own."""
    try:
        yield
    except RetryableError as error:
        delay = timedelta(seconds=error.retry_after_seconds or DEFAULT_RETRY_SECONDS)
        if message := lock_message(message_id):
            enqueue_send(message, run_at=get_now() + delay)
    db.session.commit()


def fail_unsent_messages(send_times: dict[UUID, datetime]) -> None:
    for message_id in send_times:
        fail_unsent_message(message_id)


@define_job(queue=QueueName.BULK, max_attempts=MAX_SEND_ATTEMPTS, on_failure=fail_unsent_messages)
def send_batch(send_times: dict[UUID, datetime]) -> None:
    """`send_times` is keyed by message ID. Only the provider requests run in other threads."""
    requests: dict[Future[str | ProviderError], SendRequest] = {}
    with ThreadPoolExecutor(len(send_times)) as executor:
        for message_id in sorted(send_times, key=send_times.__getitem__):
            sleep(max(0, (send_times[message_id] - get_now()).total_seconds()))
            with commit_or_requeue(message_id):
                if request := start_send(message_id):
                    requests[executor.submit(copy_context().run, request.perform)] = request
        for future in as_completed(requests):
            request = requests[future]
            with commit_or_requeue(request.message.message_id):
                finish_send(request, future.result())
