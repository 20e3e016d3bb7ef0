from uuid import UUID

from sqlalchemy import select

from alaorden.appointments.google.models import GoogleConnection, GoogleStatus
from alaorden.appointments.google.sync import POLL_INTERVAL, synchronize_member
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick
from alaorden.jobs.queue import QueueName, define_job

CLAIM_BATCH_SIZE = 500


# A failed round is repeated by the tick, at the connection's `next_sync_at`.
@define_job(queue=QueueName.BULK, max_attempts=1)
def synchronize_calendar(member_id: UUID) -> None:
    synchronize_member(member_id)


def enqueue_synchronization(member_id: UUID) -> None:
    synchronize_calendar.configure(lock=f"google:{member_id}").enqueue(member_id)


@define_tick(seconds=5)
def enqueue_due_synchronizations() -> None:
    connections = db.session.scalars(
        select(GoogleConnection)
        .where(
            GoogleConnection.next_sync_at <= get_now(),
            GoogleConnection.status != GoogleStatus.REVOKED,
        )
        .limit(CLAIM_BATCH_SIZE)
        .with_for_update(skip_locked=True, of=GoogleConnection)
    ).all()
    for connection in connections:
        connection.next_sync_at = get_now() + POLL_INTERVAL
        enqueue_synchronization(connection.member_id)
