"""One LISTEN connection per process, which wakes that process's sockets."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from queue import SimpleQueue
from threading import Lock, Thread
from uuid import UUID

import psycopg
from sqlalchemy import func, select

from alaorden.database import db
from alaorden.realtime.events import NOTIFICATION_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class EventsAppended:
    """The workspace's log may have grown."""


@dataclass(frozen=True)
class TypingSignal:
    conversation_id: UUID
    member_id: UUID


def broadcast_typing(workspace_id: UUID, signal: TypingSignal) -> None:
    payload = f"{workspace_id} {signal.conversation_id} {signal.member_id}"
    db.session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, payload)))


class Listener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues: dict[UUID, set[SimpleQueue[object]]] = {}
        self._lock = Lock()
        self._thread: Thread | None = None

    @contextmanager
    def subscribe(self, workspace_id: UUID, queue: SimpleQueue[object]) -> Iterator[None]:
        """Put the workspace's signals on `queue` while the context is open."""
        with self._lock:
            if self._thread is None:
                self._thread = Thread(target=self._listen_forever, daemon=True)
                self._thread.start()
            self._queues.setdefault(workspace_id, set()).add(queue)
        try:
            yield
        finally:
            with self._lock:
                self._queues[workspace_id].discard(queue)
                if not self._queues[workspace_id]:
                    del self._queues[workspace_id]

    def _dispatch(self, workspace_id: UUID, signal: object) -> None:
        for queue in list(self._queues.get(workspace_id, ())):
            queue.put(signal)

    def _listen(self) -> None:
        with psycopg.connect(self._database_url, autocommit=True, keepalives_idle=30) as connection:
            connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            # Notifications sent before LISTEN are lost, so every socket reads the log again.
            for workspace_id in list(self._queues):
                self._dispatch(workspace_id, EventsAppended())
            for notification in connection.notifies():
                workspace_id, *typing_ids = map(UUID, notification.payload.split())
                signal = TypingSignal(*typing_ids) if typing_ids else EventsAppended()
                self._dispatch(workspace_id, signal)

    def _listen_forever(self) -> None:
        """Reconnect after each failure, until no socket is subscribed."""
        while True:
            try:
                self._listen()
            except psycopg.OperationalError:
                with self._lock:
                    if not self._queues:
                        self._thread = None
                        return
                logger.warning("The LISTEN connection was lost and will be reopened")
                time.sleep(RECONNECT_DELAY_SECONDS)
