"""Each customer message gets a delayed job; only the job of a burst's last message answers."""

from datetime import timedelta
from uuid import UUID

from alaorden.assistant.automation.bursts import discard_burst, load_burst
from alaorden.assistant.automation.handoffs import hand_off
from alaorden.assistant.automation.responding import respond_to_burst
from alaorden.assistant.configuration import get_assistant_config
from alaorden.assistant.engine.types import HandoffReason
from alaorden.assistant.models import PendingMessage
from alaorden.clock import get_now
from alaorden.config import get_config
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db, lock_row
from alaorden.jobs.queue import QueueName, define_job

TRANSCRIPT_POLL_INTERVAL = timedelta(seconds=2)


def schedule_reply(message: Message) -> None:
    now = get_now()
    db.session.add(
        PendingMessage(
            message_id=message.id, conversation_id=message.conversation_id, received_at=now
        )
    )
    delay = timedelta(seconds=get_config().assistant_reply_delay_seconds)
    job = answer_burst.configure(run_at=now + delay).limit_per_workspace(message.workspace_id)
    job.enqueue(message.conversation_id, message.id)


def hand_off_failed_burst(conversation_id: UUID, message_id: UUID) -> None:
    """After repeated errors a person takes over, so that the customer is not left unanswered."""
    conversation = db.session.get(Conversation, conversation_id)
    if conversation is None:
        return
    lock_row(conversation)
    if load_burst(conversation_id).message_ids[-1:] == (message_id,):
        discard_burst(conversation_id)
        workspace = get_assistant_config(conversation.workspace_id).workspace
        hand_off(conversation, workspace, HandoffReason.LOW_CONFIDENCE, customer_text=None)


@define_job(queue=QueueName.ASSISTANT, max_attempts=3, on_failure=hand_off_failed_burst)
def answer_burst(conversation_id: UUID, message_id: UUID) -> None:
    conversation = db.session.get(Conversation, conversation_id)
    if conversation is None:
        return
    lock_row(conversation)
    burst = load_burst(conversation_id)
    if burst.message_ids[-1:] != (message_id,):
        return
    if burst.awaits_transcript:
        run_at = get_now() + TRANSCRIPT_POLL_INTERVAL
        job = answer_burst.configure(run_at=run_at).limit_per_workspace(conversation.workspace_id)
        job.enqueue(conversation_id, message_id)
    else:
        respond_to_burst(conversation, burst)
