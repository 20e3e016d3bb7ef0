"""Connects a bot, and tells Telegram how to deliver its updates."""

import secrets

from alaorden.channels.linking import link_account
from alaorden.channels.models import Channel
from alaorden.channels.telegram.client import BotClient
from alaorden.channels.telegram.wire import ALLOWED_UPDATES, User
from alaorden.config import get_config


def uses_webhook() -> bool:
    """Telegram posts only to HTTPS addresses. Without one, the worker polls."""
    return (get_config().public_url or "").startswith("https://")


def register_webhook(channel: Channel) -> None:
    config, credentials = get_config(), channel.to_account().credentials
    BotClient(config, credentials["bot_token"]).call_method(
        "setWebhook",
        json={
            "url": f"{config.public_url}/webhooks/telegram/{channel.id}",
            "secret_token": credentials["webhook_secret"],
            "allowed_updates": ALLOWED_UPDATES,
        },
    )


def connect_bot(channel: Channel, bot_token: str) -> None:
    bot = User.model_validate(BotClient(get_config(), bot_token).call_method("getMe"))
    credentials = {"bot_token": bot_token, "webhook_secret": secrets.token_urlsafe()}
    with link_account(channel, str(bot.id), f"@{bot.username}", credentials):
        if uses_webhook():
            register_webhook(channel)
