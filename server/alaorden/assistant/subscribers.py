from alaorden.accounts.hooks import workspace_created
from alaorden.accounts.models import Workspace
from alaorden.assistant.automation.bot_runner import get_bot_runner
from alaorden.assistant.automation.jobs import schedule_reply
from alaorden.assistant.configuration import get_assistant_config
from alaorden.assistant.models import AssistantConfig
from alaorden.assistant.suggestions import record_agent_answer
from alaorden.channels.types import MessageKind
from alaorden.conversations.hooks import (
    conversation_opened,
    message_received,
    outbound_message_created,
)
from alaorden.conversations.models import Author, Conversation, Message
from alaorden.database import insert_row


@workspace_created.subscribe
def create_assistant_config(workspace: Workspace) -> None:
    insert_row(AssistantConfig(workspace=workspace))


@conversation_opened.subscribe
def enable_ai_by_default(conversation: Conversation) -> None:
    if get_assistant_config(conversation.workspace_id).enabled:
        conversation.ai_enabled = True


@message_received.subscribe
def schedule_automatic_reply(message: Message) -> None:
    if message.allows_automatic_reply and (
        message.conversation.ai_enabled or get_bot_runner().may_handle(message)
    ):
        schedule_reply(message)


@outbound_message_created.subscribe
def record_suggested_answer(message: Message) -> None:
    if message.author is Author.AGENT and message.kind is not MessageKind.TEMPLATE and message.body:
        record_agent_answer(message)
