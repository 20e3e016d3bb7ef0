from datetime import timedelta

from sqlalchemy import text

from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick

FAILED_JOB_RETENTION = timedelta(days=14)

DELETE_FAILED_JOBS = text("""
    DELETE FROM procrastinate_jobs AS job
    WHERE status NOT IN ('todo', 'doing')
    AND NOT EXISTS (SELECT FROM procrastinate_events WHERE job_id = job.id AND at > :cutoff)
""")


@define_tick(seconds=3600)
def delete_old_failed_jobs() -> None:
    """Successful jobs are deleted as they finish; failed ones are kept for diagnosis."""
    db.session.execute(DELETE_FAILED_JOBS, {"cutoff": get_now() - FAILED_JOB_RETENTION})
