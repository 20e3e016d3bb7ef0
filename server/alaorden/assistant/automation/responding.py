"""Decides who answers a burst: nobody, a bot, the assistant or, through a handoff, a person."""

from alaorden.accounts.members import get_active_member, get_primary_owner
from alaorden.assistant.actions import describe_order
from alaorden.assistant.activity import record_activity
from alaorden.assistant.automation.bot_runner import get_bot_runner
from alaorden.assistant.automation.bursts import Burst, discard_burst, load_burst
from alaorden.assistant.automation.dialogues import (
    fetch_recent_turns,
    load_dialogue_state,
    save_dialogue_state,
)
from alaorden.assistant.automation.handoffs import find_handoff_assignee, hand_off
from alaorden.assistant.automation.rules import (
    count_remaining_replies,
    is_agent_active,
    is_within_active_hours,
    may_assistant_reply,
)
from alaorden.assistant.automation.sending import send_automatic_text
from alaorden.assistant.configuration import get_assistant_config
from alaorden.assistant.engine.language.text import contains_keyword
from alaorden.assistant.engine.phrasing import format_pesos
from alaorden.assistant.engine.pipeline import create_handoff_reply
from alaorden.assistant.engine.types import HandoffReason, PlaceOrder, Reply
from alaorden.assistant.models import ActivityKind, AssistantConfig
from alaorden.assistant.replying import Responder
from alaorden.channels.types import ChannelKind
from alaorden.conversations.lifecycle import update_conversation
from alaorden.conversations.models import Author, Conversation
from alaorden.conversations.outbound import create_notice
from alaorden.conversations.windows import is_window_open
from alaorden.database import db, lock_key, lock_row


def respond_to_burst(conversation: Conversation, burst: Burst) -> None:
    """`conversation` must be locked. The lock is released while the reply is generated."""
    config = get_assistant_config(conversation.workspace_id)
    if _respond_without_assistant(conversation, config, burst):
        discard_burst(conversation.id)
        return
    db.session.commit()

    responder = _create_responder(conversation, config)
    state = load_dialogue_state(conversation.id)
    reply = responder.draft_chat_reply(
        burst.text, state, fetch_recent_turns(conversation.id, burst)
    )

    db.session.commit()  # Expires the rows read above, so that the rules see current values.
    lock_row(conversation)
    if load_burst(conversation.id).message_ids != burst.message_ids:
        return  # The job of the newer message answers the whole burst.
    discard_burst(conversation.id)
    if may_assistant_reply(conversation, config) and _has_replies_left(conversation, config):
        _deliver_reply(conversation, config, responder.apply_reply(reply), burst)


def _respond_without_assistant(
    conversation: Conversation, config: AssistantConfig, burst: Burst
) -> bool:
    """Return False only if the assistant has to answer `burst`."""
    bots = get_bot_runner()
    is_empty = not burst.text and not burst.has_unreadable_content
    if is_empty or is_agent_active(conversation):
        return True
    if not is_window_open(conversation, Author.AI) or not _has_replies_left(conversation, config):
        return True
    is_bot_running = bots.is_running(conversation)
    if (conversation.ai_enabled or is_bot_running) and contains_keyword(
        burst.text, config.handoff_keywords
    ):
        tells_customer = is_bot_running or is_within_active_hours(config)
        _hand_off_for(conversation, config, HandoffReason.KEYWORD, tells_customer)
        return True
    if bots.handle_burst(conversation, burst) or not may_assistant_reply(conversation, config):
        return True
    if burst.has_unreadable_content:
        _hand_off_for(conversation, config, HandoffReason.UNREADABLE_MEDIA, tells_customer=True)
    return burst.has_unreadable_content


def _has_replies_left(conversation: Conversation, config: AssistantConfig) -> bool:
    """At the limit, hand off. The last allowed message is the one that tells the customer."""
    lock_key(f"automatic-replies:{conversation.identity_id}")
    remaining_count = count_remaining_replies(conversation)
    if remaining_count > 1:
        return True
    is_bot_running = get_bot_runner().is_running(conversation)
    if is_bot_running or may_assistant_reply(conversation, config):
        _hand_off_for(conversation, config, HandoffReason.REPLY_LIMIT, remaining_count == 1)
    return False


def _hand_off_for(
    conversation: Conversation, config: AssistantConfig, reason: HandoffReason, tells_customer: bool
) -> None:
    text = create_handoff_reply(reason, config.get_tone()).text if tells_customer else None
    hand_off(conversation, config.workspace, reason, text)


def _create_responder(conversation: Conversation, config: AssistantConfig) -> Responder:
    if conversation.assignee_id is None:
        member = get_primary_owner(config.workspace)
    else:
        member = get_active_member(conversation.workspace_id, conversation.assignee_id)
    # The chat providers authenticate a sender, but anyone can write an email's From and Reply-To.
    is_contact_verified = conversation.channel.kind is not ChannelKind.EMAIL
    return Responder(config, member, conversation.contact, is_contact_verified)


def _deliver_reply(
    conversation: Conversation, config: AssistantConfig, reply: Reply, burst: Burst
) -> None:
    if reply.handoff_reason:
        question = burst.text if reply.handoff_reason is HandoffReason.LOW_CONFIDENCE else None
        hand_off(conversation, config.workspace, reply.handoff_reason, reply.text, question)
        return
    send_automatic_text(conversation, reply.text)
    save_dialogue_state(conversation.id, reply.state)
    record_activity(conversation.workspace_id, ActivityKind.REPLY)
    for action in reply.actions:
        if isinstance(action, PlaceOrder):
            _announce_order(conversation, config, action)


def _announce_order(conversation: Conversation, config: AssistantConfig, order: PlaceOrder) -> None:
    """The customer was told that a person will arrange payment and delivery, so one is notified."""
    assignee_id = (
        conversation.assignee_id or find_handoff_assignee(conversation, config.workspace).id
    )
    update_conversation(conversation, assignee_id=assignee_id)
    total = format_pesos(order.total_cop)
    create_notice(conversation, "handoff_order", order=describe_order(order), total=total)
