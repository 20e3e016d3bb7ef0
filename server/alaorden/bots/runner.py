"""Chooses the bot that handles a customer's messages. Implements the assistant's `BotRunner`."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from alaorden.assistant.automation.bursts import Burst
from alaorden.assistant.engine.language.text import contains_keyword
from alaorden.bots.execution import answer_question, start_bot
from alaorden.bots.models import Bot, BotRun, BotStep, BotTrigger, StepType
from alaorden.clock import get_now
from alaorden.conversations.models import Author, Conversation, Message
from alaorden.database import db

ANSWER_TIMEOUT = timedelta(hours=24)
# A customer who repeats the keyword right after a run does not get the same script again.
RESTART_DELAY = timedelta(minutes=10)

HAS_ACTIVE_BOT = select(exists().where(Bot.workspace_id == bindparam("workspace_id"), Bot.active))


class StoredBotRunner:
    def may_handle(self, message: Message) -> bool:
        return bool(db.session.scalar(HAS_ACTIVE_BOT, {"workspace_id": message.workspace_id}))

    def is_running(self, conversation: Conversation) -> bool:
        run = db.session.get(BotRun, conversation.id)
        return run is not None and _find_open_question(conversation, run) is not None

    def handle_burst(self, conversation: Conversation, burst: Burst) -> bool:
        run = db.session.get(BotRun, conversation.id)
        if run and (question := _find_open_question(conversation, run)):
            answer_question(conversation, run, question, burst.text)
            return True
        bot = _find_triggered_bot(conversation, burst)
        if bot is None or (run and _has_just_run(run, bot)):
            return False
        last_step = start_bot(conversation, bot, burst.text)
        # A welcome that neither asks nor assigns leaves the customer's question to the assistant.
        return last_step is not None or bot.trigger is BotTrigger.KEYWORD

    def find_assignee_id(self, conversation: Conversation) -> UUID | None:
        run = db.session.get(BotRun, conversation.id)
        bots = [*([run.bot] if run else []), *_list_active_bots(conversation)]
        steps = (step for bot in bots for step in bot.steps if step.type is StepType.ASSIGN)
        return next((step.assignee_id for step in steps if step.is_valid), None)

    def stop_run(self, conversation: Conversation) -> None:
        if run := db.session.get(BotRun, conversation.id):
            run.question_key = None


def _list_active_bots(conversation: Conversation) -> Sequence[Bot]:
    bots = db.session.scalars(
        select(Bot)
        .where(Bot.workspace_id == conversation.workspace_id, Bot.active)
        .order_by(Bot.created_at)
    )
    return [bot for bot in bots if conversation.channel.kind in bot.channel_kinds]


def _find_open_question(conversation: Conversation, run: BotRun) -> BotStep | None:
    """A question closes when it expires or is deleted, its bot is off, or an agent has replied."""
    if run.question_key is None or get_now() - run.advanced_at > ANSWER_TIMEOUT:
        return None
    replied_at = conversation.last_agent_reply_at
    if not run.bot.active or (replied_at is not None and replied_at > run.advanced_at):
        return None
    questions = (step for step in run.bot.steps if step.type is StepType.QUESTION)
    return next((step for step in questions if step.key == run.question_key), None)


def _find_triggered_bot(conversation: Conversation, burst: Burst) -> Bot | None:
    """A keyword precedes the welcome. No bot starts in a chat that a person has taken over."""
    if conversation.assignee_id is not None and not conversation.ai_enabled:
        return None
    bots = _list_active_bots(conversation)
    for bot in bots:
        if bot.trigger is BotTrigger.KEYWORD and contains_keyword(burst.text, bot.keywords):
            return bot
    welcome_bot = next((bot for bot in bots if bot.trigger is BotTrigger.FIRST_MESSAGE), None)
    return welcome_bot if welcome_bot and _is_first_burst(conversation, burst) else None


def _is_first_burst(conversation: Conversation, burst: Burst) -> bool:
    has_other_message = exists().where(
        Message.conversation_id == conversation.id,
        Message.id.not_in(burst.message_ids),
        Message.author != Author.SYSTEM,
    )
    return not db.session.scalar(select(has_other_message))


def _has_just_run(run: BotRun, bot: Bot) -> bool:
    return run.bot_id == bot.id and get_now() - run.advanced_at < RESTART_DELAY
