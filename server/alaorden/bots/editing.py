"""Lists, creates, edits and deletes bots."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from alaorden.accounts.members import get_active_member
from alaorden.accounts.models import Member, Workspace
from alaorden.api.errors import ConflictError, FieldError
from alaorden.bots.models import Bot, BotStep, BotTrigger, StepType
from alaorden.database import apply_changes, db, get_in_workspace, insert_row, lock_row
from alaorden.realtime.events import publish_change

MAX_BOT_COUNT = 30
REQUIRED_STEP_FIELDS = {
    StepType.MESSAGE: {"text": "text"},
    StepType.QUESTION: {"text": "text", "answer_name": "answerName"},
    StepType.CONDITION: {"keywords": "keywords"},
    StepType.ASSIGN: {},
}


def list_bots(workspace_id: UUID) -> Sequence[Bot]:
    return db.session.scalars(
        select(Bot).where(Bot.workspace_id == workspace_id).order_by(Bot.created_at)
    ).all()


def create_bot(workspace: Workspace, steps: list[dict[str, Any]], **values: Any) -> Bot:
    # Removing a member takes the same lock, so a step cannot keep an assignee who has just left.
    lock_row(workspace)
    if len(list_bots(workspace.id)) >= MAX_BOT_COUNT:
        raise ConflictError("too_many_bots", f"The limit is {MAX_BOT_COUNT} bots")
    bot = insert_row(Bot(workspace_id=workspace.id, steps=_build_steps(workspace, steps), **values))
    _check_bot(bot)
    publish_change(workspace.id, "bots", bot.id)
    return bot


def update_bot(workspace: Workspace, bot_id: UUID, changes: dict[str, Any]) -> Bot:
    """`steps`, when present, replaces every step."""
    lock_row(workspace)
    bot = get_in_workspace(Bot, workspace.id, bot_id)
    if "steps" in changes:
        changes = changes | {"steps": _build_steps(workspace, changes["steps"])}
    apply_changes(bot, changes)
    _check_bot(bot)
    publish_change(workspace.id, "bots", bot.id)
    return bot


def delete_bot(workspace_id: UUID, bot_id: UUID) -> None:
    db.session.delete(get_in_workspace(Bot, workspace_id, bot_id))
    publish_change(workspace_id, "bots", bot_id)


def invalidate_assign_steps(member: Member) -> None:
    """Clear `member` from every assign step and switch those bots off."""
    for bot in list_bots(member.workspace_id):
        for step in bot.steps:
            if step.assignee_id == member.id:
                step.assignee_id = None
                bot.active = False
                publish_change(member.workspace_id, "bots", bot.id)


def _build_steps(workspace: Workspace, items: Sequence[dict[str, Any]]) -> list[BotStep]:
    steps = [BotStep(order=index, **item) for index, item in enumerate(items)]
    for index, step in enumerate(steps):
        later_keys = {later_step.key for later_step in steps[index + 1 :]}
        if step.key in later_keys:
            raise FieldError(f"steps.{index}.key", "invalid", "Each step needs its own key")
        for attribute, field_name in REQUIRED_STEP_FIELDS[step.type].items():
            if not getattr(step, attribute):
                message = f"A {step.type} step needs {field_name}"
                raise FieldError(f"steps.{index}.{field_name}", "required", message)
        if step.target_key is not None and step.target_key not in later_keys:
            message = "targetKey must be the key of a later step"
            raise FieldError(f"steps.{index}.targetKey", "target_not_later", message)
        if step.assignee_id is not None:
            get_active_member(workspace.id, step.assignee_id)
    return steps


def _check_bot(bot: Bot) -> None:
    if bot.trigger is BotTrigger.KEYWORD and not bot.keywords:
        raise FieldError("keywords", "required", "The keyword trigger needs keywords")
    if not bot.active:
        return
    if not all(step.is_valid for step in bot.steps):
        raise ConflictError("bot_has_invalid_steps", "Every assign step needs an assignee")
    welcomed_kinds = [
        kind
        for other in list_bots(bot.workspace_id)
        if other.active and other.trigger is BotTrigger.FIRST_MESSAGE
        for kind in set(other.channel_kinds)
    ]
    if len(welcomed_kinds) != len(set(welcomed_kinds)):
        raise ConflictError("first_message_taken", "A channel has one active first-message bot")
