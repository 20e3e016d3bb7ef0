"""Passes a conversation from the assistant or a bot to a person."""

from alaorden.accounts.members import get_active_member, get_primary_owner
from alaorden.accounts.models import Member, Workspace
from alaorden.assistant.activity import record_activity
from alaorden.assistant.automation.bot_runner import get_bot_runner
from alaorden.assistant.automation.dialogues import clear_dialogue_state
from alaorden.assistant.automation.sending import send_automatic_text
from alaorden.assistant.engine.types import HandoffReason
from alaorden.assistant.models import ActivityKind
from alaorden.assistant.suggestions import replace_unanswered_question
from alaorden.conversations.lifecycle import update_conversation
from alaorden.conversations.models import Conversation
from alaorden.conversations.outbound import create_notice


def find_handoff_assignee(conversation: Conversation, workspace: Workspace) -> Member:
    assignee_id = get_bot_runner().find_assignee_id(conversation)
    if assignee_id is None:
        return get_primary_owner(workspace)
    return get_active_member(workspace.id, assignee_id)


def hand_off(
    conversation: Conversation,
    workspace: Workspace,
    reason: HandoffReason,
    customer_text: str | None,
    question: str | None = None,
) -> None:
    """Assign, turn AI off, send `customer_text` and add the notice that notifies the assignee.

    The agent's answer to `question` becomes a suggested FAQ.
    """
    assignee = find_handoff_assignee(conversation, workspace)
    get_bot_runner().stop_run(conversation)
    update_conversation(conversation, assignee_id=assignee.id, ai_enabled=False)
    if customer_text:
        send_automatic_text(conversation, customer_text)
    create_notice(conversation, f"handoff_{reason}", agent=assignee.display_name)
    clear_dialogue_state(conversation.id)
    replace_unanswered_question(conversation, question)
    record_activity(workspace.id, ActivityKind.HANDOFF)
