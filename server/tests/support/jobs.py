"""Runs queued jobs in the test's thread, on the application's clock."""

from types import SimpleNamespace

from flask import current_app
from sqlalchemy import text

from alaorden.channels.errors import ProviderError
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.queue import job_queue, run_in_transaction

NEXT_DUE_JOB = text("""
    SELECT id, task_name, args, attempts FROM procrastinate_jobs AS job
    WHERE status = 'todo' AND (scheduled_at IS NULL OR scheduled_at <= :now) AND NOT EXISTS (
        SELECT FROM procrastinate_jobs
        WHERE lock = job.lock AND lock_mode = 'ordered' AND status = 'todo' AND id < job.id
    )
    ORDER BY id LIMIT 1
""")
DELETE_JOB = text("DELETE FROM procrastinate_jobs WHERE id = :id")
POSTPONE_JOB = text(
    "UPDATE procrastinate_jobs SET attempts = attempts + 1, scheduled_at = :retry_at WHERE id = :id"
)


def run_next_job():
    """Run the next due job and report whether there was one.

    A provider's error schedules the retry, as in the worker; any other error fails the test.
    """
    db.session.flush()
    job = db.session.execute(NEXT_DUE_JOB, {"now": get_now()}).first()
    db.session.commit()
    if job is None:
        return False
    task, retry = job_queue.tasks[job.task_name], None
    context = SimpleNamespace(
        job=job, additional_context={"app": current_app._get_current_object()}
    )
    try:
        task(context, **job.args)
    except ProviderError as error:
        retry = task.retry_strategy.get_retry_decision(exception=error, job=job)
    if retry:
        db.session.execute(POSTPONE_JOB, {"id": job.id, "retry_at": retry.retry_at})
    else:
        db.session.execute(DELETE_JOB, {"id": job.id})
    db.session.commit()
    return True


def run_jobs():
    """Run jobs until none is due. Shift the clock with `time_machine` to reach later ones."""
    while run_next_job():
        pass


def run_tick(tick):
    db.session.commit()
    run_in_transaction(current_app._get_current_object(), tick)
