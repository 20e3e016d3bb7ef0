"""Jobs stored in PostgreSQL by Procrastinate and enqueued in the caller's transaction."""

import inspect
import random
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum, auto
from typing import Any, Generic, ParamSpec
from uuid import UUID

import procrastinate
from flask import Flask
from procrastinate.jobs import Job as JobRecord
from procrastinate.jobs import LockMode
from pydantic import validate_call
from pydantic_core import to_jsonable_python
from sqlalchemy import text

from alaorden.channels.errors import RetryableError
from alaorden.database import db

P = ParamSpec("P")

MAX_BACKOFF_SECONDS = 300
MAX_THREADS_PER_WORKSPACE = 2
USED_LOCKS = text(
    "SELECT lock FROM procrastinate_jobs WHERE lock = ANY(:locks) AND status IN ('todo', 'doing')"
)

job_queue = procrastinate.App(connector=procrastinate.PsycopgConnector())


class QueueName(StrEnum):
    """Each queue has worker threads of its own, so no other work delays a chat reply."""

    INTERACTIVE = auto()
    CAMPAIGN = auto()
    BULK = auto()
    # The jobs of these three wait for a slow peer: an SMTP host, a download, a language model.
    EMAIL = auto()
    MEDIA = auto()
    ASSISTANT = auto()


@dataclass(frozen=True)
class Backoff(procrastinate.BaseRetryStrategy):
    """Doubles the delay after each attempt, or waits as long as the provider asks."""

    max_attempts: int

    def is_last_attempt(self, job: JobRecord) -> bool:
        return job.attempts + 1 >= self.max_attempts

    def get_retry_decision(
        self, *, exception: BaseException, job: JobRecord
    ) -> procrastinate.RetryDecision | None:
        if self.is_last_attempt(job):
            return None
        delay_seconds = min(2**job.attempts, MAX_BACKOFF_SECONDS)
        if isinstance(exception, RetryableError) and exception.retry_after_seconds:
            delay_seconds = exception.retry_after_seconds
        return procrastinate.RetryDecision(retry_in={"seconds": delay_seconds})


@dataclass(frozen=True)
class Job(Generic[P]):
    name: str
    function: Callable[P, None]
    queue: QueueName
    run_at: datetime | None = None
    lock: str | None = None
    lock_mode: LockMode = LockMode.ORDERED

    def configure(
        self,
        *,
        run_at: datetime | None = None,
        lock: str | None = None,
        queue: QueueName | None = None,
    ) -> "Job[P]":
        """Set options for `enqueue`. Jobs that share a `lock` run one at a time, in order."""
        return replace(self, run_at=run_at, lock=lock, queue=queue or self.queue)

    def limit_per_workspace(self, workspace_id: UUID) -> "Job[P]":
        """Let the workspace occupy at most `MAX_THREADS_PER_WORKSPACE` threads of the queue.

        The jobs run in any order. This sets the lock, so call it after `configure`.
        """
        lock = f"{self.queue}:{workspace_id}:{random.randrange(MAX_THREADS_PER_WORKSPACE)}"
        return replace(self, lock=lock, lock_mode=LockMode.MUTEX)

    def enqueue(self, *args: P.args, **kwargs: P.kwargs) -> None:
        """Insert the job in the current transaction. Pass IDs: the arguments are logged."""
        arguments = inspect.signature(self.function).bind(*args, **kwargs).arguments
        job_queue.configure_task(
            self.name,
            queue=self.queue.value,
            schedule_at=self.run_at,
            lock=self.lock,
            lock_mode=self.lock_mode,
            connection=db.session.connection().connection.driver_connection,
        ).defer(**to_jsonable_python(arguments))


def find_free_lock(locks: Sequence[str]) -> str | None:
    """Return the first of `locks` that no waiting or running job has."""
    used_locks = set(db.session.scalars(USED_LOCKS, {"locks": list(locks)}))
    return next((lock for lock in locks if lock not in used_locks), None)


def run_in_transaction(app: Flask, function: Callable[..., None], **arguments: Any) -> None:
    with app.app_context():
        function(**arguments)
        db.session.commit()


def define_job(
    *,
    queue: QueueName = QueueName.INTERACTIVE,
    max_attempts: int = 8,
    on_failure: Callable[..., None] | None = None,
) -> Callable[[Callable[P, None]], Job[P]]:
    """Declare a job. It may run more than once, so it checks the state of its rows first.

    An exception rolls the job back and retries it. After the last attempt, `on_failure` is called
    with the job's arguments.
    """
    backoff = Backoff(max_attempts)

    def register_job(function: Callable[P, None]) -> Job[P]:
        name = f"{function.__module__}.{function.__name__}"
        parse_and_run = validate_call(function)

        @job_queue.task(name=name, retry=backoff, pass_context=True)
        def run_job(context: procrastinate.JobContext, /, **arguments: Any) -> None:
            app = context.additional_context["app"]
            try:
                run_in_transaction(app, parse_and_run, **arguments)
            except Exception:
                if on_failure and backoff.is_last_attempt(context.job):
                    run_in_transaction(app, validate_call(on_failure), **arguments)
                raise

        return Job(name, function, queue)

    return register_job
