"""One authenticated socket: replays missed events, then streams new ones."""

from collections import deque
from dataclasses import dataclass
from queue import Empty, SimpleQueue
from typing import Any
from uuid import UUID

from flask import json
from simple_websocket import Server

from alaorden.accounts.models import Member
from alaorden.accounts.sessions import TokenClaims, UnauthorizedError, get_active_session
from alaorden.clock import get_now
from alaorden.conversations.visibility import find_visible_conversation
from alaorden.database import db
from alaorden.realtime.feed import (
    Frame,
    build_frames,
    can_resume,
    fetch_events,
    get_last_sequence,
)
from alaorden.realtime.listener import EventsAppended, TypingSignal, broadcast_typing
from alaorden.realtime.schemas import SERVER_FRAME_SCHEMAS

PING_INTERVAL_SECONDS = 25
EVENT_BATCH_SIZE = 100
MAX_UNACKNOWLEDGED_FRAMES = 500


@dataclass(frozen=True)
class ClientFrame:
    fields: dict[str, Any]


class Connection:
    """Reads `signals` and writes to the socket. It holds no database connection while it waits.

    A signal is an `EventsAppended`, a `TypingSignal`, a `ClientFrame`, or the exception that ended
    the reading of client frames.
    """

    def __init__(self, socket: Server, claims: TokenClaims, workspace_id: UUID) -> None:
        self.signals: SimpleQueue[object] = SimpleQueue()
        self._socket = socket
        self._claims = claims
        self._workspace_id = workspace_id
        self._sequence = 0
        self._has_pending_events = True
        self._unacknowledged_sequences: deque[int] = deque()

    def stream_events(self, client_sequence: int | None) -> None:
        self._send_ready(client_sequence)
        while True:
            if self._has_pending_events and self._has_capacity() and self.signals.empty():
                self._send_next_events()
            else:
                self._handle_next_signal()

    def _has_capacity(self) -> bool:
        return len(self._unacknowledged_sequences) < MAX_UNACKNOWLEDGED_FRAMES

    def _load_member(self) -> Member:
        """Reload the member, so that a sign-out, removal or change of role applies at once."""
        return get_active_session(self._claims.session_id).member

    def _commit_and_send(self, *frames: Frame) -> None:
        texts = [json.dumps(SERVER_FRAME_SCHEMAS[frame["type"]].dump(frame)) for frame in frames]
        db.session.commit()
        db.session.close()
        for text in texts:
            self._socket.send(text)

    def _send_ready(self, client_sequence: int | None) -> None:
        self._sequence = get_last_sequence(self._workspace_id)
        resync = True
        if client_sequence is not None and can_resume(
            self._workspace_id, client_sequence, self._sequence
        ):
            self._sequence, resync = client_sequence, False
        self._commit_and_send({"type": "ready", "sequence": self._sequence, "resync": resync})

    def _send_next_events(self) -> None:
        self._get_remaining_seconds()
        events = fetch_events(self._workspace_id, self._sequence, EVENT_BATCH_SIZE)
        frames = list(build_frames(self._load_member(), events))
        self._has_pending_events = len(events) == EVENT_BATCH_SIZE
        self._sequence = events[-1].sequence if events else self._sequence
        self._unacknowledged_sequences.extend(frame["sequence"] for frame in frames)
        self._commit_and_send(*frames)

    def _get_remaining_seconds(self) -> float:
        """Return the access token's remaining lifetime, or raise if it has expired."""
        remaining_seconds = (self._claims.expires_at - get_now()).total_seconds()
        if remaining_seconds <= 0:
            raise UnauthorizedError("The access token expired")
        return remaining_seconds

    def _handle_next_signal(self) -> None:
        timeout = min(PING_INTERVAL_SECONDS, self._get_remaining_seconds())
        try:
            signal = self.signals.get(timeout=timeout)
        except Empty:
            self._commit_and_send({"type": "ping"})
            return
        match signal:
            case EventsAppended():
                self._has_pending_events = True
            case TypingSignal():
                self._send_typing(signal)
            case ClientFrame({"type": "ack", "sequence": sequence}):
                self._acknowledge(sequence)
            case ClientFrame({"type": "typing", "conversation_id": conversation_id}):
                self._broadcast_typing(conversation_id)
            case Exception():
                raise signal

    def _acknowledge(self, sequence: int) -> None:
        while self._unacknowledged_sequences and self._unacknowledged_sequences[0] <= sequence:
            self._unacknowledged_sequences.popleft()

    def _broadcast_typing(self, conversation_id: UUID) -> None:
        member = self._load_member()
        if find_visible_conversation(member, conversation_id):
            broadcast_typing(self._workspace_id, TypingSignal(conversation_id, member.id))
        self._commit_and_send()

    def _send_typing(self, signal: TypingSignal) -> None:
        member = self._load_member()
        is_from_teammate = signal.member_id != member.id
        if is_from_teammate and find_visible_conversation(member, signal.conversation_id):
            self._commit_and_send({"type": "typing", **vars(signal)})
        else:
            self._commit_and_send()
