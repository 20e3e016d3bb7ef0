from uuid import UUID

from alaorden.accounts.hooks import member_removed
from alaorden.accounts.models import Member
from alaorden.appointments.google.connections import delete_connection, find_connection
from alaorden.appointments.google.jobs import enqueue_synchronization
from alaorden.appointments.google.models import GoogleStatus
from alaorden.appointments.hooks import schedule_changed


@schedule_changed.subscribe
def push_schedule_change(member_id: UUID) -> None:
    connection = find_connection(member_id)
    # A failing connection waits for its backoff.
    if connection and connection.status is GoogleStatus.CONNECTED:
        enqueue_synchronization(member_id)


@member_removed.subscribe
def disconnect_removed_member(member: Member, _successor: Member) -> None:
    delete_connection(member)
