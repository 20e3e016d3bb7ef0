"""Fetches one bot's updates with long polls."""

import logging
from threading import Event

from flask import Flask

from alaorden.channels.connection import find_channel_by_account, mark_channel_error
from alaorden.channels.errors import AccountError, ProviderError
from alaorden.channels.models import Channel
from alaorden.channels.telegram.client import BotClient
from alaorden.channels.telegram.parser import parse_update
from alaorden.channels.telegram.wire import ALLOWED_UPDATES
from alaorden.channels.types import ChannelKind
from alaorden.channels.webhook_intake import commit_updates
from alaorden.clock import get_now
from alaorden.config import get_config
from alaorden.database import db, lock_row

logger = logging.getLogger(__name__)

POLL_TIMEOUT_SECONDS = 30
RETRY_DELAY_SECONDS = 3


class BotPoller:
    """The offset needs no storage: Telegram repeats updates until a later poll confirms them."""

    def __init__(self, bot_id: str, bot_token: str) -> None:
        self.bot_id = bot_id
        self.client = BotClient(get_config(), bot_token)
        self.offset = 0
        self.stop_event = Event()

    def find_channel(self) -> Channel | None:
        """Return the bot's channel, unless it has been disconnected or has another token."""
        channel = find_channel_by_account(ChannelKind.TELEGRAM, self.bot_id)
        token = channel.to_account().credentials["bot_token"] if channel else None
        return channel if token == self.client.bot_token else None

    def poll_updates(self, timeout_seconds: int) -> None:
        updates = self.client.call_method(
            "getUpdates",
            wait_seconds=timeout_seconds,
            json={
                "offset": self.offset,
                "timeout": timeout_seconds,
                "allowed_updates": ALLOWED_UPDATES,
            },
        )
        # After an idle week Telegram restarts `update_id` at a random, possibly lower, value.
        self.offset = 0
        if not updates:
            return
        channel = self.find_channel()
        if channel is None:
            self.stop_event.set()
            return
        for update in updates:
            commit_updates(channel, parse_update(self.bot_id, update, get_now()))
            self.offset = update["update_id"] + 1

    def run(self, app: Flask) -> None:
        """Poll until `stop_event` is set or a poll fails; the supervisor then starts another."""
        try:
            self.client.call_method("deleteWebhook")
            while not self.stop_event.is_set():
                with app.app_context():
                    self.poll_updates(POLL_TIMEOUT_SECONDS)
        except AccountError as error:
            with app.app_context():
                self.report_account_error(error)
        except ProviderError as error:
            logger.warning("Polling of Telegram bot %s failed: %s", self.bot_id, error)
            self.stop_event.wait(RETRY_DELAY_SECONDS)

    def report_account_error(self, error: AccountError) -> None:
        # A stopped poller's request ends with HTTP 409 when its successor polls.
        if not self.stop_event.is_set() and (channel := self.find_channel()):
            mark_channel_error(lock_row(channel), error.code)
            db.session.commit()
