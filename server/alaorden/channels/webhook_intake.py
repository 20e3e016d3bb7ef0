"""Steps that the Meta webhook, the Telegram webhook and the Telegram poller share."""

from collections.abc import Iterable, Sequence

from flask import request
from sqlalchemy import text

from alaorden.api.errors import ApiError
from alaorden.batching import iter_batches
from alaorden.channels.models import Channel
from alaorden.channels.updates import ChannelUpdate
from alaorden.channels.wire import JsonObject, parse_json_object
from alaorden.conversations.channel_updates import apply_channel_updates
from alaorden.database import db

# Meta's batches reach 3 MB.
MAX_WEBHOOK_BYTES = 4 * 1024 * 1024
UPDATES_PER_TRANSACTION = 25
SET_LOCK_TIMEOUT = text("SET LOCAL lock_timeout = '100ms'")


def read_webhook_payload() -> JsonObject:
    request.max_content_length = MAX_WEBHOOK_BYTES
    payload = parse_json_object(request.get_data())
    if payload is None:
        raise ApiError(400, "bad_request", "The webhook body is not a JSON object")
    return payload


def try_commit_together(channel: Channel, updates: Sequence[ChannelUpdate]) -> bool:
    """Return False after any error, which the caller meets again by applying each update alone.

    A wait for a lock is short, since batches that share chats could deadlock.
    """
    try:
        db.session.execute(SET_LOCK_TIMEOUT)
        apply_channel_updates(channel, updates)
        db.session.commit()
    except Exception:
        db.session.rollback()
        return False
    return True


def commit_updates(channel: Channel, updates: Iterable[ChannelUpdate]) -> None:
    """Commit the updates in order, several per transaction unless their chats are busy."""
    for batch in iter_batches(updates, UPDATES_PER_TRANSACTION):
        if len(batch) > 1 and try_commit_together(channel, batch):
            continue
        for update in batch:
            apply_channel_updates(channel, [update])
            db.session.commit()
