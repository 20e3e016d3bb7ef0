"""Prometheus gauges read from PostgreSQL, so that every API process reports the same values."""

from prometheus_client import CollectorRegistry, Gauge, generate_latest
from sqlalchemy import func, select, text

from alaorden.channels.models import Channel
from alaorden.channels.types import SendState
from alaorden.conversations.models import Message
from alaorden.database import db
from alaorden.jobs.queue import QueueName

QUEUE_STATISTICS = text("""
    WITH jobs AS (
        SELECT status, coalesce(
            scheduled_at, (SELECT min(at) FROM procrastinate_events WHERE job_id = job.id)
        ) AS due_at
        FROM procrastinate_jobs AS job WHERE queue_name = :queue
    )
    SELECT
        count(*) FILTER (WHERE status = 'todo' AND due_at <= now()) AS due_count,
        count(*) FILTER (WHERE status = 'failed') AS failed_count,
        greatest(extract(epoch FROM now() - min(due_at) FILTER (WHERE status = 'todo')), 0) AS age
    FROM jobs
""")


def add_queue_gauges(registry: CollectorRegistry) -> None:
    def create_gauge(name: str, description: str) -> Gauge:
        return Gauge(name, description, ["queue"], registry=registry)

    due_jobs = create_gauge("alaorden_queue_due_jobs", "Jobs that are due and not started")
    failed_jobs = create_gauge("alaorden_queue_failed_jobs", "Jobs that used all their attempts")
    age = create_gauge("alaorden_queue_age_seconds", "Time that the oldest due job has waited")
    for queue in QueueName:
        row = db.session.execute(QUEUE_STATISTICS, {"queue": queue.value}).one()
        due_jobs.labels(queue).set(row.due_count)
        failed_jobs.labels(queue).set(row.failed_count)
        age.labels(queue).set(row.age)


def add_messaging_gauges(registry: CollectorRegistry) -> None:
    channels = Gauge("alaorden_channels", "Channels", ["kind", "status"], registry=registry)
    channel_counts = select(Channel.kind, Channel.status, func.count()).group_by("kind", "status")
    for kind, status, channel_count in db.session.execute(channel_counts):
        channels.labels(kind, status).set(channel_count)

    queued = Gauge("alaorden_queued_messages", "Outbound messages not yet sent", registry=registry)
    queued_count = select(func.count()).where(Message.send_state == SendState.QUEUED)
    queued.set(db.session.scalars(queued_count).one())


def render_metrics() -> bytes:
    registry = CollectorRegistry()
    add_queue_gauges(registry)
    add_messaging_gauges(registry)
    return generate_latest(registry)
