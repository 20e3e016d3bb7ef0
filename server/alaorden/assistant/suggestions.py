"""Turns a handed-off question and the agent's answer into an FAQ for the owner to review."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, func, select

from alaorden.assistant.faqs import create_faq
from alaorden.assistant.limits import MAX_ANSWER_LENGTH, MAX_QUESTION_LENGTH
from alaorden.assistant.models import AssistantFaq, SuggestedFaq
from alaorden.clock import get_now
from alaorden.conversations.models import Conversation, Message
from alaorden.database import db, insert_row
from alaorden.realtime.events import publish_change

MAX_ANSWER_DELAY = timedelta(days=3)
MAX_GAP_BETWEEN_ANSWER_PARTS = timedelta(minutes=10)


def select_suggestions(workspace_id: UUID) -> Select[SuggestedFaq]:
    return select(SuggestedFaq).where(
        SuggestedFaq.workspace_id == workspace_id, SuggestedFaq.answered_at.is_not(None)
    )


def count_suggestions(workspace_id: UUID) -> int:
    statement = select_suggestions(workspace_id).with_only_columns(func.count(SuggestedFaq.id))
    return db.session.scalars(statement).one()


def replace_unanswered_question(conversation: Conversation, question: str | None) -> None:
    """Make `question` the one that the agent's next message answers; None clears it."""
    db.session.execute(
        delete(SuggestedFaq).filter_by(conversation_id=conversation.id, answered_at=None)
    )
    if question:
        insert_row(
            SuggestedFaq(
                workspace_id=conversation.workspace_id,
                conversation_id=conversation.id,
                question=" ".join(question.split())[:MAX_QUESTION_LENGTH],
            )
        )


def record_agent_answer(message: Message) -> None:
    """Consecutive messages form one answer, because the first is often only a greeting."""
    now = get_now()
    suggestion = db.session.scalar(
        select(SuggestedFaq)
        .where(
            SuggestedFaq.conversation_id == message.conversation_id,
            SuggestedFaq.created_at > now - MAX_ANSWER_DELAY,
        )
        .order_by(SuggestedFaq.id.desc())
        .limit(1)
        .with_for_update()
    )
    if suggestion is None:
        return
    if answered_at := suggestion.answered_at:
        last_inbound_at = message.conversation.last_inbound_at
        has_customer_replied = last_inbound_at is not None and last_inbound_at > answered_at
        if has_customer_replied or now - answered_at > MAX_GAP_BETWEEN_ANSWER_PARTS:
            return
    suggestion.answer = f"{suggestion.answer}\n{message.body}".strip()[:MAX_ANSWER_LENGTH]
    suggestion.answered_at = now
    publish_change(message.workspace_id, "assistant")


def approve_suggestion(suggestion: SuggestedFaq, question: str, answer: str) -> AssistantFaq:
    faq = create_faq(suggestion.workspace_id, question, answer)
    dismiss_suggestion(suggestion)
    return faq


def dismiss_suggestion(suggestion: SuggestedFaq) -> None:
    db.session.delete(suggestion)
    publish_change(suggestion.workspace_id, "assistant")
