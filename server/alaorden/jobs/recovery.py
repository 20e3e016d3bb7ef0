"""Requeues jobs that are marked as running but that no worker is running."""

from collections.abc import Awaitable, Callable
from typing import Any

from procrastinate import JobContext
from procrastinate.jobs import Job as JobRecord

from alaorden.jobs.queue import job_queue

STALLED_AFTER_SECONDS = 15


class JobRecovery:
    """Covers a dead worker's jobs, and those whose status this process failed to write.

    The second kind follows a lost connection. Its worker's heartbeat goes on, so Procrastinate
    would never report the job, which would block every later job with the same lock.
    """

    def __init__(self) -> None:
        self.worker_ids: set[int | None] = set()
        self.running_job_ids: set[int | None] = set()
        self.suspected_attempts: set[tuple[int | None, int]] = set()

    async def track_job(
        self, call_next: Callable[[], Awaitable[Any]], context: JobContext, worker: object
    ) -> Any:
        """A worker middleware that records which jobs this process is running."""
        self.worker_ids.add(context.job.worker_id)
        self.running_job_ids.add(context.job.id)
        try:
            return await call_next()
        finally:
            self.running_job_ids.discard(context.job.id)

    async def find_abandoned_jobs(self) -> list[JobRecord]:
        """A job must be found twice in a row, since it may be just starting or finishing."""
        idle_jobs = {
            (job.id, job.attempts): job
            for job in await job_queue.job_manager.list_jobs_async(status="doing")
            if job.worker_id in self.worker_ids and job.id not in self.running_job_ids
        }
        abandoned_jobs = [job for key, job in idle_jobs.items() if key in self.suspected_attempts]
        self.suspected_attempts = set(idle_jobs)
        return abandoned_jobs

    async def requeue_lost_jobs(self) -> None:
        manager = job_queue.job_manager
        stalled_jobs = await manager.get_stalled_jobs(seconds_since_heartbeat=STALLED_AFTER_SECONDS)
        for job in [*stalled_jobs, *await self.find_abandoned_jobs()]:
            await manager.retry_job(job)
