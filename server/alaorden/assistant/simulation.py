"""The owner's test chat. It stores nothing: the dialogue travels in a signed token."""

from dataclasses import dataclass
from enum import StrEnum, auto

from itsdangerous import BadData, URLSafeSerializer
from pydantic import BaseModel

from alaorden.accounts.members import get_primary_owner
from alaorden.accounts.models import Workspace
from alaorden.api.errors import FieldError
from alaorden.assistant.configuration import get_assistant_config
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.engine.types import HandoffReason, PlaceOrder, Source
from alaorden.assistant.llm.client import ChatTurn
from alaorden.assistant.replying import Responder
from alaorden.config import get_config

REMEMBERED_TURN_COUNT = 6


class SkippedAction(StrEnum):
    ORDER = auto()
    BOOKING = auto()


@dataclass(frozen=True)
class SimulatedReply:
    text: str
    sources: tuple[Source, ...]
    handoff_reason: HandoffReason | None
    skipped_action: SkippedAction | None
    dialogue_token: str


class _Dialogue(BaseModel):
    state: DialogueState = DialogueState()
    history: list[ChatTurn] = []


def simulate_reply(workspace: Workspace, text: str, dialogue_token: str | None) -> SimulatedReply:
    serializer = URLSafeSerializer(get_config().secret_key, salt=f"test-chat:{workspace.id}")
    try:
        dialogue = _Dialogue.model_validate(
            serializer.loads(dialogue_token) if dialogue_token else {}
        )
    except BadData as error:
        raise FieldError("dialogueToken", "invalid", "dialogueToken was not issued here") from error
    config = get_assistant_config(workspace.id)
    responder = Responder(config, get_primary_owner(workspace), contact=None)
    reply = responder.draft_chat_reply(text, dialogue.state, dialogue.history)
    turns = [ChatTurn(role="user", content=text), ChatTurn(role="assistant", content=reply.text)]
    history = [*dialogue.history, *turns][-REMEMBERED_TURN_COUNT:]
    skipped_actions = (
        SkippedAction.ORDER if isinstance(action, PlaceOrder) else SkippedAction.BOOKING
        for action in reply.actions
    )
    return SimulatedReply(
        text=reply.text,
        sources=reply.sources,
        handoff_reason=reply.handoff_reason,
        skipped_action=next(skipped_actions, None),
        dialogue_token=serializer.dumps(
            _Dialogue(state=reply.state, history=history).model_dump(mode="json")
        ),
    )
