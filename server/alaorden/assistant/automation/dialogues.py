"""Stores the engine's state and reads the recent turns of a conversation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from alaorden.assistant.automation.bursts import Burst
from alaorden.assistant.engine.pipeline import MAX_MESSAGE_LENGTH
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.llm.client import ChatTurn
from alaorden.assistant.models import AssistantDialogue
from alaorden.channels.types import MessageKind, SendState
from alaorden.clock import get_now
from alaorden.conversations.models import Author, Direction, Message
from alaorden.database import db

DIALOGUE_TTL = timedelta(hours=6)
RECENT_TURN_COUNT = 8


def load_dialogue_state(conversation_id: UUID) -> DialogueState:
    """Start afresh after a pause or another author's message, which a "sí" would answer."""
    dialogue = db.session.get(AssistantDialogue, conversation_id)
    if dialogue is None or get_now() - dialogue.updated_at > DIALOGUE_TTL:
        return DialogueState()
    interruption = select(Message.id).where(
        Message.conversation_id == conversation_id,
        Message.created_at > dialogue.updated_at,
        Message.send_state.is_not(None),
        Message.author != Author.AI,
    )
    if db.session.scalar(interruption.limit(1)):
        return DialogueState(has_greeted=True)
    return DialogueState.model_validate(dialogue.state)


def save_dialogue_state(conversation_id: UUID, state: DialogueState) -> None:
    db.session.merge(
        AssistantDialogue(
            conversation_id=conversation_id,
            state=state.model_dump(mode="json"),
            updated_at=get_now(),
        )
    )


def clear_dialogue_state(conversation_id: UUID) -> None:
    db.session.execute(delete(AssistantDialogue).filter_by(conversation_id=conversation_id))


def fetch_recent_turns(conversation_id: UUID, burst: Burst) -> list[ChatTurn]:
    """Return only what the customer wrote or received before `burst`: never a note."""
    rows = db.session.execute(
        select(Message.direction, Message.body)
        .where(
            Message.conversation_id == conversation_id,
            Message.id.not_in(burst.message_ids),
            Message.kind.in_([MessageKind.TEXT, MessageKind.BUTTON_REPLY]),
            (Message.direction == Direction.IN)
            | Message.send_state.in_([SendState.SENT, SendState.DELIVERED]),
            Message.deleted_at.is_(None),
        )
        .order_by(Message.created_at.desc(), Message.id.desc())
        .limit(RECENT_TURN_COUNT)
    ).all()
    return [
        ChatTurn(
            role="user" if direction is Direction.IN else "assistant",
            content=body[:MAX_MESSAGE_LENGTH],
        )
        for direction, body in reversed(rows)
    ]
