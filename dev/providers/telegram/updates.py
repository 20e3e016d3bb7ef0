"""Delivery of a bot's updates, by webhook or by long polling."""

import json
import threading

from dev.providers.accounts import Account, JsonObject
from dev.providers.webhooks import Webhook, post_webhook

updates_changed = threading.Condition()


def deliver_update(account: Account, update: JsonObject) -> int | None:
    """Return the webhook's HTTP status, or None if the update waits for `getUpdates`."""
    if account.webhook_url:
        headers = {
            "Content-Type": "application/json",
            "X-Telegram-Bot-Api-Secret-Token": account.webhook_secret or "",
        }
        return post_webhook(Webhook(account.webhook_url, json.dumps(update).encode(), headers))
    with updates_changed:
        account.pending_updates.append(update)
        updates_changed.notify_all()
    return None


def wake_polls() -> None:
    """Let a long poll notice that its token was revoked."""
    with updates_changed:
        updates_changed.notify_all()


def wait_for_updates(account: Account, offset: int, timeout: float) -> list[JsonObject] | None:
    """Confirm the updates before `offset` and return the rest, or None if another poll starts."""
    with updates_changed:
        account.poll_count += 1
        poll_number, token = account.poll_count, account.token
        account.pending_updates = [u for u in account.pending_updates if u["update_id"] >= offset]
        updates_changed.notify_all()
        updates_changed.wait_for(
            lambda: (
                account.pending_updates
                or (account.poll_count, account.token) != (poll_number, token)
            ),
            timeout,
        )
        return account.pending_updates[:100] if account.poll_count == poll_number else None
