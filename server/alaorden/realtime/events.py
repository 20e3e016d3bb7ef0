"""Appends events to a workspace's log in the same transaction as the change."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.orm import Session, SessionTransaction

from alaorden.clock import get_now
from alaorden.database import db
from alaorden.realtime.models import EventType

NOTIFICATION_CHANNEL = "alaorden_realtime"
PENDING_EVENTS_KEY = "pending_events"

# One statement, because the counter row stays locked from here until the commit.
APPEND_EVENTS = text("""
    WITH counter AS (
        INSERT INTO event_counters AS existing (workspace_id, last_sequence)
        VALUES (:workspace_id, :event_count)
        ON CONFLICT (workspace_id)
        DO UPDATE SET last_sequence = existing.last_sequence + excluded.last_sequence
        RETURNING last_sequence - :event_count AS previous_sequence
    ), inserted AS (
        INSERT INTO events (workspace_id, sequence, type, resource, entity_id, created_at)
        SELECT :workspace_id, previous_sequence + ordinality, type, resource, entity_id, :now
        FROM counter, unnest(
            CAST(:types AS text[]), CAST(:resources AS text[]), CAST(:entity_ids AS uuid[])
        ) WITH ORDINALITY AS pending (type, resource, entity_id)
    )
    SELECT pg_notify(:channel, :payload)
""")


class PendingEvent(NamedTuple):
    type: EventType
    resource: str | None
    entity_id: UUID | None


def add_pending_event(workspace_id: UUID, pending_event: PendingEvent) -> None:
    db.session.connection()  # Begins the transaction that the event belongs to.
    pending = db.session.info.setdefault(PENDING_EVENTS_KEY, {})
    # A dictionary keeps the order and drops repeats.
    pending.setdefault(workspace_id, {})[pending_event] = None


def publish_event(workspace_id: UUID, event_type: EventType, entity_id: UUID) -> None:
    add_pending_event(workspace_id, PendingEvent(event_type, None, entity_id))


def publish_change(workspace_id: UUID, resource: str, entity_id: UUID | None = None) -> None:
    """Tell every member's app to reload the queries whose key starts with `resource`."""
    add_pending_event(workspace_id, PendingEvent(EventType.RESOURCE_CHANGED, resource, entity_id))


@event.listens_for(db.session, "before_commit")
def append_pending_events(session: Session) -> None:
    """Write the events last, so that no other lock is requested while the counter is held."""
    if session.in_nested_transaction():
        return
    session.flush()
    for workspace_id, events in sorted(session.info.pop(PENDING_EVENTS_KEY, {}).items()):
        parameters = {
            "workspace_id": workspace_id,
            "event_count": len(events),
            "types": [pending.type.value for pending in events],
            "resources": [pending.resource for pending in events],
            "entity_ids": [pending.entity_id for pending in events],
            "now": get_now(),
            "channel": NOTIFICATION_CHANNEL,
            "payload": str(workspace_id),
        }
        session.execute(APPEND_EVENTS, parameters)


@event.listens_for(db.session, "after_transaction_end")
def discard_pending_events(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_EVENTS_KEY, None)
