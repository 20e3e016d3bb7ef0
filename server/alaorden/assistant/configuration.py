"""Reads and changes a workspace's assistant settings."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select, update

from alaorden.assistant.models import AssistantConfig
from alaorden.conversations.models import Conversation, ConversationStatus
from alaorden.database import apply_changes, db, lock_row
from alaorden.realtime.events import publish_change


def get_assistant_config(workspace_id: UUID) -> AssistantConfig:
    return db.session.scalars(select(AssistantConfig).filter_by(workspace_id=workspace_id)).one()


def update_assistant_config(config: AssistantConfig, changes: dict[str, Any]) -> AssistantConfig:
    was_enabled = lock_row(config).enabled
    apply_changes(config, changes)
    if config.enabled != was_enabled:
        _switch_conversations(config)
    publish_change(config.workspace_id, "assistant")
    return config


def start_training_change(workspace_id: UUID) -> None:
    """Serialise a change of FAQs or products, and invalidate every process's cached index."""
    lock_row(get_assistant_config(workspace_id)).revision = uuid4()
    publish_change(workspace_id, "assistant")


def _switch_conversations(config: AssistantConfig) -> None:
    """Turn the AI off in every conversation, or on in those that no agent has taken."""
    statement = update(Conversation).where(
        Conversation.workspace_id == config.workspace_id, Conversation.ai_enabled != config.enabled
    )
    if config.enabled:
        is_closed = Conversation.status == ConversationStatus.CLOSED
        statement = statement.where(Conversation.assignee_id.is_(None) | is_closed)
    db.session.execute(statement.values(ai_enabled=config.enabled))
    publish_change(config.workspace_id, "conversations")
