"""Turns a workspace's events into the frames that one member may see."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from alaorden.accounts.models import Member
from alaorden.channels.models import Channel
from alaorden.conversations.history import fetch_messages_by_id
from alaorden.conversations.inbox import fetch_summaries_by_id
from alaorden.database import db
from alaorden.realtime.models import Event, EventCounter, EventType

MAX_REPLAYED_EVENTS = 2000
EVENTS_AFTER_SEQUENCE = (
    select(Event)
    .where(
        Event.workspace_id == bindparam("workspace_id"),
        Event.sequence > bindparam("after_sequence"),
    )
    .order_by(Event.sequence)
    .limit(bindparam("limit"))
)

Frame = dict[str, Any]


def get_last_sequence(workspace_id: UUID) -> int:
    counter = db.session.get(EventCounter, workspace_id)
    return counter.last_sequence if counter else 0


def can_resume(workspace_id: UUID, client_sequence: int, last_sequence: int) -> bool:
    """Report whether every event after `client_sequence` can still be replayed."""
    missed_count = last_sequence - client_sequence
    if missed_count == 0:
        return True
    if not 0 < missed_count <= MAX_REPLAYED_EVENTS:
        return False
    return db.session.get(Event, (workspace_id, client_sequence + 1)) is not None


def fetch_events(workspace_id: UUID, after_sequence: int, limit: int) -> Sequence[Event]:
    parameters = {"workspace_id": workspace_id, "after_sequence": after_sequence, "limit": limit}
    return db.session.scalars(EVENTS_AFTER_SEQUENCE, parameters).all()


def select_entity_ids(events: Sequence[Event], *types: EventType) -> set[UUID]:
    return {event.entity_id for event in events if event.type in types and event.entity_id}


def build_frames(member: Member, events: Sequence[Event]) -> Iterator[Frame]:
    """Yield a frame per event with the current state of its rows, skipping hidden messages."""
    messages = fetch_messages_by_id(
        select_entity_ids(events, EventType.MESSAGE_NEW, EventType.MESSAGE_STATE)
    )
    conversations = fetch_summaries_by_id(
        member,
        select_entity_ids(events, EventType.CONVERSATION_UPDATED)
        | {message["conversation_id"] for message in messages.values()},
    )

    for event in events:
        frame: Frame = {"type": event.type.value, "sequence": event.sequence}
        entity_id = event.entity_id
        if event.type is EventType.RESOURCE_CHANGED or entity_id is None:
            yield frame | {"resource": event.resource, "id": entity_id}
        elif event.type is EventType.CHANNEL_STATUS:
            yield frame | {"channel": db.session.get_one(Channel, entity_id)}
        elif event.type is EventType.CONVERSATION_UPDATED:
            if conversation := conversations.get(entity_id):
                yield frame | {"conversation": conversation}
            else:
                yield frame | {"type": "conversation.removed", "conversation_id": entity_id}
        elif (message := messages.get(entity_id)) and message["conversation_id"] in conversations:
            yield frame | {
                "message": message,
                "conversation": conversations[message["conversation_id"]],
            }
