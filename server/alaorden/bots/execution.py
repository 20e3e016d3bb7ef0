"""Runs a bot's steps until it asks a question or ends."""

from alaorden.accounts.members import get_active_member
from alaorden.accounts.models import Workspace
from alaorden.assistant.automation.dialogues import clear_dialogue_state
from alaorden.assistant.automation.sending import send_automatic_text
from alaorden.assistant.engine.language.text import contains_keyword
from alaorden.bots.models import Bot, BotRun, BotStep, StepType
from alaorden.campaigns.placeholders import render_placeholders
from alaorden.channels.types import ChannelKind
from alaorden.clock import get_now
from alaorden.conversations.lifecycle import update_conversation
from alaorden.conversations.models import Author, Conversation
from alaorden.conversations.outbound import create_notice
from alaorden.database import db

MAX_ANSWER_LENGTH = 500


def start_bot(conversation: Conversation, bot: Bot, customer_text: str) -> BotStep | None:
    """Replace the conversation's run. Return the question or assign step where it stopped."""
    run = db.session.merge(
        BotRun(conversation_id=conversation.id, bot_id=bot.id, answers={}, advanced_at=get_now())
    )
    return _run_steps(conversation, run, bot, 0, customer_text)


def answer_question(conversation: Conversation, run: BotRun, question: BotStep, text: str) -> None:
    """A message without text, such as a photo, is an empty answer."""
    answer = text[:MAX_ANSWER_LENGTH]
    run.answers = run.answers | {question.answer_name: answer}
    if answer:
        create_notice(conversation, "bot_answer", name=question.answer_name, answer=answer)
    _run_steps(conversation, run, run.bot, question.order + 1, text)


def _run_steps(
    conversation: Conversation, run: BotRun, bot: Bot, first_index: int, customer_text: str
) -> BotStep | None:
    texts, last_step = _plan_steps(bot.steps, first_index, customer_text)
    _send_texts(conversation, texts, run.answers)
    is_waiting = last_step is not None and last_step.type is StepType.QUESTION
    run.question_key = last_step.key if last_step and is_waiting else None
    run.advanced_at = get_now()
    if last_step is not None and last_step.type is StepType.ASSIGN and last_step.assignee_id:
        assignee = get_active_member(conversation.workspace_id, last_step.assignee_id)
        update_conversation(conversation, assignee_id=assignee.id, ai_enabled=False)
        create_notice(conversation, "handoff_bot", agent=assignee.display_name, bot=bot.name)
        clear_dialogue_state(conversation.id)
    return last_step


def _plan_steps(
    steps: list[BotStep], first_index: int, customer_text: str
) -> tuple[list[str], BotStep | None]:
    """Return the texts to send, and the question or assign step that stops the run, if any."""
    texts: list[str] = []
    jump_key = None
    for step in steps[first_index:]:
        if jump_key not in (None, step.key):
            continue
        jump_key = None
        match step.type:
            case StepType.MESSAGE:
                texts.append(step.text)
                if step.ends_bot:
                    break
            case StepType.QUESTION:
                return [*texts, step.text], step
            case StepType.ASSIGN:
                return texts, step
            case StepType.CONDITION if contains_keyword(customer_text, step.keywords):
                if step.target_key is None:
                    break
                jump_key = step.target_key
    return texts, None


def _send_texts(conversation: Conversation, templates: list[str], answers: dict[str, str]) -> None:
    workspace = db.session.get_one(Workspace, conversation.workspace_id)
    values = {"name": conversation.contact.name, "business": workspace.name} | answers
    texts = [render_placeholders(template, values).strip() for template in templates]
    if conversation.channel.kind is ChannelKind.EMAIL:
        texts = ["\n\n".join(texts)]
    for text in texts:
        send_automatic_text(conversation, text, Author.BOT)
