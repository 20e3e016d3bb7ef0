"""Gets a reply for a workspace from the engine and, if one is configured, the language model."""

from collections.abc import Sequence
from dataclasses import dataclass

from alaorden.accounts.members import get_primary_owner
from alaorden.accounts.models import Member, Workspace
from alaorden.appointments.availability import SlotUnavailableError
from alaorden.assistant.actions import perform_action
from alaorden.assistant.activity import record_activity
from alaorden.assistant.business_data import load_business_index
from alaorden.assistant.configuration import get_assistant_config
from alaorden.assistant.engine.pipeline import create_handoff_reply, generate_reply
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.engine.types import HandoffReason, Reply
from alaorden.assistant.llm.client import ChatTurn
from alaorden.assistant.llm.refinement import refine_reply
from alaorden.assistant.models import ActivityKind, AssistantConfig
from alaorden.assistant.scheduling import CalendarScheduler
from alaorden.clock import get_now
from alaorden.config import get_config
from alaorden.contacts.models import Contact
from alaorden.database import db


@dataclass(frozen=True)
class Responder:
    """Answers one customer. `member` receives the orders and appointments that result.

    Without `is_contact_verified`, the customer can book, but not hear or change an appointment.
    """

    config: AssistantConfig
    member: Member
    contact: Contact | None
    is_contact_verified: bool = False

    def draft_reply(self, text: str, state: DialogueState) -> Reply:
        """Return the default engine's reply. This writes nothing."""
        scheduler = self._create_scheduler() if self.config.booking_enabled else None
        return generate_reply(load_business_index(self.config), text, state, get_now(), scheduler)

    def draft_chat_reply(
        self, text: str, state: DialogueState, history: Sequence[ChatTurn]
    ) -> Reply:
        """Like `draft_reply`, with the language model. It commits, to wait without a connection."""
        reply = self.draft_reply(text, state)
        if get_config().llm_base_url is None:
            return reply
        index = load_business_index(self.config)
        db.session.commit()
        return refine_reply(index, text, state, history, reply)

    def apply_reply(self, reply: Reply) -> Reply:
        """Perform the reply's actions and return it, or return a handoff if they are impossible."""
        handoff = create_handoff_reply(HandoffReason.LOW_CONFIDENCE, self.config.get_tone())
        for action in reply.actions:
            if self.contact is None:
                return handoff
            try:
                perform_action(action, self.contact, self._create_scheduler())
            except SlotUnavailableError:
                return handoff
        return reply

    def _create_scheduler(self) -> CalendarScheduler:
        contact_id = self.contact.id if self.contact and self.is_contact_verified else None
        return CalendarScheduler(self.member, contact_id, self.config.appointment_duration_min)


def answer_caller(
    workspace: Workspace, contact: Contact | None, text: str, state: DialogueState
) -> Reply:
    """Answer one utterance of a phone call and perform its actions; the caller commits.

    Pass the returned `state` with the next utterance. A `handoff_reason` means: transfer the call.
    Calls skip the language model, whose latency a caller would hear. A caller ID can be
    forged, so `contact` is not verified.
    """
    responder = Responder(get_assistant_config(workspace.id), get_primary_owner(workspace), contact)
    reply = responder.apply_reply(responder.draft_reply(text, state))
    kind = ActivityKind.HANDOFF if reply.handoff_reason else ActivityKind.REPLY
    record_activity(workspace.id, kind)
    return reply
