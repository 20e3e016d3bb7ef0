"""The interface through which bots run before the assistant."""

from typing import Protocol
from uuid import UUID

from alaorden.assistant.automation.bursts import Burst
from alaorden.conversations.models import Conversation, Message


class BotRunner(Protocol):
    """Every method is called with the conversation locked."""

    def may_handle(self, message: Message) -> bool:
        """Return whether a bot may want `message` although AI is off. Runs in the webhook."""

    def is_running(self, conversation: Conversation) -> bool: ...

    def handle_burst(self, conversation: Conversation, burst: Burst) -> bool:
        """Start or advance a bot. Return True if it took `burst`, which the assistant then skips.

        It is not called for a handoff keyword, past the reply limit, or while an agent is active.
        """

    def find_assignee_id(self, conversation: Conversation) -> UUID | None:
        """Return the active member who receives a handoff, or None for the owner."""

    def stop_run(self, conversation: Conversation) -> None:
        """End the running bot, if any, because the conversation was handed off."""


class _NoBots:
    def may_handle(self, message: Message) -> bool:
        return False

    def is_running(self, conversation: Conversation) -> bool:
        return False

    def handle_burst(self, conversation: Conversation, burst: Burst) -> bool:
        return False

    def find_assignee_id(self, conversation: Conversation) -> UUID | None:
        return None

    def stop_run(self, conversation: Conversation) -> None:
        return None


_bot_runner: BotRunner = _NoBots()


def register_bot_runner(runner: BotRunner) -> None:
    global _bot_runner
    _bot_runner = runner


def get_bot_runner() -> BotRunner:
    return _bot_runner
